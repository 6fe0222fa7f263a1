import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { dismissToasts, showToast } from '@/components/overlays/toast';
import { EmptyState } from '@/components/status/EmptyState';
import { loadNextPage, NextPageButton } from '@/components/status/NextPageButton';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import { readDeletedPage, restoreRecord, type DeletedRecord } from '@/db/deletion';
import { getRetentionCutoff, RETENTION_DAY_COUNT } from '@/domain/retention';
import { useClockValue } from '@/hooks/useClock';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useOverlayState } from '@/hooks/useOverlayState';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { DeletedRecordCard } from './DeletedRecordCard';
import { PurgeDialog, type PurgeTarget } from './PurgeDialog';

function countKeptRecords(records: DeletedRecord[], nowTimestamp: number): number {
  const cutoff = getRetentionCutoff(nowTimestamp);
  return records.filter((record) => record.deletedAt > cutoff).length;
}

interface DeletedRecordListProps {
  query: UseInfiniteQueryResult;
  records: DeletedRecord[];
  onPurge: (target: PurgeTarget) => void;
}

function DeletedRecordList({ query, records, onPurge }: DeletedRecordListProps) {
  const { t } = useTranslation();
  const restoreMutation = useDatabaseMutation(restoreRecord);
  const explanation = t('deleted.explanation', { dayCount: RETENTION_DAY_COUNT });

  const restoreDeletedRecord = useSingleFlight(async (record: DeletedRecord) => {
    await restoreMutation.mutateAsync(record);
    showToast({ message: t(`deleted.restoredToast.${record.type}`) });
  });

  if (records.length === 0) {
    return <EmptyState illustration="box" title={t('deleted.emptyTitle')} message={explanation} />;
  }
  return (
    <FlatList
      data={records}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      contentContainerStyle={{ gap: 12, paddingHorizontal: 20, paddingBottom: 24 }}
      ListHeaderComponent={
        <AppText variant="caption" color="textSubtle" align="center">
          {explanation}
        </AppText>
      }
      renderItem={({ item }) => (
        <DeletedRecordCard
          record={item}
          onRestore={() => restoreDeletedRecord(item)}
          onPurge={() => onPurge(item)}
        />
      )}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={
        <>
          <NextPageButton query={query} />
          <Button
            label={t('deleted.deleteAll')}
            variant="danger"
            onPress={() => onPurge({ type: 'all' })}
          />
        </>
      }
    />
  );
}

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const purgeDialog = useOverlayState<PurgeTarget>();
  const query = usePagedQuery(['deletedRecords'], (sql, olderThan) =>
    readDeletedPage(sql, getRetentionCutoff(clock.getTimestamp()), olderThan),
  );
  // A record can expire while the screen is open, and no write then reloads the list.
  const keptCount = useClockValue(({ timestamp }) => countKeptRecords(query.data ?? [], timestamp));

  function confirmPurge(target: PurgeTarget) {
    // A toast's Undo could restore the record while the dialog is open.
    dismissToasts();
    purgeDialog.open(target);
  }

  return (
    <StackScreen title={t('deleted.title')}>
      <QueryContent query={query}>
        {(records) => (
          <DeletedRecordList
            query={query}
            records={records.slice(0, keptCount)}
            onPurge={confirmPurge}
          />
        )}
      </QueryContent>
      <PurgeDialog dialog={purgeDialog} />
    </StackScreen>
  );
}
