import { useState } from 'react';

import type { DayKey } from '@/domain/day';
import type { GratitudeEdits } from '@/domain/gratitude';
import { useToday } from '@/hooks/useClock';

/** The day that the editor shows. A selection of today follows the clock while it has no edits. */
export function useSelectedDay(initialDay: DayKey, edits: GratitudeEdits) {
  const today = useToday();
  const createSelection = (day: DayKey) => ({ day, wasToday: day === today });
  const [selection, setSelection] = useState(createSelection(initialDay));
  const day = selection.wasToday && !(selection.day in edits) ? today : selection.day;

  // The selection advances with the clock, so that an edit of the new day holds it in turn.
  if (day !== selection.day) setSelection(createSelection(day));

  return { day, selectDay: (nextDay: DayKey) => setSelection(createSelection(nextDay)) };
}
