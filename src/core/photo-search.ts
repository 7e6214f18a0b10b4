import {
  BYTES_BY_EDGE_EXPONENT,
  BYTES_BY_FINENESS_EXPONENT,
  finenessOf,
  TYPICAL,
} from './photo-plan';

export const MIN_QUALITY = 10;
export const MAX_QUALITY = 95;
export const MAX_QUALITY_ATTEMPTS = 6;
export const MIN_EDGE_PX = 320;
const STEP_DOWN = 0.85;
/** The search stops at an output between this share of the target and the target. */
export const CLOSE_ENOUGH = 0.95;
const MAX_SIZE_ATTEMPTS = 3;
/** Between these shares of the target, quality closes the gap and stays within about 45 to 80. */
const QUALITY_REACH = { low: 0.7, high: 1.3 };
/** A first size this near the whole, a half or a quarter takes it: those resize sharply and fast. */
const SNAP = 1.1;

export type Setting = { edgePx: number; quality: number };
type Measured = Setting & { bytes: number };

export type SearchGoal = {
  targetBytes: number;
  /** The source's long edge. */
  fullEdgePx: number;
  /** A guess at the bytes of the whole picture at the typical quality. */
  fullBytes: number;
  /** False for PNG, where only the size changes the bytes. */
  hasQuality: boolean;
};

/** A whole number to solve for. Bytes follow about the `exponent`th power of its `scale`. */
type Dial = {
  key: keyof Setting;
  min: number;
  max: number;
  scale(value: number): number;
  exponent: number;
};

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/**
 * The value to try next, or null when none is left between the highest that fitted and the lowest
 * that did not. It is a binary search that splits where the measurements point, not halfway.
 */
function nextValue(dial: Dial, tries: Measured[], targetBytes: number): number | null {
  const sorted = [...tries].sort((a, b) => a[dial.key] - b[dial.key]);
  const under = sorted.filter(({ bytes }) => bytes <= targetBytes);
  const over = sorted.filter(({ bytes }) => bytes > targetBytes);
  const [fitted, missed] = [under.at(-1), over[0]];
  let low = fitted ? fitted[dial.key] + 1 : dial.min;
  let high = missed ? missed[dial.key] - 1 : dial.max;
  const [nearest, second] = fitted && missed ? [fitted, missed] : missed ? over : under.reverse();
  if (!nearest || low > high) return null;

  const growth = (value: number) => dial.scale(value) / dial.scale(nearest[dial.key]);
  const measured =
    second && Math.log(second.bytes / nearest.bytes) / Math.log(growth(second[dial.key]));
  const exponent = clamp(measured ?? dial.exponent, dial.exponent / 4, dial.exponent * 4);
  const aimBytes = (targetBytes * (1 + CLOSE_ENOUGH)) / 2;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (nearest.bytes * growth(middle + 0.5) ** exponent < aimBytes) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Looks for the setting whose output is closest to the target without passing it. Size comes
 * first: starting at full size would end at a quality that stains skies pink and green.
 * `encode` gives an attempt's bytes, and its caller keeps the best.
 */
export async function searchForTarget(
  { targetBytes, fullEdgePx, fullBytes, hasQuality }: SearchGoal,
  encode: (setting: Setting) => Promise<number>,
): Promise<void> {
  const size: Dial = {
    key: 'edgePx',
    min: Math.min(MIN_EDGE_PX, fullEdgePx),
    max: fullEdgePx,
    scale: (edgePx) => edgePx,
    exponent: BYTES_BY_EDGE_EXPONENT,
  };
  const quality: Dial = {
    key: 'quality',
    min: MIN_QUALITY,
    max: MAX_QUALITY,
    scale: finenessOf,
    exponent: BYTES_BY_FINENESS_EXPONENT,
  };
  let hasFit = false;
  async function measure({ edgePx, quality }: Setting): Promise<Measured> {
    const bytes = await encode({ edgePx, quality });
    hasFit ||= bytes <= targetBytes;
    return { edgePx, quality, bytes };
  }
  const lands = ({ bytes }: Measured) =>
    bytes <= targetBytes && bytes >= targetBytes * CLOSE_ENOUGH;
  const inReach = ({ bytes }: Measured) =>
    hasQuality &&
    bytes > targetBytes * QUALITY_REACH.low &&
    bytes < targetBytes * QUALITY_REACH.high;

  const guessPx = fullEdgePx * (targetBytes / fullBytes) ** (1 / size.exponent);
  const evenPx = fullEdgePx / 2 ** Math.round(Math.log2(fullEdgePx / guessPx));
  const isNearEven = evenPx < guessPx * SNAP && guessPx < evenPx * SNAP;
  let last = await measure({
    edgePx: Math.round(clamp(isNearEven ? evenPx : guessPx, size.min, size.max)),
    quality: TYPICAL.quality,
  });

  const sizes = [last];
  const maxSizes = MAX_SIZE_ATTEMPTS * (hasQuality ? 1 : 2);
  while (!lands(last) && !inReach(last) && sizes.length < maxSizes) {
    const edgePx = nextValue(size, sizes, targetBytes);
    if (edgePx === null) break;
    sizes.push((last = await measure({ ...last, edgePx })));
  }

  const qualities = [last];
  while (hasQuality && !lands(last) && qualities.length < MAX_QUALITY_ATTEMPTS) {
    const next = nextValue(quality, qualities, targetBytes);
    if (next === null) break;
    const isLastChance = !hasFit && qualities.length === MAX_QUALITY_ATTEMPTS - 1;
    qualities.push((last = await measure({ ...last, quality: isLastChance ? MIN_QUALITY : next })));
  }

  while (!hasFit && last.edgePx > size.min) {
    last = await measure({
      ...last,
      edgePx: Math.max(size.min, Math.round(last.edgePx * STEP_DOWN)),
    });
  }
}
