import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getAndroidSourceDirectories } from './autolinking';
import { PROJECT_ROOT, runExpo } from './expo-cli';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

interface IntrospectedConfig extends ExpoConfig {
  locales: Record<string, string>;
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: object };
      android: { manifest: Manifest };
    };
  };
}

/** docs/building.md gives the purpose of each permission. */
const EXPECTED_IOS_PERMISSIONS = [
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** The app config after every config plugin has run. */
function readIntrospectedConfig(): IntrospectedConfig {
  return JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
}

function getUsageDescriptionKeys(entries: object): string[] {
  return Object.keys(entries)
    .filter(key => key.endsWith('UsageDescription'))
    .sort();
}

export function checkIosConfig(): void {
  const { locales, _internal } = readIntrospectedConfig();
  const { infoPlist, entitlements } = _internal.modResults.ios;
  assert.deepEqual(
    getUsageDescriptionKeys(infoPlist),
    EXPECTED_IOS_PERMISSIONS,
  );
  assert.deepEqual(entitlements, {});
  assert.equal(infoPlist.UIBackgroundModes, undefined);

  assert.deepEqual(Object.keys(locales), infoPlist.CFBundleLocalizations);
  for (const filePath of Object.values(locales)) {
    const texts: { ios: object } = JSON.parse(
      readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'),
    );
    assert.deepEqual(
      getUsageDescriptionKeys(texts.ios),
      EXPECTED_IOS_PERMISSIONS,
      `${filePath} must translate exactly ${EXPECTED_IOS_PERMISSIONS.join(', ')}`,
    );
  }
}

function readLibraryManifests(): Promise<Manifest[]> {
  return Promise.all(
    getAndroidSourceDirectories()
      .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
}

/** As Gradle merges them: the union, less those marked `tools:node="remove"`. */
function getMergedPermissions(manifests: Manifest[]): string[] {
  const declarations = manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  declarations
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .forEach(({ $ }) => names.delete($['android:name']));
  return [...names].sort();
}

export async function checkAndroidConfig(): Promise<void> {
  const { manifest } = readIntrospectedConfig()._internal.modResults.android;
  assert.deepEqual(
    getMergedPermissions([manifest, ...(await readLibraryManifests())]),
    EXPECTED_ANDROID_PERMISSIONS,
  );

  const application =
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(
    application.$['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
  );
}
