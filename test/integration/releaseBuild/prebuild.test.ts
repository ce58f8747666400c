import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { PERMISSIONS_BY_MAVEN_DEPENDENCY } from './mavenPermissions';
import {
  listAndroidLibraryDirectories,
  listMavenDependencies,
  listPermissionElements,
  REPOSITORY_DIRECTORY,
  runPrebuild,
} from './nativeProject';

const outputDirectory = mkdtempSync(join(tmpdir(), 'evenkeel-prebuild-'));
const androidAppDirectory = join(outputDirectory, 'android/app');
let gradleProjectDirectories: string[];

beforeAll(() => {
  runPrebuild(outputDirectory);
  gradleProjectDirectories = [androidAppDirectory, ...listAndroidLibraryDirectories()];
}, 600_000);

afterAll(() => rmSync(outputDirectory, { recursive: true, force: true }));

describe('Android', () => {
  const readMainXml = (path: string) => XML.readXMLAsync({ path: join(androidAppDirectory, 'src/main', path) });

  test('every Maven dependency has been reviewed for permissions', () => {
    const dependencies = new Set(gradleProjectDirectories.flatMap(listMavenDependencies));
    expect([...dependencies].sort()).toEqual(Object.keys(PERMISSIONS_BY_MAVEN_DEPENDENCY).sort());
  });

  test('the merged release permissions are exactly those that the app uses', async () => {
    const elements = (await Promise.all(gradleProjectDirectories.map(listPermissionElements))).flat();
    const names = new Set([
      ...elements.map((element) => element['android:name']),
      ...Object.values(PERMISSIONS_BY_MAVEN_DEPENDENCY).flat(),
    ]);
    for (const element of await listPermissionElements(androidAppDirectory)) {
      if (element['tools:node'] === 'remove') names.delete(element['android:name']);
    }
    // docs/privacy.md gives the use of each.
    expect([...names].sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('WRITE_EXTERNAL_STORAGE ends at API level 28', async () => {
    const elements = await listPermissionElements(androidAppDirectory);
    expect(elements.filter((element) => element['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))).toMatchObject([
      { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
    ]);
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    const { manifest } = await readMainXml('AndroidManifest.xml');
    expect(manifest['uses-permission']).toContainEqual({ $: { 'android:name': 'android.permission.INTERNET' } });
  });

  test('cloud backup and device transfer exclude every storage domain', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainXml('AndroidManifest.xml'));
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const expectedRules = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    const expectedSections = [{ exclude: expect.arrayContaining(expectedRules) }];
    expect(await readMainXml('res/xml/data_extraction_rules.xml')).toEqual({
      'data-extraction-rules': { 'cloud-backup': expectedSections, 'device-transfer': expectedSections },
    });
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ])('%s is false', async (name) => {
    const manifest = await readMainXml('AndroidManifest.xml');
    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name)).toBe('false');
  });
});

describe('iOS', () => {
  const readIosFile = (name: string) => readFileSync(join(outputDirectory, 'ios/Evenkeel', name), 'utf8');

  test('the app has no entitlement, background mode or file sharing', () => {
    expect(readIosFile('Evenkeel.entitlements')).not.toContain('<key>');
    expect(readIosFile('Info.plist')).not.toMatch(
      /UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    );
  });

  test('the usage descriptions are for the camera, Face ID and photos, and name the app', () => {
    const matches = [...readIosFile('Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(\w+)/g)];
    expect(Object.fromEntries(matches.map(([, resource, firstWord]) => [resource, firstWord]))).toEqual({
      Camera: 'Evenkeel',
      FaceID: 'Evenkeel',
      PhotoLibrary: 'Evenkeel',
    });
  });

  test('the data directory is excluded from backups before React Native starts', () => {
    const source = readFileSync(join(REPOSITORY_DIRECTORY, 'src/platform/expo/dataDirectory.ts'), 'utf8');
    const [, directoryName] = source.match(/Paths\.document, '(\w+)'/);
    const expectedSequence = [
      'documentDirectory',
      `"${directoryName}"`,
      'isExcludedFromBackup = true',
      'createDirectory',
      'setResourceValues',
      'startReactNative',
    ];
    expect(readIosFile('AppDelegate.swift')).toMatch(new RegExp(expectedSequence.join('.*'), 's'));
  });
});
