export const widgets = {
  ar: {
    title: 'أدوات الشاشة',
    description:
      'التاريخ وأيامك المتتالية ومزاج اليوم، دون فتح التطبيق. تظهر بلا رمز الدخول، وليس فيها نص من يومياتك.',
    guides: {
      iosHomeScreen: {
        title: 'الشاشة الرئيسية',
        steps: 'ضغطة مطوّلة على مكان فارغ، ثم «تحرير»، ثم «إضافة أداة»، ثم «مكنون».',
      },
      iosLockScreen: {
        title: 'شاشة القفل، بلا مزاج',
        steps: 'ضغطة مطوّلة على شاشة القفل، ثم «تخصيص»، ثم «إضافة أدوات»، ثم «مكنون».',
      },
      androidHomeScreen: {
        title: 'الشاشة الرئيسية',
        steps: 'ضغطة مطوّلة على مكان فارغ، ثم «الأدوات» أو «التطبيقات المصغّرة»، ثم «مكنون».',
      },
    },
    moodLabel: 'مزاج اليوم: {{mood}}',
    expiredMessage: 'يظهر تاريخ اليوم بعد فتح التطبيق',
  },
  en: {
    title: 'Widgets',
    description:
      'The date, your streak and today’s mood, without opening the app. They show without your passcode, and never show what you wrote.',
    guides: {
      iosHomeScreen: {
        title: 'Home Screen',
        steps: 'Touch and hold an empty area, tap Edit, then Add Widget, and choose Maknun.',
      },
      iosLockScreen: {
        title: 'Lock Screen, without your mood',
        steps:
          'Touch and hold the Lock Screen, tap Customize, then Add Widgets, and choose Maknun.',
      },
      androidHomeScreen: {
        title: 'Home screen',
        steps: 'Touch and hold an empty area, tap Widgets, and choose Maknun.',
      },
    },
    moodLabel: 'Today’s mood: {{mood}}',
    expiredMessage: 'Open the app to see today’s date',
  },
};
