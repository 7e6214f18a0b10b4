import { createFakeDevice } from '@/testing/fake-services';
import history from '@/testing/stored-v1/history.json';
import preferences from '@/testing/stored-v1/preferences.json';

import { serialiseHistory } from './history';
import { launchSnug } from './snug';
import { idOf } from './stored-uri';

// What version 1.0.0 stored. Every later release must open it whole: never edit the fixtures.

test('a version 1 history opens whole, and keeps its files', async () => {
  const device = createFakeDevice();
  device.history = JSON.stringify(history);
  const outputIds = history.outputs.flatMap(({ outputUri }) => (outputUri ? idOf(outputUri) : []));
  outputIds.forEach((id) => device.files.set(id, 1));

  const opened = (await launchSnug(device.services)).state.getState().history;
  expect(opened.map(({ job }) => job.status)).toEqual(['failed', 'cancelled', 'done', 'done']);
  expect(JSON.parse(serialiseHistory(opened))).toEqual(history);
  expect([...device.files.keys()]).toEqual(outputIds);
});

test('version 1 preferences open whole', async () => {
  const device = createFakeDevice();
  device.keyValues.set('preferences', JSON.stringify(preferences));
  expect((await launchSnug(device.services)).state.getState().preferences).toMatchObject({
    defaultMode: 'target',
    defaultVideoLevel: 'strong',
    defaultPhotoQuality: 55,
    replaceOriginal: true,
    albumName: 'Sent 2027',
  });
});
