import fc from 'fast-check';

import { addDays } from '@/domain/day';
import { THEME_IDS } from '@/domain/settings';
import { calculateStreak } from '@/domain/streak';
import { listDayStatuses } from '@/features/widgets/snapshotDays';
import { getColors } from '@/theme/colors';

import { buildTestSnapshots } from '../../support/widgets';

const TODAY = '2027-02-12';

function createStreak(length: number, lastActiveDay = TODAY) {
  return { current: length, longest: length, lastActiveDay };
}

function buildTodayRow(options) {
  return buildTestSnapshots(options).homeScreen.days[0];
}

test.each(['homeScreen', 'lockScreen'])('%s has one row for each of 60 days', (fileName) => {
  const days = buildTestSnapshots()[fileName].days.map((row) => row.day);

  expect(days).toEqual(Array.from({ length: 60 }, (_, index) => addDays(TODAY, index)));
});

test('an empty journal has streak 0 and no mood', () => {
  expect(buildTodayRow()).toMatchObject({ streak: 0, todayMood: null, moodLabel: null });
});

test('a streak that ended yesterday lasts through today only', () => {
  const { days } = buildTestSnapshots({ streak: createStreak(3, '2027-02-11') }).homeScreen;

  expect(days.slice(0, 2).map((row) => row.streak)).toEqual([3, 0]);
});

test('each row has the streak that the app would calculate on its day', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: -6, max: 4 })), (dayOffsets) => {
      const activeDays = dayOffsets.map((dayOffset) => addDays(TODAY, dayOffset)).sort();
      const lastActiveDay = activeDays.findLast((day) => day <= TODAY) ?? null;

      const statuses = listDayStatuses(TODAY, {
        streak: { ...calculateStreak(activeDays, TODAY), lastActiveDay },
        laterActiveDays: activeDays.filter((day) => day > TODAY),
        dailyMoods: [],
      });

      expect(statuses.map(({ streak }) => streak)).toEqual(
        statuses.map(({ day }) => calculateStreak(activeDays, day).current),
      );
    }),
  );
});

test.each([
  [3.49, 3],
  [3.5, 4],
  [4.5, 5],
])('a mean score of %d is mood %d', (meanScore, expectedMood) => {
  expect(buildTodayRow({ dailyMoods: [{ day: TODAY, meanScore }] }).todayMood).toBe(expectedMood);
});

test('the mood face has a spoken label', () => {
  const { moodLabel } = buildTodayRow({ dailyMoods: [{ day: TODAY, meanScore: 4 }] });

  expect(moodLabel).toBe('Today’s mood: Good');
});

test('the Lock Screen snapshot is the same for every mood', () => {
  const buildWithMood = (meanScore) =>
    buildTestSnapshots({ dailyMoods: [{ day: TODAY, meanScore }] }).lockScreen;

  expect(buildWithMood(1)).toEqual(buildWithMood(5));
});

test('Arabic captions use Arabic-Indic digits and Arabic plurals', () => {
  expect(buildTodayRow({ settings: { language: 'ar' }, streak: createStreak(12) })).toMatchObject({
    small: { title: '٥ رمضان', subtitle: '١٢ فبراير', streakText: '١٢ يومًا' },
    medium: {
      title: '٥ رمضان ١٤٤٨',
      subtitle: 'الجمعة، ١٢ فبراير ٢٠٢٧',
      streakText: '١٢ يومًا على التوالي',
    },
  });
});

test.each([
  ['ar', true],
  ['en', false],
])('language %s sets isRightToLeft to %s in both files', (language, isRightToLeft) => {
  expect(buildTestSnapshots({ settings: { language } })).toMatchObject({
    homeScreen: { isRightToLeft },
    lockScreen: { isRightToLeft },
  });
});

test('the primary calendar supplies the title', () => {
  expect(buildTodayRow({ settings: { primaryCalendar: 'gregorian' } }).medium).toMatchObject({
    title: '12 February 2027',
    subtitle: 'Friday, 5 Ramadan 1448',
  });
});

test('the Lock Screen shows the Hijri date whichever calendar is primary', () => {
  const { lockScreen } = buildTestSnapshots({ settings: { primaryCalendar: 'gregorian' } });

  expect(lockScreen.days[0].hijriDate).toBe('5 Ramadan 1448');
});

test('the Hijri offset moves the date and the moon', () => {
  const { hijriDate, moon } = buildTestSnapshots().homeScreen.days[1];

  expect(buildTodayRow({ settings: { hijriOffset: 1 } })).toMatchObject({ hijriDate, moon });
});

test('a waning moon is lit on the opposite side from a waxing moon', () => {
  const { days } = buildTestSnapshots().homeScreen;

  expect([days[0].moon.rotationDegrees, days[20].moon.rotationDegrees]).toEqual([20, 160]);
});

test('the palettes are the light and dark colours of the theme', () => {
  expect(buildTestSnapshots({ settings: { themeId: 'rose' } }).homeScreen).toMatchObject({
    lightPalette: { skyTop: getColors('rose', 'light').skyTop },
    darkPalette: { skyTop: getColors('rose', 'dark').skyTop },
  });
});

test.each(THEME_IDS)('every colour of %s is #RRGGBB, which both platforms parse', (themeId) => {
  const { lightPalette, darkPalette } = buildTestSnapshots({ settings: { themeId } }).homeScreen;
  const colors = [lightPalette, darkPalette].flatMap(Object.values).flat();

  expect(colors.filter((color) => !/^#[0-9A-F]{6}$/i.test(color))).toEqual([]);
});
