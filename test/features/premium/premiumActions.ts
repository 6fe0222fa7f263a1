import { getPremiumPurchase } from '@/db/purchases';

import { openApp, openTab, press, type AppOptions } from '../../support/app';
import { readDatabase, type Device } from '../../support/device';

export async function openSheet(
  storeScript: Partial<Device['purchases']> = {},
  appOptions: AppOptions = {},
): Promise<Device> {
  const device = await openApp(appOptions);
  Object.assign(device.purchases, storeScript);
  await openTab('Settings');
  await press(/Maknun Premium/);
  return device;
}

export async function readPurchaseState(device: Device) {
  return (await readDatabase(device, getPremiumPurchase)).state;
}
