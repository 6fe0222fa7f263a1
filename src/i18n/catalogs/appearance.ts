export const appearance = {
  ar: {
    title: 'المظهر',
  },
  en: {
    title: 'Appearance',
  },
};
