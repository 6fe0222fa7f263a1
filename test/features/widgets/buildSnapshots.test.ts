import fc from 'fast-check';

import { addDays } from '@/domain/day';
import { THEME_IDS } from '@/domain/settings';
import { calculateStreak } from '@/domain/streak';
import { listDayStatuses } from '@/features/widgets/snapshotDays';
import { getColors } from '@/theme/colors';

import { buildTestSnapshots, findDayRow } from '../../support/widgets';

const YESTERDAY = '2027-02-11';
const TODAY = '2027-02-12';

function createStreakUntilYesterday(length: number) {
  return { current: length, longest: length, lastActiveDay: YESTERDAY };
}

function buildTodayRow(options) {
  return findDayRow(buildTestSnapshots(options).homeScreen);
}

test.each(['homeScreen', 'lockScreen'])(
  '%s has rows for yesterday and the 60 days from today',
  (fileName) => {
    const days = buildTestSnapshots()[fileName].days.map((row) => row.day);

    expect(days).toEqual(Array.from({ length: 61 }, (_, index) => addDays(YESTERDAY, index)));
  },
);

test('an empty journal has streak 0 and no mood', () => {
  expect(buildTodayRow()).toMatchObject({ streak: 0, todayMood: null, moodLabel: null });
});

test('a streak that ended yesterday lasts through today only', () => {
  const { days } = buildTestSnapshots({ streak: createStreakUntilYesterday(3) }).homeScreen;

  expect(days.slice(1, 3).map((row) => row.streak)).toEqual([3, 0]);
});

test('each row has the streak that the app would calculate on its day', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: -6, max: 4 })), (dayOffsets) => {
      const activeDays = dayOffsets.map((dayOffset) => addDays(TODAY, dayOffset)).sort();
      const lastActiveDay = activeDays.findLast((day) => day <= YESTERDAY) ?? null;

      const statuses = listDayStatuses(TODAY, {
        streak: { ...calculateStreak(activeDays, YESTERDAY), lastActiveDay },
        laterActiveDays: activeDays.filter((day) => day > YESTERDAY),
        dailyMoods: [],
      });

      expect(statuses.map(({ streak }) => streak)).toEqual(
        statuses.map(({ day }) => calculateStreak(activeDays, day).current),
      );
    }),
  );
});

test.each([
  [3.44, 3],
  [38 / 11, 4],
  [3.5, 4],
  [4.5, 5],
])('a mean score of %d is mood %d', (meanScore, expectedMood) => {
  expect(buildTodayRow({ dailyMoods: [{ day: TODAY, meanScore }] }).todayMood).toBe(expectedMood);
});

test('the mood face has a spoken label', () => {
  const { moodLabel } = buildTodayRow({ dailyMoods: [{ day: TODAY, meanScore: 4 }] });

  expect(moodLabel).toBe('Today’s mood: Good');
});

test('the disguise icon removes the mood', () => {
  const dailyMoods = [{ day: TODAY, meanScore: 4 }];

  expect(buildTodayRow({ dailyMoods, settings: { iconId: 'disguise' } })).toMatchObject({
    todayMood: null,
    moodLabel: null,
  });
});

test('the Lock Screen snapshot is the same for every mood', () => {
  const buildWithMood = (meanScore) =>
    buildTestSnapshots({ dailyMoods: [{ day: TODAY, meanScore }] }).lockScreen;

  expect(buildWithMood(1)).toEqual(buildWithMood(5));
});

test('Arabic captions use Arabic-Indic digits and Arabic plurals', () => {
  expect(
    buildTodayRow({ settings: { language: 'ar' }, streak: createStreakUntilYesterday(12) }),
  ).toMatchObject({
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

  expect(findDayRow(lockScreen).hijriDate).toBe('5 Ramadan 1448');
});

test('the Hijri offset moves the date and the moon', () => {
  const { hijriDate, moon } = findDayRow(buildTestSnapshots().homeScreen, '2027-02-13');

  expect(buildTodayRow({ settings: { hijriOffset: 1 } })).toMatchObject({ hijriDate, moon });
});

test('a waning moon is lit on the opposite side from a waxing moon', () => {
  const { days } = buildTestSnapshots().homeScreen;

  expect([days[1].moon.rotationDegrees, days[21].moon.rotationDegrees]).toEqual([20, 160]);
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
