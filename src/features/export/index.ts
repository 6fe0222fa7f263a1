export { ExportScreen } from './ExportScreen';
export type { ExportFile } from './createExportFile';
export { FailureView } from './FailureView';
export { NotEncryptedNote } from './NotEncryptedNote';
export { readPrintFonts } from './readPrintFonts';
export { ReadyView } from './ReadyView';
export { replaceExportFiles } from './replaceExportFiles';
export { RunningView } from './RunningView';
export { useExportTask } from './useExportTask';
