export type Sides = { width: number; height: number };

/** A 4:2:0 picture with even sides. A row of `y` takes `stride` samples, and of the others half. */
export type Planes<Samples = Uint8Array> = Sides & {
  stride: number;
  y: Samples;
  u: Samples;
  v: Samples;
};

/** Keeps every row of every plane whole when read 32 bits at a time, also after halving. */
const STRIDE_STEP = 64;

export const strideFor = (width: number): number => Math.ceil(width / STRIDE_STEP) * STRIDE_STEP;

/** Lays three planes end to end over the start of `samples`. */
export function planesIn<Samples extends Uint8Array | Uint16Array>(
  samples: Samples,
  { width, height }: Sides,
  stride = strideFor(width),
): Planes<Samples> {
  const size = stride * height;
  const part = (from: number, to: number) => samples.subarray(size * from, size * to) as Samples;
  return { width, height, stride, y: part(0, 1), u: part(1, 1.25), v: part(1.25, 1.5) };
}

const wordsOf = ({ buffer, byteOffset, length }: Uint8Array) =>
  new Int32Array(buffer, byteOffset, length >> 2);

/** Averages each two by two samples, four at a time. `to` may be where `from` starts. */
function halvePlane(from: Int32Array, to: Int32Array, rowWords: number): void {
  const means = (at: number) => {
    const a = from[at]!;
    const b = from[at + rowWords]!;
    const sums = (a & 0xff00ff) + ((a >>> 8) & 0xff00ff) + (b & 0xff00ff) + ((b >>> 8) & 0xff00ff);
    const pair = ((sums + 0x20002) >>> 2) & 0xff00ff;
    return (pair | (pair >>> 8)) & 0xffff;
  };
  for (let row = 0, out = 0; row < from.length; row += 2 * rowWords) {
    for (let at = row; at < row + rowWords; at += 2) to[out++] = means(at) | (means(at + 1) << 16);
  }
}

export const canHalve = ({ width, height, stride }: Planes): boolean =>
  width % 4 === 0 && height % 4 === 0 && stride % 16 === 0;

/** Halves both sides, in place. */
export function halve(from: Planes): Planes {
  const sides = { width: from.width / 2, height: from.height / 2 };
  const to = planesIn(from.y, sides, from.stride / 2);
  halvePlane(wordsOf(from.y), wordsOf(to.y), from.stride / 4);
  halvePlane(wordsOf(from.u), wordsOf(to.u), from.stride / 8);
  halvePlane(wordsOf(from.v), wordsOf(to.v), from.stride / 8);
  return to;
}

/** Writes the brightness with each sample set off from its four neighbours by an eighth more. */
export function sharpen({ y, stride, width, height }: Planes, to: Uint8ClampedArray): void {
  to.set(y);
  for (let row = 1; row < height - 1; row++) {
    let at = row * stride + 1;
    let left = y[at - 1]!;
    let middle = y[at]!;
    for (const end = at + width - 2; at < end; at++) {
      const right = y[at + 1]!;
      to[at] = (12 * middle - left - right - y[at - stride]! - y[at + stride]! + 4) >> 3;
      left = middle;
      middle = right;
    }
  }
}

/** Writes the two colour planes as NV12's one, in which they alternate. */
export function weaveColour({ u, v }: Planes, to: Uint8Array): void {
  const [us, vs, woven] = [wordsOf(u), wordsOf(v), wordsOf(to)];
  const spread = (pair: number) => (pair & 0xff) | ((pair & 0xff00) << 8);
  for (let at = 0; at < us.length; at++) {
    const blue = us[at]!;
    const red = vs[at]!;
    woven[2 * at] = spread(blue) | (spread(red) << 8);
    woven[2 * at + 1] = spread(blue >>> 16) | (spread(red >>> 16) << 8);
  }
}
