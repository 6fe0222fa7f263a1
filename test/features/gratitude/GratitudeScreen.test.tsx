import { screen } from '@testing-library/react-native';

import { listGratitudeNotes, saveGratitudeNote } from '@/db/gratitude';

import { advanceTime, enterPasscode, press, setAppStatus, typeText } from '../../support/app';
import { selectDay } from '../../support/datePicker';
import { readDatabase } from '../../support/device';
import { killBeforeDraftRemoval, restartAndUnlock } from '../../support/drafts';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const TODAY = '2027-02-12';
const YESTERDAY = '2027-02-11';
const FIRST_FIELD = 'First good thing';
const CARD = /Today’s gratitude/;

const insertNote = (day, items) => (transaction) => saveGratitudeNote(transaction, { day, items });
const readNotes = (device) =>
  readDatabase(device, (sql) => listGratitudeNotes(sql, [TODAY, YESTERDAY]));
const getFirstField = () => screen.getByLabelText(FIRST_FIELD);

async function openEditor(options) {
  const app = await openInterceptedApp(options);
  await press(CARD);
  return app;
}

async function pickDay(day) {
  await press(/^Change date/);
  await selectDay(day);
  await press('Done');
}

describe('saving', () => {
  test('shows the items and their count on the Today card', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await typeText('Third good thing', 'Rain');

    await press('Save');

    expect(screen.getByRole('button', { name: CARD })).toHaveTextContent(/Tea, Rain2 of 3/);
  });

  test('a note makes the day count toward the streak', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');

    await press('Save');

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  test('three blank items remove the note', async () => {
    const { device } = await openEditor({ seed: insertNote(TODAY, ['Tea', '', '']) });
    await typeText(FIRST_FIELD, '  ');

    await press('Save');

    expect(await readNotes(device)).toEqual([]);
  });

  test.each([
    ['a cleared note', ['Tea', '', '']],
    ['a cleared item', ['Tea', 'Rain', '']],
  ])('Undo brings back %s', async (_, items) => {
    const { device } = await openEditor({ seed: insertNote(TODAY, items) });
    await typeText(FIRST_FIELD, '');
    await press('Save');

    await press('Undo');

    expect(await readNotes(device)).toMatchObject([{ items }]);
  });

  test('is blocked by an item over 200 characters', async () => {
    await openEditor();

    await typeText(FIRST_FIELD, 'x'.repeat(201));

    expect(screen.getByText('Too long: 201 of 200')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a failure shows an error and keeps the text', async () => {
    const { storageCalls } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    storageCalls.failCalls(/INSERT INTO gratitude_notes/);

    await press('Save');

    expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
    expect(takeReportedOperations()).toEqual(['mutation']);
    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('clears the draft', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await press('Save');

    expect(device.draftStorage.items.size).toBe(0);
  });

  test('after midnight stores the note on the day that the editor shows', async () => {
    const { device } = await openEditor({ now: '2027-02-11T23:58:00+03:00' });
    await typeText(FIRST_FIELD, 'Tea');
    device.clock.setDateTime('2027-02-12T00:05:00+03:00');
    await advanceTime(10_000);

    await press('Save');

    expect(await readNotes(device)).toMatchObject([{ day: YESTERDAY }]);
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

describe('unsaved text', () => {
  test('survives a lock', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');

    await setAppStatus(device, 'background');
    await setAppStatus(device, 'active');
    await enterPasscode();

    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('survives a kill after 5 s', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await restartAndUnlock(device);
    await press(CARD);

    expect(getFirstField()).toHaveDisplayValue('Tea');
  });

  test('of an earlier day is offered by the Today card after a kill in the background', async () => {
    const { device } = await openEditor();
    await press('Previous day');
    await typeText(FIRST_FIELD, 'Rain');
    await setAppStatus(device, 'background');

    await restartAndUnlock(device);
    await press(/Continue where you left off/);

    expect(getFirstField()).toHaveDisplayValue('Rain');
  });

  test('of an earlier day does not redirect Today’s gratitude', async () => {
    const { device } = await openEditor();
    await press('Previous day');
    await typeText(FIRST_FIELD, 'Rain');
    await advanceTime(5_000);
    await restartAndUnlock(device);

    await press(CARD);

    expect(screen.getByRole('button', { name: /^Change date.*12 February/ })).toBeOnTheScreen();
  });

  test('is not offered after a kill that followed its save', async () => {
    const { device } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea ');
    await advanceTime(5_000);

    await killBeforeDraftRemoval(device, () => press('Save'));

    expect(screen.queryByText('Continue where you left off')).toBeNull();
  });

  test('is gone after a confirmed discard', async () => {
    await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);

    await press('Close');
    await press('Discard');
    await press(CARD);

    expect(getFirstField()).toHaveDisplayValue('');
  });

  test('stays stored when the draft cannot be read', async () => {
    const { device, storageCalls } = await openEditor();
    await typeText(FIRST_FIELD, 'Tea');
    await advanceTime(5_000);
    await restartAndUnlock(device);
    storageCalls.failCalls(/draftStorage.getItem/);
    await press(CARD);
    await advanceTime(5_000);

    storageCalls.clearInterceptor();
    await press('Try again');

    expect(getFirstField()).toHaveDisplayValue('Tea');
    expect(takeReportedOperations()).toEqual(['query:gratitudeEditor']);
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
