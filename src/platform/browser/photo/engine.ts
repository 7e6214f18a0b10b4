import { Asset } from 'expo-asset';
import heicDecoder from 'libheif-js/libheif-wasm/libheif.wasm';

import type { PhotoSource } from '@/core/model';
import type { PhotoEngine, PhotoFormat } from '@/core/ports';
import { idOf, type StoredUri } from '@/core/stored-uri';

import { needsOwnTurn } from '../../media/photo/orientation';
import { fileAt, files } from '../files';
import { createStoredFile, writeWhole } from '../opfs';
import type { PhotoInput } from './decode';
import { leastBusySlot, POOL_SIZE, slotFor, slotHolding, type Call, type Slot } from './pool';
import { keepThumbnail, thumbnailFor } from './thumbnails';

const inputFor = async (source: PhotoSource): Promise<PhotoInput> => ({
  file: await fileAt(source.sourceUri),
  facts: source,
  heicDecoderUrl: new URL(Asset.fromModule(heicDecoder).uri, window.location.href).href,
});

/** Has a worker write a file. After a failure or an abort, none is left. */
async function written(
  slot: Slot,
  uri: StoredUri,
  signal: AbortSignal,
  task: (call: Call) => Promise<number>,
) {
  try {
    return { uri, bytes: await slot.run(task, signal) };
  } catch (error) {
    // An abandoned worker may be creating or writing the file at this moment, so it is deleted
    // again once that worker is done.
    const remove = () => files.remove(idOf(uri)).catch(() => {});
    await remove();
    void slot.run(remove);
    throw error;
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
    const file = await written(slotFor(source.sourceUri), attempt.outputUri, signal, async (call) =>
      call('compress', { ...(await inputFor(source)), attempt }),
    );
    return { ...file, width: attempt.width, height: attempt.height };
  },

  releasePhoto(source) {
    const slot = slotHolding(source.sourceUri);
    if (!slot) return;
    keepThumbnail(slot, source);
    slot.release();
  },

  async cleanPhoto(source, outputUri, signal) {
    const slot = slotHolding(source.sourceUri) ?? leastBusySlot();
    const file = await written(slot, outputUri, signal, async (call) =>
      call('clean', { ...(await inputFor(source)), outputUri }),
    );
    return { ...file, width: source.width, height: source.height };
  },

  async openPhoto(source) {
    const input = await inputFor(source);
    const isDrawable = source.mimeType !== 'image/heic' && !needsOwnTurn(source);
    const blob = isDrawable ? input.file : await leastBusySlot().run((call) => call('open', input));
    const url = URL.createObjectURL(blob);
    return { url, close: () => URL.revokeObjectURL(url) };
  },

  async writePhotoThumbnail(source, outputUri) {
    const thumbnail = await thumbnailFor(source.sourceUri, await inputFor(source));
    await writeWhole(await createStoredFile(outputUri), thumbnail);
  },
};
