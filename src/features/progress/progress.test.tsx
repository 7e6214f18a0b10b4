import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import * as app from '@/testing/app';

const { phone, see, tap, waitFor } = app;
const statuses = () => app.history().map(({ job }) => job.status);

async function startHeld() {
  app.holdEncodeAt(0.4);
  await app.pick('Video', app.shortClip);
  app.choose('Strong');
  await tap('Compress');
  await screen.findByRole('progressbar', { value: { now: 40 } });
  app.encoder.onStep = async () => {};
}

beforeEach(() => app.launch());

test('a double tap on Compress runs one job', async () => {
  await app.pick('Video', app.shortClip);
  const compress = await app.button('Compress');
  fireEvent.press(compress);
  fireEvent.press(compress);
  await screen.findByTestId('result-item');
  expect(statuses()).toEqual(['done']);
  await tap('Close');
  expect(await screen.findByTestId('recent-job')).toHaveTextContent(
    /Coast\.mp4.*2\.03 MB → .*Today/,
  );
});

test('the background interrupts a video, and Retry finishes it with the same settings', async () => {
  await startHeld();
  act(() => phone.setAppState('inactive'));
  expect(statuses()).toEqual(['running']);
  act(() => phone.setAppState('background'));
  expect(await screen.findByTestId('problem')).toHaveTextContent(/Interrupted/);
  expect(app.cachedNames()).not.toContain('Coast-small.mp4');

  act(() => phone.setAppState('active'));
  await tap('Retry');
  await app.button('Save to gallery');
  expect(app.history()).toMatchObject([{ job: { status: 'done' }, settings: { level: 'strong' } }]);
});

test('Back cancels, and leaves the settings as they were', async () => {
  await startHeld();
  act(() => router.back());
  await waitFor(() => expect(statuses()).toEqual(['cancelled']));
  expect(app.route()).toBe('/video');
  expect(screen.getByRole('radio', { name: 'Strong' })).toBeChecked();
  expect(app.cachedNames()).not.toContain('Coast-small.mp4');
});

test('the hardware back button asks first', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startHeld();
  act(() => void listen.mock.calls.at(-1)[1]());
  await see('Stop compressing?');
  expect(statuses()).toEqual(['running']);
  await tap('Stop');
  await app.button('Compress');
  expect(statuses()).toEqual(['cancelled']);
});

test('without enough storage nothing starts', async () => {
  await app.pick('Video', app.shortClip);
  phone.device.freeBytes = 1_000_000;
  await tap('Compress');
  expect(await screen.findByTestId('problem')).toHaveTextContent(/^Not enough storage/);
  expect([app.route(), app.encoder.attempts]).toEqual(['/video', []]);
});

test('sound that the device would corrupt waits for Keep audio to go off', async () => {
  app.encoder.facts = { audio: { codec: 'opus', kbps: 64, channels: 2, sampleRateHz: 48000 } };
  await app.pick('Video', app.shortClip);
  expect(await app.button('Compress')).toBeDisabled();
  fireEvent.press(screen.getByRole('switch', { name: 'Keep audio' }));
  await app.compress();
  expect(app.encoder.attempts).toMatchObject([{ audioKbps: 0 }]);
});
