import { longEdgeOf, sidesWithin } from '@/core/photo-plan';
import type { PhotoAttempt } from '@/core/ports';
import type { StoredUri } from '@/core/stored-uri';

import { readPhotoFacts, withMetadataOnly } from '../../media/photo/photo-file';
import { serve } from '../worker-server';
import { bytesIn, decode, type Decoded, type PhotoInput } from './decode';
import { draw, encode, free } from './draw';
import { writeOutput } from './output';

const THUMBNAIL = { longEdgePx: 320, quality: 75 };

/** The photo that this worker is compressing, and its last drawing, which the next quality reuses. */
let held:
  | { decoded: Decoded; longEdgePx: number; canvas?: OffscreenCanvas; canvasKey?: string }
  | undefined;

function release() {
  held?.decoded.image.close();
  free(held?.canvas);
  held = undefined;
}

async function thumbnailOf(picture: Decoded, sides: PhotoInput['facts']) {
  const canvas = draw(picture, { ...sidesWithin(sides, THUMBNAIL.longEdgePx), format: 'jpeg' });
  return encode(canvas, 'jpeg', THUMBNAIL.quality).finally(() => free(canvas));
}

async function compress(input: PhotoInput, attempt: PhotoAttempt) {
  if (!held || held.longEdgePx < longEdgeOf(attempt)) {
    release();
    const decoded = await decode(input, longEdgeOf(attempt));
    held = { decoded, longEdgePx: Math.max(longEdgeOf(decoded.image), longEdgeOf(attempt)) };
  }
  const canvasKey = `${attempt.width} ${attempt.height} ${attempt.format}`;
  if (!held.canvas || held.canvasKey !== canvasKey) {
    free(held.canvas);
    held = { ...held, canvas: draw(held.decoded, attempt), canvasKey };
  }
  const blob = await encode(held.canvas!, attempt.format, attempt.quality);
  return withMetadataOnly(await bytesIn(blob), { capturedAt: input.facts.capturedAt });
}

/** The page sends one call at a time, and `release` before it moves on to another photo. */
const api = {
  release,

  probe: (file: File) =>
    readPhotoFacts({ size: file.size, read: (start, end) => bytesIn(file.slice(start, end)) }),

  clean: ({ file, facts, outputUri }: PhotoInput & { outputUri: StoredUri }) =>
    writeOutput(outputUri, async () => withMetadataOnly(await bytesIn(file), facts)),

  compress: ({ attempt, ...input }: PhotoInput & { attempt: PhotoAttempt }) =>
    writeOutput(attempt.outputUri, () => compress(input, attempt)),

  /** A thumbnail from the photo in hand, which costs next to nothing. */
  heldThumbnail: (facts: PhotoInput['facts']) => held && thumbnailOf(held.decoded, facts),

  async thumbnail(input: PhotoInput) {
    const decoded = await decode(input, THUMBNAIL.longEdgePx, { preview: true });
    return thumbnailOf(decoded, input.facts).finally(() => decoded.image.close());
  },

  /** Every pixel, upright, in a format that every browser draws. */
  async open(input: PhotoInput) {
    const decoded = await decode(input, longEdgeOf(input.facts));
    const canvas = draw(decoded, { ...input.facts, format: 'png' });
    decoded.image.close();
    return encode(canvas, 'png').finally(() => free(canvas));
  },
};

export type PhotoWorkerApi = typeof api;

serve(api);
