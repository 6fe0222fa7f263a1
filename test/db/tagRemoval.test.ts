import { softDeleteRecord } from '@/db/deletion';
import { deleteUnusedTag, mergeTags, resolveTagIds } from '@/db/tagRemoval';
import { createTag, getTagRow } from '@/db/tags';
import { countTagUses, getRecentTagUsage } from '@/db/tagUsage';

import { addEntry, addMoodLog } from '../support/records';
import { openTestDatabase } from '../support/testDatabase';

async function openJournal() {
  const { write, read } = await openTestDatabase();
  const addTag = (name) => write((transaction) => createTag(transaction, { name, emoji: null }));
  return { write, read, sourceId: await addTag('Job'), targetId: await addTag('Work') };
}

test('after a merge, a record that had both tags has the target once', async () => {
  const { write, read, sourceId, targetId } = await openJournal();
  await write((transaction) => addEntry(transaction, { tagNames: ['Job', 'Work'], moodScore: 4 }));
  await write((transaction) => addMoodLog(transaction, { tagNames: ['Job'], score: 2 }));

  await write((transaction) => mergeTags(transaction, { sourceId, targetId }));

  expect(await read((sql) => countTagUses(sql, targetId))).toBe(2);
  expect(await read(getRecentTagUsage)).toEqual(
    new Map([[targetId, { useCount: 2, meanScore: 3 }]]),
  );
});

test('the target of a merge remembers the id and name of the source', async () => {
  const { write, read, sourceId, targetId } = await openJournal();

  await write((transaction) => mergeTags(transaction, { sourceId, targetId }));

  expect(await read((sql) => getTagRow(sql, targetId))).toMatchObject({
    formerIds: [sourceId],
    formerNames: ['Job'],
  });
});

test('a draft’s id of a merged tag resolves to the target', async () => {
  const { write, read, sourceId, targetId } = await openJournal();

  await write((transaction) => mergeTags(transaction, { sourceId, targetId }));

  expect(await read((sql) => resolveTagIds(sql, [sourceId, 'unknown']))).toEqual([targetId]);
});

test('a tag of a record in Recently deleted cannot be deleted', async () => {
  const { write, read, sourceId } = await openJournal();
  const { id } = await write((transaction) => addMoodLog(transaction, { tagNames: ['Job'] }));
  await write((transaction) => softDeleteRecord(transaction, { type: 'moodLog', id }));

  expect(await read((sql) => countTagUses(sql, sourceId))).toBe(1);
  await expect(write((transaction) => deleteUnusedTag(transaction, sourceId))).rejects.toThrow(
    /FOREIGN KEY/,
  );
});
