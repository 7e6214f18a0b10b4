import { buf as crc32 } from 'crc-32';

import {
  bigEndian,
  bytesOf,
  cutShort,
  isHdrTransfer,
  joined,
  textAt,
  viewOf,
  type Format,
} from './format';

const SIGNATURE_BYTES = 8;
const XMP = 'XML:com.adobe.xmp\0';
/** The chunks that decide how the picture looks, plays and prints. CgBI marks Apple's variant. */
const KEPT =
  /CgBI|IHDR|PLTE|IDAT|IEND|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|pHYs|acTL|fcTL|fdAT/;

type Chunk = { type: string; whole: Uint8Array; body: Uint8Array };

function chunksOf(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  const view = viewOf(bytes);
  for (let at = SIGNATURE_BYTES; at + 12 <= bytes.length;) {
    const type = textAt(bytes, at + 4, 4);
    const whole = bytes.subarray(at, (at += 12 + view.getUint32(at)));
    chunks.push({ type, whole, body: whole.subarray(8, -4) });
    if (type === 'IEND') return chunks;
  }
  throw cutShort();
}

function chunk(type: string, body: Uint8Array): Uint8Array {
  const content = joined([bytesOf(type), body]);
  return joined([bigEndian(body.length, 4), content, bigEndian(crc32(content), 4)]);
}

export const png: Format = {
  signature: /^\x89PNG\r\n/,

  async describe(file) {
    const chunks = chunksOf(await file.read(0, file.size));
    const find = (type: string, label = '') =>
      chunks.find((each) => each.type === type && textAt(each.body, 0, label.length) === label)
        ?.body;
    const header = viewOf(find('IHDR') ?? new Uint8Array());
    const animation = find('acTL');
    return {
      mimeType: 'image/png',
      width: header.getUint32(0),
      height: header.getUint32(4),
      hasAlpha: Boolean(header.getUint8(9) & 4 || find('tRNS')),
      animated: animation && viewOf(animation).getUint32(0) > 1,
      hdr: isHdrTransfer(find('cICP')?.[1]),
      exif: find('eXIf'),
      xmp: find('iTXt', XMP),
    };
  },

  rewrite: (bytes, exif) =>
    joined([
      bytes.subarray(0, SIGNATURE_BYTES),
      ...chunksOf(bytes)
        .filter(({ type }) => KEPT.test(type))
        .flatMap(({ type, whole }) =>
          type === 'IHDR' && exif ? [whole, chunk('eXIf', exif)] : [whole],
        ),
    ]),
};
