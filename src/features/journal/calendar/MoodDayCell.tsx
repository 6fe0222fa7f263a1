import { useTranslation } from 'react-i18next';

import { DayCell, type CellStyle } from '@/components/calendar/DayCell';
import type { CalendarDay } from '@/db/calendarDays';
import type { DayKey } from '@/domain/day';
import { roundMoodScore } from '@/domain/records';

interface MoodDayCellProps {
  day: DayKey;
  today: DayKey;
  /** Undefined on a day without records. */
  activity: CalendarDay | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function useCellStyle({
  day,
  today,
  activity,
}: MoodDayCellProps): CellStyle & { description?: string } {
  const { t } = useTranslation();
  if (!activity)
    return { fill: day > today ? 'background' : 'surfaceMuted', textColor: 'textSubtle' };
  if (activity.meanScore === null) return { fill: 'primarySoft', textColor: 'primary' };
  const score = roundMoodScore(activity.meanScore);
  return { fill: `mood${score}`, textColor: 'onMood', description: t(`common.moods.${score}`) };
}

/** A day on the colour of its mean mood. */
export function MoodDayCell(props: MoodDayCellProps) {
  const { activity, ...cellProps } = props;
  const cellStyle = useCellStyle(props);
  // A flight to the west or a wrong clock leaves records on days after today.
  const isDisabled = props.day > props.today && !activity;
  return (
    <DayCell
      {...cellProps}
      {...cellStyle}
      isDisabled={isDisabled}
      hasWriting={Boolean(activity?.writingCount)}
    />
  );
}
