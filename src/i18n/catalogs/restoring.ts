export const restoring = {
  ar: {
    title: 'استعادة من نسخة',
    start: {
      title: 'لتعود يومياتك',
      message: 'يلزم لذلك شيئان، ويتم كل شيء على جهازك.',
      file: { title: 'ملف النسخة', description: 'اسمه يبدأ بتاريخه الميلادي وينتهي بـ bin' },
      key: { title: 'مفتاح الاستعادة', description: 'ثلاثون رقمًا، ظهرت عند إعداد النسخ' },
    },
    chooseFile: 'اختيار ملف النسخة',
    chooseAnother: 'اختيار ملف آخر',
    useLatest: 'استعادة آخر نسخة',
    keyMessage: 'ثلاثون رقمًا بترتيب المجموعات، كتابةً أو لصقًا.',
    open: 'فتح النسخة',
    wrongKey:
      'هذا المفتاح لا يفتح الملف. إن كانت الأرقام صحيحة فقد يكون للملف مفتاح أقدم، أو يكون تالفًا أو من تطبيق آخر.',
    opened: 'النسخة سليمة',
    madeAt: 'حُفظت {{time}}',
    planning: 'جارٍ مقارنة النسخة بيومياتك',
    merging: 'جارٍ الاستعادة',
    progressMessage: 'لا يتغير شيء حتى تكتمل الاستعادة.',
    mergeNote: 'تُدمج النسخة مع يومياتك الحالية، ولا يضيع نص منها.',
    nothingNew: 'ليس في هذه النسخة ما هو أحدث من يومياتك.',
    confirm: 'استعادة',
    errors: {
      empty: {
        title: 'الملف فارغ',
        message: 'ربما لم يكتمل تنزيله. يمكن تنزيله من جديد، أو اختيار نسخة أقدم.',
      },
      otherFile: {
        title: 'هذا ليس ملف نسخة احتياطية',
        message:
          'اسم ملف النسخة ينتهي بـ bin. أما الملفات المصدَّرة وملفات التطبيقات الأخرى فتُفتح من «الاستيراد» في الإعدادات.',
      },
      truncated: {
        title: 'الملف غير مكتمل',
        message:
          'انقطع نسخه أو تنزيله، أو هو من تطبيق آخر. يمكن تنزيله من جديد، أو اختيار نسخة أقدم.',
      },
      damaged: {
        title: 'النسخة تالفة',
        message: 'المفتاح صحيح، لكن جزءًا من الملف ناقص أو تغيّر. يمكن اختيار نسخة أقدم.',
      },
      newerVersion: {
        title: 'النسخة من إصدار أحدث',
        message: 'يلزم تحديث مكنون، ثم اختيار الملف من جديد.',
      },
      diskFull: {
        title: 'مساحة الجهاز ممتلئة',
        message: 'تحتاج الاستعادة إلى نحو ثلاثة أضعاف حجم الملف. يلزم إخلاء بعض المساحة.',
      },
      unreadable: {
        title: 'تعذّرت قراءة الملف',
        message: 'إن كان في خدمة سحابية فيلزم تنزيله أولًا، ثم اختياره من جديد.',
      },
    },
  },
  en: {
    title: 'Restore from a backup',
    start: {
      title: 'Bring your journal back',
      message: 'You need two things, and it all happens on your phone.',
      file: {
        title: 'The backup file',
        description: 'Its name starts with a date and ends in .bin',
      },
      key: { title: 'Your recovery key', description: 'The 30 digits you saved during setup' },
    },
    chooseFile: 'Choose the backup file',
    chooseAnother: 'Choose another file',
    useLatest: 'Restore the last backup',
    keyMessage: 'Type or paste the 30 digits, in the order of their groups.',
    open: 'Open the backup',
    wrongKey:
      'This key doesn’t open the file. If the digits are right, the file may have an earlier key, be damaged, or come from another app.',
    opened: 'Your backup is intact',
    madeAt: 'Made {{time}}',
    planning: 'Comparing it with your journal',
    merging: 'Restoring',
    progressMessage: 'Nothing changes until the restore is complete.',
    mergeNote: 'The backup is merged into your journal, and none of your text is lost.',
    nothingNew: 'This backup has nothing newer than your journal.',
    confirm: 'Restore',
    errors: {
      empty: {
        title: 'This file is empty',
        message:
          'It may not have finished downloading. Download it again, or choose an earlier backup.',
      },
      otherFile: {
        title: 'This isn’t a backup file',
        message:
          'A backup’s name ends in .bin. Exports and other apps’ files open from Import, in Settings.',
      },
      truncated: {
        title: 'This file is incomplete',
        message:
          'Its copy or download was cut short, or it comes from another app. Download it again, or choose an earlier backup.',
      },
      damaged: {
        title: 'This backup is damaged',
        message:
          'The key is right, but part of the file is missing or has changed. Choose an earlier backup.',
      },
      newerVersion: {
        title: 'This backup is from a newer version',
        message: 'Update Maknun, then choose the file again.',
      },
      diskFull: {
        title: 'Your phone is full',
        message:
          'A restore needs about three times the file’s size. Free some space and try again.',
      },
      unreadable: {
        title: 'This file can’t be read',
        message: 'If it’s in a cloud service, download it first, then choose it again.',
      },
    },
  },
};
