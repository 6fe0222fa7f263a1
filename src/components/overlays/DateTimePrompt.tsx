import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsLocked } from '@/hooks/JournalContext';
import type { OverlayState } from '@/hooks/useOverlayState';
import { useResumeHold } from '@/hooks/useResumeHold';
import { useLocale } from '@/i18n/LocaleProvider';
import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';

import { Sheet, SheetBody } from './Sheet';
import { DayPicker } from '../calendar/DayPicker';
import { Button } from '../controls/Button';
import { DatePair } from '../text/DatePair';

interface DateTimePromptProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'maxDay'> {
  prompt: OverlayState;
  title: string;
  onConfirm: (value: string) => void;
}

function InlinePicker(pickerProps: DateTimePickerProps) {
  const { t } = useTranslation();
  const { Picker } = useServices().dateTimePicker;
  const [value, setValue] = useState(pickerProps.value);
  return (
    <SheetBody
      title={pickerProps.accessibilityLabel}
      footer={<Button label={t('common.done')} onPress={() => pickerProps.onChange(value)} />}
    >
      {pickerProps.mode === 'date' && <DatePair day={value} />}
      <View className="items-center">
        <Picker {...pickerProps} value={value} onChange={setValue} />
      </View>
    </SheetBody>
  );
}

/**
 * Asks for a day or a time. The platform's picker has no Hijri calendar, so a Hijri day is picked
 * on a month grid. Dismissing it applies nothing.
 */
export function DateTimePrompt({ prompt, title, onConfirm, ...valueProps }: DateTimePromptProps) {
  const { dateTimePicker, deviceLocale } = useServices();
  const { language, digitSet, monthNameSet, primaryCalendar } = useLocale();
  const { colorScheme } = useTheme();
  const isLocked = useIsLocked();
  useResumeHold(prompt.isOpen);

  const pickerProps: DateTimePickerProps = {
    ...valueProps,
    language,
    digitSet,
    monthNameSet,
    colorScheme,
    is24Hour: deviceLocale.uses24HourClock(),
    accessibilityLabel: title,
    onDismiss: prompt.close,
    onChange(value) {
      prompt.close();
      onConfirm(value);
    },
  };

  if (valueProps.mode === 'date' && primaryCalendar === 'hijri') {
    return (
      <Sheet isOpen={prompt.isOpen} onClose={prompt.close}>
        <DayPicker
          title={title}
          initialDay={valueProps.value}
          maxDay={valueProps.maxDay}
          onConfirm={pickerProps.onChange}
        />
      </Sheet>
    );
  }
  if (dateTimePicker.presentation === 'dialog') {
    // A native dialog would draw above the lock screen.
    return prompt.isOpen && !isLocked ? <dateTimePicker.Picker {...pickerProps} /> : null;
  }
  return (
    <Sheet isOpen={prompt.isOpen} onClose={prompt.close}>
      <InlinePicker {...pickerProps} />
    </Sheet>
  );
}
