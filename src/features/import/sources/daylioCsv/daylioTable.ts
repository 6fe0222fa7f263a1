import Papa from 'papaparse';

import { MAX_CSV_IMPORT_ROW_COUNT } from '@/domain/importLimits';
import { sanitizeText } from '@/domain/text';

import { hasDateAndTimeSyntax } from './daylioDates';
import { findDaylioHeader, type DaylioColumn, type DaylioHeader } from './daylioHeader';
import { ImportFileError } from '../../importFileError';

const EXCERPT_END_LENGTH = 80;

export interface DaylioTableRow {
  /** As a spreadsheet numbers it: title rows, the header and empty rows count. */
  rowNumber: number;
  cells: string[];
}

export interface DaylioTable {
  /** The non-empty rows below the header, with trimmed cells. */
  rows: DaylioTableRow[];
  getCell(row: DaylioTableRow, column: DaylioColumn): string;
  /** The last row, when the file ends in an unquoted cell and so may have been cut in it. */
  unterminatedRow: { rowNumber: number; text: string } | null;
}

/** Returns the non-empty rows below the header, and the number of the file's last row. */
function splitRows(text: string, header: DaylioHeader) {
  const rows: DaylioTableRow[] = [];
  let rowNumber = 0;

  function addRow({ data, errors: [error] }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    if (rowNumber <= header.rowNumber) return;
    if (error) {
      const cause = error.code === 'MissingQuotes' ? 'truncatedRow' : 'malformedRow';
      throw new ImportFileError({ cause, rowNumber });
    }
    const cells = data.map((cell) => cell.trim());
    if (cells.some((cell) => cell !== '')) rows.push({ rowNumber, cells });
    if (rows.length > MAX_CSV_IMPORT_ROW_COUNT) {
      throw new ImportFileError({ cause: 'tooManyRows', maxRowCount: MAX_CSV_IMPORT_ROW_COUNT });
    }
  }

  // Fast mode splits the whole text at once, before the row limit can stop it.
  Papa.parse(text, { delimiter: header.delimiter, newline: '\n', fastMode: false, step: addRow });
  return { rows, lastRowNumber: rowNumber };
}

/** Two stray quotes make one cell of all the rows between them, which is still valid CSV. */
function containsRow(cell: string, { delimiter, columnNames }: DaylioHeader): boolean {
  if (!cell.includes('\n')) return false;
  return cell.split('\n').some((line) => {
    const cells = line.split(delimiter, columnNames.length);
    const getCell = (column: DaylioColumn) => cells[columnNames.indexOf(column)]?.trim() ?? '';
    return hasDateAndTimeSyntax(getCell('full_date'), getCell('time'));
  });
}

function checkRows(rows: DaylioTableRow[], header: DaylioHeader, lastRowNumber: number): void {
  const columnCount = header.columnNames.length;
  const omitsTrailingEmptyCells = rows.every(({ cells }) => cells.at(-1) !== '');

  for (const { rowNumber, cells } of rows) {
    if (cells.some((cell) => containsRow(cell, header))) {
      throw new ImportFileError({ cause: 'strayQuote', rowNumber });
    }
    if (cells.slice(columnCount).some((cell) => cell !== '')) {
      throw new ImportFileError({ cause: 'malformedRow', rowNumber });
    }
    const missingCellCount = columnCount - cells.length;
    if (missingCellCount <= 0) continue;
    if (rowNumber === lastRowNumber)
      throw new ImportFileError({ cause: 'truncatedRow', rowNumber });
    // One omitted trailing cell cannot be told from a lost cell that shifts the others.
    if (!omitsTrailingEmptyCells || missingCellCount === 1) {
      throw new ImportFileError({ cause: 'missingCell', rowNumber });
    }
  }
}

/** Keeps both ends of a long row: its date, and the text at which it stops. */
function createRowExcerpt({ cells }: DaylioTableRow, { delimiter }: DaylioHeader): string {
  const text = cells.join(delimiter);
  if (text.length <= 2 * EXCERPT_END_LENGTH) return text;
  return sanitizeText(`${text.slice(0, EXCERPT_END_LENGTH)} … ${text.slice(-EXCERPT_END_LENGTH)}`);
}

export function readDaylioTable(fileText: string): DaylioTable {
  // Papa Parse takes one line ending per file, and an edited file can mix them.
  const text = fileText.replaceAll('\0', '').replace(/\r\n?/g, '\n');
  const header = findDaylioHeader(text);
  const { rows, lastRowNumber } = splitRows(text, header);
  checkRows(rows, header, lastRowNumber);

  const lastRow = rows.at(-1);
  const isUnterminated = lastRow?.rowNumber === lastRowNumber && !text.endsWith('"');
  return {
    rows,
    getCell: ({ cells }, column) => cells[header.columnNames.indexOf(column)] ?? '',
    unterminatedRow: isUnterminated
      ? { rowNumber: lastRowNumber, text: createRowExcerpt(lastRow, header) }
      : null,
  };
}
