import type { InputVideoTrack, MetadataTags } from 'mediabunny';

import type { AudioFacts, VideoFacts } from '@/core/video-facts';

import type { ReadableBytes } from '../bytes';
import { LOCATION_NAMES, mp4HasLocation } from './mp4-location';
import { endOf, withVideo, type OpenVideo } from './open-video';
import { isSurveyedWhole, surveyPackets } from './packet-survey';

const UNEVEN_STALLED_SHARE = 0.1;
/** Camera footage stays over 0.012 even when starved of bits; a still screen is under 0.003. */
const STILL_BITS_PER_PIXEL = 0.005;
const AUDIO_PACKETS = 100;
/** A device with no clock set writes the start of 1904 or 1970. */
const EARLIEST_CAPTURE = Date.UTC(1971, 0);

/** Apple's key comes first: an iPhone's header holds the time of export, not of filming. */
function captureDate({ raw, date, creationTime }: MetadataTags): string | null {
  const dates = [raw?.['com.apple.quicktime.creationdate'] ? date : null, creationTime, date];
  return dates.find((found) => found && found.getTime() >= EARLIEST_CAPTURE)?.toISOString() ?? null;
}

/** mediabunny squares narrow pixels by adding lines. Keeping the lines enlarges nothing. */
async function displayedSides(track: InputVideoTrack) {
  const scale = (await track.getCodedHeight()) / (await track.getSquarePixelHeight());
  return {
    width: Math.round((await track.getDisplayWidth()) * scale),
    height: Math.round((await track.getDisplayHeight()) * scale),
  };
}

async function audioFacts(video: OpenVideo): Promise<AudioFacts | null> {
  if (!video.sound) return null;
  const { track } = video.sound;
  return {
    codec: (await track.getCodecParameterString()) ?? 'unknown',
    kbps: (await surveyPackets(video, video.sound)).kbps,
    channels: await track.getNumberOfChannels(),
    sampleRateHz: await track.getSampleRate(),
  };
}

/** What is left of the media once every sound track is taken off: surer than a sample. */
async function remainingKbps({ file, input, mp4, picture }: OpenVideo): Promise<number> {
  const media = mp4?.isFragmented ? undefined : mp4?.outer.filter(({ type }) => type === 'mdat');
  const bytes = media?.reduce((sum, { body, end }) => sum + end - body, 0) ?? file.size;
  const storedS =
    (await picture.track.computeDuration()) - (await picture.track.getFirstTimestamp());
  let bitsPerS = (bytes * 8) / storedS;
  for (const track of await input.getAudioTracks()) {
    bitsPerS -= (await track.computePacketStats(AUDIO_PACKETS)).averageBitrate;
  }
  return bitsPerS / 1000;
}

export async function describeVideo(video: OpenVideo): Promise<VideoFacts> {
  const { file, input, mp4, picture } = video;
  const tags = await input.getMetadataTags();
  const frames = await surveyPackets(video, picture);
  const { width, height } = await displayedSides(picture.track);
  const remaining = isSurveyedWhole(video) ? 0 : await remainingKbps(video);
  return {
    kind: 'video',
    mimeType: (await input.getFormat()).mimeType,
    width,
    height,
    durationMs: Math.max(1, Math.round(video.durationS * 1000)),
    pictureMs: Math.round(endOf(picture.spans) * 1000),
    sourceBitrateKbps: remaining > 0 ? remaining : frames.kbps,
    paddingShare: frames.paddingShare,
    fps: frames.packetsPerS,
    unevenFrames: frames.stalledShare > UNEVEN_STALLED_SHARE,
    mostlyStill: frames.commonBytes * 8 < width * height * STILL_BITS_PER_PIXEL,
    keyFrameRatio: frames.keyRatio,
    audio: await audioFacts(video),
    hdr: await picture.track.hasHighDynamicRange(),
    hasLocation: mp4
      ? await mp4HasLocation(file, mp4.outer, mp4.index)
      : Object.keys(tags.raw ?? {}).some((name) => LOCATION_NAMES.test(name)),
    capturedAt: captureDate(tags),
  };
}

/** Says nothing on whether an engine can decode the video. */
export const readVideoFacts = (file: ReadableBytes): Promise<VideoFacts> =>
  withVideo(file, describeVideo);
