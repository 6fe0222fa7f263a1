import { Text, type TextProps } from 'react-native';

import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorName } from '@/theme/colors';
import type { FontName } from '@/theme/fonts';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

import { useMaxFontScale } from './FontScaleLimit';

// On Text, React Native swaps left and right in a right-to-left layout.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the font of `variant`. */
  font?: FontName;
  align?: keyof typeof ALIGNMENT_CLASSES;
}

export function AppText({
  variant = 'body',
  color = 'text',
  font = TEXT_STYLES[variant].fontFamily,
  align = 'start',
  className = '',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const maxFontScale = useMaxFontScale(variant);
  return (
    <Text
      className={`${ALIGNMENT_CLASSES[align]} ${className}`}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        TEXT_STYLES[variant],
        { fontFamily: font, color: colors[color], writingDirection: direction },
        style,
      ]}
      {...textProps}
    />
  );
}
