// Exports the browser app, ready to work offline: node scripts/build-web.mjs [FOLDER]
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFileSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const folder = process.argv[2] ?? 'dist';
const at = (name) => path.join(folder, name);

// After `load`, so that storing the codecs never holds up the first screen.
const REGISTER = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'))</script>`;

function fillIn(name, slot, text) {
  const template = readFileSync(at(name), 'utf8');
  if (!template.includes(slot)) throw new Error(`${name} has no "${slot}" to fill in.`);
  writeFileSync(
    at(name),
    template.replace(slot, () => text),
  );
}

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
  stdio: 'inherit',
});
rmSync(at('metadata.json'));
fillIn('index.html', '</body>', `${REGISTER}</body>`);

const names = readdirSync(folder, { recursive: true })
  .filter((name) => statSync(at(name)).isFile())
  .sort();
const hash = createHash('sha256');
for (const name of names) hash.update(readFileSync(at(name)));
const release = {
  id: hash.digest('hex').slice(0, 16),
  files: names
    .filter((name) => !['index.html', 'service-worker.js'].includes(name))
    .map((name) => `/${name.replaceAll(path.sep, '/')}`),
};
fillIn('service-worker.js', 'RELEASE = {}', `RELEASE = ${JSON.stringify(release)}`);

// Many static hosts answer an unknown path with this file, which lets a link to a screen open.
copyFileSync(at('index.html'), at('404.html'));
