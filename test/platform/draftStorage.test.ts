import AsyncStorage from '@react-native-async-storage/async-storage';

import { draftStorage } from '@/platform/draftStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('reads back a stored value', async () => {
  await draftStorage.setItem('draft', 'ciphertext');

  expect(await draftStorage.getItem('draft')).toBe('ciphertext');
});

test('lists only the keys that were not removed', async () => {
  await draftStorage.setItem('first', '1');
  await draftStorage.setItem('second', '2');

  await draftStorage.removeItem('first');

  expect(await draftStorage.listKeys()).toEqual(['second']);
});

test('clear removes every key', async () => {
  await draftStorage.setItem('first', '1');
  await draftStorage.setItem('second', '2');

  await draftStorage.clear();

  expect(await draftStorage.listKeys()).toEqual([]);
});

test('a failed write rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(draftStorage.setItem('draft', 'ciphertext')).rejects.toThrow('disk is full');
});
