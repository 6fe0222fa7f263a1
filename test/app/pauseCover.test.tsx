import { screen } from '@testing-library/react-native';

import { launchApp, openApp, setAppStatus } from '../support/app';
import { createDevice } from '../support/device';

/** Returns a list that receives, at each removal of the cover, whether Today is exposed. */
function recordCoverRemovals(device) {
  const exposures = [];
  jest.spyOn(device.appShell, 'hidePauseCover').mockImplementation(async () => {
    exposures.push(screen.queryByRole('tab', { name: 'Today' }) !== null);
  });
  return exposures;
}

test('the cover is removed only after the lock screen has replaced the journal', async () => {
  const device = await openApp({ settings: { autoLockSeconds: 60 } });
  const exposures = recordCoverRemovals(device);
  await setAppStatus(device, 'background');
  device.clock.sleep(60_000);

  await setAppStatus(device, 'active');

  expect(exposures).toEqual([false]);
});

test('the cover is removed after a pause that does not lock', async () => {
  const device = await openApp();
  const exposures = recordCoverRemovals(device);
  await setAppStatus(device, 'inactive');

  await setAppStatus(device, 'active');

  expect(exposures).toEqual([true]);
});

test('a cover drawn before the app mounted is removed', async () => {
  const device = createDevice();
  const hidePauseCover = jest.spyOn(device.appShell, 'hidePauseCover');

  await launchApp(device);

  expect(hidePauseCover).toHaveBeenCalledTimes(1);
});
