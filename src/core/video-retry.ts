import type { Limits } from '@/constants/limits';

import type { VideoSource } from './model';
import type { VideoAbilities, VideoAttempt } from './ports';
import {
  isScreenRecording,
  LEAST_CHOSEN_NOTCH,
  picturesBelow,
  shortSide,
  type Picture,
} from './video-picture';
import { budgetKbps, kbpsOf } from './video-plan';

const MAX_RETRIES = 2;
const RETRY_FACTOR = 0.85;
/**
 * An encoder that overshoots by more than half has most likely hit its bitrate floor, which only
 * a smaller picture lowers. So a retry that is not the last cuts the bitrate no deeper than this.
 */
const DEEPEST_EARLY_CUT = 2 / 3;
/** A floor falls with pixels to a power of about 0.78. The last retry cannot afford to be wrong. */
const FLOOR_EXPONENT = { early: 0.7, last: 0.5 };
/** Within this of what was asked, the encoder obeyed, and asking the same again changes nothing. */
const OBEYED = 1.05;
/** A level promises no size, so only a result this far over its estimate is worth another encode. */
const LEVEL_MISS = 1.2;
/** A shorter video is mostly its first frame, whose size no bitrate controls. */
const STEADY_FROM_MS = 3000;

/** Its bits are spread over its length, so a miss says something about the encoder. */
const isSteadyFootage = (source: VideoSource) =>
  source.durationMs >= STEADY_FROM_MS && !isScreenRecording(source);

/** The latest encode. `count` includes it. */
type Tried = { attempt: VideoAttempt; bytes: number; count: number };

/** Dropping frames is not counted on to lower a floor: the frames that are left differ more. */
const area = ({ width, height }: Picture) => width * height;

type Miss = Tried & { targetBytes: number };

/** The encode to try after one came out over the target, or null if none could do better. */
function cheaperAttempt(
  source: VideoSource,
  { attempt, bytes, targetBytes, count }: Miss,
  abilities: VideoAbilities,
  { minVideoKbps }: Limits,
): VideoAttempt | null {
  const isLast = count === MAX_RETRIES;
  const madeKbps = Math.max(1, kbpsOf(bytes, source.durationMs) - attempt.audioKbps);
  const allowedKbps = Math.max(0, budgetKbps(targetBytes, source.durationMs) - attempt.audioKbps);
  const neededCut = allowedKbps / madeKbps;
  // An engine that steers has already asked for less, so only its floor can have been in the way.
  const hitFloor = abilities.steersBitrate && isSteadyFootage(source);
  const earlyCut = hitFloor ? RETRY_FACTOR : Math.max(neededCut, DEEPEST_EARLY_CUT);
  const cut = Math.min(RETRY_FACTOR, isLast ? neededCut : earlyCut);
  const videoKbps = Math.max(minVideoKbps, attempt.videoKbps * cut);

  // By the last retry, a lower bitrate alone has already failed once.
  const bitrateIsEnough =
    !isLast && !hitFloor && neededCut >= RETRY_FACTOR && videoKbps > minVideoKbps;
  if (bitrateIsEnough) return { ...attempt, videoKbps };

  const exponent = FLOOR_EXPONENT[isLast ? 'last' : 'early'];
  const below = picturesBelow(source, attempt, abilities);
  const picture =
    below.find((next) => (area(next) / area(attempt)) ** exponent <= neededCut) ?? below.at(-1);
  const pictureCanHelp = picture !== undefined && madeKbps > videoKbps * OBEYED;
  if (pictureCanHelp) return { ...attempt, ...picture, videoKbps };
  return videoKbps < attempt.videoKbps ? { ...attempt, videoKbps } : null;
}

/** The next encode of a job, or null when the latest is good enough or none could do better. */
export function planRetry(
  source: VideoSource,
  { targetBytes, estimatedBytes }: { targetBytes: number | null; estimatedBytes: number },
  tried: Tried,
  abilities: VideoAbilities,
  limits: Limits,
): VideoAttempt | null {
  const aimingAt = (bytes: number) =>
    cheaperAttempt(source, { ...tried, targetBytes: bytes }, abilities, limits);
  if (targetBytes !== null) {
    return tried.bytes > targetBytes && tried.count <= MAX_RETRIES ? aimingAt(targetBytes) : null;
  }

  const isWorthIt =
    tried.count === 1 && tried.bytes > estimatedBytes * LEVEL_MISS && isSteadyFootage(source);
  const retry = isWorthIt ? aimingAt(estimatedBytes) : null;
  const leastNotch = Math.min(LEAST_CHOSEN_NOTCH, shortSide(tried.attempt));
  return retry && shortSide(retry) >= leastNotch ? retry : null;
}
