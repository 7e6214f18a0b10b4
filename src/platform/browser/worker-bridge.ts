import { Failure, stopIfAborted } from '@/core/errors';

import type { WorkerApi, WorkerReply, WorkerRequest } from './worker-server';

type Pending = {
  resolve(result: unknown): void;
  reject(failure: Failure): void;
  onProgress?(fraction: number): void;
};

export type CallOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

/**
 * Calls a worker that runs `serve`. The worker starts on first use. An abort ends it at once,
 * with every call that it is serving, and the next call starts a new one.
 */
export function bridgeTo<Api extends WorkerApi>(start: () => Worker) {
  const pending = new Map<number, Pending>();
  let worker: Worker | null = null;
  let lastId = 0;

  function stop(failure = new Failure('Cancelled')) {
    worker?.terminate();
    worker = null;
    for (const call of pending.values()) call.reject(failure);
    pending.clear();
  }

  function receive({ data }: MessageEvent<WorkerReply>) {
    const call = pending.get(data.id);
    if (data.type === 'progress') return call?.onProgress?.(data.fraction);
    pending.delete(data.id);
    if (data.type === 'result') call?.resolve(data.result);
    else call?.reject(new Failure(data.code, data.message));
  }

  function warm(): Worker {
    if (!worker) {
      worker = start();
      worker.onmessage = receive;
      worker.onerror = () =>
        stop(new Failure('Unsupported', 'The compressor stopped. Reload Snug and try again.'));
    }
    return worker;
  }

  async function call<Method extends keyof Api & string>(
    method: Method,
    input: Parameters<Api[Method]>[0],
    { signal, onProgress }: CallOptions = {},
  ): Promise<Awaited<ReturnType<Api[Method]>>> {
    if (signal) stopIfAborted(signal);
    const request: WorkerRequest = { id: ++lastId, method, input };
    const abort = () => stop();
    signal?.addEventListener('abort', abort);
    try {
      return (await new Promise((resolve, reject) => {
        pending.set(request.id, { resolve, reject, onProgress });
        warm().postMessage(request);
      })) as Awaited<ReturnType<Api[Method]>>;
    } finally {
      signal?.removeEventListener('abort', abort);
    }
  }

  return { call, warm, stop };
}
