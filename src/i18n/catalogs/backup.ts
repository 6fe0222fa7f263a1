import { restoring } from './restoring';

export const backup = {
  ar: {
    title: 'النسخ الاحتياطي',
    setUp: 'إعداد النسخ الاحتياطي',
    notNow: 'ليس الآن',
    backUpNow: 'نسخ الآن',
    chooseDirectory: 'اختيار مكان الحفظ',
    pickError: 'تعذّر استخدام هذا المجلد. يُرجى اختيار مجلد آخر.',
    automatic: 'نسخة تلقائية كل يوم',
    directory: 'مكان الحفظ',
    locationNote:
      'تُحفظ آخر ثلاث نسخ، ولا تُفتح إلا بمفتاح الاستعادة. المجلد الذي على الجهاز يبقى بعد المسح وبعد حذف التطبيق، لكنه يضيع بضياع الجهاز، فيلزم أن تكون نسخة خارجه.',
    sendCopy: 'إرسال نسخة خارج الجهاز',
    preparingCopy: 'جارٍ تجهيز النسخة',
    copyErrors: {
      diskFull: 'تعذّر تجهيز النسخة لأن مساحة الجهاز ممتلئة. يلزم إخلاء بعض المساحة.',
      corrupt: 'تعذّر تجهيز النسخة لأن جزءًا من يومياتك تالف. التصدير من الإعدادات يحفظ الباقي.',
      other: 'تعذّر تجهيز النسخة. يُرجى المحاولة مرة أخرى.',
    },
    time: { today: 'اليوم {{time}}', earlier: 'في {{date}}، {{time}}' },
    lastBackup: 'آخر نسخة {{time}}، وتم التحقق منها',
    lastBackupShort: 'آخر نسخة {{time}}',
    status: {
      checking: { title: 'جارٍ البحث عن نسخك' },
      verified: { title: 'يومياتك محفوظة' },
      needsKey: {
        title: 'كي لا تضيع يومياتك',
        message: 'نسخة مشفّرة تعيد كل شيء بعد تغيير الجهاز أو نسيان رمز الدخول.',
      },
      needsDirectory: {
        title: 'بقيت خطوة واحدة',
        message: 'يلزم اختيار مجلد تُحفظ فيه النسخ، والأفضل أن يكون خارج ذاكرة الجهاز.',
      },
      running: { title: 'جارٍ النسخ', message: 'يمكنك متابعة الكتابة في أثناء ذلك.' },
      noBackup: {
        title: 'لا توجد نسخة احتياطية',
        message: 'ليس في مكان الحفظ نسخة يفتحها مفتاحك. يكفي الضغط على «نسخ الآن».',
      },
      paused: {
        title: 'النسخ التلقائي متوقف',
        message: 'ما كُتب بعد آخر نسخة موجود على هذا الجهاز وحده.',
      },
      directoryUnavailable: {
        title: 'تعذّر الوصول إلى مجلد النسخ',
        message: 'ربما حُذف أو سُحب الإذن. يعود النسخ بعد اختيار مكان الحفظ من جديد.',
      },
      diskFull: {
        title: 'لا مساحة لنسخة جديدة',
        message: 'يلزم إخلاء بعض المساحة على الجهاز أو في مكان الحفظ، ثم النسخ من جديد.',
      },
      corrupt: {
        title: 'تعذّر نسخ يومياتك',
        message: 'جزء منها تالف، ونسخك السابقة باقية. التصدير من الإعدادات يحفظ ما يمكن قراءته.',
      },
      other: {
        title: 'لم يكتمل النسخ الاحتياطي',
        message: 'يُرجى النسخ من جديد مع إبقاء التطبيق مفتوحًا، أو اختيار مكان حفظ آخر.',
      },
    },
    benefits: {
      encrypted: { title: 'لا تُفتح إلا بمفتاحك', description: 'ملف واحد مشفّر فيه يومياتك كلها' },
      automatic: { title: 'تلقائية كل يوم', description: 'عند فتح التطبيق، إن جدّ جديد' },
      offline: { title: 'في مجلد من اختيارك', description: 'بلا حساب، ولا يصلنا منها شيء' },
    },
    offer: {
      title: 'يومياتك على هذا الجهاز وحده',
      description: 'نسخة مشفّرة تحفظها إن ضاع الجهاز أو نُسي الرمز.',
    },
    directoryOffer: {
      title: 'بقي اختيار مكان الحفظ',
      description: 'مفتاحك جاهز، ويبدأ النسخ بعد اختيار مجلد.',
    },
    counts: {
      none: 'فيها الوسوم والتفضيلات',
      entryCount_zero: 'لا تدوينات',
      entryCount_one: 'تدوينة واحدة',
      entryCount_two: 'تدوينتان',
      entryCount_few: '{{count}} تدوينات',
      entryCount_many: '{{count}} تدوينة',
      entryCount_other: '{{count}} تدوينة',
      moodLogCount_zero: 'لا تسجيلات',
      moodLogCount_one: 'تسجيل واحد',
      moodLogCount_two: 'تسجيلان',
      moodLogCount_few: '{{count}} تسجيلات',
      moodLogCount_many: '{{count}} تسجيلًا',
      moodLogCount_other: '{{count}} تسجيل',
      gratitudeNoteCount_zero: 'لا أيام امتنان',
      gratitudeNoteCount_one: 'يوم امتنان واحد',
      gratitudeNoteCount_two: 'يوما امتنان',
      gratitudeNoteCount_few: '{{count}} أيام امتنان',
      gratitudeNoteCount_many: '{{count}} يوم امتنان',
      gratitudeNoteCount_other: '{{count}} يوم امتنان',
      photoCount_zero: 'لا صور',
      photoCount_one: 'صورة واحدة',
      photoCount_two: 'صورتان',
      photoCount_few: '{{count}} صور',
      photoCount_many: '{{count}} صورة',
      photoCount_other: '{{count}} صورة',
    },
    key: {
      title: 'مفتاح الاستعادة',
      newTitle: 'مفتاحك الجديد',
      purpose: 'به وحده تُفتح نسختك على جهاز جديد، أو بعد نسيان رمز الدخول.',
      group: 'المجموعة {{number}}',
      paper: { title: 'على ورقة، في مكان آمن', description: 'أو في مدير كلمات المرور' },
      noCopy: { title: 'لا نسخة منه لدينا', description: 'إن ضاع مع الجهاز فلن تُفتح النسخ' },
      saved: 'حفظته، متابعة',
      print: 'طباعة',
      printWarning: {
        title: 'القفل لا يخفي شاشة الطباعة',
        message:
          'يبقى مفتاحك ظاهرًا فيها ما دامت مفتوحة. يلزم إتمام الطباعة أو إغلاق الشاشة قبل ترك الجهاز.',
      },
      printError: 'تعذّرت الطباعة. يمكن كتابة المفتاح على ورقة.',
      page: {
        purpose: 'يفتح هذا المفتاح نسخك الاحتياطية من تطبيق مكنون. لا نسخة منه لدى أحد غيرك.',
        instructions:
          'للاستعادة: «استعادة من نسخة» في أول شاشة من التطبيق، ثم اختيار ملف النسخة، ثم كتابة الأرقام بترتيب المجموعات.',
      },
      check: {
        title: 'للتأكد من حفظه',
        message: 'المطلوب أول مجموعة وآخر مجموعة من المفتاح، كما حفظته.',
        mismatch: 'لا تطابق المفتاح',
        confirm: 'تأكيد',
        showKey: 'عرض المفتاح من جديد',
      },
      missingDigits_zero: 'لا ينقص أي رقم',
      missingDigits_one: 'ينقص رقم واحد',
      missingDigits_two: 'ينقص رقمان',
      missingDigits_few: 'تنقص {{count}} أرقام',
      missingDigits_many: 'ينقص {{count}} رقمًا',
      missingDigits_other: 'ينقص {{count}} رقم',
      extraDigits: 'الأرقام أكثر من ثلاثين',
      replace: {
        action: 'تغيير المفتاح',
        title: 'تغيير مفتاح الاستعادة؟',
        message:
          'تُفتح النسخ القادمة بالمفتاح الجديد. أما النسخ السابقة، وما أُرسل منها، فتظل تُفتح بالمفتاح القديم وحده.',
        confirm: 'إنشاء مفتاح جديد',
      },
    },
    reset: {
      exists: {
        title: 'نسختك الاحتياطية باقية',
        description:
          'آخر نسخة {{time}}، وما أُضيف بعدها سيضيع. تُستعاد النسخة بعد المسح بمفتاح الاستعادة، فيلزم أن يكون معك: لن يُعرض مرة أخرى.',
      },
      none: {
        title: 'لم نجد نسخة احتياطية',
        description: 'إن كانت لديك نسخة في مكان آخر فلا يمسّها المسح، وتُستعاد بمفتاحها.',
      },
      unconfirmed: {
        title: 'لم نتأكد من وجود نسخة احتياطية',
        description: 'يحسن التأكد من وجود ملفها ومفتاحها أولًا. المسح لا يمسّ أي نسخة.',
      },
    },
    restore: restoring.ar,
  },
  en: {
    title: 'Backup',
    setUp: 'Set up backups',
    notNow: 'Not now',
    backUpNow: 'Back up now',
    chooseDirectory: 'Choose a folder',
    pickError: 'That folder can’t be used. Please choose another.',
    automatic: 'Back up every day',
    directory: 'Folder',
    locationNote:
      'The three newest backups are kept, and only your recovery key opens them. A folder on this phone survives a reset and an uninstall, but not the loss of the phone, so keep a copy somewhere else.',
    sendCopy: 'Send a copy off this phone',
    preparingCopy: 'Preparing the copy',
    copyErrors: {
      diskFull: 'The copy wasn’t made because your phone is full. Free some space and try again.',
      corrupt:
        'The copy wasn’t made because part of your journal is damaged. Export it from Settings to keep the rest.',
      other: 'The copy wasn’t made. Please try again.',
    },
    time: { today: 'today at {{time}}', earlier: 'on {{date}} at {{time}}' },
    lastBackup: 'Last backup {{time}}, verified',
    lastBackupShort: 'Last backup {{time}}',
    status: {
      checking: { title: 'Looking for your backups' },
      verified: { title: 'Your journal is backed up' },
      needsKey: {
        title: 'Never lose your journal',
        message:
          'An encrypted backup brings it all back after a new phone or a forgotten passcode.',
      },
      needsDirectory: {
        title: 'One step left',
        message: 'Choose a folder for your backups. One outside the phone’s own storage is safest.',
      },
      running: { title: 'Backing up', message: 'You can keep writing meanwhile.' },
      noBackup: {
        title: 'No backup',
        message: 'The folder has no backup that your key opens. Tap “Back up now” to make one.',
      },
      paused: {
        title: 'Daily backups are off',
        message: 'Anything newer than the last backup is only on this phone.',
      },
      directoryUnavailable: {
        title: 'Can’t reach the backup folder',
        message: 'It may have been deleted, or access was removed. Choose the folder again.',
      },
      diskFull: {
        title: 'No room for a new backup',
        message: 'Free some space on your phone or in the backup folder, then back up again.',
      },
      corrupt: {
        title: 'Your journal can’t be backed up',
        message:
          'Part of it is damaged. Earlier backups are kept, and an export from Settings saves what can be read.',
      },
      other: {
        title: 'The backup didn’t finish',
        message: 'Back up again and keep the app open, or choose another folder.',
      },
    },
    benefits: {
      encrypted: {
        title: 'Only your key opens it',
        description: 'One encrypted file with your whole journal',
      },
      automatic: {
        title: 'Automatic, every day',
        description: 'When you open the app and something is new',
      },
      offline: {
        title: 'In a folder you choose',
        description: 'No account, and nothing ever reaches us',
      },
    },
    offer: {
      title: 'Your journal is only on this phone',
      description: 'An encrypted backup saves it if the phone or the passcode is lost.',
    },
    directoryOffer: {
      title: 'Your backups need a folder',
      description: 'Your key is ready. They start once you choose one.',
    },
    counts: {
      none: 'It holds your tags and preferences',
      entryCount_one: '{{count}} entry',
      entryCount_other: '{{count}} entries',
      moodLogCount_one: '{{count}} mood log',
      moodLogCount_other: '{{count}} mood logs',
      gratitudeNoteCount_one: '{{count}} gratitude note',
      gratitudeNoteCount_other: '{{count}} gratitude notes',
      photoCount_one: '{{count}} photo',
      photoCount_other: '{{count}} photos',
    },
    key: {
      title: 'Recovery key',
      newTitle: 'Your new recovery key',
      purpose: 'It alone opens your backup on a new phone, or after a forgotten passcode.',
      group: 'Group {{number}}',
      paper: { title: 'On paper, somewhere safe', description: 'Or in your password manager' },
      noCopy: {
        title: 'We have no copy of it',
        description: 'If it’s lost with the phone, no backup opens',
      },
      saved: 'I’ve saved it',
      print: 'Print',
      printWarning: {
        title: 'The lock can’t hide the print screen',
        message:
          'It shows your key for as long as it’s open. Print or close it before you put your phone down.',
      },
      printError: 'That didn’t print. You can write the key down instead.',
      page: {
        purpose: 'This key opens your Maknun backups. Nobody else has a copy of it.',
        instructions:
          'To restore: tap “Restore from a backup” on the app’s first screen, choose the backup file, and type the digits in the order of their groups.',
      },
      check: {
        title: 'Check your copy',
        message: 'Type the first and the last group of the key, from where you saved it.',
        mismatch: 'Doesn’t match the key',
        confirm: 'Confirm',
        showKey: 'Show the key again',
      },
      missingDigits_one: '{{count}} digit is missing',
      missingDigits_other: '{{count}} digits are missing',
      extraDigits: 'That’s more than 30 digits',
      replace: {
        action: 'Replace the key',
        title: 'Replace your recovery key?',
        message:
          'New backups will open with the new key. Earlier backups, and copies you sent, still open only with the old one.',
        confirm: 'Create a new key',
      },
    },
    reset: {
      exists: {
        title: 'Your backup will be kept',
        description:
          'Last backup {{time}}. Anything newer will be lost. You can restore the backup next with your recovery key. Make sure you have the key: it won’t be shown again.',
      },
      none: {
        title: 'No backup was found',
        description: 'A backup that you keep elsewhere isn’t touched, and its key restores it.',
      },
      unconfirmed: {
        title: 'No backup could be confirmed',
        description:
          'Check first that you have its file and its key. Erasing never touches a backup.',
      },
    },
    restore: restoring.en,
  },
};
