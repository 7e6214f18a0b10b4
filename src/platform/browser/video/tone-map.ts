import type { Planes } from './planes';

/** HDR's white for paper and clouds (ITU-R BT.2408), and the peak that phones record to. */
const WHITE_NITS = 203;
const PEAK = 1000 / WHITE_NITS;
const HLG_SYSTEM_GAMMA = 1.2;
const SDR_GAMMA = 2.4;
const STEPS = 4096;

export const BT709: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

/** From a signal of 0 to 1 to light, by ITU-R BT.2100, with 1 at the peak. */
const LIGHT_OF = {
  hlg: (e: number) =>
    e <= 0.5 ? (e * e) / 3 : (Math.exp((e - 0.55991073) / 0.17883277) + 0.28466892) / 12,
  pq(e: number) {
    const p = e ** (1 / 78.84375);
    return 10 * (Math.max(0, p - 0.8359375) / (18.8515625 - 18.6875 * p)) ** (1 / 0.1593017578125);
  },
};

const tableOf = (curve: (x: number) => number) =>
  Float32Array.from({ length: STEPS + 1 }, (_, step) => curve(step / STEPS));

const stepOf = (x: number) => (x <= 0 ? 0 : x >= 1 ? STEPS : (x * STEPS + 0.5) | 0);

/**
 * Turns 10-bit BT.2020 HDR into 8-bit BT.709. Highlights are rolled off by Reinhard's curve, taken
 * on the brightest primary so that hues hold.
 */
export function toneMapper(transfer: keyof typeof LIGHT_OF, fullRange: boolean) {
  const [black, lumaSpan, colourSpan] = fullRange ? [0, 1023, 1023] : [64, 876, 896];
  const lights = tableOf(LIGHT_OF[transfer]);
  // These two are looked up by the square root, which keeps the steps fine in the shadows.
  const exponent = transfer === 'hlg' ? 2 * (HLG_SYSTEM_GAMMA - 1) : 0;
  const gains = tableOf((root) => PEAK * root ** exponent);
  const signals = tableOf((root) => root ** (2 / SDR_GAMMA));

  const rolledOff = (light: number) => (1 + light / (PEAK * PEAK)) / (1 + light);
  const signalOf = (light: number) => (light <= 0 ? 0 : signals[stepOf(Math.sqrt(light))]!);
  const greys = Float32Array.from({ length: 1024 }, (_, code) => {
    const scene = lights[stepOf((code - black) / lumaSpan)]!;
    const light = scene * gains[stepOf(Math.sqrt(scene))]!;
    return 219 * signalOf(light * rolledOff(light));
  });

  // Colour is mapped once for each two by two block; each pixel adds its own difference in grey.
  return (from: Planes<Uint16Array>, to: Planes): void => {
    const { width, height, stride, y: ys, u: us, v: vs } = from;
    const { u: blues, v: reds } = to;
    const lumas = new Uint8ClampedArray(to.y.buffer, to.y.byteOffset, to.y.length);
    for (let row = 0; row < height; row += 2) {
      let block = (row * stride) >> 2;
      for (let at = row * stride, end = at + width; at < end; at += 2, block++) {
        const below = at + stride;
        const mean = (ys[at]! + ys[at + 1]! + ys[below]! + ys[below + 1]! + 2) >> 2;
        const y = (mean - black) / lumaSpan;
        const u = (us[block]! - 512) / colourSpan;
        const v = (vs[block]! - 512) / colourSpan;
        const wideR = lights[stepOf(y + 1.4746 * v)]!;
        const wideG = lights[stepOf(y - 0.16455 * u - 0.57135 * v)]!;
        const wideB = lights[stepOf(y + 1.8814 * u)]!;
        const gain = gains[stepOf(Math.sqrt(0.2627 * wideR + 0.678 * wideG + 0.0593 * wideB))]!;

        const r = 1.6605 * wideR - 0.5876 * wideG - 0.0728 * wideB;
        const g = -0.1246 * wideR + 1.1329 * wideG - 0.0083 * wideB;
        const b = -0.0182 * wideR - 0.1006 * wideG + 1.1187 * wideB;
        const scale = gain * rolledOff(gain * (r > g ? (r > b ? r : b) : g > b ? g : b));
        const red = signalOf(r * scale);
        const blue = signalOf(b * scale);
        const luma = 0.2126 * red + 0.7152 * signalOf(g * scale) + 0.0722 * blue;

        blues[block] = 128.5 + (224 / 1.8556) * (blue - luma);
        reds[block] = 128.5 + (224 / 1.5748) * (red - luma);
        const base = 16 + 219 * luma - greys[mean]!;
        lumas[at] = base + greys[ys[at]!]!;
        lumas[at + 1] = base + greys[ys[at + 1]!]!;
        lumas[below] = base + greys[ys[below]!]!;
        lumas[below + 1] = base + greys[ys[below + 1]!]!;
      }
    }
  };
}
