import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/domain/day';
import { useYesterdayOffer } from '@/hooks/useYesterdayOffer';

import { MoodCard } from './MoodCard';
import { YesterdayToggle } from './YesterdayToggle';

/** Logs a mood for now or, once, for yesterday. */
export function TodayMoodCard() {
  const { t } = useTranslation();
  const yesterday = useYesterdayOffer();
  // A day, not a flag, so that a choice left on overnight does not apply to the next day.
  const [chosenDay, setChosenDay] = useState<DayKey | null>(null);
  const day = chosenDay === yesterday ? chosenDay : null;

  return (
    <MoodCard
      question={t(day ? 'mood.questions.yesterday' : 'mood.questions.now')}
      day={day}
      onLogged={() => setChosenDay(null)}
      action={
        yesterday && (
          <YesterdayToggle
            isOn={day !== null}
            onChange={(isOn) => setChosenDay(isOn ? yesterday : null)}
          />
        )
      }
    />
  );
}
