import { sum } from '@/utils/statistics';

import { Failure, isFailure, reasonFor, stopIfAborted } from './errors';
import type { Choices, PhotoSource } from './model';
import { equalShare, shareOut } from './photo-budget';
import { shrinkPhoto } from './photo-outcome';
import { targetOf } from './photo-plan';
import type { ShrinkContext, Shrunk } from './shrink';
import type { StoredUri } from './stored-uri';

/** A shared target counts as used up from this share of it. */
const WELL_USED = 0.9;
/** A photo this far under its share had no use for more. */
const SATISFIED = 0.85;
const MAX_CORRECTIONS = 2;
/** Decoded, this is 400 MB: three 33 MP photos, or two of 50 MP. */
const MAX_PIXELS_AT_ONCE = 102_000_000;

type Entry = { source: PhotoSource; index: number; shareBytes: number; result: Shrunk };

const bytesOf = ({ result }: Entry) => (result.outcome === 'failed' ? 0 : result.file.bytes);
const totalOf = (entries: Entry[]) => sum(entries.map(bytesOf));

const sharedTargetOf = (choices: Choices) =>
  choices.targetScope === 'together' ? targetOf(choices) : null;

/** Runs the task on `lanes` items at a time. After a rejection, waits for those under way. */
async function inLanes<Item>(items: Item[], lanes: number, task: (item: Item) => Promise<void>) {
  const queue = [...items];
  const errors: unknown[] = [];
  async function lane() {
    for (let item; errors.length === 0 && (item = queue.shift());) {
      await task(item).catch((error) => errors.push(error));
    }
  }
  await Promise.all(Array.from({ length: lanes }, lane));
  if (errors.length > 0) throw errors[0];
}

/** The photos that can bring the total back between 90% and 100% of the target, if it is not. */
function adjustable(entries: Entry[], totalBytes: number): Entry[] {
  const usedBytes = totalOf(entries);
  const made = entries.filter(({ result }) => result.outcome !== 'failed');
  if (usedBytes > totalBytes) return made.filter((entry) => bytesOf(entry) <= entry.shareBytes);
  if (usedBytes >= totalBytes * WELL_USED) return [];
  return made.filter(
    (entry) =>
      entry.result.outcome !== 'already-fits' && bytesOf(entry) >= entry.shareBytes * SATISFIED,
  );
}

/** One result per source, in order. Only `Cancelled` and `NoSpace` end the whole batch. */
export async function shrinkPhotos(
  sources: PhotoSource[],
  choices: Choices,
  context: ShrinkContext,
  onProgress: (index: number, fraction: number) => void,
): Promise<Shrunk[]> {
  const { compressor, signal } = context;
  const mostPixels = Math.max(...sources.map(({ width, height }) => width * height));
  const affordable = Math.max(1, Math.floor(MAX_PIXELS_AT_ONCE / mostPixels));
  const lanes = Math.min(compressor.photoAbilities.parallel, affordable);

  // Losers are deleted alongside the next encode, so that no engine waits for a disk.
  const deletions: Promise<unknown>[] = [];
  const discard = async (uri: StoredUri) =>
    void deletions.push(context.discard(uri).catch(() => {}));

  async function shrink({ source, index }: Entry, targetBytes: number | null, isRedo: boolean) {
    // How many attempts a search needs is not known, so each one covers half of what is left.
    const onAttempt = (count: number) => isRedo || onProgress(index, 1 - 0.9 * 0.5 ** count);
    try {
      stopIfAborted(signal);
      onAttempt(0);
      return await shrinkPhoto(source, choices, targetBytes, { ...context, discard }, onAttempt);
    } catch (error) {
      if (isFailure(error, 'Cancelled') || isFailure(error, 'NoSpace')) throw error;
      const reason = reasonFor(error, 'This photo could not be compressed.');
      return { outcome: 'failed', reason } as const;
    } finally {
      compressor.releasePhoto(source);
    }
  }

  async function pass(batch: Entry[], totalBytes: number | null) {
    const sharers = batch.map(({ source }) => source);
    const claimFor = totalBytes === null ? null : shareOut(sharers, totalBytes);
    await inLanes(batch, lanes, async (entry) => {
      const claim = claimFor?.(entry.source);
      const earlier = entry.result.outcome === 'failed' ? null : entry.result;
      const result = await shrink(entry, claim?.shareBytes ?? targetOf(choices), earlier !== null);
      if (!earlier || result.outcome !== 'failed') {
        Object.assign(entry, { result, shareBytes: claim?.shareBytes ?? 0 });
      }
      if (earlier && result.outcome !== 'failed') {
        result.attempts += earlier.attempts;
        await discard(earlier.file.uri);
      }
      claim?.settle(bytesOf(entry));
      onProgress(entry.index, 1);
    }).finally(() => Promise.all(deletions));
    stopIfAborted(signal);
  }

  const entries = sources.map((source, index): Entry => ({
    source,
    index,
    shareBytes: 0,
    result: { outcome: 'failed', reason: '' },
  }));
  const totalBytes = sharedTargetOf(choices);
  await pass(entries, totalBytes);
  if (totalBytes === null) return entries.map(({ result }) => result);

  // What the last photos leave over, or overspend, can only be settled with those already done.
  for (let round = 0; round < MAX_CORRECTIONS; round++) {
    const redo = adjustable(entries, totalBytes);
    await pass(redo, totalBytes - totalOf(entries) + totalOf(redo));
  }
  const targetMet = totalOf(entries) <= totalBytes;
  return entries.map(({ result }) =>
    result.outcome === 'failed' ? result : { ...result, targetMet },
  );
}

/**
 * The first photo's result, from a real trial. The engine keeps that photo decoded for the next
 * trial, so the caller releases it when done, and deletes the files.
 */
export async function estimatePhoto(
  sources: PhotoSource[],
  choices: Choices,
  context: ShrinkContext,
): Promise<{ bytes: number; width: number; height: number }> {
  const [first] = sources;
  if (!first) throw new Failure('Unsupported', 'None of these photos can be read.');
  const totalBytes = sharedTargetOf(choices);
  const targetBytes = totalBytes === null ? targetOf(choices) : equalShare(sources, totalBytes);
  const { bytes, width, height } = (await shrinkPhoto(first, choices, targetBytes, context)).file;
  return { bytes, width, height };
}
