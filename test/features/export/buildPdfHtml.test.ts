import { softDeleteRecord } from '@/db/deletion';
import { setEntryFavorite } from '@/db/entries';
import { saveGratitudeNote } from '@/db/gratitude';
import { updateSettings } from '@/db/settings';
import { createTag } from '@/db/tags';
import { listDays } from '@/domain/day';
import { buildPdfHtml } from '@/features/export/pdf/buildPdfHtml';

import { addDailyEntries } from './addDailyEntries';
import { createFakeDeviceLocale } from '../../../dev/fakes/deviceLocale';
import { addEntry, addMoodLog } from '../../support/records';
import { openTestDatabase } from '../../support/testDatabase';

jest.useRealTimers();

const fonts = { naskh: 'AAAA', naskhSemibold: 'BBBB', sans: 'CCCC' };

let journal;
beforeEach(async () => {
  journal = await openTestDatabase();
  await journal.write((transaction) => updateSettings(transaction, { language: 'en' }));
});
afterEach(() => journal.database.close());

function buildPdf(range) {
  const deviceLocale = { ...createFakeDeviceLocale(), uses24HourClock: () => true };
  return buildPdfHtml(journal.database, { fonts, deviceLocale, range });
}

async function buildHtml(seed, range) {
  await journal.write(seed);
  return (await buildPdf(range)).html;
}

function listElementTexts(html, tagName) {
  const elements = html.match(new RegExp(`<${tagName}\\b.*?</${tagName}>`, 'gs')) ?? [];
  return elements.map((element) => element.replace(/(<[^>]*>|\s)+/g, ' ').trim());
}

function addEntriesAcrossRamadanStart(transaction) {
  const days = ['2027-02-08', '2027-02-07', '2027-02-12'];
  return Promise.all(days.map((day) => addEntry(transaction, { day, body: `on ${day}` })));
}

test('only a favourite entry has a star', async () => {
  const html = await buildHtml(async (transaction) => {
    const { id } = await addEntry(transaction);
    await addEntry(transaction);
    await setEntryFavorite(transaction, { id, isFavorite: true });
  });

  expect(html.match(/aria-label="Favourite"/g)).toHaveLength(1);
});

test('a feeling is printed as a tag', async () => {
  const html = await buildHtml(async (transaction) => {
    await createTag(transaction, { name: 'Calm', emoji: null, kind: 'feeling' });
    await addMoodLog(transaction, { tagNames: ['Calm'] });
  });

  expect(listElementTexts(html, 'bdi')).toEqual(['Calm']);
});

test('the title page has the first and last day in both calendars, and the counts', async () => {
  const html = await buildHtml(addEntriesAcrossRamadanStart);

  expect(listElementTexts(html, 'header')[0]).toMatch(
    /^My Journal 30 Sha.ban – 5 Ramadan 1448 7 – 12 February 2027 3 Entries/,
  );
});

test.each([
  ['hijri', [expect.stringMatching(/^Sha.ban 1448$/), 'Ramadan 1448']],
  ['gregorian', ['February 2027']],
])('month headings follow the %s primary calendar', async (primaryCalendar, expectedHeadings) => {
  await journal.write((transaction) => updateSettings(transaction, { primaryCalendar }));

  const html = await buildHtml(addEntriesAcrossRamadanStart);

  expect(listElementTexts(html, 'h2')).toEqual(expectedHeadings);
});

test('a day heading has both dates', async () => {
  const html = await buildHtml((transaction) => addMoodLog(transaction));

  expect(listElementTexts(html, 'h3')).toEqual(['Friday, 5 Ramadan 1448 12 February 2027']);
});

test('a day lists its records by time, with mood and tags, and then its gratitude', async () => {
  const html = await buildHtml(async (transaction) => {
    await createTag(transaction, { name: 'Work', emoji: '💼' });
    await saveGratitudeNote(transaction, { day: journal.today, items: ['Tea', '', 'Rain'] });
    await addEntry(transaction, { title: 'Lunch', body: 'Soup', moodScore: 5, tagNames: ['Work'] });
    await addMoodLog(transaction, { time: '08:00', score: 2, note: 'Tired' });
  });

  expect(listElementTexts(html, 'article')).toEqual([
    'Low 08:00 Tired',
    'Great 12:00 💼 Work Lunch Soup',
    'Gratitude Tea Rain',
  ]);
});

