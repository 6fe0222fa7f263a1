import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MOOD_SCORES } from '@/domain/records';
import { MOOD_FACE_OUTLINE, MOOD_FACES } from '@/theme/artwork';

import appConfig from '../../../app.config';
import { buildTestSnapshots } from '../../support/widgets';

const KOTLIN_DIRECTORY = 'modules/home-widget/android/src/main/java/app/maknun/homewidget';
const RESOURCE_DIRECTORY = 'modules/home-widget/android/src/main/res';
const SWIFT_WRITER_PATH = 'modules/home-widget/ios/HomeWidgetModule.swift';

function readSource(relativePath: string): string {
  return readFileSync(path.join(__dirname, '../../..', relativePath), 'utf8');
}

function listMatches(source: string, pattern: RegExp): string[][] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}

const { homeScreen, lockScreen } = buildTestSnapshots({
  dailyMoods: [{ day: '2027-02-12', meanScore: 4 }],
});
const [dayWithoutMood, dayWithMood] = homeScreen.days;

const HOME_SCREEN_SAMPLES = {
  HomeScreenSnapshot: homeScreen,
  HomeScreenDay: dayWithMood,
  Palette: homeScreen.lightPalette,
  MoonShape: dayWithMood.moon,
  Captions: dayWithMood.small,
};
const SAMPLES = {
  ...HOME_SCREEN_SAMPLES,
  LockScreenSnapshot: lockScreen,
  LockScreenDay: lockScreen.days[0],
};
const NULLABLE_FIELD_NAMES = Object.keys(dayWithoutMood).filter(
  (fieldName) => dayWithoutMood[fieldName] === null,
);

/** Returns a matcher for the JSON value that a Swift type or a JSONObject getter accepts. */
function createValueMatcher(nativeType: string) {
  if (nativeType.startsWith('[') || nativeType === 'JSONArray') return expect.any(Array);
  if (nativeType === 'String') return expect.any(String);
  if (nativeType.startsWith('Bool')) return expect.any(Boolean);
  if (nativeType === 'Int' || nativeType === 'Double') return expect.any(Number);
  return expect.any(Object);
}

describe.each([
  {
    language: 'Swift',
    source: readSource('targets/widgets/Snapshots.swift'),
    typePattern: /^struct (\w+)([^]*?)^}/gm,
    fieldPattern: /^ {2}let (?<name>\w+): (?<type>[\w[\]]+)/gm,
    nullableFieldPattern: /let (\w+): \w+\?/g,
    expectedTypeNames: Object.keys(SAMPLES),
  },
  {
    language: 'Kotlin',
    source: readSource(`${KOTLIN_DIRECTORY}/HomeScreenSnapshot.kt`),
    typePattern: /^internal class (\w+)([^]*?)^}/gm,
    fieldPattern: /json\.get(?<type>\w+)\("(?<name>\w+)"\)/g,
    nullableFieldPattern: /json\.isNull\("(\w+)"\)/g,
    expectedTypeNames: Object.keys(HOME_SCREEN_SAMPLES),
  },
])('the $language decoder', (decoder) => {
  const bodyByTypeName = Object.fromEntries(listMatches(decoder.source, decoder.typePattern));

  test.each(decoder.expectedTypeNames)('reads only fields that %s has', (typeName) => {
    const fields = [...bodyByTypeName[typeName].matchAll(decoder.fieldPattern)].map(
      ({ groups }) => [groups.name, createValueMatcher(groups.type)],
    );

    expect(fields).not.toEqual([]);
    expect(SAMPLES[typeName]).toMatchObject(Object.fromEntries(fields));
  });

  test('declares no other type', () => {
    expect(Object.keys(bodyByTypeName).sort()).toEqual([...decoder.expectedTypeNames].sort());
  });

  test('accepts null in each field that can be null', () => {
    expect(listMatches(decoder.source, decoder.nullableFieldPattern).flat()).toEqual(
      NULLABLE_FIELD_NAMES,
    );
  });
});

test.each([SWIFT_WRITER_PATH, 'targets/widgets/DailyProvider.swift'])(
  '%s uses the widgets directory of the entitled app group',
  (sourcePath) => {
    const [appGroupId] = appConfig.ios.entitlements['com.apple.security.application-groups'];

    expect(readSource(sourcePath)).toContain(
      `let appGroupId = "${appGroupId}"\nprivate let directoryName = "widgets"`,
    );
  },
);

test('the iOS extension reads the files that the module writes', () => {
  const listFileNames = (sourcePath) => listMatches(readSource(sourcePath), /"([\w-]+\.json)"/g);

  expect(listFileNames('targets/widgets/Snapshots.swift')).toEqual(
    listFileNames(SWIFT_WRITER_PATH),
  );
});

test('the iOS no-data state has the colours of the default theme', () => {
  const source = readSource('targets/widgets/Styling.swift');
  const colors = Object.fromEntries(listMatches(source, /(\w+): "(#\w+)"/g));

  expect({ ...colors, moods: expect.any(Array) }).toEqual(homeScreen.lightPalette);
});

test('the Android no-data state has the colours of the default theme', () => {
  const source = readSource(`${RESOURCE_DIRECTORY}/values/colors.xml`);
  const { skyTop, skyBottom, duneFar, duneNear, onSky } = homeScreen.lightPalette;
  const expectedColors = [skyTop, skyBottom, duneFar, duneNear, onSky];

  expect(listMatches(source, />(#\w{6})</g).flat()).toEqual(expectedColors);
});

test('the Android widget resets each sky layer to its default colour without a snapshot', () => {
  const source = readSource(`${KOTLIN_DIRECTORY}/WidgetRenderer.kt`);
  const themedLayers = listMatches(source, /setColor\(R\.id\.(home_widget_(?:sky|dune)\w+)/g);

  expect(listMatches(source, /R\.id\.(\w+) to R\.color\.\1,/g)).toEqual(themedLayers);
  expect(source).toContain('else applyDefaultSky()');
});

test('the iOS timeline is reloaded after its first midnight', () => {
  expect(readSource('targets/widgets/DailyProvider.swift')).toContain(
    'policy: .after(midnights.first',
  );
});

test.each([
  ['outline', [MOOD_FACE_OUTLINE]],
  ...MOOD_SCORES.map((score) => [score, Object.values(MOOD_FACES[score])]),
])('the Android drawable of mood %s has the paths that the app draws', (name, expectedPaths) => {
  const source = readSource(`${RESOURCE_DIRECTORY}/drawable/home_widget_mood_${name}.xml`);

  expect(listMatches(source, /pathData="(.*?)"/g).flat()).toEqual(expectedPaths);
});

test('the Android widget opts out of the lock screen', () => {
  expect(readSource(`${RESOURCE_DIRECTORY}/xml-v36/home_widget_info.xml`)).toContain(
    'widgetCategory="home_screen|not_keyguard"',
  );
});
