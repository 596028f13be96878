import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { Platform } from 'react-native';

const app = join(__dirname, '../..');

/** What the libraries' own manifests add when Gradle merges them. */
function libraryPermissions(): string[] {
  const names = [join(app, 'package.json'), require.resolve('expo/package.json')].flatMap(file =>
    Object.keys(JSON.parse(readFileSync(file, 'utf8')).dependencies),
  );
  return names
    .map(name => join(app, '../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g),
    ])
    .map(match => match[1]);
}

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: app,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);

if (Platform.OS === 'ios') {
  test('iOS has texts in German and English, for the calendar and the photo only', () => {
    const { NSLocalNetworkUsageDescription: devLauncher, ...plist } = config.ios.infoPlist;
    const keys = Object.keys(plist).filter(key => key.endsWith('UsageDescription'));
    // The app never asks for Reminders, but expo-calendar has crashed without these two.
    expect(keys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
    // The launcher removes its own text from release builds, by this wording.
    expect(devLauncher).toContain('Expo Dev Launcher');
    for (const key of keys) {
      expect(config.locales.en.ios[key]).toBe(plist[key]);
      expect(config.locales.de.ios[key]).toMatch(/\bIhr/);
    }
  });
} else {
  test('Android asks for the calendar and the network only', () => {
    const declared = config._internal.modResults.android.manifest.manifest['uses-permission'].map(
      ({ $ }) => $,
    );
    const removed = declared
      .filter(entry => entry['tools:node'] === 'remove')
      .map(entry => entry['android:name']);
    const asked = [...declared.map(entry => entry['android:name']), ...libraryPermissions()]
      .filter(name => !removed.includes(name))
      .map(name => name.replace('android.permission.', ''));
    expect([...new Set(asked)].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ]);
  });
}

test('entries are marked with the app’s id', () => {
  expect(config.extra.appId).toBe(
    config[Platform.OS][Platform.OS === 'ios' ? 'bundleIdentifier' : 'package'],
  );
});
