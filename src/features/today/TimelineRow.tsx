import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { MoodFace } from '@/components/artwork/MoodFace';
import { Touchable } from '@/components/controls/Touchable';
import { TagPills } from '@/components/records/TagPills';
import { AppText } from '@/components/text/AppText';
import { UserText } from '@/components/text/UserText';
import { getTimeOfDay } from '@/domain/moment';
import type { EntrySummary, MoodLog, TimelineItem } from '@/domain/records';
import { createSingleLineExcerpt } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';

const BADGE_SIZE = 36;

function EntryContent({ entry }: { entry: EntrySummary }) {
  const { t } = useTranslation();
  const { title, preview, moodScore, tagIds } = entry;
  return (
    <>
      {moodScore === null ? (
        <IconBadge icon="book" size={BADGE_SIZE} />
      ) : (
        <MoodFace score={moodScore} size={BADGE_SIZE} label={t(`common.moods.${moodScore}`)} />
      )}
      <View className="flex-1 gap-0.5">
        {title ? <UserText variant="headline" numberOfLines={1} text={title} /> : null}
        <UserText
          variant="preview"
          color="textMuted"
          numberOfLines={title ? 1 : 2}
          text={createSingleLineExcerpt(preview)}
        />
        <TagPills tagIds={tagIds} />
      </View>
    </>
  );
}

function MoodLogContent({ moodLog }: { moodLog: MoodLog }) {
  const { t } = useTranslation();
  return (
    <>
      <MoodFace score={moodLog.score} size={BADGE_SIZE} />
      <View className="flex-1">
        <View className="min-h-9 flex-row flex-wrap items-center gap-x-2 content-center">
          <AppText variant="headline">{t(`common.moods.${moodLog.score}`)}</AppText>
          <TagPills tagIds={moodLog.tagIds} />
        </View>
        {moodLog.note ? (
          <UserText variant="preview" color="textMuted" numberOfLines={2} text={moodLog.note} />
        ) : null}
      </View>
    </>
  );
}

export function TimelineRow({ item, onPress }: { item: TimelineItem; onPress: () => void }) {
  const { formatTime } = useLocale();
  return (
    <Touchable onPress={onPress} className="flex-row items-start gap-3 py-3.5">
      {item.type === 'entry' ? <EntryContent entry={item} /> : <MoodLogContent moodLog={item} />}
      <AppText variant="caption" color="textSubtle" className="pt-1.5">
        {formatTime(getTimeOfDay(item.moment))}
      </AppText>
    </Touchable>
  );
}
