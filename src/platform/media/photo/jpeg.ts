import type { ReadableBytes } from '../bytes';
import {
  bigEndian,
  bytesOf,
  cutShort,
  damaged,
  joined,
  textAt,
  viewOf,
  type Format,
} from './format';

const [SOS, EOI, APP0, APP1, APP2, APP14, COM] = [0xda, 0xd9, 0xe0, 0xe1, 0xe2, 0xee, 0xfe];
const EXIF = 'Exif\0\0';
const XMP = 'http://ns.adobe.com/xap/1.0/\0';
const ISO_GAIN_MAP = 'urn:iso:std:iso:ts:21496';
/** Holds the headers of nearly every photo. */
const WINDOW_BYTES = 128 * 1024;
/** JFIF's own fields, up to the size of a thumbnail. */
const JFIF_BYTES = 12;

type Segment = { marker: number; start: number; body: Uint8Array };

const isFrame = (marker: number) => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

const holds = (segment: Segment, marker: number, label: string) =>
  segment.marker === marker && textAt(segment.body, 0, label.length) === label;

/** The segments up to the first picture's end, or as far as the bytes go. */
function* segmentsOf(bytes: Uint8Array): Generator<Segment> {
  const view = viewOf(bytes);
  for (let at = bytes.indexOf(0xff, 2); at >= 0; at = bytes.indexOf(0xff, at)) {
    const marker = bytes[at + 1] ?? 0;
    if (marker === EOI) return yield { marker, start: at, body: new Uint8Array() };
    // Padding, and the escapes and restarts within a scan, have no length.
    if (marker < 0xc0 || marker === 0xff || (marker >= 0xd0 && marker <= 0xd8)) at++;
    else {
      const end = at + 4 <= bytes.length ? at + 2 + view.getUint16(at + 2) : Infinity;
      if (end > bytes.length) return;
      yield { marker, start: at, body: bytes.subarray(at + 4, end) };
      at = end;
    }
  }
}

/** Null when the bytes end before the first scan. */
function headersOf(bytes: Uint8Array): Segment[] | null {
  const headers: Segment[] = [];
  for (const segment of segmentsOf(bytes)) {
    headers.push(segment);
    if (segment.marker === SOS) return headers;
  }
  return null;
}

/** A scan never contains the end marker, so one found anywhere after it means that it is whole. */
async function hasEndAfter(file: ReadableBytes, scanStart: number): Promise<boolean> {
  for (let end = file.size; end > scanStart + 1; end -= WINDOW_BYTES - 1) {
    const bytes = await file.read(Math.max(scanStart, end - WINDOW_BYTES), end);
    for (let at = bytes.lastIndexOf(EOI); at > 0; at = bytes.lastIndexOf(EOI, at - 1)) {
      if (bytes[at - 1] === 0xff) return true;
    }
  }
  return false;
}

const segment = (marker: number, body: Uint8Array) =>
  joined([[0xff, marker], bigEndian(body.length + 2, 2), body]);

export const jpeg: Format = {
  signature: /^\xff\xd8\xff/,

  async describe(file) {
    const headers =
      headersOf(await file.read(0, WINDOW_BYTES)) ??
      headersOf(await file.read(0, 8 * WINDOW_BYTES)) ??
      headersOf(await file.read(0, file.size));
    if (!headers || !(await hasEndAfter(file, headers.at(-1)!.start))) throw cutShort();
    const frame = headers.find(({ marker }) => isFrame(marker));
    if (!frame) throw damaged();
    const after = (marker: number, label: string) =>
      headers.find((header) => holds(header, marker, label))?.body.subarray(label.length);
    const jfif = after(APP0, 'JFIF');

    return {
      mimeType: 'image/jpeg',
      height: viewOf(frame.body).getUint16(1),
      width: viewOf(frame.body).getUint16(3),
      exif: after(APP1, EXIF),
      xmp: after(APP1, XMP),
      // Apple marks a JPEG that has a gain map by adding to its JFIF segment.
      hdr: Boolean(after(APP2, ISO_GAIN_MAP) ?? (jfif && textAt(jfif, 10, 4) === 'AMPF')),
    };
  },

  rewrite(bytes, exif) {
    const segments = [...segmentsOf(bytes)];
    if (segments.at(-1)?.marker !== EOI) throw cutShort();
    const jfif = segments.find((candidate) => holds(candidate, APP0, 'JFIF\0'));
    const picture = segments.flatMap((current, index) => {
      const isMetadata = current.marker >> 4 === 0xe || current.marker === COM;
      const isColour = holds(current, APP2, 'ICC_PROFILE\0') || holds(current, APP14, 'Adobe');
      if (isMetadata && !isColour) return [];
      // A scan's data runs on to the next segment.
      const end = segments[index + 1]?.start ?? current.start + 2;
      return [bytes.subarray(current.start, end)];
    });
    return joined([
      bytes.subarray(0, 2),
      jfif ? segment(APP0, joined([jfif.body.subarray(0, JFIF_BYTES), [0, 0]])) : [],
      exif ? segment(APP1, joined([bytesOf(EXIF), exif])) : [],
      ...picture,
    ]);
  },
};
