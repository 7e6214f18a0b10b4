import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { OpenFile } from '@/core/ports';
import { useOpenFile } from '@/hooks/use-open-file';
import { usePalette } from '@/hooks/use-palette';

import type { Playback } from './playback';

type Props = { playback: Playback; openFrame: (seconds: number) => Promise<OpenFile | null> };

/** The original's frame at each pause, where it cannot be played. It dims while it is behind. */
export function StillPicture({ playback, openFrame }: Props) {
  const palette = usePalette();
  const pausedAt = useStore(playback.store, ({ playing, seconds }) => (playing ? null : seconds));
  const [askedAt, setAskedAt] = useState(() => playback.store.getState().seconds);
  const [shown, setShown] = useState<{ url: string; at: number }>();
  const frame = useOpenFile(String(askedAt), () => openFrame(askedAt));

  // One frame at a time, so that a scrub queues no work.
  if (frame.status !== 'opening' && pausedAt !== null && pausedAt !== askedAt) {
    setAskedAt(pausedAt);
  } else if (frame.status === 'open' && frame.url !== shown?.url) {
    setShown({ url: frame.url, at: askedAt });
  }

  return (
    <>
      {shown && (
        <Image
          source={{ uri: shown.url }}
          accessibilityLabel="Original frame"
          contentFit="fill"
          cachePolicy="none"
          loading="eager"
          style={StyleSheet.absoluteFill}
        />
      )}
      {shown?.at !== pausedAt && (
        <View
          testID="still-behind"
          style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
        />
      )}
    </>
  );
}
