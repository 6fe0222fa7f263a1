export const privacyPolicy = {
  ar: {
    title: 'سياسة الخصوصية',
    summary:
      'مكنون لا يجمع عنك أي بيانات، ولا يبيعها ولا يشاركها. لا حساب فيه ولا خادم ولا إعلانات ولا أدوات تحليل، فلا يصلنا شيء مما في يومياتك.',
    sections: {
      storage: {
        title: 'ما يُحفظ على جهازك',
        text: 'التدوينات وتسجيلات المزاج والامتنان والوسوم والصور والمسودات والإعدادات تُحفظ مشفّرة على جهازك وحده، ومفاتيحها في مخزنه الآمن. لا تدخل في النسخ الاحتياطي الذي يجريه النظام. قد يُعدّ المزاج من البيانات الصحية، ولا يُستخدم إلا لعرض يومياتك وإحصاءاتها لك.',
      },
      lock: {
        title: 'رمز الدخول والبصمة',
        text: 'لا يُحفظ رمز الدخول نفسه، بل قيمة مشتقة منه للتحقق، ولا يمكننا استعادته. الجهاز هو الذي يتحقق من الوجه أو الإصبع، ولا يعرف التطبيق إلا النتيجة وهل تغيّرت البصمات المسجّلة.',
      },
      photos: {
        title: 'الصور',
        text: 'اختيار الصور يجري في نافذة النظام، فلا يصل إلى التطبيق إلا ما وقع عليه اختيارك. تُحفظ من كل صورة نسخة مشفّرة، بعد حذف الموقع وبيانات الكاميرا منها.',
      },
      backups: {
        title: 'النسخ الاحتياطية',
        text: 'عند تفعيل النسخ الاحتياطي، يكتب التطبيق ملفات مشفّرة في مجلد من اختيارك. لا تُفتح إلا بمفتاح الاستعادة، وليست لدينا نسخة منه. إن كان المجلد في خدمة سحابية، فهي التي ترفع الملفات المشفّرة وفق سياستها.',
      },
      exports: {
        title: 'التصدير والاستيراد',
        text: 'لا يُنشأ ملف تصدير أو تقرير إلا بطلب منك. هذه الملفات غير مشفّرة، ويستطيع قراءتها كل شخص أو تطبيق تصل إليه. الملفات المستوردة تُقرأ على جهازك ولا تُرسل إلى أي جهة.',
      },
      widgets: {
        title: 'الأدوات والتذكير',
        text: 'تعرض أدوات الشاشة التاريخ والأيام المتتالية ومزاج اليوم دون رمز الدخول، ولذلك تُحفظ هذه القيم غير مشفّرة، وليس فيها نص من يومياتك. التذكير يُجدول على الجهاز نفسه، ولا يُطلب إذن الإشعارات إلا عند تفعيله.',
      },
      purchases: {
        title: 'الشراء',
        text: 'يتولى متجر التطبيقات الدفع وفق سياسته، ولا يصله شيء من يومياتك. لا نرى بيانات الدفع، ويتيح لنا المتجر سجلات مبيعاته المعتادة، مثل رقم الطلب وبلده.',
      },
      errors: {
        title: 'تقارير الأخطاء',
        text: 'تبقى على جهازك قائمة قصيرة بالأخطاء التقنية، ليس فيها شيء من يومياتك، ولا تغادره إلا بمشاركتها. وقد يرسل النظام تقارير الأعطال إلى المتجر إن سمحت إعدادات جهازك بذلك.',
      },
      deletion: {
        title: 'مدة الحفظ والحذف',
        text: 'تبقى يومياتك إلى حين حذفها. يبقى المحذوف ثلاثين يومًا يمكن فيها استرجاعه، ثم يُمحى. إعادة ضبط التطبيق أو حذفه يمحو يومياتك من الجهاز. أما النسخ الاحتياطية والملفات المصدَّرة فتبقى في مكانها، وحذفها بيدك.',
      },
      changes: {
        title: 'تغيير هذه السياسة',
        text: 'تنطبق هذه السياسة على كل من يستخدم التطبيق، أيًّا كان عمره. وأي تغيير فيها يصل مع تحديث للتطبيق ويظهر هنا.',
      },
    },
    contactTitle: 'للأسئلة عن الخصوصية',
    urlTitle: 'هذه السياسة على الإنترنت',
  },
  en: {
    title: 'Privacy policy',
    summary:
      'Maknun does not collect, sell or share any data about you. It has no account, server, ads or analytics, so nothing in your journal ever reaches us.',
    sections: {
      storage: {
        title: 'What is kept on your phone',
        text: 'Your entries, moods, gratitude notes, tags, photos, drafts and settings are kept encrypted on your phone alone, with their keys in its secure storage. They are left out of the phone’s own backups. Moods may count as health data. They are used only to show you your journal and its insights.',
      },
      lock: {
        title: 'Your passcode, face and fingerprint',
        text: 'Your passcode itself is not kept, only a value made from it to check it, and we cannot recover it. Your phone checks your face or fingerprint. The app learns only the result, and whether the enrolled faces or fingers have changed.',
      },
      photos: {
        title: 'Photos',
        text: 'You choose photos in your phone’s own picker, so the app sees only the ones you choose. It keeps an encrypted copy of each, with the location and camera details removed.',
      },
      backups: {
        title: 'Backups',
        text: 'If you turn backups on, the app writes encrypted files to a folder that you choose. Only your recovery key opens them, and we have no copy of it. If the folder belongs to a cloud service, that service uploads the encrypted files under its own policy.',
      },
      exports: {
        title: 'Exports and imports',
        text: 'An export or a report is made only when you ask for one. These files are not encrypted, so any person or app you give them to can read them. A file that you import is read on your phone and sent nowhere.',
      },
      widgets: {
        title: 'Widgets and the reminder',
        text: 'Widgets show the date, your streak and today’s mood without your passcode, so those values are kept unencrypted. They hold none of your writing. The reminder is scheduled on your phone, and the app asks to send notifications only when you turn it on.',
      },
      purchases: {
        title: 'Purchases',
        text: 'Your app store takes the payment under its own policy, and receives nothing from your journal. We never see your payment details. The store gives us its usual sales records, such as an order’s number and country.',
      },
      errors: {
        title: 'Error reports',
        text: 'A short list of technical errors stays on your phone. It holds nothing from your journal, and leaves only if you share it. Your phone may send crash reports to the store if its settings allow that.',
      },
      deletion: {
        title: 'Keeping and deleting',
        text: 'Your journal stays until you delete it. What you delete can be restored for thirty days, and is then erased. Resetting or uninstalling the app erases your journal from the phone. Backups and exported files stay where you put them until you delete them.',
      },
      changes: {
        title: 'Changes to this policy',
        text: 'This policy applies to everyone who uses the app, at any age. Any change to it comes with an app update and appears here.',
      },
    },
    contactTitle: 'Questions about privacy',
    urlTitle: 'This policy online',
  },
};
