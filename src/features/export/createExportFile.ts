import type { Database } from '@/db/database';
import type { ExportDamage } from '@/db/exportCollections';
import { listExportedPhotoIds } from '@/db/exportPhotos';
import { listRecords } from '@/db/records';
import type { DayKey, DayRange } from '@/domain/day';
import { TIMED_RECORD_TYPES } from '@/domain/dayRecords';
import { MAX_JSON_IMPORT_BYTE_COUNT } from '@/domain/importLimits';
import type { Settings } from '@/domain/settings';
import type { ProgressListener } from '@/lib/batches';
import { getCurrentMoment } from '@/services/clock';
import type { Services } from '@/services/services';

import { buildPdfHtml, type PdfHtmlResult } from './pdf/buildPdfHtml';
import { readPrintFonts } from './readPrintFonts';
import { replaceExportFiles } from './replaceExportFiles';
import { writeCsvExport } from './writeCsvExport';
import { writeJsonExport } from './writeJsonExport';
import { writeZipExport } from './writeZipExport';

export const FILE_FORMATS = ['json', 'pdf', 'csv'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

export const MIME_TYPES = {
  json: 'application/json',
  zip: 'application/zip',
  pdf: 'application/pdf',
  csv: 'text/csv',
};

type FileExtension = keyof typeof MIME_TYPES;

export interface ExportRequest {
  format: FileFormat;
  /** Limits a PDF or a CSV file to these days. */
  range?: DayRange;
  /** Applies to a PDF. */
  omitsPhotos?: boolean;
  /** The settings in use, which a JSON export holds when the stored ones are damaged. */
  fallbackSettings?: Settings;
}

/** The reasons why a JSON export cannot restore the whole journal. */
export interface ExportLimitations extends ExportDamage {
  isTooLargeToImport: boolean;
  unreadablePhotoCount?: number;
}

export interface ExportFile {
  format: FileFormat;
  /** The JSON export of a journal with photos is a zip. */
  extension: FileExtension;
  name: string;
  uri: string;
  limitations?: ExportLimitations;
}

export type ExportResult =
  { status: 'ready'; file: ExportFile } | Exclude<PdfHtmlResult, { status: 'built' }>;

type ExportServices = Pick<
  Services,
  'clock' | 'deviceLocale' | 'exportFiles' | 'images' | 'reportError'
>;

function buildFileName(extension: FileExtension, today: DayKey, range?: DayRange): string {
  return `maknun-${range ? `${range.firstDay}-to-${range.lastDay}` : today}.${extension}`;
}

async function writeFullExport(
  { exportFiles, clock }: ExportServices,
  database: Database,
  { fallbackSettings }: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportFile> {
  const { timestamp: exportedAt, day } = getCurrentMoment(clock);
  const photoIds = await database.read((sql) => listExportedPhotoIds(sql, exportedAt));
  const extension = photoIds.length > 0 ? 'zip' : 'json';
  const name = buildFileName(extension, day);
  const writeExport = extension === 'zip' ? writeZipExport : writeJsonExport;
  const writer = await exportFiles.createWriter(name);
  const { uri, byteCount, damage } = await writeExport(database, writer, {
    exportedAt,
    fallbackSettings,
    onProgress,
  });

  const limitations = { ...damage, isTooLargeToImport: byteCount > MAX_JSON_IMPORT_BYTE_COUNT };
  const isLimited = Object.values(limitations).some(Boolean);
  return { format: 'json', extension, name, uri, limitations: isLimited ? limitations : undefined };
}

async function hasTimedRecords(database: Database, range: DayRange): Promise<boolean> {
  const query = { types: TIMED_RECORD_TYPES, range, limit: 1 };
  return (await database.read((sql) => listRecords(sql, query))).length > 0;
}

async function writeFile(
  services: ExportServices,
  database: Database,
  request: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  const { exportFiles, clock, deviceLocale } = services;
  const { format, range } = request;
  if (format === 'json') {
    return {
      status: 'ready',
      file: await writeFullExport(services, database, request, onProgress),
    };
  }

  const name = buildFileName(format, getCurrentMoment(clock).day, range);
  if (format === 'pdf') {
    const fonts = await readPrintFonts(exportFiles);
    const images = request.omitsPhotos ? undefined : services.images;
    const result = await buildPdfHtml(database, { range, fonts, deviceLocale, images, onProgress });
    if (result.status !== 'built') return result;
    const uri = await exportFiles.printPdf(result.html, name);
    return { status: 'ready', file: { format, extension: format, name, uri } };
  }

  if (range && !(await hasTimedRecords(database, range))) return { status: 'empty' };

  const writer = await exportFiles.createWriter(name);
  const uri = await writeCsvExport(database, writer, { range, onProgress });
  return { status: 'ready', file: { format, extension: format, name, uri } };
}

/** Replaces earlier exports with a new file. A failed or cancelled export leaves no file. */
export function createExportFile(
  services: ExportServices,
  database: Database,
  request: ExportRequest,
  onProgress: ProgressListener,
): Promise<ExportResult> {
  return replaceExportFiles(services, onProgress, () =>
    writeFile(services, database, request, onProgress),
  );
}
