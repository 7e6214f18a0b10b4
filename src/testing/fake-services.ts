import { Failure } from '@/core/errors';
import type { Services } from '@/core/ports';
import { idOf, sourceUriFor } from '@/core/stored-uri';

import { createStandIn } from './stand-in-compressor';

/** A device in memory. Launching the app twice on the same one is a restart, or a second tab. */
export function createFakeDevice() {
  let lastId = 0;
  const newId = () => `id${++lastId}`;
  const device = {
    /** Bytes by id. */
    files: new Map<string, number>(),
    history: null as string | null,
    setAside: [] as string[],
    keyValues: new Map<string, string>(),
    freeBytes: 1e12,
    /** Ids of the picked files that were made to outlast this run. */
    retained: [] as string[],
    isAlone: true,
    historyFails: null as 'read' | 'write' | null,
    toPick: [] as { name: string; bytes: number; durationMs?: number; width?: number }[],
    onBackground: new Set<() => void>(),
    watchers: [] as (() => void)[],
  };
  const sizeOf = async (uri) => device.files.get(idOf(uri)) ?? null;
  const standIn = createStandIn({
    sizeOf,
    write(uri, bytes) {
      if (bytes > device.freeBytes) throw new Failure('NoSpace');
      device.files.set(idOf(uri), bytes);
    },
    remove: async (uri) => void device.files.delete(idOf(uri)),
  });
  let lock = Promise.resolve<unknown>(null);

  const services: Services = {
    newId,
    compressor: standIn.compressor,
    files: {
      sizeOf,
      open: async (uri) => ((await sizeOf(uri)) === null ? null : { url: uri, close() {} }),
      remove: async (id) => void device.files.delete(id),
      ids: async () => [...device.files.keys()],
      usedBytes: async () => [...device.files.values()].reduce((sum, bytes) => sum + bytes, 0),
      freeBytes: async () => device.freeBytes,
      retain: async (uri) => void device.retained.push(idOf(uri)),
      clearScratch: async () => {},
    },
    historyFile: {
      async read() {
        if (device.historyFails === 'read') throw new Error('EIO');
        return device.history;
      },
      async write(text) {
        if (device.historyFails === 'write') throw new Failure('NoSpace');
        device.history = text;
        device.watchers.forEach((watcher) => watcher());
      },
      async setAside() {
        device.setAside.push(device.history!);
        device.history = null;
      },
      hasSetAside: async () => device.setAside.length > 0,
      deleteSetAside: async () => void (device.setAside = []),
      exclusively: (task) => (lock = lock.then(task, task)),
      watch: (listener) => void device.watchers.push(listener),
    },
    keyValues: {
      getItem: async (key) => device.keyValues.get(key) ?? null,
      setItem: async (key, value) => void device.keyValues.set(key, value),
    },
    picker: {
      pick: async () =>
        device.toPick.splice(0).map(({ name, bytes, durationMs = null, width = 1920 }) => {
          const uri = sourceUriFor(newId(), 'bin');
          device.files.set(idOf(uri), bytes);
          const reported = { mimeType: null, width, height: 1080, durationMs };
          return { uri, fileName: name, bytes, assetId: null, reported };
        }),
      pickBundled: () => Promise.reject(new Error('Nothing is bundled.')),
    },
    saver: { type: 'downloads', download: async () => {} },
    sharer: null,
    lifecycle: {
      isAlone: async () => device.isAlone,
      onBackground(listener) {
        device.onBackground.add(listener);
        return () => void device.onBackground.delete(listener);
      },
    },
  };
  return Object.assign(device, { services, encoder: standIn.controls });
}
