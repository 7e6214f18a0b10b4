import type { Picture } from '@/core/video-picture';

/** Each level's id, with its limits in macroblocks a frame, macroblocks a second, and kbps. */
const LEVELS = [
  [0x1f, 3_600, 108_000, 14_000],
  [0x20, 5_120, 216_000, 20_000],
  [0x28, 8_192, 245_760, 20_000],
  [0x2a, 8_704, 522_240, 50_000],
  [0x32, 22_080, 589_824, 135_000],
  [0x33, 36_864, 983_040, 240_000],
] as const;
const TOP_LEVEL = 0x34;
/** High, then Baseline for the encoders that have nothing else. */
const PROFILES = ['6400', '42e0'];

/** The first H.264 set-up that this browser accepts, at the lowest level that holds the picture. */
export async function h264Config({ width, height, fps }: Picture, peakKbps: number) {
  const blocks = Math.ceil(width / 16) * Math.ceil(height / 16);
  const [level = TOP_LEVEL] =
    LEVELS.find(
      ([, size, rate, kbps]) => blocks <= size && blocks * fps <= rate && peakKbps <= kbps,
    ) ?? [];
  for (const profile of PROFILES) {
    const codec = `avc1.${profile}${level.toString(16)}`;
    const config: VideoEncoderConfig = { codec, width, height, framerate: fps };
    if ((await VideoEncoder.isConfigSupported(config)).supported) return config;
  }
  return null;
}
