import type { DayRecord } from '@/domain/dayRecords';
import type { MoodLog } from '@/domain/records';
import { useAppNavigation } from '@/hooks/navigation';
import { useOverlayState } from '@/hooks/useOverlayState';

/** Opens a record in its screen or sheet. The caller renders a `MoodLogSheet` with `moodLogSheet`. */
export function useRecordOpener() {
  const navigation = useAppNavigation();
  const moodLogSheet = useOverlayState<MoodLog>();

  function openRecord(record: DayRecord) {
    if (record.type === 'entry') navigation.navigate('Entry', { entryId: record.id });
    else if (record.type === 'moodLog') moodLogSheet.open(record);
    else navigation.navigate('Gratitude', { day: record.day });
  }

  return { openRecord, moodLogSheet };
}
