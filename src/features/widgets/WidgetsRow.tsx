import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { Moon } from '@/components/artwork/Moon';
import { Sky } from '@/components/artwork/Sky';
import { Button } from '@/components/controls/Button';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { SettingsRow } from '@/components/layout/SettingsRow';
import { Sheet, SheetBody } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSettings } from '@/hooks/useSettings';
import { useStreakQuery } from '@/hooks/useStreak';
import { useLocale } from '@/i18n/LocaleProvider';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';

const IOS_GUIDES = [
  ['iosHomeScreen', 'apps'],
  ['iosLockScreen', 'lock-closed'],
] as const;
const ANDROID_GUIDES = [['androidHomeScreen', 'apps']] as const;

/** Resembles the medium Home Screen widget, with today's values. */
function WidgetPreview() {
  const { t } = useTranslation();
  const { formatDatePair, getHijriDate } = useLocale();
  const today = useToday();
  const { data: streak } = useStreakQuery();
  const [title, subtitle] = formatDatePair(today, { hasWeekday: true });
  return (
    <View aria-hidden className="flex-row items-center overflow-hidden rounded-card px-4 pb-9 pt-3">
      <Sky duneHeight={32} />
      <View className="flex-1">
        <AppText variant="title" color="onSky">
          {title}
        </AppText>
        <AppText variant="caption" color="onSkyMuted">
          {subtitle}
        </AppText>
        <View className="min-h-8 flex-row items-center gap-1.5 pt-2">
          <Icon name="flame" size={14} color="moon" />
          <AppText variant="label" color="onSky" className="shrink">
            {streak && t('common.streak', { count: streak.current })}
          </AppText>
        </View>
      </View>
      <Moon hijriDayOfMonth={getHijriDate(today).day} size={72} />
    </View>
  );
}

/** A Settings row that shows a widget and explains how to add one. */
export function WidgetsRow() {
  const { t } = useTranslation();
  const { themeId } = useSettings();
  const { colorScheme } = useTheme();
  const sheet = useOverlayState();
  const guides = Platform.OS === 'android' ? ANDROID_GUIDES : IOS_GUIDES;
  return (
    <>
      <SettingsRow icon="grid" label={t('widgets.title')} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetBody
          title={t('widgets.title')}
          footer={<Button label={t('common.done')} variant="secondary" onPress={sheet.close} />}
        >
          <ThemeProvider themeId={themeId} colorScheme={colorScheme} dayPeriod="night">
            <WidgetPreview />
          </ThemeProvider>
          <AppText color="textMuted">{t('widgets.description')}</AppText>
          {guides.map(([key, icon]) => (
            <FeatureRow
              key={key}
              icon={icon}
              title={t(`widgets.guides.${key}.title`)}
              description={t(`widgets.guides.${key}.steps`)}
            />
          ))}
        </SheetBody>
      </Sheet>
    </>
  );
}
