const { withInfoPlist } = require('expo/config-plugins');

/**
 * Deletes the keys with which the development launcher finds Metro. Its own build phase for this can
 * run before Xcode writes Info.plist (expo/expo#46099). Mods run in reverse plugin order, so this
 * plugin must be listed before expo-dev-client.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutLocalNetworkKeys(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSBonjourServices;
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    return modConfig;
  });
};
