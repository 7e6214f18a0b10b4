/**
 * The real routes over the real phone adapters and the doubles of their native modules. Only the
 * video engine is the stand-in, since its probe does not load under jest-expo.
 */
import fs from 'node:fs';

import { configure, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import sharp from 'sharp';
import { toast } from 'sonner-native';

import { parseHistory } from '@/core/history';
import { idOf } from '@/core/stored-uri';
import { files } from '@/platform/phone/files';
import { prepare } from '@/platform/phone/store';

import { phone } from './phone/phone';
import { createStandIn } from './stand-in-compressor';

const standIn = createStandIn({
  sizeOf: files.sizeOf,
  write: (uri, bytes) => prepare(uri).write(new Uint8Array(bytes)),
  remove: (uri) => files.remove(idOf(uri)),
});
jest.doMock('@/platform/phone/video/engine', () => ({ videoEngine: standIn.compressor }));
beforeEach(standIn.reset);
// Reanimated's own mock lacks this, and the toasts call it.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

export { phone, waitFor };
export const encoder = standIn.controls;

configure({ asyncUtilTimeout: 10_000 });

/** 60 s at 8,000 kbps, with 128 kbps of sound. */
export const minuteClip = {
  name: 'Butterfly.mov',
  bytes: 60_960_000,
  durationMs: 60_000,
  width: 1920,
  height: 1080,
};
export const shortClip = { ...minuteClip, name: 'Coast.mp4', bytes: 2_032_000, durationMs: 2000 };

let jpeg: Promise<Buffer>;

/** A real 3 MP JPEG with detail in it, padded to `bytes`. */
export async function photo(name = 'Field.jpg', bytes = 2_000_000) {
  const raw = { width: 500, height: 375, channels: 3 } as const;
  let state = 1;
  const random = () => (state = Math.imul(state, 1664525) + 1013904223) >>> 25;
  jpeg ??= sharp(Uint8Array.from({ length: 500 * 375 * 3 }, random), { raw })
    .resize(2000, 1500)
    .jpeg({ quality: 90 })
    .toBuffer();
  return { name, content: await jpeg, bytes, width: 2000, height: 1500 };
}

let router: ReturnType<typeof renderRouter>;
export const route = () => router.getPathname();

/** Launches the app. A second call is a restart on the same phone. */
export async function launch(initialUrl = '/') {
  toast.dismiss();
  router?.unmount();
  router = renderRouter('./src/app', { initialUrl });
  // The app works on between a test's steps, as on a phone, so tests wait for what they expect.
  jest.useRealTimers();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('button');
}

export const button = (name) => screen.findByRole('button', { name });
export const see = (text) => screen.findByText(text);
export const enabled = (name) => screen.findByRole('button', { name, disabled: false });
export const tap = async (name) => void fireEvent.press(await enabled(name));
export const choose = (...names) =>
  names.forEach((name) => fireEvent.press(screen.getByRole('radio', { name })));

export function setTarget(text, unit) {
  choose('Target size', unit);
  fireEvent.changeText(screen.getByTestId('target-input'), text);
}

/** From Home to the settings of these files. Gives the originals. */
export async function pick(kind: 'Video' | 'Photos', ...picked) {
  const originals = phone.willPick(...picked);
  await tap(kind);
  await button('Compress');
  return originals;
}

export async function compress() {
  await tap('Compress');
  return screen.findAllByTestId('result-item');
}

/** From Home to the Result of a short video. Gives the original. */
export async function finishVideo() {
  const [original] = await pick('Video', shortClip);
  await compress();
  return original;
}

export function holdEncodeAt(point) {
  encoder.onStep = (fraction) => new Promise((goOn) => fraction < point && goOn());
}

export const history = () =>
  parseHistory(fs.readFileSync(phone.pathTo('documents', 'history.json'), 'utf8'));

export const lastOutputs = () => history()[0].entries.map(({ output }) => output);

/** The names of the cached files. */
export const cachedNames = () =>
  phone
    .cachedFiles()
    .map((file) => file.split('/').at(-1))
    .sort();

export function deleteSavedCopies() {
  const { library } = phone;
  library.items.filter((item) => item.savedByApp).forEach((item) => fs.rmSync(item.path));
  library.items = library.items.filter((item) => !item.savedByApp);
}

export const setPreferences = (preferences) =>
  phone.system.keyValues.set('preferences', JSON.stringify(preferences));
