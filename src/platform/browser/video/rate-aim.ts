import { clamp } from '@/utils/clamp';

/** How far the bitrate may stray from the even spread, as a factor. */
export const MOST_OVER_PLAN = 3;
const MOST_UNDER_PLAN = 0.25;
const LEAST_BITRATE = 10_000;
/** Key frames make seeking quick. Within these bounds they come as often as their share allows. */
const KEY_FRAME_S = { soonest: 5, latest: 30 };
const KEY_FRAME_SHARE = 0.1;
/** A key frame near the end would leave no time to pay for it. */
const NO_KEY_FRAME_IN_LAST_S = 1;
/** The encoder evens out its own errors over about this long, and is left to. */
const SETTLE_S = 0.5;
const LEAST_CHANGE = 0.02;
/** A new bitrate can force a key frame, so between them only a miss of this share is worth one. */
const TOLERATED_MISS = 0.015;

type Frame = { byteLength: number; timestamp: number; type: 'key' | 'delta' };

type Aim = {
  keyFrame: boolean;
  /** In bits a second. Present when the encoder is to change to it. */
  bitrate?: number;
};

/** Steers an encoder so that a track of `endS` seconds comes to its budget, which may shift. */
export function rateAim(endS: number, fps: number, budgetBytes: () => number) {
  let [spentBits, spentS, keyBits] = [0, 0, 0];
  let [keyedS, aimedS] = [-Infinity, -Infinity];
  let bitrate = 0;

  return {
    /** Call with each frame that comes out. */
    count({ byteLength, timestamp, type }: Frame): void {
      if (type === 'key') keyBits = byteLength * 8;
      spentBits += byteLength * 8;
      spentS = timestamp + 1 / fps;
    },

    /** Call before each frame goes in. */
    next(timeS: number): Aim {
      const affordedS = keyBits / KEY_FRAME_SHARE / bitrate;
      const gapS = clamp(affordedS, KEY_FRAME_S.soonest, KEY_FRAME_S.latest);
      const isDue = timeS - keyedS >= gapS && endS - timeS > NO_KEY_FRAME_IN_LAST_S;
      const keyFrame = bitrate === 0 || isDue;
      if (keyFrame) keyedS = timeS;
      else if (timeS - Math.max(aimedS, keyedS) < SETTLE_S) return { keyFrame };

      const budgetBits = budgetBytes() * 8;
      const even = budgetBits / endS;
      const leftS = Math.max(1 / fps, endS - spentS);
      const exact = (budgetBits - spentBits) / Math.min(leftS, endS);
      const held = clamp(exact, even * MOST_UNDER_PLAN, even * MOST_OVER_PLAN);
      const wanted = Math.round(Math.max(held, LEAST_BITRATE));
      const change = Math.abs(wanted - bitrate);
      const matters = keyFrame || change * leftS > budgetBits * TOLERATED_MISS;
      if (!matters || change < bitrate * LEAST_CHANGE) return { keyFrame };

      [bitrate, aimedS] = [wanted, timeS];
      return { keyFrame, bitrate };
    },
  };
}
