import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** No value is ever stored under this key. */
const UNUSED_KEY = 'unused';

export const secureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, OPTIONS),

  async setItem(key, value) {
    await setItemAsync(key, value, OPTIONS);
    // Android ignores a failed disk commit on write. A deletion commits the same file and reports it.
    await deleteItemAsync(UNUSED_KEY, OPTIONS);
  },

  async removeItem(key) {
    await deleteItemAsync(key, OPTIONS);
    // iOS ignores a failed keychain deletion.
    if ((await getItemAsync(key, OPTIONS)) !== null) {
      throw new Error(`Secure storage still holds the key "${key}" after its deletion.`);
    }
  },
};
