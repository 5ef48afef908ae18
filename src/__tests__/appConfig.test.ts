import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import en from '../../assets/locales/en.json';
import es from '../../assets/locales/es.json';
import { EXPO_ENVIRONMENT } from '../../dev/processes/expoEnvironment';
import packageLock from '../../package-lock.json';

const PERMISSION_PATTERN = /<uses-permission\s[^>]*android:name="([^"]+)"/g;

let nativeConfig;

beforeAll(() => {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, ...EXPO_ENVIRONMENT };
  nativeConfig = JSON.parse(execFileSync(process.execPath, args, { env }))._internal.modResults;
});

/** Gradle merges these into the app's manifest, so introspection does not list them. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .filter((directory) => directory.startsWith('node_modules/'))
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN)])
    .map(([, name]) => name);
}

function listAndroidPermissions() {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

function getIosPermissionReasons() {
  // expo-dev-client deletes its local network key from a release build.
  const { NSLocalNetworkUsageDescription: _reason, ...infoPlist } = nativeConfig.ios.infoPlist;
  return Object.fromEntries(
    Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
  );
}

test('Android declares only the permissions that the app uses', () => {
  expect(listAndroidPermissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // Restores the scheduled reminders after a restart.
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // expo-image-picker needs it for the camera on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS declares only the permissions that the app uses', () => {
  expect(Object.keys(getIosPermissionReasons()).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('iOS declares no background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test("each iOS permission has the app's own reason, not a plugin's default", () => {
  expect(getIosPermissionReasons()).toEqual(en.ios);
});

test('each iOS permission has a reason in Spanish', () => {
  const untranslatedKeys = Object.keys(en.ios).filter(
    (key) => !es.ios[key] || es.ios[key] === en.ios[key],
  );
  expect(untranslatedKeys).toEqual([]);
});
