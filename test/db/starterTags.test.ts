import { areStarterTagsOutdated, updateStarterTags } from '@/db/starterTags';
import { deleteUnusedTag } from '@/db/tagRemoval';
import { createTag, listTags, updateTag } from '@/db/tags';
import { createI18n } from '@/i18n/createI18n';
import { listStarterTags } from '@/i18n/starterTags';

import { openTestDatabase } from '../support/testDatabase';

const ENGLISH_TAGS = listStarterTags(createI18n('en').t);
const ARABIC_TAGS = listStarterTags(createI18n('ar').t);

/** A journal as 1.0.0 began it, with Work as its only tag. */
async function openJournal() {
  const { write, read } = await openTestDatabase();
  await write((transaction) => createTag(transaction, ENGLISH_TAGS[0]));
  return {
    write,
    read,
    applyTags: (tags) => write((transaction) => updateStarterTags(transaction, tags)),
    listNames: async () => (await read(listTags)).map(({ name }) => name),
  };
}

test('an existing journal gains only the fifteen feelings', async () => {
  const { read, applyTags } = await openJournal();

  await applyTags(ENGLISH_TAGS);

  const kinds = (await read(listTags)).map(({ kind }) => kind);
  expect(kinds).toEqual(['activity', ...Array(15).fill('feeling')]);
});

test('the starter tags are not outdated after an update', async () => {
  const { read, applyTags } = await openJournal();

  await applyTags(ENGLISH_TAGS);

  expect(await read((sql) => areStarterTagsOutdated(sql, ENGLISH_TAGS))).toBe(false);
});

test('a deleted feeling does not return', async () => {
  const { read, write, applyTags, listNames } = await openJournal();
  await applyTags(ENGLISH_TAGS);
  const feeling = (await read(listTags)).at(-1);
  await write((transaction) => deleteUnusedTag(transaction, feeling.id));

  await applyTags(ENGLISH_TAGS);

  expect(await listNames()).not.toContain(feeling.name);
});

test('an unedited starter tag follows the language', async () => {
  const { applyTags, listNames } = await openJournal();

  await applyTags(ARABIC_TAGS);

  expect((await listNames())[0]).toBe('العمل');
});

test('a renamed starter tag keeps its name', async () => {
  const { read, write, applyTags, listNames } = await openJournal();
  const [workTag] = await read(listTags);
  await write((transaction) => updateTag(transaction, { ...workTag, name: 'Office' }));

  await applyTags(ARABIC_TAGS);

  expect((await listNames())[0]).toBe('Office');
});

describe('a starter name that the user’s own tag has', () => {
  let journal;

  beforeEach(async () => {
    journal = await openJournal();
    await journal.write((transaction) => createTag(transaction, { name: 'العمل', emoji: null }));
    await journal.write((transaction) => createTag(transaction, { name: 'قلق', emoji: null }));
    await journal.applyTags(ARABIC_TAGS);
  });

  test('is left to that tag', async () => {
    expect((await journal.listNames()).slice(0, 3)).toEqual(['Work', 'العمل', 'قلق']);
  });

  test('does not leave the starter tags outdated', async () => {
    expect(await journal.read((sql) => areStarterTagsOutdated(sql, ARABIC_TAGS))).toBe(false);
  });
});
