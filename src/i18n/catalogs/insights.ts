export const insights = { ar: {}, en: {} };
