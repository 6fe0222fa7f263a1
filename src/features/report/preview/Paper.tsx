import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/text/AppText';
import { useSettings } from '@/hooks/useSettings';
import { createRequiredContext } from '@/services/requiredContext';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import type { Report } from '../composeReport';

const [PaperLocaleContext, usePaperLocale] =
  createRequiredContext<Report['locale']>('PaperLocaleContext');
export { usePaperLocale };

/** Text in the direction of the report, which can differ from the app's. */
export function PaperText({ variant = 'caption', style, ...textProps }: AppTextProps) {
  const { direction } = usePaperLocale();
  return (
    <AppText variant={variant} style={[{ writingDirection: direction }, style]} {...textProps} />
  );
}

/** Text in a chart or a table column, which cannot grow. */
export function PaperLabel(textProps: AppTextProps) {
  return <PaperText maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE} {...textProps} />;
}

export function PaperSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <PaperText role="heading" variant="preview" font="naskhSemibold" color="primary">
        {title}
      </PaperText>
      {children}
    </View>
  );
}

/** One page of `report` under its header. It is light in dark mode too, as the PDF is. */
export function Paper({ report, children }: { report: Report; children: ReactNode }) {
  const { themeId } = useSettings();
  const { locale, title, source, dateRanges } = report;
  return (
    <PaperLocaleContext value={locale}>
      <ThemeProvider themeId={themeId} colorScheme="light" style={{ direction: locale.direction }}>
        <View className="gap-4 rounded-lg border border-border bg-surface p-4">
          <View className="border-b-2 border-primary pb-2">
            <PaperText role="heading" variant="title" color="primary">
              {title}
            </PaperText>
            <PaperText variant="label">{dateRanges[0]}</PaperText>
            <PaperText>{dateRanges[1]}</PaperText>
            <PaperText color="textSubtle">{source}</PaperText>
          </View>
          {children}
        </View>
      </ThemeProvider>
    </PaperLocaleContext>
  );
}
