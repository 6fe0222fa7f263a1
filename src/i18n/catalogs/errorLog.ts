export const errorLog = {
  ar: {
    title: 'آخر الأخطاء',
    introduction:
      'تفاصيل تقنية تساعد على إصلاح الأعطال. ليس فيها شيء من يومياتك، ولا تغادر الجهاز إلا بمشاركتها.',
    empty: 'لم يحدث أي خطأ',
    share: 'مشاركة القائمة',
    shareError: 'تعذّرت المشاركة. يمكن إعادة المحاولة.',
  },
  en: {
    title: 'Recent errors',
    introduction:
      'Technical details that help to fix a fault. They hold nothing from your journal, and leave this phone only if you share them.',
    empty: 'Nothing has gone wrong',
    share: 'Share this list',
    shareError: 'That couldn’t be shared. Please try again.',
  },
};
