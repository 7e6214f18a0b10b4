import { damaged, textAt, viewOf } from './format';

export type Box = { type: string; body: Uint8Array };
type Extent = { start: number; end: number };

/** A picture, a tile or a piece of metadata in a HEIC or AVIF file. */
export type Item = {
  id: number;
  type: string;
  properties: Box[];
  /** Where its data lies: in the file, or in `inline` where that is set. */
  extents: Extent[];
  inline?: Uint8Array;
  /** The items that it points to, by kind: `dimg` for a grid's tiles, `auxl` for a mask's picture. */
  links: { kind: string; to: Item }[];
};

/** Reads big-endian numbers of any width, one after another. */
function cursorOver(bytes: Uint8Array, start = 0) {
  const view = viewOf(bytes);
  let at = start;
  return (count: number) => {
    let value = 0;
    for (const end = at + count; at < end; at++) value = value * 256 + view.getUint8(at);
    return value;
  };
}

/** A size of 1 means that a longer one follows, and 0 that the box takes all that is left. */
export function boxHeader(bytes: Uint8Array, leftBytes: number) {
  const short = viewOf(bytes).getUint32(0);
  const size = short === 1 ? cursorOver(bytes, 8)(8) : short || leftBytes;
  const headerBytes = short === 1 ? 16 : 8;
  return { type: textAt(bytes, 4, 4), size: Math.max(size, headerBytes), headerBytes };
}

export function boxesIn(bytes: Uint8Array = new Uint8Array(), start = 0): Box[] {
  const boxes: Box[] = [];
  for (let at = start; at + 8 <= bytes.length;) {
    const { type, size, headerBytes } = boxHeader(bytes.subarray(at), bytes.length - at);
    boxes.push({ type, body: bytes.subarray(at + headerBytes, (at += size)) });
  }
  return boxes;
}

export const bodyOf = (boxes: Box[], wanted: string): Uint8Array | undefined =>
  boxes.find(({ type }) => type === wanted)?.body;

/** The items that a `meta` box lists (ISO/IEC 23008-12), and the one that is the photo. */
export function itemsIn(meta: Uint8Array | undefined): { items: Item[]; primary: Item } {
  const boxes = boxesIn(meta, 4);
  const [pitm, iinf, iloc, iprp, iref] = ['pitm', 'iinf', 'iloc', 'iprp', 'iref'].map((type) =>
    bodyOf(boxes, type),
  );
  if (!pitm || !iinf || !iloc) throw damaged();
  /** Ids and counts are two bytes wide in a box's early versions, and four from `wideFrom`. */
  const idBytes = ([version = 0]: Uint8Array, wideFrom = 1) => (version < wideFrom ? 2 : 4);

  const items = new Map<number, Item>();
  for (const { body } of boxesIn(iinf, 4 + idBytes(iinf))) {
    const type = textAt(body, 6 + idBytes(body, 3), 4);
    const id = cursorOver(body, 4)(idBytes(body, 3));
    items.set(id, { id, type, properties: [], extents: [], links: [] });
  }
  const itemWith = (id: number) => {
    const item = items.get(id);
    if (!item) throw damaged();
    return item;
  };

  const place = cursorOver(iloc, 4);
  const widths = place(2);
  const widthAt = (shift: number) => (widths >> shift) & 15;
  for (let count = place(idBytes(iloc, 2)); count > 0; count--) {
    const item = itemWith(place(idBytes(iloc, 2)));
    if (iloc[0] && place(2) === 1) item.inline = bodyOf(boxes, 'idat');
    place(2);
    const base = place(widthAt(4));
    for (let extents = place(2); extents > 0; extents--) {
      if (widthAt(8) === 0 && extents > 1) throw damaged();
      if (iloc[0]) place(widthAt(0));
      const start = base + place(widthAt(12));
      item.extents.push({ start, end: start + place(widthAt(8)) });
    }
  }

  const properties = boxesIn(bodyOf(boxesIn(iprp), 'ipco'));
  for (const { body } of boxesIn(iprp).filter(({ type }) => type === 'ipma')) {
    const next = cursorOver(body, 3);
    const isWide = next(1) & 1;
    for (let count = next(4); count > 0; count--) {
      const item = itemWith(next(idBytes(body)));
      for (let left = next(1); left > 0; left--) {
        const property = properties[(isWide ? next(2) & 0x7fff : next(1) & 0x7f) - 1];
        if (property) item.properties.push(property);
      }
    }
  }

  for (const { type: kind, body } of boxesIn(iref, 4)) {
    const next = cursorOver(body);
    const from = items.get(next(idBytes(iref!)));
    for (let count = next(2); count > 0; count--) {
      const to = items.get(next(idBytes(iref!)));
      if (to) from?.links.push({ kind, to });
    }
  }

  return { items: [...items.values()], primary: itemWith(cursorOver(pitm, 4)(idBytes(pitm))) };
}
