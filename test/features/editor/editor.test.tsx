import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  flushPendingWork,
  openApp,
  press,
  startEntry,
  typeText,
} from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { listStoredItems } from '../../support/device';
import { pressBackButton, testOnAndroid } from '../../support/platform';
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

async function pickValue(buttonName, label, value) {
  await press(buttonName);
  await typeText(label, value);
  await press('Done');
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
