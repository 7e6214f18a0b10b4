import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type BrowserContext, type BrowserContextOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = PROGRAM_NAMES.flatMap((name) => folders.map((f) => path.join(f, name)));
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
  return found;
}

/** Playwright itself turns off background networking, sync and component updates. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
});

export type Profile = { context: BrowserContext; close(): Promise<void> };

/**
 * A Chromium of its own with a new profile on disk. An ordinary Playwright context is incognito and
 * keeps the app's files in memory, which spoils memory figures and limits their size.
 */
export async function openProfile(options: BrowserContextOptions = {}): Promise<Profile> {
  const folder = mkdtempSync(path.join(tmpdir(), 'snug-profile-'));
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions(),
    viewport: PHONE_VIEWPORT,
    ...options,
  });
  // tsx wraps named functions in this helper, also those that are sent to a page.
  await context.addInitScript('globalThis.__name = (target) => target');
  return {
    context,
    async close() {
      await context.close();
      rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
