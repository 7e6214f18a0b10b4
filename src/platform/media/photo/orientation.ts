import type { PhotoFacts } from '@/core/photo-facts';
import type { Sides } from '@/core/photo-plan';

import { damaged } from './format';

/** How to set a stored picture upright: mirror it left to right, then turn it clockwise. */
export const turnFor = (orientation: number): { mirrored: boolean; degrees: number } => ({
  mirrored: [2, 4, 5, 7].includes(orientation),
  degrees: [0, 0, 180, 180, 270, 90, 90, 270][orientation - 1] ?? 0,
});

/** Stored sides as displayed, or displayed sides as stored. */
export const turnedSides = ({ width, height }: Sides, orientation: number): Sides =>
  orientation >= 5 ? { width: height, height: width } : { width, height };

/**
 * Decoders disagree on whether a PNG's or a WebP's EXIF orientation counts. So an engine takes it
 * out of such a file before decoding, and turns the picture itself.
 */
export const needsOwnTurn = ({ mimeType, orientation }: PhotoFacts): boolean =>
  orientation > 1 && (mimeType === 'image/png' || mimeType === 'image/webp');

/**
 * The orientation that a decoder has left to apply. Not every Android version turns a HEIC or an
 * AVIF, and the sides show when this one did not. Drawing it as it lies would stretch it.
 */
export function orientationLeft(facts: PhotoFacts, decoded: Sides): number {
  if (needsOwnTurn(facts)) return facts.orientation;
  if ((decoded.width - decoded.height) * (facts.width - facts.height) >= 0) return 1;
  if (facts.orientation < 5) throw damaged();
  return facts.orientation;
}
