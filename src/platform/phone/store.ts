import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { Failure, fileIsGone, isFailure } from '@/core/errors';
import { idOf, nameOf, type StoredUri } from '@/core/stored-uri';
import { MB } from '@/constants/units';

import type { WritableBytes } from '../media/bytes';

const SAFE_ID = /^[\w-]+$/;
/** A write that fails with less than this free has failed for want of space, whatever it says. */
const NEARLY_FULL_BYTES = MB;
/** How Android and iOS word a full disk. Expo passes on the text but no code. */
const DISK_FULL = /ENOSPC|no space left|enough space|out of space|disk (is )?full|Code=640/i;

export const storeFolder = (): Directory => new Directory(Paths.cache, 'snug');

/** The folder of one stored file. An id that could name any other place is refused. */
export function folderFor(id: string): Directory {
  if (!SAFE_ID.test(id)) throw new Error(`Not a store id: ${id}`);
  return new Directory(storeFolder(), id);
}

/**
 * Expo's own joining leaves too much as it is. Android throws on a bracket in a file URI, and finds
 * no file type, and so no place in the gallery, for a name with one of `!'*~`.
 */
const encodeName = (name: string) =>
  encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** `cache/snug/<id>/<name>`: an output already bears the name that a gallery or recipient sees. */
export const fileAt = (uri: StoredUri): File =>
  new File(folderFor(idOf(uri)).uri + encodeName(nameOf(uri)));

/** The file behind a URI, which the system may have purged. */
export function existingFileAt(uri: StoredUri): File {
  const file = fileAt(uri);
  if (!file.exists) throw fileIsGone();
  return file;
}

/** Creates the file's folder, but not the file: `move` and `copy` throw on one that exists. */
export function prepare(uri: StoredUri): File {
  folderFor(idOf(uri)).create({ intermediates: true, idempotent: true });
  return fileAt(uri);
}

/** `delete` throws on something that is already gone. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Runs the task on the file, which is created if it is missing, and closes it afterwards. */
export async function withBytes<T>(
  file: File,
  task: (bytes: WritableBytes) => Promise<T> | T,
): Promise<T> {
  if (!file.exists) file.create();
  const handle = file.open(FileMode.ReadWrite);
  try {
    return await task({
      get size() {
        return handle.size ?? 0;
      },
      read(start, end) {
        handle.offset = start;
        return handle.readBytes(end - start);
      },
      write(position, bytes) {
        handle.offset = position;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

/** Names a library's error. Call it before deleting the partial file, which frees the disk. */
export function failureFor(error: unknown, otherwise?: string): Failure {
  if (isFailure(error)) return error;
  return DISK_FULL.test(String(error)) || Paths.availableDiskSpace < NEARLY_FULL_BYTES
    ? new Failure('NoSpace', undefined, { cause: error })
    : new Failure('Unsupported', otherwise, { cause: error });
}

/** Leaves nothing at `uri` unless the task succeeds. `otherwise` words an unforeseen failure. */
export async function writing<T>(
  uri: StoredUri,
  task: (target: File) => Promise<T> | T,
  otherwise?: string,
): Promise<T> {
  try {
    return await task(prepare(uri));
  } catch (error) {
    const failure = failureFor(error, otherwise);
    deleteIfPresent(folderFor(idOf(uri)));
    throw failure;
  }
}
