export { useWidgetSync } from './useWidgetSync';
