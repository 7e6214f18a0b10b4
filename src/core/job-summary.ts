import {
  countOf,
  formatBytes,
  formatBytesAgainst,
  formatSides,
  percentSaved,
} from '@/utils/format';

import type { Entry, JobRecord } from './history';
import type { Output } from './model';

export type Badge =
  | 'Target met'
  | 'Closest reachable'
  | 'Compressed'
  | 'Already optimised'
  | 'Already fits'
  | 'Failed';

export function badgeOf({ outcome, targetMet }: Output): Badge {
  if (outcome === 'failed') return 'Failed';
  if (outcome === 'no-gain') return 'Already optimised';
  if (outcome === 'already-fits') return 'Already fits';
  if (targetMet === null) return 'Compressed';
  return targetMet ? 'Target met' : 'Closest reachable';
}

export function titleOf({ entries }: JobRecord): string {
  const [only] = entries;
  return only && entries.length === 1 ? only.item.fileName : countOf(entries.length, 'photo');
}

/** Before and after, over the entries that have a file. No figure contradicts `targetBytes`. */
export function sizesOf(entries: Entry[], targetBytes: number | null) {
  let [before, after] = [0, 0];
  const outcomes = new Set<Output['outcome']>();
  for (const { item, output } of entries) {
    if (!output?.outputUri) continue;
    before += item.sourceBytes;
    after += output.outputBytes;
    outcomes.add(output.outcome);
  }
  const [from, to] = [formatBytes(before), formatBytesAgainst(after, targetBytes)];
  const gained = outcomes.has('smaller');
  const changed = gained || (outcomes.has('already-fits') && from !== to);
  return {
    afterBytes: after,
    text: changed ? `${from} → ${to}` : formatBytesAgainst(before, targetBytes),
    percentSaved: gained ? percentSaved(before, after) : 0,
  };
}

/** "87% saved · 1920×1080 → 1280×720". */
export function changeOf(entry: Entry): string {
  const { item, output } = entry;
  if (item.kind === 'unreadable' || !output) return '';
  const { percentSaved } = sizesOf([entry], null);
  const [before, after] = [formatSides(item), formatSides(output)];
  if (output.outcome === 'no-gain') {
    return `${after} · ${formatBytes(output.outputBytes)} as sent, without location`;
  }
  if (percentSaved === 0 && before === after) return before;
  return `${percentSaved}% saved · ${before}\u00a0→\u00a0${after}`;
}

/** The target that each of the job's files is held to, if there is one. */
export const itemTargetOf = ({ settings, entries }: JobRecord): number | null =>
  entries.length === 1 || settings.targetScope === 'each' ? settings.targetBytes : null;

/** The target that the job's total is held to, if it has one. */
export const totalTargetOf = ({ settings, entries }: JobRecord): number | null =>
  entries.length === 1 || settings.targetScope === 'together' ? settings.targetBytes : null;
