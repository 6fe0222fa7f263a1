import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { createOnboardedDevice, launchApp } from '../../support/app';

const SMALL_WINDOW = { width: 320, height: 568 };
const REGULAR_WINDOW = { width: 390, height: 844 };

async function showLockScreen(size, fontScale) {
  const dimensions = { ...size, scale: 2, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
  await launchApp(await createOnboardedDevice());
}

test('"Forgot your passcode?" does not scroll with the keypad', async () => {
  await showLockScreen(SMALL_WINDOW, 2);

  const keypadScroll = screen
    .UNSAFE_getAllByType(ScrollView)
    .find((scrollView) => within(scrollView).queryByText('Enter your passcode'));

  expect(screen.getByText('Forgot your passcode?')).toBeVisible();
  expect(within(keypadScroll).queryByText('Forgot your passcode?')).toBeNull();
});

test.each([
  [SMALL_WINDOW, 2, false],
  [SMALL_WINDOW, 1, true],
  [REGULAR_WINDOW, 2, true],
])('in window %j at font scale %i, the heading is shown: %s', async (size, fontScale, expected) => {
  await showLockScreen(size, fontScale);

  expect(screen.queryByRole('heading', { name: 'Maknun' }) !== null).toBe(expected);
});
