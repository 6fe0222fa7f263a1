export const widgets = {
  ar: {
    moodLabel: 'مزاج اليوم: {{mood}}',
    expiredMessage: 'يظهر تاريخ اليوم بعد فتح التطبيق',
  },
  en: {
    moodLabel: 'Today’s mood: {{mood}}',
    expiredMessage: 'Open the app to see today’s date',
  },
};
