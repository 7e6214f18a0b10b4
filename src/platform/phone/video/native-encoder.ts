import { File } from 'expo-file-system';
import { Video } from 'react-native-compressor';

import { Failure, stopIfAborted } from '@/core/errors';
import type { VideoAttempt } from '@/core/ports';
import { inTurn } from '@/utils/in-turn';

import { sweepEncoderFiles } from '../scratch';
import { failureFor } from '../store';

export type EncoderJob = {
  source: File;
  target: File;
  attempt: VideoAttempt;
  onProgress(fraction: number): void;
  signal: AbortSignal;
};

/** Android ignores a cancel that comes too early, and may never answer one that comes late. */
const CANCEL_EVERY_MS = 200;
const CANCEL_TIMES = 15;

function start({ source, attempt, onProgress, signal }: EncoderJob) {
  let id = '';
  const cancel = () => Video.cancelCompression(id);
  const result = Video.compress(
    source.uri,
    {
      // By default the library ignores the bitrate and shrinks to 640 px.
      compressionMethod: 'manual',
      bitrate: Math.round(attempt.videoKbps * 1000),
      maxSize: Math.max(attempt.width, attempt.height),
      stripAudio: attempt.audioKbps === 0,
      progressDivider: 1,
      getCancellationId: (given) => (id = given),
    },
    (fraction) => (signal.aborted ? cancel() : onProgress(Math.min(1, fraction))),
  );

  /** Resolves once the encoder has stopped, or has had its time to. */
  const stop = () =>
    new Promise<void>((resolve) => {
      let left = CANCEL_TIMES;
      const timer = setInterval(() => (--left ? cancel() : end()), CANCEL_EVERY_MS);
      const end = () => {
        clearInterval(timer);
        resolve();
      };
      result.then(end, end);
      cancel();
    });

  return { result, stop };
}

async function keep(resultUri: string, { source, target }: EncoderJob): Promise<void> {
  const result = new File(resultUri);
  // For a file that it takes to be empty, iOS answers with the source itself.
  if (result.name === source.name) throw new Error('The encoder returned its input');
  await result.move(target);
}

/** A file that escapes, as the encoder renames it, goes with the next sweep. */
const sweep = () => sweepEncoderFiles().catch(() => {});

/** Android has one flag for all encodes: starting one would revive another that was cancelled. */
const encoding = inTurn();

/** One encode into `target`. It ends as soon as the signal fires, whatever the encoder does. */
export function encodeNatively(job: EncoderJob): Promise<void> {
  const { signal } = job;
  return new Promise((resolve, reject) => {
    let onAbort = () => reject(new Failure('Cancelled'));
    signal.addEventListener('abort', () => onAbort(), { once: true });

    encoding(async () => {
      stopIfAborted(signal);
      const aborted = new Promise<null>((abort) => (onAbort = () => abort(null)));
      const { result, stop } = start(job);
      let stopped: Promise<void> | undefined;
      let failure: Failure | undefined;
      try {
        const resultUri = await Promise.race([result, aborted]);
        if (resultUri === null) stopped = stop();
        else await keep(resultUri, job);
      } catch (error) {
        failure = failureFor(error);
      }
      await sweep();
      if (signal.aborted) reject(new Failure('Cancelled'));
      else if (failure) reject(failure);
      else resolve();
      // An encoder that is still stopping may write once more.
      await stopped?.then(sweep);
    }).catch((error) => reject(failureFor(error)));
  });
}
