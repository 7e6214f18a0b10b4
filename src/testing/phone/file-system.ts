/** expo-file-system over a real folder, as its Swift and Kotlin sources behave. */
import fs from 'node:fs';
import path from 'node:path';

import {
  bytesUnder,
  copyWhole,
  device,
  erase,
  folderPath,
  pathOf,
  spend,
  step,
  uriOf,
} from './device';

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r' } as const;

type Part = string | Entry;
type Relocation = { overwrite?: boolean };

/** Like the real one, it encodes too little of the later parts: brackets stay as they are. */
function join([first, ...rest]: Part[]) {
  const start = typeof first === 'string' ? first : first.uri;
  const encoded = rest.map((part) => String(part).replace(/[^!$&-~]|[?\\]/gu, encodeURIComponent));
  return [start.replace(/\/$/, ''), ...encoded].join('/');
}

abstract class Entry {
  protected location: string;

  constructor(...parts: Part[]) {
    this.location = join(parts);
  }

  abstract get uri(): string;

  protected get path() {
    return pathOf(this.location);
  }

  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(uriOf(path.dirname(this.path)));
  }

  delete() {
    if (!this.stats) throw new Error('Unable to delete file or directory: path does not exist');
    step();
    erase(this.path);
  }
}

export class Directory extends Entry {
  get uri() {
    return `${this.location}/`;
  }

  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  get size() {
    return this.exists || device.os === 'android' ? bytesUnder(this.path) : null;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.stats) throw new Error('Unable to create file or directory: it already exists');
    step();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    if (!this.exists && device.os === 'android') return [];
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => {
      const uri = uriOf(path.join(this.path, entry.name));
      return entry.isDirectory() ? new Directory(uri) : new File(uri);
    });
  }
}

export class File extends Entry {
  get uri() {
    return this.location;
  }

  get exists() {
    return this.stats?.isFile() ?? false;
  }

  /** Null for a missing file on both platforms, although the type says a number. */
  get size() {
    return this.stats?.size ?? null;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.stats && !overwrite) throw new Error('Unable to create file: it already exists');
    step();
    erase(this.path);
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '');
  }

  /** Not atomic: the file is emptied, then filled. */
  write(content: string | Uint8Array) {
    const bytes = Buffer.from(content);
    this.create({ overwrite: true });
    const half = bytes.length >> 1;
    for (const piece of [bytes.subarray(0, half), bytes.subarray(half)]) {
      step();
      spend(piece.length);
      fs.appendFileSync(this.path, piece);
    }
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async bytes() {
    const bytes = new Uint8Array(fs.readFileSync(this.path));
    device.costs.bytesRead += bytes.length;
    return bytes;
  }

  async copy(target: File, options?: Relocation) {
    await target.makeWay(options);
    copyWhole(this.path, target.path);
  }

  async move(target: File, options?: Relocation) {
    await target.makeWay(options);
    fs.renameSync(this.path, target.path);
    this.location = target.location;
  }

  /** Overwriting is a delete followed by the move, with a gap between them. */
  private async makeWay({ overwrite = false }: Relocation = {}) {
    await Promise.resolve();
    if (this.stats && !overwrite) throw new Error('Destination already exists');
    if (this.stats) this.delete();
    step();
  }

  open(mode: string = FileMode.ReadWrite) {
    // Android's RandomAccessFile creates a missing file; iOS's FileHandle throws.
    if (!this.exists && mode === FileMode.ReadWrite && device.os === 'android') this.create();
    return new FileHandle(fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+'));
  }
}

class FileHandle {
  offset = 0;

  constructor(private descriptor: number) {
    device.openHandles++;
  }

  get size() {
    return this.descriptor < 0 ? null : fs.fstatSync(this.descriptor).size;
  }

  readBytes(length: number) {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, (this.size ?? 0) - this.offset)));
    fs.readSync(this.descriptor, bytes, 0, bytes.length, this.offset);
    this.offset += bytes.length;
    device.costs.bytesRead += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array) {
    step();
    spend(Math.max(0, this.offset + bytes.length - (this.size ?? 0)));
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset);
  }

  close() {
    fs.closeSync(this.descriptor);
    this.descriptor = -1;
    device.openHandles--;
  }
}

export const Paths = {
  get cache() {
    return new Directory(uriOf(folderPath('cache')));
  },
  get document() {
    return new Directory(uriOf(folderPath('documents')));
  },
  get availableDiskSpace() {
    return device.freeBytes;
  },
};
