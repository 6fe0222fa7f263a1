import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { detectTextDirection } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

import { useMaxFontScale } from '../text/FontScaleLimit';

const SELECTION_ALPHA_HEX = '40';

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
  const maxFontScale = useMaxFontScale(variant);
  const direction = detectTextDirection(inputProps.value) ?? locale.direction;
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  const isIos = Platform.OS === 'ios';
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      importantForAutofill="no"
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSubtle}
      // iOS learns from every input that it corrects, so only running text is corrected.
      autoCorrect={isIos ? Boolean(inputProps.multiline) : undefined}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS draws the caret in this colour and fades it for a selection. Android does neither.
      selectionColor={isIos ? colors.primary : `${colors.primary}${SELECTION_ALPHA_HEX}`}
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
