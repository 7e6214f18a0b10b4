import { readFileSync } from 'node:fs';

import { run } from '../../e2e/support/ffmpeg';

/** Every tag that exiftool finds, embedded files and timed tracks included, as `[name, value]`. */
export type Tags = [string, string][];

const PLACE_TAG = /^GPS(Latitude|Longitude|Coordinates|Position)$|^Location(Information|Name)?$/;
const ISO_6709 = /[+-]\d{2}\.\d{3,}[+-]\d{3}\.\d{3,}/;

export function readTags(file: string): Tags {
  const { out } = run('exiftool', ['-json', '-extractEmbedded', '-G4', '-a', '-m', file]);
  return Object.entries(JSON.parse(out.toString())[0]).map(([key, value]) => [
    key.slice(key.lastIndexOf(':') + 1),
    String(value),
  ]);
}

export const valuesOf = (tags: Tags, name: RegExp): string[] =>
  tags.filter(([key, value]) => name.test(key) && value).map(([, value]) => value);

/** The bytes are searched too: a tag that was only unlinked is still in the file. */
export function locationFault(file: string, tags: Tags): string | false {
  const found = valuesOf(tags, PLACE_TAG).length || ISO_6709.test(readFileSync(file, 'latin1'));
  return Boolean(found) && 'location kept';
}

/** A time without a zone is read as UTC, which QuickTime's are, and EXIF's compare as written. */
function instants(tags: Tags, name: RegExp): number[] {
  return valuesOf(tags, name)
    .map((text) => text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T').replace(/\.\d+/, ''))
    .filter((text) => text.includes('T'))
    .map((text) => Date.parse(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`))
    .filter((ms) => ms > 0);
}

export function dateFault(source: Tags, output: Tags, name: RegExp): string | false {
  const [wanted, found] = [instants(source, name), instants(output, name)];
  return wanted.length > 0 && !wanted.some((ms) => found.includes(ms)) && 'capture date lost';
}
