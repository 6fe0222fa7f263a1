export const mood = {
  ar: {
    label: 'المزاج',
    question: 'كيف حالك الآن؟',
    tagsQuestion: 'ما الذي شغل وقتك؟',
    savedAt: 'تم الحفظ، {{time}}',
    note: 'ملاحظة قصيرة (اختياري)',
    skip: 'تخطّي',
  },
  en: {
    label: 'Mood',
    question: 'How are you right now?',
    tagsQuestion: 'What have you been up to?',
    savedAt: 'Saved at {{time}}',
    note: 'A short note (optional)',
    skip: 'Skip',
  },
};
