export const about = {
  ar: {
    title: 'عن مكنون',
  },
  en: {
    title: 'About Maknun',
  },
};
