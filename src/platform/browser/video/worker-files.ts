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

export const bytesOf = (file: File): ReadableBytes => ({
  size: file.size,
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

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
