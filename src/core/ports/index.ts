import type {
  Downloads,
  FileStore,
  Gallery,
  HistoryFile,
  KeyValueStore,
  Lifecycle,
  Picker,
  Sharer,
} from './device';
import type { PhotoEngine } from './photo-engine';
import type { VideoEngine } from './video-engine';

export type * from './device';
export type * from './encoded';
export type * from './photo-engine';
export type * from './video-engine';

/** A call is one attempt with resolved numbers. Plans, retries and searches live above it. */
export type Compressor = VideoEngine & PhotoEngine;

/** Everything that differs between a phone and a browser. */
export type Services = {
  compressor: Compressor;
  files: FileStore;
  historyFile: HistoryFile;
  keyValues: KeyValueStore;
  picker: Picker;
  saver: Gallery | Downloads;
  /** Null where files cannot be shared. */
  sharer: Sharer | null;
  lifecycle: Lifecycle;
  newId(): string;
};
