import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { detectTextDirection } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

export interface AppTextInputProps extends TextInputProps {
  /** The accessibility label. */
  label: string;
  value: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An undecorated input that follows the direction of its own text. */
export function AppTextInput({ label, variant = 'body', style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();
  const locale = useLocale();
  const direction = detectTextDirection(inputProps.value) ?? locale.direction;
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSubtle}
      cursorColor={colors.primary}
      style={[
        fontStyle,
        // A line height shifts the text of a single-line input off centre on iOS.
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        // On TextInput, unlike Text, left and right are physical.
        { textAlign: direction === 'rtl' ? 'right' : 'left', writingDirection: direction },
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}
