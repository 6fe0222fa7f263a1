import { ENTRY_TABLE, findEntry, saveEntry, setEntryFavorite } from '@/db/entries';
import { GRATITUDE_NOTE_TABLE } from '@/db/gratitude';
import { createDatabaseSource, mergeSource } from '@/db/merge';
import { MOOD_LOG_TABLE } from '@/db/moodLogs';
import { listColumns, selectRows, type Table } from '@/db/table';
import { TAG_TABLE } from '@/db/tags';

import { openMergeDatabase } from './merge/openMergeDatabase';
import {
  buildEntry,
  buildMoodLog,
  buildNote,
  buildRecords,
  buildTag,
  RECENT,
} from '../support/exportedRecords';
import { addEntry } from '../support/records';

const RECORDS = buildRecords({
  tags: [
    buildTag({
      emoji: '🌙',
      kind: 'feeling',
      archived: true,
      starterKey: 'calm',
      formerNames: ['Old'],
      formerIds: ['old'],
    }),
  ],
  moodLogs: [
    buildMoodLog({ tagIds: ['tag'] }),
    buildMoodLog({ id: 'standalone', note: 'Note', deletedAt: RECENT }),
  ],
  entries: [buildEntry({ title: 'Title', isFavorite: true, moodLogId: 'log', tagIds: ['tag'] })],
  gratitudeNotes: [buildNote({ items: ['Tea', 'Rain', 'Home'] })],
});

test.each<Table<never>>([TAG_TABLE, MOOD_LOG_TABLE, ENTRY_TABLE, GRATITUDE_NOTE_TABLE] as never[])(
  'the mapping of $name covers every column',
  async (table) => {
    const { read } = await openMergeDatabase();

    const columns = await read((sql) =>
      sql.query<{ name: string }>(`SELECT name FROM pragma_table_info(?) WHERE name != 'row_id'`, [
        table.name,
      ]),
    );

    expect(
      listColumns(table)
        .map(({ name }) => name)
        .sort(),
    ).toEqual(columns.map(({ name }) => name).sort());
  },
);

test('every field reaches a new journal through a database source', async () => {
  const source = await openMergeDatabase(RECORDS);
  const target = await openMergeDatabase();

  await source.read((sql) =>
    target.write(async (transaction) =>
      mergeSource(transaction, await createDatabaseSource(sql, jest.fn()), {
        conflictRule: 'newerWins',
      }),
    ),
  );

  expect(await target.readRecords()).toEqual(RECORDS);
});

test('saving the content of a favorite entry keeps it a favorite', async () => {
  const { read, write } = await openMergeDatabase();
  const entry = await write((transaction) => addEntry(transaction));
  await write((transaction) => setEntryFavorite(transaction, { id: entry.id, isFavorite: true }));

  await write((transaction) => saveEntry(transaction, { ...entry, body: 'Edited' }));

  expect(await read((sql) => findEntry(sql, entry.id))).toMatchObject({
    body: 'Edited',
    isFavorite: true,
  });
});

test.each(['__proto__', 'constructor', '7'])('a tag with the id %s keeps its links', async (id) => {
  const { read } = await openMergeDatabase(
    buildRecords({ tags: [buildTag({ id })], moodLogs: [buildMoodLog({ tagIds: [id] })] }),
  );

  expect(await read((sql) => selectRows(sql, MOOD_LOG_TABLE))).toMatchObject([{ tagIds: [id] }]);
});
