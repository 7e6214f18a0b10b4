import type { CompressionSettings } from './model';
import type { Deliverable } from './outputs';
import type { Gallery } from './ports';

/** Why an original stays although "Replace original" is on. */
export type KeptReason = 'no-id' | 'unverified' | 'refused' | 'not-found';

/** The saved entries whose originals may go: known by the picker's id, with a verified copy. */
export async function findReplaceable(gallery: Gallery, saved: Deliverable[]) {
  const replaceable: Deliverable[] = [];
  const kept: KeptReason[] = [];
  for (const entry of saved) {
    const { savedAssetId, outputUri } = entry.output;
    if (!entry.item.sourceAssetId) kept.push('no-id');
    else if (savedAssetId && (await gallery.findCopy(savedAssetId, outputUri)) === 'whole') {
      replaceable.push(entry);
    } else kept.push('unverified');
  }
  return { replaceable, kept };
}

/** For after the user has agreed. The copies are verified again: one may have gone meanwhile. */
export async function replaceOriginals(
  gallery: Gallery,
  entries: Deliverable[],
): Promise<'deleted' | KeptReason> {
  const { replaceable, kept } = await findReplaceable(gallery, entries);
  return (
    kept[0] ?? gallery.deleteOriginals(replaceable.flatMap(({ item }) => item.sourceAssetId ?? []))
  );
}

/** What the copies of these originals lack, besides detail. */
export function lossesOf(entries: Deliverable[], settings: CompressionSettings): string[] {
  const items = entries.flatMap(({ item }) => (item.kind === 'unreadable' ? [] : item));
  const losses = {
    // Android hides a file's location from the app, so a copy without one proves nothing.
    location: true,
    HDR: items.some((item) => item.hdr),
    motion: items.some((item) => item.kind === 'photo' && (item.animated || item.hasMotion)),
    sound: items.some((item) => item.kind === 'video' && item.audio && !settings.keepAudio),
  };
  return Object.entries(losses).flatMap(([name, isLost]) => (isLost ? name : []));
}
