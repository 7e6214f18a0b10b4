import { Failure } from '@/core/errors';
import type { PhotoFormat } from '@/core/ports';

import { turnedSides, turnFor } from '../../media/photo/orientation';
import type { Decoded } from './decode';

type Frame = { width: number; height: number; format: PhotoFormat };

/** The picture upright at a size, on white where the format has no transparency. */
export function draw({ image, orientation }: Decoded, frame: Frame): OffscreenCanvas {
  const { width, height } = frame;
  const canvas = new OffscreenCanvas(width, height);
  const alpha = frame.format !== 'jpeg';
  // The encoder reads the pixels from memory, so a canvas on the GPU would only add two copies.
  const context = canvas.getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Failure('Unsupported', 'This photo is too large for this browser.');
  if (!alpha) {
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
  }
  const { mirrored, degrees } = turnFor(orientation);
  const stored = turnedSides(frame, orientation);
  context.translate(width / 2, height / 2);
  context.rotate((degrees * Math.PI) / 180);
  context.scale(mirrored ? -1 : 1, 1);
  // Down to half size the quick filter gives the same picture, without building mipmaps first.
  context.imageSmoothingQuality = image.width > stored.width * 2 ? 'high' : 'low';
  context.drawImage(image, -stored.width / 2, -stored.height / 2, stored.width, stored.height);
  return canvas;
}

export async function encode(canvas: OffscreenCanvas, format: PhotoFormat, quality = 100) {
  const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
  // A browser that lacks the format answers with a PNG.
  if (blob.type === `image/${format}`) return blob;
  throw new Failure(
    'Unsupported',
    `This browser cannot write ${format.toUpperCase()}. Choose JPEG.`,
  );
}

/** Frees a canvas's memory now, not when it is collected. */
export function free(canvas: OffscreenCanvas | undefined): void {
  if (canvas) canvas.width = 0;
}
