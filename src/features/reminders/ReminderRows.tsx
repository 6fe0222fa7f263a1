import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DividedList } from '@/components/layout/DividedList';
import { SettingsRow, SwitchRow } from '@/components/layout/SettingsRow';
import { DateTimePrompt } from '@/components/overlays/DateTimePrompt';
import type { Settings } from '@/domain/settings';
import { useOverlayState } from '@/hooks/useOverlayState';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useLocale } from '@/i18n/LocaleProvider';

import { PermissionNotice } from './PermissionNotice';
import { useNotificationPermission } from './useNotificationPermission';

interface ReminderRowsProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
  /** Shown unless the permission is denied, which can be the cause of the failure. */
  failureNotice?: ReactNode;
}

/** The reminder switch, its time, and a notice when the reminder cannot follow them. */
export function ReminderRows({ settings, onChange, failureNotice }: ReminderRowsProps) {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const { isDenied, requestPermission } = useNotificationPermission();
  const timePrompt = useOverlayState();
  const isOn = settings.reminderTime !== null;
  const time = settings.reminderTime ?? settings.lastReminderTime;

  const turnOnReminder = useSingleFlight(async () => {
    await requestPermission();
    onChange({ reminderTime: time });
  });
  const turnOffReminder = () => onChange({ reminderTime: null, lastReminderTime: time });

  return (
    <View>
      <DividedList>
        <SwitchRow
          icon="notifications"
          label={t('reminders.title')}
          isOn={isOn}
          onChange={() => (isOn ? turnOffReminder() : turnOnReminder())}
        />
        {isOn && (
          <SettingsRow
            icon="time"
            label={t('reminders.time')}
            value={formatTime(time)}
            onPress={timePrompt.open}
          />
        )}
        {isOn && isDenied ? <PermissionNotice /> : failureNotice}
      </DividedList>
      <DateTimePrompt
        prompt={timePrompt}
        mode="time"
        title={t('reminders.time')}
        value={time}
        onConfirm={(reminderTime) => onChange({ reminderTime })}
      />
    </View>
  );
}
