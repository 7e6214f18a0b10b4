const HEADROOM = 0.2;

export const neededBytes = (estimatedBytes: number): number => estimatedBytes * (1 + HEADROOM);

/** `tight` is enough to start, but an engine that finishes by copying its output may run out. */
export function checkStorage(
  estimatedBytes: number,
  freeBytes: number,
  workingCopies = 1,
): 'enough' | 'tight' | 'short' {
  if (freeBytes < neededBytes(estimatedBytes)) return 'short';
  return freeBytes < estimatedBytes * (workingCopies + HEADROOM) ? 'tight' : 'enough';
}
