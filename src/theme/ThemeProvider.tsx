import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { DayPeriod } from '@/domain/dayPeriod';
import type { ThemeId } from '@/domain/settings';
import { createRequiredContext } from '@/services/requiredContext';

import { getColors, type Colors, type ColorScheme } from './colors';

interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  dayPeriod: DayPeriod;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export { useTheme };

interface ThemeProviderProps {
  themeId: ThemeId;
  colorScheme: ColorScheme;
  dayPeriod?: DayPeriod;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Applies a theme to class names and `useTheme` below it. It can be nested for a preview. */
export function ThemeProvider({
  themeId,
  colorScheme,
  dayPeriod = 'night',
  style,
  children,
}: ThemeProviderProps) {
  const { theme, cssVariables } = useMemo(() => {
    const colors = getColors(themeId, colorScheme, dayPeriod);
    return { theme: { colors, colorScheme, dayPeriod }, cssVariables: vars(colors) };
  }, [themeId, colorScheme, dayPeriod]);

  return (
    <ThemeContext value={theme}>
      <View style={[cssVariables, style]}>{children}</View>
    </ThemeContext>
  );
}
