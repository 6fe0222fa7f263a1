import type { TFunction } from 'i18next';

import type { MoodDayCounts } from './countMoodDays';

export function describeMoodDays({ commonestScore, dayCount }: MoodDayCounts, t: TFunction) {
  if (commonestScore === undefined) return t('journal.year.noMoods');
  return t('journal.year.summary', { count: dayCount, mood: t(`common.moods.${commonestScore}`) });
}
