import { fileIsGone } from '@/core/errors';
import type { FileStore } from '@/core/ports';
import { extensionOf, idOf, nameOf, type StoredUri } from '@/core/stored-uri';
import { mimeTypeFor } from '@/utils/mime-types';
import { sum } from '@/utils/statistics';

import { createStoredFile, nullIfMissing, storeFolder, writeWhole } from './opfs';

/** Picked files are read where they lie, so that a large one opens at once. */
const picked = new Map<string, File>();

/** Picked files that are being, or have been, copied into the store. */
const copies = new Map<string, { controller: AbortController; done: Promise<void> }>();

export function holdPicked(uri: StoredUri, file: File): void {
  picked.set(idOf(uri), file);
}

async function readStored(id: string): Promise<File | null> {
  const handle = await (await storeFolder()).getFileHandle(id).catch(nullIfMissing);
  return handle && handle.getFile().catch(nullIfMissing);
}

/** A browser refuses to read a picked file that has since been changed, moved or deleted. */
async function readPicked(id: string): Promise<File | null> {
  const file = picked.get(id);
  const start = await file
    ?.slice(0, 1)
    .arrayBuffer()
    .catch(() => null);
  return file && start ? file : null;
}

async function find(uri: StoredUri): Promise<File | null> {
  const held = await readPicked(idOf(uri));
  const stored = held ? null : await readStored(idOf(uri));
  // An empty stored file is one whose writing never finished.
  const file = held ?? (stored?.size ? stored : null);
  return file && new File([file], nameOf(uri), { type: mimeTypeFor(extensionOf(uri)) });
}

/** The file behind a URI, named and typed. It is a handle: nothing is read into memory. */
export async function fileAt(uri: StoredUri): Promise<File> {
  const file = await find(uri);
  if (!file) throw fileIsGone();
  return file;
}

export const files: FileStore = {
  sizeOf: async (uri) => (await find(uri))?.size ?? null,

  async open(uri) {
    const file = await find(uri);
    if (!file) return null;
    const url = URL.createObjectURL(file);
    return { url, close: () => URL.revokeObjectURL(url) };
  },

  async remove(id) {
    picked.delete(id);
    const copy = copies.get(id);
    copy?.controller.abort();
    await copy?.done;
    copies.delete(id);
    await (await storeFolder()).removeEntry(id).catch(nullIfMissing);
  },

  ids: async () => Array.fromAsync((await storeFolder()).keys()),

  async usedBytes() {
    const stored = await Promise.all((await files.ids()).map(readStored));
    return sum(stored.map((file) => file?.size ?? 0));
  },

  async retain(uri) {
    const id = idOf(uri);
    const file = picked.get(id);
    if (!file || copies.has(id)) return;
    const controller = new AbortController();
    const done = createStoredFile(uri)
      .then((handle) => writeWhole(handle, file, controller.signal))
      // Without the copy, the picked file still serves until the page is closed.
      .catch(async () => (await storeFolder()).removeEntry(id).catch(() => {}));
    copies.set(id, { controller, done });
    await done;
  },

  // The browser's engines write nowhere but the store.
  clearScratch: async () => {},

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
