const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

/** Top to bottom: a layer imports only from the layers after it. */
const layers = ['app', 'features', 'dev', 'components', 'hooks', 'core', 'utils', 'constants'];
const features = fs.readdirSync(path.resolve('src/features'));
const folder = (name) => `./src/${name}`;
const aboveCore = layers.slice(0, layers.indexOf('core'));

const zones = [
  ...layers.slice(1).map((layer, index) => ({
    target: folder(layer),
    from: [...layers.slice(0, index + 1), 'platform'].map(folder),
  })),
  { target: folder('platform'), from: aboveCore.map(folder) },
  { target: './src/app/**/!(_layout).tsx', from: folder('platform') },
  { target: folder('platform/phone'), from: folder('platform/browser') },
  { target: folder('platform/browser'), from: folder('platform/phone') },
  { target: [...layers, 'platform'].map(folder), from: folder('testing') },
  ...features.map((name) => ({
    target: folder(`features/${name}`),
    from: folder('features'),
    except: [`./${name}`],
  })),
];

module.exports = defineConfig([
  { ignores: ['dist', '.expo', '.cache', 'ios', 'android', 'test-results', 'bench/node_modules'] },
  expo,
  prettier,
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{core,utils,constants}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator'],
    },
  },
  // The benchmark's peers are installed on demand, from its own package.json.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
]);
