import { keepPreviousData } from '@tanstack/react-query';

import { MonthPickerBody, type MonthPickerProps } from '@/components/calendar/MonthPicker';
import { usePickerYear } from '@/components/calendar/usePickerYear';
import { checkRangesForRecords } from '@/db/journalList';
import type { JournalFilter } from '@/domain/journalFilter';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** A month picker that offers only the months with a record that meets `filter`. */
export function RecordMonthPicker({
  filter,
  ...pickerProps
}: MonthPickerProps & { filter: JournalFilter }) {
  const pickerYear = usePickerYear(pickerProps.selectedMonth, pickerProps.today);
  const { choices } = pickerYear;
  const { data: hasRecords } = useDatabaseQuery(
    ['rangesWithRecords', filter, choices],
    (sql) => checkRangesForRecords(sql, filter, choices),
    { placeholderData: keepPreviousData },
  );
  return <MonthPickerBody {...pickerProps} pickerYear={pickerYear} enabledChoices={hasRecords} />;
}
