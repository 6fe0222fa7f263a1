import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { showSystemScreen, type ScriptedAppState } from '../../dev/fakes/systemUi';

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

function writeFile(file: File, content: string | Uint8Array): File {
  file.create({ intermediates: true });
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
 * the app resumes. That of iOS is a sheet inside the app, and makes a copy of its own.
 */
export function mockDocumentPicker(appState: ScriptedAppState) {
  const copies: File[] = [];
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
    listRemainingCopies: () => copies.filter((file) => file.exists),

    selectFile(name: string, content: string | Uint8Array) {
      const copy = writeFile(new File(Paths.cache, 'DocumentPicker', name), content);
      copies.push(copy);
      if (Platform.OS === 'ios') {
        const inboxPath = `tmp/app.maknun.journal-Inbox/${name}`;
        copies.push(writeFile(new File(Paths.document.parentDirectory, inboxPath), content));
      }
      pendingPick?.resolve({ canceled: false, assets: [{ uri: copy.uri, name }] });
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
