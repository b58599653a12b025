import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { version } from '../../../package.json';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

it('asks Android for nothing but the network, vibration and audio settings', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

it.each([
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'AD_ID',
])('strips %s, should a library add it', (permission) => {
  const entry = manifest['uses-permission'].find(({ $ }) => $['android:name'].endsWith(permission));
  expect(entry.$['tools:node']).toBe('remove');
});

it('has no Android backup and no background service', () => {
  const [application] = manifest.application;
  expect(application.$['android:allowBackup']).toBe('false');
  expect(application.service ?? []).toEqual([]);
});

it('asks iOS for no permission and no background mode', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

it('keeps an iPhone upright and lets an iPad turn', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
  ]);
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});

it("has the package's version, and every icon that it names", () => {
  expect(config.version).toBe(version);
  const [, splash] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  const icons = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    config.web.favicon,
    splash.image,
  ];
  expect(icons.filter((file) => !existsSync(file))).toEqual([]);
});
