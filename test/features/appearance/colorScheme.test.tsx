import { screen } from '@testing-library/react-native';

import { getColors } from '@/theme/colors';

import { openApp, openTab, press } from '../../support/app';

async function chooseDarkScheme() {
  await openTab('Settings');
  await press('Appearance');
  await press('Dark', 'radio');
}

test('a free user can choose dark on a phone that is light', async () => {
  await openApp();

  await chooseDarkScheme();

  expect(screen.getByText('Theme')).toHaveStyle({ color: getColors('oasis', 'dark').textSubtle });
});

test('native views follow the chosen scheme', async () => {
  const device = await openApp();
  const schemeSpy = jest.spyOn(device.appShell, 'setNativeColorScheme');

  await chooseDarkScheme();

  expect(schemeSpy).toHaveBeenLastCalledWith('dark');
});
