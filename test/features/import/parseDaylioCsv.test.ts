import { ImportFileError, type ImportErrorDetails } from '@/features/import/importFileError';
import { parseDaylioCsv } from '@/features/import/sources/daylioCsv/parseDaylioCsv';

import { buildDaylioCsv, DAYLIO_HEADER, readFixture } from './files';

function parseRow(cells: Record<string, string>) {
  return parseDaylioCsv(buildDaylioCsv(cells))[0];
}

test('reads the fields of a Daylio row', () => {
  const [firstRow] = parseDaylioCsv(readFixture('daylio.csv'));

  expect(firstRow).toEqual({
    day: '2027-02-11',
    time: '20:05',
    moodLabel: 'rad',
    activities: ['family', 'good meal'],
    title: 'Dinner',
    note: 'Lentil soup, bread & tea\nHome by ten <3',
  });
});

test('keeps the rows in file order', () => {
  const rows = parseDaylioCsv(readFixture('daylio.csv'));

  expect(rows.map((row) => row.moodLabel)).toEqual(['rad', 'meh', 'مرهق', 'calm']);
});

describe('a file that was saved again', () => {
  const row = { activities: 'a | b | c | d | e | f | g | h | i', note: 'one\ntwo' };
  const cleanText = buildDaylioCsv(row, { mood: 'bad' });

  test.each([
    ['a BOM', `\ufeff${cleanText}`],
    ['CRLF', cleanText.replaceAll('\n', '\r\n')],
    ['mixed line endings', cleanText.replace('\n', '\r\n')],
    ['semicolons', cleanText.replaceAll(',', ';')],
    ['tabs', cleanText.replaceAll(',', '\t')],
    ['empty rows', `${cleanText.replace('\n', '\n\n,,,,,,,\n')}\n`],
    ['other header case', cleanText.replace('full_date', ' Full Date').replace('mood', 'MOOD')],
    ['title rows', `My moods, 2024\n\n${cleanText}`],
    ['an empty last column', cleanText.replace('note\n', 'note,\n').replaceAll('"\n', '",\n')],
    ['no trailing empty cells', cleanText.replace('"bad","","",""', '"bad"')],
    ['no final line break', cleanText.trimEnd()],
  ])('reads like a clean one with %s', (_, text) => {
    expect(parseDaylioCsv(text)).toEqual(parseDaylioCsv(cleanText));
  });
});

test('reads columns by name', () => {
  const text =
    'note,mood,note_title,activities,time,full_date\nHello,sad ,Title,,9:00,2024-03-31\n';

  expect(parseDaylioCsv(text)).toEqual([
    {
      day: '2024-03-31',
      time: '09:00',
      moodLabel: 'sad',
      activities: [],
      title: 'Title',
      note: 'Hello',
    },
  ]);
});

test('needs no note_title', () => {
  const text = 'full_date,time,mood,activities,note\n2024-03-31,9:00,sad,,Hello\n';

  expect(parseDaylioCsv(text)).toMatchObject([{ title: '', note: 'Hello' }]);
});

test.each([
  ['18:52', '18:52'],
  ['6:50 pm', '18:50'],
  ['12:00 AM', '00:00'],
  ['12:30 p.m.', '12:30'],
  ['7:15 a. m.', '07:15'],
  ['8:05\u202fPM', '20:05'],
  ['8:05:00 PM', '20:05'],
  ['20.05', '20:05'],
  ['٨:٠٥ م', '20:05'],
  ['\u200f١٢:١٠ ص', '00:10'],
  ['٨:٠٥ مساءً', '20:05'],
])('reads the time %s as %s', (time, expectedTime) => {
  expect(parseRow({ time })?.time).toBe(expectedTime);
});

test.each(['2024/3/31', '2024-03-31 00:00:00', '٢٠٢٤-٠٣-٣١', '31.03.2024', '3/31/2024'])(
  'reads the date %s as 2024-03-31',
  (date) => {
    expect(parseRow({ full_date: date })?.day).toBe('2024-03-31');
  },
);

test.each([
  ['31/03/2024', '2024-02-01'],
  ['03/31/2024', '2024-01-02'],
])('another row dated %s makes 01/02/2024 mean %s', (otherDate, expectedDay) => {
  const text = buildDaylioCsv({ full_date: '01/02/2024' }, { full_date: otherDate });

  expect(parseDaylioCsv(text)[0]?.day).toBe(expectedDay);
});

test.each([
  ['cook  | movies / tv | walk ', ['cook', 'movies / tv', 'walk']],
  ['a|b |  | c |', ['a|b', 'c']],
])('splits the activities "%s"', (activities, expectedActivities) => {
  expect(parseRow({ activities })?.activities).toEqual(expectedActivities);
});

