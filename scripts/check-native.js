// Checks the native configuration that Expo generates, and exports the phones' Hermes bundles.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  // expo-screen-capture registers for it at launch, and Android 14 throws if it is not held.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];
/** Each must say what this app does with it, not what a library's default says. */
const IOS_REASONS = {
  NSCameraUsageDescription: /barcodes/,
  NSFaceIDUsageDescription: /device lock/,
  NSLocalNetworkUsageDescription: /printer/,
  NSPhotoLibraryUsageDescription: /bill or receipt/,
};

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const expo = (command) =>
  execSync(`npx expo ${command}`, { cwd: 'apps/mobile', env, encoding: 'utf8' });
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** What the installed libraries' own manifests add when Android merges them. */
function librariesPermissions() {
  return Object.keys(readJson('package-lock.json').packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => file.includes('node_modules') && existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function checkAndroid({ manifest: { manifest }, gradleProperties }) {
  const application = manifest.application[0].$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');
  assert.equal(
    gradleProperties.find(({ key }) => key === 'expo.sqlite.useSQLCipher').value,
    'true',
  );

  const held = new Set(librariesPermissions());
  for (const { $: permission } of manifest['uses-permission'])
    held[permission['tools:node'] === 'remove' ? 'delete' : 'add'](permission['android:name']);
  assert.deepEqual(
    [...held].sort(),
    ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  );
}

function checkIos({ infoPlist, podfileProperties, entitlements }) {
  assert.equal(podfileProperties['expo.sqlite.useSQLCipher'], 'true');
  assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.deepEqual(entitlements, {});
  assert.deepEqual(
    Object.keys(infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
    Object.keys(IOS_REASONS),
  );
  for (const [key, reason] of Object.entries(IOS_REASONS)) assert.match(infoPlist[key], reason);
}

function checkBundle(folder) {
  const bytecode = readdirSync(folder).find((name) => name.endsWith('.hbc'));
  assert.ok(bytecode, `${folder} has no Hermes bundle.`);
  const { sources } = readJson(join(folder, `${bytecode}.map`));
  // The receipt encoder's browser builds read the global `ImageData` on loading. A phone has none.
  for (const file of ['receipt-printer-encoder.mjs', '@canvas/image-data/index.js'])
    assert.ok(
      sources.some((source) => source.endsWith(file)),
      `${file} is not in the bundle.`,
    );
}

const { android, ios } = JSON.parse(expo('config --type introspect --json'))._internal.modResults;
checkAndroid(android);
checkIos(ios);

const out = mkdtempSync(join(tmpdir(), 'companion-native-'));
try {
  expo(`export --platform android --platform ios --source-maps --output-dir "${out}"`);
  for (const platform of ['android', 'ios']) checkBundle(join(out, '_expo/static/js', platform));
} finally {
  rmSync(out, { recursive: true });
}
console.log('The Android and iOS bundles export, and their configuration is as expected.');
