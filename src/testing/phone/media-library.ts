/** expo-media-library's `Asset` and `Album`, as its Swift and Kotlin sources behave. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { copyWhole, device, deviceState, erase, folderPath, pathOf } from './device';

/** `add-only` is iOS's "Add Photos Only". Android has no such state, and takes it as `denied`. */
export type Permission = 'full' | 'limited' | 'add-only' | 'denied' | 'unasked';

export type LibraryItem = {
  /** In the media library's form. */
  id: string;
  /** In the picker's form. */
  bareId: string;
  path: string;
  fileName: string;
  album: string | null;
  savedByApp: boolean;
  /** Under limited access the app sees only these, and what it saved. */
  allowed: boolean;
};

export const library = deviceState(() => ({
  permission: 'full' as Permission,
  /** What the user answers when the system asks for access. */
  answer: 'full' as Permission,
  items: [] as LibraryItem[],
  /** One entry for each album that iOS holds, where names can repeat. */
  albums: [] as string[],
  confirmsDelete: true,
  deletePrompts: 0,
  /** The next save reports success but keeps only half of the file. */
  damagesNextSave: false,
}));

const isIos = () => device.os === 'ios';
const isOldAndroid = () => !isIos() && device.osVersion < 30;
const canRead = () => library.permission === 'full' || library.permission === 'limited';
const canAdd = () => canRead() || (isIos() ? library.permission === 'add-only' : !isOldAndroid());

function demand(granted: boolean) {
  if (!granted) throw new Error('Unable to grant permissions');
}

let lastRow = 1000;

function newIds(isVideo: boolean) {
  const bareId = isIos() ? `${randomUUID().toUpperCase()}/L0/001` : String(++lastRow);
  const collection = `content://media/external/${isVideo ? 'video' : 'images'}/media/`;
  return { bareId, id: (isIos() ? 'ph://' : collection) + bareId };
}

/** Lists a file that is already in the library's folder. */
export function register(
  item: Pick<LibraryItem, 'path' | 'fileName' | 'savedByApp' | 'allowed'>,
  isVideo: boolean,
): LibraryItem {
  const listed = { ...item, ...newIds(isVideo), album: null };
  library.items.push(listed);
  device.contentPaths.set(listed.id, listed.path);
  return listed;
}

function visible(id: string) {
  const item = library.items.find((each) => each.id === id);
  if (library.permission === 'full') return item;
  if (item?.savedByApp) return !isIos() || canRead() ? item : undefined;
  return library.permission === 'limited' && item?.allowed ? item : undefined;
}

export async function getPermissionsAsync(writeOnly = false) {
  const granted = writeOnly ? canAdd() : canRead();
  const refusal = library.permission === 'unasked' ? 'undetermined' : 'denied';
  const privileges = library.permission === 'limited' ? 'limited' : 'all';
  return {
    granted,
    status: granted ? 'granted' : refusal,
    accessPrivileges: granted ? privileges : 'none',
  };
}

export async function requestPermissionsAsync(writeOnly = false) {
  if (library.permission === 'unasked') library.permission = library.answer;
  return getPermissionsAsync(writeOnly);
}

export class Asset {
  constructor(public id: string) {}

  get item() {
    const item = visible(this.id);
    if (!item) throw new Error(`Asset not found: ${this.id}`);
    return item;
  }

  async getFilename() {
    return this.item.fileName;
  }

  async getShape() {
    return damaged.has(this.item) ? null : { width: 2, height: 2 };
  }

  static async create(uri: string) {
    demand(canAdd());
    // Android takes the type from the URI's end, and finds none in a name with other characters.
    const isTyped = isIos() || /\/[\w.()%-]+$/.test(uri);
    const isVideo = (isIos() ? /\.(mp4|mov)$/ : /\.(mp4|mov|webm|mkv)$/).test(uri);
    if (!isTyped || !(isVideo || /\.(jpg|png|webp|gif|heic)$/.test(uri))) {
      throw new Error(`Failed to create an asset from ${uri}`);
    }
    const copy = folderPath('library', randomUUID());
    copyWhole(pathOf(uri), copy);
    const fileName = path.basename(pathOf(uri));
    const item = register({ path: copy, fileName, savedByApp: true, allowed: true }, isVideo);
    if (library.damagesNextSave) {
      fs.truncateSync(copy, fs.statSync(copy).size >> 1);
      damaged.add(item);
      library.damagesNextSave = false;
    }
    return new Asset(item.id);
  }

  /** Passes over ids that it cannot find. Android 10 and older neither ask nor report a failure. */
  static async delete(assets: Asset[]) {
    if (isIos()) demand(canRead());
    if (!isOldAndroid()) library.deletePrompts++;
    if (!library.confirmsDelete && isOldAndroid()) return;
    if (!library.confirmsDelete) throw new Error('The user did not allow the change');
    const gone = assets.flatMap(({ id }) => visible(id) ?? []);
    gone.forEach((item) => erase(item.path));
    library.items = library.items.filter((item) => !gone.includes(item));
  }
}

const damaged = new WeakSet<LibraryItem>();

export class Album {
  constructor(readonly id: string) {}

  async add(assets: Asset[]) {
    for (const asset of assets) {
      const { item } = asset;
      item.album = this.id;
      if (!isOldAndroid()) continue;
      // There, a move is a delete and a new scan.
      device.contentPaths.delete(item.id);
      asset.id = Object.assign(item, newIds(item.id.includes('/video/'))).id;
      device.contentPaths.set(item.id, item.path);
    }
  }

  static async get(title: string) {
    if (isIos()) demand(library.permission === 'full');
    return library.albums.includes(title) ? new Album(title) : null;
  }

  static async create(name: string, assets: Asset[]) {
    if (isIos()) demand(library.permission === 'full');
    else if (!/^[\w -]+(\/[\w -]+)*$/.test(name)) throw new Error('Invalid relative path');
    if (isIos() || !library.albums.includes(name)) library.albums.push(name);
    const album = new Album(name);
    await album.add(assets);
    return album;
  }
}
