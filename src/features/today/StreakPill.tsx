import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { AppText } from '@/components/text/AppText';
import { listActiveDays } from '@/db/streaks';
import { DAYS_PER_WEEK, getRangeEndingOn, listDays, type DayKey } from '@/domain/day';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useStreakQuery } from '@/hooks/useStreak';

/** The current streak, and one mark for each of the last seven days. */
export function StreakPill({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { data: streak } = useStreakQuery();
  const week = getRangeEndingOn(today, DAYS_PER_WEEK);
  const { data: activeDays = [] } = useDatabaseQuery(['activeDays', week], (sql) =>
    listActiveDays(sql, week),
  );

  return (
    <View className="min-h-8 flex-row flex-wrap items-center gap-x-2 self-start rounded-field bg-horizonShade px-3 py-1">
      <Icon name="flame" size={16} color="moon" />
      {streak && (
        // A lone Arabic-Indic zero reads as a bullet, so only screen readers get the number.
        <AppText
          variant="label"
          color="onSky"
          className="shrink"
          aria-label={streak.current === 0 ? t('today.zeroStreak') : undefined}
        >
          {t('common.streak', { count: streak.current })}
        </AppText>
      )}
      {/* Bars, because dots would read as Arabic-Indic zeros. */}
      <View
        accessible
        role="img"
        aria-label={t('today.activeDays', { value: activeDays.length })}
        className="flex-row gap-1 ps-1"
      >
        {listDays(week).map((day) => (
          <View
            key={day}
            className={`h-3 w-[5px] rounded-full ${
              activeDays.includes(day) ? 'bg-moon' : 'bg-onSky opacity-25'
            }`}
          />
        ))}
      </View>
    </View>
  );
}
