import { screen } from '@testing-library/react-native';

import {
  FIRST_FIELD,
  getFirstField,
  insertNote,
  openEditor,
  readNotes,
  TODAY,
  YESTERDAY,
} from './gratitudeActions';
import { advanceTime, press, typeText } from '../../support/app';
import { selectDay } from '../../support/datePicker';
import { takeReportedOperations } from '../../support/reportedErrors';

async function pickDay(day) {
  await press(/^Change date/);
  await selectDay(day);
  await press('Done');
}

describe('moving between days', () => {
  test('shows the note of the earlier day', async () => {
    await openEditor({ seed: insertNote(YESTERDAY, ['Rain', '', '']) });

    await press('Previous day');

    expect(getFirstField()).toHaveDisplayValue('Rain');
  });

  test('works with the date picker', async () => {
    await openEditor({ seed: insertNote('2027-01-20', ['Rain', '', '']) });

    await pickDay('2027-01-20');

    expect(getFirstField()).toHaveDisplayValue('Rain');
  });

  test('stops at today', async () => {
    await openEditor();

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('refuses a picked day in the future', async () => {
    await openEditor({ settings: { primaryCalendar: 'gregorian' } });
    await press(/^Change date/);

    await typeText('Date', '2027-02-13');
    await press('Done');

    expect(screen.getByRole('button', { name: /^Change date.*12 February/ })).toBeOnTheScreen();
  });

  test('keeps the typed text of the day that was left', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await press('Previous day');

    await press('Not saved yet: 5 Ramadan');

    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('saves every edited day', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await press('Previous day');
    await typeText(FIRST_FIELD, 'Rain');

    await press('Save');

    expect(await readNotes(device)).toMatchObject([
      { day: TODAY, items: ['Tea', '', ''] },
      { day: YESTERDAY, items: ['Rain', '', ''] },
    ]);
  });

  test('names another day whose text blocks saving', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'x'.repeat(201));

    await press('Previous day');

    expect(screen.getByRole('button', { name: 'Too long: 5 Ramadan' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('left open overnight without edits', () => {
  async function openOvernight() {
    const { device } = await openEditor({
      now: '2027-02-11T23:00:00+03:00',
      seed: insertNote(YESTERDAY, ['Rain', '', '']),
    });
    device.clock.sleep(8 * 3_600_000);
    await advanceTime(60_000);
    return device;
  }

  test('saves under the new day and keeps yesterday’s note', async () => {
    const device = await openOvernight();
    await typeText(FIRST_FIELD, 'Tea');

    await press('Save');

    expect(await readNotes(device)).toMatchObject([
      { day: TODAY, items: ['Tea', '', ''] },
      { day: YESTERDAY, items: ['Rain', '', ''] },
    ]);
  });

  test('can still move to yesterday', async () => {
    await openOvernight();

    await press('Previous day');

    expect(getFirstField()).toHaveDisplayValue('Rain');
  });
});

test('a note that cannot be read shows an error in place of the fields', async () => {
  const { storageCalls } = await openEditor();
  storageCalls.failCalls(/FROM gratitude_notes/);

  await press('Previous day');

  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByLabelText(FIRST_FIELD)).toBeNull();
  expect(takeReportedOperations()).toEqual(['query:gratitudeItems']);
});
