import { fireEvent, screen } from '@testing-library/react-native';

import { listTags, updateTag } from '@/db/tags';

import {
  advanceTime,
  flushPendingWork,
  openApp,
  press,
  setAppStatus,
  typeText,
} from '../../support/app';
import { listStoredItems, readDatabase } from '../../support/device';
import { pressBackButton, testOnAndroid } from '../../support/platform';
import { addEntry, addMoodLog } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

describe('logging a mood', () => {
  test('the tap itself commits the log, with one haptic', async () => {
    const device = await openApp();
    device.haptics.playedFeedback.length = 0;

    await press('Great');

    expect(await listStoredItems(device)).toMatchObject([{ score: 5 }]);
    expect(device.haptics.playedFeedback).toEqual(['success']);
  });

  test('a double tap logs once', async () => {
    const device = await openApp();
    const face = screen.getByRole('button', { name: 'Good' });

    fireEvent.press(face);
    fireEvent.press(face);
    await flushPendingWork();

    expect(await listStoredItems(device)).toHaveLength(1);
  });

  test('skipping the sheet keeps the log and starts the streak', async () => {
    await openApp();
    await press('Good');

    await press('Skip');

    expect(screen.getByText('1-day streak')).toBeVisible();
  });

  test('Undo removes the log for good', async () => {
    const device = await openApp();
    await press('Good');

    await press('Undo');

    expect(await readDatabase(device, (sql) => sql.query('SELECT id FROM mood_logs'))).toEqual([]);
  });

  test('dismissing the sheet keeps a typed note', async () => {
    const device = await openApp();
    await press('Good');
    await typeText(/A short note/, 'Slept well');

    await press('Close');

    expect(await listStoredItems(device)).toMatchObject([{ note: 'Slept well' }]);
  });

  test('a note over 280 characters blocks Done', async () => {
    await openApp();
    await press('Good');

    await typeText(/A short note/, 'a'.repeat(281));

    expect(screen.getByText('Too long: 281 of 280')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('a failed log shows an error and opens no sheet', async () => {
    const { storageCalls } = await openInterceptedApp();
    storageCalls.failCalls(/COMMIT/, 'database or disk is full');

    await press('Good');

    expect(screen.getByText(/your phone is full/)).toBeOnTheScreen();
    expect(screen.queryByText('What have you been up to?')).toBeNull();
  });

  test('a failed save keeps the note in the sheet', async () => {
    const { storageCalls } = await openInterceptedApp();
    await press('Good');
    await typeText(/A short note/, 'Slept well');
    storageCalls.failCalls(/COMMIT/);

    await press('Done');

    expect(screen.getByDisplayValue('Slept well')).toBeVisible();
  });

  test('after a failed save, Discard closes the sheet', async () => {
    const { storageCalls } = await openInterceptedApp();
    await press('Good');
    await press('Work', 'checkbox');
    storageCalls.failCalls(/COMMIT/);
    await press('Done');

    await press('Discard');

    expect(screen.getByText('Your day')).toBeVisible();
  });

  testOnAndroid('the back button closes the sheet', async () => {
    await openApp();
    await press('Good');

    await pressBackButton();

    expect(screen.queryByText('What have you been up to?')).toBeNull();
  });
});

describe('tags in the sheet', () => {
  async function addTag(name) {
    await press('Good');
    await press('New tag');
    await typeText('Tag name', name);
    await press('Add');
  }

  test('a new tag is created and selected', async () => {
    await openApp();

    await addTag('Garden');

    expect(screen.getByRole('checkbox', { name: 'Garden' })).toBeChecked();
  });

  test('an existing name selects that tag', async () => {
    await openApp();

    await addTag(' wORK ');

    expect(screen.getAllByRole('checkbox', { name: /work/i, checked: true })).toHaveLength(1);
    expect(screen.getAllByRole('checkbox')).toHaveLength(10);
  });

  test('a name that is typed but not added is kept by Done', async () => {
    await openApp();
    await press('Good');
    await press('New tag');
    await typeText('Tag name', 'Swim');

    await press('Done');

    expect(screen.getByText('Swim')).toBeVisible();
  });

  test('an archived tag is not offered', async () => {
    await openApp({
      async seed(transaction) {
        const [workTag] = await listTags(transaction);
        await updateTag(transaction, { ...workTag, archived: true });
      },
    });

    await press('Good');

    expect(screen.queryByRole('checkbox', { name: 'Work' })).toBeNull();
  });
});

describe('a listed mood log', () => {
  async function openMoodLog() {
    const device = await openApp({
      seed: (transaction) => addMoodLog(transaction, { note: 'Tired' }),
    });
    await press(/Tired/);
    return device;
  }

  test('can change its score', async () => {
    const device = await openMoodLog();

    await press('Great', 'radio');
    await press('Done');

    expect(await listStoredItems(device)).toMatchObject([{ score: 5, note: 'Tired' }]);
  });

  test('can be deleted', async () => {
    await openMoodLog();

    await press('Delete');

    expect(screen.getByText('No entries yet today')).toBeVisible();
  });

  test('comes back with Undo', async () => {
    await openMoodLog();
    await press('Delete');

    await press('Undo');

    expect(screen.getByText('Tired')).toBeVisible();
  });
});

describe('the day', () => {
  const BEFORE_MIDNIGHT = '2027-02-12T23:59:00+03:00';

  test('both dates advance at midnight while Today is open', async () => {
    await openApp({ now: BEFORE_MIDNIGHT });

    await advanceTime(120_000);

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
    expect(screen.getByText('Saturday, 13 February 2027')).toBeVisible();
  });

  test('the date advances in the first second of the day', async () => {
    const device = await openApp({ now: '2027-02-12T23:59:45+03:00' });

    await advanceTime(Date.parse('2027-02-13T00:00:00.500+03:00') - device.clock.getTimestamp());

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  });

  test('a mood logged just after midnight lands on the new day', async () => {
    const device = await openApp({ now: BEFORE_MIDNIGHT });
    device.clock.sleep(120_000);

    await press('Good');

    expect(await listStoredItems(device, '2027-02-13')).toHaveLength(1);
  });

  test('the date advances on return to the foreground', async () => {
    const device = await openApp({ now: BEFORE_MIDNIGHT, settings: { autoLockSeconds: 300 } });

    await setAppStatus(device, 'background');
    device.clock.sleep(120_000);
    await setAppStatus(device, 'active');

    expect(screen.getByText('6 Ramadan 1448')).toBeVisible();
  });

  test('an entry from 01:00 in Riyadh keeps its day and time in London', async () => {
    const device = await openApp({
      now: '2025-05-27T12:00:00+03:00',
      seed: (transaction) => addEntry(transaction, { time: '01:00' }),
    });

    device.clock.setTimeZone('Europe/London');
    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Entry body' })).toHaveTextContent(/1:00 AM/);
  });
});

test('an Arabic entry is right to left in the English interface', async () => {
  await openApp({ seed: (transaction) => addEntry(transaction, { body: 'يوم جميل' }) });

  expect(screen.getByText('يوم جميل')).toHaveStyle({ direction: 'rtl' });
});
