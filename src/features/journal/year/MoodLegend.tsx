import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { AppText } from '@/components/text/AppText';
import { MOOD_SCORES, type MoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

/** The face of each mood colour, with its number of days where `dayCounts` has one. */
export function MoodLegend({ dayCounts }: { dayCounts: Map<MoodScore, number> }) {
  const { t } = useTranslation();
  const { formatNumber, formatList } = useLocale();
  return (
    <View className="flex-row flex-wrap justify-around gap-x-2 gap-y-1 pt-2">
      {MOOD_SCORES.map((score) => {
        const count = dayCounts.get(score);
        const countLabels = count ? [t('common.dayCount', { count })] : [];
        return (
          <View
            key={score}
            accessible
            role="img"
            aria-label={formatList([t(`common.moods.${score}`), ...countLabels])}
            className="flex-row items-center gap-1.5"
          >
            <MoodFace score={score} size={20} />
            {count ? (
              <AppText variant="caption" color="textMuted">
                {formatNumber(count)}
              </AppText>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
