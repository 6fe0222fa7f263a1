import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { PASSCODE_LENGTH } from '@/session/passcodeHash';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

interface PasscodeDotsProps {
  passcodeStore: StoreApi<string>;
  color: ColorName;
}

/** Fills one dot for each typed digit. */
export function PasscodeDots({ passcodeStore, color }: PasscodeDotsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactHeight();
  const digitCount = useStore(passcodeStore, (passcode) => passcode.length);
  return (
    <View
      accessible
      role="status"
      aria-label={t('lock.progress', { value: digitCount, limit: PASSCODE_LENGTH })}
      className={`flex-row gap-4 ${isCompact ? 'pb-1' : 'pb-6 pt-2'}`}
      style={{ direction: 'ltr' }}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          className="h-[13px] w-[13px] rounded-full border"
          style={{
            borderColor: colors[color],
            backgroundColor: index < digitCount ? colors[color] : 'transparent',
          }}
        />
      ))}
    </View>
  );
}
