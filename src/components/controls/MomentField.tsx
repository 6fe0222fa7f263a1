import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_DAY, type DayKey } from '@/domain/day';
import { type Moment, type TimeOfDay } from '@/domain/moment';
import { useToday } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useLocale } from '@/i18n/LocaleProvider';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';
import { useServices } from '@/services/ServicesContext';

import { Touchable } from './Touchable';
import { Icon } from '../artwork/Icon';
import { DateTimePrompt } from '../overlays/DateTimePrompt';
import { showToast } from '../overlays/toast';
import { AppText } from '../text/AppText';
import { DatePair, InlineDivider } from '../text/DatePair';

interface MomentFieldProps {
  day: DayKey;
  time: TimeOfDay;
  /** Shown when a future moment is refused. */
  futureMessage: string;
  onChange: (moment: Moment) => void;
}

/** Shows a record's date and time, and changes either one. It refuses a future moment. */
export function MomentField({ day, time, futureMessage, onChange }: MomentFieldProps) {
  const { t } = useTranslation();
  const { formatDate, formatDatePair, formatList, formatTime } = useLocale();
  const { clock } = useServices();
  const today = useToday();
  const isStacked = useHasLargeText();
  const dayPrompt = useOverlayState();
  const timePrompt = useOverlayState();

  function refuseFutureMoment() {
    showToast({ message: futureMessage, isError: true });
  }

  function changeDay(nextDay: DayKey) {
    if (nextDay === day) return;
    const now = getCurrentMoment(clock);
    if (nextDay > now.day) return refuseFutureMoment();
    if (nextDay < MIN_DAY) {
      const date = formatDate(MIN_DAY, 'gregorian');
      return showToast({ message: t('dates.tooEarly', { date }), isError: true });
    }
    // Moving an evening record to this morning's date keeps it out of the future.
    const nextMoment = resolveLocalTime(clock, nextDay, time);
    onChange(nextMoment.timestamp > now.timestamp ? now : nextMoment);
  }

  function changeTime(nextTime: TimeOfDay) {
    if (nextTime === time) return;
    const nextMoment = resolveLocalTime(clock, day, nextTime);
    if (nextMoment.timestamp > clock.getTimestamp()) return refuseFutureMoment();
    onChange(nextMoment);
  }

  return (
    <View
      className={`max-w-full self-start rounded-[22px] border border-border bg-surface ${isStacked ? '' : 'flex-row items-center'}`}
    >
      <Touchable
        aria-label={t('dates.changeDate', { date: formatList(formatDatePair(day)) })}
        onPress={dayPrompt.open}
        className="min-h-11 shrink flex-row items-center gap-2 py-1 pe-2 ps-3"
      >
        <Icon name="calendar-outline" size={16} />
        <DatePair day={day} />
      </Touchable>
      {!isStacked && <InlineDivider />}
      <Touchable
        aria-label={t('dates.changeTime', { time: formatTime(time) })}
        onPress={timePrompt.open}
        className={`min-h-11 min-w-11 flex-row items-center gap-2 pe-3 ${isStacked ? 'ps-3' : 'ps-2'}`}
      >
        {isStacked && <Icon name="time-outline" size={16} />}
        <AppText variant="caption" font="sansMedium">
          {formatTime(time)}
        </AppText>
      </Touchable>
      <DateTimePrompt
        prompt={dayPrompt}
        mode="date"
        title={t('dates.date')}
        value={day}
        maxDay={today}
        onConfirm={changeDay}
      />
      <DateTimePrompt
        prompt={timePrompt}
        mode="time"
        title={t('dates.time')}
        value={time}
        onConfirm={changeTime}
      />
    </View>
  );
}
