import { statSync } from 'node:fs';
import path from 'node:path';

import type { Made } from './runner';

/** The figures fill the table's columns of the same names. No faults is a pass. */
export type Verdict = { figures: Record<string, string>; faults: string[] };

export const faultsAmong = (findings: (string | false | null | undefined)[]): string[] =>
  findings.filter((finding): finding is string => Boolean(finding));

/** What holds for any output: its name, and that its badge is true. */
export function fileFaults(source: string, { file, outcome }: Made, extension: RegExp) {
  const { name, ext } = path.parse(file);
  const wanted = `${path.parse(source).name}-small`;
  return [
    (name.normalize() !== wanted.normalize() || !extension.test(ext)) && `named ${name}${ext}`,
    outcome === 'smaller' && statSync(file).size >= statSync(source).size && 'not smaller',
  ];
}
