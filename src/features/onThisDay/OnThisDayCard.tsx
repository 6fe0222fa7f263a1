import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { MoodFace } from '@/components/artwork/MoodFace';
import { Card } from '@/components/layout/Card';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';
import { FEATURED_TYPES } from '@/db/anniversaries';
import { countYearsBetween, getOtherCalendar } from '@/domain/calendar';
import type { DayKey } from '@/domain/day';
import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import type { MoodScore } from '@/domain/records';
import { createSingleLineExcerpt } from '@/domain/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Formatter } from '@/i18n/formatter';
import { useLocale } from '@/i18n/LocaleProvider';

import { useFeaturedRecord } from './useAnniversaryRecords';

interface Memory {
  title: string;
  text: string;
  moodScore: MoodScore | null;
}

function describeRecord(
  record: DayRecord,
  t: TFunction,
  formatList: Formatter['formatList'],
): Memory {
  switch (record.type) {
    case 'entry':
      return { title: record.title, text: record.preview, moodScore: record.moodScore };
    case 'gratitudeNote': {
      const text = formatList(record.items.filter((item) => item !== ''));
      return { title: t('journal.gratitudeNote'), text, moodScore: null };
    }
    case 'moodLog': {
      const title = t('onThisDay.moodSummary', { mood: t(`common.moods.${record.score}`) });
      return { title, text: record.note ?? '', moodScore: record.score };
    }
  }
}

function MemoryText({ title, text }: Memory) {
  return (
    <>
      {title !== '' && <UserText variant="headline" numberOfLines={2} text={title} />}
      {text !== '' && (
        <UserText
          variant="preview"
          color={title ? 'textMuted' : 'text'}
          numberOfLines={title ? 2 : 3}
          text={createSingleLineExcerpt(text)}
        />
      )}
    </>
  );
}

/** Appears only when either calendar has a match, and opens on the calendar of the featured record. */
export function OnThisDayCard({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { primaryCalendar, adjustments, formatList } = useLocale();
  const isStacked = useHasLargeText();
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
  const yearsAgo = t('onThisDay.yearsAgo', { count: yearCount });
  const memory = describeRecord(record, t, formatList);
  const photoId = record.type === 'entry' ? record.photoIds[0] : undefined;
  return (
    <Card
      className={`overflow-hidden ${isStacked ? 'flex-col-reverse' : 'flex-row'}`}
      onPress={() => navigation.navigate('OnThisDay', { calendar })}
    >
      <View className={`gap-0.5 px-4 py-3.5 ${isStacked ? '' : 'flex-1'}`}>
        <View className="flex-row items-center gap-1.5">
          <Icon name="time" size={16} color="primary" />
          <AppText variant="caption" color="textSubtle" className="shrink">
            {t('onThisDay.cardTitle', { yearsAgo })}
          </AppText>
        </View>
        <MemoryText {...memory} />
      </View>
      {photoId !== undefined && (
        <PhotoImage photoId={photoId} className={isStacked ? 'h-32 w-full' : 'min-h-24 w-[30%]'} />
      )}
      {photoId === undefined && memory.moodScore !== null && (
        <View className={isStacked ? 'px-4 pt-3.5' : 'justify-center pe-4'}>
          <MoodFace score={memory.moodScore} size={44} />
        </View>
      )}
    </Card>
  );
}
