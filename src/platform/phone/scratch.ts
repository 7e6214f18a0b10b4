import { Directory, File, Paths } from 'expo-file-system';
import { generateFilePath } from 'react-native-compressor';

import { deleteIfPresent } from './store';

/** A UUID, then on iOS a process id, and on Android "-streamable" while the index is moved. */
const ENCODER_FILE = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(-[\w-]+)?\.mp4$/i;

/** The folders in the app's cache that Expo's modules write to and never clean. */
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator', 'VideoThumbnails'] as const;

export const libraryFolder = (name: (typeof LIBRARY_FOLDERS)[number]): Directory =>
  new Directory(Paths.cache, name);

/**
 * The encoder names its file only on success, so a partial one is known by its place and shape.
 * That place is shared (the whole cache on Android), so nothing else in it is touched.
 */
export async function sweepEncoderFiles(): Promise<void> {
  const folder = new File(await generateFilePath('mp4')).parentDirectory;
  for (const entry of folder.list()) {
    if (entry instanceof File && ENCODER_FILE.test(entry.name)) deleteIfPresent(entry);
  }
}

export async function clearScratch(): Promise<void> {
  LIBRARY_FOLDERS.map(libraryFolder).forEach(deleteIfPresent);
  await sweepEncoderFiles();
}
