export const tags = {
  ar: {
    title: 'الوسوم',
    name: 'اسم الوسم',
    newTag: 'وسم جديد',
    add: 'إضافة',
  },
  en: {
    title: 'Tags',
    name: 'Tag name',
    newTag: 'New tag',
    add: 'Add',
  },
};
