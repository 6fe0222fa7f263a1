import type { TFunction } from 'i18next';

import type { WidgetActivity } from '@/db/widgetActivity';
import type { DayKey } from '@/domain/day';
import { getMoonPhase } from '@/domain/moonPhase';
import { MOOD_SCORES } from '@/domain/records';
import { getLayoutDirection, type Settings } from '@/domain/settings';
import type { Formatter } from '@/i18n/formatter';
import { memoize } from '@/lib/memoize';
import { getColors, getMoodColor, type Colors } from '@/theme/colors';

import { listDayStatuses, type DayStatus } from './snapshotDays';
import type {
  HomeScreenDay,
  HomeScreenSnapshot,
  LockScreenDay,
  LockScreenSnapshot,
  Palette,
} from './snapshotFormat';

export interface SnapshotInput {
  today: DayKey;
  timestamp: number;
  activity: WidgetActivity;
  settings: Pick<Settings, 'iconId' | 'language' | 'themeId'>;
  formatter: Formatter;
  t: TFunction;
}

interface StreakTexts {
  short: string;
  long: string;
}

interface DayInput extends Pick<SnapshotInput, 'formatter' | 't'> {
  getStreakTexts: (streak: number) => StreakTexts;
}

function buildPalette(colors: Colors): Palette {
  const { skyTop, skyBottom, duneFar, duneNear, moon, onSky, onMood } = colors;
  const moods = MOOD_SCORES.map((score) => getMoodColor(colors, score));
  return { skyTop, skyBottom, duneFar, duneNear, moon, onSky, onMood, moods };
}

function buildHomeScreenDay(
  { day, streak, mood }: DayStatus,
  { formatter, t, getStreakTexts }: DayInput,
): HomeScreenDay {
  const [title, subtitle] = formatter.formatDatePair(day, { hasWeekday: true });
  const [shortTitle, shortSubtitle] = formatter.formatDatePair(day, { hasYear: false });
  const moon = getMoonPhase(formatter.getHijriDate(day).day);
  const streakTexts = getStreakTexts(streak);
  return {
    day,
    hijriDate: formatter.formatDate(day, 'hijri'),
    gregorianDate: formatter.formatDate(day, 'gregorian'),
    streak,
    todayMood: mood,
    moodLabel: mood && t('widgets.moodLabel', { mood: t(`common.moods.${mood}`) }),
    moon,
    small: { title: shortTitle, subtitle: shortSubtitle, streakText: streakTexts.short },
    medium: { title, subtitle, streakText: streakTexts.long },
  };
}

function buildLockScreenDay(
  { day, streak }: DayStatus,
  { formatter, getStreakTexts }: DayInput,
): LockScreenDay {
  const { dayOfMonth, month } = formatter.formatDateParts(day, 'hijri');
  const shortDate = formatter.formatDate(day, 'hijri', { hasYear: false });
  const streakText = getStreakTexts(streak).short;
  return {
    day,
    hijriDate: formatter.formatDate(day, 'hijri'),
    hijriDayOfMonth: dayOfMonth,
    hijriMonth: month,
    streak,
    streakText,
    inlineText: formatter.formatList([shortDate, streakText]),
  };
}

/** A closed app cannot write at midnight, so each snapshot has a translated row for each day. */
export function buildSnapshots(input: SnapshotInput): {
  homeScreen: HomeScreenSnapshot;
  lockScreen: LockScreenSnapshot;
} {
  const { today, timestamp, activity, settings, formatter, t } = input;
  // A mood face on the Home Screen would reveal what the disguised app is.
  const dailyMoods = settings.iconId === 'disguise' ? [] : activity.dailyMoods;
  const statuses = listDayStatuses(today, { ...activity, dailyMoods });
  // Nearly every row has a streak of 0.
  const getStreakTexts = memoize((count: number) => ({
    short: t('common.dayCount', { count }),
    long: t('common.streak', { count }),
  }));
  const dayInput = { formatter, t, getStreakTexts };
  const commonFields = {
    writtenAt: new Date(timestamp).toISOString(),
    isRightToLeft: getLayoutDirection(settings.language) === 'rtl',
    expiredMessage: t('widgets.expiredMessage'),
  };
  return {
    homeScreen: {
      ...commonFields,
      lightPalette: buildPalette(getColors(settings.themeId, 'light')),
      darkPalette: buildPalette(getColors(settings.themeId, 'dark')),
      days: statuses.map((status) => buildHomeScreenDay(status, dayInput)),
    },
    lockScreen: {
      ...commonFields,
      days: statuses.map((status) => buildLockScreenDay(status, dayInput)),
    },
  };
}
