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

/** Asks for a day or a time with the platform's picker. Dismissing it applies nothing. */
export function DateTimePrompt({ prompt, title, onConfirm, ...valueProps }: DateTimePromptProps) {
  const { dateTimePicker, deviceLocale } = useServices();
  const { language } = useLocale();
  const { colorScheme } = useTheme();
  const isLocked = useIsLocked();
  useResumeHold(prompt.isOpen);

  const pickerProps: DateTimePickerProps = {
    ...valueProps,
    language,
    colorScheme,
    is24Hour: deviceLocale.uses24HourClock(),
    accessibilityLabel: title,
    onDismiss: prompt.close,
    onChange(value) {
      prompt.close();
      onConfirm(value);
    },
  };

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
