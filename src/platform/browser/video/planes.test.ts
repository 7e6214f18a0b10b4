import { halve, planesIn, sharpen, strideFor, weaveColour } from './planes';
import { toneMapper } from './tone-map';

const sides = { width: 72, height: 8 };
const size = strideFor(sides.width) * sides.height;
const noise = () => Uint8Array.from({ length: size * 1.5 }, (_, at) => (at * at * 31 + at) % 256);

test('halving gives the mean of each two by two block, in every plane', () => {
  const whole = planesIn(noise(), sides);
  const half = halve(planesIn(noise(), sides));
  for (const plane of ['y', 'u', 'v']) {
    const stride = plane === 'y' ? whole.stride : whole.stride / 2;
    const means = half[plane].map((_, at) => {
      const corner = Math.floor(at / (stride / 2)) * 2 * stride + (at % (stride / 2)) * 2;
      const block = [0, 1, stride, stride + 1].map((step) => whole[plane][corner + step]);
      return Math.round(block.reduce((sum, sample) => sum + sample) / 4);
    });
    expect(half[plane]).toEqual(means);
  }
});

test('sharpening steepens an edge, within the range, and leaves flat parts alone', () => {
  const planes = planesIn(new Uint8Array(size * 1.5), sides);
  planes.y.set(planes.y.map((_, at) => (at % planes.stride < 3 ? 90 : 250)));
  const sharp = new Uint8ClampedArray(size);
  sharpen(planes, sharp);
  expect([...sharp.subarray(planes.stride, planes.stride + 6)]).toEqual([
    90, 90, 70, 255, 250, 250,
  ]);
});

test('woven colour alternates blue and red', () => {
  const planes = planesIn(noise(), sides);
  const woven = new Uint8Array(size / 2);
  weaveColour(planes, woven);
  expect([...woven]).toEqual([...planes.u].flatMap((blue, at) => [blue, planes.v[at]]));
});

describe.each([
  ['hlg', 721],
  ['pq', 573],
])('tone mapping %s', (transfer, whiteCode) => {
  function mapped(y, u = 512, v = 512) {
    const from = planesIn(new Uint16Array(size * 1.5), sides);
    const to = planesIn(new Uint8Array(size * 1.5), sides);
    from.y.fill(y);
    from.u.fill(u);
    from.v.fill(v);
    toneMapper(transfer, false)(from, to);
    return [to.y[0], to.u[0], to.v[0]];
  }

  test('keeps black black and grey neutral, and leaves room for highlights over white', () => {
    expect([mapped(64), mapped(whiteCode), mapped(940)]).toEqual([
      [16, 128, 128],
      [183, 128, 128],
      [235, 128, 128],
    ]);
  });

  test('gives a colour more saturation than its signal, so that it is not washed out', () => {
    expect(mapped(450, 480, 580)[2]).toBeGreaterThan(580 / 4 + 5);
  });
});
