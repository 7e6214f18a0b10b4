import fs from 'node:fs';

import { act, fireEvent, within, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import * as app from '@/testing/app';

const { phone, see, tap, waitFor } = app;
const isIos = Platform.OS === 'ios';
const saved = () => phone.library.items.filter((item) => item.savedByApp);

async function finishBatch(...extra) {
  await app.launch();
  await app.pick('Photos', await app.photo('a.jpg'), await app.photo('a.jpg'), ...extra);
  app.choose('800');
  return app.compress();
}

describe('saving', () => {
  test('twice, or by a double tap, makes one copy; after the user deletes it, another', async () => {
    await app.launch();
    await app.finishVideo();
    const save = await app.button('Save to gallery');
    fireEvent.press(save);
    fireEvent.press(save);
    await see('Saved to “Compressed”');
    await tap('Save to gallery');
    await see('Already in your gallery');
    expect(saved()).toHaveLength(1);

    app.deleteSavedCopies();
    await tap('Save to gallery');
    await waitFor(() => expect(saved()).toHaveLength(1));
  });

  test.each(['limited', 'add-only'])('works under %s access', async (permission) => {
    await app.launch();
    await app.finishVideo();
    phone.library.permission = permission;
    await tap('Save to gallery');
    await see(isIos ? /Saved to your library. Albums need full access/ : 'Saved to “Compressed”');
    expect(saved()).toHaveLength(1);
  });

  test('when denied carries on once access is given in Settings', async () => {
    // Android 11 and later save without permission.
    if (!isIos) phone.device.osVersion = 29;
    await app.launch();
    await app.finishVideo();
    phone.library.permission = 'denied';
    await tap('Save to gallery');
    await tap('Open settings');
    act(() => phone.setAppState('background'));
    phone.library.permission = 'full';
    act(() => phone.setAppState('active'));
    await see('Saved to “Compressed”');
    expect(saved()).toHaveLength(1);
  });

  test('a batch leaves out a bad file, and says which copy the disk had no room for', async () => {
    const items = await finishBatch({ name: 'broken.jpg', content: 'not a photo' });
    expect(within(items[2]).getByTestId('problem')).toHaveTextContent(/^Failed\./);

    phone.device.freeBytes = app.lastOutputs()[0].outputBytes * 1.5;
    await tap('Save all');
    await see(/^1 file not saved. Not enough storage/);
    expect(within(items[0]).queryByTestId('problem')).toBeNull();
    expect(within(items[1]).getByTestId('problem')).toHaveTextContent(/^Not saved/);

    phone.device.freeBytes = 1e9;
    await tap('Save all');
    await waitFor(() =>
      expect(saved().map(({ fileName }) => fileName)).toEqual(['a-small.jpg', 'a-small-2.jpg']),
    );
  });
});

test('a save that fails after Result has closed still says so', async () => {
  await finishBatch();
  const { gallery } = jest.requireActual('@/platform/phone/gallery');
  let refuse;
  const save = jest
    .spyOn(gallery, 'save')
    .mockReturnValueOnce(new Promise((_, no) => (refuse = no)));
  await tap('Save all');
  await tap('Close');
  await app.button('Video');
  refuse(new Error('refused'));
  expect(await see(/^1 file not saved/)).toBeVisible();
  save.mockRestore();
});

test('a batch’s total leaves out a deleted output', async () => {
  const [first] = await finishBatch();
  await see(/^4 MB → /);
  fireEvent.press(within(first).getByRole('button', { name: 'Delete output' }));
  await tap('Delete');
  await see('Output deleted');
  expect(screen.queryByText(/^4 MB → /)).toBeNull();
});

test('Share all opens one sheet with every photo', async () => {
  await finishBatch();
  await tap('Share all');
  await waitFor(() => expect(app.lastOutputs()[1].sharedAt).not.toBeNull());
  expect(phone.system.shares).toHaveLength(1);
  expect(JSON.stringify(phone.system.shares)).toMatch(/a-small\.jpg.*a-small-2\.jpg/);
});

test('a video that cannot shrink is Already optimised: shared, never saved', async () => {
  await app.launch();
  await app.pick('Video', { ...app.minuteClip, bytes: 1_500_000 });
  await see('These settings will not make this video any smaller.');
  await app.compress();
  expect(await see('Already optimised')).toBeVisible();
  expect(await app.button('Share original')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save to gallery' })).toBeNull();
  expect(app.encoder.attempts).toEqual([]);
});

describe('Replace original', () => {
  async function saveWithReplace(arrange = () => {}) {
    app.setPreferences({ replaceOriginal: true });
    await app.launch();
    const original = await app.finishVideo();
    arrange();
    await tap('Save to gallery');
    return original;
  }

  test('is off by default', async () => {
    await app.launch();
    await app.finishVideo();
    await tap('Save to gallery');
    await see('Saved to “Compressed”');
    expect(screen.queryByText('Delete the original?')).toBeNull();
  });

  test('deletes after the app’s question, which names what is lost, and the system’s', async () => {
    const original = await saveWithReplace();
    await see('The saved copy lacks the original’s location and full detail.');
    expect(phone.hasOriginal(original)).toBe(true);
    await tap('Delete');
    await see('Original deleted');
    expect(phone.hasOriginal(original)).toBe(false);
    expect(phone.library.deletePrompts).toBe(1);
    expect(saved()).toHaveLength(1);
  });

  test.each([
    ['the user says no', () => {}, 'Keep', 'Saved to “Compressed”'],
    [
      'the system’s question is refused',
      () => (phone.library.confirmsDelete = false),
      'Delete',
      /not allowed/,
    ],
    ['the copy is damaged', () => (phone.library.damagesNextSave = true), null, /could not verify/],
    ['the save fails', () => (phone.device.freeBytes = 10), null, /not saved. Not enough storage/],
  ])('keeps the original when %s', async (_, arrange, answer, words) => {
    const original = await saveWithReplace(arrange);
    if (answer) await tap(answer);
    await see(words);
    expect(screen.queryByText('Delete the original?')).toBeNull();
    expect(phone.hasOriginal(original)).toBe(true);
  });

  test('keeps the original when the copy goes while the question is open', async () => {
    const original = await saveWithReplace();
    await see('Delete the original?');
    app.deleteSavedCopies();
    await tap('Delete');
    await see(/could not verify/);
    expect(phone.hasOriginal(original)).toBe(true);
  });
});

test('Delete output removes the job and its files, and no saved copy', async () => {
  await app.launch();
  await app.finishVideo();
  await tap('Save to gallery');
  await see('Saved to “Compressed”');
  await tap('Delete output');
  await tap('Delete');
  await see('Compressed files will appear here.');
  await waitFor(() => expect(phone.cachedFiles()).toEqual([]));
  expect(saved()).toHaveLength(1);
});

test('a purged output says so, and can be made again', async () => {
  await app.launch();
  await app.finishVideo();
  fs.rmSync(phone.pathTo('cache', 'snug', app.lastOutputs()[0].outputUri));
  await app.launch();
  fireEvent.press(await screen.findByTestId('recent-job'));
  await see(/The system removed this file/);
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await tap('Try other settings');
  await app.compress();
  expect(await app.button('Share')).toBeVisible();
});
