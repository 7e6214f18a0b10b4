import { Failure } from '@/core/errors';
import type { Encoded } from '@/core/ports';
import type { VideoFacts } from '@/core/video-facts';

import type { ReadableBytes, WritableBytes } from '../../media/bytes';
import { boxesAt, outerBoxes, readIndex } from '../../media/video/mp4-boxes';
import { moveIndexFirst, writeCaptureDate } from '../../media/video/mp4-rewrite';

type Sides = Pick<Encoded, 'width' | 'height'>;

/** Each side is rounded to an even number twice: by the plan and by the library. */
const ROUNDING_PX = 4;

export function hasShapeOf(made: Sides, wanted: Sides): boolean {
  const error = Math.abs(made.width * wanted.height - made.height * wanted.width);
  return error <= ROUNDING_PX * Math.max(wanted.width, wanted.height);
}

/** A track header ends with its sides, as 16.16 fixed-point numbers. Both encoders write upright. */
async function sidesOf(file: ReadableBytes): Promise<Sides> {
  const index = await readIndex(file, await outerBoxes(file));
  const tracks = index
    ? boxesAt(index, 'trak/tkhd').map(({ end }) => ({
        width: index.view.getUint16(end - 8),
        height: index.view.getUint16(end - 4),
      }))
    : [];
  const picture = tracks.find(({ width }) => width > 0);
  if (picture) return picture;
  throw new Failure('Unsupported', 'The compressed video had no picture, so it was not kept.');
}

/** Puts right, in place, what the native encoders leave out. Resolves with the picture's sides. */
export async function finishOutput(
  file: WritableBytes,
  { capturedAt }: VideoFacts,
  signal: AbortSignal,
): Promise<Sides> {
  await writeCaptureDate(file, capturedAt);
  // Android leaves the index last, and says nothing, when it has no room for its second copy.
  await moveIndexFirst(file, signal);
  return sidesOf(file);
}
