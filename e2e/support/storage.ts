import type { Page } from '@playwright/test';

import type { CompressionSettings, Job, MediaItem, Output } from '../../src/core/model';

export type History = {
  version: number;
  jobs: Job[];
  settings: CompressionSettings[];
  items: MediaItem[];
  outputs: Output[];
};

/** Everything in the app's store, partial files included. */
export function listStoredFiles(page: Page): Promise<{ id: string; bytes: number }[]> {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('files', { create: true });
    const found = [];
    for await (const [id, handle] of folder.entries()) {
      // The app may delete a file while this looks at it.
      const file = await (handle as FileSystemFileHandle).getFile().catch(() => null);
      if (file) found.push({ id, bytes: file.size });
    }
    return found;
  });
}

export async function readHistory(page: Page): Promise<History> {
  // Under the app's own lock: a file that is replaced while it is being read cannot be read.
  const text = await page.evaluate(() =>
    navigator.locks.request('history.json', async () => {
      const root = await navigator.storage.getDirectory();
      const handle = await root.getFileHandle('history.json').catch(() => null);
      return handle && (await handle.getFile()).text();
    }),
  );
  return text ? JSON.parse(text) : { version: 1, jobs: [], settings: [], items: [], outputs: [] };
}

/** Takes effect when the app next loads. A string is written as it is. */
export function writeHistory(page: Page, history: History | string): Promise<void> {
  return page.evaluate(
    async (text) => {
      const root = await navigator.storage.getDirectory();
      const handle = await root.getFileHandle('history.json', { create: true });
      await new Blob([text]).stream().pipeTo(await handle.createWritable());
    },
    typeof history === 'string' ? history : JSON.stringify(history),
  );
}

export function downloadStored(page: Page, storedUri: string): Promise<void> {
  return page.evaluate(async ([id, name]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    const href = URL.createObjectURL(await (await folder.getFileHandle(id!)).getFile());
    Object.assign(document.createElement('a'), { href, download: name }).click();
  }, storedUri.split('/'));
}
