const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies plugins/androidResources into the app's res directory.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(
        path.join(__dirname, 'androidResources'),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res'),
        { recursive: true },
      );
      return modConfig;
    },
  ]);
};
