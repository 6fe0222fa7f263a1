const { withXcodeProject } = require('expo/config-plugins');

/**
 * Lists each of the config's `locales` as a localization of the Xcode project, which Expo does not
 * do. The widget extension is a synchronized folder, so nothing else declares its .lproj directories.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withKnownRegions(config) {
  return withXcodeProject(config, (modConfig) => {
    for (const language of Object.keys(config.locales ?? {})) {
      modConfig.modResults.addKnownRegion(language);
    }
    return modConfig;
  });
};
