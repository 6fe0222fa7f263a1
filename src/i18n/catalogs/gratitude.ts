export const gratitude = { ar: {}, en: {} };
