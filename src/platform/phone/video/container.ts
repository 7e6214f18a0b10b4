/** Everything that needs mediabunny. The engine loads it with the first video, not at launch. */
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { Failure, isFailure } from '@/core/errors';
import type { PickedFile } from '@/core/ports';
import type { VideoFacts } from '@/core/video-facts';
import { kbpsOf } from '@/core/video-plan';

import type { ReadableBytes } from '../../media/bytes';
import { copyClean, type CopyOptions } from '../../media/video/copy-clean';
import { boxesAt, latin1, outerBoxes, readIndex } from '../../media/video/mp4-boxes';
import { withVideo, type OpenVideo } from '../../media/video/open-video';
import { describeVideo, readVideoFacts } from '../../media/video/read-facts';
import { withBytes } from '../store';

const MAX_BUSY_MS = 50;

/** Its codec is unknown, so Android, which can only copy sound, will ask to turn it off. */
const UNREAD_SOUND = { codec: 'unknown', kbps: 128, channels: 2, sampleRateHz: 44_100 };

const codecNames: Record<string, string> = { avc: 'H.264', prores: 'ProRes' };

/** True unless an MP4's index shows that there is none. */
export async function mayHaveSound(file: ReadableBytes): Promise<boolean> {
  const index = await readIndex(file, await outerBoxes(file));
  if (!index) return true;
  const handlers = boxesAt(index, 'trak/mdia/hdlr');
  return handlers.some(({ body }) => latin1(index.bytes.subarray(body + 8, body + 12)) === 'soun');
}

/** Android copies the first sound track, which need not be the one that a player chooses. */
async function describeForEncoder(video: OpenVideo): Promise<VideoFacts> {
  const facts = await describeVideo(video);
  const [first] = await video.input.getAudioTracks();
  const copiesAnother = Platform.OS === 'android' && video.sound && video.sound.track !== first;
  return copiesAnother ? { ...facts, audio: UNREAD_SOUND } : facts;
}

/** A phone can play files that mediabunny throws on here, such as one with a UTF-16 tag. */
export async function readFacts(
  file: ReadableBytes,
  reported: PickedFile['reported'],
): Promise<VideoFacts> {
  try {
    return await withVideo(file, describeForEncoder);
  } catch (error) {
    const wasUnderstood = isFailure(error) && error.cause === undefined;
    if (wasUnderstood || !reported?.durationMs || !(reported.width > 0)) throw error;
    const audio = (await mayHaveSound(file)) ? UNREAD_SOUND : null;
    return {
      kind: 'video',
      mimeType: reported.mimeType ?? 'video/mp4',
      width: reported.width,
      height: reported.height,
      durationMs: Math.round(reported.durationMs),
      sourceBitrateKbps: kbpsOf(file.size, reported.durationMs),
      fps: 30,
      unevenFrames: false,
      audio,
      hdr: false,
      hasLocation: true,
      capturedAt: null,
    };
  }
}

/** The library's errors have no codes, and the usual cause is a format that the phone lacks. */
export async function undecodable(file: ReadableBytes, cause: unknown): Promise<Failure> {
  const codec = await withVideo(file, ({ picture }) => picture.track.getCodec()).catch(() => null);
  const format = codec ? ` (${codecNames[codec] ?? codec.toUpperCase()})` : '';
  return new Failure(
    'Unsupported',
    `This phone could not compress the video. It may not support its format${format}, or the file may be damaged.`,
    { cause },
  );
}

/** Lets the screen draw now and then. File handles are synchronous, so nothing else would. */
function withPauses(file: ReadableBytes): ReadableBytes {
  let busySince = Date.now();
  return {
    size: file.size,
    async read(start, end) {
      if (Date.now() - busySince > MAX_BUSY_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        busySince = Date.now();
      }
      return file.read(start, end);
    },
  };
}

export const remux = (input: File, target: File, options: CopyOptions) =>
  withBytes(input, (from) =>
    withBytes(target, (to) =>
      copyClean(withPauses(from), { ...withPauses(to), write: to.write }, options),
    ),
  );

/** Android takes every pixel to be square. This gives its output the source's shape, without loss. */
export async function restateShape(output: File, source: VideoFacts, signal: AbortSignal) {
  const { width, height, capturedAt } = source;
  const restated = new File(output.parentDirectory, 'restated');
  await remux(output, restated, {
    extension: 'mp4',
    capturedAt,
    shownAs: { width, height },
    signal,
  });
  await restated.move(output, { overwrite: true });
  const facts = await withBytes(output, readVideoFacts);
  return { width: facts.width, height: facts.height };
}
