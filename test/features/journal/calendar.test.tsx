import { screen } from '@testing-library/react-native';

import { saveGratitudeNote } from '@/db/gratitude';

import { openApp, openTab, press, typeText } from '../../support/app';
import { addEntry, addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const DAY = '2027-02-10';
const DAY_LABEL = /^3 Ramadan 1448, Wednesday, 10 February 2027/;

async function insertRecords(transaction) {
  await addEntry(transaction, { day: DAY, title: 'Dinner', moodScore: 5 });
  await addMoodLog(transaction, { day: DAY, score: 2, note: 'Tired' });
  await saveGratitudeNote(transaction, { day: DAY, items: ['Rain', '', ''] });
}

async function openCalendar(options = {}) {
  await openApp({ seed: insertRecords, ...options });
  await openTab('Journal');
  await press('Calendar', 'radio');
}

const getDayCell = (name) => screen.getByRole('radio', { name });

test.each([
  ['hijri', 29],
  ['gregorian', 28],
])('the %s month has %d cells', async (primaryCalendar, expectedCellCount) => {
  await openCalendar({ settings: { primaryCalendar } });
  expect(screen.getAllByRole('radio', { name: /\d{4}/ })).toHaveLength(expectedCellCount);
});

test('a cell shows its day in both calendars', async () => {
  await openCalendar();
  expect(getDayCell(DAY_LABEL)).toHaveTextContent(/^310/);
});

test('a cell names the mean mood of its day', async () => {
  await openCalendar();
  expect(getDayCell(DAY_LABEL)).toHaveAccessibleName(/Good/);
});

test('a day with writing is marked', async () => {
  await openCalendar();
  expect(getDayCell(DAY_LABEL)).toHaveAccessibleName(/Has writing$/);
});

test('a day with only mood logs is not marked', async () => {
  await openCalendar({ seed: (transaction) => addMoodLog(transaction, { day: DAY, score: 2 }) });
  expect(getDayCell(DAY_LABEL)).toHaveAccessibleName(/Low$/);
});

test('the month survives a switch of view', async () => {
  await openCalendar();
  await press('Previous month');

  await press('List', 'radio');
  await press('Calendar', 'radio');

  expect(getDayCell(/^1 Sha’ban 1448/)).toBeChecked();
});

test('the week starts on the first weekday of the device', async () => {
  const device = await openApp();
  device.deviceLocale.getFirstWeekdayIndex = () => 6;
  await openTab('Journal');
  await press('Calendar', 'radio');

  const [firstName] = screen.getAllByText(/^(Sat|Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstName).toHaveTextContent('Sat');
});

test('future days and months are disabled', async () => {
  await openCalendar();
  expect(getDayCell(/^6 Ramadan/)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('Previous month selects the first day of that month', async () => {
  await openCalendar();
  await press('Previous month');
  expect(getDayCell(/^1 Sha’ban 1448/)).toBeChecked();
});

test('the month picker opens a month of an earlier year', async () => {
  await openCalendar();

  await press(/^Ramadan 1448/);
  await press('Previous year');
  await press('Shawwal');

  expect(getDayCell(/^1 Shawwal 1447, Friday, 20 March 2026/)).toBeChecked();
});

test('selecting a day lists its entry, gratitude note and mood log', async () => {
  await openCalendar();
  await press(DAY_LABEL, 'radio');
  expect(screen.getAllByText(/^(Dinner|Rain|Tired)$/)).toHaveLength(3);
});

test('editing a mood log updates the mood of its cell', async () => {
  await openCalendar();
  await press(DAY_LABEL, 'radio');

  await press(/Tired/);
  await press('Great', 'radio');
  await press('Done');

  expect(getDayCell(DAY_LABEL)).toHaveAccessibleName(/Great/);
});

test('Write on this day saves the entry on the selected day', async () => {
  await openCalendar();
  await press(/^2 Ramadan/, 'radio');

  await press('Write on this day');
  await typeText('Entry text', 'Written later');
  await press('Save');

  expect(screen.getByRole('heading', { name: /^2 Ramadan/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Written later/ })).toBeOnTheScreen();
});

test('a day without records shows the empty state', async () => {
  await openCalendar();
  expect(screen.getByText('Nothing on this day')).toBeOnTheScreen();
});

test('a retry loads a month whose read failed', async () => {
  const { storageCalls } = await openInterceptedApp({ seed: insertRecords });
  await openTab('Journal');
  storageCalls.failCalls(/connection.query/);
  await press('Calendar', 'radio');
  expect(takeReportedOperations()).toContain('query:calendarDays');
  storageCalls.clearInterceptor();

  await press('Try again');

  expect(getDayCell(DAY_LABEL)).toHaveAccessibleName(/Good/);
});
