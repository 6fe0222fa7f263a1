import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterPasscode,
  openApp,
  openTab,
  press,
  setAppStatus,
} from '../../support/app';
import { addEntry } from '../../support/records';

async function leaveAndUnlock(device) {
  await setAppStatus(device, 'background');
  await advanceTime(90_000);
  await setAppStatus(device, 'active');
  await enterPasscode();
}

function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}

async function openSystemSettings(autoLockSeconds) {
  const device = await openApp({ settings: { autoLockSeconds } });
  device.reminders.requestResult = 'denied';
  await openTab('Settings');
  await press(/reminder/i, 'switch');
  await press(/^Open .*settings/i);
  return device;
}

test('a sheet stays with its tab', async () => {
  const device = await openApp({ seed: (transaction) => addEntry(transaction) });
  await openTab('Journal');
  await press(/^Tags/);

  await leaveAndUnlock(device);
  await press('Close');

  expectSelectedTab('Journal');
});

test('unlocking opens Today after a sheet was closed', async () => {
  const device = await openApp({ seed: (transaction) => addEntry(transaction) });
  await openTab('Journal');
  await press(/^Tags/);
  await press('Close');

  await leaveAndUnlock(device);

  expectSelectedTab('Today');
});

test.each([0, 60])(
  'returning from the system settings resumes Settings with an auto-lock of %i s',
  async (autoLockSeconds) => {
    const device = await openSystemSettings(autoLockSeconds);

    await leaveAndUnlock(device);

    expectSelectedTab('Settings');
  },
);

test('the next unlock after the system settings opens Today', async () => {
  const device = await openSystemSettings(0);
  await leaveAndUnlock(device);

  await leaveAndUnlock(device);

  expectSelectedTab('Today');
});
