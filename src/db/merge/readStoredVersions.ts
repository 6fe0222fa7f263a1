import type { SqlExecutor } from '@/services/databaseFile';

import {
  IS_LISTED,
  listEntries,
  listMoodLogs,
  selectEntryVersions,
  selectStandaloneLogVersions,
  type Version,
} from './versions';
import { buildRowIdSelect } from '../table';

/** Each is a JSON array. */
interface StoredRowIds {
  entryRowIds: string;
  logRowIds: string;
}

const SELECT_STORED_ROW_IDS = `
  SELECT (SELECT json_group_array(row_id) FROM (${buildRowIdSelect('entries')})) AS entryRowIds,
    (SELECT json_group_array(row_id) FROM (${buildRowIdSelect('mood_logs')})) AS logRowIds`;

async function selectStoredVersions(sql: SqlExecutor, versions: Version[]): Promise<Version[]> {
  const [rowIds] = await sql.query<StoredRowIds>(SELECT_STORED_ROW_IDS, [
    JSON.stringify(listEntries(versions).map(({ id }) => id)),
    JSON.stringify(listMoodLogs(versions).map(({ id }) => id)),
  ]);
  const { entryRowIds = '[]', logRowIds = '[]' } = rowIds ?? {};
  if (entryRowIds === '[]' && logRowIds === '[]') return [];
  const entryCondition = `row_id ${IS_LISTED} OR mood_log_row_id ${IS_LISTED}`;
  return [
    ...(await selectEntryVersions(sql, entryCondition, [entryRowIds, logRowIds])),
    ...(await selectStandaloneLogVersions(sql, `row_id ${IS_LISTED}`, [logRowIds])),
  ];
}

/** Reads the stored records that have an entry id or a mood log id of `versions`. */
export async function readStoredVersions(sql: SqlExecutor, versions: Version[]) {
  const storedVersions = await selectStoredVersions(sql, versions);
  const byEntryId = new Map(storedVersions.map((version) => [version.entry?.id, version]));
  const byLogId = new Map(storedVersions.map((version) => [version.moodLog?.id, version]));
  return {
    findSameRecord: ({ entry, moodLog }: Version) =>
      entry ? byEntryId.get(entry.id) : byLogId.get(moodLog.id),
    findLogOwner: ({ moodLog }: Version) => (moodLog ? byLogId.get(moodLog.id) : undefined),
  };
}
