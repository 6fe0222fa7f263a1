import { updateSettings } from '@/db/settings';
import { createTag } from '@/db/tags';
import { addDays, getRangeEndingOn } from '@/domain/day';

import { addWorkedExample, FOUR_WEEKS } from './workedExample';
import { buildReport } from '../../../bench/report';
import { addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
  await journal.write((transaction) => updateSettings(transaction, { language: 'en' }));
});
afterEach(() => journal.database.close());

async function renderBody(seed, options = {}, range = FOUR_WEEKS) {
  await journal.write(seed);
  return (await buildReport(journal, range, options)).split('<body>')[1];
}

function listTexts(html, pattern) {
  return (html.match(pattern) ?? []).map((element) =>
    element.replace(/(<[^>]*>|\s)+/g, ' ').trim(),
  );
}

const listDivs = (html, className) =>
  listTexts(html, new RegExp(`<div class="${className}".*?</div>`, 'gs'));
const listTableRows = (html) => listTexts(html, /<tr>.*?<\/tr>/gs).slice(1);
const listRemarks = (html) => listTexts(html, /<p class="remark">.*?<\/p>/gs);

describe('the worked example', () => {
  test('has its range in both calendars', async () => {
    expect(listDivs(await renderBody(addWorkedExample), 'dates')).toEqual([
      '8 Sha’ban – 5 Ramadan 1448 16 January – 12 February 2027',
    ]);
  });

  test('has the mean of its logs, their number and the days logged', async () => {
    expect(listDivs(await renderBody(addWorkedExample), 'figure')).toEqual([
      'Mean mood 3.3 of 5, Okay',
      'Mood logs 8 min 1, max 5',
      'Days logged 4 of 28',
    ]);
  });

  test('has the count and the share of each score', async () => {
    expect(listDivs(await renderBody(addWorkedExample), 'bar')).toEqual([
      '5 Great 1 13%',
      '4 Good 4 50%',
      '3 Okay –',
      '2 Low 2 25%',
      '1 Awful 1 13%',
    ]);
  });

  test('has a row for each week, with dashes for a week without logs', async () => {
    expect(listTableRows(await renderBody(addWorkedExample))).toEqual([
      '8 Sha’ban 1448 16 January 2027 2 of 7 4 2.5 1–5',
      '15 Sha’ban 1448 23 January 2027 – – – –',
      '22 Sha’ban 1448 30 January 2027 1 of 7 1 4.0 4',
      '29 Sha’ban 1448 6 February 2027 1 of 7 3 4.0 4',
    ]);
  });

  test('has a row for each day in a range of two weeks', async () => {
    const range = { firstDay: '2027-01-16', lastDay: '2027-01-29' };

    const rows = listTableRows(await renderBody(addWorkedExample, {}, range));

    expect([rows.length, rows[0]]).toEqual([
      14,
      '8 Sha’ban 1448 Saturday, 16 January 2027 3 2.7 1–5',
    ]);
  });

  test('counts a shorter last period by its own days', async () => {
    const range = { firstDay: '2027-01-16', lastDay: '2027-01-31' };

    const rows = listTableRows(await renderBody(addWorkedExample, {}, range));

    expect(rows.at(-1)).toContain('1 of 2');
  });

  test('has the count and the share of each tag, feelings first', async () => {
    const body = await renderBody(addWorkedExample, { hasTags: true });

    expect(listDivs(body, 'bar').slice(5)).toEqual(['Uneasy 3 38%', 'Clinic 1 13%']);
  });

  test('has its notes oldest first, each with both dates and its mood', async () => {
    expect(listDivs(await renderBody(addWorkedExample, { hasNotes: true }), 'note')).toEqual([
      '8 Sha’ban, 16 January 1 Awful Slept badly',
      '5 Ramadan, 12 February 4 Good Walked to work',
    ]);
  });

  test('is written in Arabic on request, whatever the app’s language', async () => {
    const body = await renderBody(addWorkedExample, { language: 'ar' });

    expect(listDivs(body, 'figure')[0]).toBe('متوسط المزاج ٣٫٣ من ٥، عادي');
  });
});

