export const useWidgetSync = () => null;
