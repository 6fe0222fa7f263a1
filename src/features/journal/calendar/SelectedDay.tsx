import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DayHeading } from '@/components/records/DayHeading';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import type { DayKey } from '@/domain/day';
import { DayMoodCard, MoodLogSheet } from '@/features/mood';
import { useAppNavigation } from '@/hooks/navigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { DayRecords, useDayRecords } from '../records/DayRecords';
import { useRecordOpener } from '../records/useRecordOpener';

/** The records of `day`, and the controls that add a mood or an entry to it. */
export function SelectedDay({ day, today }: { day: DayKey; today: DayKey }) {
  const { t } = useTranslation();
  const { formatDatePair } = useLocale();
  const navigation = useAppNavigation();
  const { openRecord, moodLogSheet } = useRecordOpener();
  // Keeping the previous day's rows for a moment stops the scroll position from jumping.
  const query = useDayRecords(day, { keepsPreviousData: true });

  const writeButton = day <= today && (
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
          records.length > 0 && (
            <Card className="px-4 pb-1">
              <DayHeading day={day} />
              <DayRecords query={query} onOpen={openRecord} />
            </Card>
          )
        }
      </QueryContent>
      <DayMoodCard day={day} />
      {query.data?.length === 0 ? (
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
        query.isSuccess && writeButton
      )}
      <MoodLogSheet sheet={moodLogSheet} />
    </>
  );
}
