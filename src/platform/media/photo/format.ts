import { Failure } from '@/core/errors';

import type { ReadableBytes } from '../bytes';

/** What a file's headers say. The sides are as stored, before any orientation. */
export type Header = {
  mimeType: string;
  width: number;
  height: number;
  hasAlpha?: boolean;
  animated?: boolean;
  hasMotion?: boolean;
  hdr?: boolean;
  /** Set where the container turns the picture itself, which overrules EXIF. */
  orientation?: number;
  /** A TIFF block. */
  exif?: Uint8Array;
  xmp?: Uint8Array;
};

export type Format = {
  /** Tested against the file's first bytes, read as Latin-1. */
  signature: RegExp;
  describe(file: ReadableBytes): Promise<Header>;
  /**
   * The same picture and colour profile with `exif` as its only metadata. It keeps the parts it
   * knows and drops the rest, so that no maker's own block can carry a location through.
   */
  rewrite?(bytes: Uint8Array, exif: Uint8Array | null): Uint8Array<ArrayBuffer>;
};

export const cutShort = (): Failure =>
  new Failure(
    'Unsupported',
    'This photo is incomplete: the file ends early. Get a new copy of it.',
  );

export const damaged = (cause?: unknown): Failure =>
  new Failure('Unsupported', 'This photo is damaged and cannot be read.', { cause });

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** For signatures and tags: one character for each byte. */
export const textAt = (bytes: Uint8Array, start: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + length));

export const bytesOf = (text: string): Uint8Array => new TextEncoder().encode(text);

export function joined(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** An unsigned number as `count` bytes, the highest first. */
export const bigEndian = (value: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => (value >>> (8 * (count - 1 - index))) & 0xff);

export const littleEndian = (value: number, count: number): number[] =>
  bigEndian(value, count).reverse();

/** The transfer curves of HDR, PQ and HLG, as ITU-T H.273 numbers them. */
export const isHdrTransfer = (code: number | undefined): boolean => code === 16 || code === 18;
