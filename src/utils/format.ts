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
