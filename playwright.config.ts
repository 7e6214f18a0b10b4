import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  // One encode already keeps several cores busy.
  workers: 2,
  // Storing the release for offline use costs every test a second or two.
  use: { serviceWorkers: 'block' },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
});
