import { sourceFileIds, type Housekeeping } from './housekeeping';
import type { Source } from './model';
import type { OpenFile, Services } from './ports';
import { thumbnailUriFor, type StoredUri } from './stored-uri';

/** Opens a picture of a source for a list, drawing it the first time that it is asked for. */
export function createThumbnails({ compressor, files }: Services, housekeeping: Housekeeping) {
  const drawing = new Map<StoredUri, Promise<void>>();

  async function draw(source: Source, uri: StoredUri) {
    try {
      if (source.kind === 'video') await compressor.writeVideoThumbnail(source.sourceUri, uri);
      if (source.kind === 'photo') await compressor.writePhotoThumbnail?.(source, uri);
    } catch {
      // A list without a picture shows an icon.
    }
    drawing.delete(uri);
    // Its draft may have closed in the meantime.
    await housekeeping.release(sourceFileIds(source));
  }

  /** A photo's output stands in for a source that is gone. */
  return async function open(
    source: Source,
    outputUri: StoredUri | null = null,
  ): Promise<OpenFile | null> {
    if (source.kind === 'unreadable') return null;
    const uri = thumbnailUriFor(source.sourceUri);
    const fallback = async () =>
      source.kind === 'photo' && outputUri ? files.open(outputUri) : null;

    if (source.kind === 'photo' && !compressor.writePhotoThumbnail) {
      return (await files.open(source.sourceUri)) ?? fallback();
    }
    const drawn = drawing.has(uri) ? null : await files.open(uri);
    if (drawn) return drawn;
    if (!drawing.has(uri)) drawing.set(uri, draw(source, uri));
    await drawing.get(uri);
    return (await files.open(uri)) ?? fallback();
  };
}
