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
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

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
    expect(row).toHaveTextContent(/7:40 PM.*A long walk.*Family/);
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
    await press('Edit');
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

  test.each([
    ['a title without a body', 'Evening', 'Write some text to save this entry.'],
    ['a title over the limit', 'a'.repeat(121), 'Shorten the title to save this entry.'],
  ])('%s says why Save is disabled', async (_, title, expectedHint) => {
    await openApp();
    await press('Write');

    await typeText(/^Title/, title);

    expect(screen.getByText(expectedHint)).toBeVisible();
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

describe('deleting, then Undo', () => {
  async function deleteEditedEntry(body) {
    const device = await openApp({ seed: addEntry });
    await press(/Entry body/);
    await press('Edit');
    await typeText('Entry text', body);
    await press('Delete entry');
    await press('Delete');
    return device;
  }

  test('restores the text that was on screen', async () => {
    const device = await deleteEditedEntry('Entry body and more');

    await press('Undo');

    expect(await listStoredItems(device)).toMatchObject([{ preview: 'Entry body and more' }]);
  });

  test('restores the saved text when the body was erased', async () => {
    const device = await deleteEditedEntry('');

    await press('Undo');

    expect(await listStoredItems(device)).toMatchObject([{ preview: 'Entry body' }]);
  });
});

test('an entry that is too long to be restored is not deleted', async () => {
  await openApp({ seed: addEntry });
  await press(/Entry body/);
  await press('Edit');
  await typeText('Entry text', 'a'.repeat(50_001));

  await press('Delete entry');

  expect(screen.getByText(/too long to keep in Recently deleted/)).toBeOnTheScreen();
});

describe('leaving', () => {
  test('an unchanged entry closes without a question', async () => {
    await openApp({ seed: addEntry });
    await press(/Entry body/);
    await press('Edit');

    await press('Close');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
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
    await press(/Entry body/);
    const load = createDeferred();
    storageCalls.setInterceptor(() => load.promise);
    await press('Edit');

    await press('Close');
    await act(async () => load.resolve());
    await advanceTime(5_000);

    expect(await listStoredItems(device)).toMatchObject([{ preview: 'Entry body' }]);
    expect(device.draftStorage.items.size).toBe(0);
  });
});

describe('in a 50,000-character entry', () => {
  const body = 'ن'.repeat(49_998);

  /** Returns the label or text of each host element that received a new props object. */
  function listElementsRenderedByTyping(text) {
    const listHostProps = () =>
      screen.root.findAll((node) => typeof node.type === 'string').map((node) => node.props);
    const previousProps = new Set(listHostProps());
    fireEvent.changeText(screen.getByLabelText('Entry text'), text);
    return listHostProps()
      .filter((props) => !previousProps.has(props))
      .map((props) => props['aria-label'] ?? props.children)
      .filter((name) => typeof name === 'string');
  }

  beforeEach(async () => {
    await openApp({ seed: (transaction) => addEntry(transaction, { title: 'Long', body }) });
    await press(/Long/);
    await press('Edit');
  });

  test('the first keystroke renders no other field', () => {
    expect(listElementsRenderedByTyping(`${body}أ`)).not.toContain('Title (optional)');
  });

  test('a later keystroke renders only the field and its counter', async () => {
    await typeText('Entry text', `${body}أ`);

    expect(listElementsRenderedByTyping(`${body}أب`)).toEqual(['Entry text', '50,000 of 50,000']);
  });
});
