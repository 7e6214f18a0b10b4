/** expo-image-picker, as its Swift and Kotlin sources behave. */
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { extensionOf } from '@/core/stored-uri';
import { mimeTypeFor } from '@/utils/mime-types';

import { copyWhole, device, deviceState, folderPath, uriOf } from './device';
import { register, type LibraryItem } from './media-library';

export const UIImagePickerPreferredAssetRepresentationMode = { Current: 'current' };
export const VideoExportPreset = { Passthrough: 0 };

export type OriginalSpec = {
  name: string;
  /** The content is a copy of the file at `path`, or `content`, padded with zeros to `bytes`. */
  path?: string;
  content?: string | Uint8Array;
  bytes?: number;
  mimeType?: string;
  width?: number;
  height?: number;
  durationMs?: number;
  /** On iOS, not on the phone: only in iCloud. */
  inCloud?: boolean;
  /** The system cannot read it, which fails the whole pick. */
  unreadable?: boolean;
  /** On Android, from a provider that gives no type, so the picker makes no copy. */
  untyped?: boolean;
  /** False for an item outside the user's selection under limited access. */
  allowed?: boolean;
};

export type Original = { spec: OriginalSpec; mimeType: string; item: LibraryItem };

type Options = {
  allowsMultipleSelection?: boolean;
  selectionLimit?: number;
  legacy?: boolean;
  shouldDownloadFromNetwork?: boolean;
};

export const picking = deviceState(() => ({
  /** What the user chooses, pick by pick. With none left, the picker is dismissed. */
  queue: [] as Original[][],
  calls: [] as Options[],
}));

/** Puts a file in the user's library. */
export function addOriginal(spec: OriginalSpec): Original {
  const { name, bytes, allowed = true } = spec;
  const file = folderPath('library', randomUUID());
  fs.writeFileSync(file, spec.path ? fs.readFileSync(spec.path) : (spec.content ?? ''));
  if (bytes) fs.truncateSync(file, bytes);
  const mimeType =
    spec.mimeType ??
    mimeTypeFor(extensionOf(name)) ??
    (spec.durationMs === undefined ? 'image/*' : 'video/*');
  const listed = { path: file, fileName: name, savedByApp: false, allowed };
  return { spec, mimeType, item: register(listed, mimeType.startsWith('video/')) };
}

function extensionOfCopy({ spec, mimeType }: Original) {
  if (device.os === 'ios') return path.extname(spec.name);
  if (mimeType.startsWith('video/')) return '.mp4';
  return `.${/png|gif|bmp|webp/.exec(mimeType)?.[0] ?? 'jpeg'}`;
}

function hand(original: Original, options: Options) {
  const { spec, mimeType, item } = original;
  const isIos = device.os === 'ios';
  if (spec.untyped && !isIos) return { type: null, uri: item.id, width: 0, height: 0 };
  if (spec.inCloud && isIos && !options.shouldDownloadFromNetwork) {
    throw new Error('The operation couldn’t be completed. (PHPhotosErrorDomain error 3164.)');
  }
  const copy = folderPath('cache', 'ImagePicker', randomUUID() + extensionOfCopy(original));
  fs.mkdirSync(path.dirname(copy), { recursive: true });
  copyWhole(item.path, copy);
  if (spec.unreadable) throw new Error('Failed to read the picked item');
  return {
    type: mimeType.startsWith('video/') ? 'video' : 'image',
    uri: uriOf(copy),
    assetId: isIos || options.legacy ? item.bareId : null,
    fileName: spec.name,
    mimeType,
    width: spec.width ?? 0,
    height: spec.height ?? 0,
    duration: spec.durationMs ?? null,
  };
}

export async function launchImageLibraryAsync(options: Options) {
  picking.calls.push(options);
  const chosen = picking.queue.shift();
  if (!chosen?.length) return { canceled: true, assets: null };
  const limit = options.allowsMultipleSelection ? options.selectionLimit || Infinity : 1;
  return { canceled: false, assets: chosen.slice(0, limit).map((each) => hand(each, options)) };
}
