import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';

import { ICON_IDS } from '@/domain/settings';
import { createAppIcons } from '@/platform/appIcons';

import appConfig from '../../app.config';

jest.mock('expo-alternate-app-icons', () => ({
  supportsAlternateIcons: true,
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getAppIconName.mockReturnValue(null);
});

test.each(ICON_IDS.filter((iconId) => iconId !== 'default'))(
  'sets %s by the name that app.config.ts registers for its image',
  async (iconId) => {
    const [, icons] = appConfig.plugins.find(([name]) => name === 'expo-alternate-app-icons');
    const { name } = icons.find(({ ios }) => ios.endsWith(`/${iconId}.png`));

    await createAppIcons().setIcon(iconId);

    expect(setAlternateAppIcon.mock.calls).toEqual([[name]]);
  },
);

test('restores the default icon with null', async () => {
  getAppIconName.mockReturnValue('Disguise');

  await createAppIcons().setIcon('default');

  expect(setAlternateAppIcon.mock.calls).toEqual([[null]]);
});

test('does not set the active icon again, which would show the iOS alert', async () => {
  getAppIconName.mockReturnValue('Night');

  await createAppIcons().setIcon('night');

  expect(setAlternateAppIcon).not.toHaveBeenCalled();
});

test('allows a second change once the system reports the first', async () => {
  const appIcons = createAppIcons();
  await appIcons.setIcon('night');
  getAppIconName.mockReturnValue('Night');

  await appIcons.setIcon('rose');

  expect(setAlternateAppIcon).toHaveBeenLastCalledWith('Rose');
});

test('refuses a second change while Android still runs the previous alias', async () => {
  const appIcons = createAppIcons();
  await appIcons.setIcon('night');

  await expect(appIcons.setIcon('disguise')).rejects.toThrow('until the activity restarts');
  expect(setAlternateAppIcon).toHaveBeenCalledTimes(1);
});

test('a change that the system refused can be retried', async () => {
  const appIcons = createAppIcons();
  setAlternateAppIcon.mockRejectedValueOnce(new Error('Resource temporarily unavailable'));
  await expect(appIcons.setIcon('night')).rejects.toThrow('temporarily unavailable');

  await appIcons.setIcon('night');

  expect(setAlternateAppIcon).toHaveBeenCalledTimes(2);
});
