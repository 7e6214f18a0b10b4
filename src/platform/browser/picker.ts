import { Asset } from 'expo-asset';

import type { MediaKind } from '@/core/model';
import type { PickedFile, Picker } from '@/core/ports';
import { extensionOf, sourceUriFor } from '@/core/stored-uri';

import { holdPicked } from './files';

/** Some systems know no type for the formats that are named by extension. */
const ACCEPT: Record<MediaKind, string> = {
  video: 'video/*,.mkv,.mov',
  photo: 'image/*,.heic,.heif',
};

function adopt(file: File): PickedFile {
  const uri = sourceUriFor(crypto.randomUUID(), extensionOf(file.name));
  holdPicked(uri, file);
  return { uri, fileName: file.name, bytes: file.size, assetId: null };
}

/** A plain file input: expo-image-picker's web build loads each file before it returns. */
export function createPicker(onOpen: (kind: MediaKind) => void): Picker {
  return {
    pick: (kind, { limit }) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        Object.assign(input, {
          type: 'file',
          accept: ACCEPT[kind],
          multiple: limit > 1,
          hidden: true,
        });
        input.onchange = input.oncancel = () => {
          resolve([...(input.files ?? [])].map(adopt));
          input.remove();
        };
        document.body.append(input);
        input.click();
        onOpen(kind);
      }),

    async pickBundled(asset, fileName) {
      const response = await fetch(Asset.fromModule(asset).uri);
      return adopt(new File([await response.blob()], fileName));
    },
  };
}
