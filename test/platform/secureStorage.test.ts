import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '@/platform/secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  const values = new Map();
  SecureStore.getItemAsync.mockImplementation(async (key) => values.get(key) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (key, value) => void values.set(key, value));
  SecureStore.deleteItemAsync.mockImplementation(async (key) => void values.delete(key));
});

test('reads back a stored value', async () => {
  await secureStorage.setItem('key', 'value');

  expect(await secureStorage.getItem('key')).toBe('value');
});

test('stores values for this device only, without a biometric requirement', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('a removed key reads as null', async () => {
  await secureStorage.setItem('key', 'value');

  await secureStorage.removeItem('key');

  expect(await secureStorage.getItem('key')).toBeNull();
});

test('an unreadable keychain rejects instead of reading as absent', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStorage.getItem('key')).rejects.toThrow('not allowed');
});

test('a write rejects when Android cannot commit it to disk', async () => {
  SecureStore.deleteItemAsync.mockRejectedValue(new Error('Could not delete the item'));

  await expect(secureStorage.setItem('key', 'value')).rejects.toThrow();
});

test('a removal rejects when iOS silently keeps the item', async () => {
  await secureStorage.setItem('key', 'value');
  SecureStore.deleteItemAsync.mockResolvedValue(undefined);

  await expect(secureStorage.removeItem('key')).rejects.toThrow('still holds the key "key"');
});
