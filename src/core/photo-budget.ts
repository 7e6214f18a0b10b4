import type { PhotoSource } from './model';
import { mustConvert } from './photo-plan';

/** The most that a photo can use: one that fits is copied as it is. */
const demandOf = (source: PhotoSource) => (mustConvert(source) ? Infinity : source.sourceBytes);

/** The equal share at which the photos use up the bytes, the small ones taking only their size. */
export function equalShare(sources: PhotoSource[], totalBytes: number): number {
  const demands = sources.map(demandOf).sort((a, b) => a - b);
  let leftBytes = totalBytes;
  let count = demands.length;
  for (const demand of demands) {
    if (count === 1 || demand > leftBytes / count) break;
    leftBytes -= demand;
    count--;
  }
  return Math.max(1, Math.floor(leftBytes / count));
}

/** Hands out one target among photos as each starts, passing on what the finished ones left. */
export function shareOut(sources: PhotoSource[], totalBytes: number) {
  const waiting = [...sources];
  let leftBytes = totalBytes;

  return (source: PhotoSource) => {
    const shareBytes = equalShare(waiting, leftBytes);
    const heldBytes = Math.min(shareBytes, demandOf(source));
    waiting.splice(waiting.indexOf(source), 1);
    leftBytes -= heldBytes;
    return {
      shareBytes,
      settle(usedBytes: number) {
        leftBytes += heldBytes - usedBytes;
      },
    };
  };
}
