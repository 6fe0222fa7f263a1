import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkRangesForRecords } from '@/db/journalList';
import { getMonthRange } from '@/domain/calendar';
import { getCalendarYear, type CalendarYear } from '@/domain/calendarYear';
import { getAdjacentDay, MAX_DAY, MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import type { JournalFilter } from '@/domain/journalFilter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';

import { PeriodStepper } from './PeriodStepper';
import { Button } from '../controls/Button';
import { SheetBody } from '../overlays/Sheet';
import { AppText } from '../text/AppText';

/** Which choices are enabled: those with a record that meets `filter`, or else all up to `today`. */
function useEnabledChoices(year: CalendarYear, today: DayKey, filter: JournalFilter | undefined) {
  const ranges = [
    { firstDay: MIN_DAY, lastDay: getAdjacentDay(year, -1) },
    { firstDay: getAdjacentDay(year, 1), lastDay: MAX_DAY },
    ...year.months,
  ];
  const { data: hasRecords } = useDatabaseQuery(
    ['rangesWithRecords', filter, ranges],
    (sql) => checkRangesForRecords(sql, filter ?? {}, ranges),
    { enabled: filter !== undefined, placeholderData: keepPreviousData },
  );
  const [hasPreviousYear = false, hasNextYear = false, ...enabledMonths] =
    hasRecords ?? ranges.map(({ firstDay, lastDay }) => firstDay <= today && lastDay >= MIN_DAY);
  return { hasPreviousYear, hasNextYear, enabledMonths };
}

interface MonthPickerProps {
  selectedMonth: DayRange;
  today: DayKey;
  /** Limits the choices to the months that have a matching record. */
  filter?: JournalFilter;
  onSelect: (month: DayRange) => void;
}

/** The content of a sheet that offers the twelve months of one year at a time. */
export function MonthPicker({ selectedMonth, today, filter, onSelect }: MonthPickerProps) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments, formatDateParts } = useLocale();
  // A wrong clock can leave records centuries ahead, so the picker starts no later than today.
  const [yearDay, setYearDay] = useState(
    selectedMonth.firstDay < today ? selectedMonth.firstDay : today,
  );
  const year = getCalendarYear(yearDay, primaryCalendar, adjustments);
  const { hasPreviousYear, hasNextYear, enabledMonths } = useEnabledChoices(year, today, filter);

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
        hasPrevious={hasPreviousYear}
        hasNext={hasNextYear}
        onStep={(stepCount) => setYearDay(getAdjacentDay(year, stepCount))}
      >
        <AppText role="heading" variant="title">
          {formatDateParts(year.firstDay, primaryCalendar).year}
        </AppText>
      </PeriodStepper>
      <View className="flex-row flex-wrap gap-2">
        {year.months.map((month, monthIndex) => (
          <Button
            key={month.firstDay}
            label={formatDateParts(month.firstDay, primaryCalendar).month}
            variant={month.firstDay === selectedMonth.firstDay ? 'primary' : 'secondary'}
            size="small"
            className="grow basis-2/5"
            disabled={!enabledMonths[monthIndex] || month.firstDay < MIN_DAY}
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
    </SheetBody>
  );
}
