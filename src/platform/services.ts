import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/core/ports';

import { files } from './phone/files';
import { gallery } from './phone/gallery';
import { historyFile } from './phone/history-file';
import { lifecycle } from './phone/lifecycle';
import { photoEngine } from './phone/photo/engine';
import { picker } from './phone/picker';
import { sharer } from './phone/sharer';
import { videoEngine } from './phone/video/engine';

export const services: Services = {
  compressor: { ...videoEngine, ...photoEngine },
  files,
  historyFile,
  keyValues: AsyncStorage,
  picker,
  saver: gallery,
  sharer,
  lifecycle,
  newId: randomUUID,
};