test('a mood is drawn as the face of its score', async () => {
  const html = await buildHtml((transaction) => addMoodLog(transaction, { score: 4 }));

  expect(html.match(/(id="|href="#)mood4"/g)).toEqual(['id="mood4"', 'href="#mood4"']);
});

test('a day with only a gratitude note is printed', async () => {
  const html = await buildHtml((transaction) =>
    saveGratitudeNote(transaction, { day: journal.today, items: ['Tea', '', ''] }),
  );

  expect(listElementTexts(html, 'article')).toEqual(['Gratitude Tea']);
});

test('an Arabic document runs right to left', async () => {
  await journal.write((transaction) => updateSettings(transaction, { language: 'ar' }));

  expect(await buildHtml(addEntry)).toContain('<html lang="ar" dir="rtl">');
});

test('the fonts are embedded', async () => {
  const html = await buildHtml(addEntry);

  expect(html.match(/(?<=data:font\/ttf;base64,)\w+/g)).toEqual(Object.values(fonts));
});

test('each paragraph takes its own direction, or the entry’s when it has no letter', async () => {
  const html = await buildHtml((transaction) =>
    addEntry(transaction, { body: 'كان يومًا جميلًا\nA fine day\n123' }),
  );

  expect(html.match(/(?<=<p dir=")\w+/g)).toEqual(['rtl', 'ltr', 'rtl']);
});

test('markup in any user text is escaped', async () => {
  const text = '<u a="b">&lt;';

  const html = await buildHtml(async (transaction) => {
    await createTag(transaction, { name: text, emoji: text });
    await addEntry(transaction, { title: text, body: text, tagNames: [text] });
    await addMoodLog(transaction, { note: text });
    await saveGratitudeNote(transaction, { day: journal.today, items: [text, '', ''] });
  });

  expect(html).not.toContain('<u ');
  expect(html.match(/&#60;u a=&#34;b&#34;&#62;&#38;lt;/g)).toHaveLength(6);
});

test('a range includes both of its ends and nothing outside', async () => {
  const html = await buildHtml(addEntriesAcrossRamadanStart, {
    firstDay: '2027-02-07',
    lastDay: '2027-02-08',
  });

  expect(html.match(/on 2027-[\d-]+/g)).toEqual(['on 2027-02-07', 'on 2027-02-08']);
});

test('a journal with only deleted records is empty', async () => {
  await journal.write(async (transaction) => {
    const { id } = await addEntry(transaction, { moodScore: 3 });
    await softDeleteRecord(transaction, { type: 'entry', id });
  });

  expect(await buildPdf()).toEqual({ status: 'empty' });
});

describe('a journal over the page limit', () => {
  beforeEach(() =>
    journal.write((transaction) => addDailyEntries(transaction, 40, 'كلمة '.repeat(10_000))),
  );

  test('is split into ranges that cover each day once', async () => {
    const { status, parts } = await buildPdf();

    expect(status).toBe('tooLarge');
    expect(parts.flatMap(listDays)).toEqual(
      listDays({ firstDay: '2027-01-04', lastDay: '2027-02-12' }),
    );
  });

  test('can be built for each suggested range', async () => {
    const { parts } = await buildPdf();

    const results = await Promise.all(parts.map(buildPdf));

    expect(results.map((result) => result.status)).toEqual(['built', 'built', 'built']);
  });
});

test('short lines count toward the page limit', async () => {
  await journal.write((transaction) => addDailyEntries(transaction, 4, 'a\n'.repeat(5_000)));

  expect((await buildPdf()).status).toBe('tooLarge');
});

test('a paragraph takes the direction of most of its letters', async () => {
  const html = await buildHtml((transaction) =>
    addEntry(transaction, { body: 'OK اليوم كان جميلًا.' }),
  );

  expect(html).toMatch(/<p dir="rtl"[^>]*>OK /);
});

describe('an Arabic document with locale settings', () => {
  beforeEach(() =>
    journal.write((transaction) =>
      updateSettings(transaction, {
        language: 'ar',
        arabicDigits: 'western',
        monthNameSet: 'levantIraq',
      }),
    ),
  );

  test('has the chosen month names', async () => {
    expect(await buildHtml(addEntry)).toContain('12 شباط');
  });

  test('has only the chosen digits', async () => {
    expect(await buildHtml(addEntry)).not.toMatch(/[٠-٩]/);
  });
});
