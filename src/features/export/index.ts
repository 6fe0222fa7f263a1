export const ExportScreen = () => null;
export const ExportRow = () => null;
