import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, getCalendarDate, getMonthRange, MONTHS_PER_YEAR } from '@/domain/calendar';
import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import { PeriodStepper } from './PeriodStepper';
import { Button } from '../controls/Button';
import { SheetBody } from '../overlays/Sheet';
import { AppText } from '../text/AppText';

interface MonthPickerProps {
  selectedMonth: DayRange;
  today: DayKey;
  onSelect: (month: DayRange) => void;
}

/** The content of a sheet that offers the twelve months of any year up to the current one. */
export function MonthPicker({ selectedMonth, today, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments, formatDateParts } = useLocale();
  const [yearOffset, setYearOffset] = useState(0);

  const selectedIndex =
    getCalendarDate(selectedMonth.firstDay, primaryCalendar, adjustments).month - 1;
  const getMonthAt = (monthIndex: number) =>
    addMonths(
      selectedMonth,
      yearOffset * MONTHS_PER_YEAR + monthIndex - selectedIndex,
      primaryCalendar,
      adjustments,
    );
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, monthIndex) => getMonthAt(monthIndex));
  const { firstDay } = getMonthAt(0);
  const { lastDay } = getMonthAt(MONTHS_PER_YEAR - 1);

  return (
    <SheetBody
      footer={
        <Button
          label={t('journal.currentMonth')}
          variant="plain"
          onPress={() => onSelect(getMonthRange(today, primaryCalendar, adjustments))}
        />
      }
    >
      <PeriodStepper
        period="year"
        hasPrevious={firstDay > MIN_DAY}
        hasNext={lastDay < today}
        onStep={(stepCount) => setYearOffset(yearOffset + stepCount)}
      >
        <AppText role="heading" variant="title">
          {formatDateParts(firstDay, primaryCalendar).year}
        </AppText>
      </PeriodStepper>
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Button
            key={month.firstDay}
            label={formatDateParts(month.firstDay, primaryCalendar).month}
            variant={month.firstDay === selectedMonth.firstDay ? 'primary' : 'secondary'}
            size="small"
            className="grow basis-2/5"
            disabled={month.firstDay > today || month.firstDay < MIN_DAY}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
    </SheetBody>
  );
}
