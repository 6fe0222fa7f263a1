const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath) {
  const document = await readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(manifestPath, document);
}

/**
 * The main manifest removes INTERNET, which a development build needs to reach Metro. A build
 * type's manifest has a higher merge priority, so only the debug build types regain it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
