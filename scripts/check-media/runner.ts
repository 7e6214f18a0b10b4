import { neutralChoices, type Choices, type MediaKind } from '../../src/core/model';

export type Platform = 'browser' | 'ios' | 'android';

export const LONG_EDGE_PX = 800;
export const QUALITY = 70;

export const checkedChoices: Record<MediaKind, Choices> = {
  video: { ...neutralChoices, mode: 'level', level: 'strong' },
  photo: { ...neutralChoices, mode: 'quality', quality: QUALITY, maxLongEdgePx: LONG_EDGE_PX },
};

export type Made = {
  outcome: 'smaller' | 'no-gain';
  /** A path that ends in the name a recipient sees. After `no-gain` it is the cleaned copy. */
  file: string;
  attempts: number;
  note?: string | null;
  /** The app would only go on without the sound. */
  audioOff?: boolean;
};

export type Attempt = Made | { outcome: 'refused'; reason: string };

/** Takes one file through the app. A crash, unlike a refusal, is thrown. */
export type Runner = {
  shrink(source: string, kind: MediaKind): Promise<Attempt>;
  close(): Promise<void>;
};
