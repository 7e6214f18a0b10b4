/**
 * What every `Compressor` must do. The same checks run on the stand-in, on the phone's adapters and
 * inside Chromium, so they use no test framework.
 */
import type { Compressor, FileStore, PickedFile } from '@/core/ports';
import { idOf } from '@/core/stored-uri';
import { bytesAt } from '@/core/video-plan';

/** `video` has sound, a location and a capture date. `photo` is a JPEG. `text` is no media. */
export type Sample = 'video' | 'photo' | 'empty' | 'text';

export const SAMPLE = { width: 640, height: 360, seconds: 4, kbps: 3000 };

export type Rig = {
  compressor: Compressor;
  files: Pick<FileStore, 'sizeOf' | 'remove' | 'ids'>;
  /** Puts a sample in the store, as the picker would. */
  pick(sample: Sample): Promise<PickedFile>;
  /** Files that lie outside the store. */
  strays?(): string[];
};

const ATTEMPT = { width: 426, height: 240, fps: 30, videoKbps: 600, audioKbps: 96 };
const PHOTO_ATTEMPT = { width: 320, height: 180, format: 'jpeg', quality: 70 } as const;

function same(what: string, actual: unknown, expected: unknown) {
  const [is, should] = [actual, expected].map((value) => JSON.stringify(value));
  if (is !== should) throw new Error(`${what}: expected ${should}, got ${is}`);
}

function near(what: string, actual: number, expected: number, within: number) {
  if (!(Math.abs(actual - expected) <= within)) same(what, actual, `${expected} ± ${within}`);
}

const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => 'no failure',
    (error) => error.code ?? String(error),
  );

const live = () => new AbortController().signal;

const sourceFile = ({ uri, fileName, bytes }: PickedFile) => ({
  sourceUri: uri,
  sourceAssetId: null,
  fileName,
  sourceBytes: bytes,
});

async function videoFrom({ compressor, pick }: Rig) {
  const file = await pick('video');
  const source = { ...sourceFile(file), ...(await compressor.probeVideo(file)) };
  const audioKbps = compressor.videoAbilities.audioKbpsFor(source.audio!)!;
  const encode = (change = {}, onProgress = (_fraction: number) => {}, signal = live()) => {
    const attempt = { ...ATTEMPT, audioKbps, outputUri: 'out/Été [1]-small.mp4', ...change };
    return compressor.compressVideo(source, attempt, onProgress, signal);
  };
  return { source, audioKbps, encode };
}

async function photoFrom({ compressor, pick }: Rig) {
  const file = await pick('photo');
  const source = { ...sourceFile(file), ...(await compressor.probePhoto(file)) };
  const encode = (change = {}, signal = live()) =>
    compressor.compressPhoto(
      source,
      { ...PHOTO_ATTEMPT, outputUri: 'out/a.jpg', ...change },
      signal,
    );
  return { source, encode };
}

async function holdsOnly({ files, strays }: Rig, ...uris: string[]) {
  same('the store', (await files.ids()).sort(), uris.map(idOf).sort());
  same('files outside the store', strays?.() ?? [], []);
}

