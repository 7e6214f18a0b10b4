import * as v from 'valibot';

import { defaultLimits, type Limits } from '@/constants/limits';

import { videoLevel } from './model';
import type { KeyValueStore } from './ports';

export const PHOTO_QUALITY = { min: 10, max: 100 };
const MAX_ALBUM_NAME_LENGTH = 40;

/** As it is stored: what a keyboard adds around and inside a name is dropped. */
export const tidyAlbumName = (name: string): string =>
  name.normalize('NFC').trim().replace(/\s+/g, ' ');

export function albumNameProblem(name: string): string | null {
  if (name === '') return 'Enter a name for the album.';
  if ([...name].length <= MAX_ALBUM_NAME_LENGTH) return null;
  return `Use ${MAX_ALBUM_NAME_LENGTH} characters or fewer.`;
}

// Each field falls back on its own, so that one bad value never costs the rest. Fields that a
// later release added are carried along.
const preferences = v.looseObject({
  defaultMode: v.fallback(v.picklist(['level', 'target']), 'level'),
  defaultVideoLevel: v.fallback(videoLevel, 'balanced'),
  defaultPhotoQuality: v.fallback(
    v.pipe(v.number(), v.integer(), v.minValue(PHOTO_QUALITY.min), v.maxValue(PHOTO_QUALITY.max)),
    70,
  ),
  replaceOriginal: v.fallback(v.boolean(), false),
  albumName: v.fallback(
    v.pipe(
      v.string(),
      v.check((name) => albumNameProblem(name) === null),
    ),
    'Compressed',
  ),
});

const limit = (name: keyof Limits) =>
  v.fallback(v.pipe(v.number(), v.minValue(1)), defaultLimits[name]);

const limits = v.object({
  maxPhotosPerBatch: limit('maxPhotosPerBatch'),
  maxVideoDurationMin: limit('maxVideoDurationMin'),
  minVideoKbps: limit('minVideoKbps'),
});

export type Preferences = v.InferOutput<typeof preferences>;

export const defaultPreferences: Preferences = v.parse(preferences, {});

async function load<Value>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value> {
  try {
    return v.parse(schema, JSON.parse((await store.getItem(key)) ?? '{}'));
  } catch {
    return v.parse(schema, {});
  }
}

export const loadPreferences = (store: KeyValueStore): Promise<Preferences> =>
  load(store, 'preferences', preferences);

export const loadLimits = (store: KeyValueStore): Promise<Limits> => load(store, 'limits', limits);

export const storePreferences = (store: KeyValueStore, value: Preferences): Promise<void> =>
  store.setItem('preferences', JSON.stringify({ version: 1, ...value }));
