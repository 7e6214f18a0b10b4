import { formatBytes } from '@/utils/format';

import { Failure, reasonFor, standardMessages, stopIfAborted } from './errors';
import { withoutJob, withRecord, type JobRecord } from './history';
import type { HistoryKeeper } from './history-keeper';
import { recordFileIds, type Housekeeping } from './housekeeping';
import { createProgressReporter } from './job-progress';
import { cancelledRecord, endedRecord, failedRecord, newRecord } from './job-records';
import { photosOf, type Choices, type MediaItem, type Source } from './model';
import { photoSpaceBytes } from './photo-plan';
import type { Services } from './ports';
import type { ShrinkContext, Shrunk } from './shrink';
import { shrinkPhotos } from './shrink-photos';
import { shrinkVideo } from './shrink-video';
import type { Draft, Run, StateStore } from './state';
import { checkStorage, neededBytes } from './storage-check';
import { planVideo } from './video-plan';
import { openWorkspace } from './workspace';

const FAILED = 'This could not be compressed. Try again, or try other settings.';

/** Runs one job at a time, and records how it ended. */
export function createJobRunner(
  services: Services,
  state: StateStore,
  keeper: HistoryKeeper,
  housekeeping: Housekeeping,
) {
  let controller: AbortController | null = null;

  async function requireStorage(sources: Source[], choices: Choices) {
    const [first] = sources;
    const { videoAbilities } = services.compressor;
    const estimate =
      first?.kind === 'video'
        ? planVideo(first, choices, videoAbilities, state.getState().limits).estimatedBytes
        : photoSpaceBytes(photosOf(sources), choices);
    const free = await services.files.freeBytes();
    if (checkStorage(estimate, free) !== 'short') return;
    const figures = `${formatBytes(neededBytes(estimate))}, and ${formatBytes(free)} is free`;
    throw new Failure('NoSpace', `Not enough storage. This needs ${figures}.`);
  }

  async function shrink({ entries, settings }: JobRecord, context: ShrinkContext) {
    const report = createProgressReporter(state, state.getState().run as Run);
    const items = entries.map(({ item }) => item);
    const [first] = items;
    if (first?.kind === 'video') {
      const result = await shrinkVideo(first, settings, context, (...progress) =>
        report(0, ...progress),
      );
      return () => result;
    }
    const photos = photosOf(items);
    const results = await shrinkPhotos(photos, settings, context, (index, fraction) =>
      report(
        items.findIndex((item) => item === photos[index]),
        fraction,
      ),
    );
    return (item: MediaItem): Shrunk =>
      item.kind === 'unreadable'
        ? { outcome: 'failed', reason: item.reason }
        : (results[photos.findIndex(({ id }) => id === item.id)] as Shrunk);
  }

  async function work(record: JobRecord, own: AbortController, replacesJobId?: string) {
    const items = record.entries.map(({ item }) => item);
    const workspace = openWorkspace(services, items, state.getState().limits, own.signal);
    let interrupted = false;
    const stopWatching = services.lifecycle.onBackground(() => {
      if (record.job.kind !== 'video' || own.signal.aborted) return;
      interrupted = true;
      own.abort();
    });

    let ended: JobRecord;
    try {
      const resultFor = await shrink(record, workspace.context);
      // A cancel that came as the last encode finished still counts.
      if (!interrupted) stopIfAborted(own.signal);
      ended = endedRecord(record, resultFor);
    } catch (error) {
      if (interrupted) ended = failedRecord(record, standardMessages.Interrupted);
      else if (own.signal.aborted) ended = cancelledRecord(record);
      else ended = failedRecord(record, reasonFor(error, FAILED));
    }
    stopWatching();

    const { status } = ended.job;
    const kept = new Set(recordFileIds(ended));
    // First, since on a full disk the history can be written only once these are gone.
    await housekeeping.remove(workspace.fileIds().filter((id) => !kept.has(id)));
    await keeper.update((history) =>
      withRecord(
        replacesJobId && status !== 'cancelled' ? withoutJob(history, replacesJobId) : history,
        ended,
      ),
    );
    if (status === 'cancelled') await housekeeping.release([...kept]);
    controller = null;
    state.setState(({ run }) => ({ run: run && { ...run, status } }));
    // A failed job has nothing to compare, and may have failed for want of room.
    const comparable = status === 'done' ? items : [];
    // Without the copies only Compare is lost, and it says so.
    if (status !== 'cancelled') await housekeeping.keepSources(comparable).catch(() => {});
    return ended;
  }

  /**
   * Resolves once the job is under way, or to null if one already is. Rejects with `NoSpace`
   * before anything is written. A retry names the failed job that it replaces.
   */
  async function start(draft: Draft, choices: Choices, replacesJobId?: string) {
    if (controller) return null;
    const own = (controller = new AbortController());
    await requireStorage(draft.sources, choices).catch((error) => {
      controller = null;
      throw error;
    });

    const record = newRecord(draft, choices, services.newId);
    keeper.update((history) => withRecord(history, record));
    state.setState({
      run: {
        jobId: record.job.id,
        status: 'running',
        sources: draft.sources,
        fractions: draft.sources.map((source) => (source.kind === 'unreadable' ? 1 : 0)),
        attempt: 1,
        remainingMs: null,
      },
    });
    const ended = work(record, own, replacesJobId);
    // The engine gets its first task before the caller draws a new screen.
    await new Promise((resolve) => setTimeout(resolve));
    return { ended };
  }

  return { start, cancel: () => controller?.abort() };
}
