export const reminders = {
  ar: {
    title: 'التذكير اليومي',
    time: 'وقت التذكير',
    permissionDenied: 'الإشعارات متوقفة في إعدادات النظام',
    openSystemSettings: 'فتح إعدادات النظام',
    notificationTitle: 'تذكير',
    notificationBody: 'حان وقت دقيقة لنفسك.',
  },
  en: {
    title: 'Daily reminder',
    time: 'Reminder time',
    permissionDenied: 'Notifications are off in system settings',
    openSystemSettings: 'Open system settings',
    notificationTitle: 'Reminder',
    notificationBody: 'Time for a minute to yourself.',
  },
};
