/** HEIC for the manipulator's double, since sharp's own build has no HEVC decoder. */
import { createRequire } from 'node:module';

import sharp, { type Sharp } from 'sharp';

/** Upright and colour-managed, as a phone's decoder gives it. */
export async function decodeHeic(bytes: Buffer, profile: Buffer | undefined): Promise<Sharp> {
  // Loaded late and outside any bundle: it is 2 MB, and needs Node's own TextDecoder.
  const libheif = createRequire(`${process.cwd()}/`)('libheif-js/wasm-bundle');
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  const image = images.find((candidate) => candidate.is_primary());
  const [width, height] = [image.get_width(), image.get_height()];
  const data = new Uint8ClampedArray(width * height * 4);
  const shown = await new Promise((resolve) => image.display({ data, width, height }, resolve));
  images.forEach((each) => each.free());
  libheif.heif_context_free(decoder.decoder);
  if (!shown) throw new Error('The HEVC data is damaged');

  const pixels = sharp(data, { raw: { width, height, channels: 4 } });
  if (!profile) return pixels;
  // sharp takes an input's profile only from inside a file, so the pixels pass through one.
  const jpeg = await pixels.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
  const body = Buffer.concat([Buffer.from('ICC_PROFILE\0\x01\x01'), profile]);
  const marker = Buffer.from([0xff, 0xe2, (body.length + 2) >> 8, (body.length + 2) & 0xff]);
  return sharp(Buffer.concat([jpeg.subarray(0, 2), marker, body, jpeg.subarray(2)]));
}
