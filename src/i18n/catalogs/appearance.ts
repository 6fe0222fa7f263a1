export const appearance = {
  ar: {
    title: 'المظهر',
    theme: 'السمة',
    themes: { oasis: 'واحة', dune: 'كثبان', night: 'ليل', rose: 'ورد', sea: 'بحر' },
    premiumOption: '{{name}}، ضمن مكنون المميّز',
    colorScheme: 'الوضع',
    colorSchemes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
    previewing: 'معاينة سمة {{name}}',
    applyTheme: 'استخدام هذه السمة',
    unlock: 'متاح في مكنون المميّز',
    icon: 'أيقونة التطبيق',
    icons: {
      default: 'الأيقونة الأصلية',
      night: 'أيقونة ليل',
      dune: 'أيقونة كثبان',
      rose: 'أيقونة ورد',
      disguise: 'أيقونة التمويه',
    },
    disguiseDescription: 'تبدو كأداة عادية لتحويل الوحدات',
    disguiseEffects:
      'مع التمويه تظهر شاشة القفل بلا اسم أو شعار، ويختفي المزاج من أدوات الشاشة الرئيسية.',
    disguiseName: 'محوّل الوحدات',
    platformNotes: {
      ios: 'يعرض النظام تنبيهًا عند تغيير الأيقونة، ويبقى اسم التطبيق «مكنون» حتى مع أيقونة التمويه.',
      android:
        'قد يُغلق التطبيق عند تغيير الأيقونة، وقد تلزم إعادتها إلى الشاشة الرئيسية. مع أيقونة التمويه يصبح الاسم «محوّل الوحدات»، ويبقى «مكنون» في إعدادات النظام والإشعارات.',
    },
    applyIcon: 'استخدام هذه الأيقونة',
    iconError: 'تعذّر تغيير الأيقونة. يُرجى إغلاق التطبيق وفتحه ثم المحاولة مرة أخرى.',
    iconsUnsupported: 'لا يسمح هذا الجهاز بتغيير أيقونة التطبيق.',
  },
  en: {
    title: 'Appearance',
    theme: 'Theme',
    themes: { oasis: 'Oasis', dune: 'Dunes', night: 'Night', rose: 'Rose', sea: 'Sea' },
    premiumOption: '{{name}}, with Premium',
    colorScheme: 'Light or dark',
    colorSchemes: { system: 'System', light: 'Light', dark: 'Dark' },
    previewing: 'Previewing {{name}}',
    applyTheme: 'Use this theme',
    unlock: 'Unlock with Premium',
    icon: 'App icon',
    icons: {
      default: 'Original icon',
      night: 'Night icon',
      dune: 'Dunes icon',
      rose: 'Rose icon',
      disguise: 'Disguise icon',
    },
    disguiseDescription: 'Looks like an ordinary unit converter',
    disguiseEffects:
      'While it’s on, the lock screen has no name or logo, and widgets show no mood.',
    disguiseName: 'Unit Converter',
    platformNotes: {
      ios: 'iOS shows an alert when the icon changes. The app keeps the name Maknun, even with the disguise icon.',
      android:
        'Android may close the app when the icon changes, and you may need to add it to your home screen again. With the disguise icon it’s named Unit Converter; system settings and notifications still say Maknun.',
    },
    applyIcon: 'Use this icon',
    iconError: 'The icon didn’t change. Close the app, open it and try again.',
    iconsUnsupported: 'This phone doesn’t allow changing the app icon.',
  },
};
