import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/core/ports';

import { downloads } from './browser/downloads';
import { files } from './browser/files';
import { historyFile } from './browser/history-file';
import { lifecycle } from './browser/lifecycle';
import { photoEngine } from './browser/photo/engine';
import { createPicker } from './browser/picker';
import { sharer } from './browser/share';
import { prepareForVideo, videoEngine } from './browser/video/engine';

export const services: Services = {
  compressor: { ...videoEngine, ...photoEngine },
  files,
  historyFile,
  keyValues: AsyncStorage,
  // An engine starts while the user is still choosing.
  picker: createPicker((kind) => kind === 'video' && prepareForVideo()),
  saver: downloads,
  sharer,
  lifecycle,
  newId: () => crypto.randomUUID(),
};
