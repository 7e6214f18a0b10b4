import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Driver } from './support/driver';
import { ffmpeg } from './support/ffmpeg';
import { makePhoto } from './support/fixtures';
import { expect, test } from './support/test';

const BITS = 9;

/** Each frame shows its own number, as black and white bars along the top. */
function numberedVideo(
  snug: Driver,
  size: string,
  fps: number,
  seconds = 4,
  codec = 'libx264',
): string {
  const file = snug.newPath('numbered.mp4');
  const bars = `nullsrc=s=${BITS}x1:r=${fps},format=gray,geq=lum='255*mod(floor(N/pow(2,X)),2)'`;
  const width = size.split('x')[0];
  const picture = `testsrc2=s=${size}:r=${fps}[a];${bars},scale=${width}:64:flags=neighbor[b];[a][b]overlay`;
  // prettier-ignore
  ffmpeg(
    '-f', 'lavfi', '-i', picture, '-f', 'lavfi', '-i', 'sine', '-t', seconds, '-c:v', codec,
    '-preset', 'ultrafast', '-b:v', '4M', '-pix_fmt', 'yuv420p', file,
  );
  return file;
}

async function compressed(
  snug: Driver,
  kind: 'video' | 'photo',
  file: string,
  ...choices: string[]
) {
  expect(await snug.pick(kind, file)).toBeNull();
  await snug.choose(...choices);
  expect(await snug.compress()).toBeNull();
}

/** The frame that each side shows, once no player is seeking. */
async function framesShown(page: Page): Promise<number[]> {
  await page.waitForFunction(() => {
    const videos = [...document.querySelectorAll('video')];
    return videos.every((video) => video.readyState >= 2 && !video.seeking);
  });
  return page
    .locator('video, img[alt="Original frame"]')
    .evaluateAll((pictures: (HTMLVideoElement | HTMLImageElement)[], bits) => {
      const canvas = new OffscreenCanvas(bits * 8, 256).getContext('2d')!;
      return pictures.map((picture) => {
        canvas.drawImage(picture, 0, 0, bits * 8, 256);
        const bit = (at: number) => Number(canvas.getImageData(at * 8 + 4, 4, 1, 1).data[1]! > 128);
        return Array.from({ length: bits }, (_, at) => bit(at) << at).reduce((a, b) => a + b);
      });
    }, BITS);
}

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;

test('two players act as one, and are released on leaving', async ({ snug, page }) => {
  await compressed(snug, 'video', numberedVideo(snug, '640x360', 30), 'Level', 'Strong');
  const videos = page.locator('video');
  const position = page.getByRole('slider', { name: 'Position' });
  await expect.poll(() => framesShown(page)).toEqual([0, 0]);
  const [above, below] = [await boxOf(videos.first()), await boxOf(videos.last())];
  expect(below.y).toBeGreaterThan(above.y + above.height);

  await position.fill('47');
  await expect.poll(() => framesShown(page)).toEqual([47, 47]);
  await position.press('ArrowLeft');
  await expect.poll(() => framesShown(page)).toEqual([46, 46]);

  await snug.button('Compare').click();
  await expect(snug.button('Zoom in')).toBeVisible();
  await expect.poll(() => framesShown(page)).toEqual([46, 46]);

  // Not the maximum, and not one try: a busy machine can starve either player for a while.
  await expect(async () => {
    await expect(snug.button('Play')).toBeVisible();
    await position.press('Home');
    await snug.button('Play').click();
    const gapsMs = await videos.evaluateAll(async ([before, after]: HTMLVideoElement[]) => {
      const gaps = [];
      while (after!.currentTime < 2 && !after!.ended) {
        await new Promise(requestAnimationFrame);
        gaps.push(Math.abs(before!.currentTime - after!.currentTime) * 1000);
      }
      return gaps.sort((a, b) => a - b);
    });
    expect(gapsMs[Math.floor(gapsMs.length * 0.9)]).toBeLessThan(100);
  }).toPass({ timeout: 60_000 });
  await expect(page.getByLabel('Original video')).toHaveJSProperty('muted', true);
  await expect(page.getByLabel('Compressed video')).toHaveJSProperty('muted', false);

  await expect(snug.button('Play')).toBeVisible();
  await expect.poll(() => framesShown(page)).toEqual([119, 119]);

  await snug.button('Play').click();
  const players = await videos.elementHandles();
  await snug.button('Close').click();
  await expect(snug.button('Compare')).toBeVisible();
  for (const player of players) {
    const state = await player.evaluate((video: HTMLVideoElement) => [
      video.paused,
      video.readyState,
    ]);
    expect(state).toEqual([true, 0]);
  }
});

test('portrait players stand side by side, and pause on one frame at 60 fps', async ({
  snug,
  page,
}) => {
  expect(await snug.pick('video', numberedVideo(snug, '360x640', 60, 8))).toBeNull();
  await snug.setTarget(400, 'KB');
  expect(await snug.compress()).toBeNull();
  const videos = page.locator('video');
  await expect.poll(() => framesShown(page)).toEqual([0, 0]);
  const [left, right] = [await boxOf(videos.first()), await boxOf(videos.last())];
  expect(right.x).toBeGreaterThan(left.x + left.width);

  await page.getByRole('slider', { name: 'Position' }).fill('13');
  await expect.poll(() => framesShown(page)).toEqual([26, 26]);
  await snug.button('Play').click();
  await page.waitForFunction(() => document.querySelector('video')!.currentTime > 0.7);
  await snug.button('Pause').click();
  await expect.poll(async () => new Set(await framesShown(page)).size).toBe(1);
});

