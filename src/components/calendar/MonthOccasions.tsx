import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listDays, type DayRange } from '@/domain/day';
import { findOccasionStartingOn } from '@/domain/occasions';
import { useLocale } from '@/i18n/LocaleProvider';

import { Icon } from '../artwork/Icon';
import { DividedRow, DividedText } from '../text/DatePair';

export function OccasionMark() {
  return (
    <View className="h-[18px] w-[18px] items-center justify-center rounded-full border border-surface bg-accentSoft">
      <Icon name="moon" size={11} color="accent" />
    </View>
  );
}

/** The legend of the marks in a month grid: the name and Gregorian date of each occasion. */
export function MonthOccasions({ month }: { month: DayRange }) {
  const { t } = useTranslation();
  const { formatDate, getHijriDate } = useLocale();
  return listDays(month).map((day) => {
    const occasion = findOccasionStartingOn(getHijriDate(day));
    if (!occasion) return null;
    return (
      <View key={day} accessible className="flex-row items-center gap-2 px-2 pt-2">
        <OccasionMark />
        <DividedRow>
          <DividedText font="sansSemibold" color="accent">
            {t(`dates.occasionStarts.${occasion}`)}
          </DividedText>
          <DividedText color="textSubtle">
            {formatDate(day, 'gregorian', { hasYear: false, hasWeekday: true })}
          </DividedText>
        </DividedRow>
      </View>
    );
  });
}
