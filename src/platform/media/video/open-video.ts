import {
  CustomSource,
  EncodedPacketSink,
  Input,
  IsobmffInputFormat,
  MATROSKA,
  MP4,
  MPEG_TS,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
} from 'mediabunny';

import { Failure, isFailure } from '@/core/errors';

import type { ReadableBytes } from '../bytes';
import { latin1, outerBoxes, readIndex, type Box, type Mp4Index } from './mp4-boxes';
import { editedSpans, type Span } from './mp4-edits';

/** A track and the stretches of it that play, on a clock that starts with the file. */
export type Playing<Track> = { track: Track; spans: Span[] };

export type OpenVideo = {
  file: ReadableBytes;
  input: Input;
  picture: Playing<InputVideoTrack>;
  sound: Playing<InputAudioTrack> | null;
  /** Where that clock starts on the file's own. */
  startS: number;
  durationS: number;
  mp4: { outer: Box[]; index: Mp4Index; isFragmented: boolean } | null;
};

/** When the last of some spans has played, in seconds. */
export const endOf = (spans: Span[]): number =>
  Math.max(...spans.map(({ from, to, at }) => at + to - from));

const READS = 'Snug reads MP4, MOV, WebM and MKV.';
const refusals = {
  empty: 'This file is empty.',
  notVideo: `This is not a video that Snug can read. ${READS}`,
  avi: `AVI videos are not supported. ${READS}`,
  cutShort: 'This video is incomplete: the file was cut short. Get a whole copy and try again.',
  soundOnly: 'This file has only sound, and no picture to compress.',
  noPicture: 'This video has no picture.',
  damaged: 'This video could not be read. It may be damaged.',
};
const refuse = (why: keyof typeof refusals, cause?: unknown) =>
  new Failure('Unsupported', refusals[why], { cause });

/** A header may round its length up, or count a last frame that has no stated length. */
const isWellShortOf = (foundS: number, statedS: number) =>
  statedS - foundS > Math.max(0.3, Math.min(2, statedS * 0.05));

async function readMp4(file: ReadableBytes): Promise<OpenVideo['mp4']> {
  const outer = await outerBoxes(file);
  const index = await readIndex(file, outer);
  // HEIC and AVIF photos share the container.
  if (!index && outer.some(({ type }) => type === 'meta')) throw refuse('notVideo');
  const media = outer.filter(({ type }) => type === 'mdat' || type === 'moof');
  if (!index || !media.length || media.some(({ end }) => end > file.size)) throw refuse('cutShort');
  return { outer, index, isFragmented: media.some(({ type }) => type === 'moof') };
}

/** Null for a track with nothing in it. */
async function playing<Track extends InputTrack>(
  track: Track | null,
  mp4: OpenVideo['mp4'],
): Promise<Playing<Track> | null> {
  const packets = track && new EncodedPacketSink(track);
  const last = await packets?.getPacket(Infinity, { metadataOnly: true });
  if (!track || !packets || !last) return null;
  if (!(await packets.getPacket(last.timestamp))) throw refuse('cutShort');

  const first = await track.getFirstTimestamp();
  // WebM often gives no length for a frame, so the last lasts as long as the one before it.
  const before = last.duration ? null : await packets.getPacket(last.timestamp - 0.002);
  const end = last.timestamp + (before ? last.timestamp - before.timestamp : last.duration);
  const edits = mp4 ? editedSpans(mp4.index, track.id) : [];
  const spans = (edits.length ? edits : [{ from: 0, to: Infinity, at: 0 }])
    .map(({ from, to, at }) => ({
      from: Math.max(from, first),
      to: Math.min(to, end),
      at: at + Math.max(0, first - from),
    }))
    .filter(({ from, to }) => to >= from);
  return spans.length ? { track, spans } : null;
}

/** A phone's spatial sound comes as a second track, beside one that everything can play. */
async function mainSound(input: Input): Promise<InputAudioTrack | null> {
  const known = await input.getPrimaryAudioTrack({ filter: async (t) => !!(await t.getCodec()) });
  return known ?? input.getPrimaryAudioTrack();
}

async function open(file: ReadableBytes, input: Input): Promise<OpenVideo> {
  if (!(await input.canRead())) {
    throw refuse(/^RIFF.{4}AVI/s.test(latin1(await file.read(0, 12))) ? 'avi' : 'notVideo');
  }
  const mp4 = (await input.getFormat()) instanceof IsobmffInputFormat ? await readMp4(file) : null;
  const videoTrack = await input.getPrimaryVideoTrack();
  const picture = await playing(videoTrack, mp4);
  const sound = await playing(await mainSound(input), mp4);
  if (!picture) throw refuse(videoTrack ? 'cutShort' : sound ? 'soundOnly' : 'noPicture');

  const spans = [...picture.spans, ...(sound?.spans ?? [])];
  const start = Math.min(...spans.map(({ at }) => at));
  const end = endOf(spans);
  const stated = mp4 ? null : await input.getDurationFromMetadata();
  if (stated && isWellShortOf(await input.computeDuration(), stated)) throw refuse('cutShort');
  if (!(end > start)) throw refuse('noPicture');
  for (const span of spans) span.at -= start;
  return { file, input, picture, sound, startS: start, durationS: end - start, mp4 };
}

/** Opens a video for the length of a task. A file that is no whole video is refused by name. */
export async function withVideo<Result>(
  file: ReadableBytes,
  task: (video: OpenVideo) => Promise<Result>,
): Promise<Result> {
  if (file.size === 0) throw refuse('empty');
  const input = new Input({
    formats: [MP4, QTFF, WEBM, MATROSKA, MPEG_TS],
    source: new CustomSource({
      getSize: () => file.size,
      read: (start, end) => file.read(start, end),
      prefetchProfile: 'fileSystem',
    }),
  });
  try {
    const video = await open(file, input).catch((error) => {
      throw isFailure(error) ? error : refuse('damaged', error);
    });
    return await task(video);
  } finally {
    input.dispose();
  }
}
