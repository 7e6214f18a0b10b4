/** What React Native and Expo give a phone in place of Node's own, fuller globals. */
import fs from 'node:fs';

export { AbortController, AbortSignal } from 'abort-controller';
export { TextDecoder } from 'expo/src/winter/TextDecoder';

const streams: { WritableStream?: unknown } = {};
const polyfill = fs.readFileSync(require.resolve('expo/virtual/streams.js'), 'utf8');
new Function('globalThis', polyfill)(streams);

export const { WritableStream } = streams;
export const navigator = { product: 'ReactNative' };
export const FinalizationRegistry = undefined;
