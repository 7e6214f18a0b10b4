import { appendFileSync, copyFileSync, readFileSync, rmSync } from 'node:fs';

import { Driver } from './support/driver';
import { ffmpeg } from './support/ffmpeg';
import { makePhoto, makeVideo } from './support/fixtures';
import { writeHistory } from './support/storage';
import { expect, test } from './support/test';

const shortClip = () => makeVideo({ seconds: 2, kbps: 2000 });
const longClip = () => makeVideo({ seconds: 60, kbps: 2000 });
const smallPhoto = () => makePhoto({ width: 2400, height: 1800 });
const statuses = async (snug) => (await snug.history()).jobs.map(({ status }) => status);

async function finishShortJob(snug) {
  await snug.pick('video', shortClip());
  expect(await snug.compress()).toBeNull();
  await snug.button('Close').click();
}

async function startLongJob(snug) {
  await snug.pick('video', longClip());
  await snug.button('Compress').click();
  await expect(snug.page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
}

/** The stored files that no finished job owns. Chromium lists one being written as `.crswap`. */
async function strays(snug) {
  const { jobs, items, outputs } = await snug.history();
  const live = new Set(jobs.filter(({ status }) => status !== 'cancelled').map(({ id }) => id));
  const owned = [
    ...items.filter(({ jobId }) => live.has(jobId)).map(({ sourceUri }) => sourceUri),
    ...outputs.map(({ outputUri }) => outputUri ?? ''),
  ].map((uri) => uri.split('/')[0]);
  const ownerOf = (id) => id.replace(/(-thumb)?(\.crswap)?$/, '');
  return (await snug.storedFiles()).filter(({ id }) => !owned.includes(ownerOf(id)));
}

test('a file that is no whole video gets its reason and leaves nothing', async ({ snug }) => {
  const soundOnly = snug.newPath('sound.mp4');
  ffmpeg('-i', shortClip(), '-vn', '-c', 'copy', soundOnly);
  const whole = readFileSync(shortClip());
  const cases = [
    [Buffer.alloc(0), /empty/],
    [whole.subarray(0, whole.length / 2), /cut short|incomplete|damaged/],
    [readFileSync(soundOnly), /sound|picture/],
    [Buffer.from('<h1>Not a video</h1>'.repeat(99)), /not a video/],
  ];
  for (const [buffer, reason] of cases) {
    await snug.answerPicker('video', [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer }]);
    await expect(snug.shown('problem')).toHaveText(reason);
  }
  expect(await snug.storedFiles()).toEqual([]);
});

test('a file that is changed or deleted after it was picked is named as such', async ({ snug }) => {
  const cases = [
    ['video', shortClip(), (file) => appendFileSync(file, 'more')],
    ['photo', await smallPhoto(), rmSync],
  ];
  for (const [kind, original, alter] of cases) {
    const file = snug.newPath('picked');
    copyFileSync(original, file);
    await snug.goHome();
    expect(await snug.pick(kind, file)).toBeNull();
    alter(file);
    expect(await snug.compress()).toContain('has changed or is no longer here');
  }
});

test('a name stays text', async ({ snug }) => {
  const name = '../<img src=x> é🎉.jpg';
  await snug.pick('photo', [
    { name, mimeType: 'image/jpeg', buffer: readFileSync(await smallPhoto()) },
  ]);
  await snug.compress();
  await expect(snug.shown('result-item')).toContainText(name);
  expect(await snug.save()).toMatch(/\/_+img src=x_ é🎉-small\.jpg$/);
});

test('a job survives a reload, with its original for other settings', async ({ snug }) => {
  await finishShortJob(snug);
  const isWhole = ({ id, bytes }) => bytes > 0 && !id.endsWith('.crswap');
  await expect.poll(async () => (await snug.storedFiles()).filter(isWhole).length).toBe(3);
  await snug.page.reload();
  await snug.shown('recent-job').click();
  await snug.button('Try other settings').click();
  await snug.choose('Strong');
  expect(await snug.compress()).toBeNull();
  await snug.page.goBack();
  await expect(snug.shown('recent-job')).toHaveCount(2);
});

