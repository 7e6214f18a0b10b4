// Writes src/constants/licences.ts from the installed packages. With --check, fails if it is stale.
import { readFileSync, writeFileSync } from 'node:fs';

import { format, resolveConfig } from 'prettier';

const TARGET = 'src/constants/licences.ts';
const NOT_SHIPPED = ['expo-dev-client', 'patch-package'];

/** Parts inside a package that come under a licence of their own. */
const PARTS = {
  '@expo-google-fonts/inter': { 'Inter typeface': 'OFL-1.1' },
  '@mediabunny/aac-encoder': { 'FFmpeg AAC encoder': 'LGPL-2.1-or-later' },
  'libheif-js': { libheif: 'LGPL-3.0', libde265: 'LGPL-3.0' },
  'react-native-compressor': { LAME: 'LGPL', JLayer: 'LGPL', mp4parser: 'Apache-2.0' },
};

const manifestOf = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

function entriesFor(name) {
  const { license } = manifestOf(`node_modules/${name}`);
  if (typeof license !== 'string') throw new Error(`${name} states no licence.`);
  const parts = Object.entries(PARTS[name] ?? {});
  return [
    { name, licence: license },
    ...parts.map(([part, licence]) => ({ name: `${part} (in ${name})`, licence })),
  ];
}

const licences = Object.keys(manifestOf('.').dependencies)
  .filter((name) => !NOT_SHIPPED.includes(name))
  .flatMap(entriesFor);

const source = await format(
  `// Written by scripts/make-licences.mjs.
  export const licences: { name: string; licence: string }[] = ${JSON.stringify(licences)};`,
  { ...(await resolveConfig(TARGET)), filepath: TARGET },
);

if (!process.argv.includes('--check')) {
  writeFileSync(TARGET, source);
} else if (readFileSync(TARGET, 'utf8') !== source) {
  console.error(`${TARGET} is out of date. Run: node scripts/make-licences.mjs`);
  process.exitCode = 1;
}
