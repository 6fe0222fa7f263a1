import { screen } from '@testing-library/react-native';

import { listTags, setTagArchived } from '@/db/tags';

import { advanceTime, openTab, press, typeText } from '../../support/app';
import { readDatabase } from '../../support/device';
import { addEntry, addMoodLog } from '../../support/records';
import { takeReportedOperations } from '../../support/reportedErrors';
import { openInterceptedApp } from '../../support/storageCalls';
import { tapInPosition } from '../../support/taps';

const insertTaggedLog = (transaction) => addMoodLog(transaction, { tagNames: ['Work'] });

async function archiveAllTags(transaction) {
  for (const { id } of await listTags(transaction)) {
    await setTagArchived(transaction, { id, archived: true });
  }
}

async function openTagManager(options) {
  const app = await openInterceptedApp(options);
  await openTab('Settings');
  await press('Tags');
  return app;
}

async function returnToToday() {
  await press('Back');
  await openTab('Today');
}

async function addTag(name) {
  await press('New tag');
  await typeText('Tag name', name);
  await press('Add');
}

async function renameWorkTag(name) {
  await press('Edit Work');
  await typeText('Tag name', name);
  await press('Save');
}

test('a new tag is stored with its name and emoji', async () => {
  const { device } = await openTagManager();

  await press('New tag');
  await typeText('Tag name', '  Evening  walk ');
  await press('🚶', 'radio');
  await press('Add');

  expect((await readDatabase(device, listTags)).at(-1)).toMatchObject({
    name: 'Evening walk',
    emoji: '🚶',
  });
});

test('a renamed tag has its new name on existing records', async () => {
  await openTagManager({ seed: insertTaggedLog });

  await renameWorkTag('Office');
  await returnToToday();

  expect(screen.getByText('Office')).toBeOnTheScreen();
});

test('a tag can be renamed to another spelling of its own name', async () => {
  await openTagManager();

  await renameWorkTag('WORK');

  expect(screen.getByText('WORK')).toBeOnTheScreen();
});

test('the emoji of a tag can be removed', async () => {
  const { device } = await openTagManager();

  await press('Edit Work');
  await press('No emoji', 'radio');
  await press('Save');

  expect((await readDatabase(device, listTags))[0]).toMatchObject({ name: 'Work', emoji: null });
});

test.each([
  [' ', 'Give the tag a name.'],
  ['x'.repeat(31), 'A tag name can have up to 30 characters.'],
  ['family', 'You already have a tag with this name.'],
])('renaming a tag to "%s" shows "%s"', async (name, message) => {
  await openTagManager();

  await renameWorkTag(name);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('adding the name of an archived tag points to the archive', async () => {
  await openTagManager({ seed: archiveAllTags });

  await addTag('work');

  expect(screen.getByText(/^An archived tag has this name/)).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the typed name', async () => {
  const { storageCalls } = await openTagManager();
  storageCalls.failCalls(/INSERT INTO tags/);

  await addTag('Garden');

  expect(screen.getByText('That wasn’t saved. Please try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Garden')).toBeOnTheScreen();
  expect(takeReportedOperations()).toContain('mutation');
});

test('an archived tag leaves the picker', async () => {
  await openTagManager();

  await press('Archive Work');
  await returnToToday();
  await press('Good');

  expect(screen.getByRole('checkbox', { name: 'Family' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Work' })).toBeNull();
});

test('an archived tag stays on its records', async () => {
  await openTagManager({ seed: insertTaggedLog });

  await press('Archive Work');
  await returnToToday();

  expect(screen.getByText('Work')).toBeOnTheScreen();
});

test('a restored tag returns to the picker', async () => {
  await openTagManager({ seed: archiveAllTags });

  await press('Restore Work');
  await returnToToday();
  await press('Good');

  expect(screen.getByRole('checkbox', { name: 'Work' })).toBeOnTheScreen();
});

test('a double tap on Archive archives one tag', async () => {
  const { device } = await openTagManager();

  await tapInPosition('Archive Work');
  await tapInPosition('Archive Family');

  expect((await readDatabase(device, listTags)).filter((tag) => tag.archived)).toHaveLength(1);
});

test('two separate taps in one position archive two tags', async () => {
  const { device } = await openTagManager();

  await tapInPosition('Archive Work');
  await advanceTime(500);
  await tapInPosition('Archive Family');

  expect((await readDatabase(device, listTags)).filter((tag) => tag.archived)).toHaveLength(2);
});

test('the save error leaves when a retry succeeds', async () => {
  const { storageCalls } = await openTagManager();
  storageCalls.failCalls(/INSERT INTO tags/);
  await addTag('Garden');
  storageCalls.clearInterceptor();

  await press('Add');

  expect(screen.queryByText(/wasn’t saved/)).toBeNull();
  expect(takeReportedOperations()).toContain('mutation');
});

test('Undo reverses archiving', async () => {
  await openTagManager();
  await press('Archive Work');

  await press('Undo');

  expect(screen.getByRole('button', { name: 'Archive Work' })).toBeOnTheScreen();
});

test('the empty state appears when no tag is active', async () => {
  await openTagManager({ seed: archiveAllTags });

  expect(screen.getByText('No tags in use')).toBeOnTheScreen();
});

test('a new tag can be a feeling', async () => {
  const { device } = await openTagManager();

  await press('New tag');
  await typeText('Tag name', 'Homesick');
  await press('Feelings', 'radio');
  await press('Add');

  expect((await readDatabase(device, listTags)).at(-1).kind).toBe('feeling');
});

describe('a merged tag', () => {
  beforeEach(async () => {
    await openTagManager({ seed: insertTaggedLog });
    await press('Edit Work');
    await press('Merge');
    await press('Study', 'checkbox');
    await press('Merge into “Study”');
  });

  test('is removed from the list', () => {
    expect(screen.queryByLabelText('Edit Work')).toBeNull();
  });

  test('is replaced by the chosen tag on its records', async () => {
    await returnToToday();

    expect(screen.getByText('Study')).toBeOnTheScreen();
  });
});

describe('a used tag', () => {
  beforeEach(async () => {
    await openTagManager({ seed: insertTaggedLog });
    await press('Edit Work');
  });

  test('shows its use count', () => {
    expect(screen.getByText('Times used: 1')).toBeVisible();
  });

  test('cannot be deleted', () => {
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

test('an unused tag can be deleted', async () => {
  await openTagManager();
  await press('Edit Work');

  await press('Delete');

  expect(screen.queryByLabelText('Edit Work')).toBeNull();
});

test('Undo restores a deleted tag', async () => {
  await openTagManager();
  await press('Edit Work');
  await press('Delete');

  await press('Undo');

  expect(screen.getByLabelText('Edit Work')).toBeOnTheScreen();
});

test('a deleted tag leaves the Journal’s filter', async () => {
  await openInterceptedApp({ seed: (transaction) => addEntry(transaction) });
  await openTab('Journal');
  await press('Tags');
  await press('Work', 'checkbox');
  await press('Done');
  await openTab('Settings');
  await press('Tags');
  await press('Edit Work');

  await press('Delete');
  await press('Back');
  await openTab('Journal');

  expect(screen.getByText('Entry body')).toBeOnTheScreen();
});
