import type { Database } from '@/db/database';
import { COLLECTION_NAMES, countStoredRecords, readJsonPage } from '@/db/exportJson';
import { getPremiumPurchase } from '@/db/purchases';
import { getSettings } from '@/db/settings';
import {
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  formatInstant,
  preferencesSchema,
  type ExportHeader,
} from '@/domain/exportFormat';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ExportFileWriter } from '@/services/exportFiles';

import { writeAtomically } from './writeAtomically';

export interface JsonExportOptions {
  /** Milliseconds since the Unix epoch. */
  exportedAt: number;
  onProgress?: ProgressListener;
}

async function readHeader(sql: SqlExecutor, exportedAt: number): Promise<ExportHeader> {
  const purchase = await getPremiumPurchase(sql);
  return {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: formatInstant(exportedAt),
    // Parsing drops every field that the schema does not name, the lock settings among them.
    settings: preferencesSchema.parse(await getSettings(sql)),
    purchase: {
      ...purchase,
      verifiedAt: purchase.verifiedAt === null ? null : formatInstant(purchase.verifiedAt),
    },
  };
}

async function writeDocument(
  sql: SqlExecutor,
  writer: ExportFileWriter,
  options: JsonExportOptions,
): Promise<void> {
  const reportPage = createProgressCounter(await countStoredRecords(sql), options.onProgress);
  const headerJson = JSON.stringify(await readHeader(sql, options.exportedAt));
  // Without its closing brace, so that the collections join the same object.
  await writer.append(headerJson.slice(0, -1));

  for (const name of COLLECTION_NAMES) {
    await writer.append(`,\n"${name}":[\n`);
    let page = await readJsonPage(sql, name);
    while (page) {
      await writer.append(page.json);
      await reportPage(page.recordCount);
      page = await readJsonPage(sql, name, page.lastKey);
      if (page) await writer.append(',\n');
    }
    await writer.append('\n]');
  }
  await writer.append('}\n');
}

/**
 * Writes the whole journal, commits the file and resolves to its URI. All pages are read in one
 * database task, so no write can come between them.
 */
export function writeJsonExport(
  database: Database,
  writer: ExportFileWriter,
  options: JsonExportOptions,
): Promise<string> {
  return writeAtomically(writer, () => database.read((sql) => writeDocument(sql, writer, options)));
}
