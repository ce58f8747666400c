import { join } from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** Declared by the project template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // The system pickers need no storage access.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  // Glide and Firebase Cloud Messaging.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, a dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** A debug build needs these to reach Metro and to draw its error overlay. */
const DEBUG_ONLY_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'];

// Up to Android 9, expo-image-picker refuses to open the camera without this permission.
const LEGACY_CAMERA_PERMISSION = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

const withLegacyCameraPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== LEGACY_CAMERA_PERMISSION['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: LEGACY_CAMERA_PERMISSION }];
    return modConfig;
  });

const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': DEBUG_ONLY_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      const path = join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: { manifest } });
      return modConfig;
    },
  ]);

/** Removes every Android permission that a release build does not use. */
const withMinimalPermissions: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withLegacyCameraPermission,
    withReleaseManifest,
  ]);

export default withMinimalPermissions;
