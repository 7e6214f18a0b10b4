import type { Limits } from '@/constants/limits';

import type { VideoSource } from './model';
import type { VideoAbilities, VideoAttempt } from './ports';
import { picturesBelow, pixelsPerSecond } from './video-picture';
import { budgetKbps, kbpsOf } from './video-plan';

export const MAX_RETRIES = 2;
const RETRY_FACTOR = 0.85;
/**
 * An encoder that overshoots by more than half has most likely hit its bitrate floor, which only
 * a smaller picture lowers. So a retry that is not the last cuts the bitrate no deeper than this.
 */
const DEEPEST_EARLY_CUT = 2 / 3;
/** A floor falls with pixels to a power of 0.7 to 0.8; a little less errs towards fitting. */
const FLOOR_EXPONENT = 0.65;
/** Within this of what was asked, the encoder obeyed, and asking the same again changes nothing. */
const OBEYED = 1.1;

export type Miss = { attempt: VideoAttempt; bytes: number; targetBytes: number; isLast: boolean };

/** The encode to try after one came out over the target, or null if none could do better. */
export function planRetry(
  source: VideoSource,
  { attempt, bytes, targetBytes, isLast }: Miss,
  abilities: VideoAbilities,
  { minVideoKbps }: Limits,
): VideoAttempt | null {
  const madeKbps = Math.max(1, kbpsOf(bytes, source.durationMs) - attempt.audioKbps);
  const allowedKbps = Math.max(0, budgetKbps(targetBytes, source.durationMs) - attempt.audioKbps);
  const neededCut = allowedKbps / madeKbps;
  const cut = Math.min(RETRY_FACTOR, isLast ? neededCut : Math.max(neededCut, DEEPEST_EARLY_CUT));
  const videoKbps = Math.max(minVideoKbps, attempt.videoKbps * cut);

  // By the last retry, a lower bitrate alone has already failed once.
  const bitrateIsEnough = !isLast && neededCut >= RETRY_FACTOR && videoKbps > minVideoKbps;
  if (bitrateIsEnough) return { ...attempt, videoKbps };

  const below = picturesBelow(source, attempt, abilities);
  const picture =
    below.find(
      (next) => (pixelsPerSecond(next) / pixelsPerSecond(attempt)) ** FLOOR_EXPONENT <= neededCut,
    ) ?? below.at(-1);
  const pictureCanHelp = picture !== undefined && madeKbps > videoKbps * OBEYED;
  if (pictureCanHelp) return { ...attempt, ...picture, videoKbps };
  return videoKbps < attempt.videoKbps ? { ...attempt, videoKbps } : null;
}
