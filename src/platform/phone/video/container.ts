/** Everything that needs mediabunny. The engine loads it with the first video, not at launch. */
import { Failure, isFailure } from '@/core/errors';
import type { PickedFile } from '@/core/ports';
import type { VideoFacts } from '@/core/video-facts';
import { kbpsOf } from '@/core/video-plan';

import type { ReadableBytes } from '../../media/bytes';
import { boxesAt, latin1, outerBoxes, readIndex } from '../../media/video/mp4-boxes';
import { withVideo } from '../../media/video/open-video';
import { readVideoFacts } from '../../media/video/read-facts';

export { copyClean } from '../../media/video/copy-clean';

/** Its codec is unknown, so Android, which can only copy sound, will ask to turn it off. */
const UNREAD_SOUND = { codec: 'unknown', kbps: 128, channels: 2, sampleRateHz: 44_100 };

const codecNames: Record<string, string> = { avc: 'H.264', prores: 'ProRes' };

/** True unless an MP4's index shows that there is none. */
async function mayHaveSound(file: ReadableBytes): Promise<boolean> {
  const index = await readIndex(file, await outerBoxes(file));
  if (!index) return true;
  const handlers = boxesAt(index, 'trak/mdia/hdlr');
  return handlers.some(({ body }) => latin1(index.bytes.subarray(body + 8, body + 12)) === 'soun');
}

/** A phone can play files that mediabunny throws on here, such as one with a UTF-16 tag. */
export async function readFacts(
  file: ReadableBytes,
  reported: PickedFile['reported'],
): Promise<VideoFacts> {
  try {
    return await readVideoFacts(file);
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
