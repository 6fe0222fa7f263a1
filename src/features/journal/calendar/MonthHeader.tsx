import { MonthButton } from '@/components/calendar/MonthButton';
import { MonthPicker } from '@/components/calendar/MonthPicker';
import { PeriodStepper } from '@/components/calendar/PeriodStepper';
import { Sheet } from '@/components/overlays/Sheet';
import { findAdjacentDays } from '@/db/calendarDays';
import { addMonths, getMonthRange } from '@/domain/calendar';
import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

interface MonthHeaderProps {
  month: DayRange;
  today: DayKey;
  /** The calendar shows the month of the picked day. Null stands for today. */
  onPickDay: (day: DayKey | null) => void;
}

/** The month's name, which opens the month picker, between the previous and next buttons. */
export function MonthHeader({ month, today, onPickDay }: MonthHeaderProps) {
  const { primaryCalendar, adjustments } = useLocale();
  const pickerSheet = useOverlayState();
  const currentMonth = getMonthRange(today, primaryCalendar, adjustments);
  const { data: adjacentDays } = useScreenQuery(['adjacentDays', month], (sql) =>
    findAdjacentDays(sql, month),
  );
  const isPast = month.lastDay < today;
  const isFuture = month.firstDay > today;
  const previousMonth = addMonths(month, -1, primaryCalendar, adjustments);

  function showMonth({ firstDay, lastDay }: DayRange) {
    onPickDay(lastDay < today ? firstDay : null);
  }

  /** After the current month, only the months that have a record are shown. */
  function stepMonth(stepCount: number) {
    if (isPast || (!isFuture && stepCount < 0)) {
      return showMonth(addMonths(month, stepCount, primaryCalendar, adjustments));
    }
    const day = stepCount > 0 ? adjacentDays?.nextDay : adjacentDays?.previousDay;
    onPickDay(day && day > currentMonth.lastDay ? day : null);
  }

  function selectPickedMonth(pickedMonth: DayRange) {
    pickerSheet.close();
    showMonth(pickedMonth);
  }

  return (
    <>
      <PeriodStepper
        period="month"
        hasPrevious={previousMonth.firstDay >= MIN_DAY}
        hasNext={isPast || Boolean(adjacentDays?.nextDay)}
        onStep={stepMonth}
      >
        <MonthButton month={month} onPress={pickerSheet.open} />
      </PeriodStepper>
      <Sheet isOpen={pickerSheet.isOpen} onClose={pickerSheet.close}>
        <MonthPicker
          key={month.firstDay}
          selectedMonth={isFuture ? currentMonth : month}
          today={today}
          onSelect={selectPickedMonth}
        />
      </Sheet>
    </>
  );
}
