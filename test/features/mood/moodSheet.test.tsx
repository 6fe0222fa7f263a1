import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterPasscode,
  flushPendingWork,
  openApp,
  press,
  restartApp,
  typeText,
} from '../../support/app';
import { listStoredItems, readDatabase } from '../../support/device';
import { addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const NOTE_LABEL = /A short note/;

/** Returns before the pause in typing that stores the note. */
function typeNoteWithoutPause(text) {
  fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), text);
}

describe('logging a mood', () => {
  test('the tap itself commits the log', async () => {
    const device = await openApp();

    await press('Great');

    expect(await listStoredItems(device)).toMatchObject([{ score: 5 }]);
  });

  test('the tap plays one haptic', async () => {
    const device = await openApp();
    device.haptics.playedFeedback.length = 0;

    await press('Great');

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

  test('a log whose sheet is skipped starts the streak', async () => {
    await openApp();
    await press('Good');

    await press('Done');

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
    await typeText(NOTE_LABEL, 'Slept well');

    await press('Close');

    expect(await listStoredItems(device)).toMatchObject([{ note: 'Slept well' }]);
  });

  test('Undo on a log with a note can be undone', async () => {
    const device = await openApp();
    await press('Good');
    typeNoteWithoutPause('Slept well');
    await press('Undo');
    expect(await listStoredItems(device)).toEqual([]);

    await press('Undo');

    expect(await listStoredItems(device)).toMatchObject([{ note: 'Slept well' }]);
  });

  test('a failed log shows an error and opens no sheet', async () => {
    const { storageCalls } = await openInterceptedApp();
    storageCalls.failCalls(/COMMIT/, 'database or disk is full');

    await press('Good');

    expect(screen.getByText(/your phone is full/)).toBeOnTheScreen();
    expect(screen.queryByText('What have you been up to?')).toBeNull();
    expect(takeReportedOperations()).toContain('mutation');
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

  test('stores a changed score without closing', async () => {
    const device = await openMoodLog();

    await press('Great', 'radio');

    expect(await listStoredItems(device)).toMatchObject([{ score: 5, note: 'Tired' }]);
  });

  test('can be deleted', async () => {
    await openMoodLog();

    await press('Delete');

    expect(screen.getByText('No entries yet today')).toBeVisible();
  });

  test('comes back with Undo, with the text that was on screen', async () => {
    await openMoodLog();
    typeNoteWithoutPause('Tired but glad');
    await press('Delete');

    await press('Undo');

    expect(screen.getByText('Tired but glad')).toBeVisible();
  });
});

describe('each change is stored as it is made', () => {
  test('a tag and a note survive a kill with the sheet open', async () => {
    const device = await openApp();
    await press('Good');
    await press('Work', 'checkbox');
    await typeText(NOTE_LABEL, 'Slept well');

    await restartApp(device);
    await enterPasscode();

    expect(screen.getByRole('button', { name: /Slept well/ })).toHaveTextContent(/Work/);
  });

  test('leaving the app stores the last keystroke at once', async () => {
    const { device, storageCalls } = await openInterceptedApp();
    await press('Good');
    const descriptions = [];
    storageCalls.setInterceptor((description) => void descriptions.push(description));
    typeNoteWithoutPause('Slept well');

    act(() => device.appState.setStatus('inactive'));
    await advanceTime(20);

    expect(descriptions).toContainEqual(expect.stringContaining('INSERT INTO mood_logs'));
  });

  test('Saved is not shown over text that is not stored', async () => {
    await openApp();
    await press('Good');

    typeNoteWithoutPause('Slept well');
    expect(screen.queryByText('Saved')).toBeNull();

    await flushPendingWork();
    expect(screen.getByText('Saved')).toBeVisible();
  });
});

describe('a failed save', () => {
  async function failToSaveNote() {
    const app = await openInterceptedApp();
    await press('Good');
    app.storageCalls.failCalls(/COMMIT/);
    await typeText(NOTE_LABEL, 'Slept well');
    await press('Done');
    expect(takeReportedOperations()).toContain('mutation');
    return app;
  }

  test('keeps the note in the sheet and says so', async () => {
    await failToSaveNote();

    expect(screen.getByDisplayValue('Slept well')).toBeVisible();
    expect(screen.getByText('Last change not saved')).toBeVisible();
  });

  test('is retried by Done', async () => {
    const { device, storageCalls } = await failToSaveNote();
    storageCalls.clearInterceptor();

    await press('Done');

    expect(await listStoredItems(device)).toMatchObject([{ note: 'Slept well' }]);
  });

  test('shows no error after a successful retry', async () => {
    const { storageCalls } = await failToSaveNote();
    storageCalls.clearInterceptor();

    await press('Done');

    expect(screen.queryByText(/wasn’t saved/)).toBeNull();
  });

  test('can be discarded', async () => {
    await failToSaveNote();

    await press('Discard');

    expect(screen.getByText('Your day')).toBeVisible();
  });
});

describe('a note over 280 characters', () => {
  const LONG_NOTE = 'a'.repeat(281);

  const listLogIds = (device) =>
    readDatabase(device, (sql) => sql.query('SELECT id FROM mood_logs'));

  async function openNewLog() {
    const device = await openApp();
    await press('Good');
    await press('Work', 'checkbox');
    return device;
  }

  /** The second change saves a note that is already an entry. */
  async function typeLongNoteTwice() {
    await typeText(NOTE_LABEL, LONG_NOTE);
    await typeText(NOTE_LABEL, `${LONG_NOTE}b`);
  }

  test('is stored as one entry', async () => {
    const device = await openNewLog();

    await typeLongNoteTwice();

    expect(screen.getByText('Saved as an entry')).toBeVisible();
    expect(await listStoredItems(device)).toMatchObject([
      { type: 'entry', moodScore: 4, tagIds: [expect.any(String)] },
    ]);
  });

  test('keeps the id of its mood log', async () => {
    const device = await openNewLog();
    const logIds = await listLogIds(device);

    await typeLongNoteTwice();

    expect(await listLogIds(device)).toEqual(logIds);
  });

  test('continues in the editor with all of its text', async () => {
    await openNewLog();
    typeNoteWithoutPause(LONG_NOTE);

    await press('Continue as an entry');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue(LONG_NOTE);
  });

  test('is a note again when it is shortened', async () => {
    const device = await openNewLog();
    await typeText(NOTE_LABEL, LONG_NOTE);

    await typeText(NOTE_LABEL, 'Short');

    expect(await listStoredItems(device)).toMatchObject([{ type: 'moodLog', note: 'Short' }]);
  });

  test('says where it went when the sheet is dismissed', async () => {
    await openNewLog();
    await typeText(NOTE_LABEL, LONG_NOTE);

    await press('Close');

    expect(screen.getByText(/now an entry/)).toBeOnTheScreen();
  });

  test('is deleted with its log by Undo', async () => {
    const device = await openNewLog();
    await typeText(NOTE_LABEL, LONG_NOTE);

    await press('Undo');

    expect(await listStoredItems(device)).toEqual([]);
  });
});
