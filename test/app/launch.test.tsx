import { screen } from '@testing-library/react-native';

import { createOnboardedDevice, launchApp } from '../support/app';

const countTabs = () => screen.queryAllByRole('tab', { includeHiddenElements: true }).length;

test('the splash screen is hidden before the navigator mounts under the lock screen', async () => {
  const device = await createOnboardedDevice();
  const tabCounts = [];
  device.appShell.hideSplashScreen = () => tabCounts.push(countTabs());

  await launchApp(device);

  expect([...tabCounts, countTabs()]).toEqual([0, 4]);
});
