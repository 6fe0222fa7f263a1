export const deleted = {
  ar: {
    title: 'المحذوفة مؤخرًا',
    toast: {
      entry: 'حُذفت التدوينة',
      moodLog: 'حُذف سجل المزاج',
    },
  },
  en: {
    title: 'Recently deleted',
    toast: {
      entry: 'Entry deleted',
      moodLog: 'Mood deleted',
    },
  },
};
