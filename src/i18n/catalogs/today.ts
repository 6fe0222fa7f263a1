export const today = {
  ar: {
    greetings: {
      morning: 'صباح الخير',
      afternoon: 'طاب يومك',
      evening: 'مساء الخير',
    },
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
    activeDays: 'Active on {{value}} of the last 7 days',
    timeline: 'Your day',
    emptyTitle: 'No entries yet today',
    shufflePrompt: 'Another prompt',
  },
};
