import type { Limits } from '@/constants/limits';

import type { Choices, VideoLevel, VideoSource } from './model';
import type { VideoAbilities, VideoAttempt } from './ports';
import { choosePicture, largestPicture, pixelsPerSecond } from './video-picture';

const LEVEL_FACTORS: Record<VideoLevel, number> = { light: 0.7, balanced: 0.45, strong: 0.25 };
/** The rest of a target is left for the file's index and the encoder's error. */
const TARGET_SHARE = 0.95;
/** More than this adds nothing that shows. */
const MAX_USEFUL_BITS_PER_PIXEL = 0.2;

export type VideoPlan = {
  attempt: VideoAttempt;
  estimatedBytes: number;
  /** The target needs a bitrate under the floor, so the estimate is the size that can be reached. */
  unreachable: { reachableWithoutAudio: boolean } | null;
  /** The estimate is no smaller than the source. */
  noGain: boolean;
  /** The engine would corrupt or drop this sound, so it has to be turned off first. */
  cannotKeepAudio: boolean;
};

export const bytesAt = (kbps: number, durationMs: number): number =>
  Math.round((kbps * durationMs) / 8);

export const kbpsOf = (bytes: number, durationMs: number): number => (bytes * 8) / durationMs;

/** What picture and sound together may spend of a target. */
export const budgetKbps = (targetBytes: number, durationMs: number): number =>
  kbpsOf(targetBytes * TARGET_SHARE, durationMs);

function levelKbps(source: VideoSource, choices: Choices, abilities: VideoAbilities): number {
  const kbps = source.sourceBitrateKbps * LEVEL_FACTORS[choices.level ?? 'balanced'];
  const capShrinks = (choices.maxHeightP ?? Infinity) < Math.min(source.width, source.height);
  if (!capShrinks) return kbps;
  const pixels = pixelsPerSecond(largestPicture(source, choices.maxHeightP, abilities));
  return Math.min(kbps, (pixels * MAX_USEFUL_BITS_PER_PIXEL) / 1000);
}

/** The one plan behind both the estimate on screen and the job's first encode. */
export function planVideo(
  source: VideoSource,
  choices: Choices,
  abilities: VideoAbilities,
  { minVideoKbps }: Limits,
): VideoPlan {
  const keptKbps = choices.keepAudio && source.audio ? abilities.audioKbpsFor(source.audio) : 0;
  const audioKbps = keptKbps ?? 0;
  const budget =
    choices.targetBytes === null ? null : budgetKbps(choices.targetBytes, source.durationMs);
  const wantedKbps = budget === null ? levelKbps(source, choices, abilities) : budget - audioKbps;
  const videoKbps = Math.max(wantedKbps, minVideoKbps);
  const estimatedBytes = bytesAt(videoKbps + audioKbps, source.durationMs);

  return {
    attempt: {
      ...choosePicture(source, choices.maxHeightP, videoKbps, abilities),
      videoKbps,
      audioKbps,
    },
    estimatedBytes,
    unreachable:
      budget !== null && wantedKbps < minVideoKbps
        ? { reachableWithoutAudio: budget >= minVideoKbps }
        : null,
    noGain: estimatedBytes >= source.sourceBytes,
    cannotKeepAudio: keptKbps === null,
  };
}
