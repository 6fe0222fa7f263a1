import { readPhotoJpeg } from '@/db/photos';

import { importText, previewContent, readContent } from './files';
import { readExportedRecords } from '../../support/exportedRecords';
import { buildDayOneJson, buildDayOnePhotoFields } from '../../support/foreignFiles';
import { openTestDatabase } from '../../support/testDatabase';
import { createTestJpeg, createTestPng } from '../../support/testImages';
import { buildZip } from '../../support/zipFiles';

const [firstJpeg, secondJpeg] = [createTestJpeg({ shade: 10 }), createTestJpeg({ shade: 200 })];

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
});

const readEntries = async () => (await journal.read(readExportedRecords)).entries;

async function importEntries(...entries) {
  await importText(journal, buildDayOneJson(...entries));
  return readEntries();
}

function buildArchive(
  entries,
  photos = { 'photos/a.jpeg': firstJpeg, 'photos/b.jpeg': secondJpeg },
) {
  return buildZip({ 'Journal.json': buildDayOneJson(...entries), ...photos });
}

const countOmissions = async (file) => (await readContent(journal, file)).omissionCounts;

test('an entry keeps its title, text, star and tags', async () => {
  await importEntries({ text: '# العيد\nزرنا الجدة\\.', starred: true, tags: ['عائلة'] });

  const { entries, tags } = await journal.read(readExportedRecords);
  expect(tags).toMatchObject([{ name: 'عائلة' }]);
  expect(entries).toMatchObject([
    { title: 'العيد', body: 'زرنا الجدة.', isFavorite: true, tagIds: [tags[0].id] },
  ]);
});

test.each([
  ['its zone', '2024-04-16T23:00:00Z', 'Europe/Dublin', '2024-04-17', 60],
  ['its zone before its offset', '2024-04-16T20:00:00-07:00', 'Asia/Tokyo', '2024-04-17', 540],
  ['a zone named by its offset', '2024-04-17T02:00:00Z', 'GMT-0330', '2024-04-16', -210],
  ['its offset without a zone', '2024-04-16T20:00:00-0700', undefined, '2024-04-16', -420],
  ['its offset with an unknown zone', '2024-04-16T23:00:00+00:00', 'Nowhere', '2024-04-16', 0],
  ["the phone's zone without either", '2024-04-16T22:00:00Z', undefined, '2024-04-17', 180],
])(
  'the day follows %s',
  async (_description, creationDate, timeZone, entryDate, utcOffsetMinutes) => {
    const entries = await importEntries({ text: 'Text', creationDate, timeZone });

    expect(entries).toMatchObject([{ entryDate, utcOffsetMinutes }]);
  },
);

test('a title without text becomes the body', async () => {
  expect(await importEntries({ text: '# Only' })).toMatchObject([{ title: '', body: 'Only' }]);
});

test('a tag that is too long stays in the text', async () => {
  const tag = 'x'.repeat(31);

  expect(await importEntries({ text: 'Text', tags: [tag] })).toMatchObject([
    { body: `Text\n\n${tag}` },
  ]);
});

describe('text over the limit', () => {
  const text = 'كلمة '.repeat(12_000).trim();

  test('continues in a second entry', async () => {
    const [first, second] = await importEntries({ text });
    expect(`${first.body} ${second.body}`).toBe(text);
  });

  test('continues later on the same day', async () => {
    const [first, second] = await importEntries({ text });
    expect([second.entryDate, second.writtenAt > first.writtenAt]).toEqual([first.entryDate, true]);
  });
});

test('an invalid optional field does not cost the entry', async () => {
  const fields = { tags: 'one', photos: 7, timeZone: {}, uuid: 5, starred: 'no', videos: null };

  expect(await importEntries({ text: 'Kept', ...fields })).toMatchObject([{ body: 'Kept' }]);
});

describe.each([
  ['unreadableEntries', { text: 'Odd', creationDate: '2023-02-29T10:00:00Z' }],
  ['unreadableEntries', { text: 'Odd', creationDate: '1899-01-01T10:00:00Z' }],
  ['unreadableEntries', { text: 'Odd', creationDate: null }],
  ['unreadableEntries', { text: ['Odd'] }],
  ['futureEntries', { text: 'Odd', creationDate: '2031-01-01T10:00:00Z' }],
  ['emptyEntries', { text: ' \n' }],
])('for %s, the entry %j', (kind, entry) => {
  const file = buildDayOneJson(entry, { text: 'Kept' });

  test('is counted', async () => {
    expect(await countOmissions(file)).toEqual({ [kind]: 1 });
  });

  test('does not stop the rest', async () => {
    await importText(journal, file);

    expect(await readEntries()).toMatchObject([{ body: 'Kept' }]);
  });
});

