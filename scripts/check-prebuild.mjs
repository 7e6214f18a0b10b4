// Writes the native projects into a scratch folder, compiling nothing, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

const require = createRequire(import.meta.url);
const { XML } = require('expo/config-plugins');

const scratch = fs.mkdtempSync(path.join(tmpdir(), 'snug-prebuild-'));
const at = (name) => path.join(scratch, name);
const read = (name) => fs.readFileSync(at(name), 'utf8');
after(() => fs.rmSync(scratch, { recursive: true }));

for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
  fs.cpSync(name, at(name), { recursive: true });
}
fs.symlinkSync(path.resolve('node_modules'), at('node_modules'), 'junction');
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
  cwd: scratch,
  env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
});

const appManifest = (variant) => at(`android/app/src/${variant}/AndroidManifest.xml`);

const libraryManifests = Object.keys(require('../package.json').dependencies).flatMap((name) =>
  ['AndroidManifest.xml', 'AndroidManifestNew.xml']
    .map((file) => `node_modules/${name}/android/src/main/${file}`)
    .filter(fs.existsSync),
);

/** Merges as Gradle does, lowest priority first. Maven dependencies are not on disk to be read. */
async function permissionsOf(variant) {
  const names = new Set();
  for (const file of [...libraryManifests, appManifest('main'), appManifest(variant)]) {
    const { manifest } = await XML.readXMLAsync({ path: file });
    for (const { $ } of manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') names.delete(name);
      else names.add(name);
    }
  }
  return [...names].sort();
}

test('an Android release has the listed permissions and no others', async () => {
  assert.deepEqual(await permissionsOf('release'), [
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('an Android debug build can reach Metro', async () => {
  assert.ok((await permissionsOf('debug')).includes('INTERNET'));
});

test('neither platform backs the history up', () => {
  assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  assert.match(read('ios/Snug/AppDelegate.swift'), /isExcludedFromBackup = true/);
});

test('iOS asks only for the photo library, in our own words', () => {
  const plist = read('ios/Snug/Info.plist');
  const texts = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];
  const { LocalNetwork, ...asked } = Object.fromEntries(texts.map(([, key, text]) => [key, text]));
  assert.deepEqual(Object.keys(asked).sort(), ['PhotoLibrary', 'PhotoLibraryAdd']);
  for (const text of Object.values(asked)) assert.match(text, /^Snug /);
  assert.doesNotMatch(plist, /UIBackgroundModes|UIFileSharingEnabled/);
  // The development launcher's own key, which its build phase takes out of a release.
  assert.match(LocalNetwork, /^Expo Dev Launcher/);
  assert.match(
    read('ios/Snug.xcodeproj/project.pbxproj'),
    /Delete :NSLocalNetworkUsageDescription/,
  );
});

test('both platforms have the icon, and a splash for light and dark', () => {
  const missing = [
    'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp',
    'android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp',
    'android/app/src/main/res/drawable-xxhdpi/splashscreen_logo.png',
    'android/app/src/main/res/drawable-night-xxhdpi/splashscreen_logo.png',
    'ios/Snug/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    'ios/Snug/Images.xcassets/SplashScreenLogo.imageset/image.png',
    'ios/Snug/Images.xcassets/SplashScreenLogo.imageset/dark_image.png',
  ].filter((name) => !fs.existsSync(at(name)));
  assert.deepEqual(missing, []);
});
