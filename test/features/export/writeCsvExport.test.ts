import Papa from 'papaparse';

import { softDeleteRecord } from '@/db/deletion';
import { setEntryFavorite } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { updateSettings } from '@/db/settings';
import { createTag } from '@/db/tags';
import { addDays } from '@/domain/day';
import { writeCsvExport } from '@/features/export/writeCsvExport';

import { createFakeExportFiles } from '../../../dev/fakes/exportFiles';
import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

async function exportCsv(seed, range) {
  const { database, write } = await openTestDatabase();
  await write(seed);
  const exportFiles = createFakeExportFiles();
  const uri = await writeCsvExport(database, await exportFiles.createWriter('journal.csv'), {
    range,
  });
  await database.close();
  return exportFiles.files.get(uri).join('');
}

async function exportRows(seed, range) {
  const options = { header: true, skipEmptyLines: true, newline: '\r\n', delimiter: ',' };
  return Papa.parse(await exportCsv(seed, range), options).data;
}

test('an empty journal gives a byte order mark and the header line', async () => {
  expect(await exportCsv(async () => undefined)).toMatch(
    /^\uFEFF"record_type",[^\n]*"favorite"\r\n$/,
  );
});

test('an entry is one row with both dates, its mood and its tags', async () => {
  const rows = await exportRows(async (transaction) => {
    await createTag(transaction, { name: 'Work', emoji: '💼' });
    await createTag(transaction, { name: 'قهوة', emoji: null });
    const content = { title: 'Title', body: 'Body', moodScore: 4, tagNames: ['Work', 'قهوة'] };
    await addEntry(transaction, { day: '2025-03-01', time: '01:30', ...content });
  });

  expect(rows).toEqual([
    {
      record_type: 'entry',
      date: '2025-03-01',
      hijri_date: '1446-09-01',
      time: '01:30',
      utc_offset_minutes: '180',
      mood_score: '4',
      tags: 'Work | قهوة',
      title: 'Title',
      text: 'Body',
      id: expect.any(String),
      favorite: '0',
    },
  ]);
});

test('entries and mood logs are interleaved, oldest first', async () => {
  const rows = await exportRows(async (transaction) => {
    await addMoodLog(transaction, { time: '18:00', note: 'third' });
    await addEntry(transaction, { time: '09:00', body: 'second' });
    await addMoodLog(transaction, { day: '1950-01-01', note: 'first' });
  });

  expect(rows).toMatchObject([
    { record_type: 'mood', text: 'first' },
    { record_type: 'entry', text: 'second', mood_score: '' },
    { record_type: 'mood', text: 'third' },
  ]);
});

test('the Hijri date follows the day adjustment', async () => {
  const rows = await exportRows(async (transaction) => {
    await updateSettings(transaction, { hijriOffset: 1 });
    await addMoodLog(transaction, { day: '2025-03-01' });
  });

  expect(rows).toMatchObject([{ hijri_date: '1446-09-02' }]);
});

test('a favourite entry is marked', async () => {
  const rows = await exportRows(async (transaction) => {
    const { id } = await addEntry(transaction);
    await setEntryFavorite(transaction, { id, isFavorite: true });
  });

  expect(rows).toMatchObject([{ favorite: '1' }]);
});

test('a feeling is listed with the other tags', async () => {
  const rows = await exportRows(async (transaction) => {
    await createTag(transaction, { name: 'Work', emoji: null });
    await createTag(transaction, { name: 'Calm', emoji: null, kind: 'feeling' });
    await addMoodLog(transaction, { tagNames: ['Work', 'Calm'] });
  });

  expect(rows).toMatchObject([{ tags: 'Work | Calm' }]);
});

test('a range includes both of its ends and no other day', async () => {
  const days = ['2027-01-09', '2027-01-10', '2027-01-12', '2027-01-13'];

  const rows = await exportRows(
    async (transaction) => {
      for (const day of days) await addMoodLog(transaction, { day });
    },
    { firstDay: '2027-01-10', lastDay: '2027-01-12' },
  );

  expect(rows.map((row) => row.date)).toEqual(['2027-01-10', '2027-01-12']);
});

test('a day with only a gratitude note has no row', async () => {
  const rows = await exportRows((transaction) =>
    saveGratitudeNote(transaction, { day: '2027-02-12', items: ['Tea', '', ''] }),
  );

  expect(rows).toEqual([]);
});

test('a record from before 1970 has its local time', async () => {
  const rows = await exportRows((transaction) =>
    addMoodLog(transaction, { day: '1950-01-01', time: '00:05' }),
  );

  expect(rows).toMatchObject([{ date: '1950-01-01', time: '00:05' }]);
});

test('an adjustment from this year leaves the Hijri date of an earlier Eid', async () => {
  const rows = await exportRows(async (transaction) => {
    await updateSettings(transaction, { hijriAdjustments: [{ year: 1446, month: 9, offset: -1 }] });
    await addMoodLog(transaction, { day: '2024-04-10' });
    await addMoodLog(transaction, { day: '2025-03-01' });
  });

  expect(rows).toMatchObject([{ hijri_date: '1445-10-01' }, { hijri_date: '1446-08-30' }]);
});

test('deleted records are left out', async () => {
  const rows = await exportRows(async (transaction) => {
    const entry = await addEntry(transaction, { moodScore: 2 });
    const moodLog = await addMoodLog(transaction);
    await softDeleteRecord(transaction, { type: 'entry', id: entry.id });
    await softDeleteRecord(transaction, { type: 'moodLog', id: moodLog.id });
  });

  expect(rows).toEqual([]);
});

test('records with the same time appear once each across pages', async () => {
  const rows = await exportRows(async (transaction) => {
    for (let index = 0; index < 300; index += 1) {
      const day = addDays('2026-01-01', index % 3);
      await addEntry(transaction, { day });
      await addMoodLog(transaction, { day });
    }
  });

  expect([rows.length, new Set(rows.map((row) => row.id)).size]).toEqual([600, 600]);
});

test('quotes, commas, line breaks and emoji stay in one cell', async () => {
  const body = 'قال: "نعم"، ثم, 🌙\r\nsecond; line\n';

  const rows = await exportRows((transaction) => addEntry(transaction, { body }));

  expect(rows).toMatchObject([{ text: body }]);
});

test.each(['=1+1', '+1', '- first\n- second', '@home', '\t=1', '\r=1'])(
  'the text %j gets an apostrophe, so a spreadsheet shows it as text',
  async (body) => {
    const rows = await exportRows((transaction) => addEntry(transaction, { body }));

    expect(rows).toMatchObject([{ text: `'${body}` }]);
  },
);

test('a title and a tag that look like formulas get an apostrophe', async () => {
  const rows = await exportRows(async (transaction) => {
    await createTag(transaction, { name: '+sport', emoji: null });
    await addEntry(transaction, { title: '=A1', tagNames: ['+sport'] });
  });

  expect(rows).toMatchObject([{ title: "'=A1", tags: "'+sport" }]);
});

test('a negative UTC offset stays a number', async () => {
  const rows = await exportRows((transaction) =>
    addMoodLog({ ...transaction, now: { ...transaction.now, utcOffsetMinutes: -300 } }),
  );

  expect(rows).toMatchObject([{ utc_offset_minutes: '-300' }]);
});