export const compressorChecks: Record<string, (rig: Rig) => Promise<void>> = {
  async 'reads the facts of a video'(rig) {
    const { source } = await videoFrom(rig);
    same('sides', [source.width, source.height], [SAMPLE.width, SAMPLE.height]);
    near('length', source.durationMs, SAMPLE.seconds * 1000, 100);
    near('bitrate', source.sourceBitrateKbps, SAMPLE.kbps, SAMPLE.kbps * 0.05);
    same('sound', source.audio?.codec, 'mp4a.40.2');
    same('location', source.hasLocation, true);
  },

  async 'refuses a file that is empty or no media'({ compressor, pick }) {
    for (const file of [await pick('empty'), await pick('text')]) {
      same('as a video', await failureOf(compressor.probeVideo(file)), 'Unsupported');
      same('as a photo', await failureOf(compressor.probePhoto(file)), 'Unsupported');
    }
  },

  async 'writes the video that was asked for, and nothing else'(rig) {
    const { source, audioKbps, encode } = await videoFrom(rig);
    const steps: number[] = [];
    const made = await encode({}, (fraction) => steps.push(fraction));
    const planned = bytesAt(ATTEMPT.videoKbps + audioKbps, source.durationMs);
    same('reported size', made.bytes, await rig.files.sizeOf('out/Été [1]-small.mp4'));
    near('size', made.bytes, planned, planned * 0.15);
    same('progress', steps, steps.filter((step) => step >= 0 && step <= 1).sort());
    near('last progress', steps.at(-1) ?? 0, 1, 0.1);

    const facts = await rig.compressor.probeVideo(made);
    same('sides', [made.width, made.height], [ATTEMPT.width, ATTEMPT.height]);
    same('sides read back', [facts.width, facts.height], [made.width, made.height]);
    near('length', facts.durationMs, source.durationMs, 100);
    same('sound', facts.audio?.codec, 'mp4a.40.2');
    same('location', facts.hasLocation, false);
    same('capture date', facts.capturedAt, source.capturedAt ?? 'a date');
    same('the source', await rig.files.sizeOf(source.sourceUri), source.sourceBytes);
    await holdsOnly(rig, source.sourceUri, made.uri);
  },

  async 'leaves the sound out when asked to'(rig) {
    const made = await (await videoFrom(rig)).encode({ audioKbps: 0 });
    same('sound', (await rig.compressor.probeVideo(made)).audio, null);
  },

  async 'leaves nothing after a cancel, and then works again'(rig) {
    const { source, encode } = await videoFrom(rig);
    const controller = new AbortController();
    const cancelled = () => encode({}, () => controller.abort(), controller.signal);
    same('under way', await failureOf(cancelled()), 'Cancelled');
    same('before the start', await failureOf(cancelled()), 'Cancelled');
    await holdsOnly(rig, source.sourceUri);
    await holdsOnly(rig, source.sourceUri, (await encode()).uri);
  },

  async 'refuses a video that was purged after it was picked'(rig) {
    const { source, encode } = await videoFrom(rig);
    await rig.files.remove(idOf(source.sourceUri));
    same('failure', await failureOf(encode()), 'Unsupported');
    await holdsOnly(rig);
  },

  async 'copies a video without its location'(rig) {
    const { source } = await videoFrom(rig);
    const copy = await rig.compressor.cleanVideo(source, 'out/copy.mp4', live());
    same('reported size', copy.bytes, await rig.files.sizeOf(copy.uri));
    near('size', copy.bytes, source.sourceBytes, source.sourceBytes * 0.02);
    const { hasLocation, capturedAt, audio } = await rig.compressor.probeVideo(copy);
    same('facts', [hasLocation, capturedAt, !!audio], [false, source.capturedAt, true]);
  },

  async 'writes a thumbnail'(rig) {
    const { source } = await videoFrom(rig);
    await rig.compressor.writeVideoThumbnail(source.sourceUri, 'thumb/thumb.jpg');
    near('size', (await rig.files.sizeOf('thumb/thumb.jpg')) ?? 0, 50_001, 50_000);
    await holdsOnly(rig, source.sourceUri, 'thumb/thumb.jpg');
  },

  async 'writes a photo at the size asked for, smaller at a lower quality'(rig) {
    const { source, encode } = await photoFrom(rig);
    same('source sides', [source.width, source.height], [SAMPLE.width, SAMPLE.height]);
    const [fine, rough] = [await encode(), await encode({ quality: 20, outputUri: 'low/a.jpg' })];
    rig.compressor.releasePhoto(source);
    same('sides', [fine.width, fine.height], [PHOTO_ATTEMPT.width, PHOTO_ATTEMPT.height]);
    same('reported size', fine.bytes, await rig.files.sizeOf(fine.uri));
    same('order of sizes', rough.bytes < fine.bytes && fine.bytes < source.sourceBytes, true);
    await holdsOnly(rig, source.sourceUri, fine.uri, rough.uri);
  },

  async 'writes no photo once cancelled'(rig) {
    const { source, encode } = await photoFrom(rig);
    const controller = new AbortController();
    const work = failureOf(encode({}, controller.signal));
    controller.abort();
    same('failure', await work, 'Cancelled');
    rig.compressor.releasePhoto(source);
    await holdsOnly(rig, source.sourceUri);
  },
};
