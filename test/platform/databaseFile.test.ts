import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { databaseFile } from '@/platform/databaseFile';

import { DevicePrivacy } from '../../modules/device-privacy';
import { createPrepare } from '../support/mockStatements';

jest.mock('expo', () => jest.requireActual('../support/mockExpoModules').mockExpoModules());
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const KEY_HEX = 'ab'.repeat(32);
const directory = new Directory(Paths.document, 'database');

let database;
let query;

beforeEach(() => {
  jest.resetAllMocks();
  if (directory.exists) directory.delete();
  query = jest.fn(async () => [{ cipher_version: '4.7.0 community' }]);
  database = {
    execAsync: jest.fn(),
    prepareAsync: createPrepare(query),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockImplementation(async (fileName, _options, directoryUri) => {
    new File(directoryUri, fileName).write('pages');
    new File(directoryUri, `${fileName}-wal`).write('frames');
    return database;
  });
});
afterEach(() => jest.restoreAllMocks());

describe('open', () => {
  test('sets the raw key as the first statement', async () => {
    await databaseFile.open(KEY_HEX);

    expect(database.execAsync.mock.calls).toEqual([[`PRAGMA key = "x'${KEY_HEX}'"`]]);
    expect(database.execAsync.mock.invocationCallOrder[0]).toBeLessThan(
      query.mock.invocationCallOrder[0],
    );
  });

  test.each(['', 'ab'.repeat(31), 'zz'.repeat(32), `${KEY_HEX}\n`])(
    'refuses the key %j and creates no file',
    async (keyHex) => {
      await expect(databaseFile.open(keyHex)).rejects.toThrow('64 lowercase hexadecimal digits');
      expect(await databaseFile.exists()).toBe(false);
    },
  );

  test('refuses a build without SQLCipher and closes its connection', async () => {
    query.mockResolvedValue([]);

    await expect(databaseFile.open(KEY_HEX)).rejects.toThrow('useSQLCipher');
    expect(database.closeAsync).toHaveBeenCalledTimes(1);
  });

  test('bypasses the connection cache', async () => {
    await databaseFile.open(KEY_HEX);

    expect(openDatabaseAsync.mock.calls[0][1]).toEqual({ useNewConnection: true });
  });

  test('returns a connection that binds query parameters', async () => {
    const connection = await databaseFile.open(KEY_HEX);
    query.mockResolvedValue([{ id: 'a' }]);

    expect(await connection.query('SELECT ? AS id', ['a'])).toEqual([{ id: 'a' }]);
    expect(query).toHaveBeenLastCalledWith('SELECT ? AS id', ['a']);
  });
});

describe('backup exclusion', () => {
  test('is applied at every open on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await databaseFile.open(KEY_HEX);
    await databaseFile.open(KEY_HEX);

    expect(DevicePrivacy.excludeFromBackup.mock.calls).toEqual([[directory.uri], [directory.uri]]);
  });

  test('must succeed before the file is created', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    DevicePrivacy.excludeFromBackup.mockRejectedValue(new Error('Operation not permitted'));

    await expect(databaseFile.open(KEY_HEX)).rejects.toThrow('Operation not permitted');
    expect(await databaseFile.exists()).toBe(false);
  });

  test('is left to the manifest on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await databaseFile.open(KEY_HEX);

    expect(DevicePrivacy.excludeFromBackup).not.toHaveBeenCalled();
  });
});

test('exists is true after the first open', async () => {
  await databaseFile.open(KEY_HEX);

  expect(await databaseFile.exists()).toBe(true);
});

test('delete removes the main file and the WAL', async () => {
  await databaseFile.open(KEY_HEX);

  await databaseFile.delete();

  expect(await databaseFile.exists()).toBe(false);
  expect(new File(directory, 'journal.db-wal').exists).toBe(false);
});

test('delete resolves when no file exists', async () => {
  await expect(databaseFile.delete()).resolves.toBeUndefined();
});
