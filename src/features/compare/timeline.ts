import type { VideoFacts } from '@/core/video-facts';

import { clamp } from './zoom';

const MAX_STEPS = 300;
/** A source at twice this rate may have lost every other frame. */
const KEPT_FPS = 30;
/** The two files round a frame's time differently, by less than this. */
const ROUNDING_S = 0.001;

export type Timeline = ReturnType<typeof timelineOf>;

/** The moments at which the source and the output hold the same frame, and the seek bar's steps. */
export function timelineOf({
  fps,
  durationMs,
  unevenFrames,
}: Pick<VideoFacts, 'fps' | 'durationMs' | 'unevenFrames'>) {
  const stride = Math.max(1, Math.round(fps / KEPT_FPS));
  const lastStop = Math.max(0, Math.floor((Math.round((durationMs / 1000) * fps) - 1) / stride));
  const steps = clamp(lastStop, 1, MAX_STEPS);
  const stopAt = (seconds: number) => clamp(Math.floor((seconds * fps) / stride), 0, lastStop);
  // The middle of a frame, where rounding in either file cannot tip it into a neighbour.
  const timeOf = (stop: number) => (stop * stride + 0.5) / fps;
  // Chromium starts a trimmed original at its first whole frame, which moves its clock back a little.
  const mostLaterS = unevenFrames ? ROUNDING_S : 1 / fps - ROUNDING_S;
  return {
    steps,
    snap: (seconds: number) => timeOf(stopAt(seconds)),
    stepAt: (seconds: number) => Math.round((stopAt(seconds) / (lastStop || 1)) * steps),
    /** Given when each side's frame begins: where to seek the output, or null if it is the same frame. */
    matchAt(beforeS: number, afterS: number) {
      // The output may start with the part of a frame that a trim left. Dropped frames lower the
      // mean rate, so the step past that part is no longer than a frame at a camera's usual rate.
      if (afterS === 0) return beforeS + Math.min(mostLaterS, 1 / (KEPT_FPS * stride) - ROUNDING_S);
      const isSame = afterS > beforeS - ROUNDING_S && afterS <= beforeS + mostLaterS;
      return isSame ? null : beforeS + mostLaterS;
    },
    timeAtStep: (step: number) => timeOf(Math.round((step / steps) * lastStop)),
  };
}
