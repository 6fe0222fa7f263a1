import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { AUTO_LOCK_DELAYS_SECONDS } from '@/domain/settings';
import {
  useBiometricMethod,
  useBiometricUnlock,
  useChangePasscode,
  useIdentityCheck,
  useSetBiometricsOn,
} from '@/features/lock';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { useSingleFlight } from '@/hooks/useSingleFlight';

import { OptionRow } from './OptionRow';

export function LockSettings() {
  const { t } = useTranslation();
  const { biometricsOn, autoLockSeconds } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();
  const biometricMethod = useBiometricMethod();
  const { hasEnrollmentChanged } = useBiometricUnlock();
  const confirmIdentity = useIdentityCheck();
  const setBiometricsOn = useSetBiometricsOn();
  const changePasscode = useSingleFlight(useChangePasscode());
  const biometricLabel = biometricMethod?.label ?? t('lock.biometrics.fingerprint');

  // Turning biometrics off also needs the passcode, which is then the only way in.
  const toggleBiometrics = useSingleFlight(async (isOn: boolean) => {
    const isVerified = await confirmIdentity({ title: biometricLabel, requiresPasscode: true });
    if (isVerified) await setBiometricsOn(isOn);
  });

  return (
    <SettingsGroup title={t('settings.lock')}>
      <SettingsRow icon="keypad" label={t('lock.changePasscode')} onPress={changePasscode} />
      {(biometricMethod || biometricsOn) && (
        <SwitchRow
          icon={biometricMethod?.icon ?? 'finger-print'}
          label={biometricLabel}
          description={hasEnrollmentChanged ? t('lock.enrollmentChanged.title') : undefined}
          isOn={biometricsOn && !hasEnrollmentChanged}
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
