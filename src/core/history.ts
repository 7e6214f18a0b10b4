import * as v from 'valibot';

import {
  compressionSettings,
  job,
  mediaItem,
  output,
  type CompressionSettings,
  type Job,
  type MediaItem,
  type Output,
} from './model';

/** `output` is null until the job has ended, and stays so if it was cancelled. */
export type Entry = { item: MediaItem; output: Output | null };
export type JobRecord = { job: Job; settings: CompressionSettings; entries: Entry[] };
/** Newest first. */
export type History = readonly JobRecord[];

const stored = v.object({
  version: v.literal(1),
  jobs: v.array(job),
  settings: v.array(compressionSettings),
  items: v.array(mediaItem),
  outputs: v.array(output),
});

function lookUp<Row>(rows: Row[], keyOf: (row: Row) => string) {
  const byKey = new Map(rows.map((row) => [keyOf(row), row]));
  return (key: string) => byKey.get(key) ?? null;
}

function required<Row>(row: Row | null): Row {
  if (row === null) throw new Error('The history refers to a record that it does not hold.');
  return row;
}

/** Throws unless the text is a whole history in a version that this release knows. */
export function parseHistory(text: string): History {
  const file = v.parse(stored, JSON.parse(text));
  const settingsBy = lookUp(file.settings, ({ id }) => id);
  const itemBy = lookUp(file.items, ({ id }) => id);
  const outputFor = lookUp(file.outputs, ({ itemId }) => itemId);
  return file.jobs.map((row) => ({
    job: row,
    settings: required(settingsBy(row.settingsId)),
    entries: row.itemIds.map((id) => ({ item: required(itemBy(id)), output: outputFor(id) })),
  }));
}

/** JSON writes NaN as null, and one such figure would make the whole file unreadable. */
const finite = (_key: string, value: unknown) =>
  typeof value === 'number' && !Number.isFinite(value) ? 0 : value;

export function serialiseHistory(history: History): string {
  const entries = history.flatMap((record) => record.entries);
  return JSON.stringify(
    {
      version: 1,
      jobs: history.map((record) => record.job),
      settings: history.map((record) => record.settings),
      items: entries.map((entry) => entry.item),
      outputs: entries.flatMap((entry) => entry.output ?? []),
    } satisfies v.InferOutput<typeof stored>,
    finite,
  );
}

export const findRecord = (history: History, jobId: string): JobRecord | undefined =>
  history.find((record) => record.job.id === jobId);

export const recordWithItem = (history: History, itemId: string): JobRecord | undefined =>
  history.find(({ job: { itemIds } }) => itemIds.includes(itemId));

export const findEntry = (history: History, itemId: string): Entry | undefined =>
  recordWithItem(history, itemId)?.entries.find(({ item }) => item.id === itemId);

export const hasResult = ({ job: { status } }: JobRecord): boolean =>
  status === 'done' || status === 'failed';

/** Replaces the job's record, or adds it as the newest. */
export function withRecord(history: History, record: JobRecord): History {
  return findRecord(history, record.job.id)
    ? history.map((old) => (old.job.id === record.job.id ? record : old))
    : [record, ...history];
}

export const withoutJob = (history: History, jobId: string): History =>
  history.filter((record) => record.job.id !== jobId);

export function withOutputChange(
  history: History,
  item: MediaItem,
  change: Partial<Output>,
): History {
  const record = findRecord(history, item.jobId);
  if (!record) return history;
  const entries = record.entries.map((entry) =>
    entry.item.id === item.id && entry.output
      ? { ...entry, output: { ...entry.output, ...change } }
      : entry,
  );
  return withRecord(history, { ...record, entries });
}
