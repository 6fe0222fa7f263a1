import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import type { DayKey } from '@/domain/day';
import { TIMED_RECORD_TYPES } from '@/domain/dayRecords';
import { DayRecords, useDayRecords, useRecordOpener } from '@/features/journal';
import { MoodLogSheet } from '@/features/mood';
import { useAppNavigation } from '@/hooks/navigation';

import { WritingPromptCard } from './WritingPromptCard';

export function TodayTimeline({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openRecord, moodLogSheet } = useRecordOpener();
  // The gratitude note has its own card.
  const query = useDayRecords(today, { types: TIMED_RECORD_TYPES });

  return (
    <>
      <QueryContent query={query}>
        {(records) =>
          records.length === 0 ? (
            <WritingPromptCard today={today} />
          ) : (
            <>
              <View className="flex-row items-center justify-between">
                <AppText role="heading" variant="headline">
                  {t('today.timeline')}
                </AppText>
                <Button
                  size="small"
                  label={t('common.write')}
                  icon="create-outline"
                  onPress={() => navigation.navigate('EntryEditor', {})}
                />
              </View>
              <Card className="px-4">
                <DayRecords query={query} onOpen={openRecord} />
              </Card>
            </>
          )
        }
      </QueryContent>
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
