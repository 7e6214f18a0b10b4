import { Paths } from 'expo-file-system';

import type { FileStore } from '@/core/ports';

import { clearScratch } from './scratch';
import { deleteIfPresent, fileAt, folderFor, storeFolder } from './store';

export const files: FileStore = {
  async sizeOf(uri) {
    const file = fileAt(uri);
    return file.exists ? file.size : null;
  },

  async open(uri) {
    const file = fileAt(uri);
    return file.exists ? { url: file.uri, close() {} } : null;
  },

  remove: async (id) => deleteIfPresent(folderFor(id)),

  async ids() {
    const store = storeFolder();
    return store.exists ? store.list().map(({ name }) => name) : [];
  },

  usedBytes: async () => storeFolder().size ?? 0,

  // The picker's copy is already on disk.
  retain: async () => {},

  clearScratch,

  freeBytes: async () => Paths.availableDiskSpace,
};
