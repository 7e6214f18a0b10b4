import { Failure } from '@/core/errors';
import { longEdgeOf } from '@/core/photo-plan';

import type { ReadableBytes } from '../bytes';
import { bytesOf, cutShort, isHdrTransfer, joined, textAt, viewOf, type Format } from './format';
import { bodyOf, boxesIn, boxHeader, itemsIn, type Item } from './heif-items';

/** The EXIF orientation for each count of quarter turns to the left, then mirrored left to right. */
const ORIENTATIONS = [
  [1, 8, 3, 6],
  [2, 7, 4, 5],
];
const ALPHA = /auxid:1\0|auxiliary:alpha/;
/** The boxes of a plain still. Any other may hold a video or a maker's notes. */
const STILL = /ftyp|meta|mdat/;
const MAX_TOP_BOXES = 64;
const EMPTY_TIFF = bytesOf('MM\0*\0\0\0\b\0\0\0\0\0\0');
const EMPTY_XMP = bytesOf('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>');

/** The colour space as H.273 code points, an ICC profile, both or neither. */
export type HeifColour = { primaries?: number; transfer?: number; profile?: Uint8Array };

function colourOf(primary: Item): HeifColour {
  const tile = primary.links.find(({ kind }) => kind === 'dimg')?.to;
  const boxes = [...primary.properties, ...(tile?.properties ?? [])];
  const find = (kinds: RegExp) =>
    boxes.find(({ type, body }) => type === 'colr' && kinds.test(textAt(body, 0, 4)))?.body;
  const codes = find(/nclx/);
  return {
    primaries: codes && viewOf(codes).getUint16(4),
    transfer: codes && viewOf(codes).getUint16(6),
    profile: find(/prof|rICC/)?.subarray(4),
  };
}

/** Which item a decoder should take for a picture with this long edge, and what its colours mean. */
export function heifPicture(bytes: Uint8Array, longEdgePx: number): { id: number } & HeifColour {
  const { items, primary } = itemsIn(bodyOf(boxesIn(bytes), 'meta'));
  const preview = items.find(
    (item) =>
      item.links.some(({ kind, to }) => kind === 'thmb' && to === primary) &&
      orientationOf(item) === orientationOf(primary) &&
      longEdgeOf(sidesOf(item)) >= longEdgePx,
  );
  return { id: (preview ?? primary).id, ...colourOf(primary) };
}

function orientationOf({ properties }: Item): number {
  let [turns, mirrored] = [0, 0];
  for (const { type, body } of properties) {
    const value = body[0] ?? 0;
    if (type === 'irot') turns += mirrored ? -value : value;
    if (type !== 'imir') continue;
    // Top to bottom is left to right and a half turn.
    turns += value & 1 ? 0 : 2;
    mirrored ^= 1;
  }
  return ORIENTATIONS[mirrored]?.[turns & 3] ?? 1;
}

function sidesOf({ properties }: Item) {
  const crop = bodyOf(properties, 'clap');
  const view = viewOf(crop ?? bodyOf(properties, 'ispe') ?? new Uint8Array());
  const fraction = (at: number) => Math.round(view.getUint32(at) / view.getUint32(at + 4));
  return crop
    ? { width: fraction(0), height: fraction(8) }
    : { width: view.getUint32(4), height: view.getUint32(8) };
}

async function topBoxesOf(file: ReadableBytes) {
  const boxes = [];
  for (let at = 0; at + 16 <= file.size && boxes.length < MAX_TOP_BOXES;) {
    const { type, size, headerBytes } = boxHeader(await file.read(at, at + 16), file.size - at);
    boxes.push({ type, start: at + headerBytes, end: (at += size) });
  }
  return boxes;
}

async function dataOf(item: Item | undefined, file: ReadableBytes) {
  const [extent] = item?.extents ?? [];
  if (!extent) return undefined;
  return item?.inline?.subarray(extent.start, extent.end) ?? file.read(extent.start, extent.end);
}

/** HEIC and AVIF. */
export const heif: Format = {
  signature: /^[^]{4}ftyp(?:[^]{4})*?(?:he[iv][cxms]|mif1|msf1|avi[fs])/,

  async describe(file) {
    const boxes = await topBoxesOf(file);
    const has = (wanted: string) => boxes.some(({ type }) => type === wanted);
    const meta = boxes.find(({ type }) => type === 'meta');
    if (!meta && has('moov'))
      throw new Failure('Unsupported', 'This file is a video, not a photo.');
    if (!meta || meta.end > file.size) throw cutShort();
    const { items, primary } = itemsIn(await file.read(meta.start, meta.end));
    if (items.some(({ extents }) => extents.some(({ end }) => end > file.size))) throw cutShort();

    const attached = items.filter(({ links }) => links.some(({ to }) => to === primary));
    const roles = attached.map(({ properties }) =>
      new TextDecoder().decode(bodyOf(properties, 'auxC') ?? new Uint8Array()),
    );
    const metadata = (wanted: string) =>
      dataOf(
        [...attached, ...items].find(({ type }) => type === wanted),
        file,
      );
    const exif = await metadata('Exif');

    return {
      mimeType: items.some(({ type }) => type === 'av01') ? 'image/avif' : 'image/heic',
      ...sidesOf(primary),
      orientation: orientationOf(primary),
      hasAlpha: roles.some((role) => ALPHA.test(role)),
      animated: has('moov'),
      hasMotion: has('mpvd'),
      hdr:
        isHdrTransfer(colourOf(primary).transfer) ||
        roles.some((role) => role.includes('hdrgainmap')) ||
        items.some(({ type }) => type === 'tmap'),
      // The block starts with the distance to its TIFF header.
      exif: exif && exif.length > 4 ? exif.subarray(4 + viewOf(exif).getUint32(0)) : undefined,
      xmp: await metadata('mime'),
    };
  },

  /** Overwrites the metadata where it lies, since the file's index holds absolute positions. */
  rewrite(source, exif) {
    const bytes = joined([source]);
    const boxes = boxesIn(bytes);
    if (!boxes.every(({ type }) => STILL.test(type))) throw new Failure('Unsupported');
    for (const { type, extents, inline = bytes } of itemsIn(bodyOf(boxes, 'meta')).items) {
      if (!/Exif|mime|uri /.test(type)) continue;
      const places = extents.map(({ start, end }) => inline.subarray(start, end));
      const content = type === 'Exif' ? joined([[0, 0, 0, 0], exif ?? EMPTY_TIFF]) : EMPTY_XMP;
      if (content.length > (places[0]?.length ?? 0)) throw new Failure('Unsupported');
      for (const place of places) place.fill(type === 'Exif' ? 0 : 0x20);
      places[0]?.set(content);
    }
    return bytes;
  },
};
