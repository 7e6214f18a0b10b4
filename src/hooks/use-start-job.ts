import { router } from 'expo-router';
import { useState } from 'react';

import { reasonFor } from '@/core/errors';
import type { Choices } from '@/core/model';
import type { Draft } from '@/core/state';

import { useSnug } from './use-snug';

/** Starts a job and opens Progress. A refusal shows until the choices change. */
export function useStartJob(draft: Draft, choices: Choices | null) {
  const { jobs } = useSnug();
  const [refusal, setRefusal] = useState<{ key: string; text: string }>();
  const key = JSON.stringify(choices);

  async function start() {
    if (!choices) return;
    setRefusal(undefined);
    await jobs.start(draft, choices).then(
      (started) => started && router.push('/progress'),
      (error) => setRefusal({ key, text: reasonFor(error) }),
    );
  }

  return { start, refusal: refusal?.key === key ? refusal.text : null };
}
