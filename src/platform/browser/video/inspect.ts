import { VideoSampleSink } from 'mediabunny';

import { Failure } from '@/core/errors';
import type { VideoFacts } from '@/core/video-facts';
import type { OpenVideo } from '@/platform/media/video/open-video';
import { describeVideo } from '@/platform/media/video/read-facts';

const THUMBNAIL_PX = 480;
const CODEC_NAMES: Record<string, string> = {
  avc: 'H.264',
  mp4v: 'MPEG-4 Part 2',
  s263: 'H.263',
  jpeg: 'Motion JPEG',
  prores: 'ProRes',
};

async function refuseUndecodable({ picture: { track } }: OpenVideo): Promise<void> {
  if (typeof VideoEncoder === 'undefined') {
    throw new Failure('Unsupported', 'This browser cannot compress video. Try a newer one.');
  }
  if (await track.canDecode()) return;
  const codec = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  const name = CODEC_NAMES[codec] ?? codec.replace(/^V_/, '').toUpperCase();
  throw new Failure('Unsupported', `This browser cannot decode this video’s format (${name}).`);
}

export async function probe(video: OpenVideo): Promise<VideoFacts> {
  await refuseUndecodable(video);
  const facts = await describeVideo(video);
  const undecodable = !(await video.sound?.track.canDecode());
  return { ...facts, audio: facts.audio && { ...facts.audio, undecodable } };
}

export async function drawThumbnail({ picture: { track, spans } }: OpenVideo): Promise<Blob> {
  const frame = await new VideoSampleSink(track).getSample(spans[0]?.from ?? 0);
  if (!frame) throw new Failure('Unsupported');
  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const scale = Math.min(1, THUMBNAIL_PX / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  frame.drawWithFit(canvas.getContext('2d')!, { fit: 'fill' });
  frame.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}
