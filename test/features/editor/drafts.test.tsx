import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterPasscode,
  openApp,
  openTab,
  press,
  restartApp,
  setAppStatus,
  startEntry,
  typeText,
} from '../../support/app';
import { listStoredItems } from '../../support/device';
import { addEntry } from '../../support/records';
import { openInterceptedApp } from '../../support/storageCalls';

async function restartAndUnlock(device) {
  await restartApp(device);
  await enterPasscode();
}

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
