import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import { build } from 'esbuild';

import { compressorChecks, SAMPLE, type Sample } from '../src/testing/compressor-checks';
import { ffmpegCodecs } from '../src/testing/phone/ffmpeg-codecs';
import { loadPhone } from '../src/testing/phone/load-phone';
import { phoneRig } from '../src/testing/phone/phone-rig';
import { launchOptions } from './support/chromium';
import { makePhoto, makeVideo } from './support/fixtures';
import { ROOT } from './support/server';

/** A secure context, as OPFS and WebCodecs need. Every request to it is answered in the test. */
const ORIGIN = 'http://localhost';

let samples: Record<Sample, Buffer>;

test.use({ launchOptions: launchOptions() });

test.beforeAll(async () => {
  const { width, height } = SAMPLE;
  samples = {
    video: readFileSync(makeVideo({ ...SAMPLE, located: true })),
    photo: readFileSync(await makePhoto({ width, height })),
    empty: Buffer.alloc(0),
    text: Buffer.from('These are only words.'),
  };
});

for (const os of ['ios', 'android'] as const) {
  for (const [name, check] of Object.entries(compressorChecks)) {
    test(`the ${os} adapter over ffmpeg ${name}`, async () => {
      const loaded = await loadPhone(os);
      loaded.phone.encoder.codecs = ffmpegCodecs(os);
      await check(phoneRig(loaded, samples)).finally(loaded.phone.discard);
    });
  }
}

test.describe('the browser engine', () => {
  let scripts: Record<string, string>;

  test.beforeAll(async () => {
    const { outputFiles } = await build({
      absWorkingDir: ROOT,
      entryPoints: ['e2e/compressor-page.ts', 'src/platform/browser/**/*.worker.ts'],
      entryNames: '[name]',
      outdir: 'unwritten',
      // The samples need neither of the decoders that the app fetches on demand.
      alias: { 'expo-asset': './e2e/compressor-no-assets.ts' },
      loader: { '.wasm': 'empty' },
      external: ['fs', 'path', 'crypto', 'module', 'http', 'https', 'worker_threads', 'node:*'],
      bundle: true,
      write: false,
      logLevel: 'error',
    });
    scripts = Object.fromEntries(
      outputFiles.map((file) => [path.parse(file.path).name, file.text]),
    );
  });

  for (const name of Object.keys(compressorChecks)) {
    test(name, async ({ context, page }) => {
      await context.route('**', (route) => {
        const file = new URL(route.request().url()).pathname.slice(1);
        return route.fulfill(
          file in scripts
            ? { body: scripts[file], contentType: 'text/javascript; charset=utf-8' }
            : {
                body: samples[file as Sample] ?? '<script src="compressor-page"></script>',
                contentType: 'text/html',
              },
        );
      });
      await page.goto(ORIGIN);
      await expect(page.evaluate(`runCheck(${JSON.stringify(name)})`)).resolves.toBeUndefined();
    });
  }
});
