import { EncodedPacketSink, type VideoSample } from 'mediabunny';

import { contentOf, type Rows } from '@/core/video-content';
import type { VideoContent, VideoFacts } from '@/core/video-facts';
import type { OpenVideo } from '@/platform/media/video/open-video';

import { needsOwnDecoder } from './hevc-decoder';
import { frameSink } from './picture-frames';

const ROWS = 96;
const FRAMES_PER_MOMENT = 3;
/** As shares of the length. Each is moved back to a key frame, so that little is decoded. */
const MOMENTS = { several: [1 / 6, 1 / 2, 5 / 6], one: [1 / 2] };
/** Over 1080p, or with the app's own decoder, several would hold up the settings screen. */
const MOST_PIXELS_FOR_SEVERAL = 2_200_000;

/** Null for a frame that has no plane of brightness to read. */
async function rowsOf(
  sample: VideoSample,
  scratch: { buffer?: ArrayBuffer },
): Promise<Rows | null> {
  const [isPlanar, bits = 8] = /^(?:NV12|I4\d\dA?)(?:P(\d+))?$/.exec(sample.format ?? '') ?? [];
  if (!isPlanar) return null;
  const { width, height } = sample.visibleRect;
  const buffer = (scratch.buffer ??= new ArrayBuffer(sample.allocationSize()));
  await sample.copyTo(buffer);
  const plane = new (bits === 8 ? Uint8Array : Uint16Array)(buffer, 0, width * height);
  const extraBits = Number(bits) - 8;
  const levels = new Uint8Array(width * ROWS);
  for (let row = 0; row < ROWS; row++) {
    const start = Math.floor(((row + 0.5) * height) / ROWS) * width;
    for (let x = 0; x < width; x++) levels[row * width + x] = plane[start + x]! >> extraBits;
  }
  return { width, levels };
}

/** Decodes a few frames at a few moments, to see how sharp and how busy the picture is. */
export async function sampleContent(
  { picture: { track, spans } }: OpenVideo,
  { width, height, fps }: VideoFacts,
): Promise<VideoContent | undefined> {
  const packets = new EncodedPacketSink(track);
  const { from, to } = spans[0]!;
  const startsS = new Set<number>();
  const isSlow = width * height > MOST_PIXELS_FOR_SEVERAL || (await needsOwnDecoder(track));
  for (const share of MOMENTS[isSlow ? 'one' : 'several']) {
    const key = await packets.getKeyPacket(from + (to - from) * share, { metadataOnly: true });
    if (key) startsS.add(key.timestamp);
  }

  async function momentAt(startS: number) {
    const timesS = Array.from({ length: FRAMES_PER_MOMENT }, (_, n) => startS + (n + 0.5) / fps);
    const frames: Rows[] = [];
    const scratch = {};
    for await (const sample of frameSink(track).samplesAtTimestamps(timesS)) {
      const rows = sample && (await rowsOf(sample, scratch).finally(() => sample.close()));
      if (rows) frames.push(rows);
    }
    return frames;
  }
  return contentOf(await Promise.all([...startsS].map(momentAt)));
}
