import type { ExportedGratitudeNote } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import type { MergeOutcome } from './mergeSummary';
import { listEntries, listMoodLogs, type Version } from './versions';
import { upsertEntries } from '../entries';
import { GRATITUDE_NOTE_TABLE } from '../gratitude';
import { upsertMoodLogs } from '../moodLogs';
import { upsertRows } from '../table';

/** What merging one page of records writes. */
export interface PagePlan {
  versions: Version[];
  gratitudeNotes: ExportedGratitudeNote[];
  /** Logs that a replaced entry no longer owns, which would otherwise become standalone. */
  orphanedMoodLogIds: string[];
  outcomes: MergeOutcome[];
}

export function createEmptyPlan(): PagePlan {
  return { versions: [], gratitudeNotes: [], orphanedMoodLogIds: [], outcomes: [] };
}

export function planAddition(plan: PagePlan, version: Version): void {
  plan.versions.push(version);
  plan.outcomes.push({ type: 'added', collection: version.entry ? 'entries' : 'moodLogs' });
}

export async function writePagePlan(sql: SqlExecutor, plan: PagePlan): Promise<void> {
  if (plan.orphanedMoodLogIds.length > 0) {
    await sql.query('DELETE FROM mood_logs WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(plan.orphanedMoodLogIds),
    ]);
  }
  await upsertMoodLogs(sql, listMoodLogs(plan.versions));
  await upsertEntries(sql, listEntries(plan.versions));
  await upsertRows(sql, GRATITUDE_NOTE_TABLE, plan.gratitudeNotes);
}
