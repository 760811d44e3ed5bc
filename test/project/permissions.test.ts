/** The Android manifest and the Info.plist, as Expo's plugins make them, ask only for what the features need. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies, expo } from '@/package.json';

function introspect(env = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', GOOGLE_MAPS_ANDROID_KEY: '', ...env },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist, extra: config.extra };
}

const { manifest, infoPlist, extra } = introspect();
const metaData = ({ application }) =>
  Object.fromEntries(application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]));

test('Android asks for foreground location, adding photos and the network, and no library adds more', () => {
  const declared = manifest['uses-permission'].map(({ $ }) => $);
  const removed = declared
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const fromLibraries = Object.keys(dependencies)
    .filter((name) => !expo.autolinking.android.exclude.includes(name))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(
      (file) => readFileSync(file, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
    );
  const asked = new Set(
    [...declared.map((entry) => entry['android:name']), ...fromLibraries].filter(
      (name) => !removed.includes(name),
    ),
  );

  const allowed = [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ];
  expect([...asked].sort()).toEqual(allowed.map((name) => `android.permission.${name}`));
});

test('Android’s automatic backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has two prompts, each with a plain reason, and no background mode', () => {
  const prompts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(prompts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('when you tap GPS'),
    NSPhotoLibraryAddUsageDescription: expect.stringContaining('when you tap Export'),
  });
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
});

test('the Google Maps key comes from the build’s environment, and the app knows whether it has one', () => {
  const keyed = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'example' });
  expect([extra.hasMapsKey, keyed.extra.hasMapsKey]).toEqual([false, true]);
  expect(metaData(keyed.manifest)['com.google.android.geo.API_KEY']).toBe('example');
});
