export const exporting = { ar: {}, en: {} };
