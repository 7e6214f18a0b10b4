import { createDrafts } from './drafts';
import { standardMessages } from './errors';
import { createHistoryKeeper } from './history-keeper';
import { createHousekeeping } from './housekeeping';
import { failedRecord } from './job-records';
import { createJobRunner } from './job-runner';
import type { Choices, PhotoSource } from './model';
import { createOutputs } from './outputs';
import type { Services } from './ports';
import { loadLimits, loadPreferences, storePreferences, type Preferences } from './preferences';
import { estimatePhoto } from './shrink-photos';
import { createState } from './state';
import { createThumbnails } from './thumbnails';
import { openWorkspace } from './workspace';

export type Snug = Awaited<ReturnType<typeof launchSnug>>;

/** The whole app below its screens. Resolves once Home can be shown. */
export async function launchSnug(services: Services) {
  const state = createState();
  const keeper = createHistoryKeeper(services.historyFile, state);
  const housekeeping = createHousekeeping(services, state, keeper);

  const [preferences, limits, historyWasRead] = await Promise.all([
    loadPreferences(services.keyValues),
    loadLimits(services.keyValues),
    keeper.sync(),
  ]);
  state.setState({ preferences, limits });

  /** Ends what a kill left running and sweeps strays, unless another tab may own them. */
  async function recover() {
    if (!(await services.lifecycle.isAlone()) || !historyWasRead) return;
    const left = state.getState().history.filter(({ job }) => job.status === 'running');
    const ids = new Set(left.map(({ job }) => job.id));
    if (ids.size > 0) {
      await keeper.update((history) =>
        history.map((record) =>
          ids.has(record.job.id) ? failedRecord(record, standardMessages.Interrupted) : record,
        ),
      );
    }
    await housekeeping.sweep();
  }
  // What cannot be tidied now is tidied at the next launch.
  await recover().catch(() => {});

  async function setPreferences(change: Partial<Preferences>): Promise<void> {
    const previous = state.getState().preferences;
    const next = { ...previous, ...change };
    state.setState({ preferences: next });
    await storePreferences(services.keyValues, next).catch((error) => {
      state.setState({ preferences: previous });
      throw error;
    });
  }

  /** The first photo's size by a trial encode, which leaves no file. */
  async function tryFirstPhoto(photos: PhotoSource[], choices: Choices, signal: AbortSignal) {
    const workspace = openWorkspace(services, photos, limits, signal);
    try {
      return await estimatePhoto(photos, choices, workspace.context);
    } finally {
      await housekeeping.remove(workspace.fileIds());
    }
  }

  return {
    services,
    state,
    drafts: createDrafts(services, state, housekeeping),
    jobs: createJobRunner(services, state, keeper, housekeeping),
    outputs: createOutputs(services, state, keeper, housekeeping),
    openThumbnail: createThumbnails(services, housekeeping),
    clearHistory: housekeeping.clearHistory,
    setPreferences,
    tryFirstPhoto,
  };
}
