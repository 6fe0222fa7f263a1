/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'MaknunWidgets',
  displayName: config.name,
  bundleIdentifier: '.widgets',
  // The app's own minimum. The plugin's default is 18.0.
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
});
