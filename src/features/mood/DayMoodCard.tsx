import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/domain/day';
import { useToday } from '@/hooks/useClock';

import { MoodCard } from './MoodCard';

/** Logs a mood for a past `day`. It draws nothing for any other day. */
export function DayMoodCard({ day }: { day: DayKey }) {
  const { t } = useTranslation();
  const today = useToday();
  return day < today && <MoodCard question={t('mood.questions.pastDay')} day={day} />;
}
