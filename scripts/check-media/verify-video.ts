import { readFileSync } from 'node:fs';

import { ffmpeg, probe, type Probe, type Stream } from '../../e2e/support/ffmpeg';
import { dateFault, locationFault, readTags } from './metadata';
import {
  difference,
  MINIATURE_BYTES,
  orientationFault,
  saturation,
  shapeFaults,
  SIDE,
} from './pictures';
import type { Made } from './runner';
import { judgeSound } from './sound';
import { faultsAmong, fileFaults, type Verdict } from './verdict';

const MAX_FRAMES = 900;
const MAX_LENGTH_CHANGE_MS = 150;
/** Mean difference out of 255. Tone maps differ in brightness, so HDR gets more room. */
const MAX_COLOUR_ERROR = { sdr: 6, hdr: 32 };
const DATE_TAG = /^(DateTimeOriginal|CreationDate|CreateDate)$/;
/** Reference white at 203 nits, as ITU-R BT.2408 has it. */
export const TONE_MAP =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709';

const isHdr = ({ color_transfer = '' }: Stream) => /smpte2084|arib-std-b67/.test(color_transfer);

/** Miniatures of the frames on show at each tick of `fps`, upright as a player turns them. */
function decodeFrames(file: string, video: Stream, fps: number, toneMap = isHdr(video)): Buffer {
  // Players take untagged HD for BT.709, where ffmpeg takes it for BT.601.
  const matrix = !video.color_space && video.height >= 720 ? 'bt709' : 'auto';
  const filters = [
    `fps=${fps}:start_time=0`,
    ...(toneMap ? [`scale=${SIDE * 4}:${SIDE * 4}:flags=area`, TONE_MAP] : []),
    `scale=${SIDE}:${SIDE}:flags=area+accurate_rnd+full_chroma_int:in_color_matrix=${matrix}`,
  ];
  const raw = ['-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'];
  return ffmpeg('-xerror', '-i', file, '-map', `0:${video.index}`, '-vf', filters.join(), ...raw)
    .out;
}

/** By how many frames the output's picture is late. Without clear motion, by none. */
function pictureLag(reference: Buffer, frames: Buffer, maxLag: number): number {
  const from = (all: Buffer, count: number) => all.subarray(Math.max(0, count) * MINIATURE_BYTES);
  const errorAt = (lag: number) => difference(from(reference, -lag), from(frames, lag));
  let best = { lag: 0, error: errorAt(0) * 0.8 };
  for (let lag = -maxLag; lag <= maxLag; lag++) {
    const error = errorAt(lag);
    if (error < best.error) best = { lag, error };
  }
  return best.lag;
}

/** A dozen frames spread over those that `count` covers. */
function spread(frames: Buffer, count: number): Buffer {
  const starts = Array.from(
    { length: 12 },
    (_, i) => Math.floor((i * count) / 12) * MINIATURE_BYTES,
  );
  return Buffer.concat(starts.map((start) => frames.subarray(start, start + MINIATURE_BYTES)));
}

