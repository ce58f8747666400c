import { join } from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

// The directory name must equal the one in src/platform/expo/dataDirectory.ts. The code runs at every launch, before
// JavaScript can write to the directory.
const SWIFT_EXCLUSION_CODE = `    var dataDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("evenkeel", isDirectory: true)
    var dataDirectoryValues = URLResourceValues()
    dataDirectoryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
    try? dataDirectory.setResourceValues(dataDirectoryValues)`;

const withIosExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the prebuild.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION_CODE,
      tag: 'evenkeel-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

// From Android 12, allowBackup="false" alone does not prevent a device-to-device transfer.
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const section = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: join(modConfig.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': section, 'device-transfer': section } },
      });
      return modConfig;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    application.$['android:fullBackupContent'] = 'false';
    return modConfig;
  });

/** Excludes the app's data from iCloud, Google backup and device transfer. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [withIosExclusion, withExtractionRulesFile, withExtractionRulesAttribute]);

export default withBackupExclusion;
