// Exports the phones' Hermes bundles and checks the native configuration that Expo generates.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const expo = (command) =>
  execSync(`npx expo ${command}`, { cwd: 'apps/mobile', env, encoding: 'utf8' });

const { android, ios } = JSON.parse(expo('config --type introspect --json'))._internal.modResults;
const application = android.manifest.manifest.application[0].$;
assert.equal(application['android:allowBackup'], 'false');
assert.notEqual(application['android:usesCleartextTraffic'], 'true');
assert.equal(
  android.gradleProperties.find(({ key }) => key === 'expo.sqlite.useSQLCipher').value,
  'true',
);
assert.equal(ios.podfileProperties['expo.sqlite.useSQLCipher'], 'true');
assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);

const out = mkdtempSync(join(tmpdir(), 'companion-native-'));
expo(`export --platform android --platform ios --output-dir "${out}"`);
for (const platform of ['android', 'ios']) {
  assert.ok(
    readdirSync(join(out, '_expo/static/js', platform)).some((name) => name.endsWith('.hbc')),
  );
}
rmSync(out, { recursive: true });
console.log('The Android and iOS bundles export, and their configuration is as expected.');
