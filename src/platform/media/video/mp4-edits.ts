import { boxesAt, hasLongTimes, type Box, type Mp4Index } from './mp4-boxes';

/** A stretch of a track that plays: `from` to `to` on mediabunny's clock, shown from `at`. In s. */
export type Span = { from: number; to: number; at: number };

/** Past version, flags and two dates lies a header's time scale, or a track header's id. */
const fieldAfterDates = (index: Mp4Index, box: Box | undefined) =>
  box ? index.view.getUint32(box.body + (hasLongTimes(index, box) ? 20 : 12)) : NaN;

/**
 * What a track's edit list plays; empty if it has none. mediabunny honours only where the first
 * edit starts, so without this, what the user trimmed away would come back.
 */
export function editedSpans(index: Mp4Index, trackId: number): Span[] {
  const field = (path: string, from?: Box) => fieldAfterDates(index, boxesAt(index, path, from)[0]);
  const track = boxesAt(index, 'trak').find((trak) => field('tkhd', trak) === trackId);
  const [list] = track ? boxesAt(index, 'edts/elst', track) : [];
  if (!list) return [];

  const { view } = index;
  const width = hasLongTimes(index, list) ? 8 : 4;
  const timeAt = (at: number) => (width === 8 ? Number(view.getBigInt64(at)) : view.getInt32(at));
  const spans: Span[] = [];
  let clockOffset: number | undefined;
  for (let entry = list.body + 8, at = 0; entry < list.end; entry += 2 * width + 4) {
    // A length of zero means "all the rest".
    const length = timeAt(entry) / field('mvhd') || Infinity;
    const mediaTime = timeAt(entry + width) / field('mdia/mdhd', track);
    if (mediaTime >= 0) {
      clockOffset ??= at - mediaTime;
      spans.push({ from: mediaTime + clockOffset, to: mediaTime + clockOffset + length, at });
    }
    if (length === Infinity && mediaTime >= 0) break;
    if (length !== Infinity) at += length;
  }
  return spans;
}
