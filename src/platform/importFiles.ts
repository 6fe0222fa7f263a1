/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { applicationId } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ImportFiles } from '@/services/importFiles';

import { deleteIfExists } from './deleteIfExists';
import { copyPickedDocument } from './documents';

const REPLACEMENT_CHARACTER = '\ufffd';

function getCopyDirectory(): Directory {
  return new Directory(Paths.cache, 'DocumentPicker');
}

export function readByteRange(file: File, offset: number, byteCount: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/** Only the legacy API decodes a range natively. Expo's TextDecoder is JavaScript. */
async function readTextRange(file: File, offset: number, byteCount: number) {
  try {
    const text = await readAsStringAsync(file.uri, { position: offset, length: byteCount });
    // Android replaces invalid bytes, which changes the encoded length. Valid text can hold U+FFFD too.
    const hasReplacedBytes =
      text.includes(REPLACEMENT_CHARACTER) && new TextEncoder().encode(text).length !== byteCount;
    return hasReplacedBytes ? null : text;
  } catch (error) {
    // iOS rejects invalid bytes.
    if ((error as { code?: string }).code === 'ERR_FILE_NOT_READABLE') return null;
    throw error;
  }
}

export const importFiles: ImportFiles = {
  async pickFile(onCopyStart) {
    const directory = getCopyDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, `${randomUUID()}.copy`);
    const name = await copyPickedDocument(file.uri, onCopyStart);
    if (name === null) return null;

    return {
      name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readByteRange(file, offset, byteCount),
      readText: (offset, byteCount) => readTextRange(file, offset, byteCount),
    };
  },

  async deleteAll() {
    deleteIfExists(getCopyDirectory());
    if (Platform.OS === 'ios') {
      // UIDocumentPickerViewController makes a copy of its own.
      deleteIfExists(
        new Directory(Paths.document.parentDirectory, 'tmp', `${applicationId}-Inbox`),
      );
    }
  },
};
