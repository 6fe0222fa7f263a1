import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { addMonths } from '@/domain/calendar';
import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings } from '@/hooks/useSettings';

import { MonthPicker } from './MonthPicker';
import { PeriodStepper } from './PeriodStepper';
import { useMonthTitles } from '../useMonthTitles';

interface MonthHeaderProps {
  month: DayRange;
  today: DayKey;
  onChange: (month: DayRange) => void;
}

/** The month's name, which opens the month picker, between the previous and next buttons. */
export function MonthHeader({ month, today, onChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { primaryCalendar, hijriOffset } = useSettings();
  const { title, subtitle } = useMonthTitles(month);
  const pickerSheet = useOverlayState();
  const previousMonth = addMonths(month, -1, primaryCalendar, hijriOffset);

  function selectPickedMonth(pickedMonth: DayRange) {
    pickerSheet.close();
    onChange(pickedMonth);
  }

  return (
    <>
      <PeriodStepper
        period="month"
        hasPrevious={previousMonth.firstDay >= MIN_DAY}
        hasNext={month.lastDay < today}
        onStep={(stepCount) => onChange(addMonths(month, stepCount, primaryCalendar, hijriOffset))}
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
          selectedMonth={month}
          today={today}
          onSelect={selectPickedMonth}
        />
      </Sheet>
    </>
  );
}
