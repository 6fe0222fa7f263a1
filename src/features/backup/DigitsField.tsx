import type { ComponentProps } from 'react';

import { TextField } from '@/components/controls/TextField';
import { extractDigits, splitIntoGroups } from '@/domain/recoveryKey';
import { useHasLargeText } from '@/hooks/useHasLargeText';

interface DigitsFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  digits: string;
  onChangeDigits: (digits: string) => void;
}

/** An ordinary space would let a right-to-left field reverse the groups. This one joins them as one number. */
const GROUP_SEPARATOR = '\u00a0';

function formatDigits(digits: string, groupsPerLine: number): string {
  return splitIntoGroups(digits)
    .map((group, index) => group + ((index + 1) % groupsPerLine === 0 ? '\n' : GROUP_SEPARATOR))
    .join('')
    .trimEnd();
}

/** Takes digits of any script, and lays them out as the key is shown: ASCII, from the left. */
export function DigitsField({ digits, onChangeDigits, ...fieldProps }: DigitsFieldProps) {
  // A line that is too wide for the field would wrap inside a group.
  const groupsPerLine = useHasLargeText() ? 2 : 3;
  return (
    <TextField
      value={formatDigits(digits, groupsPerLine)}
      onChangeText={(text) => onChangeDigits(extractDigits(text))}
      inputMode="numeric"
      autoCorrect={false}
      placeholder={undefined}
      variant="recoveryKey"
      style={{ textAlign: 'center', writingDirection: 'ltr' }}
      {...fieldProps}
    />
  );
}
