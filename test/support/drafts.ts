import { createSecrets } from '@/session/secrets';

import { enterPasscode, restartApp } from './app';
import type { Device } from './device';

export async function restartAndUnlock(device: Device): Promise<void> {
  await restartApp(device);
  await enterPasscode();
}

/** Stores `plaintext` under `key`, encrypted as the app encrypts a draft. */
export async function storeRawDraft(device: Device, key: string, plaintext: string): Promise<void> {
  const keys = await createSecrets(device.secureStorage).encryptionKeys.read();
  if (!keys) throw new Error('The device has no draft key.');
  const ciphertext = await device.cryptography.encryptText(keys.draftKeyHex, plaintext);
  device.draftStorage.items.set(key, ciphertext);
}

/** Runs `save` and restarts with the drafts that a kill just after its commit would have left. */
export async function killBeforeDraftRemoval(device: Device, save: () => Promise<void>) {
  const { removeItem } = device.draftStorage;
  device.draftStorage.removeItem = async () => undefined;
  await save();
  device.draftStorage.removeItem = removeItem;
  await restartAndUnlock(device);
}
