import type { StoredUri } from '../stored-uri';

/** A file that an engine wrote. `bytes` is measured; the sides are as displayed. */
export type Encoded = { uri: StoredUri; bytes: number; width: number; height: number };
