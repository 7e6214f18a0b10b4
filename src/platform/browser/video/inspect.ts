import { VideoSample } from 'mediabunny';

import { Failure } from '@/core/errors';
import type { VideoFacts } from '@/core/video-facts';
import { isScreenRecording } from '@/core/video-picture';
import type { OpenVideo } from '@/platform/media/video/open-video';
import { describeVideo } from '@/platform/media/video/read-facts';

import { framePreparer } from './frame-preparer';
import { findDecoder } from './hevc-decoder';
import { frameSink } from './picture-frames';
import { sampleContent } from './sample-content';

const CODEC_NAMES: Record<string, string> = {
  avc: 'H.264',
  mp4v: 'MPEG-4 Part 2',
  s263: 'H.263',
  jpeg: 'Motion JPEG',
  prores: 'ProRes',
};

export async function requireDecoder({ picture: { track } }: OpenVideo): Promise<void> {
  if (typeof VideoEncoder === 'undefined') {
    throw new Failure('Unsupported', 'This browser cannot compress video. Try a newer one.');
  }
  if (await findDecoder(track)) return;
  const codec = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  const name = CODEC_NAMES[codec] ?? codec.replace(/^V_/, '').toUpperCase();
  throw new Failure('Unsupported', `This browser cannot decode this video’s format (${name}).`);
}

export async function probe(video: OpenVideo, withContent: boolean): Promise<VideoFacts> {
  const facts = await describeVideo(video);
  const undecodable = !(await video.sound?.track.canDecode());
  const isWanted = withContent && !isScreenRecording(facts);
  // Some videos decode only from their start. Those are planned from their index.
  const content = isWanted ? await sampleContent(video, facts).catch(() => undefined) : undefined;
  return {
    ...facts,
    content,
    skippedStartMs: video.startS * 1000,
    audio: facts.audio && { ...facts.audio, undecodable },
  };
}

export type Still = { seconds: number; longEdgePx: number; quality: number };

/** An upright JPEG of the frame that is shown at a time. */
export async function drawStill(
  { picture: { track, spans } }: OpenVideo,
  { seconds, longEdgePx, quality }: Still,
): Promise<Blob> {
  const { from, to, at } = spans.findLast((span) => span.at <= seconds) ?? spans[0]!;
  const time = Math.max(from, Math.min(from + seconds - at, to - 0.001));
  const sample = await frameSink(track).getSample(time);
  if (!sample) throw new Failure('Unsupported');
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const scale = Math.min(1, longEdgePx / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  // Through the encoder's own path, so that HDR looks as it will in the result.
  const prepare = framePreparer(sample.visibleRect, await track.hasHighDynamicRange());
  const frame = new VideoSample(await prepare(sample), {
    rotation: sample.rotation,
    flip: sample.flip,
  });
  frame.drawWithFit(canvas.getContext('2d')!, { fit: 'fill' });
  frame.close();
  sample.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
