import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export type PhoneOs = 'ios' | 'android';

const fresh = (system: PhoneOs, root: string) => ({
  os: system,
  /** The API level on Android, the major version on iOS. */
  osVersion: system === 'ios' ? 18 : 34,
  /** A real temporary folder that stands for the whole phone. */
  root,
  /** Falls with each write and rises with each delete. Set it low to fill the disk. */
  freeBytes: 64e9,
  /** The app is killed once the disk has changed this many more times. */
  stepsUntilKill: Infinity,
  openHandles: 0,
  /** Where each of Android's `content://` URIs leads. */
  contentPaths: new Map<string, string>(),
  /** What a job costs a phone. A move is free; a copy is of a whole file. */
  costs: { encodes: 0, decodes: 0, copies: 0, bytesRead: 0, bytesWritten: 0 },
});

/** The state that all the doubles share. */
export const device = fresh('ios', '');

/** `cache`, `documents` and `tmp` are the app's own; `library` holds the user's originals. */
export const folderPath = (name: 'cache' | 'documents' | 'tmp' | 'library', ...rest: string[]) =>
  path.join(device.root, name, ...rest);

const resetters: (() => void)[] = [];

/** Makes a double's own state, which returns to its start with the device. */
export function deviceState<State extends object>(start: () => State): State {
  const state = start();
  resetters.push(() => Object.assign(state, start()));
  return state;
}

export function discardDevice() {
  if (device.root) fs.rmSync(device.root, { recursive: true, force: true });
}

/** A phone on which the app has just been installed. */
export function resetDevice(system: PhoneOs) {
  discardDevice();
  Object.assign(device, fresh(system, fs.mkdtempSync(path.join(os.tmpdir(), 'snug-phone-'))));
  for (const name of ['cache', 'documents', 'tmp', 'library'] as const) {
    fs.mkdirSync(folderPath(name));
  }
  resetters.forEach((reset) => reset());
}

/** Comes before each change to the disk. A killed app changes nothing more. */
export function step() {
  if (device.stepsUntilKill-- <= 0) throw new Error('The app was killed');
}

/** Takes space for a write, or throws as the platform does when there is none. */
export function spend(bytes: number) {
  if (bytes > device.freeBytes) {
    throw new Error(
      device.os === 'ios'
        ? 'The file couldn’t be saved because there isn’t enough space.'
        : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
    );
  }
  device.freeBytes -= bytes;
  device.costs.bytesWritten += bytes;
}

export function copyWhole(from: string, to: string) {
  spend(fs.statSync(from).size);
  fs.copyFileSync(from, to);
  device.costs.copies++;
}

/** Every file at or under a path. */
export function filesUnder(target: string): string[] {
  const stats = fs.statSync(target, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return stats ? [target] : [];
  return fs.readdirSync(target).flatMap((name) => filesUnder(path.join(target, name)));
}

export const bytesUnder = (target: string) =>
  filesUnder(target).reduce((sum, file) => sum + fs.statSync(file).size, 0);

export function erase(target: string) {
  device.freeBytes += bytesUnder(target);
  fs.rmSync(target, { recursive: true, force: true });
}

export const uriOf = (target: string) =>
  `file://${target.split(path.sep).map(encodeURIComponent).join('/')}`;

export function pathOf(uri: string) {
  if (uri.startsWith('content://'))
    return device.contentPaths.get(uri) ?? folderPath('library', '?');
  if (!uri.startsWith('file:///')) throw new Error(`Not a file URI: ${uri}`);
  if (device.os === 'android' && /[ [\]^|{}]/.test(uri)) {
    throw new Error(`java.lang.IllegalArgumentException: Illegal character in path: ${uri}`);
  }
  return path.resolve(decodeURIComponent(uri.slice('file://'.length)));
}
