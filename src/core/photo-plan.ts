import { countOf } from '@/utils/format';
import { sum } from '@/utils/statistics';

import type { Choices, PhotoSource } from './model';
import type { PhotoAbilities, PhotoFormat } from './ports';

export type Sides = { width: number; height: number };

/** A typical camera photo as a JPEG, from which other sizes and qualities are guessed. */
export const TYPICAL = { pixels: 1_200_000, quality: 65, bytes: 125_000 };
/** Bytes grow more slowly than pixels, since a larger picture has less detail in each. */
export const BYTES_BY_EDGE_EXPONENT = 1.7;
export const BYTES_BY_FINENESS_EXPONENT = 0.62;
/** For a photo that has to be converted although it should keep its quality. */
export const CONVERSION_QUALITY = 90;

/** The inverse of the scale that a JPEG encoder gives its tables. Bytes follow a power of it. */
export const finenessOf = (quality: number): number =>
  quality < 50 ? quality / 50 : 50 / Math.max(2, 100 - quality);

export const longEdgeOf = ({ width, height }: Sides): number => Math.max(width, height);

/** Keeps the shape and never enlarges. */
export function sidesWithin(source: Sides, longEdgePx: number | null): Sides {
  const scale = Math.min(1, (longEdgePx ?? Infinity) / longEdgeOf(source));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(source.width), height: scaled(source.height) };
}

export function typicalBytes({ width, height }: Sides, quality: number): number {
  const bySize = ((width * height) / TYPICAL.pixels) ** (BYTES_BY_EDGE_EXPONENT / 2);
  const fineness = finenessOf(quality) / finenessOf(TYPICAL.quality);
  return TYPICAL.bytes * bySize * fineness ** BYTES_BY_FINENESS_EXPONENT;
}

/** Few recipients can open a HEIC, so it never leaves the app as one. */
export const mustConvert = (source: PhotoSource): boolean => source.mimeType === 'image/heic';

/** Null in Quality mode. */
export const targetOf = (choices: Choices): number | null =>
  choices.mode === 'target' ? choices.targetBytes : null;

const ownFormat = (source: PhotoSource, abilities: PhotoAbilities) =>
  abilities.formats.find((format) => source.mimeType === `image/${format}`);

export function formatFor(
  source: PhotoSource,
  choices: Choices,
  abilities: PhotoAbilities,
): PhotoFormat {
  const keepsFormat = choices.outputFormat === 'original' && !mustConvert(source);
  const own = keepsFormat && ownFormat(source, abilities);
  if (own) return own;
  return source.hasAlpha && (keepsFormat || !abilities.fillsWhite) ? 'png' : 'jpeg';
}

/** A guess from the facts alone: no more than the source, unless that has to be converted. */
export function guessBytes(source: PhotoSource, choices: Choices, shareBytes: number | null) {
  const quality = choices.quality ?? CONVERSION_QUALITY;
  const bytes = shareBytes ?? typicalBytes(sidesWithin(source, choices.maxLongEdgePx), quality);
  return Math.round(Math.min(bytes, source.sourceBytes * (mustConvert(source) ? 2 : 1)));
}

/** A quick estimate of the whole batch's output, for the storage check. */
export function photoSpaceBytes(sources: PhotoSource[], choices: Choices): number {
  const targetBytes = targetOf(choices);
  const total = sum(sources.map((source) => guessBytes(source, choices, targetBytes)));
  return choices.targetScope === 'together' ? Math.min(total, targetBytes ?? total) : total;
}

/** What will happen to these photos that the user did not ask for, to say before starting. */
export function photoNotices(
  sources: PhotoSource[],
  choices: Choices,
  abilities: PhotoAbilities,
): string[] {
  const format = (source: PhotoSource) => formatFor(source, choices, abilities);
  const keepsFormat = choices.outputFormat === 'original';
  const keepsPng = (source: PhotoSource) => keepsFormat && ownFormat(source, abilities) === 'png';
  const changes: [applies: (source: PhotoSource) => boolean, outcome: string][] = [
    [(source) => source.animated, 'will become a still picture instead of an animation'],
    [(source) => source.hasMotion, 'will lose the short video of a motion photo'],
    [(source) => source.hdr, 'will lose the extra brightness of HDR'],
    [
      (source) => source.hasAlpha && format(source) === 'jpeg',
      'will get white behind any transparent parts',
    ],
    [
      (source) => format(source) === 'png' && !keepsPng(source),
      'will be saved as PNG or WebP where that is needed to keep transparent parts clear',
    ],
    [
      (source) => keepsFormat && format(source) === 'jpeg' && !ownFormat(source, abilities),
      'will become JPEG, since Snug cannot write the original format',
    ],
    [
      (source) => choices.mode === 'quality' && keepsPng(source),
      'can only shrink through a smaller long edge, since PNG has no quality setting',
    ],
  ];
  return changes.flatMap(([applies, outcome]) => {
    const count = sources.filter(applies).length;
    if (count === 0) return [];
    return `${sources.length === 1 ? 'This photo' : countOf(count, 'photo')} ${outcome}.`;
  });
}

/** What to say beside a result that was encoded, if anything about it is a surprise. */
export function noteOnEncoding(
  source: PhotoSource,
  choices: Choices,
  format: PhotoFormat,
  isSmaller: boolean,
): string | null {
  const name = { jpeg: 'JPEG', png: 'PNG', webp: 'WebP' }[format];
  if (source.animated) return 'The animation became a still picture.';
  if (format !== 'jpeg' && choices.outputFormat === 'jpeg') {
    return `Saved as ${name} to keep its transparent parts.`;
  }
  return isSmaller || source.mimeType === `image/${format}`
    ? null
    : `Converted to ${name} for sharing.`;
}
