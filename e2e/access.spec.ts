import axe from 'axe-core';

import { makePhoto, makeVideo } from './support/fixtures';
import { expect, test } from './support/test';

/** Fails on a serious or critical axe finding, and on a page that is wider than its window. */
async function inspect({ page }, name) {
  await page.evaluate(axe.source);
  const found = await page.evaluate(async () => {
    const { violations } = await globalThis.axe.run();
    const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    const overflow = document.documentElement.scrollWidth > innerWidth ? ['overflows'] : [];
    return [
      ...overflow,
      ...grave.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ];
  });
  expect.soft(found, name).toEqual([]);
}

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 1280, 800],
]) {
  test.describe(`${colorScheme} at ${width}`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('axe finds nothing grave on any screen', async ({ snug }) => {
      const visit = async (button, name = button) => {
        await snug.button(button).click();
        await inspect(snug, name);
      };
      await inspect(snug, 'Home');
      await snug.pick('video', makeVideo({ seconds: 10, kbps: 2000 }));
      await inspect(snug, 'Level');
      await snug.setTarget('1,000', 'KB');
      await inspect(snug, 'Invalid target');
      await snug.setTarget('0.1', 'MB');
      await inspect(snug, 'Unreachable target');
      await visit('Compress', 'Progress');
      await snug.shown('result-item').waitFor();
      await inspect(snug, 'Result');
      await visit('Compare');
      await snug.button('Close').click();
      await visit('Delete output');
      await snug.button('Keep').click();
      await snug.button('Close').click();

      const photos = [1, 2].map((seed) => makePhoto({ seed, width: 2400, height: 1800 }));
      await snug.pick('photo', [...(await Promise.all(photos)), __filename]);
      await inspect(snug, 'Photo settings');
      await snug.compress();
      await inspect(snug, 'Batch result');
      await visit('Close', 'Recent jobs');
      await visit('Settings');
      await visit('About');
    });
  });
}

test('a video goes from Home to a saved file by keyboard alone', async ({ snug, page }) => {
  async function press(role, name, key) {
    const control = page.getByRole(role, { name, exact: true });
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((it) => it === document.activeElement)); tabs++) {
      expect(tabs, `tabs to reach ${name}`).toBeLessThan(30);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  const chooser = page.waitForEvent('filechooser');
  await press('button', 'Video', 'Enter');
  await (await chooser).setFiles(makeVideo({ seconds: 2, kbps: 2000 }));
  await press('radio', 'Strong', 'Space');
  await press('switch', 'Keep audio', 'Space');
  await press('button', 'Compress', 'Enter');
  const download = page.waitForEvent('download');
  await press('button', 'Save', 'Space');
  expect((await download).suggestedFilename()).toBe('clip-small.mp4');
  expect((await snug.history()).settings).toMatchObject([{ level: 'strong', keepAudio: false }]);
});
