import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { isFailure, type Failure } from '@/core/errors';
import type { MediaKind } from '@/core/model';
import type { PickedFile, Picker } from '@/core/ports';
import { extensionOf, idOf, sourceUriFor, type StoredUri } from '@/core/stored-uri';
import { extensionFor } from '@/utils/mime-types';

import { libraryFolder } from './scratch';
import { deleteIfPresent, failureFor, fileAt, folderFor, prepare } from './store';
import { videoEngine } from './video/engine';

/** With these, the picker hands over the original bytes and converts nothing. */
const untouched = {
  quality: 1,
  allowsEditing: false,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  videoExportPreset: VideoExportPreset.Passthrough,
  shouldDownloadFromNetwork: true,
};

/** One item that cannot be fetched or read fails the whole pick, without saying which. */
function whyNotOpened(kind: MediaKind): string {
  const cloud = Platform.OS === 'ios' ? 'iCloud' : 'the cloud';
  const what = kind === 'video' ? 'This video' : 'One of these photos';
  return `${what} could not be opened. It may be damaged, or in ${cloud} while you are offline.`;
}

/** The picker gives a bare id, and the media library takes only its own form of it. */
function libraryIdFor({ assetId, type }: ImagePickerAsset): string | null {
  if (!assetId || !type) return null;
  if (Platform.OS === 'ios') return `ph://${assetId}`;
  const collection = type === 'video' ? 'video' : 'images';
  return /^\d+$/.test(assetId) ? `content://media/external/${collection}/media/${assetId}` : null;
}

async function bringIn(asset: ImagePickerAsset, uri: StoredUri): Promise<PickedFile> {
  const picked = new File(asset.uri);
  // Only the picker's own copy may be moved. Anything else is the user's original.
  await (picked.uri.startsWith(Paths.cache.uri)
    ? picked.move(prepare(uri))
    : picked.copy(prepare(uri)));
  return {
    uri,
    fileName: asset.fileName ?? (asset.type === 'video' ? 'Video' : 'Photo'),
    bytes: fileAt(uri).size,
    assetId: libraryIdFor(asset),
    reported: {
      mimeType: asset.mimeType ?? null,
      width: asset.width,
      height: asset.height,
      durationMs: asset.duration ?? null,
    },
  };
}

/** The picker fails on a video that the system cannot read, but its copy can tell the cause. */
async function causeInCopy(uri: StoredUri): Promise<Failure | null> {
  try {
    const [copy] = libraryFolder('ImagePicker').list();
    // An empty copy is more likely a download that failed than an empty original.
    if (!(copy instanceof File && copy.size > 0)) return null;
    await copy.move(prepare(uri));
    await videoEngine.probeVideo({ uri });
    return null;
  } catch (error) {
    return isFailure(error) ? error : null;
  }
}

export const picker: Picker = {
  async pick(kind, { limit, needAssetIds }) {
    // Android's photo picker gives no ids; its older document picker can.
    const legacy = Platform.OS === 'android' && needAssetIds;
    const uris: StoredUri[] = [];
    const newUri = (extension: string) => {
      const uri = sourceUriFor(randomUUID(), extension);
      uris.push(uri);
      return uri;
    };
    try {
      const { assets } = await launchImageLibraryAsync({
        ...untouched,
        mediaTypes: kind === 'video' ? 'videos' : 'images',
        allowsMultipleSelection: limit > 1,
        // The document picker drops the excess in silence. One more lets the app say so.
        selectionLimit: legacy ? limit + 1 : limit,
        legacy,
      });
      const picked: PickedFile[] = [];
      for (const asset of assets ?? []) {
        // Android names every video .mp4 and HEIC .jpeg, so the type comes first.
        const extension = extensionFor(asset.mimeType ?? '') ?? extensionOf(asset.uri);
        picked.push(await bringIn(asset, newUri(extension)));
      }
      return picked;
    } catch (error) {
      const failure = failureFor(error, whyNotOpened(kind));
      const mayBeNamed = kind === 'video' && failure.code === 'Unsupported';
      const named = mayBeNamed ? await causeInCopy(newUri('mp4')) : null;
      uris.forEach((uri) => deleteIfPresent(folderFor(idOf(uri))));
      throw named ?? failure;
    } finally {
      deleteIfPresent(libraryFolder('ImagePicker'));
    }
  },

  async pickBundled(module, fileName) {
    const { localUri, uri: bundledUri } = await Asset.fromModule(module).downloadAsync();
    const uri = sourceUriFor(randomUUID(), extensionOf(fileName));
    await new File(localUri ?? bundledUri).copy(prepare(uri));
    return { uri, fileName, bytes: fileAt(uri).size, assetId: null };
  },
};
