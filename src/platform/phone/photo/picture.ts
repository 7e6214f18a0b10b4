import { File } from 'expo-file-system';
import {
  FlipType,
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { PhotoSource } from '@/core/model';
import type { Sides } from '@/core/photo-plan';
import type { PhotoFormat } from '@/core/ports';
import { idOf } from '@/core/stored-uri';

import { needsOwnTurn, orientationLeft, turnFor } from '../../media/photo/orientation';
import { withMetadataOnly } from '../../media/photo/photo-file';
import { deleteIfPresent, existingFileAt, prepare } from '../store';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };

async function render(from: string | ImageRef, edit?: (context: ImageManipulatorContext) => void) {
  const context = ImageManipulator.manipulate(from);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function load(source: PhotoSource): Promise<ImageRef> {
  const file = existingFileAt(source.sourceUri);
  if (!needsOwnTurn(source)) return render(file.uri);
  const unturned = prepare(`${idOf(source.sourceUri)}/unturned`);
  try {
    unturned.write(withMetadataOnly(await file.bytes(), {}));
    return await render(unturned.uri);
  } finally {
    deleteIfPresent(unturned);
  }
}

/** The whole photo, upright. The caller releases it. */
export async function decode(source: PhotoSource): Promise<ImageRef> {
  const image = await load(source);
  try {
    const { mirrored, degrees } = turnFor(orientationLeft(source, image));
    // With nothing to change, both platforms hand on the same bitmap.
    return await render(image, (context) => {
      if (mirrored) context.flip(FlipType.Horizontal);
      if (degrees) context.rotate(degrees);
    });
  } finally {
    image.release();
  }
}

/** A smaller copy. The caller releases it. */
export const resize = (image: ImageRef, { width, height }: Sides): Promise<ImageRef> =>
  render(image, (context) => {
    // Android reads only four pixels for each that it writes, so more than a halving makes jaggies.
    for (let by = 2; Platform.OS === 'android' && image.width / by > width; by *= 2) {
      context.resize({ width: Math.ceil(image.width / by), height: Math.ceil(image.height / by) });
    }
    context.resize({ width, height });
  });

/** Saves into the library's scratch folder. The caller deletes the file. */
export async function save(image: ImageRef, format: PhotoFormat, quality = 100): Promise<File> {
  // Android multiplies by 100 and cuts the fraction off, which would turn 0.58 into 57.
  const compress = Math.min(1, (quality + 0.01) / 100);
  return new File((await image.saveAsync({ format: SAVE_FORMATS[format], compress })).uri);
}

export async function encode(image: ImageRef, format: PhotoFormat, quality: number) {
  const file = await save(image, format, quality);
  return file.bytes().finally(() => deleteIfPresent(file));
}
