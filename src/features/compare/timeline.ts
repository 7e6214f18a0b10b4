import type { VideoFacts } from '@/core/video-facts';

import { clamp } from './zoom';

const MAX_STEPS = 300;
/** A source at twice this rate may have lost every other frame. */
const KEPT_FPS = 30;

export type Timeline = ReturnType<typeof timelineOf>;

/** The moments at which the source and the output hold the same frame, and the seek bar's steps. */
export function timelineOf({ fps, durationMs }: Pick<VideoFacts, 'fps' | 'durationMs'>) {
  const stride = Math.max(1, Math.round(fps / KEPT_FPS));
  const lastStop = Math.max(0, Math.floor((Math.round((durationMs / 1000) * fps) - 1) / stride));
  const steps = clamp(lastStop, 1, MAX_STEPS);
  const stopAt = (seconds: number) => clamp(Math.floor((seconds * fps) / stride), 0, lastStop);
  // The middle of a frame, where rounding in either file cannot tip it into a neighbour.
  const timeOf = (stop: number) => (stop * stride + 0.5) / fps;
  return {
    steps,
    snap: (seconds: number) => timeOf(stopAt(seconds)),
    stepAt: (seconds: number) => Math.round((stopAt(seconds) / (lastStop || 1)) * steps),
    timeAtStep: (step: number) => timeOf(Math.round((step / steps) * lastStop)),
  };
}
