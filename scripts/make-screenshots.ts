// Redraws the README's picture from the built app and the project's own sample clip.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { openProfile, PHONE_VIEWPORT } from '../e2e/support/chromium';
import { Driver } from '../e2e/support/driver';
import { ffmpeg } from '../e2e/support/ffmpeg';
import { ROOT, serveApp } from '../e2e/support/server';

const GAP_PX = 24;
/** Long enough for thumbnails, the estimate and the players to show. */
const SETTLE_MS = 1500;

function makeMedia(folder: string) {
  const video = path.join(folder, 'Fractal zoom.mp4');
  const sample = path.join(ROOT, 'assets/dev/sample.mp4');
  ffmpeg('-stream_loop', 9, '-i', sample, '-c', 'copy', video);
  const photos = [0.6, 0.2, 0.06, 0.02, 0.006, 0.002, 0.0006, 0.0002].map((scale, index) => {
    const photo = path.join(folder, `Fractal ${index + 1}.jpg`);
    const picture = `mandelbrot=size=3200x2400:maxiter=900:start_scale=${scale}`;
    ffmpeg('-f', 'lavfi', '-i', picture, '-frames:v', 1, '-q:v', 1, photo);
    return photo;
  });
  return { video, photos };
}

async function main() {
  const folder = mkdtempSync(path.join(tmpdir(), 'snug-screens-'));
  const { video, photos } = makeMedia(folder);
  const server = await serveApp();
  const profile = await openProfile({ baseURL: server.url });
  const page = await profile.context.newPage();
  const snug = new Driver(page, folder);

  async function shoot(colorScheme: 'light' | 'dark') {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
  }

  await snug.goHome();
  await snug.pick('photo', photos);
  await snug.choose('Target size');
  await snug.button('300 KB').click();
  await snug.compress();
  const batch = await shoot('light');
  await snug.button('Close').click();

  await snug.pick('video', video);
  await snug.choose('Target size');
  await snug.button('Discord 20 MB').click();
  const settings = await shoot('light');
  await snug.compress();
  const result = await shoot('dark');
  await snug.button('Compare').click();
  const compare = await shoot('dark');
  await snug.button('Close').click();
  await snug.button('Close').click();
  const shots = [await shoot('light'), settings, result, compare, batch];

  const { width, height } = PHONE_VIEWPORT;
  const sheet = {
    width: shots.length * (width + GAP_PX) + GAP_PX,
    height: height + 2 * GAP_PX,
    channels: 3 as const,
    background: '#D8D8DE',
  };
  await sharp({ create: sheet })
    .composite(
      shots.map((input, at) => ({ input, top: GAP_PX, left: GAP_PX + at * (width + GAP_PX) })),
    )
    .webp({ quality: 88 })
    .toFile(path.join(ROOT, 'docs/screens.webp'));

  await profile.close();
  server.close();
  rmSync(folder, { recursive: true });
}

main();
