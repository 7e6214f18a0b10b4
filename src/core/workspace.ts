import type { Limits } from '@/constants/limits';

import type { SourceFile } from './model';
import type { Services } from './ports';
import type { ShrinkContext } from './shrink';
import { idOf, outputStems } from './stored-uri';

/** Hands out places for a job's attempts and remembers them, so that none can be left behind. */
export function openWorkspace(
  { compressor, files, newId }: Services,
  sources: SourceFile[],
  limits: Limits,
  signal: AbortSignal,
): { context: ShrinkContext; fileIds(): string[] } {
  const stems = outputStems(sources.map(({ fileName }) => fileName));
  const ids = new Set<string>();

  const context: ShrinkContext = {
    compressor,
    limits,
    signal,
    newOutputUri({ sourceUri }, extension) {
      const id = newId();
      ids.add(id);
      return `${id}/${stems[sources.findIndex((s) => s.sourceUri === sourceUri)]}.${extension}`;
    },
    async discard(uri) {
      await files.remove(idOf(uri));
      ids.delete(idOf(uri));
    },
  };
  return { context, fileIds: () => [...ids] };
}
