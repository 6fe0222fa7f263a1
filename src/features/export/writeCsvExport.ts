import Papa from 'papaparse';

import type { Database } from '@/db/database';
import { countRecords } from '@/db/exportRecords';
import { getSettings } from '@/db/settings';
import type { DayKey } from '@/domain/day';
import { convertToAdjustedHijri, type Adjustments } from '@/domain/hijri';
import { listAdjustments } from '@/domain/hijriSettings';
import { getTimeOfDay } from '@/domain/moment';
import { createProgressCounter, type ProgressListener } from '@/lib/batches';
import type { SqlExecutor } from '@/services/databaseFile';
import type { ExportFileWriter } from '@/services/exportFiles';

import { ALL_DAYS, readRecordPages, type TaggedRecord } from './readRecordPages';

const COLUMN_NAMES = [
  'record_type',
  'date',
  'hijri_date',
  'time',
  'utc_offset_minutes',
  'mood_score',
  'tags',
  'title',
  'text',
  'id',
];

const RECORD_TYPES = { entry: 'entry', moodLog: 'mood' };
const TAG_SEPARATOR = ' | ';
const LINE_ENDING = '\r\n';

/** papaparse's default pattern does not match a cell of several lines. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

function formatLines(rows: unknown[][]): string {
  const lines = Papa.unparse(rows, {
    newline: LINE_ENDING,
    quotes: (value) => typeof value === 'string',
    escapeFormulae: FORMULA_PREFIX,
  });
  return lines + LINE_ENDING;
}

function formatHijriDate(day: DayKey, adjustments: Adjustments): string {
  const date = convertToAdjustedHijri(day, adjustments);
  return [date.year, date.month, date.day].map((part) => String(part).padStart(2, '0')).join('-');
}

function buildRows(records: TaggedRecord[], adjustments: Adjustments): unknown[][] {
  return records.map(({ type, moment, moodScore, tags, title, body, id }) => [
    RECORD_TYPES[type],
    moment.day,
    formatHijriDate(moment.day, adjustments),
    getTimeOfDay(moment),
    moment.utcOffsetMinutes,
    moodScore,
    tags.map((tag) => tag.name).join(TAG_SEPARATOR),
    title,
    body,
    id,
  ]);
}

async function writeTable(
  sql: SqlExecutor,
  writer: ExportFileWriter,
  onProgress?: ProgressListener,
) {
  const adjustments = listAdjustments(await getSettings(sql));
  const { entryCount, moodLogCount } = await countRecords(sql);
  const reportPage = createProgressCounter(entryCount + moodLogCount, onProgress);

  // Without the byte order mark, Excel reads Arabic text in a legacy encoding.
  await writer.append(Papa.BYTE_ORDER_MARK + formatLines([COLUMN_NAMES]));
  await readRecordPages(sql, ALL_DAYS, async (records) => {
    await writer.append(formatLines(buildRows(records, adjustments)));
    await reportPage(records.length);
  });
}

/** Writes the entries and mood logs from one snapshot, commits the file and resolves to its URI. */
export async function writeCsvExport(
  database: Database,
  writer: ExportFileWriter,
  onProgress?: ProgressListener,
): Promise<string> {
  await database.read((sql) => writeTable(sql, writer, onProgress));
  return writer.commit();
}
