import { load } from 'exifreader';

import type { PhotoFacts } from '@/core/photo-facts';

import { bigEndian, bytesOf, joined, textAt, type Header } from './format';

const DATE = /^([12]\d{3})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d)(:\d\d)?(?:\.\d+)?(Z|[+-]\d\d:\d\d)?/;
const XMP_DATES = ['exif:DateTimeOriginal', 'photoshop:DateCreated', 'xmp:CreateDate'];
const TAGS = [
  'Orientation',
  'DateTimeOriginal',
  'OffsetTimeOriginal',
  'DateTimeDigitized',
  'OffsetTimeDigitized',
  'GPSLatitude',
];

/** Cameras without a set clock write zeros or spaces, which are no date. */
function isoDate(text: string | undefined): string | null {
  const [, year, month, day, time, seconds = ':00', offset = ''] = DATE.exec(text ?? '') ?? [];
  const date = `${year}-${month}-${day}T${time}${seconds}${offset}`;
  return year && !Number.isNaN(Date.parse(date)) ? date : null;
}

function tagsOf(block: Uint8Array | undefined) {
  if (!block) return undefined;
  // Some PNG and WebP writers keep JPEG's label in front.
  const tiff = joined([block.subarray(textAt(block, 0, 4) === 'Exif' ? 6 : 0)]);
  try {
    return load(tiff.buffer, { expanded: true, includeTags: { exif: TAGS } }).exif;
  } catch {
    // Broken metadata does not make the picture unreadable.
    return undefined;
  }
}

/** The facts that EXIF and XMP add to a header. */
export function readMetadata(header: Header) {
  const tags = tagsOf(header.exif);
  const xmp = header.xmp ? new TextDecoder().decode(header.xmp) : '';
  // A property is written either as an attribute or as an element.
  const property = (name: string) => new RegExp(`${name}(?:=["']|>)([^"'<]*)`).exec(xmp)?.[1];
  const dates = [
    `${tags?.DateTimeOriginal?.description}${tags?.OffsetTimeOriginal?.description ?? ''}`,
    `${tags?.DateTimeDigitized?.description}${tags?.OffsetTimeDigitized?.description ?? ''}`,
    ...XMP_DATES.map(property),
  ];
  const orientation = Number(tags?.Orientation?.value);
  const latitude = tags?.GPSLatitude?.value;

  return {
    orientation: header.orientation ?? (orientation >= 1 && orientation <= 8 ? orientation : 1),
    capturedAt: dates.map(isoDate).find(Boolean) ?? null,
    // With location off, Android writes the tag with zeros in it.
    hasLocation: Boolean([latitude].flat(2).some(Boolean) || property('exif:GPSLatitude')),
    hasMotion: Boolean(header.hasMotion) || property(':(?:MotionPhoto|MicroVideo)') === '1',
    hdr: Boolean(header.hdr || property('hdrgm:Version')),
  };
}

type Entry = { tag: number; type: number; count: number; value: ArrayLike<number> };

const [ASCII, SHORT, LONG, UNDEFINED] = [2, 3, 4, 7];
const TIFF_HEADER = bytesOf('MM\0*\0\0\0\b');
const directoryBytes = (count: number) => 2 + 12 * count + 4;

const textEntry = (tag: number, text: string): Entry => ({
  tag,
  type: ASCII,
  count: text.length + 1,
  value: bytesOf(`${text}\0`),
});

/** A TIFF directory at `start`, followed by the values that are longer than four bytes. */
function directory(entries: Entry[], start: number): Uint8Array {
  const long = entries.map(({ value }) => value).filter((value) => value.length > 4);
  const rows = entries.map(({ tag, type, count, value }) => {
    const before = joined(long.slice(0, long.indexOf(value))).length;
    const offset = bigEndian(start + directoryBytes(entries.length) + before, 4);
    const field = value.length > 4 ? offset : value;
    return joined([bigEndian(tag, 2), bigEndian(type, 2), bigEndian(count, 4), field]);
  });
  return joined([bigEndian(entries.length, 2), ...rows, bigEndian(0, 4), ...long]);
}

/** A TIFF block with the orientation and the capture date alone. Null when there is neither. */
export function writeExif({
  orientation,
  capturedAt,
}: Pick<PhotoFacts, 'orientation' | 'capturedAt'>): Uint8Array | null {
  const turn = { tag: 0x0112, type: SHORT, count: 1, value: [0, orientation, 0, 0] };
  const start = TIFF_HEADER.length;
  if (!capturedAt) return orientation > 1 ? joined([TIFF_HEADER, directory([turn], start)]) : null;

  const detailsStart = start + directoryBytes(2);
  const pointer = { tag: 0x8769, type: LONG, count: 1, value: bigEndian(detailsStart, 4) };
  const offset = capturedAt.slice(19).replace('Z', '+00:00');
  const details = [
    { tag: 0x9000, type: UNDEFINED, count: 4, value: bytesOf('0232') },
    textEntry(0x9003, capturedAt.slice(0, 19).replaceAll('-', ':').replace('T', ' ')),
    ...(offset ? [textEntry(0x9011, offset)] : []),
  ];
  return joined([TIFF_HEADER, directory([turn, pointer], start), directory(details, detailsStart)]);
}