test('a reload during an encode leaves an Interrupted job and no partial file', async ({
  snug,
}) => {
  await finishShortJob(snug);
  await startLongJob(snug);
  await snug.page.reload();
  await expect(snug.shown('recent-job').first()).toContainText('Interrupted');
  expect(await statuses(snug)).toEqual(['failed', 'done']);
  expect(await strays(snug)).toEqual([]);

  // A page cannot reach a picked file after a reload, so Retry asks for it.
  await snug.shown('recent-job').first().click();
  await snug.button('Retry').click();
  const chooser = snug.page.waitForEvent('filechooser');
  await snug.button('Choose').click();
  await (await chooser).setFiles(shortClip());
  expect(await snug.compress()).toBeNull();
});

test('Back during Progress cancels', async ({ snug }) => {
  await startLongJob(snug);
  await snug.page.goBack();
  await expect.poll(() => statuses(snug)).toEqual(['cancelled']);
  await snug.button('Back').click();
  await expect.poll(() => snug.storedFiles()).toEqual([]);
});

test('double taps make one job and one download', async ({ snug }) => {
  const downloads = [];
  snug.page.on('download', (download) => downloads.push(download));
  await snug.pick('video', makeVideo({ seconds: 10, kbps: 2000 }));
  await snug.button('Compress').dblclick({ delay: 60 });
  await snug.button('Save').dblclick();
  await expect.poll(async () => (await snug.history()).outputs[0].savedAssetId).not.toBeNull();
  await snug.button('Save').click();
  await expect(snug.page.getByText('Already saved')).toBeVisible();
  expect([await statuses(snug), downloads.length]).toEqual([['done'], 1]);
});

test('a damaged history is set aside, and its files stay', async ({ snug }) => {
  await finishShortJob(snug);
  const { outputs } = await snug.history();
  await writeHistory(snug.page, '{"version":1,"jobs":[{"id"');
  await snug.page.reload();
  await expect(snug.shown('problem')).toContainText('could not read its history');
  await finishShortJob(snug);
  await snug.page.reload();
  await expect(snug.shown('recent-job')).toHaveCount(1);
  expect((await snug.storedFiles()).map(({ id }) => id)).toContain(
    outputs[0].outputUri.split('/')[0],
  );
});

test('a disk that fills during a job says so and leaves no partial file', async ({
  snug,
  context,
  baseURL,
}) => {
  await snug.pick('video', longClip());
  const devtools = await context.newCDPSession(snug.page);
  // The storage check is told of more room than the browser then gives.
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin: baseURL });
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: usage + 1e6,
  });
  await snug.page.evaluate(() => void (navigator.storage.estimate = async () => ({ quota: 1e10 })));
  expect(await snug.compress()).toContain('Not enough storage');
  const left = (await snug.storedFiles()).filter(({ id }) => !id.includes('-thumb'));
  expect([await statuses(snug), left]).toEqual([['failed'], []]);
});

test('two tabs share one history, and neither harms the other’s job', async ({
  snug,
  context,
}, info) => {
  await finishShortJob(snug);
  const other = new Driver(await context.newPage(), info.outputPath('other'));
  await other.goHome();
  await other.button('Settings').click();
  await other.button('Clear history and cached outputs').click();
  await startLongJob(snug);
  await other.button('Clear').click();
  await expect(other.page.getByText('History cleared')).toBeVisible();
  expect(await statuses(snug)).toEqual(['running']);
  await other.button('Back').click();
  await other.pick('photo', await smallPhoto());
  await other.compress();
  await other.button('Close').click();

  await snug.shown('result-item').waitFor({ timeout: 120_000 });
  const kinds = (await snug.history()).jobs.map(({ kind, status }) => `${kind} ${status}`);
  expect(kinds).toEqual(['photo done', 'video done']);
  await snug.save();
  await expect(other.shown('recent-job')).toHaveCount(2);
  expect(await strays(snug)).toEqual([]);
});
