import type { Services } from '@/services/services';

import { createOnboardedDevice, enterPasscode, launchApp, type AppOptions } from './app';
import type { Device } from './device';
import { TEST_PASSCODE } from '../../dev/installJournal';

/**
 * `openApp`, with real adapters in place of some fakes. `createAdapters` runs before the launch, so
 * it can also connect the mock of a library to `device.appState`.
 */
export async function openAppWithAdapters(
  createAdapters: (device: Device) => Partial<Services>,
  options: AppOptions = {},
): Promise<Device> {
  const device = await createOnboardedDevice(options);
  Object.assign(device, createAdapters(device));
  await launchApp(device);
  if (!options.settings?.biometricsOn) {
    await enterPasscode(TEST_PASSCODE, options.settings?.language);
  }
  return device;
}
