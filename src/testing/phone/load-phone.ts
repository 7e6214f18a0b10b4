import { createRequire } from 'node:module';
import path from 'node:path';

import { buildSync } from 'esbuild';

import type { PhoneOs } from './device';
import { doubles } from './modules';
import type { boot } from './phone-bundle';

export type LoadedPhone = Awaited<ReturnType<typeof boot>>;

/** Under jest-expo these are the real modules, over its own mocks. */
const nodeOnly = { 'react-native': 'system', 'expo-linking': 'system', 'expo-asset': 'system' };

const here = (name: string) => path.join(__dirname, `${name}.ts`);

function bundle(): string {
  const aliases = Object.entries({ ...doubles, ...nodeOnly });
  const { outputFiles } = buildSync({
    entryPoints: [here('phone-bundle')],
    alias: Object.fromEntries(aliases.map(([name, double]) => [name, here(double)])),
    inject: [here('hermes-globals')],
    tsconfigRaw: { compilerOptions: { baseUrl: __dirname, paths: { '@/*': ['../../*'] } } },
    external: ['sharp', 'libheif-js', 'expo/virtual/streams.js'],
    platform: 'node',
    bundle: true,
    write: false,
    logLevel: 'error',
  });
  return outputFiles[0]!.text;
}

let code: string | undefined;

/**
 * The app's core and real phone adapters in plain Node, over the doubles and a phone's polyfills.
 * Unlike jest-expo, it can run mediabunny. Each call gives a new phone; `phone.discard()` ends it.
 */
export function loadPhone(os: PhoneOs): Promise<LoadedPhone> {
  code ??= bundle();
  const loaded = { exports: {} as { boot: typeof boot } };
  new Function('module', 'require', code)(loaded, createRequire(__filename));
  return loaded.exports.boot(os);
}
