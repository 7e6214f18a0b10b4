import type { ReadableBytes } from '../bytes';
import { boxesAt, latin1, type Box, type Mp4Index } from './mp4-boxes';

/** Names of tags and keys, then of the telemetry tracks that action cameras and drones write. */
export const LOCATION_NAMES = /©xyz|loci|location|gps|gpmf|gpmd|camm|djmd|rtmd|tx3g/i;

const TAG_PATHS = ['udta', 'meta', 'uuid', 'gps ', 'trak/udta', 'trak/meta', 'trak/uuid'];
/** Enough for XMP, without reading through an embedded preview. */
const MAX_TAG_BYTES = 200_000;

/** Errs towards yes: a needless clean copy costs a moment, and a missed location is a leak. */
export async function mp4HasLocation(
  file: ReadableBytes,
  outer: Box[],
  index: Mp4Index,
): Promise<boolean> {
  const names = (bytes: Uint8Array) =>
    bytes.length > MAX_TAG_BYTES || LOCATION_NAMES.test(latin1(bytes));
  const inner = [...TAG_PATHS, 'trak/mdia/minf/stbl/stsd'].flatMap((path) => boxesAt(index, path));
  if (inner.some(({ start, end }) => names(index.bytes.subarray(start, end)))) return true;

  for (const { type, start, end } of outer) {
    if (!TAG_PATHS.includes(type)) continue;
    if (names(await file.read(start, Math.min(end, start + MAX_TAG_BYTES)))) return true;
  }
  return false;
}
