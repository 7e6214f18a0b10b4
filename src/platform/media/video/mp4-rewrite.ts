import { stopIfAborted } from '@/core/errors';

import type { WritableBytes } from '../bytes';
import { boxesAt, hasLongTimes, outerBoxes, readIndex } from './mp4-boxes';

/** MP4 counts seconds from 1904, and writes 0 for no date. */
const SECONDS_TO_1970 = 2_082_844_800;
const MOVE_BYTES = 4 * 2 ** 20;

/** Sets an MP4's creation and modification dates where they lie; its size does not change. */
export async function writeCaptureDate(
  file: WritableBytes,
  capturedAt: string | null,
): Promise<void> {
  const index = await readIndex(file, await outerBoxes(file));
  if (!index) return;
  const seconds = capturedAt ? Math.floor(Date.parse(capturedAt) / 1000) + SECONDS_TO_1970 : 0;
  const date = new Uint8Array(8);
  new DataView(date.buffer).setBigUint64(0, BigInt(seconds));

  for (const box of ['mvhd', 'trak/tkhd', 'trak/mdia/mdhd'].flatMap((at) => boxesAt(index, at))) {
    const field = hasLongTimes(index, box) ? date : date.slice(4);
    await file.write(index.position + box.body + 4, new Uint8Array([...field, ...field]));
  }
}

/**
 * Moves the index from the end of an MP4 to its front, in place, so that the file plays while it
 * downloads. Reserving room for it instead would waste about 25 kbps of every target.
 */
export async function moveIndexFirst(file: WritableBytes, signal?: AbortSignal): Promise<void> {
  const outer = await outerBoxes(file);
  const index = await readIndex(file, outer);
  const media = outer.find(({ type }) => type === 'mdat');
  if (!index || !media || index.position < media.start) return;

  const { view, bytes } = index;
  const tables = (type: string) => boxesAt(index, `trak/mdia/minf/stbl/${type}`);
  for (const { body, end } of tables('stco')) {
    for (let at = body + 8; at < end; at += 4) {
      const offset = view.getUint32(at) + bytes.length;
      // Within an index's length of 4 GiB the table would have to grow. The file plays as it is.
      if (offset >= 2 ** 32) return;
      view.setUint32(at, offset);
    }
  }
  for (const { body, end } of tables('co64')) {
    for (let at = body + 8; at < end; at += 8) {
      view.setBigUint64(at, view.getBigUint64(at) + BigInt(bytes.length));
    }
  }

  for (let end = index.position; end > media.start; end -= MOVE_BYTES) {
    if (signal) stopIfAborted(signal);
    const start = Math.max(media.start, end - MOVE_BYTES);
    await file.write(start + bytes.length, await file.read(start, end));
  }
  await file.write(media.start, bytes);
}
