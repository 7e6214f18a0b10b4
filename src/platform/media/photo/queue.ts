import { Failure, stopIfAborted } from '@/core/errors';
import { inTurn } from '@/utils/in-turn';

/**
 * Runs tasks one after another. A decode or an encode cannot be stopped, so an abort rejects at
 * once and leaves the running task to finish unseen. What it decoded is there for the next task.
 */
export function createQueue() {
  const enqueue = inTurn();

  return <T>(task: () => Promise<T> | T, signal?: AbortSignal): Promise<T> =>
    new Promise((resolve, reject) => {
      if (signal) stopIfAborted(signal);
      const abort = () => reject(new Failure('Cancelled'));
      signal?.addEventListener('abort', abort);
      enqueue(async () => signal?.aborted || resolve(await task()))
        .catch(reject)
        .finally(() => signal?.removeEventListener('abort', abort));
    });
}
