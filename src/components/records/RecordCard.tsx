import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRecordDay, type DayRecord } from '@/domain/dayRecords';
import { getTimeOfDay } from '@/domain/moment';
import type { EntrySummary, GratitudeNote, MoodLog } from '@/domain/records';
import type { SearchTerms } from '@/domain/search';
import { createSingleLineExcerpt } from '@/domain/text';
import type { DateFormat } from '@/i18n/formatter';
import { useLocale } from '@/i18n/LocaleProvider';

import { TagPills } from './TagPills';
import { IconBadge } from '../artwork/IconBadge';
import { MoodFace } from '../artwork/MoodFace';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { DatePair } from '../text/DatePair';
import { HighlightedText } from '../text/HighlightedText';
import { UserText } from '../text/UserText';

const BADGE_SIZE = 36;

interface EntryContentProps {
  entry: EntrySummary;
  date: ReactNode;
  searchTerms: SearchTerms;
}

function EntryContent({ entry, date, searchTerms }: EntryContentProps) {
  const { t } = useTranslation();
  const { title, preview, moodScore, tagIds } = entry;
  return (
    <View className="gap-0.5">
      <View className="min-h-7 flex-row items-center justify-between gap-2">
        {date}
        {moodScore !== null && (
          <MoodFace score={moodScore} size={28} label={t(`common.moods.${moodScore}`)} />
        )}
      </View>
      {title ? (
        <HighlightedText
          variant="headline"
          numberOfLines={2}
          text={title}
          searchTerms={searchTerms}
        />
      ) : null}
      <HighlightedText
        variant="preview"
        color="textMuted"
        numberOfLines={2}
        text={createSingleLineExcerpt(preview)}
        searchTerms={searchTerms}
      />
      {tagIds.length > 0 && (
        <View className="pt-1.5">
          <TagPills tagIds={tagIds} />
        </View>
      )}
    </View>
  );
}

function MoodLogContent({ moodLog, date }: { moodLog: MoodLog; date: ReactNode }) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  return (
    <View className="flex-row items-start gap-3">
      <MoodFace score={moodLog.score} size={BADGE_SIZE} />
      <View className="flex-1 gap-0.5">
        {date}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="headline">{t(`common.moods.${moodLog.score}`)}</AppText>
          <AppText variant="caption" color="textSubtle">
            {formatTime(getTimeOfDay(moodLog.moment))}
          </AppText>
          <TagPills tagIds={moodLog.tagIds} />
        </View>
        {moodLog.note ? (
          <UserText variant="preview" color="textMuted" numberOfLines={3} text={moodLog.note} />
        ) : null}
      </View>
    </View>
  );
}

function GratitudeNoteContent({ note, date }: { note: GratitudeNote; date: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-start gap-3">
      <View role="img" aria-label={t('journal.gratitudeNote')}>
        <IconBadge icon="heart" tone="accent" size={BADGE_SIZE} />
      </View>
      <View className="flex-1 gap-1.5">
        {date}
        {note.items.map((item, index) =>
          item ? <UserText key={index} variant="preview" text={item} /> : null,
        )}
      </View>
    </View>
  );
}

interface RecordContentProps {
  record: DayRecord;
  /** Defaults to a weekday and no year, for a card below a heading that names its month. */
  dateFormat?: DateFormat;
  /** Highlighted in the title and preview of an entry. */
  searchTerms?: SearchTerms;
}

export function RecordContent({
  record,
  dateFormat = { hasYear: false, hasWeekday: true },
  searchTerms = [],
}: RecordContentProps) {
  const date = <DatePair day={getRecordDay(record)} {...dateFormat} />;
  if (record.type === 'moodLog') return <MoodLogContent moodLog={record} date={date} />;
  if (record.type === 'gratitudeNote') return <GratitudeNoteContent note={record} date={date} />;
  return <EntryContent entry={record} date={date} searchTerms={searchTerms} />;
}

export function RecordCard({
  onPress,
  ...contentProps
}: RecordContentProps & { onPress: () => void }) {
  return (
    <Card className="px-4 py-3.5" onPress={onPress}>
      <RecordContent {...contentProps} />
    </Card>
  );
}
