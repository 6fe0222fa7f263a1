import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { RecordCard } from '@/components/records/RecordCard';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { listDayRecords } from '@/db/dayRecords';
import type { DayKey } from '@/domain/day';
import { MoodLogSheet } from '@/features/mood';
import { useAppNavigation } from '@/hooks/navigation';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useLocale } from '@/i18n/LocaleProvider';

import { useRecordOpener } from '../records/useRecordOpener';

/** The records of `day`, and a button that writes an entry on it. */
export function SelectedDay({ day }: { day: DayKey }) {
  const { t } = useTranslation();
  const { formatDatePair } = useLocale();
  const navigation = useAppNavigation();
  const { openRecord, moodLogSheet } = useRecordOpener();
  // Keeping the previous records for a moment stops the scroll position from jumping.
  const query = useScreenQuery(['dayRecords', day], (sql) => listDayRecords(sql, [day]), {
    placeholderData: keepPreviousData,
  });

  const writeButton = (
    <Button
      label={t('journal.writeOnDay')}
      icon="create-outline"
      variant="secondary"
      onPress={() => navigation.navigate('EntryEditor', { day })}
    />
  );

  return (
    <>
      <QueryContent query={query}>
        {(records) =>
          records.length === 0 ? (
            <Card className="py-2">
              <EmptyState
                illustration="calendar"
                title={t('journal.emptyDayTitle')}
                message={formatDatePair(day, { hasWeekday: true }).join('\n')}
              >
                {writeButton}
              </EmptyState>
            </Card>
          ) : (
            <>
              {records.map((record) => (
                <RecordCard key={record.id} record={record} onPress={() => openRecord(record)} />
              ))}
              {writeButton}
            </>
          )
        }
      </QueryContent>
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
