import { Failure } from '@/core/errors';
import type { StoredUri } from '@/core/stored-uri';

import { createStoredFile, nullIfMissing } from '../opfs';

/** Only workers have it, so the DOM's types leave it out. */
type WorkerFileHandle = FileSystemFileHandle & {
  createSyncAccessHandle(): Promise<{ write(bytes: Uint8Array): number; close(): void }>;
};

/**
 * Writes what `make` gives and answers with its size. The file is created first, so that the page
 * can call the work off by deleting it: a deleted file cannot be opened.
 */
export async function writeOutput(
  uri: StoredUri,
  make: () => Promise<Uint8Array>,
): Promise<number> {
  const [created, made] = await Promise.allSettled([createStoredFile(uri), make()]);
  if (created.status === 'rejected') throw created.reason;
  if (made.status === 'rejected') throw made.reason;
  const file = await (created.value as WorkerFileHandle)
    .createSyncAccessHandle()
    .catch(nullIfMissing);
  if (!file) throw new Failure('Cancelled');
  try {
    if (file.write(made.value) < made.value.length) throw new Failure('NoSpace');
    return made.value.length;
  } finally {
    file.close();
  }
}
