import { screen } from '@testing-library/react-native';

import { saveGratitudeNote } from '@/db/gratitude';

import { openApp, press } from '../../support/app';
import { addEntry, addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

// Today is 12 February 2027, 5 Ramadan 1448.
const GREGORIAN_ANNIVERSARY = '2026-02-12';
const HIJRI_ANNIVERSARY = '2026-02-22';
const CARD_NAME = /On This Day/;

function openAppWithEntry(day, options = {}) {
  return openApp({
    seed: (transaction) => addEntry(transaction, { day, title: 'Memory' }),
    ...options,
  });
}

test('the card is absent when neither calendar has a match', async () => {
  await openAppWithEntry('2026-02-13');
  expect(screen.queryByText(CARD_NAME)).toBeNull();
});

test.each([
  [GREGORIAN_ANNIVERSARY, '12 February (Gregorian)'],
  [HIJRI_ANNIVERSARY, '5 Ramadan (Hijri)'],
])('a match on %s opens on %s', async (day, expectedSegment) => {
  await openAppWithEntry(day);
  await press(CARD_NAME);
  expect(screen.getByRole('radio', { name: expectedSegment })).toBeChecked();
});

test('the card prefers an entry to a mood log of the primary calendar', async () => {
  await openApp({
    async seed(transaction) {
      await addMoodLog(transaction, { day: HIJRI_ANNIVERSARY });
      await addEntry(transaction, { day: GREGORIAN_ANNIVERSARY, title: 'Memory' });
    },
  });
  expect(screen.getByRole('button', { name: CARD_NAME })).toHaveTextContent(/1 year agoMemory/);
});

test('the card shows an excerpt of the entry', async () => {
  await openAppWithEntry(HIJRI_ANNIVERSARY);
  expect(screen.getByRole('button', { name: CARD_NAME })).toHaveTextContent(/Entry body/);
});

test('Older moves to the previous anniversary, past the entries in between', async () => {
  await openApp({
    async seed(transaction) {
      await addEntry(transaction, { day: HIJRI_ANNIVERSARY, title: 'Memory' });
      await addEntry(transaction, { day: '2025-12-01', title: 'Unrelated' });
      await addEntry(transaction, { day: '2025-03-05', title: 'Earlier' });
    },
  });
  await press(CARD_NAME);
  await press(/Memory/);

  await press('Older entry');

  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
});

test('the screen groups entries, gratitude notes and mood logs by Hijri year', async () => {
  await openApp({
    async seed(transaction) {
      await addEntry(transaction, { day: HIJRI_ANNIVERSARY, title: 'Memory' });
      await saveGratitudeNote(transaction, { day: HIJRI_ANNIVERSARY, items: ['', 'Rain', ''] });
      await addMoodLog(transaction, { day: '2025-03-05', note: 'Tired' });
    },
  });

  await press(CARD_NAME);

  const texts = screen.getAllByText(/^(\d years? ago|\d{4}|Memory|Rain|Tired)$/);
  expect(texts.map((text) => [text.props.children].flat().join(''))).toEqual([
    '1 year ago',
    '1447',
    'Memory',
    'Rain',
    '2 years ago',
    '1446',
    'Tired',
  ]);
});

test('the toggle switches to the other calendar, which can be empty', async () => {
  await openAppWithEntry(HIJRI_ANNIVERSARY);
  await press(CARD_NAME);

  await press('12 February (Gregorian)', 'radio');

  expect(screen.getByText('No memories on this date')).toBeOnTheScreen();
});

test.each([
  ['2024-02-29', '2025-02-28', '29 February 2024'],
  ['2024-04-09', '2025-03-29', '30 Ramadan 1445'],
])('an entry of %s appears on %s with its true date', async (day, today, expectedDate) => {
  await openAppWithEntry(day, { now: `${today}T12:00:00+03:00` });
  await press(CARD_NAME);
  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});

test('an entry opens for reading', async () => {
  await openAppWithEntry(HIJRI_ANNIVERSARY);
  await press(CARD_NAME);

  await press(/Memory/);

  expect(screen.getByRole('heading', { name: 'Memory' })).toBeOnTheScreen();
});

test('a gratitude note opens in the gratitude editor of its day', async () => {
  await openApp({
    seed: (transaction) =>
      saveGratitudeNote(transaction, { day: HIJRI_ANNIVERSARY, items: ['Rain', '', ''] }),
  });
  await press(CARD_NAME);

  await press('Rain');

  expect(screen.getByDisplayValue('Rain')).toBeOnTheScreen();
});

test('a failed read shows a retry that loads the records', async () => {
  const { storageCalls } = await openInterceptedApp({
    seed: (transaction) => addEntry(transaction, { day: HIJRI_ANNIVERSARY }),
  });
  storageCalls.failCalls(/connection.query/);
  await press(CARD_NAME);
  expect(takeReportedOperations()).toEqual(['query:anniversaryRecords']);
  storageCalls.clearInterceptor();

  await press('Try again');

  expect(screen.getByText('Entry body')).toBeOnTheScreen();
});
