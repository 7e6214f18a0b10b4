/** expo-image-manipulator on sharp, as its Swift and Kotlin sources behave. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';

import sharp, { type Sharp } from 'sharp';

import { device, deviceState, folderPath, pathOf, spend, step, uriOf } from './device';
import { decodeHeic } from './image-manipulator-heic';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' } as const;
export const FlipType = { Vertical: 'vertical', Horizontal: 'horizontal' } as const;

/** The first Android API levels that decode each format. */
const ANDROID_SINCE = { hevc: 28, av1: 31 };

export const manipulator = deviceState(() => ({
  /** Contexts and images that have not been released. Each may hold a whole bitmap. */
  unreleased: 0,
  resizes: 0,
  /** Whether a PNG's or a WebP's EXIF orientation counts, which varies with the system. */
  turnsEveryFormat: false,
}));

type Bitmap = { data: Buffer; width: number; height: number };

const open = ({ data, width, height }: Bitmap) =>
  sharp(data, { raw: { width, height, channels: 4 } });

async function bitmapOf(image: Sharp): Promise<Bitmap> {
  const rgba = image.toColourspace('srgb').ensureAlpha().raw();
  const { data, info } = await rgba.toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Always at full size. */
async function load(uri: string): Promise<Bitmap> {
  device.costs.decodes++;
  try {
    const bytes = fs.readFileSync(pathOf(uri));
    const { format, compression, icc } = await sharp(bytes, { unlimited: true }).metadata();
    if (device.os === 'android' && compression && device.osVersion < ANDROID_SINCE[compression]) {
      throw new Error(`No decoder for ${compression}`);
    }
    if (compression === 'hevc') return await bitmapOf(await decodeHeic(bytes, icc));
    const autoOrient = format === 'jpeg' || manipulator.turnsEveryFormat;
    return await bitmapOf(sharp(bytes, { autoOrient, failOn: 'error' }));
  } catch (cause) {
    const message = device.os === 'ios' ? `File '${uri}' is not readable` : 'Loading bitmap failed';
    throw new Error(message, { cause });
  }
}

/** Android samples the four nearest pixels and no more, so a large step down skips most. */
const resized = (bitmap: Bitmap, width: number, height: number) => {
  const skips = device.os === 'android' && bitmap.width > 2 * width;
  const kernel = skips ? 'nearest' : device.os === 'android' ? 'linear' : 'cubic';
  return open(bitmap).resize(width, height, { fit: 'fill', kernel });
};

abstract class SharedObject {
  private isReleased = false;

  constructor() {
    manipulator.unreleased++;
  }

  release() {
    if (!this.isReleased) manipulator.unreleased--;
    this.isReleased = true;
  }

  protected use() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

class ImageRef extends SharedObject {
  constructor(private readonly pixels: Bitmap) {
    super();
  }

  get bitmap() {
    this.use();
    return this.pixels;
  }

  get width() {
    return this.bitmap.width;
  }

  get height() {
    return this.bitmap.height;
  }

  /** Writes no metadata, leaves the file in the cache, and does not report its bytes. */
  async saveAsync({ format = 'jpeg' as 'jpeg' | 'png' | 'webp', compress = 1 } = {}) {
    const isAndroid = device.os === 'android';
    const quality = Math.max(1, (isAndroid ? Math.trunc : Math.round)(compress * 100));
    const image = open(this.bitmap);
    if (format === 'jpeg') image.flatten({ background: isAndroid ? 'black' : 'white' });
    const options = format === 'png' ? {} : { quality, effort: 1 };
    const bytes = await image.toFormat(format, options).toBuffer();
    device.costs.encodes++;

    step();
    fs.mkdirSync(folderPath('cache', 'ImageManipulator'), { recursive: true });
    const file = folderPath(
      'cache',
      'ImageManipulator',
      `${randomUUID()}.${format.replace('jpeg', 'jpg')}`,
    );
    // Android ignores Bitmap.compress's result, so a full disk leaves part of a file and no error.
    const written = isAndroid ? bytes.subarray(0, device.freeBytes) : bytes;
    spend(written.length);
    fs.writeFileSync(file, written);
    return { uri: uriOf(file), width: this.width, height: this.height };
  }
}

/** Starts work at once. An error waits for `renderAsync`. */
class Context extends SharedObject {
  constructor(private task: Promise<Bitmap>) {
    super();
    task.catch(() => {});
  }

  private transform(change: (bitmap: Bitmap) => Sharp) {
    this.use();
    this.task = this.task.then((bitmap) => bitmapOf(change(bitmap)));
    this.task.catch(() => {});
    return this;
  }

  /** Enlarges if asked to. */
  resize({ width, height }: { width: number; height: number }) {
    manipulator.resizes++;
    return this.transform((bitmap) => resized(bitmap, width, height));
  }

  rotate(degrees: number) {
    return this.transform((bitmap) => open(bitmap).rotate(degrees));
  }

  flip(type: 'vertical' | 'horizontal') {
    return this.transform((bitmap) => open(bitmap)[type === 'vertical' ? 'flip' : 'flop']());
  }

  async renderAsync() {
    this.use();
    return new ImageRef(await this.task);
  }
}

export const ImageManipulator = {
  manipulate: (source: string | ImageRef) =>
    new Context(typeof source === 'string' ? load(source) : Promise.resolve(source.bitmap)),
};
