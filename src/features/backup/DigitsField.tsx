import type { ComponentProps } from 'react';

import { TextField } from '@/components/controls/TextField';
import { extractDigits, splitIntoGroups } from '@/domain/recoveryKey';

const GROUPS_PER_LINE = 3;

interface DigitsFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  digits: string;
  onChangeDigits: (digits: string) => void;
}

function formatDigits(digits: string): string {
  return splitIntoGroups(digits)
    .map((group, index) => (index === 0 ? '' : index % GROUPS_PER_LINE === 0 ? '\n' : ' ') + group)
    .join('');
}

/** Takes digits of any script, and lays them out as the key is shown: ASCII, from the left. */
export function DigitsField({ digits, onChangeDigits, ...fieldProps }: DigitsFieldProps) {
  return (
    <TextField
      value={formatDigits(digits)}
      onChangeText={(text) => onChangeDigits(extractDigits(text))}
      inputMode="numeric"
      autoCorrect={false}
      placeholder=""
      variant="recoveryKey"
      style={{ textAlign: 'center', writingDirection: 'ltr' }}
      {...fieldProps}
    />
  );
}
