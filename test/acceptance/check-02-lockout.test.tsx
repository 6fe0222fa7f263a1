import { screen } from '@testing-library/react-native';

import { advanceTime, createOnboardedDevice, enterPasscode, launchApp } from '../support/app';

beforeEach(async () => {
  await launchApp(await createOnboardedDevice());
  for (let attempt = 0; attempt < 5; attempt += 1) await enterPasscode('000000');
});

test('five wrong passcodes disable input for 30 s', async () => {
  expect(screen.getByText('Too many attempts. Try again in 0:30')).toBeVisible();

  await advanceTime(28_000);

  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('the correct passcode works after the 30 s', async () => {
  await advanceTime(31_000);

  await enterPasscode('123456');

  expect(screen.getByText('No entries yet today')).toBeVisible();
});
