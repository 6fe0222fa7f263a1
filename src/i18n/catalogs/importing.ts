import { importErrors } from './importErrors';

export const importing = {
  ar: {
    title: 'الاستيراد',
    chooseFile: 'اختيار ملف',
    chooseAnother: 'اختيار ملف آخر',
    confirm: 'استيراد',
    importRest: 'استيراد الباقي',
    sources: {
      maknunExport: {
        name: 'تصدير من مكنون',
        description: 'ملف JSON أو zip من «التصدير» في الإعدادات.',
      },
      dayOne: {
        name: 'يوميات من Day One',
        description:
          'في Day One: الإعدادات، ثم «الاستيراد والتصدير»، ثم التصدير بصيغة JSON مع الوسائط. يُختار الملف المضغوط كما هو.',
      },
      daylioBackup: {
        name: 'نسخة Daylio الاحتياطية',
        description:
          'في Daylio: المزيد، ثم «النسخ الاحتياطي والاستعادة»، ثم «خيارات متقدمة»، ثم «تصدير». تشمل الصور والمفضّلة.',
      },
      daylioCsv: {
        name: 'جدول من Daylio',
        description: 'في Daylio: المزيد، ثم «تصدير الإدخالات»، ثم CSV. لا يشمل الصور.',
      },
    },
    start: {
      title: 'ذكرياتك تنتقل معك',
      message: 'يُضاف ما في الملف إلى يومياتك الحالية، بعد مراجعتك له.',
      privacy: 'يُقرأ الملف على جهازك ولا يغادره. استيراده مرتين لا يكرّر شيئًا.',
    },
    copying: { title: 'جارٍ فتح الملف', message: 'قد يستغرق الملف الكبير بضع دقائق.' },
    reading: { title: 'جارٍ فحص الملف', message: 'لن يُضاف شيء قبل موافقتك.' },
    merging: {
      title: 'جارٍ الاستيراد',
      message: 'يُرجى إبقاء التطبيق مفتوحًا. الإلغاء يترك يومياتك كما كانت.',
    },
    counts: {
      entries: 'تدوينات جديدة',
      photos: 'صور جديدة',
      moodLogs: 'تسجيلات مزاج جديدة',
      gratitudeNotes: 'أيام امتنان جديدة',
      tags: 'وسوم جديدة',
      updated: 'تحديثات من الملف',
      keptVersions: 'نصوصك السابقة، تُحفظ في «المحذوفة مؤخرًا»',
      deleted: 'إلى «المحذوفة مؤخرًا»',
      unchanged: 'موجودة لديك من قبل',
    },
    differing: {
      title_zero: 'لا عنصر مختلف',
      title_one: 'عنصر واحد مختلف',
      title_two: 'عنصران مختلفان',
      title_few: '{{count}} عناصر مختلفة',
      title_many: '{{count}} عنصرًا مختلفًا',
      title_other: '{{count}} عنصر مختلف',
      label: 'إضافة نسخة الملف أيضًا',
      description: 'في الملف ما عُدّل أو حُذف هنا. ما لديك يبقى كما هو.',
    },
    unknownMoods: {
      title: 'أيّ وجه يناسب كل مزاج؟',
      useCount_zero: 'ولا مرة',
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
      untaggedLabels: 'لا يزيد اسم الوسم على {{limit}} حرفًا، فتُحفظ هذه الأسماء في النص:',
      daylioCsvOmissions:
        'لا تُستورد المقاييس، وليس في ملف CSV صور ولا مفضّلة. يمكن إضافتهما لاحقًا باستيراد نسخة Daylio الاحتياطية، دون تكرار.',
      daylioBackupOmissions: 'تصبح الأنشطة وسومًا. لا تُستورد المقاييس ولا الأهداف.',
      dayOneOmissions:
        'تجتمع كل الدفاتر في يومياتك نصًا دون تنسيق. لا تُستورد أسماؤها ولا الأماكن ولا الطقس.',
    },
    omissions: {
      previewTitle: 'ما لن يُستورد',
      doneTitle: 'ما لم يُستورد',
      kinds: {
        unreadableEntries: 'تدوينات تعذّرت قراءة تاريخها أو نصها',
        futureEntries: 'تدوينات بتاريخ لم يأتِ بعد',
        emptyEntries: 'تدوينات دون نص أو صورة',
        missingPhotos: 'صور ليست في الملف أو تعذّر فتحها',
        excessPhotos: 'صور بعد العاشرة في التدوينة',
        videos: 'مقاطع فيديو',
        audioRecordings: 'مقاطع صوتية',
        attachments: 'مرفقات PDF',
        moodLogFavorites: 'نجوم على تسجيلات دون نص أو صورة',
        unreadableLabels: 'حالات مزاج وأنشطة لا يعرّفها الملف',
      },
    },
    moreQuotations: 'و{{number}} غيرها',
    preferences: {
      label: 'استعادة التفضيلات',
      description: 'اللغة والتقويم والتذكير، دون القفل.',
      needsPremium:
        'لا تُستعاد السمة والأيقونة دون «مكنون المميّز». يمكن استعادة الشراء من الإعدادات، ثم استيراد الملف من جديد.',
      iconChange: 'ستتغير أيقونة التطبيق عند فتحه في المرة القادمة، وقد يُغلق حينها.',
    },
    nothingNew: {
      title: 'لا جديد في هذا الملف',
      message: 'كل ما فيه موجود لديك من قبل.',
      messageWithOmissions: 'ليس فيه ما يمكن إضافته إلى يومياتك.',
    },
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
    importRest: 'Import the rest',
    sources: {
      maknunExport: {
        name: 'Maknun export',
        description: 'The JSON or zip file from Export in Settings.',
      },
      dayOne: {
        name: 'Day One journal',
        description:
          'In Day One, open Settings, then Import/Export, and export JSON with media. Choose the zip as it is.',
      },
      daylioBackup: {
        name: 'Daylio backup',
        description:
          'In Daylio, open More, Backup & Restore, Advanced Options, then Export. It has your photos and favourites.',
      },
      daylioCsv: {
        name: 'Daylio table',
        description: 'In Daylio, open More, Export Entries, then CSV. It has no photos.',
      },
    },
    start: {
      title: 'Bring your history',
      message: 'You review what a file holds before it joins your journal.',
      privacy:
        'The file is read on this phone and never leaves it. Importing it twice adds nothing.',
    },
    copying: { title: 'Opening the file', message: 'A large file can take a few minutes.' },
    reading: { title: 'Checking the file', message: 'Nothing is added until you confirm.' },
    merging: {
      title: 'Importing',
      message: 'Please keep the app open. Cancelling leaves your journal as it was.',
    },
    counts: {
      entries: 'New entries',
      photos: 'New photos',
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
      untaggedLabels:
        'A tag has at most {{limit}} characters, so these are kept in the text instead:',
      daylioCsvOmissions:
        'Scales aren’t imported, and a CSV file has no photos or favourites. Importing Daylio’s backup later adds those, without duplicates.',
      daylioBackupOmissions: 'Activities become tags. Scales and goals aren’t imported.',
      dayOneOmissions:
        'All journals in the file join yours as plain text. Their names, places and weather aren’t imported.',
    },
    omissions: {
      previewTitle: 'Won’t be imported',
      doneTitle: 'Not imported',
      kinds: {
        unreadableEntries: 'Entries with an unreadable date or text',
        futureEntries: 'Entries dated in the future',
        emptyEntries: 'Entries with no text or photo',
        missingPhotos: 'Missing or unreadable photos',
        excessPhotos: 'Photos after an entry’s tenth',
        videos: 'Videos',
        audioRecordings: 'Audio recordings',
        attachments: 'PDF attachments',
        moodLogFavorites: 'Stars on mood logs with no text or photo',
        unreadableLabels: 'Moods and activities the file doesn’t define',
      },
    },
    moreQuotations: 'And {{number}} more',
    preferences: {
      label: 'Restore preferences',
      description: 'Such as language, calendar and reminder. Your lock stays as it is.',
      needsPremium:
        'This file’s theme and icon aren’t restored without Premium. Restore your purchase in Settings, then import the file again.',
      iconChange: 'The icon changes the next time you open the app, which may close it once.',
    },
    nothingNew: {
      title: 'Nothing new here',
      message: 'You already have everything in this file.',
      messageWithOmissions: 'It has nothing more that can join your journal.',
    },
    done: {
      title: 'Import complete',
      message: 'Your history is now in your journal, search and insights.',
      preferences: 'Your preferences were restored too.',
      openJournal: 'Open journal',
    },
    ...importErrors.en,
  },
};
