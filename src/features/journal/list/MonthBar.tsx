import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/artwork/Icon';
import { useMonthTitles } from '@/components/calendar/useMonthTitles';
import { Touchable } from '@/components/controls/Touchable';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/text/AppText';
import { countJournalRecords } from '@/db/journalList';
import type { DayRange } from '@/domain/day';
import { isFilterActive, type JournalFilter } from '@/domain/journalFilter';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { useScreenQuery } from '@/hooks/useDatabaseQuery';
import { useOverlayState } from '@/hooks/useOverlayState';
import { FIXED_CONTROL_FONT_SCALE } from '@/theme/typography';

import { RecordMonthPicker } from './RecordMonthPicker';

function ResultCount({ filter }: { filter: JournalFilter }) {
  const { t } = useTranslation();
  const { data: count } = useScreenQuery(['journalCount', filter], (sql) =>
    countJournalRecords(sql, filter),
  );
  const text = count ? t('journal.resultCount', { count }) : '';
  useAnnouncement(text);
  return (
    <AppText variant="label" color="primary" maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}>
      {text}
    </AppText>
  );
}

interface MonthBarProps {
  month: DayRange;
  filter: JournalFilter;
  onJump: (month: DayRange) => void;
}

/** Stays above the list: the month on screen, which opens the picker, and the number of results. */
export function MonthBar({ month, filter, onJump }: MonthBarProps) {
  const { t } = useTranslation();
  const { title, subtitle } = useMonthTitles(month);
  const today = useToday();
  const pickerSheet = useOverlayState();

  function jumpToMonth(pickedMonth: DayRange) {
    pickerSheet.close();
    onJump(pickedMonth);
  }

  return (
    <View className="flex-row items-center justify-between gap-3 px-5">
      <Touchable
        aria-label={title}
        accessibilityHint={t('journal.chooseMonth')}
        onPress={pickerSheet.open}
        className="min-h-11 flex-row items-center gap-1"
      >
        <AppText variant="headline" maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={15} />
      </Touchable>
      {isFilterActive(filter) ? (
        <ResultCount filter={filter} />
      ) : (
        <AppText
          variant="caption"
          color="textSubtle"
          align="end"
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_CONTROL_FONT_SCALE}
          className="shrink"
        >
          {subtitle}
        </AppText>
      )}
      <Sheet isOpen={pickerSheet.isOpen} onClose={pickerSheet.close}>
        <RecordMonthPicker
          key={month.firstDay}
          selectedMonth={month}
          today={today}
          filter={filter}
          onSelect={jumpToMonth}
        />
      </Sheet>
    </View>
  );
}

export function MonthDivider({ month }: { month: DayRange }) {
  const { title } = useMonthTitles(month);
  return (
    <View className="flex-row items-center gap-3 pb-2">
      <View className="h-px flex-1 bg-border" />
      <AppText role="heading" variant="label" color="textMuted" className="shrink">
        {title}
      </AppText>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}
