import { readPrintFonts, replaceExportFiles, type ExportFile } from '@/features/export';
import type { ProgressListener } from '@/lib/batches';
import type { Services } from '@/services/services';

import type { Report } from './composeReport';
import { renderReport } from './html/renderReport';

/** Prints `report` as it was previewed, without reading the journal again. */
export function createReportFile(
  services: Pick<Services, 'exportFiles' | 'reportError'>,
  report: Report,
  onProgress: ProgressListener,
): Promise<{ status: 'ready'; file: ExportFile }> {
  const { exportFiles } = services;
  const name = `mood-report-${report.range.firstDay}-to-${report.range.lastDay}.pdf`;
  return replaceExportFiles(services, onProgress, async () => {
    const html = renderReport(report, await readPrintFonts(exportFiles));
    await onProgress(1);
    const uri = await exportFiles.printPdf(html, name);
    return { status: 'ready', file: { format: 'pdf', extension: 'pdf', name, uri } };
  });
}
