/** A file read in pieces, so that its size never matters. A read past the end comes back short. */
export type ReadableBytes = {
  size: number;
  read(start: number, end: number): Promise<Uint8Array> | Uint8Array;
};

export type WritableBytes = ReadableBytes & {
  write(position: number, bytes: Uint8Array): Promise<void> | void;
};
