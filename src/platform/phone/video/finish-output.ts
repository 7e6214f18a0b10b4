import { Failure } from '@/core/errors';
import type { VideoSource } from '@/core/model';
import type { Encoded, VideoAttempt } from '@/core/ports';

import type { WritableBytes } from '../../media/bytes';
import { boxesAt, outerBoxes, readIndex } from '../../media/video/mp4-boxes';
import { moveIndexFirst, writeCaptureDate } from '../../media/video/mp4-rewrite';

type Sides = Pick<Encoded, 'width' | 'height'>;

/** A track header ends with the sides at which the track is shown, as 16.16 fixed-point numbers. */
const SIDES_BYTES = 8;
const FIXED_ONE = 2 ** 16;
/** Each side is rounded to an even number twice: by the plan and by the library. */
const ROUNDING_PX = 4;

function hasShapeOf(made: Sides, wanted: Sides): boolean {
  const error = Math.abs(made.width * wanted.height - made.height * wanted.width);
  return error <= ROUNDING_PX * Math.max(wanted.width, wanted.height);
}

/** The sides as shown. Android takes every pixel to be square, so a stretch is stated again. */
async function keepShape(file: WritableBytes, wanted: Sides): Promise<Sides> {
  const index = await readIndex(file, await outerBoxes(file));
  const at = (index ? boxesAt(index, 'trak/tkhd') : [])
    .map(({ end }) => end - SIDES_BYTES)
    .find((position) => index?.view.getUint16(position));
  if (!index || at === undefined) {
    throw new Failure('Unsupported', 'The compressed video had no picture, so it was not kept.');
  }
  const { view, bytes, position } = index;
  const made = { width: view.getUint16(at), height: view.getUint16(at + 4) };
  if (hasShapeOf(made, wanted)) return made;

  view.setUint32(at, wanted.width * FIXED_ONE);
  view.setUint32(at + 4, wanted.height * FIXED_ONE);
  await file.write(position + at, bytes.slice(at, at + SIDES_BYTES));
  return { width: wanted.width, height: wanted.height };
}

/** Puts right, in place, what the native encoders leave out. Resolves with the sides as shown. */
export async function finishOutput(
  file: WritableBytes,
  source: VideoSource,
  attempt: VideoAttempt,
  signal: AbortSignal,
): Promise<Sides> {
  const sides = await keepShape(file, attempt);
  await writeCaptureDate(file, source.capturedAt);
  // Android leaves the index last, and says nothing, when it has no room for its second copy.
  await moveIndexFirst(file, signal);
  return sides;
}
