import type { MediaKind } from '../model';
import type { StoredUri } from '../stored-uri';

/** An address that the image and video components can load, until it is closed. */
export type OpenFile = { url: string; close(): void };

/** The app's own files: sources, outputs and thumbnails. The system may purge any of them. */
export type FileStore = {
  /** Null when the file is gone. */
  sizeOf(uri: StoredUri): Promise<number | null>;
  /** Null when the file is gone. */
  open(uri: StoredUri): Promise<OpenFile | null>;
  /** Takes the id of a `StoredUri`. A file that is already gone is no error. */
  remove(id: string): Promise<void>;
  /** Of everything in the store, partial files included. */
  ids(): Promise<string[]>;
  usedBytes(): Promise<number>;
  /** Makes a picked file outlast this run of the app. */
  retain(uri: StoredUri): Promise<void>;
  /** Deletes what libraries left in their own scratch folders. Called only while nothing runs. */
  clearScratch(): Promise<void>;
  freeBytes(): Promise<number>;
};

export type HistoryFile = {
  /** Null when there is none yet. Rejects when there is one that cannot be reached. */
  read(): Promise<string | null>;
  /** A kill at any moment leaves the old text or the new, whole. Rejects with `NoSpace` if full. */
  write(text: string): Promise<void>;
  /** Moves the file to a name that nothing writes to, so that `read` gives null. */
  setAside(): Promise<void>;
  hasSetAside(): Promise<boolean>;
  deleteSetAside(): Promise<void>;
  /** Runs the task while no other copy of the app (another browser tab) uses the file. */
  exclusively<T>(task: () => Promise<T>): Promise<T>;
  /** Calls the listener when another copy of the app has written the file. */
  watch(listener: () => void): void;
};

export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type PickedFile = {
  uri: StoredUri;
  fileName: string;
  bytes: number;
  /** The photo library's id for the original, where the picker gives one. */
  assetId: string | null;
  /** The picker's own description, for a file that the probe cannot parse. */
  reported?: { mimeType: string | null; width: number; height: number; durationMs: number | null };
};

export type Picker = {
  /**
   * Opens the system picker and puts what was chosen in the store. Empty when dismissed. It may
   * return more than `limit`, which not every picker can enforce.
   */
  pick(kind: MediaKind, options: { limit: number; needAssetIds: boolean }): Promise<PickedFile[]>;
  /** Puts a bundled asset in the store, as if it had been picked. */
  pickBundled(asset: number, fileName: string): Promise<PickedFile>;
};

export type LibraryAccess = 'full' | 'limited' | 'unasked' | 'denied';

/** A phone's photo library. */
export type Gallery = {
  type: 'gallery';
  access(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  openSettings(): Promise<void>;
  /** True under add-only access too, and where the system asks for no permission to save. */
  canSave(): Promise<boolean>;
  /** Why this platform would refuse the name, if it would. */
  albumNameProblem(name: string): string | null;
  /** Leaves the stored file in place. Rejects with `NoAccess` or `NoSpace`. */
  save(uri: StoredUri, albumName: string): Promise<{ assetId: string; inAlbum: boolean }>;
  /** Reads a saved copy back. `unknown` where access does not allow reading. */
  findCopy(assetId: string, uri: StoredUri): Promise<'whole' | 'missing' | 'unknown'>;
  /**
   * Takes the picker's ids, and asks through the system's confirmation where there is one. Unless
   * it finds them all, it deletes none.
   */
  deleteOriginals(assetIds: string[]): Promise<'deleted' | 'refused' | 'not-found'>;
};

/** A browser's stand-in for the photo library. Several files come as one zip. */
export type Downloads = { type: 'downloads'; download(uris: StoredUri[]): Promise<void> };

export type Sharer = {
  /** One share sheet for all the files. Resolves when it closes, sent or not. */
  share(uris: StoredUri[]): Promise<void>;
};

export type Lifecycle = {
  /** Calls the listener when a phone app goes to the background. Returns how to stop. */
  onBackground(listener: () => void): () => void;
  /** False while another copy of the app (another browser tab) is open. */
  isAlone(): Promise<boolean>;
};
