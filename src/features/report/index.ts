export { ReportButton } from './ReportButton';
export { ReportScreen } from './ReportScreen';
