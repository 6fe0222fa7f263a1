export { AppearanceScreen } from './AppearanceScreen';
export { useAppIconSync } from './useAppIcon';
