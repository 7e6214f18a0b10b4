import fs from 'node:fs';

import { phone } from '@/testing/phone/phone';

import { historyFile } from './history-file';

const documents = () => fs.readdirSync(phone.pathTo('documents'));

/** False if the write finished before the kill came. */
async function writeKilledAfter(steps, text) {
  phone.device.stepsUntilKill = steps;
  const wasKilled = await historyFile.write(text).then(
    () => false,
    () => true,
  );
  phone.device.stepsUntilKill = Infinity;
  return wasKilled;
}

test('a kill at any step of a write leaves the old text or the new, whole', async () => {
  const seen = [];
  for (let steps = 0, wasKilled = true; wasKilled; steps++) {
    await historyFile.write('the old text');
    wasKilled = await writeKilledAfter(steps, 'the new text');
    seen.push(await historyFile.read());
    expect(documents()).toEqual(['history.json']);
  }
  expect(seen).toEqual([...Array(4).fill('the old text'), ...Array(3).fill('the new text')]);
});

test('so does a second kill, at any step of the write after it', async () => {
  for (let first = 0; first < 7; first++) {
    for (let second = 0; second < 10; second++) {
      await historyFile.write('text one');
      await writeKilledAfter(first, 'text two');
      await writeKilledAfter(second, 'text three');
      expect(['text one', 'text two', 'text three']).toContain(await historyFile.read());
    }
  }
});

test('half of the very first write is never read', async () => {
  await writeKilledAfter(2, 'the first text');
  expect(await historyFile.read()).toBeNull();
});

test('a full disk is named, and keeps the old text', async () => {
  await historyFile.write('old');
  phone.device.freeBytes = 5;
  await expect(historyFile.write('a longer text')).rejects.toMatchObject({ code: 'NoSpace' });
  expect(documents()).toEqual(['history.json']);
  expect(await historyFile.read()).toBe('old');
});

test('writes that overlap land in order', async () => {
  await Promise.all(['a', 'b', 'c'].map(historyFile.write));
  expect(await historyFile.read()).toBe('c');
});

test('each file that is set aside is kept until they are deleted', async () => {
  for (const text of ['first', 'second']) {
    await historyFile.write(text);
    await historyFile.setAside();
    expect(await historyFile.read()).toBeNull();
  }
  await historyFile.write('new');
  const texts = documents().map((name) => fs.readFileSync(phone.pathTo('documents', name), 'utf8'));
  expect(texts.sort()).toEqual(['first', 'new', 'second']);
  expect(await historyFile.hasSetAside()).toBe(true);

  await historyFile.deleteSetAside();
  expect(await historyFile.hasSetAside()).toBe(false);
  expect(documents()).toEqual(['history.json']);
});
