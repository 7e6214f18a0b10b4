import createLibheif from 'libheif-js/libheif-wasm/libheif.js';

import { Failure } from '@/core/errors';

import { bytesOf, damaged, joined, littleEndian } from '../../media/photo/format';
import { heifPicture, type HeifColour } from '../../media/photo/heif';

/** Rows of RGBA, `stride` bytes apart. */
type Pixels = { data: Uint8Array<ArrayBuffer>; width: number; height: number; stride: number };

/** libheif's calls answer with a `code` when they fail. */
type Fallible<Result> = Result & { code?: unknown };

type Libheif = {
  heif_colorspace_RGB: unknown;
  heif_chroma_interleaved_RGBA: unknown;
  heif_context_alloc(): object;
  heif_context_free(context: object): void;
  heif_context_read_from_memory(context: object, bytes: Uint8Array): void;
  heif_js_context_get_image_handle(context: object, id: number): Fallible<object>;
  heif_image_handle_release(handle: object): void;
  heif_js_decode_image2(
    handle: object,
    colourspace: unknown,
    chroma: unknown,
  ): Fallible<{ image: object; channels: [Pixels] }>;
  heif_image_release(image: object): void;
};

/** H.273 code points by their WebCodecs names. Anything else is close enough to sRGB. */
const PRIMARIES: Record<number, string> = { 9: 'bt2020', 11: 'smpte432', 12: 'smpte432' };
const TRANSFERS: Record<number, string> = { 16: 'pq', 18: 'hlg' };

let loaded: Libheif | undefined;

async function load(wasmUrl: string): Promise<Libheif> {
  const response = await fetch(wasmUrl).catch(() => null);
  if (!response?.ok) {
    throw new Failure('Unsupported', 'The HEIC decoder did not load. Go online and try again.');
  }
  const create = createLibheif as unknown as (options: object) => Libheif;
  return create({ wasmBinary: await response.arrayBuffer() });
}

/** Raw pixels reach the browser's colour management with an ICC profile only inside a file. */
function bitmapFile({ data, height, stride }: Pixels, profile: Uint8Array): Blob {
  const [FILE_HEADER, INFO_HEADER, BITFIELDS] = [14, 124, 3];
  const words = (...values: number[]) => values.flatMap((value) => littleEndian(value, 4));
  const pixelsAt = FILE_HEADER + INFO_HEADER + profile.length;
  const header = joined([
    bytesOf('BM'),
    words(pixelsAt + data.length, 0, pixelsAt),
    // The negative height puts the first row on top. One plane has 32 bits for each pixel.
    words(INFO_HEADER, stride / 4, -height, 1 | (32 << 16), BITFIELDS, data.length, 0, 0, 0, 0),
    words(0xff, 0xff00, 0xff0000, 0xff000000),
    bytesOf('DEBM'),
    new Uint8Array(48),
    words(0, INFO_HEADER, profile.length, 0),
    profile,
  ]);
  return new Blob([header, data]);
}

/** libheif ignores the colour space, which would fade a Display P3 photo. */
async function inColour(pixels: Pixels, { profile, primaries = 1, transfer = 13 }: HeifColour) {
  const { data, width, height, stride } = pixels;
  if (profile) return createImageBitmap(bitmapFile(pixels, profile), 0, 0, width, height);
  const frame = new VideoFrame(data, {
    format: 'RGBA',
    timestamp: 0,
    codedWidth: width,
    codedHeight: height,
    layout: [{ offset: 0, stride }],
    colorSpace: {
      primaries: (PRIMARIES[primaries] ?? 'bt709') as VideoColorPrimaries,
      transfer: (TRANSFERS[transfer] ?? 'iec61966-2-1') as VideoTransferCharacteristics,
      matrix: 'rgb',
      fullRange: true,
    },
  });
  return createImageBitmap(frame).finally(() => frame.close());
}

/** The photo upright, or its embedded preview where that has the long edge asked for. */
export async function decodeHeic(bytes: Uint8Array, longEdgePx: number, wasmUrl: string) {
  const libheif = (loaded ??= await load(wasmUrl));

  const { id, ...colour } = heifPicture(bytes, longEdgePx);
  const context = libheif.heif_context_alloc();
  const releases = [() => libheif.heif_context_free(context)];
  try {
    libheif.heif_context_read_from_memory(context, bytes);
    const handle = libheif.heif_js_context_get_image_handle(context, id);
    if (handle.code) throw damaged();
    releases.unshift(() => libheif.heif_image_handle_release(handle));
    const { heif_colorspace_RGB: rgb, heif_chroma_interleaved_RGBA: rgba } = libheif;
    const decoded = await libheif.heif_js_decode_image2(handle, rgb, rgba);
    if (decoded.code) throw damaged();
    releases.unshift(() => libheif.heif_image_release(decoded.image));
    return await inColour(decoded.channels[0], colour);
  } finally {
    for (const release of releases) release();
  }
}
