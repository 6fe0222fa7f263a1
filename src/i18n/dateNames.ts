import type { Language, MonthNameSet } from '@/domain/settings';

const ARABIC_GREGORIAN_MONTHS: Record<MonthNameSet, string[]> = {
  gulfEgypt: [
    'يناير',
    'فبراير',
    'مارس',
    'أبريل',
    'مايو',
    'يونيو',
    'يوليو',
    'أغسطس',
    'سبتمبر',
    'أكتوبر',
    'نوفمبر',
    'ديسمبر',
  ],
  levantIraq: [
    'كانون الثاني',
    'شباط',
    'آذار',
    'نيسان',
    'أيار',
    'حزيران',
    'تموز',
    'آب',
    'أيلول',
    'تشرين الأول',
    'تشرين الثاني',
    'كانون الأول',
  ],
  morocco: [
    'يناير',
    'فبراير',
    'مارس',
    'أبريل',
    'ماي',
    'يونيو',
    'يوليوز',
    'غشت',
    'شتنبر',
    'أكتوبر',
    'نونبر',
    'دجنبر',
  ],
  algeriaTunisia: [
    'جانفي',
    'فيفري',
    'مارس',
    'أفريل',
    'ماي',
    'جوان',
    'جويلية',
    'أوت',
    'سبتمبر',
    'أكتوبر',
    'نوفمبر',
    'ديسمبر',
  ],
};

const ar = {
  months: {
    hijri: [
      'محرم',
      'صفر',
      'ربيع الأول',
      'ربيع الآخر',
      'جمادى الأولى',
      'جمادى الآخرة',
      'رجب',
      'شعبان',
      'رمضان',
      'شوال',
      'ذو القعدة',
      'ذو الحجة',
    ],
  },
  weekdays: {
    long: ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت'],
    short: ['أحد', 'اثنين', 'ثلاثاء', 'أربعاء', 'خميس', 'جمعة', 'سبت'],
  },
  beforeNoon: 'ص',
  afterNoon: 'م',
  comma: '، ',
};

const en = {
  months: {
    hijri: [
      'Muharram',
      'Safar',
      'Rabi’ I',
      'Rabi’ II',
      'Jumada I',
      'Jumada II',
      'Rajab',
      'Sha’ban',
      'Ramadan',
      'Shawwal',
      'Dhu al-Qa’dah',
      'Dhu al-Hijjah',
    ],
    gregorian: [
      'January',
      'February',
      'March',
      'April',
      'May',
      'June',
      'July',
      'August',
      'September',
      'October',
      'November',
      'December',
    ],
  },
  weekdays: {
    long: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    short: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  },
  beforeNoon: 'AM',
  afterNoon: 'PM',
  comma: ', ',
};

export function getDateNames(language: Language, monthNameSet: MonthNameSet): typeof en {
  if (language === 'en') return en;
  return { ...ar, months: { ...ar.months, gregorian: ARABIC_GREGORIAN_MONTHS[monthNameSet] } };
}

/** January, July and August, which together tell every set from the others. */
const SAMPLE_MONTH_INDEXES = [0, 6, 7];

export function listSampleMonthNames(monthNameSet: MonthNameSet): string[] {
  return ARABIC_GREGORIAN_MONTHS[monthNameSet].filter((_name, index) =>
    SAMPLE_MONTH_INDEXES.includes(index),
  );
}
