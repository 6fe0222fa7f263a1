import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { StackScreen } from '@/components/layout/Screen';
import { Dialog } from '@/components/overlays/Dialog';
import { generateRecoveryKey } from '@/domain/recoveryKey';
import { useAppNavigation } from '@/hooks/navigation';
import { useBackups, useBackupState } from '@/hooks/useBackups';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useServices } from '@/services/ServicesContext';

import { KeyCheckStep } from './KeyCheckStep';
import { KeyStep } from './KeyStep';
import { useRecordChange } from '../useBackupActions';

/** The key takes effect only after the user has typed part of it back. */
function NewKeySteps({ recoveryKey, title }: { recoveryKey: string; title: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backups = useBackups();
  const [isChecking, setIsChecking] = useState(false);

  const saveKey = useRecordChange(async () => {
    await backups.setRecoveryKey(recoveryKey);
    navigation.goBack();
    await backups.backUpNow();
  });

  return isChecking ? (
    <KeyCheckStep
      recoveryKey={recoveryKey}
      onShowKey={() => setIsChecking(false)}
      onPass={saveKey}
    />
  ) : (
    <KeyStep
      recoveryKey={recoveryKey}
      title={title}
      confirmLabel={t('backup.key.saved')}
      onConfirm={() => setIsChecking(true)}
    />
  );
}

function CurrentKey({ recoveryKey, onReplace }: { recoveryKey: string; onReplace: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dialog = useOverlayState();
  return (
    <KeyStep
      recoveryKey={recoveryKey}
      title={t('backup.key.title')}
      confirmLabel={t('common.done')}
      onConfirm={() => navigation.goBack()}
    >
      <Button label={t('backup.key.replace.action')} variant="plain" onPress={dialog.open} />
      <Dialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        icon="key"
        title={t('backup.key.replace.title')}
        message={t('backup.key.replace.message')}
        confirmLabel={t('backup.key.replace.confirm')}
        onConfirm={onReplace}
      />
    </KeyStep>
  );
}

/** Shows the key, or creates the first one. The screen that opens it has checked the user's identity. */
export function RecoveryKeyScreen() {
  const { t } = useTranslation();
  const { cryptography } = useServices();
  const [initialKey] = useState(useBackupState().record?.recoveryKey);
  const [newKey, setNewKey] = useState<string | null>(null);

  const createKey = useRecordChange(async () =>
    setNewKey(await generateRecoveryKey(cryptography.generateRandomHex)),
  );
  const createFirstKey = useEffectEvent(() => {
    if (!initialKey) createKey();
  });
  useEffect(() => createFirstKey(), []);

  const newKeyTitle = t(initialKey ? 'backup.key.newTitle' : 'backup.key.title');
  return (
    <StackScreen title={t('backup.title')}>
      {newKey && <NewKeySteps recoveryKey={newKey} title={newKeyTitle} />}
      {!newKey && initialKey && <CurrentKey recoveryKey={initialKey} onReplace={createKey} />}
    </StackScreen>
  );
}
