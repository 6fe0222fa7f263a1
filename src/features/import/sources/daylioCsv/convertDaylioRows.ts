import { ENTRY_DEFAULTS, formatInstant, type ExportedRecords } from '@/domain/exportFormat';
import { createMomentAt } from '@/domain/moment';
import type { MoodScore } from '@/domain/records';
import { createBatchRunner, type ProgressListener } from '@/lib/batches';
import { memoize } from '@/lib/memoize';
import { getCurrentMoment, resolveLocalTime } from '@/services/clock';

import type { DaylioTable, DaylioTableRow } from './daylioTable';
import { createRowParser, type DaylioRow } from './parseDaylioCsv';
import { createRowIdSource, normalizeLabel } from './rowIds';
import { createTextArranger } from '../../conversion/arrangeText';
import type { DerivedIds } from '../../conversion/createIdDeriver';
import { createTagCollector } from '../../conversion/createTagCollector';
import { ImportFileError } from '../../importFileError';
import type { SourceServices, UnknownMood } from '../importSource';

interface DaylioConversion {
  records: ExportedRecords;
  unknownMoods: UnknownMood[];
  /** Activities that cannot be a tag name, and are kept in the text of their rows. */
  untaggedActivities: string[];
}

const BATCH_SIZE = 250;
const EASTERNMOST_UTC_OFFSET_MINUTES = 14 * 60;
const PROVISIONAL_SCORE: MoodScore = 3;
const DEFAULT_SCORES = new Map<string, MoodScore>([
  ['rad', 5],
  ['good', 4],
  ['meh', 3],
  ['bad', 2],
  ['awful', 1],
]);

function createMoodCollector() {
  const unknownMoods = new Map<string, UnknownMood>();
  const normalize = memoize(normalizeLabel);

  function resolveScore(label: string, moodLogId: string): MoodScore {
    const key = normalize(label);
    const defaultScore = DEFAULT_SCORES.get(key);
    if (defaultScore) return defaultScore;
    const unknownMood = unknownMoods.get(key) ?? { label, moodLogIds: [] };
    unknownMood.moodLogIds.push(moodLogId);
    unknownMoods.set(key, unknownMood);
    return PROVISIONAL_SCORE;
  }

  return { listUnknownMoods: () => [...unknownMoods.values()], resolveScore };
}

/** Daylio stores no time zone, so each time is read in the current zone of the device. */
export async function convertDaylioRows(
  table: DaylioTable,
  services: SourceServices,
  onProgress?: ProgressListener,
): Promise<DaylioConversion> {
  const now = getCurrentMoment(services.clock);
  const parseRow = createRowParser(table);
  const arrangeText = createTextArranger();
  const deriveRowIds = createRowIdSource(table, services.cryptography);
  const { listTags, resolveTagId } = createTagCollector(services);
  const { listUnknownMoods, resolveScore } = createMoodCollector();
  const records: ExportedRecords = { tags: [], moodLogs: [], entries: [], gratitudeNotes: [] };
  const untaggedActivities = new Set<string>();

  /** A row of tomorrow can come from a time zone to the east. */
  function isInFuture({ day, time }: DaylioRow): boolean {
    if (day <= now.day) return false;
    return createMomentAt(day, time, EASTERNMOST_UTC_OFFSET_MINUTES).timestamp > now.timestamp;
  }

  async function readRow(tableRow: DaylioTableRow) {
    const row = parseRow(tableRow);
    if (isInFuture(row)) {
      throw new ImportFileError({ cause: 'futureDate', rowNumber: tableRow.rowNumber });
    }
    return { row, ids: await deriveRowIds(row, tableRow) };
  }

  function addRecords(row: DaylioRow, { moodLogId, entryId }: DerivedIds): void {
    const text = arrangeText(row.title, row.note, row.activities);
    const { timestamp, utcOffsetMinutes } = resolveLocalTime(services.clock, row.day, row.time);
    const instant = formatInstant(timestamp);
    const tagIds = text.tagNames.map(resolveTagId);

    text.untaggedLabels.forEach((activity) => untaggedActivities.add(activity));
    records.moodLogs.push({
      id: moodLogId,
      loggedAt: instant,
      utcOffsetMinutes,
      day: row.day,
      score: resolveScore(row.moodLabel, moodLogId),
      tagIds,
      note: text.isEntry || text.body === '' ? null : text.body,
      updatedAt: instant,
      deletedAt: null,
    });
    if (!text.isEntry) return;
    records.entries.push({
      ...ENTRY_DEFAULTS,
      id: entryId,
      writtenAt: instant,
      utcOffsetMinutes,
      entryDate: row.day,
      title: text.title,
      body: text.body,
      moodLogId,
      tagIds,
      createdAt: instant,
      updatedAt: instant,
      deletedAt: null,
    });
  }

  await createBatchRunner(table.rows.length, onProgress)(table.rows, BATCH_SIZE, async (batch) => {
    // Each digest is an asynchronous native call, so those of a batch run together.
    for (const { row, ids } of await Promise.all(batch.map(readRow))) addRecords(row, ids);
  });
  return {
    records: { ...records, tags: listTags() },
    unknownMoods: listUnknownMoods(),
    untaggedActivities: [...untaggedActivities],
  };
}
