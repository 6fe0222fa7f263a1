import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/artwork/Icon';
import { Touchable } from '@/components/controls/Touchable';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import { showToast } from '@/components/overlays/toast';
import { AppText } from '@/components/text/AppText';
import { DatePair, InlineDivider } from '@/components/text/DatePair';
import { MIN_DAY, type DayKey } from '@/domain/day';
import { getTimeOfDay, type Moment, type TimeOfDay } from '@/domain/moment';
import { useClockValue, useToday } from '@/hooks/useClock';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

import { isFollowingClock, type EntryStore } from './entryStore';

export function EntryMomentField({ store }: { store: EntryStore }) {
  const { t } = useTranslation();
  const { formatDatePair, formatList, formatTime } = useLocale();
  const { clock } = useServices();
  const today = useToday();
  const currentTime = useClockValue(getTimeOfDay);
  const fixedMoment = useStore(store, (form) => (isFollowingClock(form) ? null : form.moment));
  const dayPrompt = useOverlayState();
  const timePrompt = useOverlayState();
  const day = fixedMoment?.day ?? today;
  const time = fixedMoment ? getTimeOfDay(fixedMoment) : currentTime;

  function setMoment(moment: Moment) {
    store.setState({ moment, isMomentAutomatic: false });
  }

  function refuseFutureMoment() {
    showToast({ message: t('editor.futureMoment'), isError: true });
  }

  function changeDay(nextDay: DayKey) {
    if (nextDay === day) return;
    const now = getCurrentMoment(clock);
    if (nextDay > now.day) return refuseFutureMoment();
    if (nextDay < MIN_DAY) return showToast({ message: t('editor.tooEarly'), isError: true });
    // Moving an evening entry to this morning's date keeps it out of the future.
    const nextMoment = resolveLocalTime(clock, nextDay, time);
    setMoment(nextMoment.timestamp > now.timestamp ? now : nextMoment);
  }

  function changeTime(nextTime: TimeOfDay) {
    if (nextTime === time) return;
    const nextMoment = resolveLocalTime(clock, day, nextTime);
    if (nextMoment.timestamp > clock.getTimestamp()) return refuseFutureMoment();
    setMoment(nextMoment);
  }

  return (
    <View className="max-w-full flex-row items-center self-start rounded-[22px] border border-border bg-surface">
      <Touchable
        aria-label={t('editor.changeDate', { date: formatList(formatDatePair(day)) })}
        onPress={dayPrompt.open}
        className="min-h-11 shrink flex-row items-center gap-2 py-1 pe-2 ps-3"
      >
        <Icon name="calendar-outline" size={16} />
        <DatePair day={day} />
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
        value={day}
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
