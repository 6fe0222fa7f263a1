export { ExportRow } from './ExportRow';
export { ExportScreen } from './ExportScreen';
