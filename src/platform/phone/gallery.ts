import { File } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import {
  Album,
  Asset,
  getPermissionsAsync,
  requestPermissionsAsync,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';

import { Failure } from '@/core/errors';
import type { Gallery, LibraryAccess } from '@/core/ports';
import { inTurn } from '@/utils/in-turn';

import { existingFileAt, failureFor, fileAt } from './store';

const KINDS: GranularPermission[] = ['photo', 'video'];
/** From Android 11, adding to the library takes no permission. */
const ANDROID_11 = 30;
/** An Android album is a folder, and the library refuses any other character in its path. */
const ANDROID_ALBUM_NAME = /^[\w -]+$/;

function accessFrom({ granted, status, accessPrivileges }: PermissionResponse): LibraryAccess {
  if (granted) return accessPrivileges === 'limited' ? 'limited' : 'full';
  return status === 'undetermined' ? 'unasked' : 'denied';
}

const access = async () => accessFrom(await getPermissionsAsync(false, KINDS));

const canRead = async () => ['full', 'limited'].includes(await access());

async function canSave(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11) return true;
  return (await canRead()) || (await getPermissionsAsync(true, KINDS)).granted;
}

/** On iOS this rejects without full access. */
async function putInAlbum(asset: Asset, name: string): Promise<unknown> {
  // On Android, `create` moves the asset to Pictures/<name> whether or not that exists, while
  // `get` may find any folder of that name, another app's too. On iOS, `create` makes a duplicate.
  const album = Platform.OS === 'ios' ? await Album.get(name) : null;
  return album ? album.add([asset]) : Album.create(name, [asset], true);
}

const succeeds = (promise: Promise<unknown>) => promise.then(() => true).catch(() => false);

const isInLibrary = (asset: Asset) => succeeds(asset.getFilename());

/** Two saves at once would each create the album. */
const saving = inTurn();

export const gallery: Gallery = {
  type: 'gallery',
  access,
  requestAccess: async () => accessFrom(await requestPermissionsAsync(false, KINDS)),
  openSettings,
  canSave,

  albumNameProblem: (name) =>
    Platform.OS === 'android' && !ANDROID_ALBUM_NAME.test(name)
      ? 'Android allows only A to Z, digits, spaces, hyphens and underscores in an album name.'
      : null,

  save: (uri, albumName) =>
    saving(async () => {
      if (!(await canSave())) throw new Failure('NoAccess');
      const asset = await Asset.create(existingFileAt(uri).uri).catch((error) => {
        throw failureFor(error, 'Your photo library did not take this file. Share it instead.');
      });
      // The copy is saved by now, so a refused album must not read as a failed save.
      const inAlbum = await succeeds(putInAlbum(asset, albumName));
      // Read last: before Android 11, moving an asset changes its id.
      return { assetId: asset.id, inAlbum };
    }),

  async findCopy(assetId, uri) {
    if (Platform.OS === 'ios') {
      if (!(await canRead())) return 'unknown';
      // Photos imports all of a file or none, and gives a shape only to one that it could decode.
      return (await new Asset(assetId).getShape().catch(() => null)) ? 'whole' : 'missing';
    }
    const copy = new File(assetId);
    const stored = fileAt(uri);
    if (!copy.exists) return 'missing';
    if (!stored.exists) return 'unknown';
    return copy.size === stored.size ? 'whole' : 'missing';
  },

  async deleteOriginals(assetIds) {
    const assets = assetIds.map((id) => new Asset(id));
    // iOS reports success for an id that it cannot see.
    if ((await Promise.all(assets.map(isInLibrary))).includes(false)) return 'not-found';
    if (!(await succeeds(Asset.delete(assets)))) return 'refused';
    // So does Android 10 and older for one that it failed to delete. An Asset caches, so ask anew.
    const left = await Promise.all(assetIds.map((id) => isInLibrary(new Asset(id))));
    return left.includes(true) ? 'refused' : 'deleted';
  },
};
