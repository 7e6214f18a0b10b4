import { test as base } from '@playwright/test';

import { launchOptions, openProfile, PHONE_VIEWPORT } from './chromium';
import { Driver } from './driver';
import { serveApp } from './server';

export { expect } from '@playwright/test';

type Fixtures = {
  /** The built app, open on Home with empty storage. */
  snug: Driver;
  /** Set with `test.use` for large files, which an incognito context would hold in memory. */
  profileOnDisk: boolean;
};

export const test = base.extend<Fixtures, { appUrl: string }>({
  launchOptions: [launchOptions(), { scope: 'worker' }],
  viewport: PHONE_VIEWPORT,
  profileOnDisk: [false, { option: true }],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
    async ({}, provide) => {
      const server = await serveApp();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ appUrl }, provide) => provide(appUrl),

  async context({ context, profileOnDisk, baseURL }, provide) {
    const profile = profileOnDisk ? await openProfile({ baseURL }) : null;
    await provide(profile?.context ?? context);
    await profile?.close();
  },

  async snug({ page }, provide, testInfo) {
    const driver = new Driver(page, testInfo.outputPath('downloads'));
    await driver.goHome();
    await provide(driver);
  },
});