test.each([
  ['one<br>two<BR/><br>three', 'one\ntwo\n\nthree'],
  ['one</br>two<br></br>three', 'one\ntwo\nthree'],
  ['<ol><li>wake<li>walk', '• wake\n• walk'],
  ['Plan\n2024-04-01, dentist', 'Plan\n2024-04-01, dentist'],
  ['<b>bold</b> and <i>slanted</i>', 'bold and slanted'],
  ['Buy:<ul><li>tea</li><li>rice</li></ul>Done', 'Buy:\n• tea\n• rice\nDone'],
  ['<ol><li>wake</li><li>walk</li></ol>', '1. wake\n2. walk'],
  ['&lt;b&gt; &amp;amp; &#1633;&#x1F319;', '<b> &amp; ١🌙'],
  ['I <3 R&D; a<b and c>d <sigh> &#9999999;', 'I <3 R&D; a<b and c>d <sigh> &#9999999;'],
])('converts the note %s', (note, expectedNote) => {
  expect(parseRow({ note })?.note).toBe(expectedNote);
});

test('decodes the entities of a title', () => {
  expect(parseRow({ note_title: 'Tea &amp; rain <3' })?.title).toBe('Tea & rain <3');
});

describe('an import error', () => {
  const withSecondRow = (cells: Record<string, string>) => buildDaylioCsv({}, cells);

  test.each<[string, string, ImportErrorDetails]>([
    ['another table', 'name,price\ntea,3\n', { cause: 'wrongFile' }],
    ['a 2018 export', 'year,date,weekday,time,mood,activities,note\n', { cause: 'oldDaylio' }],
    ['no time', 'full_date,mood,activities,note\n', { cause: 'missingColumn', field: 'time' }],
    ['two notes', `${DAYLIO_HEADER},note\n`, { cause: 'duplicateColumn', field: 'note' }],
    [
      'a cut in a quoted cell',
      buildDaylioCsv({ note: 'Hello' }).slice(0, -3),
      { cause: 'truncatedRow', rowNumber: 2 },
    ],
    [
      'a cut between cells',
      `${DAYLIO_HEADER}\n2024-03-31,,,20:05,go`,
      { cause: 'truncatedRow', rowNumber: 2 },
    ],
    [
      'a note in the place of the title',
      `${DAYLIO_HEADER}\n2026-01-01,x,x,20:00,good,"","my note"\n`,
      { cause: 'missingCell', rowNumber: 2 },
    ],
    [
      'activities in the place of the mood',
      `${DAYLIO_HEADER}\n2026-01-01,x,x,20:00,"work | gym","",""\n`,
      { cause: 'missingCell', rowNumber: 2 },
    ],
    [
      'two missing cells in a file that writes its empty cells',
      `${buildDaylioCsv({})}2026-01-01,x,x,20:00,good,"my note"\n`,
      { cause: 'missingCell', rowNumber: 3 },
    ],
    [
      'two stray quotes',
      `${DAYLIO_HEADER}\n2024-03-31,,,20:05,good,,,"tea\n2024-03-30,,,9:00 am,bad,,,rice"\n`,
      { cause: 'strayQuote', rowNumber: 2 },
    ],
    [
      'more rows than the limit',
      `${DAYLIO_HEADER}\n${'2024-03-31,,,20:05,good,,,\n'.repeat(100_001)}`,
      { cause: 'tooManyRows', maxRowCount: 100_000 },
    ],
    [
      'an unquoted comma',
      `${DAYLIO_HEADER}\n2024-03-31,,,20:05,good,,,tea, rice\n`,
      { cause: 'malformedRow', rowNumber: 2 },
    ],
    [
      'an unescaped quote',
      `${DAYLIO_HEADER}\n2024-03-31,,,20:05,good,,,"a "b" c"\n`,
      { cause: 'malformedRow', rowNumber: 2 },
    ],
  ])('names the cause for %s', (_, text, details) => {
    expect(() => parseDaylioCsv(text)).toThrow(new ImportFileError(details));
  });

  test.each([
    ['full_date', '2023-02-29', 'invalidDate'],
    ['full_date', '1445-09-21', 'invalidDate'],
    ['full_date', '45382', 'invalidDate'],
    ['full_date', '01/02/2024', 'ambiguousDate'],
    ['full_date', '24-03-31', 'ambiguousDate'],
    ['time', '24:10', 'invalidTime'],
    ['time', '14:00 am', 'invalidTime'],
    ['time', '20.5', 'invalidTime'],
    ['time', '8:05 evening', 'invalidTime'],
    ['time', '', 'invalidTime'],
    ['mood', ' ', 'missingMood'],
    ['mood', 'a'.repeat(201), 'moodTooLong'],
  ] as const)('names the row whose %s is "%s" with %s', (column, value, cause) => {
    expect(() => parseDaylioCsv(withSecondRow({ [column]: value }))).toThrow(
      new ImportFileError({ cause, rowNumber: 3 }),
    );
  });

  test('names the row whose note exceeds the limit of an entry', () => {
    expect(() => parseDaylioCsv(withSecondRow({ note: 'a'.repeat(50_001) }))).toThrow(
      new ImportFileError({ cause: 'noteTooLong', rowNumber: 3 }),
    );
  });

  test('counts title rows and empty rows, as a spreadsheet does', () => {
    expect(() => parseDaylioCsv(`Title\n\n${buildDaylioCsv({ mood: '' })}`)).toThrow(
      new ImportFileError({ cause: 'missingMood', rowNumber: 4 }),
    );
  });
});
