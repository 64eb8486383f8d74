import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { expoCliPath, expoOfflineEnvironment } from '@/scripts/expoCli';

const { stdout } = await promisify(execFile)(
  process.execPath,
  [expoCliPath, 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, ...expoOfflineEnvironment, EXPO_NO_DOTENV: '1' },
  },
);
const { android, ios } = JSON.parse(stdout)._internal.modResults;

test('iOS has a purpose text for each permission that the app requests, and for Core Motion', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android keeps the activity when a scanner connects', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});

test('Android allows 64 MB of device storage', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});
