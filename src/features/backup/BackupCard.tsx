import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { isSetupOfferDue } from '@/domain/backupRecord';
import { useAppNavigation } from '@/hooks/navigation';
import { useBackups, useBackupState } from '@/hooks/useBackups';
import { useClockValue } from '@/hooks/useClock';
import { getLastingFailure } from '@/session/backups/backupState';

import { useActiveDayCount } from './useActiveDayCount';
import { useRecordChange } from './useBackupActions';

function SetupOffer({ hasRecoveryKey }: { hasRecoveryKey: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const dismissOffer = useRecordChange(useBackups().dismissOffer);
  const textGroup = hasRecoveryKey ? 'directoryOffer' : 'offer';
  return (
    <Card className="gap-3 p-4">
      <FeatureRow
        icon="shield-half"
        tone="accent"
        title={t(`backup.${textGroup}.title`)}
        description={t(`backup.${textGroup}.description`)}
      />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          label={t('backup.setUp')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => navigate('Backup')}
        />
        <Button label={t('backup.notNow')} variant="plain" size="small" onPress={dismissOffer} />
      </View>
    </Card>
  );
}

/** On Today: a failure that needs the user, or the offer to set backups up. */
export function BackupCard() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const state = useBackupState();
  const { record } = state;
  const activeDayCount = useActiveDayCount().data ?? 0;
  const isOfferDue = useClockValue(
    ({ timestamp }) => record !== null && isSetupOfferDue(record, activeDayCount, timestamp),
  );
  const failure = getLastingFailure(state);

  if (isOfferDue) return <SetupOffer hasRecoveryKey={Boolean(record?.recoveryKey)} />;
  if (!failure) return null;
  return (
    <Card onPress={() => navigate('Backup')}>
      <FeatureRow
        icon="warning"
        tone="danger"
        title={t(`backup.status.${failure}.title`)}
        description={t(`backup.status.${failure}.message`)}
      />
    </Card>
  );
}
