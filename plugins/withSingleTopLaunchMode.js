const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With the template's singleTask, returning through the launcher finishes every activity above the
 * main one, which cancels a purchase that the user left to confirm in a bank's app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withSingleTopLaunchMode(config) {
  return withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return modConfig;
  });
};
