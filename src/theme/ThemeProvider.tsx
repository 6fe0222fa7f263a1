import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ThemeId } from '@/domain/settings';
import { createRequiredContext } from '@/services/requiredContext';

import { getColors, type Colors, type ColorScheme } from './colors';

interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

interface ThemeProviderProps {
  themeId: ThemeId;
  colorScheme: ColorScheme;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Applies a theme to class names and `useTheme` below it. It can be nested for a preview. */
export function ThemeProvider({ themeId, colorScheme, style, children }: ThemeProviderProps) {
  const { theme, cssVariables } = useMemo(() => {
    const colors = getColors(themeId, colorScheme);
    return { theme: { colors, colorScheme }, cssVariables: vars(colors) };
  }, [themeId, colorScheme]);

  return (
    <ThemeContext value={theme}>
      <View style={[cssVariables, style]}>{children}</View>
    </ThemeContext>
  );
}
