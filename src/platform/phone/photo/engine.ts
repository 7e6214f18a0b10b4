import type { ImageRef } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { Failure, isFailure } from '@/core/errors';
import type { PhotoSource } from '@/core/model';
import { sidesWithin, type Sides } from '@/core/photo-plan';
import type { PhotoEngine } from '@/core/ports';
import type { StoredUri } from '@/core/stored-uri';

import { needsOwnTurn } from '../../media/photo/orientation';
import { readPhotoFacts, withMetadataOnly } from '../../media/photo/photo-file';
import { createQueue } from '../../media/photo/queue';
import { deleteIfPresent, existingFileAt, failureFor, withBytes, writing } from '../store';
import { decode, encode, resize, save } from './picture';

/** Small enough to encode in a moment, large enough that one clear pixel still shows. */
const TRANSPARENCY_CHECK_PX = 640;

const fillsWhite = Platform.OS === 'ios';
const enqueue = createQueue();

/** The one photo in memory, and its last resizing, which the next quality reuses. */
let held: { uri: StoredUri; whole: ImageRef; resized?: ImageRef } | undefined;

function release() {
  held?.resized?.release();
  held?.whole.release();
  held = undefined;
}

async function pictureAt(source: PhotoSource, sides: Sides) {
  if (held?.uri !== source.sourceUri) {
    release();
    held = { uri: source.sourceUri, whole: await decode(source) };
  }
  const ready = [held.whole, held.resized].find(
    (image) => image?.width === sides.width && image.height === sides.height,
  );
  if (ready) return ready;
  held.resized?.release();
  held.resized = undefined;
  return (held.resized = await resize(held.whole, sides));
}

/** Runs work on the photo's pixels after all earlier work, and names what goes wrong. */
function withPixels<T>(source: PhotoSource, task: () => Promise<T>, signal?: AbortSignal) {
  const kind = source.mimeType.replace('image/', '').toUpperCase();
  const reason = `This phone could not read this ${kind} photo. It may be damaged, or too large for its memory.`;
  return enqueue(() => task().catch((error) => Promise.reject(failureFor(error, reason))), signal);
}

async function store(uri: StoredUri, bytes: Uint8Array) {
  await writing(uri, (target) => target.write(bytes), 'The result could not be written.');
  return { uri, bytes: bytes.length };
}

const hasTransparency: PhotoEngine['hasTransparency'] = (source, signal) =>
  withPixels(
    source,
    async () => {
      // No pixel can be read from here, but a WebP gets an alpha channel only if it needs one.
      const small = await pictureAt(source, sidesWithin(source, TRANSPARENCY_CHECK_PX));
      const bytes = await encode(small, 'webp', 0);
      const file = {
        size: bytes.length,
        read: (start: number, end: number) => bytes.subarray(start, end),
      };
      return (await readPhotoFacts(file)).hasAlpha;
    },
    signal,
  );

export const photoEngine: PhotoEngine = {
  photoAbilities: { formats: ['jpeg', 'png', 'webp'], fillsWhite, parallel: 1 },
  hasTransparency: fillsWhite ? undefined : hasTransparency,

  async probePhoto({ uri, reported }) {
    // The phone decodes more than the probe knows, such as TIFF and RAW. Its picker measured those.
    const otherwise =
      reported?.mimeType?.startsWith('image/') && reported.width > 0
        ? { ...reported, mimeType: reported.mimeType }
        : undefined;
    return withBytes(existingFileAt(uri), (file) => readPhotoFacts(file, otherwise));
  },

  async compressPhoto(source, attempt, signal) {
    const { outputUri, format, quality, width, height } = attempt;
    const task = async () => {
      const encoded = await encode(await pictureAt(source, attempt), format, quality);
      try {
        return withMetadataOnly(encoded, { capturedAt: source.capturedAt });
      } catch (error) {
        // On a full disk Android leaves part of a file and reports success.
        throw isFailure(error) ? new Failure('NoSpace', undefined, { cause: error }) : error;
      }
    };
    return { ...(await store(outputUri, await withPixels(source, task, signal))), width, height };
  },

  releasePhoto(source) {
    void enqueue(() => held?.uri === source.sourceUri && release());
  },

  async cleanPhoto(source, outputUri, signal) {
    const task = async () =>
      withMetadataOnly(await existingFileAt(source.sourceUri).bytes(), source);
    const bytes = await withPixels(source, task, signal);
    return { ...(await store(outputUri, bytes)), width: source.width, height: source.height };
  },

  async openPhoto(source) {
    if (!needsOwnTurn(source)) return { url: existingFileAt(source.sourceUri).uri, close() {} };
    const file = await withPixels(source, async () => {
      const image = await decode(source);
      return save(image, 'png').finally(() => image.release());
    });
    return { url: file.uri, close: () => deleteIfPresent(file) };
  },
};
