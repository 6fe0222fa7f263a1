const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * From Android 12, allowBackup="false" stops cloud backup but not device-to-device transfer.
 * The rules file is androidResources/xml/data_extraction_rules.xml.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = 'false';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
