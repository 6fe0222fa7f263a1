import { getRangeEndingOn, listDays } from '@/domain/day';
import { applyGratitudeEdit, areItemsWithinLimit, selectPrompt } from '@/domain/gratitude';
import { gratitude } from '@/i18n/catalogs/gratitude';

const WEEK = listDays(getRangeEndingOn('2027-02-12', 7));

describe.each(['ar', 'en'])('the %s prompts', (language) => {
  const { neutral, faith } = gratitude[language].prompts;

  test.each([
    ['neutral', neutral],
    ['faith', faith],
  ])('fill a week of fields from the %s list without a repeat', (_kind, prompts) => {
    const shownPrompts = WEEK.flatMap((day) =>
      [0, 1, 2].map((index) => selectPrompt(prompts, day, index)),
    );
    expect(new Set(shownPrompts).size).toBe(21);
  });

  test('have no prompt in both lists', () => {
    expect(neutral.filter((prompt) => faith.includes(prompt))).toEqual([]);
  });

  test('have no religious word in the neutral list', () => {
    expect(neutral.join(' ')).not.toMatch(/God|pray|bless|الله|دعاء|نعمة/i);
  });
});

test('an edit keeps the edits of other days', () => {
  const draft = { edits: { '2027-02-11': ['a', '', ''] }, baseChecksums: {} };

  expect(applyGratitudeEdit(draft, '2027-02-12', ['b', '', ''], ['', '', '']).edits).toEqual({
    '2027-02-11': ['a', '', ''],
    '2027-02-12': ['b', '', ''],
  });
});

test('typing the stored text again removes the edit', () => {
  const draft = { edits: { '2027-02-12': ['ab', '', ''] }, baseChecksums: {} };

  expect(applyGratitudeEdit(draft, '2027-02-12', ['a', '', ''], ['a', '', '']).edits).toEqual({});
});

test.each([
  [200, true],
  [201, false],
])('an item of %i emoji is within the limit: %s', (length, expected) => {
  expect(areItemsWithinLimit(['', '🌙'.repeat(length), ''])).toBe(expected);
});
