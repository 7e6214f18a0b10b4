import { GB, KB, MB } from '@/constants/units';
import { formatBytes } from '@/utils/format';

export type TargetUnit = 'MB' | 'KB';
/** What is in the field, and the unit chosen beside it. */
export type TargetEntry = { text: string; unit: TargetUnit };
export type TargetReading = { bytes: number; problem: null } | { bytes: null; problem: string };

const SCALES = { KB, MB, GB };
const TYPED_UNIT = /\s*([kmg])(?:b|bs|bytes?|ilobytes?|egs?|egabytes?|igs?|igabytes?)?\.?\s*$/i;
const DIGIT = /\p{Nd}/u;

/** Unicode lays each script's digits out in a row from zero to nine. */
function asciiDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return String((code - zero) % 10);
}

const plain = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\u066c'\u2019]/g, ' ');

/** A unit typed in the field wins over the one chosen beside it. */
export function unitOf({ text, unit }: TargetEntry): keyof typeof SCALES {
  const letter = TYPED_UNIT.exec(plain(text))?.[1];
  return letter ? (`${letter.toUpperCase()}B` as keyof typeof SCALES) : unit;
}

export const withoutUnit = (text: string): string => plain(text).replace(TYPED_UNIT, '');

/** "1,000" is a thousand in London and one in Berlin. So is "1.000", the other way round. */
function isAmbiguous(digits: string, unit: string): boolean {
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return false;
  // "1.215 MB" is plainly a decimal; nobody means a fraction of a KB to the byte.
  return digits.includes(',') || digits.endsWith('000') || unit === 'KB';
}

function toNumber(digits: string): number {
  if (/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(digits)) return Number(digits.replace(',', '.'));
  const grouped = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(digits);
  return grouped ? Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`) : NaN;
}

/** `source` is what the target must be smaller than, and how a sentence about it begins. */
export function readTarget(
  entry: TargetEntry,
  source: { bytes: number; subject: string },
): TargetReading {
  const refuse = (problem: string) => ({ bytes: null, problem });
  const unit = unitOf(entry);
  const digits = withoutUnit(entry.text).trim();
  if (digits === '') return refuse('Enter a size, or tap one below.');
  if (isAmbiguous(digits, unit)) {
    const [whole, decimal] = [digits.replace(/\D/, ''), toNumber(digits)];
    return refuse(`“${digits}” could mean ${whole} or ${decimal}. Write it without the separator.`);
  }
  const bytes = Math.round(toNumber(digits) * SCALES[unit]);
  if (Number.isNaN(bytes)) return refuse('Enter a number, such as 25 or 2.5.');
  if (bytes <= 0) return refuse('Enter a size greater than 0.');
  if (bytes < source.bytes) return { bytes, problem: null };
  return refuse(`${source.subject} ${formatBytes(source.bytes)}. Enter a smaller size.`);
}

/** The entry that reads back as exactly these bytes. */
export function entryFor(bytes: number): TargetEntry {
  const unit = bytes >= MB ? 'MB' : 'KB';
  const text = String(bytes / SCALES[unit]);
  return { text: isAmbiguous(text, unit) ? `${text}0` : text, unit };
}
