import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { AppText } from '@/components/text/AppText';
import { roundMoodScore } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

const MIN_TILE_WIDTH = 76;

const VARIANTS = {
  surface: { className: 'bg-surfaceMuted', color: 'text', captionColor: 'textMuted' },
  sky: { className: 'bg-skyShade', color: 'onSky', captionColor: 'onSkyMuted' },
} as const;

interface MeanTileProps {
  label: string;
  /** Null when there are too few logs for a mean. */
  meanScore: number | null;
  logCount: number;
  variant: keyof typeof VARIANTS;
}

/** A mean with its face, what it is the mean of, and the number of logs behind it. */
export function MeanTile({ label, meanScore, logCount, variant }: MeanTileProps) {
  const { t } = useTranslation();
  const { formatList, formatNumber } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { className, color, captionColor } = VARIANTS[variant];
  const average = meanScore === null ? null : formatNumber(meanScore, 1);
  const count = t('insights.logCount', { count: logCount });
  const spokenAverage = average ? [t('insights.trend.average', { average })] : [];

  return (
    <View
      accessible
      aria-label={formatList([label, ...spokenAverage, count])}
      className={`grow rounded-field px-0.5 py-2.5 ${className}`}
      style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}
    >
      <View className="flex-row items-center justify-center gap-1.5 pb-0.5">
        {meanScore !== null && <MoodFace score={roundMoodScore(meanScore)} size={26} />}
        <AppText variant="headline" color={color}>
          {average ?? '—'}
        </AppText>
      </View>
      <AppText variant="caption" font="sansMedium" color={color} align="center">
        {label}
      </AppText>
      <AppText variant="caption" color={captionColor} align="center">
        {count}
      </AppText>
    </View>
  );
}
