import { openApp, press } from '../support/app';
import { openAppearance } from '../support/premium';

test('choosing the disguise icon changes the home icon, with one system alert', async () => {
  const device = await openApp({ isPremium: true });
  await openAppearance();

  await press(/Disguise icon/, 'switch');
  await press('Use this icon');

  expect(device.appIcons).toMatchObject({ activeIconId: 'disguise', systemAlertCount: 1 });
});
