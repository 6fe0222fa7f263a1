/** Part of the `importing` catalog: one title and message for each cause of `ImportErrorDetails`. */
export const importErrors = {
  ar: {
    recordNames: {
      entries: 'التدوينة رقم {{number}}',
      moodLogs: 'تسجيل المزاج رقم {{number}}',
      gratitudeNotes: 'يوم الامتنان رقم {{number}}',
      tags: 'الوسم رقم {{number}}',
    },
    errors: {
      tooLarge: {
        title: 'الملف كبير جدًا',
        message:
          'أكبر حجم لهذا النوع من الملفات {{maxMegabytes}} ميغابايت. يُرجى التأكد من أنه الملف المقصود.',
      },
      unreadable: {
        title: 'تعذّر فتح الملف',
        message: 'إن كان في تخزين سحابي فيلزم تنزيله إلى الجهاز، ثم اختياره من جديد.',
      },
      notUtf8: {
        title: 'الملف ليس نصًا بترميز UTF-8',
        message: 'يلزم الملف كما صدّره التطبيق. إن حُفظ من برنامج جداول فيُرجى حفظه بصيغة CSV UTF-8.',
      },
      empty: { title: 'الملف فارغ', message: 'ليس فيه ما يُستورد. يُرجى تصديره من جديد.' },
      wrongFile: {
        title: 'ملف غير معروف',
        message:
          'يلزم ملف صدّره مكنون أو Day One أو Daylio. أما ما يصدّره مكنون بصيغة CSV أو PDF فللقراءة فقط.',
      },
      backupFile: {
        title: 'يبدو أن هذا ملف مشفّر',
        message:
          'تُفتح نسخة مكنون الاحتياطية بمفتاحها من الإعدادات، ثم «النسخ الاحتياطي»، ثم الاستعادة.',
      },
      pdfFile: {
        title: 'لا يمكن استيراد ملف PDF',
        message:
          'يلزم تصدير اليوميات من جديد: بصيغة JSON من مكنون أو Day One، أو نسخة احتياطية من Daylio.',
      },
      imageFile: {
        title: 'هذه صورة، وليست ملف يوميات',
        message: 'يلزم ملف صدّره مكنون أو Day One أو Daylio.',
      },
      zipFile: {
        title: 'لا يوميات في هذا الملف المضغوط',
        message:
          'ليس تصديرًا من مكنون أو Day One أو Daylio. إن كان بداخله ملف منها فيلزم فكّ الضغط ثم اختياره.',
      },
      corruptArchive: {
        title: 'الملف المضغوط ناقص أو تالف',
        message: 'ربما انقطع نقله، أو تغيّر جزء منه. يُرجى نسخه أو تصديره من جديد.',
      },
      corruptPhoto: {
        title: 'في الملف صورة تالفة',
        message: 'يمكن نسخه أو تصديره من جديد، أو استيراد كل ما فيه عدا الصور التالفة.',
      },
      encryptedArchive: {
        title: 'الملف المضغوط محمي بكلمة مرور',
        message: 'يُرجى تصديره من جديد، أو فكّه ثم ضغطه دون كلمة مرور.',
      },
      unsupportedArchive: {
        title: 'طريقة ضغط غير مدعومة',
        message: 'يلزم الملف كما صدّره التطبيق، أو فكّه ثم ضغطه بصيغة zip العادية.',
      },
      inflatesTooLarge: {
        title: 'محتوى الملف المضغوط كبير جدًا',
        message:
          'يتجاوز بعد فكّه الحدّ، وهو {{maxMegabytes}} ميغابايت. إن كان الملف المقصود فيُرجى تصديره على أجزاء.',
      },
      tooManyEntries: {
        title: 'تدوينات الملف كثيرة جدًا',
        message: 'أكبر عدد من التدوينات في الملف الواحد {{maxEntryCount}}. يُرجى تصديره على أجزاء.',
      },
      expired: {
        title: 'يلزم اختيار الملف من جديد',
        message: 'حذف مكنون نسخته المؤقتة من الملف أثناء غيابك، لأنها غير مشفّرة.',
      },
      journalUnreadable: {
        title: 'تعذّرت قراءة يومياتك',
        message:
          'الملف سليم، لكن تعذّرت مقارنته بيومياتك. يُرجى إغلاق التطبيق وفتحه، ثم اختيار الملف من جديد.',
      },
      tooManyRows: {
        title: 'صفوف الملف كثيرة جدًا',
        message:
          'أكبر عدد من الصفوف في الملف الواحد {{maxRowCount}}. يلزم تقسيمه على ملفات، في أول كل منها صف العناوين.',
      },
      truncated: {
        title: 'الملف ناقص أو تالف',
        message: 'ربما انقطع نقله قبل أن يكتمل. يُرجى نسخه أو تصديره من جديد.',
      },
      newerVersion: {
        title: 'الملف من إصدار أحدث',
        message: 'يلزم تحديث مكنون على هذا الجهاز، ثم إعادة الاستيراد.',
      },
      oldDaylio: {
        title: 'ملف Daylio قديم',
        message: 'ليس فيه عمود full_date. يُرجى تصديره من إصدار حديث من Daylio.',
      },
      missingColumn: {
        title: 'عمود مفقود',
        message: 'ليس في الملف عمود {{field}}. يُرجى تصديره من Daylio من جديد.',
      },
      duplicateColumn: {
        title: 'عمود مكرّر',
        message: 'يتكرر العمود {{field}} في الملف. يلزم الإبقاء على واحد فقط.',
      },
      malformedRow: {
        title: 'صف غير مقروء',
        message: 'في الصف {{rowNumber}} خلية زائدة أو علامة اقتباس في غير موضعها.',
      },
      missingCell: {
        title: 'خلية مفقودة',
        message: 'خلايا الصف {{rowNumber}} أقل من أعمدة الملف. يلزم إصلاحه أو تصدير الملف من جديد.',
      },
      strayQuote: {
        title: 'علامة اقتباس في غير موضعها',
        message:
          'في الصف {{rowNumber}} علامة اقتباس ضمّت إليه الصفوف التي تليه. يلزم حذفها أو تصدير الملف من جديد.',
      },
      truncatedRow: {
        title: 'الملف ناقص أو تالف',
        message:
          'الصف {{rowNumber}} مقطوع، أو فيه علامة اقتباس لم تُغلق. يُرجى نسخ الملف أو تصديره من جديد.',
      },
      futureDate: {
        title: 'تاريخ لم يأتِ بعد',
        message:
          'التاريخ في الصف {{rowNumber}} في المستقبل. يلزم تصحيحه، أو ضبط تاريخ الجهاز إن كان خاطئًا.',
      },
      moodTooLong: {
        title: 'اسم مزاج طويل جدًا',
        message: 'النص في عمود mood من الصف {{rowNumber}} أطول من أن يكون اسم مزاج. يلزم تصحيحه.',
      },
      invalidDate: {
        title: 'تاريخ غير صحيح',
        message:
          'التاريخ في الصف {{rowNumber}} غير صحيح أو غير مقروء. يلزم تاريخ ميلادي بالأرقام: السنة ثم الشهر ثم اليوم.',
      },
      ambiguousDate: {
        title: 'تاريخ يحتمل أكثر من قراءة',
        message:
          'لا يتضح اليوم من الشهر في الصف {{rowNumber}}. يلزم ملف Daylio الأصلي، أو كتابة السنة كاملة ثم الشهر ثم اليوم.',
      },
      invalidTime: {
        title: 'وقت غير صحيح',
        message: 'الوقت في الصف {{rowNumber}} مفقود أو غير صحيح. يلزم وقت مثل ٢٠:٠٥ أو ٨:٠٥ م.',
      },
      missingMood: {
        title: 'مزاج مفقود',
        message: 'عمود mood فارغ في الصف {{rowNumber}}. يلزم ملؤه أو حذف الصف.',
      },
      noteTooLong: {
        title: 'ملاحظة طويلة جدًا',
        message:
          'يتجاوز نص الصف {{rowNumber}} حدّ التدوينة، وهو {{maxCharacterCount}} حرف. يلزم تقسيمه على صفين.',
      },
      invalidField: {
        title: 'ملف التصدير تالف',
        message: 'الحقل {{field}} مفقود أو غير صحيح. يُرجى تصدير الملف من جديد.',
      },
      invalidValue: {
        title: 'قيمة غير صحيحة',
        message: 'الحقل {{field}} في {{record}} مفقود أو غير صحيح أو أطول من الحد.',
      },
      invalidRecordDate: {
        title: 'تاريخ غير صحيح',
        message: 'الحقل {{field}} في {{record}} ليس تاريخًا صحيحًا، أو لا يوافق وقته.',
      },
      duplicateValue: {
        title: 'عنصر مكرّر',
        message: 'قيمة الحقل {{field}} في {{record}} وردت قبله في الملف.',
      },
      missingRecord: {
        title: 'عنصر مفقود',
        message: 'يشير الحقل {{field}} في {{record}} إلى عنصر ليس في الملف.',
      },
    },
  },
  en: {
    recordNames: {
      entries: 'entry {{number}}',
      moodLogs: 'mood log {{number}}',
      gratitudeNotes: 'gratitude note {{number}}',
      tags: 'tag {{number}}',
    },
    errors: {
      tooLarge: {
        title: 'This file is too large',
        message:
          'The limit for this kind of file is {{maxMegabytes}} MB. Check that you chose the right file.',
      },
      unreadable: {
        title: 'This file didn’t open',
        message: 'If it’s in cloud storage, download it to your phone and choose it again.',
      },
      notUtf8: {
        title: 'This isn’t UTF-8 text',
        message:
          'Choose the file as the app exported it. From a spreadsheet, save it as CSV UTF-8.',
      },
      empty: { title: 'This file is empty', message: 'It has nothing to import. Export it again.' },
      wrongFile: {
        title: 'This isn’t a file we know',
        message:
          'Choose an export from Maknun, Day One or Daylio. Maknun’s own CSV and PDF are only for reading.',
      },
      backupFile: {
        title: 'This looks like an encrypted file',
        message:
          'A Maknun backup opens with its key: go to Settings, Backup, then Restore from a backup.',
      },
      pdfFile: {
        title: 'A PDF can’t be imported',
        message: 'Export again, as JSON from Maknun or Day One, or as a backup from Daylio.',
      },
      imageFile: {
        title: 'An image can’t be imported',
        message: 'It isn’t a journal file. Choose an export from Maknun, Day One or Daylio.',
      },
      zipFile: {
        title: 'This zip has no journal',
        message:
          'It isn’t an export from Maknun, Day One or Daylio. If it holds one, unzip it and choose that file.',
      },
      corruptArchive: {
        title: 'This zip is cut off or damaged',
        message:
          'Its transfer may have stopped early, or part of it has changed. Copy or export it again.',
      },
      corruptPhoto: {
        title: 'A photo is damaged',
        message: 'Copy or export the file again, or import everything except its damaged photos.',
      },
      encryptedArchive: {
        title: 'This zip has a password',
        message: 'Export it again, or unzip it and zip it without a password.',
      },
      unsupportedArchive: {
        title: 'This kind of zip isn’t supported',
        message: 'Choose the file as the app exported it, or unzip it and make an ordinary zip.',
      },
      inflatesTooLarge: {
        title: 'This zip unpacks to too much',
        message:
          'Its contents pass the limit of {{maxMegabytes}} MB. If it’s the right file, export it in parts.',
      },
      tooManyEntries: {
        title: 'This file has too many entries',
        message: 'The limit is {{maxEntryCount}} entries in one file. Export it in parts.',
      },
      expired: {
        title: 'Choose the file again',
        message:
          'Maknun deleted its temporary copy while you were away, because it isn’t encrypted.',
      },
      journalUnreadable: {
        title: 'Your journal couldn’t be read',
        message:
          'The file is fine, but it couldn’t be compared with your journal. Close and reopen the app, then choose it again.',
      },
      tooManyRows: {
        title: 'This file has too many rows',
        message:
          'The limit is {{maxRowCount}} rows. Split it into files that each start with the header row.',
      },
      truncated: {
        title: 'This file is cut off or damaged',
        message: 'Its transfer may have stopped early. Copy or export it again.',
      },
      newerVersion: {
        title: 'This is from a newer Maknun',
        message: 'Update the app on this phone, then import the file again.',
      },
      oldDaylio: {
        title: 'This Daylio export is too old',
        message: 'It has no full_date column. Export again from a current version of Daylio.',
      },
      missingColumn: {
        title: 'A column is missing',
        message: 'The file has no {{field}} column. Export it from Daylio again.',
      },
      duplicateColumn: {
        title: 'A column is repeated',
        message: 'The file has more than one {{field}} column. Keep only one.',
      },
      malformedRow: {
        title: 'A row can’t be read',
        message: 'Row {{rowNumber}} has an extra cell or a misplaced quotation mark.',
      },
      missingCell: {
        title: 'A cell is missing',
        message:
          'Row {{rowNumber}} has fewer cells than the file has columns. Repair it, or export the file again.',
      },
      strayQuote: {
        title: 'A quotation mark is misplaced',
        message:
          'A quotation mark in row {{rowNumber}} joins it to the rows that follow. Remove it, or export the file again.',
      },
      truncatedRow: {
        title: 'This file is cut off or damaged',
        message:
          'Row {{rowNumber}} stops early, or has a quotation mark that is never closed. Copy or export the file again.',
      },
      futureDate: {
        title: 'A date is in the future',
        message:
          'The date in row {{rowNumber}} hasn’t come yet. Correct it, or check this phone’s date.',
      },
      moodTooLong: {
        title: 'A mood is too long',
        message: 'The mood in row {{rowNumber}} is too long to be the name of a mood. Correct it.',
      },
      invalidDate: {
        title: 'A date isn’t valid',
        message:
          'The date in row {{rowNumber}} is impossible or can’t be read. Write it in numbers, year first, like 2024-03-31.',
      },
      ambiguousDate: {
        title: 'A date is ambiguous',
        message:
          'The date in row {{rowNumber}} can be read in more than one way. Use Daylio’s original file, or write dates like 2024-03-31.',
      },
      invalidTime: {
        title: 'A time isn’t valid',
        message:
          'The time in row {{rowNumber}} is missing or impossible. Write it like 20:05 or 8:05 pm.',
      },
      missingMood: {
        title: 'A mood is missing',
        message: 'Row {{rowNumber}} has no mood. Fill it in or remove the row.',
      },
      noteTooLong: {
        title: 'A note is too long',
        message:
          'Row {{rowNumber}} has more than the {{maxCharacterCount}} characters that an entry holds. Split it into two rows.',
      },
      invalidField: {
        title: 'This export is damaged',
        message: 'Its {{field}} field is missing or invalid. Export the file again.',
      },
      invalidValue: {
        title: 'A value isn’t valid',
        message: 'The {{field}} field of {{record}} is missing, invalid or too long.',
      },
      invalidRecordDate: {
        title: 'A date isn’t valid',
        message: 'The {{field}} field of {{record}} is impossible, or doesn’t match its time.',
      },
      duplicateValue: {
        title: 'A record is repeated',
        message: 'The {{field}} field of {{record}} repeats an earlier one.',
      },
      missingRecord: {
        title: 'A record is missing',
        message: 'The {{field}} field of {{record}} points to a record that isn’t in the file.',
      },
    },
  },
};
