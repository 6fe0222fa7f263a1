import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { ICON_IDS } from '@/domain/settings';

import {
  deleteDirectory,
  listLinkedModules,
  LOCAL_MODULE_NAMES,
  prebuildProject,
} from './expoProject';
import { isFullyTransparent } from './png';

const INTERNET = 'android.permission.INTERNET';

/** docs/privacy.md gives the reason for each. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const STORAGE_DOMAINS = [
  ...['root', 'file', 'database', 'sharedpref', 'external'],
  ...['device_root', 'device_file', 'device_database', 'device_sharedpref'],
];

let projectRoot;
let manifest;
let application;
let linkedProjects;

function resolveSourcePath(relativePath) {
  return path.resolve(projectRoot, 'android/app/src', relativePath);
}

function readXml(relativePath) {
  return XML.parseXMLAsync(readFileSync(resolveSourcePath(relativePath), 'utf8'));
}

function listPermissions(manifestElement, { isRemoved }) {
  return (manifestElement['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name']);
}

function findAlias(iconId) {
  return application['activity-alias'].find(
    ({ $ }) => $['android:icon'] === `@mipmap/ic_launcher_${iconId}`,
  );
}

function readGradleProperty(name) {
  const lines = readFileSync(path.join(projectRoot, 'android/gradle.properties'), 'utf8');
  return lines.match(new RegExp(`^${name}=(.*)$`, 'm'))[1];
}

beforeAll(async () => {
  projectRoot = prebuildProject('android');
  ({ manifest } = await readXml('main/AndroidManifest.xml'));
  [application] = manifest.application;
  linkedProjects = listLinkedModules(projectRoot, 'android').flatMap(({ projects }) => projects);
});
afterAll(() => deleteDirectory(projectRoot));

describe('permissions', () => {
  test('the main manifest removes INTERNET', () => {
    expect(listPermissions(manifest, { isRemoved: true })).toContain(INTERNET);
  });

  test('no release manifest restores a permission', () => {
    expect(existsSync(resolveSourcePath('release'))).toBe(false);
  });

  test.each(['debug', 'debugOptimized'])('a %s build can reach Metro', async (buildType) => {
    const document = await readXml(`${buildType}/AndroidManifest.xml`);

    expect(document.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': INTERNET, 'tools:node': 'replace' },
    });
  });

  test('each permission of the app and its Expo modules is allowed or removed', async () => {
    const libraryDocuments = await Promise.all(
      linkedProjects
        .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
        .filter(existsSync)
        .map(readXml),
    );
    const requestedPermissions = [{ manifest }, ...libraryDocuments].flatMap((document) =>
      listPermissions(document.manifest, { isRemoved: false }),
    );

    expect([...ALLOWED_PERMISSIONS, ...listPermissions(manifest, { isRemoved: true })]).toEqual(
      expect.arrayContaining(requestedPermissions),
    );
  });

  test.each(['SCHEDULE_EXACT_ALARM', 'FOREGROUND_SERVICE', 'ACCESS_NOTIFICATION_POLICY'])(
    "notifee's %s is removed",
    (name) => {
      expect(listPermissions(manifest, { isRemoved: true })).toContain(
        `android.permission.${name}`,
      );
    },
  );
});

describe('backup', () => {
  test('is disabled on every Android version', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every domain', async (section) => {
    const document = await readXml('main/res/xml/data_extraction_rules.xml');

    expect(document['data-extraction-rules'][section]).toEqual([
      { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });
});

describe('icons and names', () => {
  describe.each(ICON_IDS.filter((iconId) => iconId !== 'default'))('%s', (iconId) => {
    test('is a disabled launcher alias', () => {
      expect(findAlias(iconId).$['android:enabled']).toBe('false');
    });

    test('has a themeable adaptive icon', async () => {
      const icon = await readXml(`main/res/mipmap-anydpi-v26/ic_launcher_${iconId}.xml`);

      expect(icon['adaptive-icon']).toHaveProperty('monochrome');
    });
  });

  test('only the disguise alias has its own label', () => {
    const labelledAliases = application['activity-alias'].filter(({ $ }) => $['android:label']);

    expect(labelledAliases).toEqual([findAlias('disguise')]);
    expect(findAlias('disguise').$['android:label']).toBe('@string/disguise_name');
  });

  test.each([
    ['values', 'Maknun', 'Unit Converter'],
    ['values-b+ar', 'مكنون', 'محوّل الوحدات'],
  ])('%s names the app and the disguise', async (directoryName, appName, disguiseName) => {
    const { resources } = await readXml(`main/res/${directoryName}/strings.xml`);
    const strings = resources.string.map(({ $, _ }) => [$.name, _.replaceAll('"', '')]);

    expect(Object.fromEntries(strings)).toMatchObject({
      app_name: appName,
      disguise_name: disguiseName,
    });
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
    'the %s splash screen shows no mark',
    (density) => {
      const imagePath = resolveSourcePath(`main/res/drawable-${density}/splashscreen_logo.png`);

      expect(isFullyTransparent(imagePath)).toBe(true);
    },
  );

  test('the reminder has a small icon', async () => {
    expect(await readXml('main/res/drawable/notification_icon.xml')).toHaveProperty('vector');
  });
});

describe('the main activity', () => {
  test('leaves a purchase screen open when the launcher resumes the app', () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });

    expect(activity.$['android:launchMode']).toBe('singleTop');
  });

  test("does not register the development launcher's URL scheme", () => {
    expect(JSON.stringify(application)).not.toContain('exp+');
  });

  test('gets the pause cover and the keyboard flag from a linked package', () => {
    const { packages } = linkedProjects.find(({ name }) => name === 'device-privacy');

    expect(packages).toEqual(['app.maknun.deviceprivacy.DevicePrivacyPackage']);
  });
});

describe('the widget', () => {
  function readWidgetXml(relativePath) {
    const { sourceDir } = linkedProjects.find(({ name }) => name === 'home-widget');
    return readXml(path.join(sourceDir, 'src/main', relativePath));
  }

  test('has a provider that other apps cannot call', async () => {
    const document = await readWidgetXml('AndroidManifest.xml');
    const provider = document.manifest.application[0].receiver.find(
      (receiver) => receiver['meta-data']?.[0].$['android:name'] === 'android.appwidget.provider',
    );

    expect(provider.$['android:exported']).toBe('false');
  });

  test('opts out of the Android 16 lock screen', async () => {
    const document = await readWidgetXml('res/xml-v36/home_widget_info.xml');

    expect(document['appwidget-provider'].$['android:widgetCategory']).toContain('not_keyguard');
  });
});

describe('build', () => {
  test('expo-sqlite is compiled with SQLCipher', () => {
    expect(readGradleProperty('expo.sqlite.useSQLCipher')).toBe('true');
  });

  test("the extra Maven repository holds notifee's core library", () => {
    const [{ url }] = JSON.parse(readGradleProperty('android.extraMavenRepos'));

    expect(existsSync(path.join(projectRoot, 'android/app', url, 'app/notifee/core'))).toBe(true);
  });

  test('the release build depends on the check of PLAY_LICENSE_KEY', () => {
    const { sourceDir } = linkedProjects.find(({ name }) => name === 'store-billing');

    expect(readFileSync(path.join(sourceDir, 'build.gradle'), 'utf8')).toMatch(
      /project\(':app'\).*'preReleaseBuild'.*\s+dependsOn verifyPlayLicenseKey/,
    );
  });

  test('right-to-left layout is supported', () => {
    expect(application.$['android:supportsRtl']).toBe('true');
  });

  test.each(LOCAL_MODULE_NAMES)(
    'the module %s is linked by the name of its Kotlin class',
    (moduleName) => {
      const { sourceDir, modules } = linkedProjects.find(({ name }) => name === moduleName);
      const classPath = `${modules[0].classifier.replaceAll('.', '/')}.kt`;

      expect(existsSync(path.join(sourceDir, 'src/main/java', classPath))).toBe(true);
    },
  );
});
