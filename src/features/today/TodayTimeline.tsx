import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DividedList } from '@/components/layout/DividedList';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import { listTimelineItems } from '@/db/timeline';
import type { DayKey } from '@/domain/day';
import { useRecordOpener } from '@/features/journal';
import { MoodLogSheet } from '@/features/mood';
import { useAppNavigation } from '@/hooks/navigation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import { TimelineRow } from './TimelineRow';

export function TodayTimeline({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openRecord, moodLogSheet } = useRecordOpener();
  const query = useDatabaseQuery(['todayTimeline', today], (sql) =>
    listTimelineItems(sql, [today]),
  );

  const writeButtonProps = {
    label: t('common.write'),
    icon: 'create-outline',
    onPress: () => navigation.navigate('EntryEditor', {}),
  } as const;

  return (
    <>
      <QueryContent query={query}>
        {(items) =>
          items.length === 0 ? (
            <Card className="py-3">
              <EmptyState
                illustration="book"
                title={t('today.emptyTitle')}
                message={t('today.emptyMessage')}
              >
                <Button {...writeButtonProps} />
              </EmptyState>
            </Card>
          ) : (
            <>
              <View className="flex-row items-center justify-between">
                <AppText role="heading" variant="headline">
                  {t('today.timeline')}
                </AppText>
                <Button size="small" {...writeButtonProps} />
              </View>
              <Card className="px-4">
                <DividedList>
                  {items.map((item) => (
                    <TimelineRow key={item.id} item={item} onPress={() => openRecord(item)} />
                  ))}
                </DividedList>
              </Card>
            </>
          )
        }
      </QueryContent>
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
