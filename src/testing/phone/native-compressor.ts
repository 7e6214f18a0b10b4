/**
 * react-native-compressor 2.0.3 and expo-video-thumbnails, as their Swift and Kotlin sources
 * behave. What the phone's codecs would do is left to `encoder.codecs`.
 */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { device, deviceState, folderPath, pathOf, spend, uriOf } from './device';

export type Sides = { width: number; height: number };

export type Transcode = Sides & {
  from: string;
  to: string;
  videoKbps: number;
  /** Android copies the sound; iOS encodes it at this rate. */
  audio: 'none' | 'copy' | number;
  /** Unpatched, the source's location, HDR tags and trimmed-away sound are carried over. */
  patched: boolean;
  indexFirst: boolean;
};

export type Codecs = {
  /** Upright, as the platform reports them. Throws for a file that the platform cannot read. */
  sidesOf(file: string): Promise<Sides>;
  transcode(job: Transcode): Promise<void>;
  writeFrame(file: string, atMs: number, to: string): Promise<Sides>;
};

/** Where a run can be held. Only while `encoding` does a cancel work on Android. */
export type Stage = 'starting' | 'encoding' | 'finalising';

type Options = {
  compressionMethod?: string;
  bitrate?: number;
  maxSize?: number;
  stripAudio?: boolean;
  getCancellationId?(id: string): void;
};

export const encoder = deviceState(() => ({
  codecs: null as Codecs | null,
  patched: true,
  /** The bitrate it writes, as a multiple of the one asked for. */
  overshoot: 1,
  /** It writes no less than this, in bits per pixel at 30 fps. */
  floorBitsPerPixel: 0,
  maxShortSide: Infinity,
  /** Awaited at each stage, so that a test can act there. */
  onStage: async (_stage: Stage) => {},
  calls: [] as Options[],
  running: 0,
  mostAtOnce: 0,
  /** The ids that a cancel can reach, and those it has. */
  registered: new Set<string>(),
  cancelled: new Set<string>(),
  /** Android's one flag for every run. */
  isRunning: true,
}));

const isIos = () => device.os === 'ios';
const scratchPath = (name: string) => folderPath(isIos() ? 'tmp' : 'cache', name);

function codecs() {
  if (!encoder.codecs) throw new Error('Give the phone its codecs first');
  return encoder.codecs;
}

function scaleWithin({ width, height }: Sides, maxSize: number): Sides {
  const even = (side: number) => Math.max(2, Math.round(side) & ~1);
  const scale = Math.min(1, maxSize / Math.max(even(width), even(height)));
  return { width: even(even(width) * scale), height: even(even(height) * scale) };
}

async function run(id: string, uri: string, options: Options, onProgress: (done: number) => void) {
  const from = pathOf(uri);
  if (isIos() && !fs.statSync(from, { throwIfNoEntry: false })?.size) return uri;
  const sides = scaleWithin(await codecs().sidesOf(from), options.maxSize ?? 640);
  if (!isIos()) await encoder.onStage('starting');
  encoder.registered.add(id);
  encoder.isRunning = true;

  const stem = scratchPath(isIos() ? `${randomUUID().toUpperCase()}-539-01F95B32` : randomUUID());
  const to = `${stem}.mp4`;
  // Whatever happens next, this file stays behind.
  fs.writeFileSync(to, 'partial');
  if (Math.min(sides.width, sides.height) > encoder.maxShortSide)
    throw new Error('Error 0xffffffc3');
  for (const done of [0.1, 0.4, 0.7, 0.99]) {
    onProgress(done);
    await encoder.onStage('encoding');
    if (isIos() ? encoder.cancelled.has(id) : !encoder.isRunning) throw new Error('cancelled');
  }

  const askedKbps = options.compressionMethod === 'manual' ? (options.bitrate ?? 0) / 1000 : 2000;
  const floorKbps = (encoder.floorBitsPerPixel * sides.width * sides.height * 30) / 1000;
  const iosAudioKbps = encoder.patched ? 96 : 128;
  const job: Transcode = {
    ...sides,
    from,
    to,
    videoKbps: Math.max(askedKbps * encoder.overshoot, floorKbps),
    audio: options.stripAudio ? 'none' : isIos() ? iosAudioKbps : 'copy',
    patched: encoder.patched,
    indexFirst: true,
  };
  device.costs.decodes++;
  device.costs.encodes++;
  await codecs().transcode(job);
  const { size } = fs.statSync(to);
  spend(size);
  if (!isIos()) {
    // Android puts the index first by copying the file, and carries on if that fails.
    device.costs.copies++;
    if (size > device.freeBytes) await codecs().transcode({ ...job, indexFirst: false });
    fs.writeFileSync(`${stem}-streamable.mp4`, 'partial');
  }
  await encoder.onStage('finalising');
  fs.rmSync(`${stem}-streamable.mp4`, { force: true });
  return isIos() || !encoder.cancelled.has(id) ? uriOf(to) : null;
}

export const Video = {
  async compress(uri: string, options: Options, onProgress: (done: number) => void) {
    const id = randomUUID();
    options.getCancellationId?.(id);
    encoder.calls.push(options);
    encoder.mostAtOnce = Math.max(encoder.mostAtOnce, ++encoder.running);
    const result = await run(id, uri, options, onProgress).finally(() => encoder.running--);
    // Cancelled after its last frame, Android never answers.
    return result ?? new Promise<never>(() => {});
  },

  cancelCompression(id: string) {
    if (!encoder.registered.delete(id)) return;
    encoder.cancelled.add(id);
    encoder.isRunning = false;
  },
};

export const generateFilePath = async (extension: string) =>
  `file://${scratchPath(`${randomUUID()}.${extension}`)}`;

export async function getThumbnailAsync(uri: string, { time = 0 }) {
  const to = folderPath('cache', 'VideoThumbnails', `${randomUUID()}.jpg`);
  fs.mkdirSync(path.dirname(to), { recursive: true });
  return { ...(await codecs().writeFrame(pathOf(uri), time, to)), uri: uriOf(to) };
}
