import path from 'node:path';

import { device, discardDevice, filesUnder, folderPath, resetDevice } from './device';
import { addOriginal, picking, type Original, type OriginalSpec } from './image-picker';
import { library } from './media-library';
import { encoder } from './native-compressor';
import { setAppState, system } from './system';

/** What a test can do to the phone, and see of it. The state objects can be changed directly. */
export const phone = {
  /** `os`, `osVersion`, `freeBytes`, `stepsUntilKill`, `costs`. */
  device,
  /** `permission`, `answer`, `items`, `confirmsDelete`, `deletePrompts`, `damagesNextSave`. */
  library,
  /** `shares`, `keyValues`, `settingsOpened`, `wakeLocks`. */
  system,
  /** `codecs`, `patched`, `overshoot`, `floorBitsPerPixel`, `maxShortSide`, `onStage`, `calls`. */
  encoder,
  /** `calls`: the options of each pick. */
  picking,

  reset: resetDevice,
  discard: discardDevice,
  setAppState,

  /** Puts files in the user's library, and has the user choose them when the picker next opens. */
  willPick(...files: (OriginalSpec | Original)[]): Original[] {
    const originals = files.map((file) => ('item' in file ? file : addOriginal(file)));
    picking.queue.push(originals);
    return originals;
  },

  /** What the app has saved to an album, or with null to none. */
  album: (name: string | null) =>
    library.items.filter((item) => item.savedByApp && item.album === name),

  hasOriginal: ({ item }: Original) => library.items.includes(item),

  /** Every file in the app's cache and temporary folders, such as `cache/snug/<id>/source.mp4`. */
  cachedFiles: () =>
    [folderPath('cache'), folderPath('tmp')]
      .flatMap(filesUnder)
      .map((file) => path.relative(device.root, file)),

  /** A real path, for a test to read or damage: `pathTo('documents', 'history.json')`. */
  pathTo: folderPath,
};
