import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { DividedList } from '@/components/layout/DividedList';
import { SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import { AlertText } from '@/components/text/AlertText';
import type { TimeOfDay } from '@/domain/moment';
import { useForegroundCount } from '@/hooks/useForegroundCount';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSystemScreen } from '@/hooks/useResumeHold';
import { useLocale } from '@/i18n/LocaleProvider';
import type { NotificationPermission } from '@/services/reminders';
import { useServices } from '@/services/ServicesContext';

const DEFAULT_REMINDER_TIME = '21:00';

function PermissionNotice() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const openSystemScreen = useSystemScreen();
  return (
    <View className="my-3 items-center rounded-field bg-accentSoft px-3 pt-3">
      <AlertText color="accent" align="center">
        {t('reminders.permissionDenied')}
      </AlertText>
      <Button
        label={t('reminders.openSystemSettings')}
        variant="plain"
        size="small"
        icon="open-outline"
        onPress={() => void openSystemScreen(reminders.openSystemSettings)}
      />
    </View>
  );
}

interface ReminderRowsProps {
  time: TimeOfDay | null;
  onChange: (time: TimeOfDay | null) => void;
}

/** The reminder switch, its time, and the notice for a denied permission. */
export function ReminderRows({ time, onChange }: ReminderRowsProps) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { reminders } = useServices();
  const foregroundCount = useForegroundCount();
  const timePrompt = useOverlayState();
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    reminders.getPermission().then(setPermission, () => setPermission(undefined));
  }, [foregroundCount, reminders]);

  async function turnOnReminder() {
    setPermission(await reminders.requestPermission().catch(() => 'denied' as const));
    onChange(DEFAULT_REMINDER_TIME);
  }

  return (
    <View>
      <DividedList>
        <SwitchRow
          icon="notifications"
          label={t('reminders.title')}
          isOn={time !== null}
          onChange={(isOn) => (isOn ? void turnOnReminder() : onChange(null))}
        />
        {time !== null && (
          <SettingsRow
            icon="time"
            label={t('reminders.time')}
            value={formatTime(time)}
            onPress={timePrompt.open}
          />
        )}
        {time !== null && permission === 'denied' && <PermissionNotice />}
      </DividedList>
      <DateTimePrompt
        prompt={timePrompt}
        mode="time"
        title={t('reminders.time')}
        value={time ?? DEFAULT_REMINDER_TIME}
        onConfirm={onChange}
      />
    </View>
  );
}
