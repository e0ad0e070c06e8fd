// Checks the production export in dist/ and the generated native configuration. Needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

function runJsonCommand(...commandArguments) {
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], { encoding: 'utf8' }));
}

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listBundledProjectFiles(platform) {
  const { bundle } = readJson('dist/metadata.json').fileMetadata[platform];
  return readJson(`dist/${bundle}.map`).sources.filter((path) => !path.includes('node_modules'));
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds nothing from dev/ or test/`, () => {
    const paths = listBundledProjectFiles(platform);

    assert.ok(paths.includes('/src/App.tsx'));
    assert.deepEqual(
      paths.filter((path) => /^\/(dev|test)\//.test(path)),
      [],
    );
  });
}

for (const platform of ['apple', 'android']) {
  const { modules } = runJsonCommand('expo-modules-autolinking', 'resolve', '--platform', platform);
  for (const name of ['store-billing', 'on-device-assistant']) {
    test(`${name} is autolinked for ${platform}`, () => {
      assert.ok(modules.some(({ packageName }) => packageName === name));
    });
  }
}

const { android, ios } = runJsonCommand('expo', 'config', '--type', 'introspect')._internal
  .modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('Android keeps the data out of cloud backups', () => {
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('the Android app manifest requests only the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  assert.deepEqual(permissions.sort(), [
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android keeps the purchase sheet open while the user is in a payment app', () => {
  assert.equal(application.activity[0].$['android:launchMode'], 'singleTop');
});

test('Android has the minimum SDK that ML Kit needs', () => {
  const property = android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion');

  assert.equal(property.value, '26');
});

for (const key of ['NSUserTrackingUsageDescription', 'NSPhotoLibraryAddUsageDescription']) {
  test(`Info.plist has the app's own ${key}`, () => {
    assert.match(ios.infoPlist[key], /^Boond /);
  });
}
