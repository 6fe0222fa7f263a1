import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { DatePair, InlineDivider } from '@/components/text/DatePair';
import { MIN_DAY, type DayKey } from '@/domain/day';
import { getTimeOfDay, type TimeOfDay } from '@/domain/moment';
import type { Entry } from '@/domain/records';
import { useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

export function EntryMomentField({ store }: { store: StoreApi<Entry> }) {
  const { t } = useTranslation();
  const { formatDatePair, formatList, formatTime } = useLocale();
  const { clock } = useServices();
  const today = useToday();
  const moment = useStore(store, (entry) => entry.moment);
  const dayPrompt = useOverlayState();
  const timePrompt = useOverlayState();
  const time = getTimeOfDay(moment);

  function refuseFutureMoment() {
    showToast({ message: t('editor.futureMoment'), isError: true });
  }

  function changeDay(day: DayKey) {
    const now = getCurrentMoment(clock);
    if (day > now.day) return refuseFutureMoment();
    if (day < MIN_DAY) return showToast({ message: t('editor.tooEarly'), isError: true });
    // Moving an evening entry to this morning's date keeps it out of the future.
    const nextMoment = resolveLocalTime(clock, day, time);
    store.setState({ moment: nextMoment.timestamp > now.timestamp ? now : nextMoment });
  }

  function changeTime(nextTime: TimeOfDay) {
    const nextMoment = resolveLocalTime(clock, moment.day, nextTime);
    if (nextMoment.timestamp > clock.getTimestamp()) return refuseFutureMoment();
    store.setState({ moment: nextMoment });
  }

  return (
    <View className="max-w-full flex-row items-center self-start rounded-[22px] border border-border bg-surface">
      <Touchable
        aria-label={t('editor.changeDate', { date: formatList(formatDatePair(moment.day)) })}
        onPress={dayPrompt.open}
        className="min-h-11 shrink flex-row items-center gap-2 py-1 pe-2 ps-3"
      >
        <Icon name="calendar-outline" size={16} />
        <DatePair day={moment.day} />
      </Touchable>
      <InlineDivider />
      <Touchable
        aria-label={t('editor.changeTime', { time: formatTime(time) })}
        onPress={timePrompt.open}
        className="min-h-11 min-w-11 justify-center pe-3 ps-2"
      >
        <AppText variant="caption" font="sansMedium">
          {formatTime(time)}
        </AppText>
      </Touchable>
      <DateTimePrompt
        prompt={dayPrompt}
        mode="date"
        title={t('editor.date')}
        value={moment.day}
        maxDay={today}
        onConfirm={changeDay}
      />
      <DateTimePrompt
        prompt={timePrompt}
        mode="time"
        title={t('editor.time')}
        value={time}
        onConfirm={changeTime}
      />
    </View>
  );
}
