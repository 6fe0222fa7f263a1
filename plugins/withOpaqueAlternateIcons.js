const { copyFile } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod } = require('expo/config-plugins');

/**
 * expo-alternate-app-icons re-encodes each iOS icon with an alpha channel, which App Store Connect
 * rejects (ITMS-90717). This copies the RGB sources over its output. Mods run in reverse plugin order,
 * so this plugin must be listed before that one.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ name: string, ios: string }[]>}
 */
module.exports = function withOpaqueAlternateIcons(config, icons) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const catalogPath = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Images.xcassets');
      for (const { name, ios: sourcePath } of icons) {
        await copyFile(
          path.join(projectRoot, sourcePath),
          path.join(catalogPath, `${name}.appiconset`, path.basename(sourcePath)),
        );
      }
      return modConfig;
    },
  ]);
};
