import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEV_SOURCE_PATTERN = /^\/?(mobile\/)?(dev|test|e2e)\//;

const EXPECTED_IOS_PERMISSIONS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSContactsUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// expo-calendar always requests WRITE_CALENDAR together with READ_CALENDAR.
const EXPECTED_ANDROID_PERMISSIONS = [
  'INTERNET',
  'READ_CALENDAR',
  'READ_CONTACTS',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
];

interface ManifestPermission {
  $: { 'android:name': string; 'tools:node'?: string };
}

function checkBundleSources(platform: string): void {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(sourceMapName, `${bundleDirectory} contains no source map`);
  const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'));
  const sources: string[] = sourceMap.sources;

  assert(sources.includes('/mobile/index.ts'), `The ${platform} bundle lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}

function checkPermissions(): void {
  const output = execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  const manifestPermissions: ManifestPermission[] = android.manifest.manifest['uses-permission'];

  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  const androidPermissions = manifestPermissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  assert.deepEqual(iosPermissions.sort(), EXPECTED_IOS_PERMISSIONS);
  assert.deepEqual(ios.entitlements, {});
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['processing']);
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log('The app configuration declares only the expected permissions');
}

checkBundleSources('ios');
checkBundleSources('android');
checkPermissions();
