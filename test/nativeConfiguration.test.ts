import { execFileSync } from 'node:child_process';
import { DARK_COLORS, LIGHT_COLORS } from '../src/theme/colors';

let nativeConfig;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  nativeConfig = JSON.parse(output)._internal.modResults;
});

function listAndroidPermissions({ isBlocked }) {
  return nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android requests only the permissions that the app uses', () => {
  expect(listAndroidPermissions({ isBlocked: false })).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test('Android blocks the microphone and storage permissions that libraries declare', () => {
  expect(listAndroidPermissions({ isBlocked: true })).toEqual(
    expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('Android declares no background service', () => {
  expect(nativeConfig.android.manifest.manifest.application[0].service ?? []).toEqual([]);
});

test('Android raises the AsyncStorage size limit', () => {
  expect(nativeConfig.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('iOS requests neither the microphone nor any other protected resource', () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist);
  expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS declares no entitlement, because every notification is local', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test.each([
  ['colors', LIGHT_COLORS.primary],
  ['colorsNight', DARK_COLORS.primary],
])('Android’s accent in %s is the theme’s primary color', (fileName, color) => {
  expect(nativeConfig.android[fileName].resources.color).toContainEqual({
    $: { name: 'colorAccent' },
    _: color,
  });
});

test('Android’s app theme uses the accent color', () => {
  const appTheme = nativeConfig.android.styles.resources.style.find(
    ({ $ }) => $.name === 'AppTheme',
  );
  expect(appTheme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
});

test('iOS declares no background mode', () => {
  expect(nativeConfig.ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android does not mirror the layout for a right-to-left language', () => {
  expect(nativeConfig.android.strings.resources.string).toContainEqual({
    $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
    _: 'false',
  });
});

test('iOS does not mirror the layout for a right-to-left language', () => {
  expect(nativeConfig.ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});
