import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Card } from '@/components/layout/Card';
import { DayHeading } from '@/components/records/DayHeading';
import { RecordRow } from '@/components/records/RecordRow';
import { AppText } from '@/components/text/AppText';
import type { DeletedRecord } from '@/db/deletion';
import { countRetentionDaysLeft } from '@/domain/retention';
import { useClockValue } from '@/hooks/useClock';
import { useHasLargeText } from '@/hooks/useHasLargeText';

/** The days left are shown in the danger color from this count down. */
const WARNING_DAY_COUNT = 3;

interface DeletedRecordCardProps {
  record: DeletedRecord;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedRecordCard({ record, onRestore, onPurge }: DeletedRecordCardProps) {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();
  const daysLeft = useClockValue((now) => countRetentionDaysLeft(record.deletedAt, now.timestamp));
  return (
    <Card className="px-4 pb-2.5">
      <DayHeading day={record.moment.day} hasYear />
      <RecordRow record={record} />
      <View className="flex-row flex-wrap items-center justify-end gap-2 border-t border-border pt-2.5">
        <AppText
          variant="label"
          color={daysLeft <= WARNING_DAY_COUNT ? 'danger' : 'textSubtle'}
          className={isStacked ? 'w-full' : 'flex-1'}
        >
          {t('deleted.daysLeft', { count: daysLeft })}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={t('deleted.deleteNow')}
          color="danger"
          onPress={onPurge}
        />
        <Button label={t('deleted.restore')} variant="secondary" size="small" onPress={onRestore} />
      </View>
    </Card>
  );
}
