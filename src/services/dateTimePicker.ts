import type { ComponentType } from 'react';

import type { DayKey } from '@/domain/day';
import type { DigitSet, Language, MonthNameSet } from '@/domain/settings';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `DayKey` in date mode and a `TimeOfDay` in time mode. */
  value: string;
  maxDay?: DayKey;
  language: Language;
  digitSet: DigitSet;
  monthNameSet: MonthNameSet;
  colorScheme: 'light' | 'dark';
  is24Hour: boolean;
  accessibilityLabel: string;
  /** Receives the format of `value`. An inline picker calls it on each change, a dialog once. */
  onChange: (value: string) => void;
  /** Called when a dialog closes without a value. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** An inline picker draws in place. A dialog opens on mount and closes on unmount. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
