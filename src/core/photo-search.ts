import { clamp } from '@/utils/clamp';

import {
  BYTES_BY_EDGE_EXPONENT,
  BYTES_BY_FINENESS_EXPONENT,
  finenessOf,
  TYPICAL,
} from './photo-plan';

const MIN_QUALITY = 10;
const MAX_QUALITY = 95;
const MAX_QUALITIES = 6;
const MIN_EDGE_PX = 320;
const STEP_DOWN = 0.85;
/** The search stops at an output between this share of the target and the target. */
const CLOSE_ENOUGH = 0.95;
const MAX_SIZES = { withQuality: 4, without: 6 };
/** Outside this band a change of size looks better than a change of quality. */
const GOOD_QUALITY = { min: 45, max: 80 };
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

const QUALITY: Dial = {
  key: 'quality',
  min: MIN_QUALITY,
  max: MAX_QUALITY,
  scale: finenessOf,
  exponent: BYTES_BY_FINENESS_EXPONENT,
};

const sizeDial = (fullEdgePx: number): Dial => ({
  key: 'edgePx',
  min: Math.min(MIN_EDGE_PX, fullEdgePx),
  max: fullEdgePx,
  scale: (edgePx) => edgePx,
  exponent: BYTES_BY_EDGE_EXPONENT,
});

/**
 * The size that the target affords at a middling quality. Starting at full size would end at a
 * quality that stains skies pink and green.
 */
export function firstSetting({ targetBytes, fullEdgePx, fullBytes }: SearchGoal): Setting {
  const { min, max, exponent } = sizeDial(fullEdgePx);
  const guessPx = fullEdgePx * (targetBytes / fullBytes) ** (1 / exponent);
  const evenPx = fullEdgePx / 2 ** Math.round(Math.log2(fullEdgePx / guessPx));
  const isNearEven = evenPx < guessPx * SNAP && guessPx < evenPx * SNAP;
  return {
    edgePx: Math.round(clamp(isNearEven ? evenPx : guessPx, min, max)),
    quality: TYPICAL.quality,
  };
}

/** What to try after these attempts, or null when the search is over. */
export function nextSetting(
  { targetBytes, fullEdgePx, hasQuality }: SearchGoal,
  tries: Measured[],
): Setting | null {
  const last = tries.at(-1);
  if (!last || (last.bytes <= targetBytes && last.bytes >= targetBytes * CLOSE_ENOUGH)) return null;
  const size = sizeDial(fullEdgePx);
  const hasFit = tries.some(({ bytes }) => bytes <= targetBytes);
  const tried = ({ key }: Dial) => new Set(tries.map((attempt) => attempt[key])).size;
  const turn = (dial: Dial, held: Dial, limit: number) => {
    const comparable = tries.filter((attempt) => attempt[held.key] === last[held.key]);
    return tried(dial) < limit ? nextValue(dial, comparable, targetBytes) : null;
  };

  const edgePx = turn(size, QUALITY, hasQuality ? MAX_SIZES.withQuality : MAX_SIZES.without);
  const quality = hasQuality ? turn(QUALITY, size, MAX_QUALITIES) : null;
  if (quality !== null) {
    const staysGood =
      quality < last.quality ? quality >= GOOD_QUALITY.min : quality <= GOOD_QUALITY.max;
    const isLastChance = !hasFit && tried(QUALITY) === MAX_QUALITIES - 1;
    if (staysGood || edgePx === null) {
      return { edgePx: last.edgePx, quality: isLastChance ? MIN_QUALITY : quality };
    }
  }
  if (edgePx !== null) return { edgePx, quality: last.quality };
  if (hasFit || last.edgePx <= size.min) return null;
  return { edgePx: Math.max(size.min, Math.round(last.edgePx * STEP_DOWN)), quality: last.quality };
}
