import { fileIsGone } from '@/core/errors';
import type { StoredUri } from '@/core/stored-uri';
import type { ReadableBytes, WritableBytes } from '@/platform/media/bytes';

import { createStoredFile } from '../opfs';

/** Only workers have this, so the DOM's types leave it out. */
type SyncHandle = {
  read(bytes: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  flush(): void;
  close(): void;
};

const READ_AHEAD_BYTES = 2 * 2 ** 20;

function changedSincePicked(): never {
  throw fileIsGone();
}

/** Each read of a file is a call to another process, so a run of reads is fetched in large pieces. */
export function bytesOf(file: File): ReadableBytes {
  let held = { start: -Infinity, bytes: new Uint8Array() };
  return {
    size: file.size,
    async read(start, end) {
      let piece = held;
      const heldEnd = held.start + held.bytes.length;
      if (start < held.start || end > heldEnd) {
        const isRun = start > held.start && start <= heldEnd;
        const slice = file.slice(start, isRun ? Math.max(end, start + READ_AHEAD_BYTES) : end);
        held = piece = {
          start,
          bytes: new Uint8Array(await slice.arrayBuffer().catch(changedSincePicked)),
        };
      }
      return piece.bytes.subarray(start - piece.start, end - piece.start);
    },
  };
}

/** Creates a file in the store and holds it open for the length of a task. */
export async function withNewFile<Result>(
  uri: StoredUri,
  task: (file: Omit<WritableBytes, 'size'>) => Promise<Result>,
): Promise<Result> {
  const stored = (await createStoredFile(uri)) as FileSystemFileHandle & {
    createSyncAccessHandle(): Promise<SyncHandle>;
  };
  const handle = await stored.createSyncAccessHandle();
  try {
    const result = await task({
      read(start, end) {
        const bytes = new Uint8Array(end - start);
        return bytes.subarray(0, handle.read(bytes, { at: start }));
      },
      write(at, bytes) {
        if (handle.write(bytes, { at }) !== bytes.length) {
          throw new DOMException('Only part was written.', 'QuotaExceededError');
        }
      },
    });
    handle.flush();
    return result;
  } finally {
    handle.close();
  }
}
