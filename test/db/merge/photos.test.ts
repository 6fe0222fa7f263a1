import { purgeAllDeletedRecords } from '@/db/deletion';
import { mergeRecords } from '@/db/merge';
import { readPhotoJpeg } from '@/db/photos';
import { journalExportSchema } from '@/domain/exportFormat';

import { openMergeDatabase } from './openMergeDatabase';
import { buildEntry, buildMoodLog, buildRecords, LATER } from '../../support/exportedRecords';
import { createTestPhoto } from '../../support/testImages';

const PHOTOS = {
  first: createTestPhoto({ shade: 10 }),
  second: createTestPhoto({ shade: 200 }),
};
const ENTRY = buildEntry({ photoIds: ['second', 'first'] });

function createReader(photos: Record<string, typeof PHOTOS.first> = PHOTOS) {
  return jest.fn(async (id: string) => photos[id] ?? null);
}

async function openJournalWithPhotos() {
  const journal = await openMergeDatabase();
  await journal.merge({ entries: [ENTRY] }, { readPhoto: createReader() });
  return journal;
}

test('an entry arrives with its photos in order', async () => {
  const { merge, readRecords } = await openMergeDatabase();

  const summary = await merge({ entries: [ENTRY] }, { readPhoto: createReader() });

  expect(summary.addedPhotoCount).toBe(2);
  expect((await readRecords()).entries).toEqual([ENTRY]);
});

test('a photo keeps its bytes', async () => {
  const { read } = await openJournalWithPhotos();

  const jpeg = await read((sql) => readPhotoJpeg(sql, 'first'));

  expect([...jpeg!]).toEqual([...PHOTOS.first.jpeg]);
});

test('a second merge changes nothing', async () => {
  const { merge } = await openJournalWithPhotos();

  const summary = await merge({ entries: [ENTRY] }, { readPhoto: createReader() });

  expect(summary.hasChanges).toBe(false);
});

test('a second merge reads no photo', async () => {
  const { merge } = await openJournalWithPhotos();
  const reader = createReader();

  await merge({ entries: [ENTRY] }, { readPhoto: reader });

  expect(reader).not.toHaveBeenCalled();
});

test('a plan counts a photo that two entries share once', async () => {
  const { preview } = await openMergeDatabase();

  const summary = await preview({ entries: [ENTRY, { ...ENTRY, id: 'copy' }] });

  expect(summary.addedPhotoCount).toBe(2);
});

describe('a photo that a later version lacks', () => {
  const records = { entries: [{ ...ENTRY, photoIds: ['first'], updatedAt: LATER }] };

  test('stays in Recently deleted', async () => {
    const { merge, read } = await openJournalWithPhotos();

    const summary = await merge(records);

    expect(summary.keptVersionCount).toBe(1);
    expect(await read((sql) => readPhotoJpeg(sql, 'second'))).not.toBeNull();
  });

  test('is the only one that the purge erases', async () => {
    const { merge, read, write } = await openJournalWithPhotos();
    await merge(records);

    await write(purgeAllDeletedRecords);

    expect(await read((sql) => readPhotoJpeg(sql, 'second'))).toBeNull();
    expect(await read((sql) => readPhotoJpeg(sql, 'first'))).not.toBeNull();
  });
});

describe.each(['newerWins', 'keepStored'] as const)(
  'an unreadable photo under %s',
  (conflictRule) => {
    const options = { conflictRule, readPhoto: createReader({ first: PHOTOS.first }) };

    test('is counted, and the rest of its entry arrives', async () => {
      const { merge, readRecords } = await openMergeDatabase();

      const summary = await merge({ entries: [ENTRY] }, options);

      expect(summary).toMatchObject({ addedPhotoCount: 1, unreadablePhotoCount: 1 });
      expect((await readRecords()).entries).toEqual([{ ...ENTRY, photoIds: ['first'] }]);
    });

    test('does not make a second merge change anything', async () => {
      const { merge } = await openMergeDatabase();
      await merge({ entries: [ENTRY] }, options);

      expect((await merge({ entries: [ENTRY] }, options)).hasChanges).toBe(false);
    });

    test('arrives with a later file that has it', async () => {
      const { merge, readRecords } = await openMergeDatabase();
      await merge({ entries: [ENTRY] }, options);

      await merge({ entries: [ENTRY] }, { conflictRule, readPhoto: createReader() });

      expect((await readRecords()).entries).toMatchObject([{ photoIds: ENTRY.photoIds }]);
    });
  },
);

