import type { Database } from '@/db/database';
import type { ExportDamage } from '@/db/exportCollections';
import type { DayKey, DayRange } from '@/domain/day';
import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import type { ProgressListener } from '@/lib/batches';
import { getCurrentMoment } from '@/services/clock';
import type { Services } from '@/services/services';
import { FONT_FILES } from '@/theme/fonts';

import { buildPdfHtml, type PdfHtmlResult, type PdfOptions } from './pdf/buildPdfHtml';
import { writeCsvExport } from './writeCsvExport';
import { writeJsonExport, type JsonExportResult } from './writeJsonExport';

export const FILE_FORMATS = ['json', 'pdf', 'csv'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const MIME_TYPES = { json: 'application/json', pdf: 'application/pdf', csv: 'text/csv' };

export interface ExportRequest {
  format: FileFormat;
  /** Limits a PDF to these days. */
  range?: DayRange;
}

/** The reasons why a JSON export cannot restore the whole journal. */
export interface ExportLimitations extends ExportDamage {
  isTooLargeToImport: boolean;
}

export interface ExportFile {
  format: FileFormat;
  name: string;
  uri: string;
  limitations?: ExportLimitations;
}

export type ExportResult =
  { status: 'ready'; file: ExportFile } | Exclude<PdfHtmlResult, { status: 'built' }>;

type ExportServices = Pick<Services, 'clock' | 'deviceLocale' | 'exportFiles' | 'reportError'>;

function buildFileName({ format, range }: ExportRequest, today: DayKey): string {
  return `maknun-${range ? `${range.firstDay}-to-${range.lastDay}` : today}.${format}`;
}

function findLimitations({ byteCount, damage }: JsonExportResult): ExportLimitations | undefined {
  const limitations = { ...damage, isTooLargeToImport: byteCount > MAX_JSON_IMPORT_BYTE_COUNT };
  return Object.values(limitations).some(Boolean) ? limitations : undefined;
}

async function buildHtml(
  { exportFiles, deviceLocale }: ExportServices,
  database: Database,
  options: Pick<PdfOptions, 'range' | 'onProgress'>,
): Promise<PdfHtmlResult> {
  const fonts = {
    naskh: await exportFiles.readAssetBase64(FONT_FILES.naskh),
    naskhSemibold: await exportFiles.readAssetBase64(FONT_FILES.naskhSemibold),
    sans: await exportFiles.readAssetBase64(FONT_FILES.sans),
  };
  return buildPdfHtml(database, { ...options, fonts, deviceLocale });
}

async function writeFile(
  services: ExportServices,
  database: Database,
  request: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const { exportFiles, clock } = services;
  const { format, range } = request;
  const now = getCurrentMoment(clock);
  const name = buildFileName(request, now.day);

  if (format === 'pdf') {
    const result = await buildHtml(services, database, { range, onProgress });
    if (result.status !== 'built') return result;
    const uri = await exportFiles.printPdf(result.html, name);
    return { status: 'ready', file: { format, name, uri } };
  }

  const writer = await exportFiles.createWriter(name);
  if (format === 'csv') {
    const uri = await writeCsvExport(database, writer, onProgress);
    return { status: 'ready', file: { format, name, uri } };
  }

  const result = await writeJsonExport(database, writer, { exportedAt: now.timestamp, onProgress });
  return {
    status: 'ready',
    file: { format, name, uri: result.uri, limitations: findLimitations(result) },
  };
}

/** Replaces earlier exports with a new file. A failed or cancelled export leaves no file. */
export async function createExportFile(
  services: ExportServices,
  database: Database,
  request: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  await onProgress(0);
  await services.exportFiles.deleteAll();
  try {
    const result = await writeFile(services, database, request, onProgress);
    // PDF rendering cannot be interrupted, so a cancellation takes effect when it ends.
    await onProgress(1);
    return result;
  } catch (error) {
    await services.exportFiles
      .deleteAll()
      .catch((cleanupError: unknown) => services.reportError(cleanupError, 'deleteExportFiles'));
    throw error;
  }
}
