import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { AppText } from '@/components/text/AppText';
import type { TagImpact } from '@/domain/insights';
import { roundMoodScore } from '@/domain/records';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';
import { useTheme } from '@/theme/ThemeProvider';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { classifyImpact } from './describeImpact';
import { formatTagLabel } from '../formatTagLabel';

const FACE_SIZE = 24;

/** Score 1 is at the start edge of the track, and score 5 at its end. */
const getTrackOffset = (score: number) => `${(score - 1) * 25}%` as const;

/** A bar from the mean without the tag, a tick, to the mean with it, a face. */
function ImpactTrack({ tagImpact }: { tagImpact: TagImpact }) {
  const { taggedMean, untaggedMean, impact, isSignificant } = tagImpact;
  const { colors } = useTheme();
  const significantColor = impact < 0 ? colors.mood1 : colors.mood5;
  return (
    <View className="justify-center" style={{ height: FACE_SIZE, marginHorizontal: FACE_SIZE / 2 }}>
      <View className="h-1 rounded-full bg-surfaceMuted" />
      <View
        className="absolute h-1"
        style={{
          start: getTrackOffset(Math.min(taggedMean, untaggedMean)),
          width: getTrackOffset(1 + Math.abs(taggedMean - untaggedMean)),
          backgroundColor: isSignificant ? significantColor : colors.textSubtle,
          opacity: isSignificant ? 1 : 0.4,
        }}
      />
      <View
        className="absolute h-3.5 w-[3px] rounded-full bg-textSubtle"
        style={{ start: getTrackOffset(untaggedMean), marginStart: -1.5 }}
      />
      <View
        className="absolute"
        style={{ start: getTrackOffset(taggedMean), marginStart: -FACE_SIZE / 2 }}
      >
        <MoodFace score={roundMoodScore(taggedMean)} size={FACE_SIZE} />
      </View>
    </View>
  );
}

export function TagImpactRow(props: { tagImpact: TagImpact; onPress: () => void }) {
  const { tagImpact, onPress } = props;
  const { tag, impact, isSignificant, taggedLogCount, untaggedLogCount } = tagImpact;
  const { t } = useTranslation();
  const { formatList, formatNumber } = useLocale();
  // Large text needs the whole width for the name.
  const isStacked = useHasLargeText();
  const sign = classifyImpact(impact);
  const value = formatNumber(Math.abs(impact), 1);
  const counts = t('insights.impact.counts', {
    taggedLogCount,
    taggedLogs: t('insights.logCount', { count: taggedLogCount }),
    totalCount: taggedLogCount + untaggedLogCount,
  });
  const means = {
    taggedMean: formatNumber(tagImpact.taggedMean, 1),
    untaggedMean: formatNumber(tagImpact.untaggedMean, 1),
  };
  const spokenParts = [
    tag.name,
    t(`insights.impact.spokenValues.${sign}`, { value }),
    t('insights.impact.spokenMeans', means),
    counts,
    ...(isSignificant ? [] : [t('insights.impact.mayBeChance')]),
  ];

  return (
    <Touchable
      aria-label={formatList(spokenParts)}
      onPress={onPress}
      className="flex-row flex-wrap items-center gap-1 py-2"
    >
      <View className={isStacked ? 'w-full' : 'min-w-0 flex-1'}>
        <AppText variant="label" numberOfLines={2}>
          {formatTagLabel(tag)}
        </AppText>
        <AppText variant="caption" color="textSubtle">
          {counts}
        </AppText>
      </View>
      <View className={isStacked ? 'flex-1' : 'w-[39%]'}>
        <ImpactTrack tagImpact={tagImpact} />
        <AppText
          variant="caption"
          color="textSubtle"
          align="center"
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
        >
          {t('insights.impact.means', means)}
        </AppText>
      </View>
      <AppText
        variant="label"
        font="sansSemibold"
        color={isSignificant ? 'text' : 'textSubtle'}
        align="end"
        className="min-w-9"
        maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
      >
        {t(`insights.impact.values.${sign}`, { value })}
      </AppText>
      <Icon name="chevron-forward" size={14} color="textSubtle" />
    </Touchable>
  );
}
