import { execFileSync } from 'node:child_process';

import { usageDescriptions } from './permissions';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      APP_VARIANT: 'production',
      API_URL: 'https://api.example.com',
    },
    stdio: ['ignore', 'pipe', 'ignore'],
  }).toString(),
);
const { ios, android } = config._internal.modResults;

test('iOS has exactly our usage descriptions', () => {
  // expo-dev-client adds the local network key, and a build phase strips it from release builds.
  const descriptions = Object.entries(ios.infoPlist).filter(
    ([key]) =>
      key.endsWith('UsageDescription') &&
      key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(descriptions)).toEqual(usageDescriptions.en);
});

test('every iOS usage description has an Arabic text', () => {
  const untranslatedKeys = Object.keys(usageDescriptions.en).filter(
    (key) => !/\p{Script=Arabic}/u.test(config.locales.ar.ios[key] ?? ''),
  );

  expect(untranslatedKeys).toEqual([]);
});

test('iOS runs nothing in the background', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android requests exactly these permissions', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
