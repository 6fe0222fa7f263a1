import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangePicker } from '@/components/controls/RangePicker';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { SettingsGroup, SwitchRow } from '@/components/layout/SettingsRow';
import { AppText } from '@/components/text/AppText';
import { LANGUAGES } from '@/domain/settings';
import { useToday } from '@/hooks/useClock';

import { getWeeksEndingOn, PRESET_WEEK_COUNTS, type ReportOptions } from './reportOptions';

interface ReportOptionsViewProps {
  options: ReportOptions;
  onChange: (options: ReportOptions) => void;
}

export function ReportOptionsView({ options, onChange }: ReportOptionsViewProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { range, language, hasTags, hasNotes } = options;
  const changeOptions = (changes: Partial<ReportOptions>) => onChange({ ...options, ...changes });

  return (
    <View className="gap-2">
      <RangePicker
        presets={PRESET_WEEK_COUNTS.map((count) => ({
          label: t('report.shortWeekCount', { count }),
          accessibilityLabel: t('report.weekCount', { count }),
          range: getWeeksEndingOn(today, count),
        }))}
        range={range}
        onChange={(nextRange) => changeOptions({ range: nextRange })}
      />
      <SettingsGroup>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2">
          <AppText className="grow">{t('report.options.language')}</AppText>
          <View className="min-w-40 grow">
            <SegmentedControl
              segments={LANGUAGES.map((value) => ({
                value,
                label: t(`common.languages.${value}`),
              }))}
              value={language}
              onChange={(value) => changeOptions({ language: value })}
            />
          </View>
        </View>
        <SwitchRow
          icon="pricetag"
          label={t('report.options.tags')}
          isOn={hasTags}
          onChange={(isOn) => changeOptions({ hasTags: isOn })}
        />
        <SwitchRow
          icon="chatbox-ellipses"
          label={t('report.options.notes')}
          isOn={hasNotes}
          onChange={(isOn) => changeOptions({ hasNotes: isOn })}
        />
      </SettingsGroup>
      <AppText variant="caption" color="textSubtle" className="px-1">
        {t(hasTags || hasNotes ? 'report.options.withText' : 'report.options.withoutText')}
      </AppText>
    </View>
  );
}
