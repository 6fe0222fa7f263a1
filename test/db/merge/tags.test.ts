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
    tags: [{ ...storedTag, formerIds: ['other'] }],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

test('two tags of one name in a file become one tag with one link', async () => {
  const journal = await openMergeDatabase({
    tags: [buildTag(), buildTag({ id: 'other', name: 'WORK' })],
    moodLogs: [buildMoodLog({ tagIds: ['tag', 'other'] })],
  });

  expect(await journal.readRecords()).toMatchObject({
    tags: [buildTag({ formerIds: ['other'] })],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

test('an unedited starter tag becomes the older tag of its name and keeps its records', async () => {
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

test('a tag that the user edited is not replaced by an older tag of its name', async () => {
  const editedTag = buildTag({
    id: 'edited',
    createdAt: LATER,
    updatedAt: '2026-07-01T00:00:00.000Z',
  });
  const journal = await openMergeDatabase({ tags: [editedTag] });

  await journal.merge({ tags: [buildTag({ archived: true })] });

  expect((await journal.readRecords()).tags).toEqual([{ ...editedTag, formerIds: ['tag'] }]);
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

test('a rename reaches a journal that has the tag under another id', async () => {
  const journal = await openMergeDatabase({ tags: [buildTag()] });
  await journal.merge({ tags: [buildTag({ id: 'other' })] });

  await journal.merge({ tags: [buildTag({ id: 'other', name: 'Job', updatedAt: LATER })] });

  expect((await journal.readRecords()).tags).toMatchObject([{ id: 'tag', name: 'Job' }]);
});

test('a tag that was merged into another does not come back', async () => {
  const mergedTag = buildTag({ formerIds: ['job'], formerNames: ['Job'] });
  const journal = await openMergeDatabase({ tags: [mergedTag] });

  await journal.merge({
    tags: [buildTag({ id: 'job', name: 'Job', updatedAt: LATER }), buildTag()],
    moodLogs: [buildMoodLog({ tagIds: ['job'] })],
  });

  expect(await journal.readRecords()).toMatchObject({
    tags: [mergedTag],
    moodLogs: [{ tagIds: ['tag'] }],
  });
});

describe('the starter tags of a new phone', () => {
  const times = { createdAt: LATER, updatedAt: LATER };
  const starterTag = buildTag({ id: 'starter', starterKey: 'work', ...times });
  const moodLogs = [buildMoodLog({ tagIds: ['starter'] })];

  test('become the starter tags of a file in the other language', async () => {
    const journal = await openMergeDatabase({ tags: [starterTag], moodLogs });
    const tags = [buildTag({ name: 'العمل', starterKey: 'work' })];

    await journal.merge({ tags });

    expect(await journal.readRecords()).toMatchObject({ tags, moodLogs: [{ tagIds: ['tag'] }] });
  });

  test('are removed when unused and absent from the file', async () => {
    const journal = await openMergeDatabase({ tags: [starterTag] });
    const tags = [buildTag({ name: 'Job' })];

    await journal.merge({ tags });

    expect((await journal.readRecords()).tags).toEqual(tags);
  });

  test('stay when a record has them', async () => {
    const journal = await openMergeDatabase({ tags: [starterTag], moodLogs });

    await journal.merge({ tags: [buildTag({ name: 'Job' })] });

    expect((await journal.readRecords()).tags).toContainEqual(starterTag);
  });

  test('stay when the file has no tag of their kind', async () => {
    const feeling = { ...starterTag, kind: 'feeling' as const };
    const journal = await openMergeDatabase({ tags: [feeling] });

    await journal.merge({ tags: [buildTag({ name: 'Job' })] });

    expect((await journal.readRecords()).tags).toContainEqual(feeling);
  });
});
