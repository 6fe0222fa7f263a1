import type { ComponentProps } from 'react';

import { TextField } from '@/components/controls/TextField';
import { extractDigits, splitIntoGroups } from '@/domain/recoveryKey';

const GROUPS_PER_LINE = 3;

interface DigitsFieldProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  digits: string;
  onChangeDigits: (digits: string) => void;
}

/** An ordinary space would let a right-to-left field reverse the groups. This one joins them as one number. */
const GROUP_SEPARATOR = '\u00a0';

function formatDigits(digits: string): string {
  const groups = splitIntoGroups(digits);
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  return lines
    .map((line) => line.join(GROUP_SEPARATOR))
    .join('\n')
    .trimEnd();
}

/** Takes digits of any script, and lays them out as the key is shown: ASCII, from the left. */
export function DigitsField({ digits, onChangeDigits, ...fieldProps }: DigitsFieldProps) {
  return (
    <TextField
      value={formatDigits(digits)}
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
