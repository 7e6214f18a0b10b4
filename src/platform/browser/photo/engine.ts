import { Asset } from 'expo-asset';
import heicDecoder from 'libheif-js/libheif-wasm/libheif.wasm';

import type { PhotoSource } from '@/core/model';
import type { PhotoEngine, PhotoFormat } from '@/core/ports';
import { idOf, type StoredUri } from '@/core/stored-uri';

import { needsOwnTurn } from '../../media/photo/orientation';
import { fileAt, files } from '../files';
import { asFailure, createStoredFile } from '../opfs';
import type { PhotoInput } from './decode';
import { leastBusySlot, POOL_SIZE, releaseSlot, slotFor, slotHolding } from './pool';
import { keepThumbnail, thumbnailFor } from './thumbnails';

const inputFor = async (source: PhotoSource): Promise<PhotoInput> => ({
  file: await fileAt(source.sourceUri),
  facts: source,
  heicDecoderUrl: new URL(Asset.fromModule(heicDecoder).uri, window.location.href).href,
});

/** Workers only compute and the page writes, so work that was abandoned leaves no file. */
async function store(uri: StoredUri, content: Blob | Uint8Array<ArrayBuffer>) {
  try {
    const writable = await (await createStoredFile(uri)).createWritable();
    await writable.write(content);
    await writable.close();
  } catch (error) {
    await files.remove(idOf(uri));
    throw asFailure(error, 'The result could not be written.');
  }
}

function writableFormats(): PhotoFormat[] {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
  const formats: PhotoFormat[] = ['jpeg', 'png', 'webp'];
  return formats.filter((format) =>
    canvas.toDataURL(`image/${format}`).startsWith(`data:image/${format}`),
  );
}

let formats: PhotoFormat[] | undefined;

export const photoEngine: PhotoEngine = {
  photoAbilities: {
    get formats() {
      return (formats ??= writableFormats());
    },
    fillsWhite: true,
    parallel: POOL_SIZE,
  },

  probePhoto: ({ uri }) => leastBusySlot().run(async (call) => call('probe', await fileAt(uri))),

  async compressPhoto(source, attempt, signal) {
    const bytes = await slotFor(source.sourceUri).run(
      async (call) => call('compress', { ...(await inputFor(source)), attempt }),
      signal,
    );
    const { outputUri, width, height } = attempt;
    await store(outputUri, bytes);
    return { uri: outputUri, bytes: bytes.length, width, height };
  },

  releasePhoto(source) {
    const slot = slotHolding(source.sourceUri);
    if (!slot) return;
    keepThumbnail(slot, source);
    releaseSlot(slot);
  },

  async cleanPhoto(source, outputUri, signal) {
    const slot = slotHolding(source.sourceUri) ?? leastBusySlot();
    const bytes = await slot.run(async (call) => call('clean', await inputFor(source)), signal);
    await store(outputUri, bytes);
    return { uri: outputUri, bytes: bytes.length, width: source.width, height: source.height };
  },

  async openPhoto(source) {
    const input = await inputFor(source);
    const isDrawable = source.mimeType !== 'image/heic' && !needsOwnTurn(source);
    const blob = isDrawable ? input.file : await leastBusySlot().run((call) => call('open', input));
    const url = URL.createObjectURL(blob);
    return { url, close: () => URL.revokeObjectURL(url) };
  },

  async writePhotoThumbnail(source, outputUri) {
    await store(outputUri, await thumbnailFor(source.sourceUri, await inputFor(source)));
  },
};
