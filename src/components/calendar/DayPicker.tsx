import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { addMonths, getMonthRange } from '@/domain/calendar';
import { MAX_DAY, MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useToday } from '@/hooks/useClock';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { DayCell, type CellStyle } from './DayCell';
import { MonthButton } from './MonthButton';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';
import { Button } from '../controls/Button';
import { SheetBody } from '../overlays/Sheet';
import { DatePair } from '../text/DatePair';

/** On a narrower screen, seven cells of 44 points fit only if the grid extends into the gutter. */
const MIN_WIDTH_WITH_GUTTER = 348;

/** The height of six weeks, so that the buttons above the grid stay in position between months. */
const GRID_HEIGHT = 324;

const CELL_STYLES = {
  selected: { fill: 'primary', textColor: 'onPrimary' },
  enabled: { fill: 'surfaceMuted', textColor: 'text' },
  disabled: { fill: 'background', textColor: 'textSubtle' },
} satisfies Record<string, CellStyle>;

interface DayPickerProps {
  title: string;
  initialDay: DayKey;
  maxDay?: DayKey;
  onConfirm: (day: DayKey) => void;
}

/** The content of a sheet that picks a day on a month grid of the primary calendar. */
export function DayPicker({ title, initialDay, maxDay = MAX_DAY, onConfirm }: DayPickerProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { primaryCalendar, adjustments } = useLocale();
  const { width } = useWindowDimensions();
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(initialDay);
  // A record that a wrong clock dated after `maxDay` opens on the last month that can be picked.
  const [month, setMonth] = useState(() =>
    getMonthRange(initialDay < maxDay ? initialDay : maxDay, primaryCalendar, adjustments),
  );
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function showMonth(pickedMonth: DayRange) {
    setMonth(pickedMonth);
    setIsPickingMonth(false);
  }

  function selectDay(day: DayKey) {
    haptics.play('selection');
    setSelectedDay(day);
  }

  function renderDay(day: DayKey) {
    const isSelected = day === selectedDay;
    const isDisabled = day < MIN_DAY || day > maxDay;
    const unselectedStyle = isDisabled ? CELL_STYLES.disabled : CELL_STYLES.enabled;
    return (
      <DayCell
        {...(isSelected ? CELL_STYLES.selected : unselectedStyle)}
        day={day}
        today={today}
        isSelected={isSelected}
        isDisabled={isDisabled}
        onPress={() => selectDay(day)}
      />
    );
  }

  if (isPickingMonth) {
    return <MonthPicker selectedMonth={month} today={today} onSelect={showMonth} />;
  }
  return (
    <SheetBody
      title={title}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDay)} />}
    >
      <View className="-mt-3">
        <DatePair day={selectedDay} hasWeekday />
      </View>
      <View className={`gap-2 ${width < MIN_WIDTH_WITH_GUTTER ? '-mx-3.5' : ''}`}>
        <PeriodStepper
          period="month"
          hasPrevious={month.firstDay > MIN_DAY}
          hasNext={month.lastDay < maxDay}
          onStep={(stepCount) =>
            setMonth(addMonths(month, stepCount, primaryCalendar, adjustments))
          }
        >
          <MonthButton month={month} onPress={() => setIsPickingMonth(true)} />
        </PeriodStepper>
        <View style={{ minHeight: GRID_HEIGHT }}>
          <MonthGrid month={month} renderDay={renderDay} />
        </View>
      </View>
    </SheetBody>
  );
}
