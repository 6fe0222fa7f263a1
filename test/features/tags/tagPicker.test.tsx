import { screen } from '@testing-library/react-native';

import { createTag, listTags, updateTag } from '@/db/tags';

import { openApp, openTab, press, startEntry, typeText } from '../../support/app';
import { createDeferred } from '../../support/deferred';
import { readDatabase } from '../../support/device';
import { addMoodLog } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

async function archiveWorkTag(transaction) {
  const [workTag] = await listTags(transaction);
  await updateTag(transaction, { ...workTag, archived: true });
}

function listChipNames() {
  return screen.getAllByRole('checkbox').map((chip) => chip.props.accessibilityLabel);
}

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
    expect(screen.getAllByRole('checkbox')).toHaveLength(16);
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
    await openApp({ seed: archiveWorkTag });

    await press('Good');

    expect(screen.queryByRole('checkbox', { name: 'Work' })).toBeNull();
  });

  async function submitLongName() {
    await openApp();
    await press('Good');
    await press('New tag');
    await typeText('Tag name', 'x'.repeat(31));
    await press('Done');
  }

  test('a name over 30 characters is refused', async () => {
    await submitLongName();

    expect(screen.getByText(/longer than 30 characters/)).toBeOnTheScreen();
  });

  test('a refused name does not stop Done from closing the sheet', async () => {
    await submitLongName();

    expect(screen.getByText('Your day')).toBeVisible();
  });
});

describe('an archived tag in the editor', () => {
  async function typeArchivedName() {
    const device = await openApp({ seed: archiveWorkTag });
    await startEntry('A long day');
    await press('Tags');
    await press('New tag');
    await typeText('Tag name', 'work');
    await press('Add');
    return device;
  }

  test('is selected by its name', async () => {
    await typeArchivedName();

    expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked();
  });

  test('stays archived when it is selected', async () => {
    const device = await typeArchivedName();

    expect((await readDatabase(device, listTags))[0].archived).toBe(true);
  });

  test('can be picked again after it was deselected', async () => {
    await typeArchivedName();
    await press('Work', 'checkbox');
    await press('Done');

    await press('Tags');

    expect(screen.getByRole('checkbox', { name: 'Work' })).not.toBeChecked();
  });
});

describe('the order of the chips', () => {
  test('the feelings that fit the score come first', async () => {
    await openApp();

    await press('Awful');

    expect(listChipNames().slice(0, 4)).toEqual(['Anxious', 'Sad', 'Angry', 'Lonely']);
  });

  test('the chips are visible and sorted without a read after the tap', async () => {
    const { storageCalls } = await openInterceptedApp({
      seed: (transaction) => addMoodLog(transaction, { tagNames: ['Travel'] }),
    });
    let isCommitted = false;
    storageCalls.setInterceptor((call) => {
      if (isCommitted) return createDeferred().promise;
      isCommitted = call.includes('COMMIT');
    });

    await press('Great');

    expect(screen.getByRole('checkbox', { name: /Travel/ })).toBeVisible();
    expect(listChipNames().indexOf('Travel')).toBeLessThan(listChipNames().indexOf('Work'));
  });

  test('More unfolds the other feelings', async () => {
    await openApp();
    await press('Awful');
    expect(listChipNames()).not.toContain('Joyful');

    await press('More');

    expect(listChipNames()).toContain('Joyful');
  });

  test('the most used activity comes first', async () => {
    await openApp({ seed: (transaction) => addMoodLog(transaction, { tagNames: ['Travel'] }) });

    await press('Great');

    expect(listChipNames().slice(6, 8)).toEqual(['Travel', 'Work']);
  });

  test('selecting a tag moves no chip', async () => {
    await openApp();
    await press('Great');
    const names = listChipNames();

    await press('Health', 'checkbox');

    expect(listChipNames()).toEqual(names);
  });
});

describe('a journal with 5,000 tags', () => {
  async function seed(transaction) {
    await addMoodLog(transaction);
    for (let index = 0; index < 5_000; index += 1) {
      await createTag(transaction, { name: `Tag ${index}`, emoji: null });
    }
  }

  test('the picker renders 16 chips', async () => {
    await openApp({ seed });

    await press('Great');

    expect(listChipNames()).toHaveLength(16);
  });

  test('the picker finds any tag by name', async () => {
    await openApp({ seed });
    await press('Great');

    await typeText('Search tags', 'tag 4999');

    expect(listChipNames()).toEqual(['Tag 4999']);
  });

  test('the manager renders one page of each group', async () => {
    await openApp({ seed });

    await openTab('Settings');
    await press('Tags');

    expect(screen.getAllByLabelText(/^Archive /)).toHaveLength(55);
  });
});

test('the starter tags follow a change of language', async () => {
  const device = await openApp();
  await openTab('Settings');
  await press(/^Language/);

  await press('العربية', 'radio');

  expect((await readDatabase(device, listTags))[0].name).toBe('العمل');
});
