export const dates = {
  ar: {
    occasions: {
      newYear: 'رأس السنة الهجرية',
      ramadan: 'شهر رمضان',
      eidAlFitr: 'عيد الفطر',
      eidAlAdha: 'عيد الأضحى',
    },
  },
  en: {
    occasions: {
      newYear: 'Hijri New Year',
      ramadan: 'Month of Ramadan',
      eidAlFitr: 'Eid al-Fitr',
      eidAlAdha: 'Eid al-Adha',
    },
  },
};
