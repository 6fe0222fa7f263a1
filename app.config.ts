import type { ExpoConfig } from 'expo/config';

import iconColors from './assets/iconColors.json';
import englishStrings from './assets/locales/en.json';
import { version } from './package.json';
import type { IconId } from './src/domain/settings';
import { themes } from './src/theme/tokens.json';

const APPLICATION_ID = 'app.maknun.journal';

/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 4;

/** Only a development build gets the launcher's URL scheme and local network access. */
const IS_DEVELOPMENT_BUILD = process.env.DEVELOPMENT_BUILD === '1';

/** The Expo template or a library declares each of these, and the app uses none. */
const BLOCKED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Apple's required-reason APIs, with the reason code under which the app calls each. */
const REQUIRED_API_REASONS = {
  // Preferences that only this app reads.
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
  // Metadata of files in the app's own containers.
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  // Free space, checked before a write.
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  // Elapsed time, for auto-lock and the lockout.
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
};

function createAdaptiveIcon(iconId: IconId) {
  const foregroundImage = `./assets/android/${iconId}Foreground.png`;
  return {
    foregroundImage,
    backgroundColor: iconColors[iconId].background,
    monochromeImage:
      iconId === 'disguise' ? foregroundImage : './assets/android/markMonochrome.png',
  };
}

/** `name` must match NATIVE_ICON_NAMES in src/platform/appIcons.ts. */
function createAlternateIcon(iconId: IconId, name: string) {
  return { name, ios: `./assets/icons/${iconId}.png`, android: createAdaptiveIcon(iconId) };
}

const ALTERNATE_ICONS = [
  createAlternateIcon('night', 'Night'),
  createAlternateIcon('dune', 'Dune'),
  createAlternateIcon('rose', 'Rose'),
  createAlternateIcon('disguise', 'Disguise'),
];

const config: ExpoConfig = {
  name: 'Maknun',
  slug: 'maknun',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/default.png',
  locales: { ar: './assets/locales/ar.json', en: './assets/locales/en.json' },
  updates: { enabled: false },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    infoPlist: { CFBundleLocalizations: ['ar', 'en'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([apiType, reason]) => ({
        NSPrivacyAccessedAPIType: apiType,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: createAdaptiveIcon('default'),
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
  },

  plugins: [
    ...(IS_DEVELOPMENT_BUILD ? [] : ['./plugins/withoutLocalNetworkKeys']),
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT_BUILD }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    [
      'expo-local-authentication',
      { faceIDPermission: englishStrings.ios.NSFaceIDUsageDescription },
    ],
    // The system's picker needs no permission.
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    // Its RTL options stay unset: they would overwrite the direction that the app stores.
    'expo-localization',
    [
      'expo-splash-screen',
      {
        // A mark would end the disguise. Android's splash theme needs an image, so it is empty.
        image: './assets/splash.png',
        // The colour of the loading and lock screens that follow it.
        backgroundColor: themes.oasis.light.skyTop,
      },
    ],
    [
      'expo-build-properties',
      {
        // An app built with the iOS 27 SDK does not launch without the UIScene life cycle.
        ios: { enableSceneSupport: true },
        // Gradle resolves this path from android/app. notifee's core library is published only here.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    ['./plugins/withDisguiseLabel', { defaultLabel: englishStrings.android.disguise_name }],
    ['./plugins/withOpaqueAlternateIcons', ALTERNATE_ICONS],
    ['expo-alternate-app-icons', ALTERNATE_ICONS],
    '@bacons/apple-targets',
    './plugins/withAndroidResources',
    './plugins/withBackupRules',
    './plugins/withDebugInternetPermission',
    './plugins/withKnownRegions',
    './plugins/withSingleTopLaunchMode',
  ],
};

export default config;
