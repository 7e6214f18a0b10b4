import { Failure, fileIsGone, reasonFor, standardMessages } from './errors';
import type { JobRecord } from './history';
import { sourceFileIds, type Housekeeping } from './housekeeping';
import type { Choices, MediaKind, Source, SourceFile } from './model';
import type { PickedFile, Services } from './ports';
import type { Draft, StateStore } from './state';
import { idOf } from './stored-uri';

const sourceFileOf = (file: PickedFile): SourceFile => ({
  sourceUri: file.uri,
  sourceAssetId: file.assetId,
  fileName: file.fileName,
  sourceBytes: file.bytes,
});

export type Drafts = ReturnType<typeof createDrafts>;

/** Turns picked files, or an earlier job, into what a settings screen shows. */
export function createDrafts(services: Services, state: StateStore, housekeeping: Housekeeping) {
  const { compressor, files, picker } = services;

  async function readVideo(file: PickedFile): Promise<Source> {
    const facts = await compressor.probeVideo(file, { withContent: true });
    const { maxVideoDurationMin } = state.getState().limits;
    // To the second, as the length is shown: a one-hour recording runs a frame or two over.
    if (Math.round(facts.durationMs / 1000) > maxVideoDurationMin * 60) {
      throw new Failure(
        'Unsupported',
        `This video is longer than ${maxVideoDurationMin} minutes, the most that Snug takes. Trim it first.`,
      );
    }
    return { ...sourceFileOf(file), ...facts };
  }

  async function readPhoto(file: PickedFile): Promise<Source> {
    const facts = await compressor.probePhoto(file).catch((error) => ({
      kind: 'unreadable' as const,
      reason: reasonFor(error, standardMessages.Unsupported),
    }));
    return { ...sourceFileOf(file), ...facts };
  }

  async function readAll(kind: MediaKind, picked: PickedFile[]): Promise<Source[]> {
    if (kind === 'video') return Promise.all(picked.map(readVideo));
    const limit = state.getState().limits.maxPhotosPerBatch;
    if (picked.length > limit) {
      throw new Failure(
        'Unsupported',
        `You chose ${picked.length} photos. Snug takes up to ${limit} at once, so choose fewer.`,
      );
    }
    const sources = await Promise.all(picked.map(readPhoto));
    const [first] = sources;
    if (first?.kind === 'unreadable' && sources.every((source) => source.kind === 'unreadable')) {
      const others = sources.length > 1 ? `None of these could be used. ${first.fileName}: ` : '';
      throw new Failure('Unsupported', others + first.reason);
    }
    return sources;
  }

  async function setDraft(draft: Draft | null): Promise<void> {
    const previous = state.getState().draft;
    state.setState({ draft });
    if (previous) await housekeeping.release(previous.sources.flatMap(sourceFileIds));
  }

  /** Resolves to whether a draft opened. A refusal is left in `pickProblem`. */
  async function open(
    kind: MediaKind,
    choose: () => Promise<PickedFile[]>,
    choices: Choices | null = null,
  ): Promise<boolean> {
    if (state.getState().picking) return false;
    state.setState({ picking: kind, pickProblem: null });
    let picked: PickedFile[] = [];
    try {
      picked = await choose();
      if (picked.length === 0) return false;
      await setDraft({ kind, sources: await readAll(kind, picked), choices });
      return true;
    } catch (error) {
      await housekeeping.remove(picked.map(({ uri }) => idOf(uri)));
      state.setState({ pickProblem: reasonFor(error, standardMessages.Unsupported) });
      return false;
    } finally {
      state.setState({ picking: null });
    }
  }

  function pick(kind: MediaKind, choices?: Choices): Promise<boolean> {
    const { limits, preferences } = state.getState();
    const limit = kind === 'video' ? 1 : limits.maxPhotosPerBatch;
    return open(
      kind,
      () => picker.pick(kind, { limit, needAssetIds: preferences.replaceOriginal }),
      choices,
    );
  }

  const pickBundledVideo = (asset: number, fileName: string): Promise<boolean> =>
    open('video', async () => [await picker.pickBundled(asset, fileName)]);

  /** Opens an earlier job's sources and choices again. Null if the originals are all gone. */
  async function reopen({ job, settings, entries }: JobRecord): Promise<Draft | null> {
    const sources = await Promise.all(
      entries.map(async ({ item }): Promise<Source> => {
        if ((await files.sizeOf(item.sourceUri)) !== null) return item;
        const { sourceUri, sourceAssetId, fileName, sourceBytes } = item;
        const reason = fileIsGone().message;
        return { sourceUri, sourceAssetId, fileName, sourceBytes, kind: 'unreadable', reason };
      }),
    );
    if (sources.every((source) => source.kind === 'unreadable')) return null;
    const draft = { kind: job.kind, sources, choices: settings };
    await setDraft(draft);
    return draft;
  }

  return {
    pick,
    pickBundledVideo,
    reopen,
    close: () => setDraft(null),
    forgetProblem: () => state.setState({ pickProblem: null }),
  };
}
