export const today = {
  ar: {
    greetings: {
      morning: 'صباح الخير',
      afternoon: 'طاب يومك',
      evening: 'مساء الخير',
    },
    occasions: {
      newYear: { name: 'رأس السنة الهجرية', greeting: 'سنة هجرية مباركة' },
      ramadan: { name: 'شهر رمضان', greeting: 'رمضان كريم' },
      eidAlFitr: { name: 'عيد الفطر', greeting: 'عيد فطر مبارك' },
      eidAlAdha: { name: 'عيد الأضحى', greeting: 'عيد أضحى مبارك' },
    },
    zeroStreak: '٠ يوم على التوالي',
    activeDays: 'أيام النشاط في آخر أسبوع: {{value}}',
    timeline: 'يومك',
    emptyTitle: 'لا تدوينات اليوم بعد',
    shufflePrompt: 'سؤال آخر',
  },
  en: {
    greetings: {
      morning: 'Good morning',
      afternoon: 'Good afternoon',
      evening: 'Good evening',
    },
    occasions: {
      newYear: { name: 'Hijri New Year', greeting: 'A blessed Hijri New Year' },
      ramadan: { name: 'Month of Ramadan', greeting: 'Ramadan Kareem' },
      eidAlFitr: { name: 'Eid al-Fitr', greeting: 'A blessed Eid al-Fitr' },
      eidAlAdha: { name: 'Eid al-Adha', greeting: 'A blessed Eid al-Adha' },
    },
    zeroStreak: '0-day streak',
    activeDays: 'Active on {{value}} of the last 7 days',
    timeline: 'Your day',
    emptyTitle: 'No entries yet today',
    shufflePrompt: 'Another prompt',
  },
};
