import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { AppText } from '@/components/text/AppText';
import { countDaysBetween, MIN_DAY, type DayKey } from '@/domain/day';
import { useAppNavigation } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/services/ServicesContext';

/** Coprime with the number of prompts, so shuffling shows each one before any repeats. */
const SHUFFLE_STRIDE = 11;

/** The empty state of Today: a prompt that changes each day, and Write. */
export function WritingPromptCard({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const [shuffleCount, setShuffleCount] = useState(0);
  const prompts = t('writingPrompts.questions', { returnObjects: true });
  const promptIndex = countDaysBetween(MIN_DAY, today) + shuffleCount * SHUFFLE_STRIDE;
  const prompt = prompts[promptIndex % prompts.length] ?? '';
  useAnnouncement(shuffleCount > 0 ? prompt : null);

  function shufflePrompt() {
    haptics.play('selection');
    setShuffleCount(shuffleCount + 1);
  }

  return (
    <Card className="px-[18px] pb-4 pt-1">
      <View className="-me-3 flex-row items-center">
        <AppText role="heading" variant="caption" color="textSubtle" className="flex-1">
          {t('today.emptyTitle')}
        </AppText>
        <IconButton
          icon="shuffle"
          label={t('today.shufflePrompt')}
          color="textSubtle"
          onPress={shufflePrompt}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <AppText variant="journal" className="shrink grow basis-36">
          {prompt}
        </AppText>
        <Button
          label={t('common.write')}
          icon="create-outline"
          size="small"
          onPress={() => navigation.navigate('EntryEditor', { prompt })}
        />
      </View>
    </Card>
  );
}
