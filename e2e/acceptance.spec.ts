import { createHash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { peakVolumeDb, probe } from './support/ffmpeg';
import { makePhoto, makeVideo } from './support/fixtures';
import { expect, test } from './support/test';

// Checks 2 and 8 need a photo library, so they run under the phone presets. Check 11 is in
// offline.spec.ts.

const sizeOf = (file) => statSync(file).size;
const hashOf = (file) => createHash('sha1').update(readFileSync(file)).digest('hex');
const SMALL = { width: 320, height: 180 };

function expectPlayable(file, seconds) {
  const { streams, durationMs } = probe(file);
  expect(streams.map((stream) => stream.codec_name).sort()).toEqual(['aac', 'h264']);
  expect(durationMs / 1000).toBeCloseTo(seconds, 0);
  expect(peakVolumeDb(file)).toBeGreaterThan(-20);
}

test('1: first launch', async ({ snug }) => {
  await expect(snug.page.getByText('Compressed files will appear here.')).toBeVisible();
  await expect(snug.shown('recent-job')).toHaveCount(0);
  await expect(snug.button('Try a sample')).toHaveCount(0);
});

test('3: video level estimate', async ({ snug }) => {
  const source = makeVideo({ seconds: 60, kbps: 8000, width: 480, height: 270, grain: 24 });
  const before = hashOf(source);
  await snug.pick('video', source);
  await snug.choose('Level', 'Balanced');
  expect(await snug.estimate()).toMatch(/About 27\.[678] MB/);
  expect(await snug.compress()).toBeNull();
  const output = await snug.save();
  expect(Math.abs(sizeOf(output) / 27.7e6 - 1)).toBeLessThan(0.2);
  expect(path.basename(output)).toBe('clip-small.mp4');
  expectPlayable(output, 60);
  expect(hashOf(source)).toBe(before);
});

test('4: video target', async ({ snug }) => {
  const source = makeVideo({ seconds: 120, kbps: 6530, ...SMALL, grain: 30 });
  expect(sizeOf(source) / 100e6).toBeCloseTo(1, 1);
  await snug.pick('video', source);
  await snug.setTarget(25, 'MB');
  expect(await snug.compress()).toBeNull();
  const output = await snug.save();
  expect(await snug.badges()).toEqual(['Target met']);
  expect(sizeOf(output)).toBeLessThanOrEqual(25e6);
  expect(sizeOf(output)).toBeGreaterThan(22.5e6);
  expectPlayable(output, 120);
});

test('5: unreachable target', async ({ snug }) => {
  await snug.pick(
    'video',
    makeVideo({ seconds: 600, kbps: 400, width: 160, height: 90, fps: 10, audioKbps: 64 }),
  );
  await snug.setTarget(1, 'MB');
  await expect(snug.page.getByText('This target may not be reachable')).toBeVisible();
  expect(await snug.compress()).toBeNull();
  expect(await snug.badges()).toEqual(['Closest reachable']);
  expect((await snug.history()).outputs).toMatchObject([{ targetMet: false }]);
  expectPlayable(await snug.save(), 600);
});

test('6: photo batch', async ({ snug }) => {
  const recipes = [1, 2, 3, 4, 5].map((seed) => ({ seed, width: 2400, height: 1800 }));
  const sources = await Promise.all(recipes.map(makePhoto));
  await snug.pick('photo', sources);
  await snug.setQuality(60);
  await snug.choose('1280');
  expect(await snug.compress()).toBeNull();
  const outputs = await snug.saveAll();
  expect(new Set(outputs.map((file) => path.basename(file))).size).toBe(5);
  for (const [index, output] of outputs.entries()) {
    expect(await sharp(output).metadata()).toMatchObject({ width: 1280, height: 960 });
    expect(sizeOf(output)).toBeLessThan(sizeOf(sources[index]));
  }
});

test('7: photo target', async ({ snug }) => {
  await snug.pick('photo', await makePhoto({ bytes: 4e6 }));
  await snug.setTarget(300, 'KB');
  expect(await snug.compress()).toBeNull();
  expect(sizeOf(await snug.save())).toBeLessThanOrEqual(300_000);
  expect((await snug.history()).outputs[0].attempts).toBeLessThanOrEqual(6);
});

test('9: cancel', async ({ snug }) => {
  await snug.pick('video', makeVideo({ seconds: 60, kbps: 2000 }));
  await snug.button('Compress').click();
  await snug.page.waitForFunction(
    () => Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= 40,
  );
  await snug.button('Cancel').dblclick();
  await expect(snug.button('Compress')).toBeVisible();
  expect((await snug.history()).jobs).toMatchObject([{ status: 'cancelled' }]);
  expect((await snug.storedFiles()).filter(({ id }) => !id.includes('-thumb'))).toEqual([]);
});

test('10: invalid target', async ({ snug }) => {
  await snug.pick('photo', await makePhoto({ bytes: 5e6 }));
  await snug.setTarget(6, 'MB');
  await expect(snug.button('Compress')).toBeDisabled();
  await expect(snug.shown('problem')).toHaveText('This photo is only 5 MB. Enter a smaller size.');
});

test('12: delete history', async ({ snug }) => {
  for (const seed of [1, 2, 3]) {
    await snug.pick('photo', await makePhoto({ seed, width: 2400, height: 1800 }));
    await snug.compress();
    await snug.button('Close').click();
  }
  await snug.page.reload();
  await expect(snug.shown('recent-job')).toHaveCount(3);
  await snug.button('Settings').click();
  await snug.button('Clear history and cached outputs').click();
  await snug.button('Clear').click();
  await expect(snug.page.getByText('History cleared')).toBeVisible();
  await snug.button('Back').click();
  await expect(snug.shown('recent-job')).toHaveCount(0);
  expect((await snug.history()).jobs).toEqual([]);
  // A thumbnail that was still being drawn is deleted as soon as it is done.
  await expect.poll(() => snug.storedFiles()).toEqual([]);
});
