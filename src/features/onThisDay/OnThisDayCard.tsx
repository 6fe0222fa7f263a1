import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/components/layout/LinkCard';
import { FEATURED_TYPES } from '@/db/anniversaries';
import { countYearsBetween, getOtherCalendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import { createSingleLineExcerpt } from '@/domain/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useLocale } from '@/i18n/LocaleProvider';

import { useFeaturedRecord } from './useAnniversaryRecords';

function describeRecord(record: DayRecord, t: TFunction): string {
  switch (record.type) {
    case 'entry':
      return record.title || record.preview;
    case 'gratitudeNote':
      return record.items.find((item) => item !== '') ?? '';
    case 'moodLog':
      return record.note ?? t('onThisDay.moodSummary', { mood: t(`common.moods.${record.score}`) });
  }
}

/** Appears only when either calendar has a match, and opens on the calendar of the featured record. */
export function OnThisDayCard({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { primaryCalendar, adjustments } = useLocale();
  const otherCalendar = getOtherCalendar(primaryCalendar);
  const { data: primaryRecord } = useFeaturedRecord(today, primaryCalendar);
  const { data: otherRecord } = useFeaturedRecord(today, otherCalendar);
  if (primaryRecord === undefined || otherRecord === undefined) return null;

  const records = [primaryRecord, otherRecord];
  const [record] = FEATURED_TYPES.flatMap((type) =>
    records.filter((match) => match?.type === type),
  );
  if (!record) return null;

  const calendar = record === primaryRecord ? primaryCalendar : otherCalendar;
  const yearCount = countYearsBetween(getRecordDay(record), today, calendar, adjustments);
  return (
    <LinkCard
      icon="time"
      title={t('onThisDay.title')}
      description={t('onThisDay.summary', {
        yearsAgo: t('onThisDay.yearsAgo', { count: yearCount }),
        text: createSingleLineExcerpt(describeRecord(record, t)),
      })}
      onPress={() => navigation.navigate('OnThisDay', { calendar })}
    />
  );
}
