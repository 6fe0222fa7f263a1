export const premium = { ar: {}, en: {} };
