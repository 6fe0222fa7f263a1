import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { Directory, File } from 'expo-file-system';
import { copyAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { SqlConnection, SqlValue } from '@/services/databaseFile';

import type { Device } from './device';
import { createPrepare } from './mockStatements';
import { openSqlCipherConnection } from './sqlCipherFile';
import { createTemporaryPath } from './temporaryFiles';
import { showSystemScreen } from '../../dev/fakes/systemUi';
import { getDirectoryBookmarkModule } from '../../modules/directory-bookmark';

const EXTERNAL_STORAGE_URI = 'content://com.android.externalstorage.documents/';
const DOCUMENTS_TREE_URI = `${EXTERNAL_STORAGE_URI}tree/primary%3ADocuments`;
export const CLOUD_TREE_URI = 'content://org.example.cloud.documents/tree/7f3a';

/**
 * expo-file-system's mock keeps files in memory, where SQLCipher cannot open them. This gives a
 * connection a real copy of each file that it opens or attaches, and copies it back on close.
 */
function mirrorFiles(openConnection: (mirror: (uri: string) => string) => SqlConnection) {
  const pathsByUri = new Map<string, string>();
  function mirrorFile(uri: string): string {
    const filePath = createTemporaryPath('mirror.db');
    if (new File(uri).exists) writeFileSync(filePath, new File(uri).bytesSync());
    pathsByUri.set(uri, filePath);
    return filePath;
  }
  function copyBack(): void {
    for (const [uri, filePath] of pathsByUri) {
      if (existsSync(filePath)) new File(uri).write(new Uint8Array(readFileSync(filePath)));
      rmSync(filePath, { force: true });
    }
    pathsByUri.clear();
  }

  const connection = openConnection(mirrorFile);
  return {
    async execute(statements: string) {
      await connection.execute(statements);
      if (statements.includes('DETACH')) copyBack();
    },
    query<Row>(statement: string, parameters: SqlValue[] = []) {
      const [filePath, ...otherParameters] = parameters;
      return statement.startsWith('ATTACH')
        ? connection.query<Row>(statement, [mirrorFile(`file://${filePath}`), ...otherParameters])
        : connection.query<Row>(statement, parameters);
    },
    close: () => connection.close().then(copyBack),
  };
}

/** Runs expo-sqlite's calls, and the journal's attachments, on real SQLCipher. */
export function mockSqlite({ databaseFile }: Device): void {
  const { open } = databaseFile;
  databaseFile.open = async (keyHex) => {
    const connection = await open(keyHex);
    return mirrorFiles(() => connection);
  };
  jest.mocked(openDatabaseAsync).mockImplementation(async (name, _options, directoryUri = '') => {
    const { execute, query, close } = mirrorFiles((mirrorFile) =>
      openSqlCipherConnection(mirrorFile(new File(directoryUri, name).uri)),
    );
    return { execAsync: execute, prepareAsync: createPrepare(query), closeAsync: close } as never;
  });
}

const { copy: copySeekableFile } = File.prototype;

/**
 * Follows `FileSystemLegacyModule.kt`, which lists only external storage, and `copyFileViaChannel`,
 * which copies nothing from a provider that serves a file through a pipe.
 */
function mockDocumentProviders(): void {
  jest.mocked(StorageAccessFramework.readDirectoryAsync).mockImplementation(async (uri) => {
    if (!uri.startsWith(EXTERNAL_STORAGE_URI))
      throw new Error('Not a Storage Access Framework URI');
    return new Directory(uri).list().map((file) => file.uri);
  });
  jest
    .mocked(copyAsync)
    .mockImplementation(async ({ from, to }) => new File(to).write(new File(from).bytesSync()));
  File.prototype.copy = async function copyFile(this: File, destination, options) {
    if (this.uri.startsWith(CLOUD_TREE_URI)) new File(destination.uri).create();
    else await copySeekableFile.call(this, destination, options);
  };
}

/**
 * Follows `FileSystemModule.kt`, whose picker is another activity that rejects on Back, and
 * `DirectoryBookmarkModule.swift`, whose picker is a sheet inside the app.
 */
export function mockDirectoryPicker({ appState }: Device, treeUri = DOCUMENTS_TREE_URI) {
  const directory = new Directory(Platform.OS === 'ios' ? 'file:///iCloud/Documents' : treeUri);
  directory.create({ intermediates: true, idempotent: true });
  for (const file of directory.list()) file.delete();
  let closePicker: (isPicked: boolean) => void = () => undefined;
  const openPicker = () => new Promise<boolean>((resolve) => (closePicker = resolve));

  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(async () => {
    showSystemScreen(appState);
    const isPicked = await openPicker().finally(() => appState.setStatus('active'));
    if (isPicked) return directory;
    throw Object.assign(new Error('cancelled'), { code: 'ERR_PICKER_CANCELLED' });
  });
  mockDocumentProviders();

  const bookmarkModule = jest.mocked(getDirectoryBookmarkModule());
  bookmarkModule.pickDirectory.mockImplementation(async () =>
    (await openPicker()) ? { token: 'Ym9va21hcms=', name: 'Documents' } : null,
  );
  bookmarkModule.resolveBookmark.mockImplementation(async () => {
    if (!directory.exists) throw new Error('The file couldn’t be opened because it doesn’t exist.');
    return directory.uri;
  });

  return {
    directory,
    selectDirectory: () => closePicker(true),
    cancelPick: () => closePicker(false),
  };
}
