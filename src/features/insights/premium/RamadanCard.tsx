import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Moon } from '@/components/artwork/Moon';
import { Sky } from '@/components/artwork/Sky';
import { AppText } from '@/components/text/AppText';
import { findMeanScore, type RamadanComparison } from '@/domain/insights';
import { useLocale } from '@/i18n/LocaleProvider';

import { MeanTile } from './MeanTile';

const CRESCENT_DAY_OF_MONTH = 5;

/** Gives figures and no verdict: docs/insights.md says why. */
export function RamadanCard({ comparison }: { comparison: RamadanComparison }) {
  const { t } = useTranslation();
  const { formatDateParts, formatMonth } = useLocale();
  const { ranges, latest, previous, restOfYear } = comparison;
  const { year } = formatDateParts(ranges.latest.firstDay, 'hijri');
  const tiles = [
    { label: formatMonth(ranges.latest.firstDay, 'hijri'), total: latest },
    { label: formatMonth(ranges.previous.firstDay, 'hijri'), total: previous },
    { label: t('insights.ramadan.restOfYear', { year }), total: restOfYear },
  ];

  return (
    <View className="overflow-hidden rounded-card border border-border px-4 pb-9 pt-1">
      <Sky duneHeight={26} />
      <View className="flex-row items-center gap-2">
        <AppText role="heading" variant="sentence" color="onSky" className="flex-1">
          {t('insights.ramadan.title')}
        </AppText>
        <Moon hijriDayOfMonth={CRESCENT_DAY_OF_MONTH} size={64} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ label, total }) => (
          <MeanTile
            key={label}
            variant="sky"
            label={label}
            meanScore={findMeanScore(total)}
            logCount={total.logCount}
          />
        ))}
      </View>
    </View>
  );
}
