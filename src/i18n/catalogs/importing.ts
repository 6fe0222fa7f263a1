import { importErrors } from './importErrors';

export const importing = {
  ar: {
    title: 'الاستيراد',
    chooseFile: 'اختيار ملف',
    chooseAnother: 'اختيار ملف آخر',
    confirm: 'استيراد',
    sources: {
      maknunJson: {
        name: 'نسخة من مكنون',
        description: 'ملف JSON من شاشة التصدير، بكل ما فيه من تدوينات ومزاج وامتنان ووسوم.',
      },
      daylioCsv: {
        name: 'سجلّ من Daylio',
        description: 'ملف CSV من خيار التصدير في Daylio. تصبح الأنشطة وسومًا.',
      },
    },
    start: {
      title: 'ذكرياتك تنتقل معك',
      message: 'يُضاف ما في الملف إلى يومياتك الحالية، بعد مراجعتك له.',
      privacy: 'يُقرأ الملف على جهازك ولا يغادره. استيراده مرتين لا يكرّر شيئًا.',
    },
    reading: { title: 'جارٍ فحص الملف', message: 'لن يُضاف شيء قبل موافقتك.' },
    merging: {
      title: 'جارٍ الاستيراد',
      message: 'يُرجى إبقاء التطبيق مفتوحًا. الإلغاء يترك يومياتك كما كانت.',
    },
    firstDay: 'من',
    lastDay: 'إلى',
    counts: {
      entries: 'تدوينات جديدة',
      moodLogs: 'تسجيلات مزاج جديدة',
      gratitudeNotes: 'أيام امتنان جديدة',
      tags: 'وسوم جديدة',
      updated: 'تحديثات من الملف',
      keptVersions: 'نصوصك السابقة، تُحفظ في «المحذوفة مؤخرًا»',
      deleted: 'إلى «المحذوفة مؤخرًا»',
      unchanged: 'موجودة لديك من قبل',
    },
    differing: {
      title_zero: 'لا سجلّ مختلف',
      title_one: 'سجلّ واحد مختلف',
      title_two: 'سجلّان مختلفان',
      title_few: '{{count}} سجلّات مختلفة',
      title_many: '{{count}} سجلًّا مختلفًا',
      title_other: '{{count}} سجلّ مختلف',
      label: 'إضافة نسخة الملف أيضًا',
      description: 'في الملف ما عُدّل أو حُذف هنا. ما لديك يبقى كما هو.',
    },
    unknownMoods: {
      title: 'أيّ وجه يناسب كل مزاج؟',
      useCount_zero: '{{count}} مرة',
      useCount_one: 'مرة واحدة',
      useCount_two: 'مرتان',
      useCount_few: '{{count}} مرات',
      useCount_many: '{{count}} مرة',
      useCount_other: '{{count}} مرة',
      remaining_zero: 'حُدّدت كل الحالات',
      remaining_one: 'بقيت حالة واحدة دون تحديد',
      remaining_two: 'بقيت حالتان دون تحديد',
      remaining_few: 'بقيت {{count}} حالات دون تحديد',
      remaining_many: 'بقيت {{count}} حالة دون تحديد',
      remaining_other: 'بقيت {{count}} حالة دون تحديد',
      others: 'بقية الحالات ({{number}})',
      previousFaces: 'الوجوه المحدّدة من استيراد سابق. تغيير وجه يصحّح ما استُورد به، إلا ما عُدّل هنا.',
      showMore: 'عرض حالات أخرى',
    },
    notices: {
      unterminatedRow:
        'قد يكون الملف مقطوعًا عند صفه الأخير، الصف {{rowNumber}}. يُرجى التأكد من اكتماله قبل الاستيراد:',
      untaggedActivities: 'لا يزيد اسم الوسم على {{limit}} حرفًا، فتُحفظ هذه الأنشطة في نص الملاحظة:',
      daylioOmissions: 'لا يشمل الاستيراد من Daylio المقاييس والصور والتسجيلات الصوتية.',
    },
    moreQuotations: 'و{{number}} غيرها',
    preferences: {
      label: 'استعادة التفضيلات',
      description: 'اللغة والتقويم والتذكير، دون القفل.',
      needsPremium:
        'لا تُستعاد السمة والأيقونة دون «مكنون المميّز». يمكن استعادة الشراء من الإعدادات، ثم استيراد الملف من جديد.',
      iconChange: 'ستتغير أيقونة التطبيق عند فتحه في المرة القادمة، وقد يُغلق حينها.',
    },
    nothingNew: { title: 'لا جديد في هذا الملف', message: 'كل ما فيه موجود لديك من قبل.' },
    done: {
      title: 'اكتمل الاستيراد',
      message: 'صارت ذكرياتك في اليوميات والبحث والتحليلات.',
      preferences: 'استُعيدت تفضيلاتك أيضًا.',
      openJournal: 'فتح اليوميات',
    },
    ...importErrors.ar,
  },
  en: {
    title: 'Import',
    chooseFile: 'Choose a file',
    chooseAnother: 'Choose another file',
    confirm: 'Import',
    sources: {
      maknunJson: {
        name: 'Maknun backup',
        description: 'The JSON file from Export, with all your entries, moods, gratitude and tags.',
      },
      daylioCsv: {
        name: 'Daylio history',
        description: 'The CSV file from Daylio’s export. Activities become tags.',
      },
    },
    start: {
      title: 'Bring your history',
      message: 'You review what a file holds before it joins your journal.',
      privacy:
        'The file is read on this phone and never leaves it. Importing it twice adds nothing.',
    },
    reading: { title: 'Checking the file', message: 'Nothing is added until you confirm.' },
    merging: {
      title: 'Importing',
      message: 'Please keep the app open. Cancelling leaves your journal as it was.',
    },
    firstDay: 'From',
    lastDay: 'To',
    counts: {
      entries: 'New entries',
      moodLogs: 'New mood logs',
      gratitudeNotes: 'New gratitude notes',
      tags: 'New tags',
      updated: 'Updated from the file',
      keptVersions: 'Your earlier text, kept in Recently deleted',
      deleted: 'To Recently deleted',
      unchanged: 'Already here',
    },
    differing: {
      title_one: '{{count}} record differs',
      title_other: '{{count}} records differ',
      label: 'Add the file’s version too',
      description: 'The file has what was changed or deleted here. Yours stays as it is.',
    },
    unknownMoods: {
      title: 'Which face fits each mood?',
      useCount_one: 'Used once',
      useCount_other: 'Used {{count}} times',
      remaining_one: '{{count}} mood still needs a face',
      remaining_other: '{{count}} moods still need a face',
      others: 'All other moods ({{number}})',
      previousFaces:
        'Faces from your earlier import are selected. Changing one corrects the logs imported with it, except those edited here.',
      showMore: 'Show more moods',
    },
    notices: {
      unterminatedRow:
        'The file may be cut off in its last row, row {{rowNumber}}. Check that it’s complete before you import:',
      untaggedActivities:
        'A tag has at most {{limit}} characters, so these activities are kept in the note instead:',
      daylioOmissions: 'Daylio’s scales, photos and voice memos aren’t imported.',
    },
    moreQuotations: 'And {{number}} more',
    preferences: {
      label: 'Restore preferences',
      description: 'Such as language, calendar and reminder. Your lock stays as it is.',
      needsPremium:
        'This file’s theme and icon aren’t restored without Premium. Restore your purchase in Settings, then import the file again.',
      iconChange: 'The icon changes the next time you open the app, which may close it once.',
    },
    nothingNew: { title: 'Nothing new here', message: 'You already have everything in this file.' },
    done: {
      title: 'Import complete',
      message: 'Your history is now in your journal, search and insights.',
      preferences: 'Your preferences were restored too.',
      openJournal: 'Open journal',
    },
    ...importErrors.en,
  },
};
