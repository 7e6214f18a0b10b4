/** What React Native and Expo give a phone in place of Node's own, fuller globals. */
import fs from 'node:fs';

import { TextDecoder } from 'expo/src/winter/TextDecoder';

export { AbortController, AbortSignal } from 'abort-controller';

const globals: Record<string, unknown> = { TextDecoder, TextEncoder };
const streams = fs.readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8');
new Function('globalThis', streams)(globals);

export { globals as globalThis, TextDecoder };
export const { WritableStream } = globals;
export const navigator = { product: 'ReactNative' };
export const FinalizationRegistry = undefined;
