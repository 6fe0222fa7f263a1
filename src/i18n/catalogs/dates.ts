export const dates = {
  ar: {
    occasionStarts: {
      newYear: 'رأس السنة الهجرية',
      ramadan: 'أول رمضان',
      eidAlFitr: 'عيد الفطر',
      eidAlAdha: 'عيد الأضحى',
    },
  },
  en: {
    occasionStarts: {
      newYear: 'Hijri New Year',
      ramadan: 'First day of Ramadan',
      eidAlFitr: 'Eid al-Fitr',
      eidAlAdha: 'Eid al-Adha',
    },
  },
};
