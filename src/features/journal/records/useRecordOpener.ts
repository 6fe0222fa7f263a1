import type { DayRecord } from '@/domain/dayRecords';
import type { JournalFilter } from '@/domain/journalFilter';
import type { MoodLog } from '@/domain/records';
import { useAppNavigation } from '@/hooks/navigation';
import { useOverlayState } from '@/hooks/useOverlayState';

/**
 * Opens a record in its screen or sheet. The caller renders a `MoodLogSheet` with `moodLogSheet`.
 * An entry's older and newer buttons keep to `filter`.
 */
export function useRecordOpener(filter?: JournalFilter) {
  const navigation = useAppNavigation();
  const moodLogSheet = useOverlayState<MoodLog>();

  function openRecord(record: DayRecord) {
    if (record.type === 'entry') navigation.navigate('Entry', { entryId: record.id, filter });
    else if (record.type === 'moodLog') moodLogSheet.open(record);
    else navigation.navigate('Gratitude', { day: record.day });
  }

  return { openRecord, moodLogSheet };
}
