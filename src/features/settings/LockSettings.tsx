import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { AUTO_LOCK_DELAYS_SECONDS } from '@/domain/settings';
import { useBiometricMethod } from '@/features/lock';
import { useAppNavigation } from '@/hooks/navigation';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';

import { OptionRow } from './OptionRow';

export function LockSettings() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { biometricsOn, autoLockSeconds } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const biometricMethod = useBiometricMethod();

  function toggleBiometrics(isOn: boolean) {
    if (isOn) navigation.navigate('EnableBiometrics');
    else updateSettings({ biometricsOn: false });
  }

  return (
    <SettingsGroup title={t('settings.lock')}>
      <SettingsRow
        icon="keypad"
        label={t('lock.changePasscode')}
        onPress={() => navigation.navigate('ChangePasscode')}
      />
      {(biometricMethod || biometricsOn) && (
        <SwitchRow
          icon={biometricMethod?.icon ?? 'finger-print'}
          label={biometricMethod?.label ?? t('lock.biometrics.fingerprint')}
          isOn={biometricsOn}
          onChange={toggleBiometrics}
        />
      )}
      <OptionRow
        icon="timer"
        label={t('settings.autoLock')}
        description={t('settings.autoLockDescription')}
        options={AUTO_LOCK_DELAYS_SECONDS.map((value) => ({
          value,
          label: t(`settings.autoLockDelays.${value}`),
        }))}
        value={autoLockSeconds}
        onChange={(value) => updateSettings({ autoLockSeconds: value })}
      />
    </SettingsGroup>
  );
}
