/** The small modules in one: sharing, storage, ids, links, the app's state and the wake lock. */
import fs from 'node:fs';
import path from 'node:path';

import { device, deviceState, pathOf, uriOf } from './device';

type AppStatus = 'active' | 'inactive' | 'background';

export const system = deviceState(() => ({
  /** The files of each share sheet that was opened. */
  shares: [] as { name: string; path: string; bytes: number }[][],
  keyValues: new Map<string, string>(),
  settingsOpened: 0,
  appState: 'active' as AppStatus,
  appStateListeners: new Set<(state: AppStatus) => void>(),
  wakeLocks: new Set<string>(),
}));

export function setAppState(state: AppStatus) {
  system.appState = state;
  [...system.appStateListeners].forEach((listener) => listener(state));
}

async function openSheet(urls: string[]) {
  const files = urls.map(pathOf);
  system.shares.push(
    files.map((file) => ({ name: path.basename(file), path: file, bytes: fs.statSync(file).size })),
  );
  // Android takes any other screen in front of the app for the background.
  if (device.os === 'android') (['background', 'active'] as const).forEach(setAppState);
}

export { randomUUID } from 'node:crypto';

export const shareAsync = (url: string) => openSheet([url]);

export const openSettings = async () => void system.settingsOpened++;

/** A bundled asset is given by its path here. */
export const Asset = {
  fromModule: (file: string) => ({ downloadAsync: async () => ({ localUri: uriOf(file) }) }),
};

export const Platform = {
  get OS() {
    return device.os;
  },
  get Version() {
    return device.os === 'ios' ? `${device.osVersion}.0` : device.osVersion;
  },
};

export const AppState = {
  get currentState() {
    return system.appState;
  },
  addEventListener(event: string, listener: (state: AppStatus) => void) {
    if (event === 'change') system.appStateListeners.add(listener);
    return { remove: () => system.appStateListeners.delete(listener) };
  },
};

/** Stands for the default export of both AsyncStorage and react-native-share. */
export default {
  getItem: async (key: string) => system.keyValues.get(key) ?? null,
  setItem: async (key: string, value: string) => void system.keyValues.set(key, value),

  /** The user closes the sheet without sending, which by default is an error. */
  async open({ urls, failOnCancel = true }: { urls: string[]; failOnCancel?: boolean }) {
    await openSheet(urls);
    if (failOnCancel) throw new Error('User did not share');
  },
};
