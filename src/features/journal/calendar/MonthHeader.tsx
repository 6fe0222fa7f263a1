import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { findAdjacentDays } from '@/db/calendarDays';
import { addMonths, getMonthRange } from '@/domain/calendar';
import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';
import { useMonthTitles } from '../useMonthTitles';

interface MonthHeaderProps {
  month: DayRange;
  today: DayKey;
  /** The calendar shows the month of the picked day. Null stands for today. */
  onPickDay: (day: DayKey | null) => void;
}

/** The month's name, which opens the month picker, between the previous and next buttons. */
export function MonthHeader({ month, today, onPickDay }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { primaryCalendar, adjustments } = useLocale();
  const { title, subtitle } = useMonthTitles(month);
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
        <Touchable
          accessibilityHint={t('journal.chooseMonth')}
          onPress={pickerSheet.open}
          className="max-w-full items-center"
        >
          <View className="max-w-full flex-row items-center gap-1">
            <AppText variant="title" align="center" className="shrink" style={{ fontSize: 20 }}>
              {title}
            </AppText>
            <Icon name="chevron-down" size={14} color="textSubtle" />
          </View>
          <AppText variant="caption" color="textSubtle" align="center">
            {subtitle}
          </AppText>
        </Touchable>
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
