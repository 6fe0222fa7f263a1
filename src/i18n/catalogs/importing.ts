export const importing = {
  ar: {
    title: 'الاستيراد',
  },
  en: {
    title: 'Import',
  },
};
