import type { JobRecord } from './history';
import type { Choices, MediaItem, Output } from './model';
import type { Shrunk } from './shrink';
import type { Draft } from './state';

export function newRecord(
  { kind, sources }: Draft,
  choices: Choices,
  newId: () => string,
): JobRecord {
  const jobId = newId();
  const settings = { ...choices, id: newId() };
  const items = sources.map((source): MediaItem => ({ ...source, id: newId(), jobId }));
  return {
    job: {
      id: jobId,
      kind,
      createdAt: new Date().toISOString(),
      status: 'running',
      settingsId: settings.id,
      itemIds: items.map(({ id }) => id),
    },
    settings,
    entries: items.map((item) => ({ item, output: null })),
  };
}

function outputOf(item: MediaItem, result: Shrunk): Output {
  const blank = {
    id: `${item.id}-output`,
    itemId: item.id,
    outputUri: null,
    outputBytes: 0,
    width: 0,
    height: 0,
    estimatedBytes: 0,
    targetMet: null,
    attempts: 0,
    savedAssetId: null,
    sharedAt: null,
    error: null,
    note: null,
  };
  if (result.outcome === 'failed') return { ...blank, outcome: 'failed', error: result.reason };
  const { outcome, file, estimatedBytes, targetMet, attempts, note } = result;
  const { uri: outputUri, bytes: outputBytes, width, height } = file;
  const measured = { outputUri, outputBytes, width, height };
  return { ...blank, ...measured, outcome, estimatedBytes, targetMet, attempts, note };
}

/** A job is done when anything came of it. */
export function endedRecord(record: JobRecord, resultFor: (item: MediaItem) => Shrunk): JobRecord {
  const entries = record.entries.map(({ item }) => ({
    item,
    output: outputOf(item, resultFor(item)),
  }));
  const status = entries.some(({ output }) => output.outputUri) ? 'done' : 'failed';
  return { ...record, job: { ...record.job, status }, entries };
}

export const failedRecord = (record: JobRecord, reason: string): JobRecord =>
  endedRecord(record, () => ({ outcome: 'failed', reason }));

export const cancelledRecord = (record: JobRecord): JobRecord => ({
  ...record,
  job: { ...record.job, status: 'cancelled' },
});
