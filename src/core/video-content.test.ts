import { contentOf } from './video-content';

const WIDTH = 400;
const frame = (levelAt) => ({
  width: WIDTH,
  levels: Uint8Array.from({ length: WIDTH * 2 }, (_, at) => levelAt(at % WIDTH)),
});
const stripes = (px, shift = 0) => frame((x) => (Math.floor((x + shift) / px) % 2 ? 140 : 100));
const black = frame(() => 16);

test('fine stripes have their detail at short spans, and wide ones at long', () => {
  const [fine, wide] = [3, 40].map((px) => contentOf([[stripes(px), stripes(px)]]).detail);
  expect(fine[0]).toBeGreaterThan(10 * wide[0]);
  expect(wide[3]).toBeCloseTo(8 * wide[0]);
});

test('motion is the mean change from each frame to the next', () => {
  expect(contentOf([[stripes(40), stripes(40), stripes(40, 40)]]).motion).toBe(20);
});

test('blank moments and single frames are left out', () => {
  const moving = [stripes(40), stripes(40, 4)];
  expect(contentOf([[black, black], moving, [stripes(3)]])).toEqual(contentOf([moving]));
  expect(contentOf([[black, black], []])).toBeUndefined();
});
