export const AppearanceScreen = () => null;
export const useAppIconSync = () => null;
