import * as fc from 'fast-check';

import { firstSetting, nextSetting } from './photo-search';

/** Bytes that rise with size and quality, along curves other than those that the search assumes. */
const photos = fc.record({
  fullEdgePx: fc.integer({ min: 40, max: 12_000 }),
  bytesAt1000Px: fc.integer({ min: 5_000, max: 900_000 }),
  edgeExponent: fc.double({ min: 1.2, max: 2.2, noNaN: true }),
  qualitySpread: fc.double({ min: 0.5, max: 3.5, noNaN: true }),
  hasQuality: fc.boolean(),
});
const targets = fc.integer({ min: 1, max: 8_000_000 });

const bytesOf = (photo, { edgePx, quality }) =>
  Math.round(
    600 +
      photo.bytesAt1000Px *
        (edgePx / 1000) ** photo.edgeExponent *
        (photo.hasQuality ? Math.exp((photo.qualitySpread * (quality - 65)) / 85) : 1),
  );

function search(photo, targetBytes) {
  const tries = [];
  const fullBytes = 110_000 * (photo.fullEdgePx / 1000) ** 1.7;
  const goal = { ...photo, targetBytes, fullBytes };
  for (let setting = firstSetting(goal); setting; setting = nextSetting(goal, tries)) {
    tries.push({ ...setting, bytes: bytesOf(photo, setting) });
  }
  const fitting = tries.filter(({ bytes }) => bytes <= targetBytes);
  return { tries, best: fitting.sort((a, b) => b.bytes - a.bytes)[0] };
}

const always = (check) =>
  fc.assert(fc.property(photos, targets, check), { seed: 4, numRuns: 1500 });

test('attempts stay within the limits, and none is made twice', () =>
  always((photo, targetBytes) => {
    const { tries } = search(photo, targetBytes);
    const within = (value, min, max) => Number.isInteger(value) && value >= min && value <= max;
    const minEdgePx = Math.min(320, photo.fullEdgePx);
    expect(tries.every(({ edgePx }) => within(edgePx, minEdgePx, photo.fullEdgePx))).toBe(true);
    expect(tries.every(({ quality }) => within(quality, 10, 95))).toBe(true);
    expect(new Set(tries.map(({ quality }) => quality)).size).toBeLessThanOrEqual(6);
    expect(new Set(tries.map(({ edgePx, quality }) => `${edgePx} ${quality}`)).size).toBe(
      tries.length,
    );
  }));

test('a target is met whenever 320 px at quality 10 would meet it, and otherwise that is tried', () =>
  always((photo, targetBytes) => {
    const { tries, best } = search(photo, targetBytes);
    const least = bytesOf(photo, { edgePx: Math.min(320, photo.fullEdgePx), quality: 10 });
    if (least <= targetBytes) expect(best).toBeDefined();
    else expect(Math.min(...tries.map(({ bytes }) => bytes))).toBe(least);
  }));

test('the result uses 90% of the target, unless the whole photo at quality 95 needs less', () =>
  always((photo, targetBytes) => {
    const { best } = search(photo, targetBytes);
    const most = bytesOf(photo, { edgePx: photo.fullEdgePx, quality: 95 });
    if (best) expect(best.bytes).toBeGreaterThanOrEqual(0.9 * Math.min(most, targetBytes));
  }));

const camera = {
  fullEdgePx: 4000,
  bytesAt1000Px: 130_000,
  edgeExponent: 1.6,
  qualitySpread: 1.6,
  hasQuality: true,
};

test('a camera photo gives up pixels before quality, and the search stops once it is close', () => {
  const { tries, best } = search(camera, 100_000);
  expect(best.edgePx).toBeLessThan(1100);
  expect(best.quality).toBeGreaterThanOrEqual(45);
  expect(best.bytes).toBeGreaterThanOrEqual(95_000);
  expect(tries.at(-1)).toBe(best);
  expect(tries.length).toBeLessThanOrEqual(3);
});

test('a photo that fits at full size keeps it and gains quality', () => {
  const { best } = search(camera, 1_800_000);
  expect(best.edgePx).toBe(4000);
  expect(best.quality).toBeGreaterThan(80);
});

test('a scan, whose bytes hardly follow the quality, is not taken down to a poor one', () => {
  const { best } = search({ ...camera, qualitySpread: 0.5 }, 200_000);
  expect(best.quality).toBeGreaterThanOrEqual(45);
  expect(best.bytes).toBeGreaterThanOrEqual(190_000);
});
