import { GB, KB, MB } from '@/constants/units';

const UNITS = [
  ['GB', GB],
  ['MB', MB],
  ['KB', KB],
] as const;

/** Three significant digits: "27.7 MB", "410 KB". */
export function formatBytes(bytes: number, digits = 3): string {
  const rounded = Number(bytes.toPrecision(digits));
  const [unit, scale] = UNITS.find(([, size]) => rounded >= size) ?? ['bytes', 1];
  return `${Number((rounded / scale).toPrecision(digits))} ${unit}`;
}

/** With as many digits as it takes for the figure to stay on its side of `limitBytes`. */
export function formatBytesAgainst(bytes: number, limitBytes: number | null): string {
  let digits = 3;
  const misleads = () =>
    limitBytes !== null && Number(bytes.toPrecision(digits)) > limitBytes !== bytes > limitBytes;
  while (misleads()) digits++;
  return formatBytes(bytes, digits);
}

/** "0:07", "12:30", "1:02:03". */
export function formatDuration(durationMs: number): string {
  const total = Math.round(durationMs / 1000);
  const pad = (value: number) => String(value).padStart(2, '0');
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(total % 60)}`;
}

export const formatSides = ({ width, height }: { width: number; height: number }): string =>
  `${width}×${height}`;

/** Never 100, since something is left, and never 0 where something was saved. */
export function percentSaved(beforeBytes: number, afterBytes: number): number {
  if (afterBytes >= beforeBytes) return 0;
  return Math.min(99, Math.max(1, Math.round((1 - afterBytes / beforeBytes) * 100)));
}

export const countOf = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "Today", "Yesterday", "2 Jan", "2 Jan 2025". */
export function formatDay(date: Date, now = new Date()): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return 'Today';
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year });
}

/** Coarse on purpose: a finer figure would only flicker. */
export function formatTimeLeft(ms: number): string {
  if (ms < 5_000) return 'A few seconds left.';
  if (ms <= 55_000) return `About ${Math.ceil(ms / 5_000) * 5} seconds left.`;
  return `About ${countOf(Math.round(ms / 60_000), 'minute')} left.`;
}

/** "a, b and c". */
export const formatList = (words: string[]): string =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and ');
