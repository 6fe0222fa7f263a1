import { useTranslation } from 'react-i18next';

import { SettingsGroup, SwitchRow } from '@/components/layout/SettingsRow';

interface DifferingVersionsSwitchProps {
  differingCount: number;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function DifferingVersionsSwitch({
  differingCount,
  isOn,
  onChange,
}: DifferingVersionsSwitchProps) {
  const { t } = useTranslation();
  return (
    <SettingsGroup title={t('importing.differing.title', { count: differingCount })}>
      <SwitchRow
        icon="copy"
        label={t('importing.differing.label')}
        description={t('importing.differing.description')}
        isOn={isOn}
        onChange={onChange}
      />
    </SettingsGroup>
  );
}