test('counts video, audio and PDF, whether listed or only linked', async () => {
  const text = 'a ![](dayone-moment:/video/A) ![](dayone-moment:/audio/B)';
  const entry = { text, videos: [{ identifier: 'A' }, {}], pdfAttachments: [{}] };

  expect(await countOmissions(buildDayOneJson(entry))).toEqual({
    videos: 2,
    audioRecordings: 1,
    attachments: 1,
  });
});

test.each([
  ['no uuid', { text: 'Same', uuid: undefined }],
  ['one uuid', { text: 'Same', uuid: 'A' }],
])('two entries with %s are both imported, once', async (_description, entry) => {
  await importEntries(entry, entry);

  expect(await importEntries(entry, entry)).toHaveLength(2);
});

test('a new entry is added beside an edited one of the same minute', async () => {
  await importEntries({ text: 'First', uuid: 'A' });
  await journal.write(({ query }) => query('UPDATE entries SET updated_at = updated_at + 60000'));

  expect(await importEntries({ text: 'Second', uuid: 'B' })).toHaveLength(2);
});

test('an entry that changed in Day One differs, and keeps the stored text', async () => {
  await importEntries({ text: 'First' });

  const summary = await importText(journal, buildDayOneJson({ text: 'Changed' }));

  expect(summary).toMatchObject({ differingCount: 1, hasChanges: false });
});

describe('a zip', () => {
  test('brings every journal, also from inside a directory', async () => {
    const file = buildZip({
      'Export/Journal.json': buildDayOneJson({ text: 'One', uuid: 'A' }),
      'Export/سفر.json': buildDayOneJson({ text: 'Two', uuid: 'B' }),
      '__MACOSX/Export/._Journal.json': Uint8Array.of(0, 5, 22, 7, 255),
    });

    await importText(journal, file);

    expect(await readEntries()).toMatchObject([{ body: 'One' }, { body: 'Two' }]);
  });

  test('brings the photos in the order of their links', async () => {
    const { text, photos } = buildDayOnePhotoFields(['b', 'a']);

    await importText(journal, buildArchive([{ text, photos: photos.reverse() }]));

    const [{ photoIds }] = await readEntries();
    const jpegs = await Promise.all(
      photoIds.map((id) => journal.read((sql) => readPhotoJpeg(sql, id))),
    );
    expect(jpegs.map((jpeg) => [...jpeg])).toEqual([[...secondJpeg], [...firstJpeg]]);
  });

  test('keeps an entry that has only a title and a photo', async () => {
    const { text, photos } = buildDayOnePhotoFields(['a']);

    await importText(journal, buildArchive([{ text: `# Sea\n${text}`, photos }]));

    expect(await readEntries()).toMatchObject([
      { title: 'Sea', body: '', photoIds: [expect.any(String)] },
    ]);
  });

  test('finds a photo that has no type', async () => {
    const file = buildArchive([{ photos: [{ md5: 'a' }] }], { 'photos/a.png': createTestPng() });

    expect(await importText(journal, file)).toMatchObject({ addedPhotoCount: 1 });
  });

  test('counts a photo without a file, one without an MD5 and a link to nothing', async () => {
    const entry = { text: 'a ![](dayone-moment://X)', photos: [{ md5: 'z' }, { identifier: 'Y' }] };

    expect(await countOmissions(buildArchive([entry]))).toEqual({ missingPhotos: 3 });
  });

  test('keeps ten photos of an entry and counts the others', async () => {
    const names = [...'abcdefghijkl'];
    const photos = Object.fromEntries(names.map((name) => [`photos/${name}.jpeg`, firstJpeg]));

    const preview = await previewContent(
      journal,
      buildArchive([buildDayOnePhotoFields(names)], photos),
    );

    expect(preview).toMatchObject({
      summary: { addedPhotoCount: 10 },
      omissionCounts: { excessPhotos: 2 },
    });
  });

  describe('with an image that cannot be decoded', () => {
    const file = buildArchive([{ text: 'Kept', photos: [{ md5: 'a' }] }], {
      'photos/a.jpeg': 'no',
    });

    test('counts it', async () => {
      expect(await importText(journal, file)).toMatchObject({ unreadablePhotoCount: 1 });
    });

    test('keeps the text of its entry', async () => {
      await importText(journal, file);

      expect(await readEntries()).toMatchObject([{ body: 'Kept', photoIds: [] }]);
    });
  });

  test('changes nothing the second time', async () => {
    const file = buildArchive([
      buildDayOnePhotoFields(['a', 'b']),
      { text: 'a'.repeat(60_000), tags: ['t'] },
    ]);
    await importText(journal, file);

    const summary = await importText(journal, file);

    expect(summary).toMatchObject({ hasChanges: false, differingCount: 0, unchangedCount: 3 });
  });

  test('adds its photos to the entries that the JSON alone brought', async () => {
    const entry = { text: 'Text', photos: [{ md5: 'a' }] };
    await importEntries(entry);

    await importText(journal, buildArchive([entry]));

    expect(await readEntries()).toMatchObject([{ body: 'Text', photoIds: [expect.any(String)] }]);
  });
});
