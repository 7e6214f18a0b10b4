/** Pictures are compared as square RGB miniatures of this side, whatever their shape. */
export const SIDE = 48;
export const MINIATURE_BYTES = SIDE * SIDE * 3;

const LAST = SIDE - 1;
const TURNS: Record<string, (x: number, y: number) => [number, number]> = {
  mirrored: (x, y) => [LAST - x, y],
  flipped: (x, y) => [x, LAST - y],
  'upside down': (x, y) => [LAST - x, LAST - y],
  'turned right': (x, y) => [y, LAST - x],
  'turned left': (x, y) => [LAST - y, x],
  'turned right and mirrored': (x, y) => [y, x],
  'turned left and mirrored': (x, y) => [LAST - y, LAST - x],
};
/** The least correlation with the source that still counts as the same picture. */
const SAME_PICTURE = 0.85;

/** The mean difference, out of 255, over the length that both have. */
export function difference(a: Uint8Array, b: Uint8Array): number {
  const length = Math.min(a.length, b.length);
  let sum = 0;
  for (let at = 0; at < length; at++) sum += Math.abs(a[at]! - b[at]!);
  return sum / length;
}

/** From -1 to 1, blind to brightness and contrast. Two flat signals count as alike. */
export function correlation(a: ArrayLike<number>, b: ArrayLike<number>): number {
  const n = Math.min(a.length, b.length);
  let [sumA, sumB, aa, bb, ab] = [0, 0, 0, 0, 0];
  for (let at = 0; at < n; at++) {
    const x = a[at]!;
    const y = b[at]!;
    sumA += x;
    sumB += y;
    aa += x * x;
    bb += y * y;
    ab += x * y;
  }
  const [spreadA, spreadB] = [aa - sumA ** 2 / n, bb - sumB ** 2 / n];
  if (spreadA < n && spreadB < n) return 1;
  return (ab - (sumA * sumB) / n) / Math.sqrt(spreadA * spreadB) || 0;
}

/** How far from grey, from 0 to 1. A picture with its colour profile ignored has less. */
export function saturation(rgb: Uint8Array): number {
  let [chroma, light] = [0, 1];
  for (let at = 0; at < rgb.length; at += 3) {
    const brightest = Math.max(rgb[at]!, rgb[at + 1]!, rgb[at + 2]!);
    chroma += brightest - Math.min(rgb[at]!, rgb[at + 1]!, rgb[at + 2]!);
    light += brightest;
  }
  return chroma / light;
}

function turned(miniatures: Uint8Array, turn: (typeof TURNS)[string]): Uint8Array {
  return miniatures.map((_, at) => {
    const inside = at % MINIATURE_BYTES;
    const pixel = Math.floor(inside / 3);
    const [x, y] = turn(pixel % SIDE, Math.floor(pixel / SIDE));
    return miniatures[at - inside + (y * SIDE + x) * 3 + (at % 3)]!;
  });
}

/** Null when the output is the reference's picture, the same way up. */
export function orientationFault(reference: Uint8Array, output: Uint8Array): string | null {
  const upright = correlation(reference, output);
  const [best] = Object.entries(TURNS)
    .map(([name, turn]) => ({ name, score: correlation(turned(reference, turn), output) }))
    .sort((a, b) => b.score - a.score);
  if (best!.score > Math.max(upright + 0.005, SAME_PICTURE)) return `picture is ${best!.name}`;
  return upright < SAME_PICTURE ? `not the source's picture (${upright.toFixed(2)})` : null;
}

export type Sides = { width: number; height: number };

/** `slackPx` is what rounding may add to or take from a side. */
export function shapeFaults(source: Sides, output: Sides, slackPx: number) {
  const [across, down] = [output.width / source.width, output.height / source.height];
  return [
    Math.abs(across - down) > slackPx / Math.min(source.width, source.height) &&
      `shape changed from ${source.width}×${source.height}`,
    Math.max(across, down) > 1 && 'enlarged',
  ];
}
