export const dates = {
  ar: {
    date: 'التاريخ',
    time: 'الوقت',
    changeDate: 'تغيير التاريخ: {{date}}',
    changeTime: 'تغيير الوقت: {{time}}',
    tooEarly: 'أقدم تاريخ متاح هو {{date}}.',
    occasionStarts: {
      newYear: 'رأس السنة الهجرية',
      ramadan: 'أول رمضان',
      eidAlFitr: 'عيد الفطر',
      eidAlAdha: 'عيد الأضحى',
    },
  },
  en: {
    date: 'Date',
    time: 'Time',
    changeDate: 'Change date: {{date}}',
    changeTime: 'Change time: {{time}}',
    tooEarly: 'The earliest date is {{date}}.',
    occasionStarts: {
      newYear: 'Hijri New Year',
      ramadan: 'First day of Ramadan',
      eidAlFitr: 'Eid al-Fitr',
      eidAlAdha: 'Eid al-Adha',
    },
  },
};
