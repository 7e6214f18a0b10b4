import { appendFileSync, cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { makePhoto, makeVideo } from './support/fixtures';
import { DIST, serve } from './support/server';
import { expect, test } from './support/test';

const stored = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test.use({ serviceWorkers: 'allow' });

test('11: offline. Once loaded, Snug compresses and reloads with the network off', async ({
  snug,
  page,
  context,
}) => {
  // A server of its own, which can be shut: no request can then get through by another way.
  const server = await serve(DIST);
  // The page that every test starts on has requests of its own to finish.
  await stored(page);
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.goto(server.url);
  await stored(page);
  server.close();
  await context.setOffline(true);

  expect(await snug.pick('video', makeVideo({ seconds: 2, kbps: 3000 }))).toBeNull();
  expect(await snug.compress()).toBeNull();
  await page.reload();
  await expect(snug.shown('result-item')).toBeVisible();

  await page.goto(server.url);
  expect(await snug.pick('photo', await makePhoto({ width: 1600, height: 1200 }))).toBeNull();
  expect(await snug.compress()).toBeNull();
  await page.goto(server.url);
  await expect(snug.shown('recent-job')).toHaveCount(2);

  const decoders = readdirSync(DIST, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.wasm'),
  );
  expect(decoders).not.toEqual([]);
  for (const name of decoders) {
    expect(await page.evaluate(async (url) => (await fetch(url)).ok, `/${name}`)).toBe(true);
  }

  // A data URL's origin is "null".
  expect([...origins].filter((origin) => origin !== 'null')).toEqual([server.url]);
});

test('a new release shows on the next load, and replaces the stored one', async ({
  page,
  context,
}, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync(DIST, folder, { recursive: true });
  const server = await serve(folder);
  await page.goto(server.url);
  await stored(page);

  const worker = path.join(folder, 'service-worker.js');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/"id":"\w+"/, '"id":"next"'));
  appendFileSync(path.join(folder, 'index.html'), '<meta name="next-release">');
  await page.reload();
  await expect(page.locator('meta[name=next-release]')).toBeAttached();
  await expect
    .poll(() => page.evaluate(async () => !!(await navigator.serviceWorker.ready).waiting))
    .toBe(true);

  // The new release takes over only while no tab has the old one open.
  await expect(async () => {
    await page.goto('about:blank');
    await page.goto(server.url);
    expect(await page.evaluate(() => caches.keys())).toEqual(['snug-next']);
  }).toPass();
  server.close();
  await context.setOffline(true);
  await page.reload();
  await expect(page.locator('meta[name=next-release]')).toBeAttached();
});

test('over plain http, the page says what it needs', async ({ snug, page }) => {
  const sentence = page.getByText('only at an https address or on localhost');
  await expect(sentence).toBeHidden();

  // Answered from disk, so the name is never looked up.
  await page.route('http://snug.test/**', (route) => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({ path: path.join(DIST, pathname === '/' ? 'index.html' : pathname) });
  });
  await page.goto('http://snug.test/');
  await expect(sentence).toBeVisible();
  await expect(snug.button('Video')).toBeHidden();
});
