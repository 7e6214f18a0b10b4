import { Failure } from '@/core/errors';
import type { PhotoFacts } from '@/core/photo-facts';
import { longEdgeOf, type Sides } from '@/core/photo-plan';

import { needsOwnTurn, orientationLeft } from '../../media/photo/orientation';
import { withMetadataOnly } from '../../media/photo/photo-file';
import { decodeHeic } from './heic';

/** A photo as the page hands it to a worker. */
export type PhotoInput = { file: File; facts: PhotoFacts; heicDecoderUrl: string };

export type Decoded = {
  image: ImageBitmap;
  /** The EXIF orientation that is still to be applied. */
  orientation: number;
};

export const bytesIn = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** In eighths. Past the last, a whole decode is as quick. */
const JPEG_SCALES = [1, 2, 3, 4, 5, 6];

/**
 * A JPEG can be decoded straight to a fraction of its size, which halves the work of making a
 * smaller copy. Null where that does not help, or where the browser cannot do it.
 */
async function decodeScaled(file: Blob, sides: Sides, longEdgePx: number, preview: boolean) {
  // A scale that leaves part of a pixel at the edge would stretch the picture by that much.
  const isExact = (scale: number) =>
    (sides.width * scale) % 8 === 0 && (sides.height * scale) % 8 === 0;
  const eighths = JPEG_SCALES.find(
    (scale) => (longEdgeOf(sides) * scale) / 8 >= longEdgePx && (preview || isExact(scale)),
  );
  if (!eighths || typeof ImageDecoder === 'undefined') return null;
  const desiredWidth = Math.ceil((sides.width * eighths) / 8);
  const desiredHeight = Math.ceil((sides.height * eighths) / 8);
  const data = await file.arrayBuffer();
  const options = { data, transfer: [data], type: 'image/jpeg', desiredWidth, desiredHeight };
  const decoder = new ImageDecoder(options);
  const frame = (await decoder.decode().catch(() => null))?.image;
  decoder.close();
  const isRight = frame?.displayWidth === desiredWidth && frame.displayHeight === desiredHeight;
  const image = isRight ? await createImageBitmap(frame) : null;
  frame?.close();
  return image;
}

/** The photo with at least the long edge asked for. For a `preview`, a rougher one will do. */
export async function decode(
  { file, facts, heicDecoderUrl }: PhotoInput,
  longEdgePx: number,
  { preview = false } = {},
): Promise<Decoded> {
  const scaled =
    facts.mimeType === 'image/jpeg' && (await decodeScaled(file, facts, longEdgePx, preview));
  if (scaled) return { image: scaled, orientation: 1 };

  const blob = needsOwnTurn(facts) ? new Blob([withMetadataOnly(await bytesIn(file), {})]) : file;
  const image = await createImageBitmap(blob).catch(async (cause) => {
    // Only Safari decodes HEIC itself.
    if (facts.mimeType === 'image/heic') {
      return decodeHeic(await bytesIn(file), preview ? longEdgePx : Infinity, heicDecoderUrl);
    }
    const reason = 'This photo is damaged, or saved in a way that this browser cannot read.';
    throw new Failure('Unsupported', reason, { cause });
  });
  return { image, orientation: orientationLeft(facts, image) };
}
