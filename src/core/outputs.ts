import { Failure, isFailure, reasonFor } from './errors';
import { findRecord, withOutputChange, withoutJob, type Entry, type JobRecord } from './history';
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
  /** Left alone, since the copy from an earlier save is still there. */
  alreadySaved: Deliverable[];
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
        if (savedAssetId && (await gallery.findCopy(savedAssetId, outputUri)) !== 'missing') {
          report.alreadySaved.push(entry);
          continue;
        }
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
    await downloads.download(await Promise.all(entries.map(requireFile)));
    await record(entries, { savedAssetId: DOWNLOADED });
    report.saved.push(...entries);
  }

  /** Rejects with `NoAccess` when the gallery is closed to the app. */
  async function save(entries: Deliverable[]): Promise<SaveReport> {
    const report: SaveReport = { saved: [], alreadySaved: [], failed: [], outsideAlbum: false };
    if (saver.type === 'downloads') await download(saver, entries, report);
    else if (await saver.canSave()) await addToGallery(saver, entries, report);
    else throw new Failure('NoAccess');
    return report;
  }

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
