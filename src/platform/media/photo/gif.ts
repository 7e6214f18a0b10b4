import { cutShort, joined, textAt, viewOf, type Format } from './format';

const [IMAGE, EXTENSION, TRAILER] = [0x2c, 0x21, 0x3b];
const [FRAME_CONTROL, APPLICATION] = [0xf9, 0xff];
/** The applications that hold the loop count and the colour profile. */
const KEPT = /NETSCAPE|ANIMEXTS|ICCRGBG1/;

const paletteBytes = (flags = 0) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/** The screen's description, then each image and extension. */
function blocksOf(bytes: Uint8Array): Uint8Array[] {
  let at = 13 + paletteBytes(bytes[10]);
  const blocks = [bytes.subarray(0, at)];
  while (bytes[at] === IMAGE || bytes[at] === EXTENSION) {
    const start = at;
    at += bytes[at] === IMAGE ? 11 + paletteBytes(bytes[at + 9]) : 2;
    for (let size; (size = bytes[at++]) !== 0; at += size) if (size === undefined) throw cutShort();
    blocks.push(bytes.subarray(start, at));
  }
  if (!blocks.some(([kind]) => kind === IMAGE)) throw cutShort();
  return blocks;
}

const isExtension = (block: Uint8Array, label: number) =>
  block[0] === EXTENSION && block[1] === label;

export const gif: Format = {
  signature: /^GIF8[79]a/,

  async describe(file) {
    const bytes = await file.read(0, file.size);
    const blocks = blocksOf(bytes);
    // Only the first frame is used. Later ones are transparent wherever nothing changed.
    const control = blocks.find((block) => isExtension(block, FRAME_CONTROL));
    const [first, second] = blocks.filter(([kind]) => kind === IMAGE).map(viewOf);
    const [width, height] = [viewOf(bytes).getUint16(6, true), viewOf(bytes).getUint16(8, true)];
    const leavesGaps = first?.getUint16(5, true) !== width || first.getUint16(7, true) !== height;
    return {
      mimeType: 'image/gif',
      width,
      height,
      hasAlpha: leavesGaps || Boolean((control?.[3] ?? 0) & 1),
      animated: second !== undefined,
    };
  },

  rewrite(bytes) {
    const kept = blocksOf(bytes).filter(
      (block) =>
        block[0] !== EXTENSION ||
        isExtension(block, FRAME_CONTROL) ||
        (isExtension(block, APPLICATION) && KEPT.test(textAt(block, 3, 8))),
    );
    return joined([...kept, [TRAILER]]);
  },
};