/** From the packets, since a header may give no length, or a wrong one. */
function lengthMs(file: string): number {
  const { out } = ffmpeg('-i', file, ...'-map 0:V:0 -map 0:a:0? -c copy -f framecrc -'.split(' '));
  const text = out.toString();
  const ticks = [...text.matchAll(/^#tb \d+: (\d+)\/(\d+)/gm)].map(([, a, b]) => +a! / +b!);
  return [...text.matchAll(/^(\d+),[^,]+,([^,]+),([^,]+),/gm)].reduce(
    (end, [, stream, start, length]) =>
      Math.max(end, (+start! + +length!) * ticks[+stream!]! * 1000),
    0,
  );
}

/** ffmpeg starts the picture late where fragments have signed time offsets. Players do not. */
const falseDelayMs = (file: string, video: Stream) =>
  readFileSync(file).includes('trun\x01') ? Number(video.start_time) * 1000 : 0;

function hasIndexFirst(file: string): boolean {
  const bytes = readFileSync(file);
  for (let at = 0; at + 8 <= bytes.length; at += Math.max(8, bytes.readUInt32BE(at))) {
    const box = bytes.toString('latin1', at + 4, at + 8);
    if (box === 'moov' || box === 'mdat') return box === 'moov';
  }
  return false;
}

function formatFaults(file: string, { container, audio }: Probe, video: Stream) {
  const isSdr = !isHdr(video) && video.color_primaries !== 'bt2020';
  return [
    !(container.includes('mp4') && hasIndexFirst(file)) && 'not an MP4 with its index first',
    (video.codec_name !== 'h264' || !/^yuvj?420p$/.test(video.pix_fmt ?? '')) && 'not 8-bit H.264',
    audio && audio.codec_name !== 'aac' && 'not AAC',
    !isSdr && 'tagged as HDR',
  ];
}

export function verifyVideo(sourceFile: string, made: Made): Verdict {
  const [source, output] = [probe(sourceFile), probe(made.file)];
  if (!source.video || !output.video) return { figures: {}, faults: ['no picture'] };

  const sourceMs = lengthMs(sourceFile);
  const longerMs = Math.round(lengthMs(made.file) - sourceMs);
  const fps = Math.min(30, (MAX_FRAMES * 1000) / sourceMs);
  const allReference = decodeFrames(sourceFile, source.video, fps);
  const allFrames = decodeFrames(made.file, output.video, fps);
  const count = Math.min(allReference.length, allFrames.length) / MINIATURE_BYTES;
  const missingMs = ((allReference.length / MINIATURE_BYTES - count) * 1000) / fps;
  const lag = pictureLag(allReference, allFrames, Math.floor(Math.min(fps / 2, count / 4)));
  const shared = count - Math.abs(lag);
  const reference = spread(allReference.subarray(Math.max(0, -lag) * MINIATURE_BYTES), shared);
  const frames = spread(allFrames.subarray(Math.max(0, lag) * MINIATURE_BYTES), shared);

  const hdr = isHdr(source.video);
  const colourError = difference(reference, frames);
  const unmapped = hdr && spread(decodeFrames(sourceFile, source.video, fps, false), shared);
  const washedOut =
    unmapped && saturation(frames) < (2 * saturation(unmapped) + saturation(reference)) / 3 - 0.005;

  const wantsSound = Boolean(source.audio) && !made.audioOff;
  const stepMs = 1000 / fps;
  // A moved picture is only placed to the nearest step.
  const unsureMs = (lag ? stepMs / 2 : 0) + falseDelayMs(sourceFile, source.video);
  const picture = { lagMs: lag * stepMs, unsureMs };
  const sound = wantsSound && output.audio ? judgeSound(sourceFile, made.file, picture) : null;
  const tags = readTags(made.file);
  const isCopy = made.outcome === 'no-gain';

  return {
    figures: {
      Picture: `${output.width}×${output.height}`,
      Colour: colourError.toFixed(1) + (hdr ? ' HDR' : ''),
      Length: `${longerMs} ms`,
      Sound: made.audioOff ? 'turned off' : (sound?.figure ?? 'none'),
    },
    faults: faultsAmong([
      ...fileFaults(sourceFile, made, output.container.includes('mp4') ? /mp4|mov/ : /webm|mkv/),
      ...(isCopy ? [] : formatFaults(made.file, output, output.video)),
      ...shapeFaults(source, output, 2 * (source.height / output.height)),
      orientationFault(reference, frames),
      colourError > MAX_COLOUR_ERROR[hdr ? 'hdr' : 'sdr'] && 'colours differ',
      washedOut && 'washed out',
      Math.abs(longerMs) > MAX_LENGTH_CHANGE_MS && 'length changed',
      missingMs > 500 + stepMs && 'picture ends early',
      wantsSound && !output.audio && 'sound lost',
      sound?.fault,
      output.streams.some((s) => s !== output.video && s.codec_type !== 'audio') &&
        'data track kept',
      locationFault(made.file, tags),
      dateFault(readTags(sourceFile), tags, DATE_TAG),
    ]),
  };
}
