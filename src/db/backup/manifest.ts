import { BackupFileError } from '@/domain/backupFile';
import type { BackupCounts } from '@/domain/backupRecord';
import type { SqlExecutor } from '@/services/databaseFile';

import { quoteName } from '../bulkWrite';
import { countRecords } from '../exportRecords';
import { MIGRATIONS } from '../migrations';
import { deleteAbandonedPhotos, listDraftPhotoIds, listPhotoIds } from '../photos';

const FORMAT_VERSION = 1;
const MANIFEST_TABLE_NAME = 'backup_manifest';

export interface Manifest {
  schemaVersion: number;
  fileName: string;
  timestamp: number;
}

interface ManifestRow extends Manifest {
  rowCountsJson: string;
}

const CREATE_MANIFEST = `
  CREATE TABLE ${MANIFEST_TABLE_NAME} (
    format_version INTEGER NOT NULL,
    schema_version INTEGER NOT NULL,
    file_name TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    row_counts TEXT NOT NULL
  ) STRICT
`;

const REMOVE_DEVICE_STATE = `
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  DELETE FROM purchases;
  UPDATE settings SET biometrics_on = 0;
`;

export async function listTableNames(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.query<{ name: string }>(
    `SELECT name FROM main.sqlite_schema
     WHERE type = 'table' AND name NOT GLOB 'sqlite_*' AND name != ? ORDER BY name`,
    [MANIFEST_TABLE_NAME],
  );
  return rows.map(({ name }) => name);
}

async function readRowCountsJson(sql: SqlExecutor): Promise<string> {
  const rowCounts: Record<string, number | undefined> = {};
  for (const name of await listTableNames(sql)) {
    const [row] = await sql.query<{ rowCount: number }>(
      `SELECT count(*) AS rowCount FROM ${quoteName(name)}`,
    );
    rowCounts[name] = row?.rowCount;
  }
  return JSON.stringify(rowCounts);
}

export async function writeManifest(sql: SqlExecutor, manifest: Manifest): Promise<void> {
  const { schemaVersion, fileName, timestamp } = manifest;
  await sql.execute(`${CREATE_MANIFEST}; PRAGMA user_version = ${schemaVersion}`);
  await sql.query(`INSERT INTO ${MANIFEST_TABLE_NAME} VALUES (?, ?, ?, ?, ?)`, [
    FORMAT_VERSION,
    schemaVersion,
    fileName,
    timestamp,
    await readRowCountsJson(sql),
  ]);
}

/** Turns an exported copy of the journal into a backup. */
export async function finishBackup(sql: SqlExecutor, fileName: string, timestamp: number) {
  // The first commit would otherwise flush the whole working file, and delay every save meanwhile.
  await sql.execute('PRAGMA synchronous = OFF');
  await sql.execute(REMOVE_DEVICE_STATE);
  // Drafts are not in a backup, so their photos are not either.
  await deleteAbandonedPhotos(sql, await listDraftPhotoIds(sql));
  await writeManifest(sql, { schemaVersion: MIGRATIONS.length, fileName, timestamp });
}

/** Rejects with a `BackupFileError` unless this version can read the manifest and its counts hold. */
export async function verifyManifest(sql: SqlExecutor): Promise<Manifest> {
  const tables = await sql.query('SELECT 1 FROM sqlite_schema WHERE name = ?', [
    MANIFEST_TABLE_NAME,
  ]);
  if (tables.length === 0) throw new BackupFileError('otherFile');

  // A newer format can have other columns.
  const newerRows = await sql.query(
    `SELECT 1 FROM ${MANIFEST_TABLE_NAME} WHERE format_version > ? OR schema_version > ?`,
    [FORMAT_VERSION, MIGRATIONS.length],
  );
  if (newerRows.length > 0) throw new BackupFileError('newerVersion');

  const [row] = await sql.query<ManifestRow>(
    `SELECT schema_version AS schemaVersion, file_name AS fileName, created_at AS timestamp,
       row_counts AS rowCountsJson
     FROM ${MANIFEST_TABLE_NAME}`,
  );
  if (row?.rowCountsJson !== (await readRowCountsJson(sql))) throw new BackupFileError('damaged');
  return { schemaVersion: row.schemaVersion, fileName: row.fileName, timestamp: row.timestamp };
}

/** Counts what the user sees in the journal, which excludes Recently deleted. */
export async function countBackupRecords(sql: SqlExecutor): Promise<BackupCounts> {
  const { entryCount, moodLogCount, gratitudeNoteCount } = await countRecords(sql);
  const photoIds = await listPhotoIds(sql, Number.MAX_SAFE_INTEGER);
  return { entryCount, moodLogCount, gratitudeNoteCount, photoCount: photoIds.length };
}
