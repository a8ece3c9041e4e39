// Generates the iOS and Android projects, and checks their links, permissions and backup setting.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { createTemporaryDirectory, RELEASE_HOST, REPOSITORY_ROOT, runExpo } from './runExpo.mjs';

const { Manifest } = configPlugins.AndroidConfig;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE', // netinfo
  'ACCESS_WIFI_STATE', // netinfo
  'DETECT_SCREEN_CAPTURE', // expo-screen-capture registers its callback at launch
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED', // restores the background task
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const EXPECTED_IOS_USAGE_DESCRIPTIONS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription', // expo-dev-client; a release build phase removes it
];

/** Works on a copy, so that a developer's own android/ and ios/ stay untouched. */
function prebuildProject() {
  const projectDirectory = createTemporaryDirectory();
  for (const name of ['app.config.js', 'app.json', 'assets', 'package.json']) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);
  return projectDirectory;
}

function readLibraryManifests() {
  const { packages } = JSON.parse(
    fs.readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'),
  );
  const manifestPaths = Object.keys(packages)
    .map((directory) =>
      path.join(REPOSITORY_ROOT, directory, 'android/src/main/AndroidManifest.xml'),
    )
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(
    manifestPaths.map((manifestPath) => configPlugins.XML.readXMLAsync({ path: manifestPath })),
  );
}

/** Applies the rule of Android's manifest merger: the union, less the removed entries. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = (entry) => entry.$['android:name'].replace('android.permission.', '');
  const removedNames = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

async function checkAndroidProject(projectDirectory) {
  const manifest = await Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const intentFilters = Manifest.getMainActivityOrThrow(manifest)['intent-filter'];
  const appLinks = intentFilters
    .filter((filter) => filter.$?.['android:autoVerify'] === 'true')
    .flatMap((filter) => filter.data)
    .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);

  assert(configPlugins.AndroidConfig.Scheme.hasScheme('gavelpaw', manifest));
  assert.deepEqual(appLinks, [`https://${RELEASE_HOST}/invite/`, `https://${RELEASE_HOST}/case/`]);
  assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
  assert.deepEqual(
    mergePermissions([manifest, ...(await readLibraryManifests())]),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}

function checkIosProject(projectDirectory) {
  const readFile = (name) =>
    fs.readFileSync(path.join(projectDirectory, 'ios/Gavelpaw', name), 'utf8');
  const infoPlist = readFile('Info.plist');

  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>gavelpaw</);
  assert(readFile('Gavelpaw.entitlements').includes(`<string>applinks:${RELEASE_HOST}</string>`));
  assert.deepEqual(
    infoPlist.match(/NS\w+UsageDescription/g).sort(),
    EXPECTED_IOS_USAGE_DESCRIPTIONS,
  );
}

const projectDirectory = prebuildProject();
await checkAndroidProject(projectDirectory);
checkIosProject(projectDirectory);
console.log('Native projects: scheme, app links and permissions are as expected');
