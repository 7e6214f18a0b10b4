import fs from 'node:fs';

import { fireEvent, within, screen } from '@testing-library/react-native';

import * as app from '@/testing/app';

const { phone, see, tap, waitFor } = app;
const problem = () => screen.findByTestId('problem');

beforeEach(() => app.launch());

test('1: first launch', async () => {
  expect(await see('Compressed files will appear here.')).toBeVisible();
  expect(screen.queryByTestId('recent-job')).toBeNull();
});

test('2: denied access', async () => {
  phone.library.permission = 'denied';
  await tap('Video');
  await tap('Open settings');
  expect(await problem()).toHaveTextContent(/Photo access is off/);
  expect(phone.system.settingsOpened).toBe(1);
  expect(phone.picking.calls).toEqual([]);
});

test('3: video level estimate', async () => {
  const [original] = await app.pick('Video', app.minuteClip);
  app.choose('Strong', 'Balanced');
  expect(screen.getByTestId('estimate')).toHaveTextContent(/About 27\.7 MB/);
  const [result] = await app.compress();
  expect(result).toHaveTextContent(/61 MB → 27\.7 MB/);
  expect(fs.statSync(original.item.path).size).toBe(app.minuteClip.bytes);
});

test('4: video target, on an encoder that overshoots', async () => {
  app.encoder.overshoot = 1.3;
  await app.pick('Video', { ...app.minuteClip, bytes: 100e6, durationMs: 120_000 });
  app.choose('Target size');
  await tap('Gmail 25 MB');
  await app.compress();
  expect(await see('Target met')).toBeVisible();
  expect(app.lastOutputs()).toMatchObject([{ targetMet: true, attempts: 2 }]);
  expect(app.lastOutputs()[0].outputBytes).toBeLessThanOrEqual(25e6);
});

test('5: unreachable target', async () => {
  await app.pick('Video', { ...app.minuteClip, durationMs: 600_000 });
  app.setTarget('1', 'MB');
  expect(await see(/This target may not be reachable.*18\.\d MB/)).toBeVisible();
  await app.compress();
  expect(await see('Closest reachable')).toBeVisible();
  expect(app.lastOutputs()).toMatchObject([{ targetMet: false, attempts: 1 }]);
});

test('6: photo batch', async () => {
  await app.pick('Photos', ...(await Promise.all([...'abcde'].map((n) => app.photo(`${n}.jpg`)))));
  fireEvent(screen.getAllByLabelText('Quality').at(-1), 'valueChange', 60);
  app.choose('1280');
  expect(await app.compress()).toHaveLength(5);
  expect(app.history()[0].settings).toMatchObject({ quality: 60, maxLongEdgePx: 1280 });
  for (const output of app.lastOutputs()) {
    expect(output).toMatchObject({ outcome: 'smaller', width: 1280, height: 960 });
    expect(output.outputBytes).toBeLessThan(2e6);
  }
  expect(app.cachedNames().filter((name) => name.endsWith('-small.jpg'))).toHaveLength(5);
});

test('7: photo target', async () => {
  await app.pick('Photos', await app.photo('Scan.jpg', 4e6));
  app.setTarget('300', 'KB');
  await app.compress();
  const [output] = app.lastOutputs();
  expect(await see('Target met')).toBeVisible();
  expect(output.outputBytes).toBeLessThanOrEqual(300_000);
  expect(output.attempts).toBeLessThanOrEqual(6);
});

test('8: save and share', async () => {
  const original = await app.finishVideo();
  await tap('Save to gallery');
  await see('Saved to “Compressed”');
  await tap('Share');
  await waitFor(() => expect(app.lastOutputs()[0].sharedAt).not.toBeNull());
  expect(phone.album('Compressed')).toMatchObject([{ fileName: 'Coast-small.mp4' }]);
  expect(phone.hasOriginal(original)).toBe(true);
  expect(JSON.stringify(phone.system.shares)).toContain('Coast-small.mp4');
});

test('9: cancel', async () => {
  app.holdEncodeAt(0.4);
  await app.pick('Video', app.shortClip);
  await tap('Compress');
  await screen.findByRole('progressbar', { value: { now: 40 } });
  expect(phone.system.wakeLocks.size).toBe(1);
  expect(app.cachedNames()).toContain('Coast-small.mp4');

  const cancel = await app.enabled('Cancel');
  fireEvent.press(cancel);
  fireEvent.press(cancel);
  await app.button('Compress');
  expect(app.route()).toBe('/video');
  expect(app.history()).toMatchObject([{ job: { status: 'cancelled' } }]);
  expect(app.cachedNames()).not.toContain('Coast-small.mp4');
  expect(phone.system.wakeLocks.size).toBe(0);

  await tap('Back');
  await waitFor(() => expect(app.cachedNames()).toEqual([]));
});

test('10: invalid target', async () => {
  await app.pick('Photos', await app.photo('Big.jpg', 5e6));
  app.setTarget('6', 'MB');
  expect(await app.button('Compress')).toBeDisabled();
  expect(await problem()).toHaveTextContent('This photo is only 5 MB. Enter a smaller size.');
});

test('11: offline', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await app.pick('Photos', await app.photo());
  const [result] = await app.compress();
  expect(within(result).getByRole('button', { name: 'Save to gallery' })).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
  fetch.mockRestore();
});

test('12: delete history', async () => {
  for (let job = 0; job < 3; job++) {
    await app.finishVideo();
    await tap('Close');
  }
  expect(await screen.findAllByTestId('recent-job')).toHaveLength(3);
  await tap('Settings');
  await see(/^Frees 8\.\d+ MB/);
  await tap('Clear history and cached outputs');
  await tap('Clear');
  await see('History cleared');
  await tap('Back');
  expect(await see('Compressed files will appear here.')).toBeVisible();
  expect([app.history(), phone.cachedFiles()]).toEqual([[], []]);
});
