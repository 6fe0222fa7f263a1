const { AndroidConfig, withAndroidManifest, withStringsXml } = require('expo/config-plugins');

const ALIAS_NAME = '.MainActivityDisguise';
/** assets/locales translates this string resource. */
const STRING_NAME = 'disguise_name';

/**
 * Gives the disguise icon's launcher alias a neutral name. Mods run in reverse plugin order, so
 * this plugin must be listed before expo-alternate-app-icons, which creates the alias.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ defaultLabel: string }>}
 */
module.exports = function withDisguiseLabel(config, { defaultLabel }) {
  const configWithString = withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: STRING_NAME,
      value: defaultLabel,
    });
    modConfig.modResults = AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });

  return withAndroidManifest(configWithString, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const alias = application['activity-alias']?.find(({ $ }) => $['android:name'] === ALIAS_NAME);
    if (!alias) {
      throw new Error(
        `The manifest has no activity-alias ${ALIAS_NAME}. List withDisguiseLabel before expo-alternate-app-icons.`,
      );
    }
    alias.$['android:label'] = `@string/${STRING_NAME}`;
    return modConfig;
  });
};
