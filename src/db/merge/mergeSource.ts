import type { ExportedGratitudeNote, ExportedTag } from '@/domain/exportFormat';
import type { SqlExecutor } from '@/services/databaseFile';

import { createPhotoWriter, type PhotoReader, type PhotoWriter } from './mergePhotos';
import {
  listVersionPhotoIds,
  selectEntryVersions,
  selectStandaloneLogVersions,
  type Version,
} from './versions';
import { GRATITUDE_NOTE_TABLE } from '../gratitude';
import { listPhotoIds } from '../photos';
import { selectRows } from '../table';
import { TAG_TABLE } from '../tags';

const ENTRY_PAGE_SIZE = 500;
const SHORT_RECORD_PAGE_SIZE = 2_000;

// A database source is not in memory, so its page size sets the peak. An entry can take 100 KB.
const DATABASE_ENTRY_PAGE_SIZE = 25;
const DATABASE_SHORT_RECORD_PAGE_SIZE = 200;

type PageReader<Item> = () => Item[] | Promise<Item[]>;

/** Valid records: ids are unique, and every tag id names one of `tags`. One page is read at a time. */
export interface MergeSource {
  tags: ExportedTag[];
  versionPages: PageReader<Version>[];
  gratitudePages: PageReader<ExportedGratitudeNote>[];
  /** The number of distinct photo ids in the entries. */
  photoCount: number;
  writePhoto: PhotoWriter;
}

function listPages<Item>(
  itemCount: number,
  pageSize: number,
  readPage: (startIndex: number, endIndex: number) => Item[] | Promise<Item[]>,
): PageReader<Item>[] {
  return Array.from(
    { length: Math.ceil(itemCount / pageSize) },
    (_, pageIndex) => () => readPage(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}

function splitIntoPages<Item>(items: Item[], pageSize: number): PageReader<Item>[] {
  return listPages(items.length, pageSize, (startIndex, endIndex) =>
    items.slice(startIndex, endIndex),
  );
}

export function createMemorySource(
  tags: ExportedTag[],
  versions: Version[],
  gratitudeNotes: ExportedGratitudeNote[],
  readPhoto?: PhotoReader,
): MergeSource {
  const entryVersions = versions.filter(({ entry }) => entry !== null);
  const logVersions = versions.filter(({ entry }) => entry === null);
  return {
    tags,
    versionPages: [
      ...splitIntoPages(entryVersions, ENTRY_PAGE_SIZE),
      ...splitIntoPages(logVersions, SHORT_RECORD_PAGE_SIZE),
    ],
    gratitudePages: splitIntoPages(gratitudeNotes, SHORT_RECORD_PAGE_SIZE),
    photoCount: new Set(entryVersions.flatMap(listVersionPhotoIds)).size,
    writePhoto: createPhotoWriter(readPhoto),
  };
}

/** Reads another journal of the current schema through `sql`, which must stay open for the merge. */
export async function createDatabaseSource(
  sql: SqlExecutor,
  writePhoto: PhotoWriter,
): Promise<MergeSource> {
  async function listTablePages<Item>(
    tableName: string,
    pageSize: number,
    select: (sql: SqlExecutor, condition: string, parameters: number[]) => Promise<Item[]>,
  ) {
    const [row] = await sql.query<{ maxRowId: number | null }>(
      `SELECT max(rowid) AS maxRowId FROM ${tableName}`,
    );
    return listPages(row?.maxRowId ?? 0, pageSize, (...bounds) =>
      select(sql, 'rowid > ? AND rowid <= ?', bounds),
    );
  }

  return {
    tags: await selectRows(sql, TAG_TABLE),
    versionPages: [
      ...(await listTablePages('entries', DATABASE_ENTRY_PAGE_SIZE, selectEntryVersions)),
      ...(await listTablePages(
        'mood_logs',
        DATABASE_SHORT_RECORD_PAGE_SIZE,
        selectStandaloneLogVersions,
      )),
    ],
    gratitudePages: await listTablePages(
      'gratitude_notes',
      DATABASE_SHORT_RECORD_PAGE_SIZE,
      (_, condition, bounds) => selectRows(sql, GRATITUDE_NOTE_TABLE, condition, bounds),
    ),
    photoCount: (await listPhotoIds(sql)).length,
    writePhoto,
  };
}
