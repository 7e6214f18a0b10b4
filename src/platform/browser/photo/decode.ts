import type { PhotoFacts } from '@/core/photo-facts';
import { longEdgeOf } from '@/core/photo-plan';

import { damaged } from '../../media/photo/format';
import { needsOwnTurn } from '../../media/photo/orientation';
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
async function decodeScaled({ file, facts }: PhotoInput, longEdgePx: number) {
  // A scale that leaves part of a pixel at the edge would shift the picture.
  const eighths = JPEG_SCALES.find(
    (scale) =>
      (longEdgeOf(facts) * scale) / 8 >= longEdgePx &&
      (scale === 1 || ((facts.width * scale) % 8 === 0 && (facts.height * scale) % 8 === 0)),
  );
  if (!eighths || typeof ImageDecoder === 'undefined') return null;
  const desiredWidth = Math.ceil((facts.width * eighths) / 8);
  const desiredHeight = Math.ceil((facts.height * eighths) / 8);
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

/** The photo with at least the long edge asked for. A `preview` that it embeds may stand in. */
export async function decode(
  input: PhotoInput,
  longEdgePx: number,
  { preview = false } = {},
): Promise<Decoded> {
  const { file, facts, heicDecoderUrl } = input;
  const scaled = facts.mimeType === 'image/jpeg' && (await decodeScaled(input, longEdgePx));
  if (scaled) return { image: scaled, orientation: 1 };

  const orientation = needsOwnTurn(facts) ? facts.orientation : 1;
  const blob = orientation === 1 ? file : new Blob([withMetadataOnly(await bytesIn(file), {})]);
  const image = await createImageBitmap(blob).catch(async (error) => {
    // Only Safari decodes HEIC itself.
    if (facts.mimeType !== 'image/heic') throw damaged(error);
    return decodeHeic(await bytesIn(file), preview ? longEdgePx : Infinity, heicDecoderUrl);
  });
  return { image, orientation };
}
