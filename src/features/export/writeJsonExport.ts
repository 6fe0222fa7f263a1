import { fallBackOnDamage } from '@/db/damage';
import type { Database } from '@/db/database';
import { countStoredRecords, readCollection, type ExportDamage } from '@/db/exportCollections';
import { COLLECTION_NAMES } from '@/db/exportJson';
import { getPremiumPurchase } from '@/db/purchases';
import { getSettings } from '@/db/settings';
import {
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  formatInstant,
  preferencesSchema,
  type ExportHeader,
} from '@/domain/exportFormat';
import { NO_PURCHASE } from '@/domain/purchase';
import { getRetentionCutoff } from '@/domain/retention';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ExportFileWriter } from '@/services/exportFiles';

export interface JsonExportOptions {
  /** Milliseconds since the Unix epoch. */
  exportedAt: number;
  /** Written when the settings row is damaged. */
  fallbackSettings?: Settings;
  onProgress?: ProgressListener;
}

export interface JsonExportResult {
  uri: string;
  byteCount: number;
  damage: ExportDamage;
}

async function readHeader(
  sql: SqlExecutor,
  { exportedAt, fallbackSettings = DEFAULT_SETTINGS }: JsonExportOptions,
): Promise<ExportHeader> {
  // The records matter more than the header, so damage to it does not stop the export.
  const settings = await fallBackOnDamage(
    () => getSettings(sql),
    () => fallbackSettings,
  );
  const purchase = await fallBackOnDamage(
    () => getPremiumPurchase(sql),
    () => NO_PURCHASE,
  );
  return {
    format: EXPORT_FORMAT,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: formatInstant(exportedAt),
    // Parsing drops every field that the schema does not name, the lock settings among them.
    settings: preferencesSchema.parse(settings),
    purchase: {
      ...purchase,
      verifiedAt: purchase.verifiedAt === null ? null : formatInstant(purchase.verifiedAt),
    },
  };
}

export async function writeJsonDocument(
  sql: SqlExecutor,
  writer: Pick<ExportFileWriter, 'append'>,
  options: JsonExportOptions,
): Promise<Omit<JsonExportResult, 'uri'>> {
  const { exportedAt, onProgress } = options;
  const reportPage = createProgressCounter(await countStoredRecords(sql), onProgress);
  const retentionCutoff = getRetentionCutoff(exportedAt);
  const damage = { unreadableCount: 0, incompleteCount: 0 };
  let byteCount = 0;

  /** Every string that this function receives is ASCII. */
  function appendContent(content: string | Uint8Array): Promise<void> {
    byteCount += content.length;
    return writer.append(content);
  }

  const headerJson = JSON.stringify(await readHeader(sql, options));
  // Without its closing brace, so that the collections join the same object.
  await appendContent(headerJson.slice(0, -1));

  for (const name of COLLECTION_NAMES) {
    await appendContent(`,\n"${name}":[\n`);
    let isFirstPage = true;
    await readCollection(sql, name, {
      retentionCutoff,
      damage,
      async onPage(page) {
        if (!isFirstPage) await appendContent(',\n');
        isFirstPage = false;
        await appendContent(page.json);
        await reportPage(page.recordCount);
      },
    });
    await appendContent('\n]');
  }
  await appendContent('}\n');
  return { byteCount, damage };
}

/**
 * Writes every record that is readable and has not expired, and commits the file. All pages are read
 * in one database task, so no write can come between them.
 */
export async function writeJsonExport(
  database: Database,
  writer: ExportFileWriter,
  options: JsonExportOptions,
): Promise<JsonExportResult> {
  const result = await database.read((sql) => writeJsonDocument(sql, writer, options));
  return { ...result, uri: await writer.commit() };
}
