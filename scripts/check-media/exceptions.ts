import { statSync } from 'node:fs';

import { probe, type Stream } from '../../e2e/support/ffmpeg';
import type { MediaKind } from '../../src/core/model';
import type { Attempt, Platform } from './runner';
import { describePhoto } from './verify-photo';

const OPTIMISED_VIDEO_KBPS = 350;
const OPTIMISED_PHOTO_BYTES = 120_000;
/** Up to here a photo must work. A "50 MP" sensor has a little more than 50 million pixels. */
const REQUIRED_PIXELS = 52_000_000;
const NAMES_FORMAT = /format|kind of|type of|WebM|MKV|Matroska|VP8|VP9|AV1|HEVC/i;

const PHONE_CODECS: Partial<Record<Platform, { container: RegExp; codec: RegExp }>> = {
  ios: { container: /mov/, codec: /h264|hevc/ },
  android: { container: /mov|matroska/, codec: /h264|hevc|vp8|vp9/ },
};

const androidCopies = (audio?: Stream) =>
  audio?.profile === 'LC' && Number(audio.sample_rate) <= 64_000;

/** The words that a refusal of this video must hold, or null where it has to work. */
function videoCause(file: string, platform: Platform): RegExp | null {
  const { container, tags, video } = probe(file);
  if (!video) return /sound|audio|no (picture|video)/i;
  if (container === 'avi') return /AVI/;
  if (tags.major_brand?.startsWith('3g')) return /3GP|MPEG-4|H\.263/;
  const reads = PHONE_CODECS[platform];
  const readable = reads?.container.test(container) && reads.codec.test(video.codec_name ?? '');
  return reads && !readable ? NAMES_FORMAT : null;
}

async function photoCause(file: string): Promise<RegExp | null> {
  const { width, height } = await describePhoto(file);
  return width * height > REQUIRED_PIXELS ? /\d+[ -]?(MP|megapixel)/i : null;
}

/** Null when the attempt ended in a way that its kind of file may end in. */
export async function outcomeFault(
  source: { file: string; kind: MediaKind; durationMs?: number | null },
  attempt: Attempt,
  platform: Platform,
): Promise<string | null> {
  const { file, kind } = source;
  if (attempt.outcome === 'refused') {
    const cause = kind === 'video' ? videoCause(file, platform) : await photoCause(file);
    if (!cause) return 'should have worked';
    return cause.test(attempt.reason) ? null : 'the refusal does not name the cause';
  }
  if (attempt.audioOff && (platform !== 'android' || androidCopies(probe(file).audio))) {
    return 'should have kept the sound';
  }
  if (attempt.outcome === 'smaller') return null;

  const bytes = statSync(file).size;
  const isSmall =
    kind === 'photo'
      ? bytes < OPTIMISED_PHOTO_BYTES
      : (bytes * 8) / (source.durationMs ?? probe(file).durationMs) < OPTIMISED_VIDEO_KBPS;
  return isSmall ? null : 'should have got smaller';
}
