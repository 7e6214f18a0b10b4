import { MB } from '@/constants/units';
import { sum } from '@/utils/statistics';

import { Failure } from './errors';
import type { JobRecord } from './history';
import type { HistoryKeeper } from './history-keeper';
import type { SourceFile } from './model';
import type { Services } from './ports';
import type { StateStore } from './state';
import { idOf, thumbnailUriFor } from './stored-uri';

/** Copies of originals are kept for Compare and Try other settings, newest first, up to this. */
const SOURCE_COPIES_CAP_BYTES = 500 * MB;
/** A copy is a convenience, and must leave room for the history and the next job. */
const COPIES_SHARE_OF_FREE = 0.5;

export const sourceFileIds = ({ sourceUri }: Pick<SourceFile, 'sourceUri'>): string[] =>
  [sourceUri, thumbnailUriFor(sourceUri)].map(idOf);

export const recordFileIds = ({ entries }: JobRecord): string[] =>
  entries.flatMap(({ item, output }) => [
    ...sourceFileIds(item),
    ...(output?.outputUri ? [idOf(output.outputUri)] : []),
  ]);

export type Housekeeping = ReturnType<typeof createHousekeeping>;

/** Every stored file belongs to a job or to the open draft, and goes with the last that has it. */
export function createHousekeeping(services: Services, state: StateStore, keeper: HistoryKeeper) {
  const { files, historyFile, lifecycle } = services;

  const owners = () => state.getState().history.filter(({ job }) => job.status !== 'cancelled');
  const draftSources = () => state.getState().draft?.sources ?? [];

  /** A file that will not go now is swept at a later launch. */
  async function remove(ids: Iterable<string>): Promise<void> {
    await Promise.allSettled([...ids].map((id) => files.remove(id)));
  }

  /** Deletes those of the files that nothing owns any more. */
  function release(ids: string[]): Promise<void> {
    const owned = new Set([
      ...owners().flatMap(recordFileIds),
      ...draftSources().flatMap(sourceFileIds),
    ]);
    return remove(ids.filter((id) => !owned.has(id)));
  }

  /** Drops copies of originals past the cap. The newest job's and those in use always stay. */
  function evictSources(storedIds: string[]): Promise<void> {
    const stored = new Set(storedIds);
    const kept = new Set(draftSources().map(({ sourceUri }) => idOf(sourceUri)));
    const counted = new Set<string>();
    let bytes = 0;
    for (const [index, { job, entries }] of owners().entries()) {
      for (const { item } of entries) {
        const id = idOf(item.sourceUri);
        if (stored.has(id) && !counted.has(id)) bytes += item.sourceBytes;
        counted.add(id);
        if (index === 0 || job.status === 'running' || bytes <= SOURCE_COPIES_CAP_BYTES) {
          kept.add(id);
        }
      }
    }
    return remove([...counted].filter((id) => stored.has(id) && !kept.has(id)));
  }

  /** Makes originals outlast this run of the app, within the cap and the room to spare. */
  async function keepSources(sources: SourceFile[]): Promise<void> {
    await evictSources(await files.ids());
    const bytes = sum(sources.map(({ sourceBytes }) => sourceBytes));
    const spareBytes = (await files.freeBytes()) * COPIES_SHARE_OF_FREE;
    if (bytes > Math.min(SOURCE_COPIES_CAP_BYTES, spareBytes)) return;
    for (const source of sources) await files.retain(source.sourceUri);
  }

  /** For launch, once the history has been read and while no other copy of the app is open. */
  async function sweep(): Promise<void> {
    // A history that was set aside may own any file.
    const ids = (await historyFile.hasSetAside()) ? [] : await files.ids();
    await Promise.allSettled([files.clearScratch(), release(ids), evictSources(ids)]);
  }

  async function clearHistory(): Promise<void> {
    // The file may hold jobs that were out of reach until now.
    await keeper.sync();
    const ended = state.getState().history.filter(({ job }) => job.status !== 'running');
    const endedIds = new Set(ended.map(({ job }) => job.id));
    const writing = keeper.update((history) => history.filter(({ job }) => !endedIds.has(job.id)));
    await release(ended.flatMap(recordFileIds));
    // On a full disk the write can succeed only now that the files are gone.
    await writing;
    if (!(await keeper.sync())) {
      throw new Failure(
        'Unsupported',
        'The history could not be cleared. Restart Snug and try again.',
      );
    }
    await historyFile.deleteSetAside();
    state.setState({ historySetAside: false });
    if (!(await lifecycle.isAlone())) return;
    const { run, picking } = state.getState();
    if (run?.status !== 'running' && !picking) await sweep();
  }

  return { remove, release, keepSources, sweep, clearHistory };
}
