import { clamp } from '@/utils/clamp';
import { mean } from '@/utils/statistics';

import type { VideoContent, VideoFacts } from './video-facts';

/** Some rows of a frame, end to end, as brightness from 0 to 255. */
export type Rows = { width: number; levels: Uint8Array };

const SPANS_PX = [1, 2, 4, 8];
/** A picture with less detail than this at the widest span is blank, as at the start of a fade. */
const BLANK_DETAIL = 4;

/** Fitted to Chromium's encoder, as docs/video-sizes.md tells: a typical clip, and how others differ. */
const TYPICAL = {
  bitsPerPixel: 0.026,
  detail: 500,
  motion: 7,
  shortSide: 720,
  keyFrameRatio: 8,
  seconds: 5,
};
const POWERS = {
  detail: -0.27,
  motion: 0.54,
  shortSide: -0.63,
  keyFrameRatio: -0.15,
  seconds: -0.3,
};
/** Even a still picture costs as much as this motion. */
const RESTING_MOTION = 3;

/** The mean square of how far a pixel stands out from the two that lie a span to either side. */
function detailIn({ width, levels }: Rows, span: number): number {
  let sum = 0;
  for (let row = 0; row < levels.length; row += width) {
    for (let at = row + span; at < row + width - span; at++) {
      sum += (levels[at - span]! + levels[at + span]! - 2 * levels[at]!) ** 2;
    }
  }
  return sum / levels.length;
}

function changeBetween({ levels: before }: Rows, { levels: after }: Rows): number {
  let sum = 0;
  for (let at = 0; at < before.length; at++) sum += Math.abs(after[at]! - before[at]!);
  return sum / before.length;
}

/** From a few frames in a row at each of a few moments. Blank moments say nothing of the rest. */
export function contentOf(moments: Rows[][]): VideoContent | undefined {
  const seen = moments
    .filter((frames) => frames.length > 1)
    .map(([first, ...rest]) => ({
      detail: SPANS_PX.map((span) => detailIn(first!, span)),
      motion: mean(rest.map((frame, at) => changeBetween(rest[at - 1] ?? first!, frame))),
    }))
    .filter(({ detail }) => detail.at(-1)! >= BLANK_DETAIL);
  if (seen.length === 0) return undefined;
  return {
    detail: SPANS_PX.map((_, at) => mean(seen.map(({ detail }) => detail[at]!))),
    motion: mean(seen.map(({ motion }) => motion)),
  };
}

/** The detail that is lost when a picture is made this many times smaller. */
function detailAt({ detail }: VideoContent, shrink: number): number {
  const place = clamp(Math.log2(shrink), 0, detail.length - 1);
  const [below = 0, above = below] = detail.slice(Math.floor(place));
  return (below + 1) ** (1 - (place % 1)) * (above + 1) ** (place % 1);
}

type Step = {
  shortSide: number;
  /** How many times smaller than the source the next picture down is. */
  nextShrink: number;
  /** How many of the source's frames go by for each that is kept. */
  frameStride: number;
};

/**
 * The bits per pixel from which a picture beats the next one down. Detail, which scaling would
 * lose, lowers them. Motion, which the encoder must pay for, raises them.
 */
export function breakEvenBitsPerPixel(
  content: VideoContent,
  { keyFrameRatio, durationMs }: VideoFacts,
  { shortSide, nextShrink, frameStride }: Step,
): number {
  const factor = (name: keyof typeof POWERS, value: number) =>
    (value / TYPICAL[name]) ** POWERS[name];
  return (
    TYPICAL.bitsPerPixel *
    factor('detail', detailAt(content, nextShrink)) *
    factor('motion', content.motion * frameStride + RESTING_MOTION) *
    factor('shortSide', shortSide) *
    factor('keyFrameRatio', keyFrameRatio || TYPICAL.keyFrameRatio) *
    // A short video has few frames over which to spread the cost of its first.
    factor('seconds', clamp(durationMs / 1000, 1, TYPICAL.seconds))
  );
}
