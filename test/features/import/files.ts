import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  DEFAULT_IMPORT_CHOICES,
  importContent,
  previewImport,
  type ImportChoices,
} from '@/features/import/importContent';
import { readImportFile } from '@/features/import/readImportFile';
import { getCurrentMoment } from '@/services/clock';

import { createMemoryFile } from '../../../dev/fakes/importFiles';
import { nodeImages } from '../../support/nodeImages';
import type { openTestDatabase } from '../../support/testDatabase';

export type TestDatabase = Awaited<ReturnType<typeof openTestDatabase>>;

export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

export function readFixture(name: string): string {
  return readFileSync(path.join(__dirname, '../../fixtures', name), 'utf8');
}

/** Returns a Daylio file with one row for each item of `rows`, whose cells are quoted. */
export function buildDaylioCsv(...rows: Record<string, string>[]): string {
  const lines = rows.map((row) => {
    const cells: Record<string, string> = {
      full_date: '2024-03-31',
      time: '20:05',
      mood: 'good',
      ...row,
    };
    return DAYLIO_HEADER.split(',')
      .map((column) => `"${(cells[column] ?? '').replaceAll('"', '""')}"`)
      .join(',');
  });
  return [DAYLIO_HEADER, ...lines, ''].join('\n');
}

export function createFile(content: string | Uint8Array) {
  return createMemoryFile('file', content);
}

export function readContent(journal: TestDatabase, content: string | Uint8Array) {
  return readImportFile(createFile(content), { ...journal.services, images: nodeImages });
}

export async function previewContent(journal: TestDatabase, content: string | Uint8Array) {
  const importedContent = await readContent(journal, content);
  return journal.read((sql) =>
    previewImport(sql, importedContent, getCurrentMoment(journal.clock)),
  );
}

export async function importText(
  journal: TestDatabase,
  text: string | Uint8Array,
  choices: Partial<ImportChoices> = {},
) {
  const content = await readContent(journal, text);
  const allChoices = { ...DEFAULT_IMPORT_CHOICES, ...choices };
  return journal.write((transaction) => importContent(transaction, content, allChoices));
}
