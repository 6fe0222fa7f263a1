export const mood = {
  ar: {
    label: 'المزاج',
    questions: {
      now: 'كيف حالك الآن؟',
      yesterday: 'كيف كان يومك أمس؟',
      pastDay: 'كيف كان هذا اليوم؟',
    },
    aboutYesterday: 'عن أمس',
    status: {
      saved: 'تم الحفظ',
      savedAsEntry: 'تم الحفظ في تدوينة',
      saving: 'جارٍ الحفظ',
      failed: 'لم يُحفظ آخر تغيير',
    },
    futureMoment: 'لا يمكن تسجيل المزاج بوقت لم يأتِ بعد.',
    note: 'ملاحظة قصيرة (اختياري)',
    longNote: 'تجاوزت الملاحظة {{limit}} حرفًا، فتُحفظ في تدوينة.',
    continueAsEntry: 'متابعة في تدوينة',
    savedAsEntryToast: 'طالت الملاحظة، فحُفظت في تدوينة',
  },
  en: {
    label: 'Mood',
    questions: {
      now: 'How are you right now?',
      yesterday: 'How was yesterday?',
      pastDay: 'How was this day?',
    },
    aboutYesterday: 'About yesterday',
    status: {
      saved: 'Saved',
      savedAsEntry: 'Saved as an entry',
      saving: 'Saving',
      failed: 'Last change not saved',
    },
    futureMoment: 'A mood can’t be dated in the future.',
    note: 'A short note (optional)',
    longNote: 'Past {{limit}} characters, a note becomes an entry.',
    continueAsEntry: 'Continue as an entry',
    savedAsEntryToast: 'Your note grew long, so it is now an entry',
  },
};
