import { MB } from '@/constants/units';
import { Failure, isFailure } from '@/core/errors';
import type { PhotoFacts } from '@/core/photo-facts';

import type { ReadableBytes } from '../bytes';
import { bmp } from './bmp';
import { readMetadata, writeExif } from './exif';
import { damaged, textAt, type Header } from './format';
import { gif } from './gif';
import { heif } from './heif';
import { jpeg } from './jpeg';
import { turnedSides } from './orientation';
import { png } from './png';
import { webp } from './webp';

/** Takes 64 MP cameras and iPhone panoramas. Decoded, that is 280 MB, which a phone can hold. */
const MAX_MEGAPIXELS = 70;
/** The longest side that every browser's canvas takes. */
const MAX_SIDE_PX = 32_000;
const MAX_FILE_BYTES = 250 * MB;
const SIGNATURE_BYTES = 64;
const RAW_TAGS_BYTES = 256 * 1024;

const formats = [jpeg, png, webp, gif, heif, bmp];

/** Files that get chosen as photos although Snug cannot read them, so that it can say which. */
const strangers: [signature: RegExp, kind: string][] = [
  [/^(II[*RU]|MM\0\*|FUJIFILM|[^]{4}ftypcrx)/, 'a TIFF or RAW file'],
  [/^(\xff\n|[^]{4}JXL )/, 'a JPEG XL file'],
  [/^([^]{4}(ftyp|moov)|\x1aE\xdf\xa3)/, 'a video'],
  [/^%PDF/, 'a PDF'],
  [/<svg/, 'an SVG drawing'],
];

const refusal = (message: string) => new Failure('Unsupported', message);

const formatOf = (head: Uint8Array) =>
  formats.find(({ signature }) => signature.test(textAt(head, 0, SIGNATURE_BYTES)));

function checkSize({ width, height }: Header) {
  if (!(width >= 1 && height >= 1)) throw damaged();
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw refusal(
      `This photo has ${Math.ceil(megapixels)} megapixels. Snug's limit is ${MAX_MEGAPIXELS} megapixels.`,
    );
  }
  if (Math.max(width, height) > MAX_SIDE_PX) {
    throw refusal(`This photo is longer than Snug's limit of ${MAX_SIDE_PX} pixels.`);
  }
}

/**
 * A photo's facts, by its content and without decoding it. `otherwise` describes a file of a
 * format that is not known here but that the platform can decode.
 */
export async function readPhotoFacts(file: ReadableBytes, otherwise?: Header): Promise<PhotoFacts> {
  if (file.size === 0) throw refusal('This file is empty.');
  if (file.size > MAX_FILE_BYTES) {
    throw refusal(`This file is over Snug's limit of ${MAX_FILE_BYTES / MB} MB for a photo.`);
  }
  const head = await file.read(0, SIGNATURE_BYTES);
  const described = formatOf(head)?.describe(file);
  const header =
    (await described?.catch((error) =>
      Promise.reject(isFailure(error) ? error : damaged(error)),
    )) ??
    // RAW formats are TIFF files, so their start is an EXIF block. The sides are already upright.
    (otherwise && { ...otherwise, orientation: 1, exif: await file.read(0, RAW_TAGS_BYTES) });
  if (!header) {
    const [, kind] =
      strangers.find(([signature]) => signature.test(textAt(head, 0, head.length))) ?? [];
    const what = kind ? `is ${kind}` : 'is not a photo';
    throw refusal(`This file ${what}. Snug reads JPEG, HEIC, PNG, WebP, AVIF, GIF and BMP.`);
  }
  checkSize(header);

  const metadata = readMetadata(header);
  return {
    kind: 'photo',
    mimeType: header.mimeType,
    ...turnedSides(header, metadata.orientation),
    hasAlpha: Boolean(header.hasAlpha),
    animated: Boolean(header.animated),
    ...metadata,
  };
}

/**
 * The same picture, without loss, with no metadata but what is given and nothing appended.
 * Throws `Unsupported` for a file that cannot be rewritten so.
 */
export function withMetadataOnly(
  bytes: Uint8Array,
  { orientation = 1, capturedAt = null }: Partial<PhotoFacts>,
): Uint8Array<ArrayBuffer> {
  const rewrite = formatOf(bytes)?.rewrite;
  if (!rewrite) throw new Failure('Unsupported');
  return rewrite(bytes, writeExif({ orientation, capturedAt }));
}
