import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Dialog } from '@/components/overlays/Dialog';
import { showToast } from '@/components/overlays/toast';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { buildKeyPage } from './buildKeyPage';

/** Android's print dialog is another app's activity, which a lock cannot cover, so it warns first. */
export function PrintKeyButton({ recoveryKey }: { recoveryKey: string }) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const { backupFiles, reportError } = useServices();
  const warningDialog = useOverlayState();

  const printKey = useSingleFlight(async () => {
    warningDialog.close();
    try {
      await backupFiles.printPage(buildKeyPage(recoveryKey, t, direction));
    } catch (error) {
      reportError(error, 'printRecoveryKey');
      showToast({ message: t('backup.key.printError'), isError: true });
    }
  });

  return (
    <>
      <Button
        label={t('backup.key.print')}
        variant="secondary"
        icon="print"
        onPress={Platform.OS === 'android' ? warningDialog.open : printKey}
      />
      <Dialog
        isOpen={warningDialog.isOpen}
        onClose={warningDialog.close}
        icon="print"
        title={t('backup.key.printWarning.title')}
        message={t('backup.key.printWarning.message')}
        confirmLabel={t('common.continue')}
        onConfirm={printKey}
      />
    </>
  );
}
