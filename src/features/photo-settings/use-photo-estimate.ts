import { useEffect, useEffectEvent, useState } from 'react';

import type { Choices, PhotoSource } from '@/core/model';
import type { Snug } from '@/core/snug';
import { useSnug, useSnugState } from '@/hooks/use-snug';

const DEBOUNCE_MS = 200;

type Trial = Awaited<ReturnType<Snug['tryFirstPhoto']>>;

/** The first photo's size from a trial encode. The last one stays in view until the next is in. */
export function usePhotoEstimate(photos: PhotoSource[], choices: Choices | null) {
  const { tryFirstPhoto, services } = useSnug();
  const jobIsRunning = useSnugState(({ run }) => run?.status === 'running');
  const [last, setLast] = useState<{ key: string; trial: Trial | null }>();
  const key = JSON.stringify(choices);
  const isFresh = last?.key === key;
  const isWanted = choices !== null && !isFresh && !jobIsRunning;

  const tryNow = useEffectEvent(async (signal: AbortSignal) => {
    const trial = choices && (await tryFirstPhoto(photos, choices, signal).catch(() => null));
    if (!signal.aborted) setLast({ key, trial });
  });

  useEffect(() => {
    if (!isWanted) return;
    const controller = new AbortController();
    const timer = setTimeout(() => tryNow(controller.signal), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [key, isWanted]);

  // The engine holds the decoded photo from one trial to the next.
  const [first] = photos;
  useEffect(() => () => first && services.compressor.releasePhoto(first), [first, services]);

  const trial = (choices && last?.trial) ?? null;
  return { trial, isFresh: isFresh && trial !== null, failed: isFresh && trial === null };
}
