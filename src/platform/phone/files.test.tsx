import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { Platform } from 'react-native';

import { phone } from '@/testing/phone/phone';

import { files } from './files';
import { lifecycle } from './lifecycle';
import { picker } from './picker';
import { sharer } from './sharer';
import { prepare } from './store';

const isIos = Platform.OS === 'ios';
const onAndroid = isIos ? test.skip : test;
const pick = (kind, options = {}) =>
  picker.pick(kind, { limit: kind === 'video' ? 1 : 50, needAssetIds: false, ...options });

describe('the store', () => {
  test('lists, opens and removes its files', async () => {
    expect([await files.ids(), await files.usedBytes()]).toEqual([[], 0]);
    prepare('a/one.jpg').write('12345');
    expect([await files.ids(), await files.usedBytes()]).toEqual([['a'], 5]);
    expect((await files.open('a/one.jpg')).url).toMatch(/^file:.*\/snug\/a\/one\.jpg$/);
    await files.remove('a');
    await files.remove('a');
    expect([await files.sizeOf('a/one.jpg'), await files.open('a/one.jpg')]).toEqual([null, null]);
  });

  test.each(['', '.', '..', '../../documents'])('refuses to remove "%s"', async (id) => {
    prepare('a/one.jpg').write('12345');
    await expect(files.remove(id)).rejects.toThrow('Not a store id');
    expect(await files.sizeOf('a/one.jpg')).toBe(5);
  });

  test('clears what the libraries left, and nothing else', async () => {
    const scratch = isIos ? 'tmp' : 'cache';
    const kept = [`${scratch}/other.mp4`, `cache/snug/a/${randomUUID()}.mp4`];
    const strays = [
      `${scratch}/${randomUUID()}${isIos ? '-539-01F95B32' : ''}.mp4`,
      `${scratch}/${randomUUID()}-streamable.mp4`,
      ...['ImagePicker', 'ImageManipulator', 'VideoThumbnails'].map((name) => `cache/${name}/x`),
    ];
    for (const file of [...kept, ...strays].map((name) => path.join(phone.device.root, name))) {
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(file, 'x');
    }
    await files.clearScratch();
    expect(phone.cachedFiles().sort()).toEqual(kept.sort());
  });
});

describe('the picker', () => {
  test('moves its one copy into the store, named by type', async () => {
    const [original] = phone.willPick({ name: '../Été.MOV', bytes: 900, inCloud: true });
    const [file] = await pick('video');
    expect(file).toMatchObject({ fileName: '../Été.MOV', bytes: 900 });
    expect(file.assetId).toBe(isIos ? original.item.id : null);
    expect(phone.cachedFiles()).toEqual([expect.stringMatching(/snug\/[\w-]+\/source\.mov$/)]);
    expect(phone.device.costs.copies).toBe(1);
  });

  test('gives nothing when dismissed', async () => expect(await pick('photo')).toEqual([]));

  test('leaves nothing behind when one item fails the pick', async () => {
    phone.willPick({ name: 'a.jpg', bytes: 9 }, { name: 'b.jpg', bytes: 9, unreadable: true });
    await expect(pick('photo')).rejects.toThrow('One of these photos could not be opened');
    expect(phone.cachedFiles()).toEqual([]);
  });

  test('names a full disk', async () => {
    phone.willPick({ name: 'a.mp4', bytes: 50e6 });
    phone.device.freeBytes = 20e6;
    await expect(pick('video')).rejects.toMatchObject({ code: 'NoSpace' });
  });

  onAndroid('copies, and never moves, a file that is not its own copy', async () => {
    const [original] = phone.willPick({ name: 'a.jpg', bytes: 9, untyped: true });
    expect(await pick('photo')).toMatchObject([{ bytes: 9, assetId: null }]);
    expect(fs.statSync(original.item.path).size).toBe(9);
  });

  onAndroid('shows that the document picker was given too many', async () => {
    phone.willPick(...Array(5).fill({ name: 'a.jpg', bytes: 9 }));
    expect(await pick('photo', { limit: 2, needAssetIds: true })).toHaveLength(3);
  });
});

test('one file or several go in one share sheet, under their own names', async () => {
  const uris = ['a/Été [1].jpg', 'b/two.jpg'];
  uris.forEach((uri) => prepare(uri).write('x'));
  await sharer.share(uris.slice(0, 1));
  await sharer.share(uris);
  expect(phone.system.shares.map((sheet) => sheet.map(({ name }) => name))).toEqual([
    ['Été [1].jpg'],
    ['Été [1].jpg', 'two.jpg'],
  ]);
  await expect(sharer.share(['c/purged.jpg'])).rejects.toThrow('no longer here');
});

test('only the real background counts, and only while it is listened for', () => {
  const listener = jest.fn();
  const stop = lifecycle.onBackground(listener);
  ['inactive', 'active', 'background'].forEach(phone.setAppState);
  stop();
  phone.setAppState('background');
  expect(listener).toHaveBeenCalledTimes(1);
});
