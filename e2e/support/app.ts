import { openProfile } from './chromium';
import { Driver } from './driver';
import { serveApp } from './server';

export type App = { snug: Driver; close(): Promise<void> };

/** For scripts: the built app's server and a Chromium of its own, with no page loaded yet. */
export async function openApp(downloadsFolder: string): Promise<App> {
  const server = await serveApp();
  const profile = await openProfile({ baseURL: server.url });
  return {
    snug: new Driver(await profile.context.newPage(), downloadsFolder),
    async close() {
      await profile.close();
      server.close();
    },
  };
}
