import type { Limits } from '@/constants/limits';

import type { Output, SourceFile } from './model';
import type { Compressor, Encoded } from './ports';
import type { StoredUri } from './stored-uri';

/** What shrinking a video or a batch of photos works with. */
export type ShrinkContext = {
  compressor: Compressor;
  limits: Limits;
  signal: AbortSignal;
  /** A fresh place for one attempt. Whatever is not returned as a result is deleted afterwards. */
  newOutputUri(source: SourceFile, extension: string): StoredUri;
  /** Deletes a losing attempt at once, so that losers never pile up. */
  discard(uri: StoredUri): Promise<void>;
};

/** How one source ended. */
export type Shrunk =
  | ({ outcome: 'smaller' | 'no-gain' | 'already-fits'; file: Encoded } & Pick<
      Output,
      'estimatedBytes' | 'targetMet' | 'attempts' | 'note'
    >)
  | { outcome: 'failed'; reason: string };
