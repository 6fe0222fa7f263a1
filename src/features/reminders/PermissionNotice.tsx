import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSystemScreen } from '@/hooks/useResumeHold';
import { useServices } from '@/services/ServicesContext';

import { ReminderNotice } from './ReminderNotice';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { reminders, reportError } = useServices();
  const openSystemScreen = useSystemScreen();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);

  async function openSystemSettings() {
    try {
      await openSystemScreen(() => reminders.openSystemSettings());
      setHasLinkFailed(false);
    } catch (error) {
      reportError(error, 'openNotificationSettings');
      setHasLinkFailed(true);
    }
  }

  return (
    <ReminderNotice
      message={t(hasLinkFailed ? 'reminders.systemSettingsFailed' : 'reminders.permissionDenied')}
      actionLabel={t('reminders.openSystemSettings')}
      actionIcon="open-outline"
      onPress={() => void openSystemSettings()}
    />
  );
}
