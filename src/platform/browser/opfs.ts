import { Failure, isFailure } from '@/core/errors';
import { idOf, type StoredUri } from '@/core/stored-uri';

/** The store's folder in the origin's private file system. Used by the page and by workers. */
export async function storeFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
}

export async function createStoredFile(uri: StoredUri): Promise<FileSystemFileHandle> {
  return (await storeFolder()).getFileHandle(idOf(uri), { create: true });
}

/** Turns a missing entry into null and lets every other error through. */
export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** Names a full disk as such. Anything else unforeseen is `Unsupported`, with the message given. */
export function asFailure(error: unknown, message?: string): Failure {
  if (isFailure(error)) return error;
  const full = error instanceof DOMException && error.name === 'QuotaExceededError';
  return new Failure(full ? 'NoSpace' : 'Unsupported', full ? undefined : message, {
    cause: error,
  });
}

/** Replaces the file's content in one step: the browser swaps it in on close. */
export async function writeWhole(
  handle: FileSystemFileHandle,
  content: Blob,
  signal?: AbortSignal,
): Promise<void> {
  await content.stream().pipeTo(await handle.createWritable(), { signal });
}
