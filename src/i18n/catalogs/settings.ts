export const settings = {
  ar: {
    lock: 'القفل',
    autoLock: 'القفل التلقائي',
    autoLockDescription: 'متى تُقفل اليوميات بعد مغادرة التطبيق؟',
    autoLockDelays: {
      '0': 'فورًا',
      '60': 'بعد دقيقة',
      '300': 'بعد ٥ دقائق',
    },
    languageAndCalendar: 'اللغة والتقويم',
    language: 'اللغة',
    primaryCalendar: 'التقويم الأساسي',
    primaryCalendarDescription: 'يظهر التاريخان معًا دائمًا. يتقدّم الأساسي، وبه تُرتَّب الشهور.',
    hijriOffset: 'تعديل التاريخ الهجري',
    hijriOffsetDescription:
      'إن اختلفت رؤية الهلال في بلدك عن تقويم أم القرى، فاختر ما يوافق تاريخ اليوم.',
    hijriOffsets: {
      '-2': 'إنقاص يومين',
      '-1': 'إنقاص يوم',
      '0': 'بلا تعديل',
      '1': 'زيادة يوم',
      '2': 'زيادة يومين',
    },
    writing: 'الكتابة',
    faithPrompts: 'عبارات إيمانية للامتنان',
    data: 'بياناتك',
    app: 'التطبيق',
  },
  en: {
    lock: 'Lock',
    autoLock: 'Auto-lock',
    autoLockDescription: 'How soon your journal locks after you leave the app.',
    autoLockDelays: {
      '0': 'Immediately',
      '60': 'After 1 minute',
      '300': 'After 5 minutes',
    },
    languageAndCalendar: 'Language and calendar',
    language: 'Language',
    primaryCalendar: 'Primary calendar',
    primaryCalendarDescription:
      'Both dates are always shown. The primary one comes first and sets the months.',
    hijriOffset: 'Hijri adjustment',
    hijriOffsetDescription:
      'If the moon sighting where you live differs from Umm al-Qura, choose the line that shows today’s date.',
    hijriOffsets: {
      '-2': '−2 days',
      '-1': '−1 day',
      '0': 'None',
      '1': '+1 day',
      '2': '+2 days',
    },
    writing: 'Writing',
    faithPrompts: 'Faith prompts for gratitude',
    data: 'Your data',
    app: 'App',
  },
};
