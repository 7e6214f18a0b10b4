import { countOf, formatBytes, formatBytesAgainst, percentSaved } from '@/utils/format';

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

/** The target that the job's total is held to, if it has one. */
export const totalTargetOf = ({ settings, entries }: JobRecord): number | null =>
  entries.length === 1 || settings.targetScope === 'together' ? settings.targetBytes : null;
