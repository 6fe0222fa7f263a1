import type { DayKey, DayRange } from '@/domain/day';
import type { SqlExecutor } from '@/services/databaseFile';

import { RECORD_SOURCES } from './records/recordSources';
import { LINK_TABLES, type TaggedTable } from './tagLinks';

/** The records after which a page ends. A day is never split. */
const PAGE_SIZE = 500;

const RECORD_TYPE_NAMES = { entry: 'entry', moodLog: 'mood' };

export interface CsvPage extends DayRange {
  days: DayKey[];
}

interface CsvColumn {
  /** The cell's pattern for SQLite's `format`, and the SQL expressions that fill it. */
  pattern: string;
  values: string[];
}

function formatCell(pattern: string, value: string): CsvColumn {
  return { pattern, values: [value] };
}

/** An apostrophe stops a spreadsheet from evaluating the cell, and `%w` doubles each quotation mark. */
function formatUserText(value: string): CsvColumn {
  const apostrophe = `iif(${value} GLOB '[-=+@\t\r]*', '''', '')`;
  return { pattern: '"%s%w"', values: [apostrophe, value] };
}

const COLUMNS: Record<string, CsvColumn> = {
  record_type: formatCell('"%s"', 'type'),
  date: formatCell('"%s"', 'day'),
  hijri_date: formatCell('"%s"', `? ->> ('$."' || day || '"')`),
  time: formatCell('"%.5s"', `time(timestamp / 1000.0 + utcOffsetMinutes * 60, 'unixepoch')`),
  utc_offset_minutes: formatCell('%d', 'utcOffsetMinutes'),
  mood_score: formatCell('%s', 'moodScore'),
  tags: formatUserText('tagNames'),
  title: formatUserText('title'),
  text: formatUserText('text'),
  id: formatCell('"%w"', 'id'),
  favorite: formatCell('%d', 'isFavorite'),
};

function buildLine(cells: string[]): string {
  return `${cells.join()}\r\n`;
}

export const CSV_HEADER = buildLine(Object.keys(COLUMNS).map((name) => `"${name}"`));

function buildLineExpression(): string {
  const columns = Object.values(COLUMNS);
  const pattern = buildLine(columns.map((column) => column.pattern));
  return `format('${pattern}', ${columns.flatMap((column) => column.values).join()})`;
}

function buildSelect(type: keyof typeof RECORD_TYPE_NAMES, table: TaggedTable): string {
  const { columns, condition } = RECORD_SOURCES[type];
  const { linkTable, ownerColumn } = LINK_TABLES[table];
  return `SELECT '${RECORD_TYPE_NAMES[type]}' AS type, day, timestamp, id,
      utc_offset_minutes AS utcOffsetMinutes, ${columns.moodScore} AS moodScore,
      ${columns.title} AS title, ${columns.text} AS text, ${columns.isFavorite} AS isFavorite,
      (SELECT group_concat(name, ' | ') FROM ${linkTable} JOIN tags ON tags.row_id = tag_row_id
       WHERE ${ownerColumn} = ${table}.row_id) AS tagNames
    FROM ${table} WHERE deleted_at IS NULL AND day BETWEEN ? AND ? AND ${condition}`;
}

// SQLite formats the lines, so a page crosses the native boundary as one value.
const SELECT_LINES = `SELECT CAST(group_concat(${buildLineExpression()}, '') AS BLOB) AS lines
  FROM (${buildSelect('entry', 'entries')} UNION ALL ${buildSelect('moodLog', 'mood_logs')}
        ORDER BY day, timestamp, id)`;

/** Divides the days of `range` that have a record into pages, ascending. */
export async function listCsvPages(sql: SqlExecutor, range: DayRange): Promise<CsvPage[]> {
  const rows = await sql.query<DayRange & { days: string }>(
    `SELECT min(day) AS firstDay, max(day) AS lastDay, group_concat(day) AS days
     FROM (SELECT day, sum(record_count) OVER (ORDER BY day) / ${PAGE_SIZE} AS page_index
           FROM active_days WHERE day BETWEEN ? AND ?)
     GROUP BY page_index ORDER BY page_index`,
    [range.firstDay, range.lastDay],
  );
  return rows.map((row) => ({ ...row, days: row.days.split(',') }));
}

/**
 * Reads the entries and standalone mood logs of `page` as UTF-8 lines, oldest first. Resolves to
 * null when its days have only gratitude notes.
 */
export async function readCsvLines(
  sql: SqlExecutor,
  page: CsvPage,
  formatHijriDate: (day: DayKey) => string,
): Promise<Uint8Array | null> {
  const hijriDates = Object.fromEntries(page.days.map((day) => [day, formatHijriDate(day)]));
  const bounds = [page.firstDay, page.lastDay];
  const [row] = await sql.query<{ lines: Uint8Array | null }>(SELECT_LINES, [
    JSON.stringify(hijriDates),
    ...bounds,
    ...bounds,
  ]);
  return row?.lines ?? null;
}
