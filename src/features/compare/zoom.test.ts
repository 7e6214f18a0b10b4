import * as fc from 'fast-check';

import { arrange, fromPaneCentre } from './arrangement';
import { NO_ZOOM, panBy, zoomBy } from './zoom';

const phone = { stage: { width: 390, height: 600 }, pixelRatio: 3 };
const landscape = { width: 4000, height: 3000 };
const portrait = { width: 1080, height: 1920 };
const fullScreen = arrange({ ...phone, pixels: landscape, mode: 'split', zoomable: true });
const centre = { x: 0, y: 0 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const sides = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) });
const point = fc.record({ x: between(-900, 900), y: between(-900, 900) });
const request = fc.record({
  stage: sides(160, 2000),
  pixels: sides(1, 20_000),
  mode: fc.constantFrom('split', 'pair', 'single'),
  zoomable: fc.boolean(),
  pixelRatio: between(1, 3.5),
});
const check = (...property) => fc.assert(fc.property(...property), { seed: 7 });

describe('zoom', () => {
  test('what lies under the fingers stays there', () => {
    const focus = { x: 120, y: -80 };
    const under = ({ scale, x, y }) => [focus.x / (390 * scale) - x, focus.y / (292.5 * scale) - y];
    const from = zoomBy(NO_ZOOM, 3, centre, fullScreen);
    const to = zoomBy(from, 2, focus, fullScreen);
    expect(to.scale).toBe(6);
    expect(under(to)).toEqual(under(from).map((fraction) => expect.closeTo(fraction, 9)));
  });

  test('the picture follows a pan point for point', () => {
    const { x, y } = panBy({ ...NO_ZOOM, scale: 4 }, { x: 39, y: -117 }, fullScreen);
    expect([x * 390 * 4, y * 292.5 * 4]).toEqual([expect.closeTo(39), expect.closeTo(-117)]);
  });

  test('it stops at the whole picture, and at two points to a pixel', () => {
    const closest = zoomBy(NO_ZOOM, 1000, { x: 100, y: 100 }, fullScreen);
    expect(closest.scale * fullScreen.picture.width).toBeCloseTo(8000);
    const { scale, x, y } = zoomBy(closest, 0, centre, fullScreen);
    expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
  });

  test('no series of moves drags an edge into the pane', () => {
    check(request, fc.array(fc.tuple(between(0, 5), point, point)), (asked, moves) => {
      const framing = arrange(asked);
      const zoom = moves.reduce(
        (from, [factor, focus, by]) => panBy(zoomBy(from, factor, focus, framing), by, framing),
        NO_ZOOM,
      );
      for (const [axis, side] of [
        ['x', 'width'],
        ['y', 'height'],
      ]) {
        const length = framing.picture[side] * zoom.scale;
        const hidden = Math.max(0, length - framing.pane[side]) / 2;
        expect(Math.abs(zoom[axis]) * length).toBeLessThanOrEqual(hidden + 1e-6);
      }
    });
  });
});

describe('arrangement', () => {
  test('a preview stacks landscape videos and sets portrait ones side by side', () => {
    const wide = arrange({ ...phone, pixels: landscape, mode: 'pair', zoomable: false });
    const tall = arrange({ ...phone, pixels: portrait, mode: 'pair', zoomable: false });
    expect(wide.after).toEqual({ x: wide.before.x, y: wide.before.y + wide.pane.height + 8 });
    expect(tall.after).toEqual({ x: tall.before.x + tall.pane.width + 8, y: tall.before.y });
  });

  test('a wide window sets landscape pictures side by side too', () => {
    const stage = { width: 1280, height: 600 };
    const pair = arrange({ ...phone, stage, pixels: landscape, mode: 'pair', zoomable: true });
    expect(pair.after).toEqual({ x: 644, y: 0 });
    expect(fromPaneCentre({ x: 654, y: 300 }, pair)).toEqual(
      fromPaneCentre({ x: 10, y: 300 }, pair),
    );
  });

  test('a split opens filling an upright screen, unless it is a panorama', () => {
    const pixels = { width: 9000, height: 2000 };
    expect(fullScreen.picture.height * fullScreen.openingScale).toBeCloseTo(600);
    expect(arrange({ ...phone, pixels, mode: 'split', zoomable: true }).openingScale).toBe(1);
  });

  test('a zoomable picture is laid out at its true pixels', () => {
    expect(fullScreen.picture.width * fullScreen.oversample * 3).toBeCloseTo(4000);
  });

  test('panes stay in the stage, the shape is kept, and no bitmap is too large for Android', () => {
    check(request, (asked) => {
      const { pane, picture, before, after, oversample } = arrange(asked);
      expect(Math.min(before.x, before.y)).toBeGreaterThan(-1e-6);
      expect(after.x + pane.width).toBeLessThan(asked.stage.width + 1e-6);
      expect(after.y + pane.height).toBeLessThan(asked.stage.height + 1e-6);
      expect(picture.width / picture.height).toBeCloseTo(asked.pixels.width / asked.pixels.height);
      const bytes = picture.width * picture.height * (oversample * asked.pixelRatio) ** 2 * 4;
      if (asked.zoomable) expect(bytes).toBeLessThan(100 * 1024 * 1024);
    });
  });
});
