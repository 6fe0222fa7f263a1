import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DatePair } from '@/components/DatePair';
import { IconButton } from '@/components/IconButton';
import { MoodFace } from '@/components/MoodFace';
import { TagPills } from '@/components/TagPills';
import { UserText } from '@/components/UserText';
import type { DeletedRecord } from '@/db/deletion';
import { countRetentionDaysLeft } from '@/domain/retention';
import { createSingleLineExcerpt } from '@/domain/text';
import { useClockValue } from '@/hooks/useClock';

/** The days left are shown in the danger color from this count down. */
const WARNING_DAY_COUNT = 3;

function RecordSummary({ record }: { record: DeletedRecord }) {
  const { t } = useTranslation();
  const isEntry = record.type === 'entry';
  const score = isEntry ? record.moodScore : record.score;
  const title = isEntry ? record.title : t(`common.moods.${record.score}`);
  const text = isEntry ? record.preview : record.note;
  return (
    <View accessible className="gap-1">
      <View className="flex-row items-center justify-between gap-2">
        <DatePair day={record.moment.day} />
        {score && (
          <MoodFace
            score={score}
            size={26}
            label={isEntry ? t(`common.moods.${score}`) : undefined}
          />
        )}
      </View>
      {title ? <UserText variant="headline" numberOfLines={1} text={title} /> : null}
      {text ? (
        <UserText
          variant="preview"
          color="textMuted"
          numberOfLines={2}
          text={createSingleLineExcerpt(text)}
        />
      ) : null}
      <TagPills tagIds={record.tagIds} />
    </View>
  );
}

interface DeletedRecordCardProps {
  record: DeletedRecord;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedRecordCard({ record, onRestore, onPurge }: DeletedRecordCardProps) {
  const { t } = useTranslation();
  const daysLeft = useClockValue((now) => countRetentionDaysLeft(record.deletedAt, now.timestamp));
  return (
    <Card className="gap-3 px-4 pb-2.5 pt-4">
      <RecordSummary record={record} />
      <View className="flex-row items-center gap-2 border-t border-border pt-2.5">
        <AppText
          variant="label"
          color={daysLeft <= WARNING_DAY_COUNT ? 'danger' : 'textSubtle'}
          className="flex-1"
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
