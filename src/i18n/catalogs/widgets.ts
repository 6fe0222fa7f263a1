export const widgets = { ar: {}, en: {} };
