import { screen } from '@testing-library/react-native';

import { enterPasscode, setAppStatus } from '../../support/app';
import type { Device } from '../../support/device';

export const BIOMETRICS_ON = { settings: { biometricsOn: true } };

export const queryToday = () => screen.queryByText('How are you right now?');

export const getCover = () =>
  screen.getByTestId('app-switcher-cover', { includeHiddenElements: true });

export async function leaveAndReturn(device: Device, awayMilliseconds = 0): Promise<void> {
  await setAppStatus(device, 'background');
  device.clock.sleep(awayMilliseconds);
  await setAppStatus(device, 'active');
}

export async function enterWrongPasscodes(attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPasscode('000000');
}
