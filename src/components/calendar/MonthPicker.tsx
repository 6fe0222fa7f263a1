import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMonthRange } from '@/domain/calendar';
import { MIN_DAY, type DayKey, type DayRange } from '@/domain/day';
import { useLocale } from '@/i18n/LocaleProvider';

import { PeriodStepper } from './PeriodStepper';
import { usePickerYear, type PickerYear } from './usePickerYear';
import { Button } from '../controls/Button';
import { SheetBody } from '../overlays/Sheet';
import { AppText } from '../text/AppText';
import { FixedControlFontScale } from '../text/FontScaleLimit';

export interface MonthPickerProps {
  selectedMonth: DayRange;
  today: DayKey;
  onSelect: (month: DayRange) => void;
}

interface MonthPickerBodyProps extends MonthPickerProps {
  pickerYear: PickerYear;
  /** One item for each of `pickerYear.choices`. By default, every choice up to today is enabled. */
  enabledChoices?: boolean[];
}

export function MonthPickerBody(props: MonthPickerBodyProps) {
  const { selectedMonth, today, onSelect, pickerYear, enabledChoices } = props;
  const { t } = useTranslation();
  const { primaryCalendar, adjustments, formatDateParts } = useLocale();
  const { year, stepYear, choices } = pickerYear;
  const [hasPreviousYear = false, hasNextYear = false, ...enabledMonths] =
    enabledChoices ??
    choices.map(({ firstDay, lastDay }) => firstDay <= today && lastDay >= MIN_DAY);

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
        onStep={stepYear}
      >
        <AppText role="heading" variant="title">
          {formatDateParts(year.firstDay, primaryCalendar).year}
        </AppText>
      </PeriodStepper>
      <View className="flex-row flex-wrap gap-2">
        <FixedControlFontScale>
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
        </FixedControlFontScale>
      </View>
    </SheetBody>
  );
}

/** The content of a sheet that offers the twelve months of any year up to the current one. */
export function MonthPicker(props: MonthPickerProps) {
  const pickerYear = usePickerYear(props.selectedMonth, props.today);
  return <MonthPickerBody {...props} pickerYear={pickerYear} />;
}
