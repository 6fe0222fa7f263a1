import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { ICON_IDS } from '@/domain/settings';

import {
  deleteDirectory,
  listLinkedModules,
  LOCAL_MODULE_NAMES,
  prebuildProject,
} from './expoProject';
import { hasAlphaChannel, isFullyTransparent } from './png';

const WIDGET_TARGET_NAME = 'MaknunWidgets';
const APP_GROUP_ENTITLEMENTS = {
  'com.apple.security.application-groups': ['group.app.maknun.journal'],
};

let projectRoot;
let infoPlist;
let linkedModules;

function readText(relativePath) {
  return readFileSync(path.resolve(projectRoot, 'ios', relativePath), 'utf8');
}

function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

function listCatalogImages(setNameSuffix) {
  const catalogPath = path.join(projectRoot, 'ios/Maknun/Images.xcassets');
  return readdirSync(catalogPath, { recursive: true })
    .filter((name) => name.endsWith('.png') && path.dirname(name).endsWith(setNameSuffix))
    .map((name) => path.join(catalogPath, name));
}

function getReleaseBuildSettings(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  return IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, { targetName }).buildSettings;
}

beforeAll(() => {
  projectRoot = prebuildProject('ios');
  infoPlist = readPlist('Maknun/Info.plist');
  linkedModules = listLinkedModules(projectRoot, 'apple');
});
afterAll(() => deleteDirectory(projectRoot));

describe('privacy', () => {
  test('the manifest declares no tracking and no collected data', () => {
    expect(readPlist('Maknun/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('the manifest gives the reason for reading the uptime', () => {
    expect(readPlist('Maknun/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
      NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
    });
  });

  test('the only entitlement is the app group', () => {
    expect(readPlist('Maknun/Maknun.entitlements')).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  test('the only permission is Face ID', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });

  test('no Bonjour service is declared', () => {
    expect(infoPlist).not.toHaveProperty('NSBonjourServices');
  });

  test("the development launcher's URL scheme is not registered", () => {
    expect(readText('Maknun/Info.plist')).not.toContain('exp+');
  });

  test.each(['UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
    '%s does not expose the database directory',
    (key) => {
      expect(infoPlist[key]).toBeFalsy();
    },
  );

  test('AsyncStorage keeps its default exclusion from backup', () => {
    expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  });

  test('over-the-air updates are disabled', () => {
    expect(readPlist('Maknun/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });
});

describe('icons and names', () => {
  describe.each([
    ['ar', 'مكنون', /NSFaceIDUsageDescription = "\p{Script=Arabic}/u],
    ['en', 'Maknun', /NSFaceIDUsageDescription = "\p{Script=Latin}/u],
  ])('%s', (language, appName, faceIdPattern) => {
    const readStrings = () => readText(`Maknun/Supporting/${language}.lproj/InfoPlist.strings`);

    test('has the app name', () => {
      expect(readStrings()).toContain(`CFBundleDisplayName = "${appName}";`);
    });

    test('has the Face ID text', () => {
      expect(readStrings()).toMatch(faceIdPattern);
    });
  });

  test('the Xcode project lists both languages', () => {
    const { firstProject } = IOSConfig.XcodeUtils.getPbxproj(projectRoot).getFirstProject();

    expect(firstProject.knownRegions).toEqual(expect.arrayContaining(['ar', 'en']));
  });

  test('every alternate icon is compiled into the app', () => {
    const iconNames =
      getReleaseBuildSettings('Maknun').ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES;
    const fileNames = iconNames.map((name) => {
      const iconSet = readText(`Maknun/Images.xcassets/${name}.appiconset/Contents.json`);
      return JSON.parse(iconSet).images[0].filename;
    });

    expect(['default.png', ...fileNames]).toEqual(ICON_IDS.map((iconId) => `${iconId}.png`));
  });

  test('no app icon has an alpha channel', () => {
    expect(listCatalogImages('.appiconset').map(hasAlphaChannel)).toEqual(
      ICON_IDS.map(() => false),
    );
  });

  test('the splash screen shows no mark at any scale', () => {
    expect(listCatalogImages('SplashScreenLogo.imageset').map(isFullyTransparent)).toEqual([
      true,
      true,
      true,
    ]);
  });
});

describe('the widget extension', () => {
  test('has a bundle id inside that of the app', () => {
    const settings = getReleaseBuildSettings(WIDGET_TARGET_NAME);

    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.maknun.journal.widgets');
  });

  test('is a WidgetKit target', () => {
    const settings = getReleaseBuildSettings(WIDGET_TARGET_NAME);

    expect(readPlist(settings.INFOPLIST_FILE).NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test("shares the app's group", () => {
    const settings = getReleaseBuildSettings(WIDGET_TARGET_NAME);

    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  test('runs on every iOS version that the app runs on', () => {
    expect(getReleaseBuildSettings(WIDGET_TARGET_NAME).IPHONEOS_DEPLOYMENT_TARGET).toBe(
      getReleaseBuildSettings('Maknun').IPHONEOS_DEPLOYMENT_TARGET,
    );
  });
});

describe('build', () => {
  test('the app adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toEqual([
      expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }),
    ]);
  });

  test('expo-sqlite is compiled with SQLCipher', () => {
    expect(JSON.parse(readText('Podfile.properties.json'))['expo.sqlite.useSQLCipher']).toBe(
      'true',
    );
  });

  test.each(['ExpoLocalization_supportsRTL', 'ExpoLocalization_forcesRTL'])(
    '%s does not overwrite the stored direction',
    (key) => {
      expect(infoPlist).not.toHaveProperty(key);
    },
  );

  test.each([...LOCAL_MODULE_NAMES, 'directory-bookmark'])(
    'the module %s is linked by the name of its Swift class',
    (moduleName) => {
      const { pods, modules } = linkedModules.find(({ packageName }) => packageName === moduleName);

      expect(existsSync(path.join(pods[0].podspecDir, `${modules[0].class}.swift`))).toBe(true);
    },
  );
});
