import { verifyEarlierReads } from '@/db/damage';
import type { Database } from '@/db/database';
import { CSV_HEADER, listCsvPages, readCsvLines } from '@/db/exportCsv';
import { getSettings } from '@/db/settings';
import type { DayKey, DayRange } from '@/domain/day';
import { convertToAdjustedHijri, type Adjustments } from '@/domain/hijri';
import { listAdjustments } from '@/domain/hijriSettings';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ExportFileWriter } from '@/services/exportFiles';

import { ALL_DAYS } from './readRecordPages';

/** Without it, Excel reads Arabic text in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export interface CsvExportOptions {
  /** Defaults to the whole journal. */
  range?: DayRange;
  onProgress?: ProgressListener;
}

function formatHijriDate(dayKey: DayKey, adjustments: Adjustments): string {
  const { year, month, day } = convertToAdjustedHijri(dayKey, adjustments);
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

async function writeTable(
  sql: SqlExecutor,
  writer: ExportFileWriter,
  { range = ALL_DAYS, onProgress }: CsvExportOptions,
) {
  const adjustments = listAdjustments(await getSettings(sql));
  const pages = await listCsvPages(sql, range);
  const reportPages = createProgressCounter(pages.length, onProgress);

  await writer.append(BYTE_ORDER_MARK + CSV_HEADER);
  for (const page of pages) {
    const lines = await readCsvLines(sql, page, (day) => formatHijriDate(day, adjustments));
    if (lines) await writer.append(lines);
    await reportPages(1);
  }
  await verifyEarlierReads(sql);
}

/** Writes the entries and mood logs from one snapshot, commits the file and resolves to its URI. */
export async function writeCsvExport(
  database: Database,
  writer: ExportFileWriter,
  options: CsvExportOptions = {},
): Promise<string> {
  await database.read((sql) => writeTable(sql, writer, options));
  return writer.commit();
}
