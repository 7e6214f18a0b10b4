import type { VideoSource } from './model';
import type { VideoAbilities } from './ports';
import { breakEvenBitsPerPixel } from './video-content';
import type { VideoFacts } from './video-facts';

export type Picture = { width: number; height: number; fps: number };

/** Short sides, as displayed. */
export const LEAST_CHOSEN_NOTCH = 360;
const FIRST_ENCODE_NOTCHES = [1080, 720, 480, LEAST_CHOSEN_NOTCH];
const LAST_RESORT_NOTCH = 240;
/** Smoothness is given up before the picture goes under this, and before any text is scaled. */
const SMOOTH_NOTCH = 720;
/** Just under 50, since a measured "50 fps" is rarely exact. */
const HIGH_FPS = 49;

/**
 * A steady scene needs fewer bits per pixel than a moving one, and loses more by being scaled. It
 * needs about this many, divided by its key frame ratio, and never fewer than the least.
 */
const STEADY_BITS_PER_PIXEL = { atRatioOne: 0.2, least: 0.021 };
/** A source with few bits per pixel shows that few will do. Quick encoders need a little more. */
const SOURCE_BITS_SHARE = 1.2;
/** Under these bits per pixel a source is taken for a screen recording. */
const SCREEN_BITS_PER_PIXEL = { evenFrames: 0.008, unevenFrames: 0.08 };
/** A camera's noise uses up any bitrate, so only a drawn picture leaves this much to filler. */
const SCREEN_PADDING_SHARE = 0.4;
/** Text is lost to scaling long before it is lost to a low bitrate. */
const SCREEN_BITS_SHARE = 0.1;

export const pixelsPerSecond = ({ width, height, fps }: Picture): number => width * height * fps;

export const shortSide = ({ width, height }: { width: number; height: number }): number =>
  Math.min(width, height);

function scaled(source: VideoSource, notch: number, fps: number): Picture {
  const scale = Math.min(1, notch / shortSide(source));
  const even = (side: number) =>
    Math.max(2, 2 * Math.min(Math.round((side * scale) / 2), Math.floor(side / 2)));
  return { width: even(source.width), height: even(source.height), fps };
}

export function largestPicture(
  source: VideoSource,
  cap: number | null,
  abilities: VideoAbilities,
): Picture {
  return scaled(source, cap ?? Infinity, abilities.fpsFor(source.fps));
}

/** `from`, then each cheaper picture in the order in which they are worth trying. */
function ladder(source: VideoSource, from: Picture, notches: number[], abilities: VideoAbilities) {
  const lower = notches.filter((notch) => notch < shortSide(from));
  const smoothNotch = isScreenRecording(source) ? Infinity : SMOOTH_NOTCH;
  const smooth = [
    from,
    ...lower.filter((notch) => notch >= smoothNotch).map((n) => scaled(source, n, from.fps)),
  ];
  let fps = from.fps;
  while (abilities.lowersFrameRate && fps >= HIGH_FPS) fps /= 2;
  return [
    ...smooth,
    ...(fps < from.fps ? [{ ...from, ...smooth.at(-1), fps }] : []),
    ...lower.filter((notch) => notch < smoothNotch).map((notch) => scaled(source, notch, fps)),
  ];
}

const ownBitsPerPixel = (source: VideoFacts) =>
  (source.sourceBitrateKbps * 1000 * (1 - (source.paddingShare ?? 0))) / pixelsPerSecond(source);

export const isScreenRecording = (source: VideoFacts): boolean =>
  source.mostlyStill ||
  (source.paddingShare ?? 0) > SCREEN_PADDING_SHARE ||
  ownBitsPerPixel(source) <
    SCREEN_BITS_PER_PIXEL[source.unevenFrames ? 'unevenFrames' : 'evenFrames'];

/** By what decoded frames showed where there are any, and otherwise by the index alone. */
function cameraBitsPerPixel(source: VideoSource, picture: Picture, abilities: VideoAbilities) {
  const { content, keyFrameRatio } = source;
  if (!content) {
    const { atRatioOne, least } = STEADY_BITS_PER_PIXEL;
    return Math.min(abilities.minBitsPerPixel, Math.max(least, atRatioOne / (keyFrameRatio || 1)));
  }
  const next = FIRST_ENCODE_NOTCHES.find((notch) => notch < shortSide(picture));
  return breakEvenBitsPerPixel(content, source, {
    shortSide: shortSide(picture),
    nextShrink: shortSide(source) / (next ?? LAST_RESORT_NOTCH),
    frameStride: source.fps / picture.fps,
  });
}

function neededKbps(source: VideoSource, picture: Picture, abilities: VideoAbilities): number {
  const share = isScreenRecording(source) ? SCREEN_BITS_SHARE : SOURCE_BITS_SHARE;
  const bitsPerPixel = Math.min(
    cameraBitsPerPixel(source, picture, abilities),
    ownBitsPerPixel(source) * share,
  );
  return (bitsPerPixel * pixelsPerSecond(picture)) / 1000;
}

/** The largest picture within the cap that this bitrate can fill well. */
export function choosePicture(
  source: VideoSource,
  cap: number | null,
  videoKbps: number,
  abilities: VideoAbilities,
): Picture {
  const largest = largestPicture(source, cap, abilities);
  const pictures = ladder(source, largest, FIRST_ENCODE_NOTCHES, abilities);
  const isFilled = (picture: Picture) => neededKbps(source, picture, abilities) <= videoKbps;
  return pictures.find(isFilled) ?? pictures.at(-1) ?? largest;
}

/** What a retry may step down to, largest first. */
export function picturesBelow(
  source: VideoSource,
  { width, height, fps }: Picture,
  abilities: VideoAbilities,
): Picture[] {
  const notches = [...FIRST_ENCODE_NOTCHES, LAST_RESORT_NOTCH];
  return ladder(source, { width, height, fps }, notches, abilities).slice(1);
}
