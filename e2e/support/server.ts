import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import serveStatic from 'serve-static';

export const ROOT = path.resolve(__dirname, '../..');
export const DIST = path.join(ROOT, 'dist');

export type Server = { url: string; close(): void };

/** Serves a folder on loopback and a free port. A route that is no file gets index.html. */
export async function serve(folder: string, headers: Record<string, string> = {}): Promise<Server> {
  const files = serveStatic(folder);
  const server = createServer((request, response) => {
    const missing = () => response.writeHead(404).end();
    response.setHeaders(new Map(Object.entries(headers)));
    files(request, response, () => {
      if (!request.headers.accept?.includes('text/html')) return missing();
      request.url = '/index.html';
      files(request, response, missing);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves the built app, with no special headers. */
export function serveApp(): Promise<Server> {
  if (!existsSync(path.join(DIST, 'index.html'))) {
    throw new Error('There is no built app in dist/. Run `npm run build:web` first.');
  }
  return serve(DIST);
}