test('an entry that loses its only photo keeps its title as its body', async () => {
  const { merge, readRecords } = await openMergeDatabase();

  await merge({ entries: [{ ...ENTRY, title: 'Sea', body: '' }] });

  expect((await readRecords()).entries).toMatchObject([{ body: 'Sea', photoIds: [] }]);
});

test('an entry without text that loses its only photo keeps its mood', async () => {
  const { merge, readRecords } = await openMergeDatabase();

  await merge({ entries: [{ ...ENTRY, body: '', moodLogId: 'log' }], moodLogs: [buildMoodLog()] });

  expect(await readRecords()).toEqual(buildRecords({ moodLogs: [buildMoodLog()] }));
});

test('a merge that stops between two photos leaves nothing', async () => {
  const { write, read, readRecords } = await openMergeDatabase();
  const options = { conflictRule: 'newerWins', readPhoto: createReader() } as const;

  const result = write((transaction) =>
    mergeRecords(transaction, buildRecords({ entries: [ENTRY] }), options, () => {
      throw new Error('Cancelled');
    }),
  );

  await expect(result).rejects.toThrow('Cancelled');
  expect(await readRecords()).toEqual(buildRecords());
  expect(await read((sql) => readPhotoJpeg(sql, 'second'))).toBeNull();
});

describe('a record that was imported from a file without photos', () => {
  const createDerivedId = (digit: number) => `0000000${digit}-0000-8000-8000-000000000000`;
  const options = { conflictRule: 'keepStored', readPhoto: createReader() } as const;

  test.each([
    ['photos', { photoIds: ENTRY.photoIds }],
    ['star', { isFavorite: true }],
  ])('gains the %s', async (_, expectedFields) => {
    const id = createDerivedId(1);
    const { merge, readRecords } = await openMergeDatabase({ entries: [buildEntry({ id })] });

    await merge({ entries: [{ ...ENTRY, id: createDerivedId(2), isFavorite: true }] }, options);

    expect((await readRecords()).entries).toMatchObject([{ id, ...expectedFields }]);
  });

  describe('when it was a standalone log', () => {
    const [storedLogId, logId, id] = [createDerivedId(1), createDerivedId(2), createDerivedId(3)];
    const records = {
      entries: [{ ...ENTRY, id, body: '', moodLogId: logId }],
      moodLogs: [buildMoodLog({ id: logId })],
    };
    const openJournalWithLog = () =>
      openMergeDatabase({ moodLogs: [buildMoodLog({ id: storedLogId })] });

    test('becomes one entry', async () => {
      const { merge, readRecords } = await openJournalWithLog();

      await merge(records, options);

      expect(await readRecords()).toMatchObject({
        entries: [{ moodLogId: storedLogId, photoIds: ENTRY.photoIds }],
        moodLogs: [{ id: storedLogId }],
      });
    });

    test('is not changed by a second merge', async () => {
      const { merge, readRecords } = await openJournalWithLog();
      await merge(records, options);
      const expectedRecords = await readRecords();

      expect((await merge(records, options)).hasChanges).toBe(false);
      expect(await readRecords()).toEqual(expectedRecords);
    });
  });
});

test.each([
  [true, { body: '', photoIds: ['first'] }],
  [false, { body: '', photoIds: [] }],
  [false, { photoIds: ['first', 'first'] }],
  [false, { photoIds: ['../first'] }],
  [false, { photoIds: [...'abcdefghijk'] }],
])('the validity of an exported entry is %s with %j', (isValid, fields) => {
  expect(journalExportSchema.shape.entries.safeParse([buildEntry(fields)]).success).toBe(isValid);
});
