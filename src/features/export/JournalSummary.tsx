import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sky } from '@/components/artwork/Sky';
import { AppText } from '@/components/text/AppText';
import { countRecords } from '@/db/exportRecords';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { RECORD_COUNT_NAMES } from './recordCountNames';

/** What the journal holds. A dash stands in for a count that is unread, or zero and so a mere dot. */
export function JournalSummary() {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { formatNumber } = useLocale();
  const { data: counts } = useScreenQuery(['exportCounts'], countRecords);

  return (
    <View className="overflow-hidden rounded-card border border-border">
      <Sky duneHeight={18} />
      <View className="gap-2 px-4 pb-7 pt-4">
        <AppText role="heading" variant="title" color="onSky" align="center">
          {t('exporting.heading')}
        </AppText>
        <View className="flex-row flex-wrap gap-2">
          {RECORD_COUNT_NAMES.map((name) => (
            <View
              key={name}
              accessible
              className={`rounded-field bg-skyShade px-1 py-2 ${hasLargeText ? 'grow basis-2/5' : 'flex-1'}`}
            >
              <AppText
                variant="headline"
                color="moon"
                align="center"
                maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
              >
                {counts?.[name] ? formatNumber(counts[name]) : '–'}
              </AppText>
              <AppText
                variant="caption"
                color="onSky"
                align="center"
                maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
              >
                {t(`common.recordUnits.${name}`, { count: counts?.[name] ?? 0 })}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
