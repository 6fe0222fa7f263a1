import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { listTimelineItems } from '@/db/timeline';

import {
  advanceTime,
  enterPasscode,
  flushPendingWork,
  openApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
  typeText,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { readDatabase } from '../../support/device';
import { pressBackButton, testOnAndroid } from '../../support/platform';
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

function listStoredItems(device, day = '2027-02-12') {
  return readDatabase(device, (sql) => listTimelineItems(sql, [day]));
}

async function startEntry(body) {
  await press('Write');
  await typeText('Entry text', body);
}

async function pickValue(buttonName, label, value) {
  await press(buttonName);
  await typeText(label, value);
  await press('Done');
}

async function restartAndUnlock(device) {
  await restartApp(device);
  await enterPasscode();
}

describe('saving', () => {
  test('stores the title, body, mood and tags', async () => {
    await openApp();
    await startEntry('A long walk');
    await typeText(/^Title/, 'Evening');
    await press('Great', 'radio');
    await press('Tags');
    await press('Family', 'checkbox');
    await press('Done');

    await press('Save');

    const row = screen.getByRole('button', { name: 'Evening' });
    expect(row).toHaveTextContent(/A long walk.*Family.*7:40 PM/);
    expect(within(row).getByLabelText('Great')).toBeVisible();
  });

  test('a tag name that is typed but not added is kept by Done', async () => {
    await openApp();
    await press('Write');
    await press('Tags');
    await press('New tag');
    await typeText('Tag name', 'Swim');

    await press('Done');

    expect(screen.getByRole('button', { name: 'Swim' })).toBeVisible();
  });

  test('updates an existing entry in place', async () => {
    const device = await openApp({ seed: addEntry });
    await press(/Entry body/);
    await typeText('Entry text', 'Edited');

    await press('Save');

    expect(await listStoredItems(device)).toMatchObject([{ preview: 'Edited' }]);
  });

  test('a double tap saves once', async () => {
    const device = await openApp();
    await startEntry('Once');
    const saveButton = getSaveButton();

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushPendingWork();

    expect(await listStoredItems(device)).toHaveLength(1);
  });

  test.each([
    ['a blank body', 'Entry text', ' \n '],
    ['a body over the limit', 'Entry text', 'a'.repeat(50_001)],
    ['a title over the limit', /^Title/, 'a'.repeat(121)],
  ])('%s blocks Save and keeps the text', async (_, label, text) => {
    await openApp();
    await startEntry('Body');

    await typeText(label, text);

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  });

  test('a counter appears near the limit', async () => {
    await openApp();

    await startEntry('a'.repeat(49_000));

    expect(screen.getByText('49,000 of 50,000')).toBeVisible();
  });

  test('the editor cannot close under a slow save', async () => {
    const { storageCalls } = await openInterceptedApp();
    await startEntry('Slow');
    const commit = createDeferred();
    storageCalls.setInterceptor((call) => (/COMMIT/.test(call) ? commit.promise : undefined));
    await press('Save');

    await press('Close');

    expect(screen.getByText('New entry')).toBeVisible();
    await act(async () => commit.resolve());
    await flushPendingWork();
  });
});

describe('date and time', () => {
  test('the date is fixed when the editor opens', async () => {
    const device = await openApp({ now: '2027-02-12T23:55:00+03:00' });
    await startEntry('Late');

    device.clock.sleep(15 * 60_000);
    await press('Save');

    expect(await listStoredItems(device, '2027-02-12')).toHaveLength(1);
  });

  test('an entry can be back-dated', async () => {
    const device = await openApp();
    await startEntry('Earlier');
    await pickValue(/Change date/, 'Date', '2027-02-01');
    await pickValue(/Change time/, 'Time', '23:15');

    await press('Save');

    expect(await listStoredItems(device, '2027-02-01')).toMatchObject([
      { moment: { timestamp: Date.parse('2027-02-01T23:15:00+03:00') } },
    ]);
  });

  test.each([
    [/Change date/, 'Date', '2027-02-13'],
    [/Change time/, 'Time', '23:00'],
  ])('%s refuses the future', async (buttonName, label, value) => {
    await openApp();
    await press('Write');

    await pickValue(buttonName, label, value);

    expect(screen.getByText('An entry can’t be dated in the future.')).toBeOnTheScreen();
    expect(screen.getByText('12 February 2027')).toBeVisible();
    expect(screen.getByText('7:40 PM')).toBeVisible();
  });

  test('a date that an export could not restore is refused', async () => {
    await openApp();
    await press('Write');

    await pickValue(/Change date/, 'Date', '1899-12-31');

    expect(screen.getByText('The earliest date is 1 January 1900.')).toBeOnTheScreen();
    expect(screen.getByText('12 February 2027')).toBeVisible();
  });

  test('a dismissed picker applies nothing', async () => {
    await openApp();
    await press('Write');
    await press(/Change date/);
    await typeText('Date', '2027-02-01');

    await press('Close');

    expect(screen.getByText('12 February 2027')).toBeVisible();
  });
});

describe('drafts', () => {
  test.each([
    ['5 s', () => advanceTime(5_000)],
    ['the inactive state', (device) => setAppStatus(device, 'inactive')],
    ['the background state', (device) => setAppStatus(device, 'background')],
  ])('after %s and a kill, Today offers to continue', async (_, triggerAutosave) => {
    const device = await openApp();
    await startEntry('Unfinished');
    await triggerAutosave(device);
    await restartAndUnlock(device);

    await press(/Continue your draft/);

    expect(screen.getByDisplayValue('Unfinished')).toBeVisible();
  });

  test('an entry’s draft is separate from the new entry’s', async () => {
    const device = await openApp({ seed: addEntry });
    await press(/Entry body/);
    await typeText('Entry text', 'Edited');
    await advanceTime(5_000);
    await restartAndUnlock(device);

    await press('Write');

    expect(screen.getByLabelText('Entry text').props.value).toBe('');
  });

  test.each([
    ['a save', ['Save']],
    ['a confirmed discard', ['Close', 'Discard']],
  ])('%s clears the draft', async (_, buttonNames) => {
    const device = await openApp();
    await startEntry('Unfinished');
    await advanceTime(5_000);

    for (const name of buttonNames) await press(name);

    expect(device.draftStorage.items.size).toBe(0);
    expect(screen.queryByText('Continue your draft')).toBeNull();
  });

  test('a draft that outlived its save cannot replace the saved entry', async () => {
    const { device, storageCalls } = await openInterceptedApp();
    await startEntry('First');
    await advanceTime(5_000);
    storageCalls.failCalls(/draftStorage.removeItem/);
    await press('Save');

    await startEntry('Second');
    await press('Save');

    const previews = (await listStoredItems(device)).map((item) => item.preview);
    expect(previews.sort()).toEqual(['First', 'Second']);
  });

  test('writing on a day says so when it opens the draft of another day', async () => {
    const device = await openApp();
    await startEntry('Unfinished');
    await advanceTime(5_000);
    device.clock.sleep(2 * 86_400_000);
    await restartAndUnlock(device);
    await openTab('Journal');
    await press('Calendar', 'radio');

    await press('Write on this day');

    expect(screen.getByText(/This is your draft from another day/)).toBeOnTheScreen();
  });

  test('a failed draft write is shown, and retried', async () => {
    const { storageCalls } = await openInterceptedApp();
    await startEntry('Unfinished');
    storageCalls.failCalls(/draftStorage/);
    await advanceTime(5_000);
    expect(screen.getByText('Draft not saved')).toBeVisible();

    storageCalls.clearInterceptor();
    await advanceTime(5_000);

    expect(screen.getByText('Draft saved')).toBeVisible();
  });

  test('an unreadable draft shows a retry and is not overwritten', async () => {
    const { device, storageCalls } = await openInterceptedApp();
    await startEntry('Unfinished');
    await advanceTime(5_000);
    await restartAndUnlock(device);
    storageCalls.failCalls(/draftStorage.getItem/);
    await press('Write');
    await advanceTime(5_000);

    storageCalls.clearInterceptor();
    await press('Try again');

    expect(screen.getByDisplayValue('Unfinished')).toBeVisible();
  });

  test('a render error keeps the text as a draft', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const device = await openApp();
    await startEntry('Unfinished');
    device.dateTimePicker.Picker = () => {
      throw new Error('Injected failure.');
    };
    await typeText('Entry text', 'Unfinished sentence');
    await press(/Change date/);

    await press('Try again');

    expect(screen.getByText('Unfinished sentence')).toBeVisible();
    consoleSpy.mockRestore();
  });
});

