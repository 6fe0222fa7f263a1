import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { DividedList } from '@/components/layout/DividedList';
import { RecordRow } from '@/components/records/RecordRow';
import { NextPageButton } from '@/components/status/NextPageButton';
import { readDayPage } from '@/db/records';
import type { DayKey } from '@/domain/day';
import type { DayRecord, RecordType } from '@/domain/dayRecords';
import { usePagedQuery } from '@/hooks/usePagedQuery';

interface DayRecordsOptions {
  types?: RecordType[];
  /** Keeps the rows of the previous `day` until those of the new one have loaded. */
  keepsPreviousData?: boolean;
}

export function useDayRecords(day: DayKey, { types, keepsPreviousData }: DayRecordsOptions) {
  return usePagedQuery(
    ['dayRecords', day, types],
    (sql, olderThan) => readDayPage(sql, day, { types, olderThan }),
    { keepsPreviousData },
  );
}

interface DayRecordsProps {
  query: UseInfiniteQueryResult<DayRecord[]>;
  onOpen: (record: DayRecord) => void;
}

/** The loaded rows of `useDayRecords`, and a button that loads more of a long day. */
export function DayRecords({ query, onOpen }: DayRecordsProps) {
  return (
    <DividedList>
      {query.data?.map((record) => (
        <RecordRow
          key={`${record.type}:${record.id}`}
          record={record}
          onPress={() => onOpen(record)}
        />
      ))}
      {query.hasNextPage && <NextPageButton query={query} />}
    </DividedList>
  );
}
