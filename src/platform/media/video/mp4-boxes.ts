import type { ReadableBytes } from '../bytes';

/** Positions count from the start of whatever was searched. `body` is just past the header. */
export type Box = { type: string; start: number; body: number; end: number };

/** An MP4's `moov` box, in memory. `root` and the boxes found in it count from `bytes`. */
export type Mp4Index = { bytes: Uint8Array; view: DataView; root: Box; position: number };

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;

/** A long recording in fragments has thousands, and each takes a read. */
const MAX_OUTER_BOXES = 200;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** One character per byte, since box names are not UTF-8. */
export const latin1 = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');

function boxAt(header: Uint8Array, start: number, limit: number): Box | null {
  if (header.length < HEADER_BYTES) return null;
  const view = viewOf(header);
  const isLong = view.getUint32(0) === 1 && header.length >= LONG_HEADER_BYTES;
  const size = isLong ? Number(view.getBigUint64(8)) : view.getUint32(0) || limit - start;
  const body = start + (isLong ? LONG_HEADER_BYTES : HEADER_BYTES);
  const type = latin1(header.subarray(4, 8));
  return start + size < body ? null : { type, start, body, end: start + size };
}

/** The file's outermost boxes. The last may claim to end past the file. */
export async function outerBoxes(file: ReadableBytes): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = 0; start < file.size && boxes.length < MAX_OUTER_BOXES;) {
    const box = boxAt(await file.read(start, start + LONG_HEADER_BYTES), start, file.size);
    if (!box) break;
    boxes.push(box);
    start = box.end;
  }
  return boxes;
}

/** Null where the index is missing or incomplete. */
export async function readIndex(file: ReadableBytes, outer: Box[]): Promise<Mp4Index | null> {
  const moov = outer.find(({ type }) => type === 'moov');
  if (!moov || moov.end > file.size) return null;
  const bytes = await file.read(moov.start, moov.end);
  const root = { ...moov, start: 0, body: moov.body - moov.start, end: bytes.length };
  return { bytes, view: viewOf(bytes), root, position: moov.start };
}

function children({ bytes }: Mp4Index, parent: Box): Box[] {
  const boxes: Box[] = [];
  for (let start = parent.body; start < parent.end;) {
    const box = boxAt(bytes.subarray(start, parent.end), start, parent.end);
    if (!box || box.end > parent.end) break;
    boxes.push(box);
    start = box.end;
  }
  return boxes;
}

/** Every box at a path such as `trak/mdia/mdhd`. */
export function boxesAt(index: Mp4Index, path: string, from = index.root): Box[] {
  return path
    .split('/')
    .reduce(
      (parents, type) =>
        parents.flatMap((parent) => children(index, parent)).filter((box) => box.type === type),
      [from],
    );
}

/** Version 1 of a box holds its times in 64 bits. */
export const hasLongTimes = ({ bytes }: Mp4Index, box: Box): boolean => bytes[box.body] === 1;
