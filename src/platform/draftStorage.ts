import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DraftStorage } from '@/services/keyValueStorage';

export const draftStorage: DraftStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
  listKeys: () => AsyncStorage.getAllKeys(),
  // On iOS, AsyncStorage.clear rejects when its directory does not exist yet.
  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
