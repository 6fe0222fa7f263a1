import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Touchable } from '@/components/controls/Touchable';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { addDays, MIN_DAY, type DayKey } from '@/domain/day';
import { useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';

export function DaySelector({ day, onChange }: { day: DayKey; onChange: (day: DayKey) => void }) {
  const { t } = useTranslation();
  const { formatDatePair, formatList } = useLocale();
  const today = useToday();
  const prompt = useOverlayState();
  const dates = formatDatePair(day, { hasWeekday: true });

  function selectPickedDay(pickedDay: DayKey) {
    if (pickedDay >= MIN_DAY && pickedDay <= today) onChange(pickedDay);
    else showToast({ message: t('gratitude.dayOutOfRange'), isError: true });
  }

  return (
    <View className="flex-row items-center rounded-card border border-border bg-surface">
      <IconButton
        icon="chevron-back"
        label={t('gratitude.previousDay')}
        color="textMuted"
        disabled={day <= MIN_DAY}
        onPress={() => onChange(addDays(day, -1))}
      />
      <Touchable
        aria-label={t('dates.changeDate', { date: formatList(dates) })}
        onPress={prompt.open}
        className="min-h-11 flex-1 justify-center py-1.5"
      >
        <AppText variant="label" font="sansSemibold" color="primary" align="center">
          {dates[0]}
        </AppText>
        <AppText variant="caption" color="textSubtle" align="center">
          {dates[1]}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('gratitude.nextDay')}
        color="textMuted"
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
      <DateTimePrompt
        prompt={prompt}
        mode="date"
        title={t('dates.date')}
        value={day}
        maxDay={today}
        onConfirm={selectPickedDay}
      />
    </View>
  );
}
