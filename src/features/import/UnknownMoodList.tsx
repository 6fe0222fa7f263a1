import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { SettingsGroup } from '@/components/layout/SettingsRow';
import { AppText } from '@/components/text/AppText';
import type { MoodScore } from '@/domain/records';
import { MoodSelector } from '@/features/mood';

import type { UnknownMood } from './sources/importSource';

const PAGE_SIZE = 20;

interface UnknownMoodListProps {
  unknownMoods: UnknownMood[];
  scoresByLabel: ReadonlyMap<string, MoodScore>;
  onChange: (scoresByLabel: ReadonlyMap<string, MoodScore>) => void;
}

/** One choice of a face for all of `unknownMoods`. */
function MoodRow(props: UnknownMoodListProps & { title: string }) {
  const { t } = useTranslation();
  const { title, unknownMoods, scoresByLabel, onChange } = props;
  const useCount = unknownMoods.reduce((sum, { moodLogIds }) => sum + moodLogIds.length, 0);
  const scores = new Set(unknownMoods.map(({ label }) => scoresByLabel.get(label)));
  const [commonScore = null] = scores.size === 1 ? scores : [];

  function selectScore(score: MoodScore) {
    const newScores = unknownMoods.map(({ label }) => [label, score] as const);
    onChange(new Map([...scoresByLabel, ...newScores]));
  }

  return (
    <View
      role="group"
      aria-label={title}
      className="flex-row flex-wrap items-center justify-between gap-1 py-3"
    >
      <View className="min-w-20 flex-1">
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color="textSubtle">
          {t('importing.unknownMoods.useCount', { count: useCount })}
        </AppText>
      </View>
      <MoodSelector score={commonScore} onSelect={selectScore} />
    </View>
  );
}

/** Lists the most used moods a page at a time. The others share one row. */
export function UnknownMoodList(props: UnknownMoodListProps) {
  const { t } = useTranslation();
  const [listedCount, setListedCount] = useState(PAGE_SIZE);
  const sortedMoods = [...props.unknownMoods].sort(
    (first, second) => second.moodLogIds.length - first.moodLogIds.length,
  );
  const otherMoods = sortedMoods.slice(listedCount);

  return (
    <>
      <SettingsGroup title={t('importing.unknownMoods.title')}>
        {sortedMoods.slice(0, listedCount).map((mood) => (
          <MoodRow key={mood.label} {...props} title={mood.label} unknownMoods={[mood]} />
        ))}
        {otherMoods.length > 0 && (
          <MoodRow
            {...props}
            title={t('importing.unknownMoods.others', { number: otherMoods.length })}
            unknownMoods={otherMoods}
          />
        )}
      </SettingsGroup>
      {otherMoods.length > 0 && (
        <Button
          label={t('importing.unknownMoods.showMore')}
          variant="secondary"
          onPress={() => setListedCount(listedCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
