import { TextField } from '@/components/controls/TextField';
import { isValidDayKey } from '@/domain/day';
import type { DateTimePicker, DateTimePickerProps } from '@/services/dateTimePicker';
import { useState } from 'react';

/** A text field that takes `YYYY-MM-DD` or `HH:mm`. */
function TextPicker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps) {
  const [text, setText] = useState(value);

  function changeText(nextText: string) {
    setText(nextText);
    const isValid =
      mode === 'date' ? isValidDayKey(nextText) : /^([01]\d|2[0-3]):[0-5]\d$/.test(nextText);
    if (isValid) onChange(nextText);
  }

  return <TextField label={accessibilityLabel} value={text} onChangeText={changeText} />;
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', Picker: TextPicker };
}
