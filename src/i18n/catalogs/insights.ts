export const insights = {
  ar: {
    periods: {
      week: '٧ أيام',
      month: '٣٠ يومًا',
      quarter: '٩٠ يومًا',
      year: 'سنة',
      allTime: 'كل الوقت',
    },
    shortPeriods: {
      week: '٧ أيام',
      month: '٣٠ يومًا',
      quarter: '٩٠ يومًا',
      year: 'سنة',
      allTime: 'الكل',
    },
    locked: '{{name}}، مع مكنون المميّز',
    unlock: 'تفعيل مكنون المميّز',
    emptyTitle: 'سجّل مزاجك بضع مرات ليظهر مساره',
    emptyMessage: 'تظهر الرسوم بعد {{minimum}} تسجيلات في هذه المدة.',
    logMood: 'تسجيل المزاج',
    trend: {
      title: 'مسار المزاج',
      average: 'المتوسط',
      resolutions: {
        '1': 'متوسط كل يوم',
        '7': 'متوسط كل أسبوع',
        '30': 'متوسط كل ٣٠ يومًا',
        '90': 'متوسط كل ٩٠ يومًا',
      },
      dateRange: '{{start}} – {{end}}',
      summary:
        'مسار المزاج، {{dates}}. المتوسط {{average}} من ٥، وأدنى قيمة {{lowest}}، وأعلى قيمة {{highest}}.',
    },
    distribution: {
      title: 'توزيع المزاج',
      bar_zero: '{{mood}}: ولا مرة',
      bar_one: '{{mood}}: مرة واحدة',
      bar_two: '{{mood}}: مرتان',
      bar_few: '{{mood}}: {{count}} مرات',
      bar_many: '{{mood}}: {{count}} مرة',
      bar_other: '{{mood}}: {{count}} مرة',
    },
    impact: {
      title: 'ما الذي يؤثر في مزاجك؟',
      disclaimer: 'ارتباط، وليس بالضرورة سببًا',
      upsell: 'الأنشطة التي ترافق أفضل أيامك، في نظرة واحدة.',
      counts: '{{taggedLogCount}} معه، {{untaggedLogCount}} بدونه',
      // The right-to-left mark puts the sign before the number on Android too.
      values: { positive: '\u200f+{{value}}', negative: '\u200f−{{value}}', neutral: '{{value}}' },
      spokenValues: {
        positive: 'المزاج أعلى بمقدار {{value}}',
        negative: 'المزاج أدنى بمقدار {{value}}',
        neutral: 'لا فرق في المزاج',
      },
      emptyTitle: 'لا مقارنات بعد',
      emptyMessage: 'يظهر الوسم هنا حين يرافق {{minimum}} تسجيلات في هذه المدة، ويغيب عن غيرها.',
    },
    longPeriods: {
      title: 'نظرة أبعد',
      upsell: 'مسار مزاجك على مدى سنة كاملة، أو منذ أول تسجيل.',
    },
    streaks: { current: 'السلسلة الحالية', longest: 'أطول سلسلة' },
  },
  en: {
    periods: {
      week: '7 days',
      month: '30 days',
      quarter: '90 days',
      year: '1 year',
      allTime: 'All time',
    },
    shortPeriods: { week: '7d', month: '30d', quarter: '90d', year: '1y', allTime: 'All' },
    locked: '{{name}}, with Premium',
    unlock: 'Unlock with Premium',
    emptyTitle: 'Log a few moods to see trends',
    emptyMessage: 'Charts appear once this period has {{minimum}} moods.',
    logMood: 'Log a mood',
    trend: {
      title: 'Mood trend',
      average: 'Average',
      resolutions: {
        '1': 'Day by day',
        '7': 'Week by week',
        '30': '30-day averages',
        '90': '90-day averages',
      },
      dateRange: '{{start}} – {{end}}',
      summary:
        'Mood trend, {{dates}}. Average {{average}} out of 5, lowest {{lowest}}, highest {{highest}}.',
    },
    distribution: {
      title: 'Mood distribution',
      bar_one: '{{mood}}: {{count}} time',
      bar_other: '{{mood}}: {{count}} times',
    },
    impact: {
      title: 'What affects your mood',
      disclaimer: 'Correlation, not cause',
      upsell: 'See which activities go with your better days.',
      counts: '{{taggedLogCount}} with, {{untaggedLogCount}} without',
      values: { positive: '+{{value}}', negative: '−{{value}}', neutral: '{{value}}' },
      spokenValues: {
        positive: 'mood is {{value}} higher',
        negative: 'mood is {{value}} lower',
        neutral: 'no difference in mood',
      },
      emptyTitle: 'Nothing to compare yet',
      emptyMessage:
        'A tag appears here once it’s on {{minimum}} moods in this period, but not on all of them.',
    },
    longPeriods: {
      title: 'See the longer view',
      upsell: 'Follow your mood over a whole year, or since your very first day.',
    },
    streaks: { current: 'Current streak', longest: 'Longest streak' },
  },
};
