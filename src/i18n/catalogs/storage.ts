export const storage = {
  ar: {
    migrating: 'جارٍ تحديث البيانات…',
    other: {
      title: 'تعذّر فتح يومياتك',
      message:
        'تعذّر الوصول إلى الملف، ولم يتغير شيء في يومياتك. قد يفيد إخلاء بعض المساحة أو إعادة تشغيل الجهاز.',
    },
    secureStorage: {
      title: 'تعذّر فتح يومياتك',
      message:
        'لم يستجب التخزين الآمن في الجهاز، ولم يتغير شيء في يومياتك. إن تكرر ذلك فقد تفيد إعادة تشغيل الجهاز.',
    },
    missingKey: {
      title: 'مفتاح اليوميات مفقود',
      message:
        'اليوميات موجودة على الجهاز، لكن مفتاح تشفيرها لم يعد في التخزين الآمن، ولا تُقرأ من دونه. لم نغيّر فيها شيئًا.',
    },
    corrupt: {
      title: 'ملف اليوميات تالف',
      message:
        'تعذّرت قراءة الملف، وتركناه كما هو. إن كانت لديك نسخة احتياطية أو ملف مصدَّر فيمكن استعادة يومياتك بعد البدء من جديد.',
    },
    damagedSettings: {
      title: 'الإعدادات تالفة',
      message:
        'يمكن فتح يومياتك برمز الدخول، بلا تذكير ولا نسخ احتياطي. ولإصلاحها يلزم تصديرها بصيغة JSON، ثم البدء من جديد واستيراد الملف.',
      resetMessage: 'ما زال ممكنًا فتح البيانات وتصديرها قبل مسحها.',
    },
    openWithDefaults: 'فتح بالإعدادات الافتراضية',
    diskFull: {
      title: 'مساحة الجهاز ممتلئة',
      message: 'يومياتك سليمة، لكن فتحها يحتاج إلى إخلاء بعض المساحة.',
    },
    newerVersion: {
      title: 'يلزم تحديث مكنون',
      message: 'حُفظت يومياتك بإصدار أحدث من التطبيق. ستجدها كما تركتها بعد التحديث.',
    },
    resetFailed: {
      title: 'لم يكتمل المسح',
      message: 'تعذّر حذف ملف اليوميات، وما بقي منه مشفّر ومقفل.',
    },
    disguised: {
      other: 'تعذّر الفتح. قد يفيد إخلاء بعض المساحة أو إعادة تشغيل الجهاز.',
      secureStorage: 'تعذّر الفتح. قد تفيد إعادة تشغيل الجهاز.',
      missingKey: 'تعذّرت قراءة البيانات لأن مفتاحها مفقود.',
      corrupt: 'تعذّرت قراءة البيانات لأن ملفها تالف.',
      damagedSettings: 'الإعدادات تالفة. يمكن فتح البيانات وتصديرها، ثم البدء من جديد.',
      diskFull: 'مساحة الجهاز ممتلئة، ويلزم إخلاء بعضها.',
      newerVersion: 'يلزم تحديث التطبيق.',
      resetFailed: 'لم يكتمل المسح.',
      resetMessage: 'إن لم تنجح إعادة المحاولة فيمكنك مسح البيانات والبدء من جديد.',
    },
    resetMessage:
      'إن لم تنجح إعادة المحاولة فيمكنك مسح اليوميات والبدء من جديد، ثم استعادة نسخة احتياطية إن وُجدت.',
    crash: {
      title: 'حدث خطأ غير متوقع',
      message: 'يومياتك سليمة، وما كان قيد الكتابة حُفظ مسودةً.',
    },
  },
  en: {
    migrating: 'Updating your data…',
    other: {
      title: 'Your journal didn’t open',
      message:
        'Its file couldn’t be reached. Nothing has changed. Free some space or restart your phone, then try again.',
    },
    secureStorage: {
      title: 'Your journal didn’t open',
      message:
        'The phone’s secure storage didn’t respond. Nothing has changed. If this happens again, restart your phone.',
    },
    missingKey: {
      title: 'The journal’s key is missing',
      message:
        'Your journal is on this phone, but its encryption key is no longer in secure storage and it can’t be read without it. Nothing has been changed.',
    },
    corrupt: {
      title: 'The journal’s file is damaged',
      message:
        'The file can’t be read and has been left as it is. If you have a backup or an export, you can restore it after starting over.',
    },
    damagedSettings: {
      title: 'Your settings are damaged',
      message:
        'Your passcode still opens your journal, without reminders or backups. To repair it, export it as JSON, start over and import that file.',
      resetMessage: 'You can still open your data and export it before you erase it.',
    },
    openWithDefaults: 'Open with default settings',
    diskFull: {
      title: 'Your phone is full',
      message: 'Your journal is safe. Free some space to open it.',
    },
    newerVersion: {
      title: 'Maknun needs an update',
      message:
        'Your journal was saved by a newer version of the app. It will be just as you left it after you update.',
    },
    resetFailed: {
      title: 'Erasing didn’t finish',
      message: 'The journal’s file couldn’t be deleted. Whatever remains is encrypted and locked.',
    },
    disguised: {
      other: 'The app didn’t open. Free some space or restart your phone.',
      secureStorage: 'The app didn’t open. If this happens again, restart your phone.',
      missingKey: 'The app’s data can’t be read because its key is missing.',
      corrupt: 'The app’s data can’t be read because its file is damaged.',
      damagedSettings:
        'The app’s settings are damaged. Open it, export your data, then start over.',
      diskFull: 'Your phone is full. Free some space.',
      newerVersion: 'The app needs an update.',
      resetFailed: 'Erasing didn’t finish.',
      resetMessage: 'If trying again doesn’t help, you can erase the data and start over.',
    },
    resetMessage:
      'If trying again doesn’t help, you can erase the journal and start over, then restore a backup if you have one.',
    crash: {
      title: 'Something went wrong',
      message: 'Your journal is safe, and anything you were writing is kept as a draft.',
    },
  },
};
