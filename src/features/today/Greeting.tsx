import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/text/AppText';
import type { DayKey } from '@/domain/day';
import { getTimeOfDay, type Moment } from '@/domain/moment';
import { findOccasion } from '@/domain/occasions';
import { useClockValue } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';
import { useLocale } from '@/i18n/LocaleProvider';

function getGreetingKey(now: Moment) {
  const time = getTimeOfDay(now);
  if (time >= '04:00' && time < '12:00') return 'morning';
  return time >= '12:00' && time < '17:00' ? 'afternoon' : 'evening';
}

/** Greets by the time of day. An occasion is named instead, and greeted only with faith prompts on. */
export function Greeting({ today }: { today: DayKey }) {
  const { t } = useTranslation();
  const { faithPromptsOn } = useSettings();
  const occasion = findOccasion(useLocale().getHijriDate(today));
  const greetingKey = useClockValue(getGreetingKey);
  return (
    <AppText variant="label" color="onSkyMuted">
      {occasion
        ? t(`today.occasions.${occasion}.${faithPromptsOn ? 'greeting' : 'name'}`)
        : t(`today.greetings.${greetingKey}`)}
    </AppText>
  );
}