test('a trimmed original, and one whose clock starts late, pause on the same frame', async ({
  snug,
  page,
}) => {
  const whole = numberedVideo(snug, '320x180', 30);
  const cuts: [string[], number][] = [
    [['-ss', '1.31', '-i', whole], 40],
    [['-i', whole, '-an', '-output_ts_offset', '3'], 0],
  ];
  for (const [options, first] of cuts) {
    const source = snug.newPath('cut.mp4');
    ffmpeg(...options, '-c', 'copy', source);
    await snug.goHome();
    await compressed(snug, 'video', source, 'Level', 'Strong');
    await expect.poll(() => framesShown(page)).toEqual([first, first]);
    await page.getByRole('slider', { name: 'Position' }).fill('20');
    await expect.poll(() => framesShown(page)).toEqual([first + 20, first + 20]);
  }
});

test('an original that the browser cannot play shows as a still of the same frame', async ({
  snug,
  page,
}) => {
  const playsHevc = await page.evaluate(() =>
    new Audio().canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  test.skip(playsHevc !== '', 'This Chromium plays HEVC itself.');
  await compressed(
    snug,
    'video',
    numberedVideo(snug, '320x180', 30, 8, 'libx265'),
    'Level',
    'Strong',
  );
  await expect(page.getByText('cannot play the original')).toBeVisible();
  await expect.poll(() => framesShown(page)).toEqual([0, 0]);

  await snug.button('Play').click();
  await expect(snug.shown('still-behind')).toBeVisible();
  await snug.button('Pause').click();
  for (const step of ['20', '90', '61'])
    await page.getByRole('slider', { name: 'Position' }).fill(step);
  await expect.poll(() => framesShown(page)).toEqual([61, 61]);
  await expect(snug.shown('still-behind')).toBeHidden();
});

test.describe('split and zoom', () => {
  test.use({ hasTouch: true });

  type Finger = [fromX: number, fromY: number, toX: number, toY: number];

  async function touch(page: Page, ...fingers: Finger[]) {
    const device = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = fingers.map(([x, y, toX, toY], id) => ({
        id,
        x: x + ((toX - x) * step) / 10,
        y: y + ((toY - y) * step) / 10,
      }));
      await device.send('Input.dispatchTouchEvent', {
        type: step ? 'touchMove' : 'touchStart',
        touchPoints,
      });
    }
    await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('by touch, wheel and keyboard, with both pictures aligned', async ({ snug, page }) => {
    const file = await makePhoto({ width: 2400, height: 1800, orientation: 6 });
    await compressed(snug, 'photo', file, 'Quality', '800');
    await snug.button('Compare').click();
    await expect(snug.button('Zoom in')).toBeVisible();
    const stage = snug.shown('compare-stage');
    const split = page.getByRole('slider', { name: 'Split' });
    const original = stage.getByRole('img', { name: 'Original photo' });
    await expect(original).toHaveJSProperty('naturalHeight', 2400);

    const picture = () => boxOf(snug.shown('picture-before'));
    const expectWidth = (width: number) =>
      expect.poll(async () => (await picture()).width).toBeCloseTo(width, 0);
    async function expectAligned() {
      const after = await boxOf(snug.shown('picture-after'));
      for (const [key, value] of Object.entries(await picture())) {
        expect(after[key as keyof typeof after]).toBeCloseTo(value, 1);
      }
    }
    const area = await boxOf(stage);
    const middle = area.y + area.height / 2;

    await touch(page, [195, middle, 78, middle]);
    await expect(split).toHaveAttribute('aria-valuenow', '20');

    const opened = await picture();
    await touch(page, [220, middle, 160, middle], [280, middle, 340, middle]);
    const pinched = await picture();
    expect(pinched.width).toBeGreaterThan(opened.width * 1.5);
    expect((250 - pinched.x) / pinched.width).toBeCloseTo((250 - opened.x) / opened.width, 1);
    expect((middle - pinched.y) / pinched.height).toBeCloseTo(0.5, 1);

    await touch(page, [250, middle, 310, middle + 60]);
    await expect.poll(async () => (await picture()).x).toBeGreaterThan(pinched.x + 30);
    await expect(split).toHaveAttribute('aria-valuenow', '20');
    await expectAligned();

    await page.mouse.dblclick(250, middle);
    await expectWidth(opened.width);
    await page.mouse.wheel(0, -300);
    await expectWidth(opened.width * 2);
    await stage.press('0');
    await expectWidth(390);
    await stage.press('+');
    await expectWidth(780);
    await stage.press('ArrowRight');
    await expect.poll(async () => (await picture()).x).toBeCloseTo(-195 - 48, 0);
    await expectAligned();

    // The whole of one picture against the whole of the other, as they reach the screen.
    async function pixelsAt(key: string, value: string) {
      await split.press(key);
      await expect(split).toHaveAttribute('aria-valuenow', value);
      const clip = { x: 60, y: middle - 100, width: 270, height: 200 };
      return sharp(await page.screenshot({ clip }))
        .removeAlpha()
        .raw()
        .toBuffer();
    }
    const [after, before] = [await pixelsAt('Home', '0'), await pixelsAt('End', '100')];
    const difference = before.reduce((sum, value, at) => sum + Math.abs(value - after[at]!), 0);
    expect(difference / before.length).toBeGreaterThan(0.2);
    expect(difference / before.length).toBeLessThan(6);

    await snug.choose('Side by side');
    await expect(split).toBeHidden();
    const offset = async () => (await boxOf(snug.shown('picture-after'))).x - (await picture()).x;
    await expect.poll(offset).toBeCloseTo(199, 0);
  });
});
