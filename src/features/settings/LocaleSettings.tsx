import { useTranslation } from 'react-i18next';

import { SettingsGroup } from '@/components/layout/SettingsRow';
import { CALENDARS } from '@/domain/calendar';
import { DIGIT_SETS, LANGUAGES, MONTH_NAME_SETS } from '@/domain/settings';
import { useToday } from '@/hooks/useClock';
import { useUpdateSettings } from '@/hooks/useSettings';
import { listSampleMonthNames } from '@/i18n/dateNames';
import { useLocale } from '@/i18n/LocaleProvider';
import { formatSampleDigits } from '@/i18n/numbers';

import { HijriOffsetRow } from './HijriOffsetRow';
import { OptionRow } from './OptionRow';

export function LocaleSettings() {
  const { t } = useTranslation();
  const { language, digitSet, monthNameSet, primaryCalendar, formatDate, formatList } = useLocale();
  const today = useToday();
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
      {language === 'ar' && (
        <OptionRow
          icon="keypad"
          label={t('settings.digits')}
          options={DIGIT_SETS.map((value) => ({
            value,
            label: formatSampleDigits(value),
            description: t(`settings.digitSets.${value}`),
          }))}
          value={digitSet}
          onChange={(value) => updateSettings({ arabicDigits: value })}
        />
      )}
      {language === 'ar' && (
        <OptionRow
          icon="globe"
          label={t('settings.monthNames')}
          description={t('settings.monthNamesDescription')}
          options={MONTH_NAME_SETS.map((value) => ({
            value,
            label: t(`settings.monthNameSets.${value}`),
            description: formatList(listSampleMonthNames(value)),
          }))}
          value={monthNameSet}
          onChange={(value) => updateSettings({ monthNameSet: value })}
        />
      )}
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
      <HijriOffsetRow />
    </SettingsGroup>
  );
}
