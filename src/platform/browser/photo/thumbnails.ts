import { defaultLimits } from '@/constants/limits';
import type { PhotoSource } from '@/core/model';
import type { StoredUri } from '@/core/stored-uri';

import type { PhotoInput } from './decode';
import { spareSlot, type Slot } from './pool';

const POLL_MS = 50;

/** The latest thumbnails, about 15 KB each. One that failed to come is null. */
const recent = new Map<StoredUri, Promise<Blob | null | undefined>>();

function remember(uri: StoredUri, thumbnail: Promise<Blob | undefined>) {
  recent.set(
    uri,
    thumbnail.catch(() => null),
  );
  const [oldest] = recent.keys();
  if (oldest && recent.size > defaultLimits.maxPhotosPerBatch) recent.delete(oldest);
}

/** Takes a thumbnail from a photo that is about to be released, to save decoding it again. */
export function keepThumbnail(slot: Slot, source: PhotoSource): void {
  if (recent.has(source.sourceUri)) return;
  remember(
    source.sourceUri,
    slot.run((call) => call('heldThumbnail', source)),
  );
}

/** Waits for a job to get to the photo, or for a spare worker, so that it never slows a job. */
export async function thumbnailFor(uri: StoredUri, input: PhotoInput): Promise<Blob> {
  for (;;) {
    const kept = await recent.get(uri);
    if (kept) return kept;
    const made = spareSlot()?.run((call) => call('thumbnail', input));
    if (made) {
      remember(uri, made);
      return made;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}
