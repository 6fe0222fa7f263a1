import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsGroup } from '@/components/layout/SettingsRow';
import { AppText } from '@/components/text/AppText';
import type { MoodScore } from '@/domain/records';
import { MoodSelector } from '@/features/mood';

import type { UnknownMood } from './convertDaylioRows';

interface UnknownMoodListProps {
  unknownMoods: UnknownMood[];
  scoresByLabel: ReadonlyMap<string, MoodScore>;
  onChange: (scoresByLabel: ReadonlyMap<string, MoodScore>) => void;
}

export function UnknownMoodList({ unknownMoods, scoresByLabel, onChange }: UnknownMoodListProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('importing.unknownMoods.title')}>
      {unknownMoods.map(({ label, moodLogIds }) => {
        const score = scoresByLabel.get(label) ?? null;
        return (
          <View
            key={label}
            role="group"
            aria-label={label}
            className="flex-row flex-wrap items-center justify-between gap-1 py-3"
          >
            <View className="min-w-20 flex-1">
              <AppText variant="headline">{label}</AppText>
              <AppText variant="caption" color="textSubtle">
                {t('importing.unknownMoods.useCount', { count: moodLogIds.length })}
              </AppText>
            </View>
            <MoodSelector
              score={score}
              onSelect={(newScore) => onChange(new Map(scoresByLabel).set(label, newScore))}
            />
          </View>
        );
      })}
    </SettingsGroup>
  );
}