describe('leaving', () => {
  test('an unchanged entry closes without a question', async () => {
    await openApp({ seed: addEntry });
    await press(/Entry body/);

    await press('Close');

    expect(screen.getByText('Your day')).toBeVisible();
  });

  test('Keep writing returns to the text', async () => {
    await openApp();
    await startEntry('Unfinished');
    await press('Close');

    await press('Keep writing');

    expect(screen.getByDisplayValue('Unfinished')).toBeVisible();
  });

  test('before the entry has loaded changes nothing', async () => {
    const { device, storageCalls } = await openInterceptedApp({ seed: addEntry });
    const load = createDeferred();
    storageCalls.setInterceptor(() => load.promise);
    await press(/Entry body/);

    await press('Close');
    await act(async () => load.resolve());
    await advanceTime(5_000);

    expect(await listStoredItems(device)).toMatchObject([{ preview: 'Entry body' }]);
    expect(device.draftStorage.items.size).toBe(0);
  });

  testOnAndroid('the back button asks before discarding', async () => {
    await openApp();
    await startEntry('Unfinished');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a keystroke in a 50,000-character entry re-renders only the text field', async () => {
  const body = 'ن'.repeat(49_998);
  await openApp({ seed: (transaction) => addEntry(transaction, { title: 'Long', body }) });
  await press(/Long/);
  await typeText('Entry text', `${body}أ`);
  // A component that renders again passes a new props object to its host element.
  const listHostProps = () =>
    screen.root.findAll((node) => typeof node.type === 'string').map((node) => node.props);
  const previousProps = new Set(listHostProps());

  fireEvent.changeText(screen.getByLabelText('Entry text'), `${body}أب`);

  const changedProps = listHostProps().filter((props) => !previousProps.has(props));
  expect(changedProps.map((props) => props['aria-label'] ?? props.children)).toEqual([
    'Entry text',
    '50,000 of 50,000',
  ]);
});
