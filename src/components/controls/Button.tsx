import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Touchable } from './Touchable';
import { Icon, type IconName } from '../artwork/Icon';
import { AppText } from '../text/AppText';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'bg-primarySoft', color: 'primary' },
  danger: { className: 'bg-dangerSoft', color: 'danger' },
  plain: { className: 'bg-transparent', color: 'primary' },
  onSky: { className: 'bg-onSky', color: 'skyTop' },
  plainOnSky: { className: 'bg-transparent', color: 'onSky' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  large: { className: 'min-h-[52px] rounded-button px-5', textVariant: 'headline' },
  small: { className: 'min-h-11 rounded-full px-4', textVariant: 'label' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and disables the button. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  disabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 py-2 ${VARIANTS[variant].className} ${SIZES[size].className} ${className}`}
      style={disabled && { opacity: 0.45 }}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={size === 'large' ? 20 : 18} />}
      <AppText
        variant={SIZES[size].textVariant}
        font="sansSemibold"
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