test.each([
  [{}, []],
  [{ hasTags: true }, ['Uneasy', 'Clinic']],
  [{ hasNotes: true }, ['Slept badly']],
])('with the options %j, the user’s text is %j', async (options, expectedTexts) => {
  const body = await renderBody(addWorkedExample, options);

  expect(body.match(/Uneasy|Clinic|Slept badly|Diary|Deleted|Before/g) ?? []).toEqual(
    expectedTexts,
  );
});

test('a starter tag is named in the language of the report', async () => {
  const body = await renderBody(
    async (transaction) => {
      await createTag(transaction, { name: 'العمل', emoji: null, starterKey: 'work' });
      await addMoodLog(transaction, { tagNames: ['العمل'] });
    },
    { hasTags: true },
  );

  expect(listDivs(body, 'bar').at(-1)).toBe('Work 1 100%');
});

test('markup in a tag or a note stays text', async () => {
  const body = await renderBody(
    async (transaction) => {
      await createTag(transaction, { name: '<img src=x>', emoji: null });
      await addMoodLog(transaction, { note: '</p><script>', tagNames: ['<img src=x>'] });
    },
    { hasTags: true, hasNotes: true },
  );

  expect(body.match(/(<|&#60;)(img|script)/g)).toEqual(['&#60;img', '&#60;script']);
});

test('a share that rounds to zero is shown as below one percent', async () => {
  const body = await renderBody(async (transaction) => {
    await addMoodLog(transaction, { score: 5 });
    for (let index = 0; index < 200; index += 1) await addMoodLog(transaction);
  });

  expect(listDivs(body, 'bar')[0]).toBe('5 Great 1 &#60;1%');
});

describe('with more notes than a page holds', () => {
  async function addSixtyNotes(transaction) {
    for (let index = 0; index < 60; index += 1) {
      const day = addDays(journal.today, -index);
      await addMoodLog(transaction, { day, note: `${index} days ago` });
    }
  }
  const renderNotes = () =>
    renderBody(addSixtyNotes, { hasNotes: true }, getRangeEndingOn(journal.today, 84));

  test('the newest ones are kept', async () => {
    const notes = listDivs(await renderNotes(), 'note');

    expect([notes[0], notes.at(-1)]).toEqual([
      expect.stringContaining(' 29 days ago'),
      expect.stringContaining(' 0 days ago'),
    ]);
  });

  test('the report says how many it shows', async () => {
    expect(listRemarks(await renderNotes())).toEqual([
      'The latest 30 of 60 notes are shown. Earlier ones did not fit.',
    ]);
  });
});

describe('with eight activities and no feeling', () => {
  async function addEightActivities(transaction) {
    const tagNames = [...'ABCDEFGH'];
    for (const name of tagNames) await createTag(transaction, { name, emoji: null });
    await addMoodLog(transaction, { tagNames });
  }

  test('the report says that there is no feeling', async () => {
    const [feelingRemark] = listRemarks(await renderBody(addEightActivities, { hasTags: true }));

    expect(feelingRemark).toBe('None for these dates.');
  });

  test('the report says how many activities it shows', async () => {
    const [, ...activityRemarks] = listRemarks(
      await renderBody(addEightActivities, { hasTags: true }),
    );

    expect(activityRemarks).toEqual(['The 6 most frequent of 8 are shown.']);
  });
});

test('a range of three years names the periods of its table and its trend', async () => {
  const body = await renderBody(addWorkedExample, {}, getRangeEndingOn(journal.today, 1_095));

  expect(body).toMatch(/Mean for every 2 weeks.*In periods of 12 weeks/s);
});

test('a range without logs says so and has no figure', async () => {
  const body = await renderBody(async () => undefined, { hasNotes: true });

  expect(listTexts(body, /<h2>.*?<\/h2>/gs)).toEqual(['No moods to report']);
});
