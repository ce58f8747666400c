import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/**
 * Disables the remote messaging that expo-notifications configures; the app's notifications are all local.
 * Mods run in reverse order, so this plugin must precede expo-notifications in app.json.
 */
const withoutPushMessaging: ConfigPlugin = (config) => {
  const configWithoutEntitlement = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withAndroidManifest(configWithoutEntitlement, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flag of FIREBASE_FLAGS)
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
    return modConfig;
  });
};

export default withoutPushMessaging;
