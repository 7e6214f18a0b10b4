/** Stands a whole phone behind the real adapters, new for each test. See `phone.ts`. */
import 'react-native-gesture-handler/jestSetup';

import { useEffect, useId } from 'react';
import { AppState, Linking, Platform } from 'react-native';

import { doubles } from './modules';
import { phone } from './phone';
import * as system from './system';

for (const [name, double] of Object.entries(doubles)) {
  jest.doMock(name, () => jest.requireActual(`./${double}`));
}
jest.doMock('expo-video', () => jest.requireActual('./video-player'));
jest.doMock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.doMock('expo-keep-awake', () => ({
  useKeepAwake() {
    const tag = useId();
    useEffect(() => {
      phone.system.wakeLocks.add(tag);
      return () => void phone.system.wakeLocks.delete(tag);
    }, [tag]);
  },
}));

Object.defineProperty(Platform, 'Version', { get: () => system.Platform.Version });
Object.defineProperty(AppState, 'currentState', { get: () => system.AppState.currentState });
Object.assign(AppState, { addEventListener: system.AppState.addEventListener });
Object.assign(Linking, { openSettings: system.openSettings });

const reset = () => phone.reset(Platform.OS === 'ios' ? 'ios' : 'android');
// Once now, for what modules do as they load.
reset();
beforeEach(reset);
afterAll(phone.discard);
