import { screen } from '@testing-library/react-native';

import { openApp, openTab, press } from '../../support/app';
import { addEntry, addMoodLog } from '../../support/records';

async function openCalendar(options) {
  const device = await openApp(options);
  await openTab('Journal');
  await press('Calendar', 'radio');
  return device;
}

const addEntryOn = (day) => (transaction) => addEntry(transaction, { day, body: 'A later day' });

describe('a day with 2,000 mood logs', () => {
  async function addMoodLogs(transaction) {
    for (let index = 0; index < 2_000; index++) await addMoodLog(transaction, { note: 'Tick' });
  }

  test('is shown on Today one page at a time', async () => {
    await openApp({ seed: addMoodLogs });
    expect(screen.getAllByText('Tick')).toHaveLength(20);

    await press('Show more');

    expect(screen.getAllByText('Tick')).toHaveLength(40);
  });

  test('starts with one page in the calendar', async () => {
    await openCalendar({ seed: addMoodLogs });

    expect(screen.getAllByText('Tick')).toHaveLength(20);
  });
});

describe('after a flight to the west', () => {
  test('the later day opens in the calendar', async () => {
    await openCalendar({ seed: addEntryOn('2027-02-13') });

    await press(/13 February 2027/, 'radio');

    expect(screen.getByText('A later day')).toBeOnTheScreen();
  });

  test('the calendar does not offer to write on the later day', async () => {
    await openCalendar({ seed: addEntryOn('2027-02-13') });

    await press(/13 February 2027/, 'radio');

    expect(screen.queryByText('Write on this day')).toBeNull();
  });

  test('a later day without records stays disabled', async () => {
    await openCalendar({ seed: addEntryOn('2027-02-13') });

    expect(screen.getByRole('radio', { name: /14 February 2027/ })).toBeDisabled();
  });
});

describe.each([
  ['2027-03-09', 'hijri'],
  ['5025-06-01', 'hijri'],
  ['9999-12-31', 'hijri'],
  ['9999-12-31', 'gregorian'],
])('a stored entry of %s, with the %s calendar first,', (day, primaryCalendar) => {
  const options = { seed: addEntryOn(day), settings: { primaryCalendar } };

  test('is in the list', async () => {
    await openApp(options);

    await openTab('Journal');

    expect(screen.getByText('A later day')).toBeOnTheScreen();
  });

  test('is one month step away in the calendar, in both directions', async () => {
    await openCalendar(options);

    await press('Next month');
    expect(screen.getByText('A later day')).toBeOnTheScreen();

    await press('Previous month');
    expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
  });
});
