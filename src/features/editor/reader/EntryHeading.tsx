import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconBadge } from '@/components/artwork/IconBadge';
import { MoodFace } from '@/components/artwork/MoodFace';
import { AppText } from '@/components/text/AppText';
import { DividedRow, DividedText } from '@/components/text/DatePair';
import { getTimeOfDay } from '@/domain/moment';
import type { Entry } from '@/domain/records';
import { useLocale } from '@/i18n/LocaleProvider';

const BADGE_SIZE = 46;

/** The entry's mood, both of its dates and its time. */
export function EntryHeading({ entry: { moment, moodScore } }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatDatePair, formatTime } = useLocale();
  const [primaryDate, secondaryDate] = formatDatePair(moment.day, { hasWeekday: true });
  return (
    <View className="flex-row items-center gap-3">
      {moodScore === null ? (
        <IconBadge icon="book" size={BADGE_SIZE} />
      ) : (
        <MoodFace score={moodScore} size={BADGE_SIZE} label={t(`common.moods.${moodScore}`)} />
      )}
      <View className="flex-1">
        <AppText role="heading" variant="headline" color="primary">
          {primaryDate}
        </AppText>
        <DividedRow>
          <DividedText color="textSubtle">{secondaryDate}</DividedText>
          <DividedText color="textSubtle">{formatTime(getTimeOfDay(moment))}</DividedText>
        </DividedRow>
      </View>
    </View>
  );
}
