export const about = {
  ar: {
    title: 'عن مكنون',
    version: 'الإصدار {{version}}',
    // A period would read as the Arabic-Indic zero.
    versionSeparator: '٫',
    privacyTitle: 'وعدنا لك',
    privacyFeatures: {
      offline: {
        title: 'يومياتك تبقى على جهازك',
        description:
          'لا حساب ولا خادم، والنسخ الاحتياطية في مكان من اختيارك. لا يصلنا شيء مما في يومياتك.',
      },
      encrypted: {
        title: 'مقفلة ومشفّرة',
        description:
          'التدوينات والتسجيلات والصور والمسودات كلها مشفّرة، ولا يُفتح التطبيق إلا برمزك أو ببصمتك.',
      },
      noTracking: {
        title: 'لا إعلانات ولا تتبّع',
        description: 'لا نجمع عنك أي بيانات. أما الشراء فيتولاه متجر التطبيقات وحده.',
      },
      exportable: {
        title: 'كلماتك ملكك',
        description: 'التصدير مجاني ومتاح دائمًا. الملف المصدَّر غير مشفّر، فيحسن حفظه في مكان آمن.',
      },
      noRecovery: {
        title: 'لا نسخة لدينا',
        description:
          'إن ضاع الجهاز أو تعذّر فتح القفل، فلا تعود يومياتك إلا من نسخة احتياطية مع مفتاحها، أو من ملف مصدَّر.',
      },
    },
    licenses: 'التراخيص',
    categories: {
      fonts: 'الخطوط',
      icons: 'الأيقونات',
      encryption: 'التشفير',
      nativeLibraries: 'مكوّنات التشغيل',
    },
    packages: 'المكتبات البرمجية',
    licenseIntroduction: 'شكرًا لمن أتاحوا هذه الأعمال للجميع. نصوص التراخيص بلغتها الأصلية.',
  },
  en: {
    title: 'About Maknun',
    version: 'Version {{version}}',
    versionSeparator: '.',
    privacyTitle: 'Our promise to you',
    privacyFeatures: {
      offline: {
        title: 'Your journal stays on your phone',
        description:
          'No account and no server, and backups go only where you choose. Nothing you write ever reaches us.',
      },
      encrypted: {
        title: 'Locked and encrypted',
        description:
          'Entries, mood logs, photos and drafts are encrypted. Only your passcode, face or fingerprint opens the app.',
      },
      noTracking: {
        title: 'No ads, no tracking',
        description: 'We collect nothing about you. A purchase is handled by your app store alone.',
      },
      exportable: {
        title: 'Your words are yours',
        description:
          'Export everything at any time, for free. An exported file isn’t encrypted, so keep it somewhere safe.',
      },
      noRecovery: {
        title: 'We have no spare copy',
        description:
          'If you lose your phone or can’t unlock the app, only your own backup and its recovery key, or an export, can bring your journal back.',
      },
    },
    licenses: 'Licences',
    categories: {
      fonts: 'Fonts',
      icons: 'Icons',
      encryption: 'Encryption',
      nativeLibraries: 'Runtime components',
    },
    packages: 'Software libraries',
    licenseIntroduction: 'With thanks to the people who share this work freely.',
  },
};
