/**
 * Names a file in the app's own store, as `<id>/<name>`. It is relative, because iOS moves the
 * app's folder on update. The id alone identifies the file; the name is what a gallery or a
 * recipient sees.
 */
export type StoredUri = string;

/** Leaves room for "-small", a counter and an extension within the usual limit of 255 bytes. */
const MAX_STEM_BYTES = 200;
const UNSAFE = /[\u0000-\u001f\u007f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]|\p{Surrogate}/gu;
const EXTENSION = /\.([a-z0-9]{2,5})$/i;

export const idOf = (uri: StoredUri): string => uri.slice(0, uri.indexOf('/'));

export const nameOf = (uri: StoredUri): string => uri.slice(uri.indexOf('/') + 1);

export const extensionOf = (name: string): string => EXTENSION.exec(name)?.[1]?.toLowerCase() ?? '';

/** Where a picked file goes. Nothing of the user's own name for it enters the path. */
export const sourceUriFor = (id: string, extension: string): StoredUri =>
  `${id}/source.${extension || 'bin'}`;

/** A thumbnail has an id of its own, so that it outlives an evicted source. */
export const thumbnailUriFor = (sourceUri: StoredUri): StoredUri =>
  `${idOf(sourceUri)}-thumb/thumb.jpg`;

function safeStem(fileName: string): string {
  const encoder = new TextEncoder();
  let stem = '';
  for (const character of fileName.normalize('NFC').replace(EXTENSION, '').replace(UNSAFE, '_')) {
    if (encoder.encode(stem + character).length > MAX_STEM_BYTES) break;
    stem += character;
  }
  return stem.replace(/^[.\s]+|\s+$/g, '') || 'file';
}

/** Each source's name with "-small" added, safe on any file system and distinct on all. */
export function outputStems(fileNames: string[]): string[] {
  const taken = new Set<string>();
  return fileNames.map((fileName) => {
    const base = `${safeStem(fileName)}-small`;
    let stem = base;
    for (let count = 2; taken.has(stem.toLowerCase()); count++) stem = `${base}-${count}`;
    taken.add(stem.toLowerCase());
    return stem;
  });
}
