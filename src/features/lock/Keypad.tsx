import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useLocale } from '@/i18n/LocaleProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

export interface IconKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  disabled: boolean;
  /** The key before zero. */
  extraKey?: IconKey;
  onDigit: (digit: number) => void;
  onBackspace: () => void;
}

/** Reads 1-2-3 from the left in both languages, as a phone's dialler does. */
export function Keypad({ disabled, extraKey, onDigit, onBackspace }: KeypadProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const isCompact = useIsCompactHeight();
  const keyClassName = `items-center justify-center rounded-full ${
    isCompact ? 'h-14 w-14' : 'h-[74px] w-[74px]'
  }`;

  const renderDigitKey = (digit: number) => (
    <Touchable
      key={digit}
      aria-label={formatNumber(digit)}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      className={`${keyClassName} bg-skyControl`}
    >
      <AppText variant="keypad" color="onSky" maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}>
        {formatNumber(digit)}
      </AppText>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }: IconKey) => (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} className={keyClassName}>
      <Icon name={icon} size={28} color="onSky" />
    </Touchable>
  );

  return (
    <View
      className={isCompact ? 'gap-2' : 'gap-3.5'}
      style={{ direction: 'ltr', opacity: disabled ? 0.35 : 1 }}
    >
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-[26px]">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-[26px]">
        {extraKey ? renderIconKey(extraKey) : <View className={keyClassName} />}
        {renderDigitKey(0)}
        {renderIconKey({
          icon: 'backspace-outline',
          label: t('lock.backspace'),
          onPress: onBackspace,
        })}
      </View>
    </View>
  );
}
