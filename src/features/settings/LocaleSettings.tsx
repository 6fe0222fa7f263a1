import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/layout/SettingsRow';
import { CALENDARS } from '@/domain/calendar';
import { addDays } from '@/domain/day';
import { HIJRI_OFFSETS, LANGUAGES } from '@/domain/settings';
import { useToday } from '@/hooks/useClock';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';

import { OptionRow } from './OptionRow';

export function LocaleSettings() {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const today = useToday();
  const { language, primaryCalendar, hijriOffset } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <SettingsGroup title={t('settings.languageAndCalendar')}>
      <OptionRow
        icon="language"
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={language}
        onChange={(value) => updateSettings({ language: value })}
      />
      <OptionRow
        icon="calendar"
        label={t('settings.primaryCalendar')}
        description={t('settings.primaryCalendarDescription')}
        options={CALENDARS.map((value) => ({
          value,
          label: t(`common.calendars.${value}`),
          description: formatDate(today, value),
        }))}
        value={primaryCalendar}
        onChange={(value) => updateSettings({ primaryCalendar: value })}
      />
      <OptionRow
        icon="moon"
        label={t('settings.hijriOffset')}
        description={t('settings.hijriOffsetDescription')}
        options={HIJRI_OFFSETS.map((value) => ({
          value,
          label: t(`settings.hijriOffsets.${value}`),
          // `formatDate` adds the current offset, so only the difference is added here.
          description: formatDate(addDays(today, value - hijriOffset), 'hijri'),
        }))}
        value={hijriOffset}
        onChange={(value) => updateSettings({ hijriOffset: value })}
      />
    </SettingsGroup>
  );
}
