import Papa from 'papaparse';

import { isBlank, sanitizeText } from '@/domain/text';

import { RefusalError } from './refusal';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
const REQUIRED_COLUMNS = ['full_date', 'time', 'mood', 'activities', 'note'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'note_title'] as const;

export interface DaylioTableRow {
  /** As a spreadsheet numbers it: title rows, the header and empty rows count. */
  rowNumber: number;
  getCell(column: (typeof COLUMNS)[number]): string;
}

function normalizeColumnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header decides the delimiter. A guess from the rows is misled by the | between activities. */
function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER });
    for (const [rowIndex, cells] of data.entries()) {
      const columnNames = cells.map(normalizeColumnName);
      const isHeader = columnNames.includes('full_date') || columnNames.includes('activities');
      if (isHeader && columnNames.length > 1) return { delimiter, rowIndex, columnNames };
    }
  }
  throw new RefusalError({ cause: 'wrongFile' });
}

function checkColumns(columnNames: string[]): void {
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columnNames.includes(column));
  if (missingColumn === 'full_date' && columnNames.includes('year')) {
    throw new RefusalError({ cause: 'oldDaylio' });
  }
  if (missingColumn) throw new RefusalError({ cause: 'missingColumn', field: missingColumn });

  const duplicateColumn = COLUMNS.find(
    (column) => columnNames.indexOf(column) !== columnNames.lastIndexOf(column),
  );
  if (duplicateColumn) throw new RefusalError({ cause: 'duplicateColumn', field: duplicateColumn });
}

/** Returns the non-empty rows below the header, with trimmed cells. */
export function readDaylioTable(fileText: string): DaylioTableRow[] {
  // Papa Parse takes one line ending per file, and an edited file can mix them.
  const text = sanitizeText(fileText).replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex: headerIndex, columnNames } = findHeader(text);
  checkColumns(columnNames);
  const columnCount = columnNames.findLastIndex((name) => name !== '') + 1;

  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const [error] = errors;
  if (error?.code === 'MissingQuotes') throw new RefusalError({ cause: 'truncated' });
  if (error) throw new RefusalError({ cause: 'malformedRow', rowNumber: (error.row ?? 0) + 1 });

  return data.flatMap((cells, rowIndex): DaylioTableRow[] => {
    if (rowIndex <= headerIndex || cells.every(isBlank)) return [];
    const rowNumber = rowIndex + 1;
    if (!cells.slice(columnCount).every(isBlank)) {
      throw new RefusalError({ cause: 'malformedRow', rowNumber });
    }
    // Spreadsheets omit trailing empty cells, but they end every row with a line break.
    if (rowNumber === data.length && cells.length < columnCount) {
      throw new RefusalError({ cause: 'truncated' });
    }
    return [{ rowNumber, getCell: (column) => cells[columnNames.indexOf(column)]?.trim() ?? '' }];
  });
}
