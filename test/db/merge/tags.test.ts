import { openMergeDatabase } from './openMergeDatabase';
import { buildMoodLog, buildTag, LATER } from '../../support/exportedRecords';

test('a tag whose name differs only in vowel marks merges into the stored tag', async () => {
  const storedTag = buildTag({ name: 'قراءة' });
  const journal = await openMergeDatabase({ tags: [storedTag] });

  await journal.merge({
    tags: [buildTag({ id: 'other', name: 'قِراءة' })],
    moodLogs: [buildMoodLog({ tagIds: ['other'] })],
  });

  expect(await journal.readRecords()).toMatchObject({
    tags: [storedTag],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

test('two namesakes in one file become one tag with one link', async () => {
  const journal = await openMergeDatabase({
    tags: [buildTag(), buildTag({ id: 'other', name: 'WORK' })],
    moodLogs: [buildMoodLog({ tagIds: ['tag', 'other'] })],
  });

  expect(await journal.readRecords()).toMatchObject({
    tags: [buildTag()],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

test('an unedited starter tag becomes its older namesake and keeps its records', async () => {
  const journal = await openMergeDatabase({
    tags: [buildTag({ id: 'starter', emoji: '💼', createdAt: LATER, updatedAt: LATER })],
    moodLogs: [buildMoodLog({ tagIds: ['starter'] })],
  });
  const originalTag = buildTag({ emoji: '🛠️', archived: true });

  await journal.merge({ tags: [originalTag] });

  expect(await journal.readRecords()).toMatchObject({
    tags: [originalTag],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

test('a tag that the user edited is not replaced by an older namesake', async () => {
  const editedTag = buildTag({
    id: 'edited',
    createdAt: LATER,
    updatedAt: '2026-07-01T00:00:00.000Z',
  });
  const journal = await openMergeDatabase({ tags: [editedTag] });

  await journal.merge({ tags: [buildTag({ archived: true })] });

  expect((await journal.readRecords()).tags).toEqual([editedTag]);
});

test('a tag renamed since the export keeps its new name', async () => {
  const renamedTag = buildTag({ name: 'Job', updatedAt: LATER });
  const journal = await openMergeDatabase({ tags: [renamedTag] });

  await journal.merge({ tags: [buildTag()] });

  expect((await journal.readRecords()).tags).toEqual([renamedTag]);
});

test('a rename can take a name that a later rename in the file frees', async () => {
  const journal = await openMergeDatabase({
    tags: [buildTag(), buildTag({ id: 'other', name: 'Job' })],
  });
  const tags = [
    buildTag({ name: 'Job', updatedAt: LATER }),
    buildTag({ id: 'other', name: 'Career', updatedAt: LATER }),
  ];

  await journal.merge({ tags });

  expect((await journal.readRecords()).tags).toEqual(tags);
});

test('a rename is skipped when another stored tag keeps that name', async () => {
  const tags = [buildTag(), buildTag({ id: 'other', name: 'Job' })];
  const journal = await openMergeDatabase({ tags });

  await journal.merge({ tags: [buildTag({ name: 'job', updatedAt: LATER })] });

  expect((await journal.readRecords()).tags).toEqual(tags);
});
