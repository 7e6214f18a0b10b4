import type { FailureCode } from '@/core/errors';

import { asFailure } from './opfs';

export type WorkerApi = Record<
  string,
  (input: never, onProgress: (fraction: number) => void) => unknown
>;

export type WorkerRequest = { id: number; method: string; input: unknown };

export type WorkerReply = { id: number } & (
  | { type: 'progress'; fraction: number }
  | { type: 'result'; result: unknown }
  | { type: 'failure'; code: FailureCode; message: string }
);

/** The worker's end of `bridgeTo`. Calls run side by side. */
export function serve(api: WorkerApi): void {
  const reply = (message: WorkerReply) => self.postMessage(message);

  self.onmessage = async ({ data: { id, method, input } }: MessageEvent<WorkerRequest>) => {
    try {
      const onProgress = (fraction: number) => reply({ id, type: 'progress', fraction });
      reply({ id, type: 'result', result: await api[method]?.(input as never, onProgress) });
    } catch (error) {
      const { code, message, cause } = asFailure(error);
      if (cause) console.warn(cause);
      reply({ id, type: 'failure', code, message });
    }
  };
}
