import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { showSystemScreen, type ScriptedAppState } from '../../dev/fakes/systemUi';

const DOWNLOADS_URI = 'content://com.android.providers.downloads.documents/document';

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function writeFile(file: File, content: string | Uint8Array): File {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Follows `readFileAsString` (Swift), which rejects invalid bytes, and Kotlin, which replaces them. */
export function mockReadAsString(): void {
  jest.mocked(readAsStringAsync).mockImplementation(async (uri, options) => {
    const { position = 0, length = Infinity } = options ?? {};
    const bytes = Buffer.from((await new File(uri).bytes()).subarray(position, position + length));
    const text = bytes.toString('utf8');
    if (Platform.OS === 'ios' && !bytes.equals(Buffer.from(text))) {
      throw createCodedError('ERR_FILE_NOT_READABLE');
    }
    return text;
  });
}

/**
 * Follows `DocumentPickerModule`. Android's picker is another activity, whose result arrives before
 * the app resumes. That of iOS is a sheet inside the app, and returns a copy of its own.
 */
export function mockDocumentPicker(appState: ScriptedAppState) {
  const inbox = new Directory(Paths.document.parentDirectory, 'tmp/app.maknun.journal-Inbox');
  const sourceDirectory = Platform.OS === 'ios' ? inbox : new Directory(DOWNLOADS_URI);
  let pendingPick: { resolve(result: object): void; reject(error: Error): void } | null = null;

  jest.mocked(getDocumentAsync).mockImplementation(() => {
    if (pendingPick) return Promise.reject(createCodedError('ERR_PICKING_IN_PROGRESS'));
    if (Platform.OS === 'android') showSystemScreen(appState);
    return new Promise((resolve, reject) => (pendingPick = { resolve, reject }));
  });

  function closePicker(): void {
    pendingPick = null;
    if (Platform.OS === 'android') appState.setStatus('active');
  }

  return {
    listRemainingCopies: () =>
      [inbox, new Directory(Paths.cache, 'DocumentPicker')].flatMap((directory) =>
        directory.exists ? directory.list() : [],
      ),

    selectFile(name: string, content: string | Uint8Array) {
      const { uri } = writeFile(new File(sourceDirectory, name), content);
      pendingPick?.resolve({ canceled: false, assets: [{ uri, name }] });
      closePicker();
    },

    cancelPick() {
      pendingPick?.resolve({ canceled: true, assets: null });
      closePicker();
    },

    failCopy() {
      pendingPick?.reject(createCodedError('ERR_UNEXPECTED'));
      closePicker();
    },
  };
}
