/** Part of the `importing` catalog: one title and message for each cause of a refusal. */
export const importRefusals = {
  ar: {
    recordNames: {
      entries: 'التدوينة رقم {{number}}',
      moodLogs: 'تسجيل المزاج رقم {{number}}',
      gratitudeNotes: 'يوم الامتنان رقم {{number}}',
      tags: 'الوسم رقم {{number}}',
    },
    refusals: {
      tooLarge: {
        title: 'الملف كبير جدًا',
        message:
          'أكبر حجم يمكن استيراده {{maxMegabytes}} ميغابايت. يُرجى التأكد من أنه الملف المقصود.',
      },
      unreadable: {
        title: 'تعذّر فتح الملف',
        message: 'إن كان في تخزين سحابي فيلزم تنزيله إلى الجهاز، ثم اختياره من جديد.',
      },
      notUtf8: {
        title: 'الملف ليس نصًا بترميز UTF-8',
        message:
          'يلزم ملف JSON من مكنون أو CSV من Daylio. إن حُفظ من برنامج جداول فيُرجى حفظه بصيغة CSV UTF-8.',
      },
      empty: { title: 'الملف فارغ', message: 'ليس فيه ما يُستورد. يُرجى تصديره من جديد.' },
      wrongFile: {
        title: 'ملف غير معروف',
        message:
          'يلزم ملف JSON من مكنون أو CSV من Daylio. أما ما يصدّره مكنون بصيغة CSV أو PDF فللقراءة فقط.',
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
        title: 'النسخة تالفة',
        message: 'الحقل {{field}} مفقود أو غير صحيح. يُرجى تصدير النسخة من جديد.',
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
        title: 'سجل مكرّر',
        message: 'قيمة الحقل {{field}} في {{record}} وردت قبله في الملف.',
      },
      missingRecord: {
        title: 'سجل مفقود',
        message: 'يشير الحقل {{field}} في {{record}} إلى سجل ليس في الملف.',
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
    refusals: {
      tooLarge: {
        title: 'This file is too large',
        message: 'The limit is {{maxMegabytes}} MB. Check that you chose the right file.',
      },
      unreadable: {
        title: 'This file didn’t open',
        message: 'If it’s in cloud storage, download it to your phone and choose it again.',
      },
      notUtf8: {
        title: 'This isn’t UTF-8 text',
        message:
          'Choose a Maknun JSON file or a Daylio CSV file. From a spreadsheet, save it as CSV UTF-8.',
      },
      empty: { title: 'This file is empty', message: 'It has nothing to import. Export it again.' },
      wrongFile: {
        title: 'This isn’t a file we know',
        message:
          'Choose a Maknun JSON file or a Daylio CSV file. Maknun’s own CSV and PDF are only for reading.',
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
        title: 'This backup is damaged',
        message: 'Its {{field}} field is missing or invalid. Export the backup again.',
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
