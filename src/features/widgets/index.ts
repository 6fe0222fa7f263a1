export { useWidgetSync } from './useWidgetSync';
export { WidgetsRow } from './WidgetsRow';
