import { inTurn } from '@/utils/in-turn';

import { Failure, isFailure, reasonFor } from './errors';
import {
  findEntry,
  findRecord,
  withOutputChange,
  withoutJob,
  type Entry,
  type JobRecord,
} from './history';
import type { HistoryKeeper } from './history-keeper';
import { recordFileIds, type Housekeeping } from './housekeeping';
import type { MediaItem, Output } from './model';
import type { Downloads, Gallery, Services } from './ports';
import type { StateStore } from './state';
import type { StoredUri } from './stored-uri';

/** An entry with a file to hand out. */
export type Deliverable = { item: MediaItem; output: Output & { outputUri: StoredUri } };

export const isShareable = (entry: Entry): entry is Deliverable => !!entry.output?.outputUri;

/** What did not get smaller is not worth a second place in the gallery. */
export const isSaveable = (entry: Entry): entry is Deliverable =>
  isShareable(entry) && entry.output.outcome === 'smaller';

export type SaveReport = {
  saved: Deliverable[];
  /** Left alone: saved before, though whether that copy is still there cannot be looked up. */
  savedBefore: Deliverable[];
  failed: { item: MediaItem; reason: string }[];
  /** Access did not allow an album, so the copies are in the main library. */
  outsideAlbum: boolean;
};

/** Recorded as the asset id of a download, which has none. */
const DOWNLOADED = 'download';
const GONE = 'The compressed file is no longer on this device.';

/** What can be done with a finished job's files. */
export function createOutputs(
  { files, saver, sharer }: Services,
  state: StateStore,
  keeper: HistoryKeeper,
  housekeeping: Housekeeping,
) {
  const saving = inTurn();

  const record = (entries: Deliverable[], change: Partial<Output>) =>
    keeper.update((history) =>
      entries.reduce((next, { item }) => withOutputChange(next, item, change), history),
    );

  async function requireFile({ output }: Deliverable): Promise<StoredUri> {
    if ((await files.sizeOf(output.outputUri)) === null) throw new Failure('Unsupported', GONE);
    return output.outputUri;
  }

  async function addToGallery(gallery: Gallery, entries: Deliverable[], report: SaveReport) {
    for (const entry of entries) {
      const { savedAssetId, outputUri } = entry.output;
      try {
        const copy = savedAssetId ? await gallery.findCopy(savedAssetId, outputUri) : 'missing';
        if (copy === 'unknown') report.savedBefore.push(entry);
        if (copy !== 'missing') continue;
        const { albumName } = state.getState().preferences;
        const { assetId, inAlbum } = await gallery.save(await requireFile(entry), albumName);
        // Not awaited: the writes of a batch then merge, and `save` waits for the last.
        record([entry], { savedAssetId: assetId });
        report.saved.push({ ...entry, output: { ...entry.output, savedAssetId: assetId } });
        report.outsideAlbum ||= !inAlbum;
      } catch (error) {
        if (isFailure(error, 'NoAccess')) throw error;
        report.failed.push({
          item: entry.item,
          reason: reasonFor(error, 'It could not be saved.'),
        });
      }
    }
    await keeper.sync();
  }

  async function download(downloads: Downloads, entries: Deliverable[], report: SaveReport) {
    if (entries.every(({ output }) => output.savedAssetId)) {
      report.savedBefore.push(...entries);
      return;
    }
    await downloads.download(await Promise.all(entries.map(requireFile)));
    await record(entries, { savedAssetId: DOWNLOADED });
    report.saved.push(...entries);
  }

  /** The entries as they are by now, since an earlier save may have ended after the tap. */
  const current = (entries: Deliverable[]) =>
    entries
      .flatMap(({ item }) => findEntry(state.getState().history, item.id) ?? [])
      .filter(isShareable);

  const forgetSave = ({ item, output }: Deliverable) => ({
    item,
    output: { ...output, savedAssetId: null },
  });

  /** `again` saves whatever was saved before. Rejects with `NoAccess` if the gallery is closed. */
  const save = (tapped: Deliverable[], again = false): Promise<SaveReport> =>
    saving(async () => {
      const entries = again ? current(tapped).map(forgetSave) : current(tapped);
      const report: SaveReport = { saved: [], savedBefore: [], failed: [], outsideAlbum: false };
      if (saver.type === 'downloads') await download(saver, entries, report);
      else if (await saver.canSave()) await addToGallery(saver, entries, report);
      else throw new Failure('NoAccess');
      return report;
    });

  /** In a browser that cannot share, a download is the one way for a clean copy to get out. */
  async function share(entries: Deliverable[]): Promise<void> {
    const uris = await Promise.all(entries.map(requireFile));
    if (sharer) await sharer.share(uris);
    else if (saver.type === 'downloads') await saver.download(uris);
    await record(entries, { sharedAt: new Date().toISOString() });
  }

  /** Deletes the files. A job with none left leaves the history. Saved copies stay. */
  async function remove(from: JobRecord, entries: Deliverable[]): Promise<void> {
    const writing = keeper.update((history) => {
      const next = entries.reduce(
        (rest, { item }) => withOutputChange(rest, item, { outputUri: null }),
        history,
      );
      const isEmpty = !findRecord(next, from.job.id)?.entries.some(isShareable);
      return isEmpty ? withoutJob(next, from.job.id) : next;
    });
    await housekeeping.release(recordFileIds(from));
    if (!(await writing)) await keeper.sync();
  }

  return { save, share, remove };
}
