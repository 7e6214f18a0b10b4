import { Platform } from 'react-native';

import { phone } from '@/testing/phone/phone';

import { files } from './files';
import { gallery } from './gallery';
import { picker } from './picker';
import { prepare } from './store';

const isIos = Platform.OS === 'ios';
const onAndroid = isIos ? test.skip : test;

function stored(uri = 'a/clip-small.mp4') {
  prepare(uri).write('a small video');
  return uri;
}

async function picked(spec = {}) {
  const [original] = phone.willPick({ name: 'clip.mp4', bytes: 100, ...spec });
  const [{ assetId }] = await picker.pick('video', { limit: 1, needAssetIds: true });
  return { original, assetId };
}

test('access follows the system, also after a change in its settings', async () => {
  Object.assign(phone.library, { permission: 'unasked', answer: 'denied' });
  expect(await gallery.access()).toBe('unasked');
  expect(await gallery.requestAccess()).toBe('denied');
  await gallery.openSettings();
  expect(phone.system.settingsOpened).toBe(1);
  phone.library.permission = 'limited';
  expect(await gallery.access()).toBe('limited');
});

test('saves made at once go to one album, and leave the stored files', async () => {
  const uris = [stored('a/one.mp4'), stored('b/two.jpg')];
  const saved = await Promise.all(uris.map((uri) => gallery.save(uri, 'Compressed')));
  expect(saved.map(({ inAlbum }) => inAlbum)).toEqual([true, true]);
  expect(phone.library.albums).toEqual(['Compressed']);
  expect(phone.album('Compressed').map(({ fileName }) => fileName)).toEqual(['one.mp4', 'two.jpg']);
  expect(await files.sizeOf(uris[0])).toBe(13);
  expect(phone.device.costs.copies).toBe(2);
});

test.each([
  ['full', true, 'whole'],
  ['limited', !isIos, 'whole'],
  ['add-only', !isIos, isIos ? 'unknown' : 'whole'],
])('with %s access a save works, and says where it went', async (permission, inAlbum, copy) => {
  phone.library.permission = permission;
  const saved = await gallery.save(stored(), 'Compressed');
  expect(saved.inAlbum).toBe(inAlbum);
  expect(phone.album(inAlbum ? 'Compressed' : null)).toHaveLength(1);
  expect(await gallery.findCopy(saved.assetId, 'a/clip-small.mp4')).toBe(copy);
});

test('with access denied only Android 11 and later can save', async () => {
  phone.library.permission = 'denied';
  expect(await gallery.canSave()).toBe(!isIos);
  if (!isIos) phone.device.osVersion = 29;
  await expect(gallery.save(stored(), 'Compressed')).rejects.toMatchObject({ code: 'NoAccess' });
});

onAndroid('the id of a copy is its last, where a move changes it', async () => {
  phone.device.osVersion = 29;
  const { assetId } = await gallery.save(stored(), 'Compressed');
  expect(await gallery.findCopy(assetId, 'a/clip-small.mp4')).toBe('whole');
});

test.each(["Mum's party! [1] ~{2}", 'Été à 東京 🎉', 'a+b & c=d; e'])('saves %s', async (name) => {
  await gallery.save(stored(`a/${name}.mp4`), 'Compressed');
  expect(phone.album('Compressed')[0].fileName).toBe(`${name}.mp4`);
});

test('a full disk is named', async () => {
  const uri = stored();
  phone.device.freeBytes = 5;
  await expect(gallery.save(uri, 'Compressed')).rejects.toMatchObject({ code: 'NoSpace' });
});

test('a damaged copy does not count as saved', async () => {
  phone.library.damagesNextSave = true;
  const { assetId } = await gallery.save(stored(), 'Compressed');
  expect(await gallery.findCopy(assetId, 'a/clip-small.mp4')).toBe('missing');
});

test('only Android restricts album names', () => {
  expect(gallery.albumNameProblem('Small_videos - 2')).toBeNull();
  for (const name of ['Été', '../DCIM', 'a/b']) {
    expect(gallery.albumNameProblem(name) === null).toBe(isIos);
  }
});

test('deletes an original by the picker’s id, after the system has asked', async () => {
  const [kept, chosen] = [await picked(), await picked()];
  expect(await gallery.deleteOriginals([chosen.assetId])).toBe('deleted');
  expect(phone.library.deletePrompts).toBe(1);
  expect([kept, chosen].map(({ original }) => phone.hasOriginal(original))).toEqual([true, false]);
});

test.each(isIos ? [18] : [34, 29])('reports a refused delete on version %i', async (version) => {
  phone.device.osVersion = version;
  phone.library.confirmsDelete = false;
  const { original, assetId } = await picked();
  expect(await gallery.deleteOriginals([assetId])).toBe('refused');
  expect(phone.hasOriginal(original)).toBe(true);
});

test('deletes none when limited access hides one', async () => {
  phone.library.permission = 'limited';
  const both = [await picked(), await picked({ allowed: false })];
  expect(await gallery.deleteOriginals(both.map(({ assetId }) => assetId))).toBe('not-found');
  expect(both.every(({ original }) => phone.hasOriginal(original))).toBe(true);
});
