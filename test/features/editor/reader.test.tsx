import { fireEvent, screen } from '@testing-library/react-native';

import { findEntry } from '@/db/entries';

import { advanceTime, flushPendingWork, openApp, press, typeText } from '../../support/app';
import { listStoredItems, readDatabase } from '../../support/device';
import { restartAndUnlock } from '../../support/drafts';
import { addEntry } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';

const FIRST_PARAGRAPH = 'A long walk by the sea, and then a quiet dinner.';
const SECOND_PARAGRAPH = 'OK اليوم كان جميلًا.';
const seed = (transaction) =>
  addEntry(transaction, { title: 'Evening', body: `${FIRST_PARAGRAPH}\n\n${SECOND_PARAGRAPH}` });

const getStar = () => screen.getByRole('checkbox', { name: 'Favourite' });

async function openEntry() {
  const device = await openApp({ seed });
  await press(/Evening/);
  return device;
}

async function readEntry(device) {
  const [{ id }] = await listStoredItems(device);
  return readDatabase(device, (sql) => findEntry(sql, id));
}

test('a saved entry opens without an input or Save', async () => {
  await openEntry();

  expect(screen.getByText(FIRST_PARAGRAPH)).toBeVisible();
  expect(screen.queryByLabelText('Entry text')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('each paragraph takes the direction of most of its letters', async () => {
  await openEntry();

  expect(screen.getByText(FIRST_PARAGRAPH)).toHaveStyle({ writingDirection: 'ltr' });
  expect(screen.getByText(/^\W?OK/)).toHaveStyle({ writingDirection: 'rtl' });
});

describe('editing', () => {
  test('starts at the end of a tapped paragraph', async () => {
    await openEntry();

    fireEvent.press(screen.getByText(FIRST_PARAGRAPH));
    await flushPendingWork();

    expect(screen.getByLabelText('Entry text').props.selection.start).toBe(FIRST_PARAGRAPH.length);
  });

  test('returns to the entry with the saved text', async () => {
    await openEntry();
    await press('Edit');
    await typeText('Entry text', 'Edited');

    await press('Save');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
    expect(screen.getByText('Edited')).toBeVisible();
  });
});

describe('with a pending draft', () => {
  beforeEach(async () => {
    const device = await openEntry();
    await press('Edit');
    await typeText('Entry text', 'Unfinished');
    await advanceTime(5_000);
    await restartAndUnlock(device);
    await press(/^(?!.*Continue).*A long walk/);
  });

  test('the entry resumes it', () => {
    expect(screen.getByDisplayValue('Unfinished')).toBeVisible();
  });

  test('discarding it shows the saved text', async () => {
    await press('Close');

    await press('Discard');

    expect(screen.getByText(FIRST_PARAGRAPH)).toBeVisible();
  });
});

describe('the star', () => {
  test('is stored at once', async () => {
    const device = await openEntry();

    await press('Favourite', 'checkbox');

    expect(await readEntry(device)).toMatchObject({ isFavorite: true });
  });

  test('stays after an edit', async () => {
    await openEntry();
    await press('Favourite', 'checkbox');
    await press('Edit');
    await typeText('Entry text', 'Edited');

    await press('Save');

    expect(getStar()).toBeChecked();
  });

  test('stays off when the write fails', async () => {
    const { storageCalls } = await openInterceptedApp({ seed });
    await press(/Evening/);
    storageCalls.failCalls(/COMMIT/);

    await press('Favourite', 'checkbox');

    expect(getStar()).not.toBeChecked();
    expect(takeReportedOperations()).toEqual(['mutation']);
  });
});

describe('deleting', () => {
  test.each([
    ['the menu', 'Entry options'],
    ['the editor', 'Edit'],
  ])('from %s returns to the list', async (_, buttonName) => {
    await openEntry();
    await press(buttonName);
    await press('Delete entry');

    await press('Delete');

    expect(screen.getByText('No entries yet today')).toBeVisible();
  });

  test('and Undo leave an entry that opens again', async () => {
    await openEntry();
    for (const name of ['Entry options', 'Delete entry', 'Delete', 'Undo']) await press(name);

    await press(/Evening/);

    expect(screen.getByText(FIRST_PARAGRAPH)).toBeVisible();
  });
});
