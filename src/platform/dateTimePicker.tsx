import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DayKey } from '@/domain/day';
import { getTimeOfDay, type TimeOfDay } from '@/domain/moment';
import type { MonthNameSet } from '@/domain/settings';
import { getMomentAt, resolveLocalTime } from '@/services/clock';
import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';
import type { ReportError } from '@/services/errorLog';

import { clock } from './clock';

// The native pickers exchange instants in the device's current time zone. Every conversion goes
// through `clock`, because the local getters of `Date` keep the zone that Hermes started with.

/** No time zone changed its offset on this day, so every time of day exists on it. */
const TIME_MODE_DAY: DayKey = '2020-01-08';

function createDate(day: DayKey, time: TimeOfDay): Date {
  return new Date(resolveLocalTime(clock, day, time).timestamp);
}

function createNativeProps({ mode, value, maxDay }: DateTimePickerProps) {
  if (mode === 'time') return { mode, value: createDate(TIME_MODE_DAY, value) };
  return {
    mode,
    value: createDate(value, '12:00'),
    maximumDate: maxDay === undefined ? undefined : createDate(maxDay, '23:59'),
  };
}

function formatValue(mode: DateTimePickerProps['mode'], date: Date): string {
  const moment = getMomentAt(clock, date.getTime());
  return mode === 'date' ? moment.day : getTimeOfDay(moment);
}

const ARABIC_LOCALES: Record<MonthNameSet, string> = {
  gulfEgypt: 'ar',
  levantIraq: 'ar_JO',
  morocco: 'ar_MA',
  algeriaTunisia: 'ar_DZ',
};

/** UIDatePicker takes its month names, digits and hour cycle only from the locale identifier. */
function createLocaleIdentifier(props: DateTimePickerProps): string {
  const locale = props.language === 'ar' ? ARABIC_LOCALES[props.monthNameSet] : props.language;
  const hourCycle = props.is24Hour ? 'h23' : 'h12';
  const numberingSystem = props.digitSet === 'arabicIndic' ? 'arab' : 'latn';
  return `${locale}@hours=${hourCycle};numbers=${numberingSystem}`;
}

function SpinnerPicker(props: DateTimePickerProps) {
  return (
    <NativePicker
      {...createNativeProps(props)}
      display="spinner"
      locale={createLocaleIdentifier(props)}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => props.onChange(formatValue(props.mode, date))}
    />
  );
}

/** The library's own component reopens its dialog, losing the selection, on each parent render. */
function DialogPicker({
  reportError,
  ...props
}: DateTimePickerProps & { reportError: ReportError }) {
  const { mode } = props;
  const getOptions = useEffectEvent(() => ({
    ...createNativeProps(props),
    is24Hour: props.is24Hour,
  }));
  const reportResult = useEffectEvent((date: Date | null) =>
    date ? props.onChange(formatValue(mode, date)) : props.onDismiss(),
  );

  useEffect(() => {
    let isOpen = true;
    function handleClose(date: Date | null) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(date);
    }

    DateTimePickerAndroid.open({
      ...getOptions(),
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError(error) {
        reportError(error, 'openDateTimePicker');
        handleClose(null);
      },
    });
    return () => {
      if (isOpen) {
        DateTimePickerAndroid.dismiss(mode).catch((error: unknown) =>
          reportError(error, 'dismissDateTimePicker'),
        );
      }
      isOpen = false;
    };
  }, [mode, reportError]);

  return null;
}

export function createDateTimePicker(reportError: ReportError): DateTimePicker {
  if (Platform.OS === 'ios') return { presentation: 'inline', Picker: SpinnerPicker };
  return {
    presentation: 'dialog',
    Picker: (props) => <DialogPicker {...props} reportError={reportError} />,
  };
}
