import type { HistoryFile } from '@/core/ports';

import { asFailure, nullIfMissing, writeWhole } from './opfs';

const NAME = 'history.json';
const SET_ASIDE_PREFIX = 'history-unread-';

const root = () => navigator.storage.getDirectory();
const otherTabs = new BroadcastChannel(NAME);

async function current(): Promise<File | null> {
  const handle = await (await root()).getFileHandle(NAME).catch(nullIfMissing);
  return handle && handle.getFile();
}

async function writeNamed(name: string, content: Blob): Promise<void> {
  try {
    await writeWhole(await (await root()).getFileHandle(name, { create: true }), content);
  } catch (error) {
    throw asFailure(error, 'The browser refused to store it.');
  }
}

async function setAsideNames(): Promise<string[]> {
  const names = await Array.fromAsync((await root()).keys());
  return names.filter((name) => name.startsWith(SET_ASIDE_PREFIX));
}

export const historyFile: HistoryFile = {
  // The file is created empty before its first content is swapped in.
  read: async () => (await (await current())?.text()) || null,

  async write(text) {
    await writeNamed(NAME, new Blob([text]));
    otherTabs.postMessage(null);
  },

  async setAside() {
    const file = await current();
    if (!file) return;
    await writeNamed(`${SET_ASIDE_PREFIX}${crypto.randomUUID()}.json`, file);
    await (await root()).removeEntry(NAME);
  },

  hasSetAside: async () => (await setAsideNames()).length > 0,

  async deleteSetAside() {
    for (const name of await setAsideNames()) await (await root()).removeEntry(name);
  },

  exclusively: async (task) => navigator.locks.request(NAME, task),

  watch: (listener) => otherTabs.addEventListener('message', () => listener()),
};
