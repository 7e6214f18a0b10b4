import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { VideoSource } from '@/core/model';
import { useSnug } from '@/hooks/use-snug';

import { Comparison, type ComparisonProps } from './comparison';
import { createPlayback, type Side } from './playback';
import { StillPicture } from './still-picture';
import { timelineOf } from './timeline';
import { Transport } from './transport';
import { useSide, type OpenSide } from './use-side';
import { VideoPicture } from './video-picture';

/** By output id, so that the preview and the full screen open on the frame that the other left. */
const positions = new Map<string, number>();

export function VideoComparison({ item, output, onExpand }: ComparisonProps<VideoSource>) {
  const { files, compressor } = useSnug().services;
  const before = useSide(item.sourceUri, (uri) => files.open(uri));
  const after = useSide(output.outputUri, (uri) => files.open(uri));
  const timeline = timelineOf(item);
  const [playback] = useState(() => createPlayback(timeline));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    playback.scrub(positions.get(output.id) ?? 0);
    return playback.store.subscribe(({ seconds }) => positions.set(output.id, seconds));
  }, [isFocused, playback, output.id]);

  const shown = (side: Side, label: string, { url, trouble, onError }: OpenSide) => ({
    trouble,
    // A covered screen gives up its players, since a phone has few decoders.
    picture: url && isFocused && (
      <VideoPicture
        url={url}
        label={label}
        muted={side === 'before'}
        startS={side === 'before' ? (item.skippedStartMs ?? 0) / 1000 : 0}
        onPlayer={(player) => playback.attach(side, player)}
        onFrame={playback.matchFrames}
        onEnd={playback.end}
        onError={onError}
      />
    ),
  });

  const { openVideoFrame } = compressor;
  const stills = before.trouble === 'unreadable' &&
    openVideoFrame && {
      trouble: null,
      note: 'This browser cannot play the original, so it shows when paused.',
      picture: isFocused && (
        <StillPicture playback={playback} openFrame={(seconds) => openVideoFrame(item, seconds)} />
      ),
    };

  return (
    <Comparison
      item={item}
      onExpand={onExpand}
      before={stills || shown('before', 'Original video', before)}
      after={shown('after', 'Compressed video', after)}
      controls={<Transport playback={playback} timeline={timeline} durationMs={item.durationMs} />}
    />
  );
}
