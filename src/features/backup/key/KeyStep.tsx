import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import { showToast } from '@/components/overlays/toast';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useLocale } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import { buildKeyPage } from './buildKeyPage';
import { KeyGrid } from './KeyGrid';
import { KeyHeading } from '../KeyHeading';

const ADVICE = [
  ['paper', 'pencil'],
  ['noCopy', 'eye-off'],
] as const;

interface KeyStepProps {
  recoveryKey: string;
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  children?: ReactNode;
}

export function KeyStep({ recoveryKey, title, confirmLabel, onConfirm, children }: KeyStepProps) {
  const { t } = useTranslation();
  const { direction } = useLocale();
  const { backupFiles, reportError } = useServices();

  const printKey = useSingleFlight(async () => {
    try {
      await backupFiles.printPage(buildKeyPage(recoveryKey, t, direction));
    } catch (error) {
      reportError(error, 'printRecoveryKey');
      showToast({ message: t('backup.key.printError'), isError: true });
    }
  });

  const footer = (
    <>
      <Button label={confirmLabel} onPress={onConfirm} />
      <Button label={t('backup.key.print')} variant="secondary" icon="print" onPress={printKey} />
    </>
  );

  return (
    <ScreenScrollWithFooter footer={footer}>
      <KeyHeading title={title} message={t('backup.key.purpose')} />
      <KeyGrid recoveryKey={recoveryKey} />
      {ADVICE.map(([name, icon]) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`backup.key.${name}.title`)}
          description={t(`backup.key.${name}.description`)}
        />
      ))}
      {children}
    </ScreenScrollWithFooter>
  );
}
