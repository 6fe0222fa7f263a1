import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { FeatureRow } from '@/components/layout/FeatureRow';
import { TitledScreen } from '@/components/layout/Screen';
import { ScreenScrollWithFooter } from '@/components/layout/ScreenScrollWithFooter';
import type { PreparedBackup } from '@/db/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { BackupSummary, OpeningSteps, type BackupOpener } from '@/features/backup';
import { useBackButton } from '@/hooks/useBackButton';
import type { KeptBackup } from '@/session/backups/backupState';

interface RestoreStepProps {
  opener: BackupOpener;
  keptBackup: KeptBackup | null;
  onBack: () => void;
  onNext: (backup: PreparedBackup) => void;
}

function NextSteps({ backup: { settings } }: { backup: PreparedBackup }) {
  const { t } = useTranslation();
  const hasPremiumAppearance =
    settings.themeId !== DEFAULT_SETTINGS.themeId || settings.iconId !== DEFAULT_SETTINGS.iconId;
  const rows = [
    ['passcode', 'keypad'],
    ['key', 'key'],
    ...(hasPremiumAppearance ? ([['appearance', 'color-palette']] as const) : []),
  ] as const;
  return (
    <Card className="gap-4 p-4">
      {rows.map(([name, icon]) => (
        <FeatureRow
          key={name}
          icon={icon}
          title={t(`onboarding.restore.${name}.title`)}
          description={t(`onboarding.restore.${name}.description`)}
        />
      ))}
    </Card>
  );
}

/** Opens a backup. The journal is made from it after the last step. */
export function RestoreStep({ opener, keptBackup, onBack, onNext }: RestoreStepProps) {
  const { t } = useTranslation();
  useBackButton(onBack);
  return (
    <TitledScreen title={t('backup.restore.title')} onBack={onBack}>
      <OpeningSteps opener={opener} keptBackup={keptBackup}>
        {(backup) => (
          <ScreenScrollWithFooter
            footer={<Button label={t('common.continue')} onPress={() => onNext(backup)} />}
          >
            <BackupSummary backup={backup} />
            <NextSteps backup={backup} />
          </ScreenScrollWithFooter>
        )}
      </OpeningSteps>
    </TitledScreen>
  );
}
