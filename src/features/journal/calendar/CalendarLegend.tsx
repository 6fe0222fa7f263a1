import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoodFace } from '@/components/artwork/MoodFace';
import { WritingMark } from '@/components/calendar/DayCell';
import { AppText } from '@/components/text/AppText';
import { MOOD_SCORES } from '@/domain/records';

/** Hidden from screen readers, because the label of each cell says the same in words. */
export function CalendarLegend() {
  const { t } = useTranslation();
  return (
    <View
      aria-hidden
      className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-1 px-2"
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-1">
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} size={18} />
        ))}
        <AppText variant="caption" color="textSubtle" className="ps-1">
          {t('journal.legend.mood')}
        </AppText>
      </View>
      <View className="flex-row items-center gap-1.5">
        <WritingMark color="text" />
        <AppText variant="caption" color="textSubtle">
          {t('journal.legend.writing')}
        </AppText>
      </View>
    </View>
  );
}
