import { extensionFor } from '@/utils/mime-types';

import { isFailure, stopIfAborted } from './errors';
import type { Choices, PhotoSource } from './model';
import {
  CONVERSION_QUALITY,
  formatFor,
  guessBytes,
  longEdgeOf,
  mustConvert,
  sidesWithin,
  TYPICAL,
  typicalBytes,
} from './photo-plan';
import { searchForTarget, type Setting } from './photo-search';
import type { Encoded } from './ports';
import type { ShrinkContext, Shrunk } from './shrink';

export type ShrunkPhoto = Exclude<Shrunk, { outcome: 'failed' }>;

const extensionOfType = (mimeType: string) => extensionFor(mimeType) ?? 'bin';

/** The closest to the target that is not above it; failing that, the smallest. */
const beats = (file: Encoded, rival: Encoded, targetBytes: number) =>
  rival.bytes > targetBytes
    ? file.bytes < rival.bytes
    : file.bytes <= targetBytes && file.bytes > rival.bytes;

/** The source without its location, or null where it cannot be copied without loss. */
async function cleanCopy(source: PhotoSource, context: ShrinkContext): Promise<Encoded | null> {
  if (mustConvert(source)) return null;
  const uri = context.newOutputUri(source, extensionOfType(source.mimeType));
  return context.compressor.cleanPhoto(source, uri, context.signal).catch((error) => {
    if (isFailure(error, 'Unsupported')) return null;
    throw error;
  });
}

/**
 * Takes one photo to its result: to `targetBytes`, or by the chosen quality where that is null.
 * The engine still holds the decoded photo afterwards.
 */
export async function shrinkPhoto(
  source: PhotoSource,
  choices: Choices,
  targetBytes: number | null,
  context: ShrinkContext,
  onAttempt?: (attempts: number) => void,
): Promise<ShrunkPhoto> {
  const { compressor, signal } = context;
  const isOpaque =
    source.hasAlpha && (await compressor.hasTransparency?.(source, signal)) === false;
  const seen = isOpaque ? { ...source, hasAlpha: false } : source;
  const format = formatFor(seen, choices, compressor.photoAbilities);
  const fullEdgePx = longEdgeOf(source);
  let attempts = 0;
  let best: Encoded | undefined;

  async function encode({ edgePx, quality }: Setting): Promise<Encoded> {
    stopIfAborted(signal);
    const outputUri = context.newOutputUri(source, extensionOfType(`image/${format}`));
    const attempt = { outputUri, format, quality, ...sidesWithin(source, edgePx) };
    const file = await compressor.compressPhoto(source, attempt, signal);
    attempts++;
    onAttempt?.(attempts);
    return file;
  }

  async function search(goalBytes: number): Promise<Encoded> {
    const hasQuality = format !== 'png';
    const fullBytes = hasQuality ? typicalBytes(source, TYPICAL.quality) : source.sourceBytes;
    const goal = { targetBytes: goalBytes, fullEdgePx, fullBytes, hasQuality };
    await searchForTarget(goal, async (setting) => {
      const file = await encode(setting);
      const loser = !best || beats(file, best, goalBytes) ? best : file;
      if (loser !== file) best = file;
      if (loser) await context.discard(loser.uri);
      return file.bytes;
    });
    // A search always makes at least one attempt.
    return best!;
  }

  const end = (outcome: ShrunkPhoto['outcome'], file: Encoded, isCopy = false): ShrunkPhoto => ({
    outcome,
    file,
    attempts,
    estimatedBytes: guessBytes(source, choices, targetBytes),
    targetMet: targetBytes === null ? null : file.bytes <= targetBytes,
    note: isCopy ? null : noteOnEncoding(source, outcome, format),
  });

  if (targetBytes !== null && source.sourceBytes <= targetBytes) {
    const copy = await cleanCopy(source, context);
    const kept = copy ?? (await encode({ edgePx: fullEdgePx, quality: CONVERSION_QUALITY }));
    if (kept.bytes <= targetBytes) return end('already-fits', kept, kept === copy);
    await context.discard(kept.uri);
  }

  const file = await (targetBytes === null
    ? encode({
        edgePx: choices.maxLongEdgePx ?? fullEdgePx,
        quality: choices.quality ?? CONVERSION_QUALITY,
      })
    : search(targetBytes));
  if (file.bytes < source.sourceBytes) return end('smaller', file);

  const copy = await cleanCopy(source, context);
  const keepsCopy = copy !== null && copy.bytes <= file.bytes;
  if (copy) await context.discard((keepsCopy ? file : copy).uri);
  return end('no-gain', keepsCopy ? copy : file, keepsCopy);
}

function noteOnEncoding(source: PhotoSource, outcome: ShrunkPhoto['outcome'], format: string) {
  if (source.animated) return 'The animation became a still picture.';
  if (outcome === 'smaller') return null;
  return `Converted to ${format.toUpperCase()} for sharing.`;
}
