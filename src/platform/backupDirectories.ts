/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { Directory, File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import {
  DirectoryUnavailableError,
  type BackupDirectories,
  type BackupDirectory,
  type DirectoryFile,
} from '@/services/backupDirectories';

import { copyDocument } from './documents';
import { getDirectoryBookmarkModule } from '../../modules/directory-bookmark';

/** The provider of the phone's own storage, whose document ids are paths. */
const EXTERNAL_STORAGE_URI = 'content://com.android.externalstorage.documents/';

/** iCloud can replace a file with a placeholder of this name. */
const ICLOUD_PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;

function createDirectoryFile(uri: string, id: string, name: string): DirectoryFile {
  return {
    id,
    name,
    copyTo: (workingUri) => copyDocument(uri, workingUri),
    delete: async () => new File(uri).delete(),
  };
}

function openDirectory(uri: string, listFiles: BackupDirectory['listFiles']): BackupDirectory {
  const directory = new Directory(uri);
  if (!directory.exists) throw new DirectoryUnavailableError();
  // On Android, a copy onto a document would delete that document first.
  return { listFiles, addFile: (workingUri) => new File(workingUri).copy(directory) };
}

function getLastPathSegment(contentUri: string): string {
  return decodeURIComponent(contentUri).split(/[:/]/).findLast(Boolean) ?? '';
}

/** The legacy API lists only the phone's own storage. `list` queries each file on the JavaScript thread. */
async function listDocumentUris(treeUri: string): Promise<string[]> {
  return treeUri.startsWith(EXTERNAL_STORAGE_URI)
    ? StorageAccessFramework.readDirectoryAsync(treeUri)
    : new Directory(treeUri).list().map(({ uri }) => uri);
}

const androidDirectories: BackupDirectories = {
  async pick() {
    try {
      // The picker takes a permission that outlasts the process.
      const { uri } = await Directory.pickDirectoryAsync();
      const name = uri.startsWith(EXTERNAL_STORAGE_URI) ? getLastPathSegment(uri) : null;
      return { token: uri, name };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
  },

  open: async ({ token }) =>
    openDirectory(token, async () => {
      const uris = await listDocumentUris(token);
      return uris.map((uri) => createDirectoryFile(uri, uri, getLastPathSegment(uri)));
    }),
};

/** The access that expo-file-system's picker gives ends with the process, so iOS uses a bookmark. */
const iosDirectories: BackupDirectories = {
  pick: () => getDirectoryBookmarkModule().pickDirectory(),

  async open({ token }) {
    const uri = await getDirectoryBookmarkModule()
      .resolveBookmark(token)
      .catch((error: unknown) => Promise.reject(new DirectoryUnavailableError(error)));
    // A bookmark follows a directory that is moved, so a file's id is its name and not its URI.
    return openDirectory(uri, async () =>
      new Directory(uri).list().map((file) => {
        const name = file.name.replace(ICLOUD_PLACEHOLDER_NAME, '$1');
        return createDirectoryFile(file.uri, name, name);
      }),
    );
  },
};

export const backupDirectories = Platform.OS === 'ios' ? iosDirectories : androidDirectories;
