/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseFile, SqlConnection } from '@/services/databaseFile';

import { deleteIfExists } from './deleteIfExists';
import { createSqliteConnection } from './sqliteConnection';
import { DevicePrivacy } from '../../modules/device-privacy';

const FILE_NAME = 'journal.db';
const KEY_HEX_PATTERN = /^[0-9a-f]{64}$/;

function getDirectory(): Directory {
  return new Directory(Paths.document, 'database');
}

function getMainFile(): File {
  return new File(getDirectory(), FILE_NAME);
}

async function prepareDirectory(): Promise<Directory> {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  // On Android, the manifest's backup rules exclude every directory.
  if (Platform.OS === 'ios') await DevicePrivacy.excludeFromBackup(directory.uri);
  return directory;
}

async function applyKey(connection: SqlConnection, keyHex: string): Promise<void> {
  await connection.execute(`PRAGMA key = "x'${keyHex}'"`);
  // Plain SQLite ignores PRAGMA key and would store the journal unencrypted.
  const [row] = await connection.query<{ cipher_version: string }>('PRAGMA cipher_version');
  if (!row?.cipher_version) {
    throw new Error('PRAGMA cipher_version is empty: expo-sqlite was built without useSQLCipher.');
  }
}

export const databaseFile: DatabaseFile = {
  exists: async () => getMainFile().exists,

  async open(keyHex) {
    // SQLCipher treats any other text as a passphrase.
    if (!KEY_HEX_PATTERN.test(keyHex)) {
      throw new Error('keyHex must be 64 lowercase hexadecimal digits.');
    }
    const directory = await prepareDirectory();
    // A cached connection would keep the key that it was first opened with.
    const database = await openDatabaseAsync(FILE_NAME, { useNewConnection: true }, directory.uri);
    const connection = createSqliteConnection(database);
    try {
      await applyKey(connection, keyHex);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return connection;
  },

  async delete() {
    deleteIfExists(getMainFile());
    deleteIfExists(getDirectory());
  },
};
