export const reminders = {
  ar: {
    title: 'التذكير اليومي',
    time: 'وقت التذكير',
    permissionDenied: 'الإشعارات متوقفة في إعدادات النظام',
    openSystemSettings: 'فتح إعدادات النظام',
    systemSettingsFailed: 'تعذّر فتح إعدادات النظام. يمكن تفعيل الإشعارات من تطبيق «الإعدادات».',
    notScheduledToast: 'لم يُضبط التذكير اليومي. يمكن إعادة المحاولة من الإعدادات.',
    failures: {
      scheduleReminder: 'لم يقبل الجهاز هذا الموعد، وقد لا يصل التذكير في وقته.',
      cancelReminder: 'لم يوقف الجهاز التذكير، وقد يستمر وصوله.',
    },
    notificationTitle: 'تذكير',
    notificationBody: 'دقيقة لنفسك؟',
  },
  en: {
    title: 'Daily reminder',
    time: 'Reminder time',
    permissionDenied: 'Notifications are off in system settings',
    openSystemSettings: 'Open system settings',
    systemSettingsFailed:
      'System settings didn’t open. You can allow notifications in the Settings app.',
    notScheduledToast: 'Your daily reminder wasn’t set. You can try again in Settings.',
    failures: {
      scheduleReminder: 'Your phone didn’t accept this time, so the reminder may not arrive.',
      cancelReminder: 'Your phone didn’t turn the reminder off, so it may still arrive.',
    },
    notificationTitle: 'Reminder',
    notificationBody: 'Time for a minute to yourself.',
  },
};
