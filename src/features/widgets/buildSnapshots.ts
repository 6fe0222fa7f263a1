import type { TFunction } from 'i18next';

import type { WidgetActivity } from '@/db/widgetActivity';
import type { DayKey } from '@/domain/day';
import { getMoonPhase } from '@/domain/moonPhase';
import { MOOD_SCORES } from '@/domain/records';
import { getLayoutDirection, type Settings } from '@/domain/settings';
import type { Formatter } from '@/i18n/formatter';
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

function buildPalette(colors: Colors): Palette {
  const { skyTop, skyBottom, duneFar, duneNear, moon, onSky, onMood } = colors;
  const moods = MOOD_SCORES.map((score) => getMoodColor(colors, score));
  return { skyTop, skyBottom, duneFar, duneNear, moon, onSky, onMood, moods };
}

function buildHomeScreenDay(
  { day, streak, mood }: DayStatus,
  { formatter, t }: SnapshotInput,
): HomeScreenDay {
  const [title, subtitle] = formatter.formatDatePair(day, { hasWeekday: true });
  const [shortTitle, shortSubtitle] = formatter.formatDatePair(day, { hasYear: false });
  const moon = getMoonPhase(formatter.getHijriDate(day).day);
  return {
    day,
    hijriDate: formatter.formatDate(day, 'hijri'),
    gregorianDate: formatter.formatDate(day, 'gregorian'),
    streak,
    todayMood: mood,
    moodLabel: mood && t('widgets.moodLabel', { mood: t(`common.moods.${mood}`) }),
    moon,
    small: {
      title: shortTitle,
      subtitle: shortSubtitle,
      streakText: t('common.dayCount', { count: streak }),
    },
    medium: { title, subtitle, streakText: t('common.streak', { count: streak }) },
  };
}

function buildLockScreenDay(
  { day, streak }: DayStatus,
  { formatter, t }: SnapshotInput,
): LockScreenDay {
  const { dayOfMonth, month } = formatter.formatDateParts(day, 'hijri');
  const shortDate = formatter.formatDate(day, 'hijri', { hasYear: false });
  const streakText = t('common.dayCount', { count: streak });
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
  const { today, timestamp, activity, settings, t } = input;
  // A mood face on the Home Screen would reveal what the disguised app is.
  const dailyMoods = settings.iconId === 'disguise' ? [] : activity.dailyMoods;
  const statuses = listDayStatuses(today, { ...activity, dailyMoods });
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
      days: statuses.map((status) => buildHomeScreenDay(status, input)),
    },
    lockScreen: {
      ...commonFields,
      days: statuses.map((status) => buildLockScreenDay(status, input)),
    },
  };
}
