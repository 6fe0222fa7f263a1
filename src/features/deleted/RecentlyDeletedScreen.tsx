import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { dismissToasts, showToast } from '@/components/overlays/toast';
import { EmptyState } from '@/components/status/EmptyState';
import { QueryContent } from '@/components/status/QueryContent';
import { AppText } from '@/components/text/AppText';
import { listDeletedRecords, restoreRecord, type DeletedRecord } from '@/db/deletion';
import { getRetentionCutoff, RETENTION_DAY_COUNT } from '@/domain/retention';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useServices } from '@/services/ServicesContext';

import { DeletedRecordCard } from './DeletedRecordCard';
import { PurgeDialog, type PurgeTarget } from './PurgeDialog';

interface DeletedRecordListProps {
  records: DeletedRecord[];
  onPurge: (target: PurgeTarget) => void;
}

function DeletedRecordList({ records, onPurge }: DeletedRecordListProps) {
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
      ListFooterComponent={
        <Button
          label={t('deleted.deleteAll')}
          variant="danger"
          onPress={() => onPurge({ type: 'all' })}
        />
      }
    />
  );
}

export function RecentlyDeletedScreen() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const purgeDialog = useOverlayState<PurgeTarget>();
  const query = useDatabaseQuery(
    ['deletedRecords'],
    (sql) => listDeletedRecords(sql, getRetentionCutoff(clock.getTimestamp())),
    // Records expire without a write, so each visit reads again.
    { gcTime: 0 },
  );

  function confirmPurge(target: PurgeTarget) {
    // A toast's Undo could restore the record while the dialog is open.
    dismissToasts();
    purgeDialog.open(target);
  }

  return (
    <StackScreen title={t('deleted.title')}>
      <QueryContent query={query}>
        {(records) => <DeletedRecordList records={records} onPurge={confirmPurge} />}
      </QueryContent>
      <PurgeDialog dialog={purgeDialog} />
    </StackScreen>
  );
}
