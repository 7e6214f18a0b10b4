import { extensionFor } from '@/utils/mime-types';

import { nullIfUnsupported, stopIfAborted } from './errors';
import type { Choices, PhotoSource } from './model';
import {
  CONVERSION_QUALITY,
  formatFor,
  guessBytes,
  longEdgeOf,
  mustConvert,
  noteOnEncoding,
  sidesWithin,
  TYPICAL,
  typicalBytes,
} from './photo-plan';
import { firstSetting, nextSetting, type Setting } from './photo-search';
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
  return context.compressor.cleanPhoto(source, uri, context.signal).catch(nullIfUnsupported);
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
  let format = formatFor(source, choices, compressor.photoAbilities);
  const fullEdgePx = longEdgeOf(source);
  let attempts = 0;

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
    const first = firstSetting(goal);
    let best = await encode(first);
    const tries = [{ ...first, bytes: best.bytes }];
    for (let setting; (setting = nextSetting(goal, tries));) {
      const file = await encode(setting);
      tries.push({ ...setting, bytes: file.bytes });
      const wins = beats(file, best, goalBytes);
      await context.discard((wins ? best : file).uri);
      if (wins) best = file;
    }
    return best;
  }

  const end = (outcome: ShrunkPhoto['outcome'], file: Encoded, isCopy = false): ShrunkPhoto => ({
    outcome,
    file,
    attempts,
    estimatedBytes: guessBytes(source, choices, targetBytes),
    targetMet: targetBytes === null ? null : file.bytes <= targetBytes,
    note: isCopy ? null : noteOnEncoding(source, choices, format, outcome === 'smaller'),
  });

  const fits = targetBytes !== null && source.sourceBytes <= targetBytes;
  const asItIs = fits ? await cleanCopy(source, context) : null;
  if (fits && asItIs && asItIs.bytes <= targetBytes) return end('already-fits', asItIs, true);

  if (source.hasAlpha && (await compressor.hasTransparency?.(source, signal)) === false) {
    format = formatFor({ ...source, hasAlpha: false }, choices, compressor.photoAbilities);
  }

  if (fits) {
    const kept = asItIs ?? (await encode({ edgePx: fullEdgePx, quality: CONVERSION_QUALITY }));
    if (kept.bytes <= targetBytes) return end('already-fits', kept);
    await context.discard(kept.uri);
  }

  const chosen = {
    edgePx: choices.maxLongEdgePx ?? fullEdgePx,
    quality: choices.quality ?? CONVERSION_QUALITY,
  };
  const make = () => (targetBytes === null ? encode(chosen) : search(targetBytes));
  let file = await make();
  // A PNG that only stands in for JPEG may not shrink enough. WebP keeps transparency too.
  const isStandIn = format === 'png' && choices.outputFormat === 'jpeg';
  const fallsShort = file.bytes > (targetBytes ?? source.sourceBytes - 1);
  if (isStandIn && fallsShort && compressor.photoAbilities.formats.includes('webp')) {
    await context.discard(file.uri);
    format = 'webp';
    file = await make();
  }
  if (file.bytes < source.sourceBytes) return end('smaller', file);

  const copy = await cleanCopy(source, context);
  const keepsCopy = copy !== null && copy.bytes <= file.bytes;
  if (copy) await context.discard((keepsCopy ? file : copy).uri);
  return end('no-gain', keepsCopy ? copy : file, keepsCopy);
}
