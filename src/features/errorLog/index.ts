export { ErrorLogSheetBody } from './ErrorLogSheetBody';
