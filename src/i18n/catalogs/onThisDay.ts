export const onThisDay = { ar: {}, en: {} };
