import { enterPasscode, openApp, openTab, press, restartApp } from '../support/app';
import { getHeadingThemeId, openAppearance } from '../support/premium';

test('Premium themes remain available after a restart with the store unreachable', async () => {
  const device = await openApp();
  await openTab('Settings');
  await press(/Maknun Premium/);
  await press(/^Buy for/);

  device.purchases.isReachable = false;
  await restartApp(device);
  await enterPasscode();
  await openAppearance();
  await press('Night', 'radio');
  await press('Back');

  expect(getHeadingThemeId('Settings')).toBe('night');
});
