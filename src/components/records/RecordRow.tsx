import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { DayRecord, EntrySummary } from '@/domain/dayRecords';
import { getTimeOfDay, type Moment } from '@/domain/moment';
import type { GratitudeNote, MoodLog } from '@/domain/records';
import type { SearchTerms } from '@/domain/search';
import { isBlank } from '@/domain/text';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLocale } from '@/i18n/LocaleProvider';

import { TagPills } from './TagPills';
import { Icon } from '../artwork/Icon';
import { IconBadge } from '../artwork/IconBadge';
import { MoodFace } from '../artwork/MoodFace';
import { Touchable } from '../controls/Touchable';
import { PhotoStrip } from '../photos/PhotoStrip';
import { AppText } from '../text/AppText';
import { HighlightedText } from '../text/HighlightedText';

const BADGE_SIZE = 36;
const ROW_CLASSES = 'flex-row items-start gap-3 py-3';

/** Tags that would wrap between a mood's name and its time take a full line instead. */
const MIN_WIDTH_FOR_TWO_TAGS = 375;

interface ContentProps<Record> {
  record: Record;
  searchTerms: SearchTerms;
}

function Badge({ record }: { record: DayRecord }) {
  const { t } = useTranslation();
  if (record.type === 'gratitudeNote') {
    return <IconBadge icon="heart" tone="accent" size={BADGE_SIZE} />;
  }
  if (record.type === 'moodLog') return <MoodFace score={record.score} size={BADGE_SIZE} />;
  const { moodScore } = record;
  if (moodScore === null) return <IconBadge icon="book" size={BADGE_SIZE} />;
  return <MoodFace score={moodScore} size={BADGE_SIZE} label={t(`common.moods.${moodScore}`)} />;
}

function Time({ moment }: { moment: Moment }) {
  const { formatTime } = useLocale();
  return (
    <View className="min-h-9 justify-center">
      <AppText variant="caption" color="textSubtle">
        {formatTime(getTimeOfDay(moment))}
      </AppText>
    </View>
  );
}

/** The first line of a row, level with the badge, with the time at its end or above it. */
function Headline({ moment, children }: { moment?: Moment; children: ReactNode }) {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? 'flex-col-reverse' : 'flex-row items-start gap-2'}>
      <View className={`min-h-9 justify-center ${isStacked ? '' : 'flex-1'}`}>{children}</View>
      {moment && <Time moment={moment} />}
    </View>
  );
}

function Excerpt({ text, searchTerms }: { text: string; searchTerms: SearchTerms }) {
  if (isBlank(text)) return null;
  return (
    <HighlightedText
      variant="preview"
      color="textMuted"
      numberOfLines={2}
      text={text}
      searchTerms={searchTerms}
    />
  );
}

function FavoriteMark() {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('journal.favorite')}>
      <Icon name="star" size={15} color="accent" />
    </View>
  );
}

function TagLine({ tagIds }: { tagIds: string[] }) {
  if (tagIds.length === 0) return null;
  return (
    <View className="pt-1.5">
      <TagPills tagIds={tagIds} />
    </View>
  );
}

function EntryContent({ record, searchTerms }: ContentProps<EntrySummary>) {
  const { title, preview, moment, tagIds, isFavorite } = record;
  const excerpt = <Excerpt text={preview} searchTerms={searchTerms} />;
  return (
    <>
      <Headline moment={moment}>
        <View className="flex-row items-center gap-1.5">
          <View className="shrink">
            {title ? (
              <HighlightedText
                variant="headline"
                numberOfLines={2}
                text={title}
                searchTerms={searchTerms}
              />
            ) : (
              excerpt
            )}
          </View>
          {isFavorite && <FavoriteMark />}
        </View>
      </Headline>
      {title ? excerpt : null}
      <PhotoStrip photoIds={record.photoIds} />
      <TagLine tagIds={tagIds} />
    </>
  );
}

function MoodLogContent({ record, searchTerms }: ContentProps<MoodLog>) {
  const { t } = useTranslation();
  const maxHeadlineTagCount = useWindowDimensions().width < MIN_WIDTH_FOR_TWO_TAGS ? 1 : 2;
  const hasTagLine = record.tagIds.length > maxHeadlineTagCount;
  return (
    <>
      <Headline moment={record.moment}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 py-1">
          <AppText variant="headline">{t(`common.moods.${record.score}`)}</AppText>
          {!hasTagLine && <TagPills tagIds={record.tagIds} />}
        </View>
      </Headline>
      <Excerpt text={record.note ?? ''} searchTerms={searchTerms} />
      {hasTagLine && <TagLine tagIds={record.tagIds} />}
    </>
  );
}

function GratitudeNoteContent({ record, searchTerms }: ContentProps<GratitudeNote>) {
  const { t } = useTranslation();
  return (
    <>
      <Headline>
        <AppText variant="headline">{t('journal.gratitudeNote')}</AppText>
      </Headline>
      {record.items.map((item, index) => (
        <Excerpt key={index} text={item} searchTerms={searchTerms} />
      ))}
    </>
  );
}

interface RecordRowProps {
  record: DayRecord;
  /** Highlighted in the user's text. */
  searchTerms?: SearchTerms;
  /** Makes the row a button. */
  onPress?: () => void;
}

/** A record of any type, without its day: the face or badge at the start, the time at the end. */
export function RecordRow({ record, searchTerms = [], onPress }: RecordRowProps) {
  const content = (
    <>
      <Badge record={record} />
      <View className="flex-1">
        {record.type === 'entry' && <EntryContent record={record} searchTerms={searchTerms} />}
        {record.type === 'moodLog' && <MoodLogContent record={record} searchTerms={searchTerms} />}
        {record.type === 'gratitudeNote' && (
          <GratitudeNoteContent record={record} searchTerms={searchTerms} />
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={ROW_CLASSES}>
      {content}
    </Touchable>
  ) : (
    <View accessible className={ROW_CLASSES}>
      {content}
    </View>
  );
}
