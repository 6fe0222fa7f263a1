export const journal = { ar: {}, en: {} };
