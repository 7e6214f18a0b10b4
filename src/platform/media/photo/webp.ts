import {
  bytesOf,
  cutShort,
  damaged,
  joined,
  littleEndian,
  textAt,
  viewOf,
  type Format,
} from './format';

const FLAGS = { xmp: 0x04, exif: 0x08, alpha: 0x10 };
const KEPT = /VP8 |VP8L|ALPH|ANIM|ANMF|ICCP/;

type Chunk = { type: string; body: Uint8Array };

function chunksOf(bytes: Uint8Array): Chunk[] {
  const view = viewOf(bytes);
  const end = 8 + view.getUint32(4, true);
  if (end > bytes.length) throw cutShort();
  const chunks: Chunk[] = [];
  for (let at = 12; at + 8 <= end;) {
    const size = view.getUint32(at + 4, true);
    chunks.push({ type: textAt(bytes, at, 4), body: bytes.subarray(at + 8, at + 8 + size) });
    at += 8 + size + (size % 2);
  }
  return chunks;
}

/** The sides and flags, from whichever of the three kinds of first chunk the file has. */
function canvasOf([first]: Chunk[]): { width: number; height: number; flags: number } {
  if (!first) throw damaged();
  const view = viewOf(first.body);
  if (first.type === 'VP8X') {
    const side = (at: number) => (view.getUint32(at - 1, true) >>> 8) + 1;
    return { width: side(4), height: side(7), flags: view.getUint8(0) };
  }
  if (first.type === 'VP8L') {
    const bits = view.getUint32(1, true);
    const flags = bits & (1 << 28) ? FLAGS.alpha : 0;
    return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1, flags };
  }
  const side = (at: number) => view.getUint16(at, true) & 0x3fff;
  return { width: side(6), height: side(8), flags: 0 };
}

const chunk = (type: string, body: Uint8Array) =>
  joined([bytesOf(type), littleEndian(body.length, 4), body, body.length % 2 ? [0] : []]);

export const webp: Format = {
  signature: /^RIFF[^]{4}WEBP/,

  async describe(file) {
    const chunks = chunksOf(await file.read(0, file.size));
    const { width, height, flags } = canvasOf(chunks);
    const find = (wanted: string) => chunks.find(({ type }) => type === wanted)?.body;
    return {
      mimeType: 'image/webp',
      width,
      height,
      hasAlpha: Boolean(flags & FLAGS.alpha),
      animated: chunks.filter(({ type }) => type === 'ANMF').length > 1,
      exif: find('EXIF'),
      xmp: find('XMP '),
    };
  },

  rewrite(bytes, exif) {
    const chunks = chunksOf(bytes);
    const { width, height, flags } = canvasOf(chunks);
    const newFlags = (flags & ~(FLAGS.xmp | FLAGS.exif)) | (exif ? FLAGS.exif : 0);
    const canvas = [
      littleEndian(newFlags, 4),
      littleEndian(width - 1, 3),
      littleEndian(height - 1, 3),
    ];
    const isExtended = exif || chunks[0]?.type === 'VP8X';
    const parts = [
      bytesOf('WEBP'),
      isExtended ? chunk('VP8X', joined(canvas)) : [],
      ...chunks.filter(({ type }) => KEPT.test(type)).map(({ type, body }) => chunk(type, body)),
      exif ? chunk('EXIF', exif) : [],
    ];
    return chunk('RIFF', joined(parts));
  },
};
