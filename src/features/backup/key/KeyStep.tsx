import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';

import { KeyGrid } from './KeyGrid';
import { PrintKeyButton } from './PrintKeyButton';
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

  const footer = (
    <>
      <Button label={confirmLabel} onPress={onConfirm} />
      <PrintKeyButton recoveryKey={recoveryKey} />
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
