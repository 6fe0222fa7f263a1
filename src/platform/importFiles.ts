/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { applicationId } from 'expo-application';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ImportFiles } from '@/services/importFiles';

import { deleteIfExists } from './deleteIfExists';

const REPLACEMENT_CHARACTER = '\ufffd';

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
  async pickFile() {
    // Providers report JSON and CSV under many MIME types, so a filter would hide valid files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // `asset.size` is absent when an Android provider does not report it.
    const file = new File(asset.uri);
    return {
      name: asset.name,
      byteCount: file.size,
      readBytes: async (offset, byteCount) => readByteRange(file, offset, byteCount),
      readText: (offset, byteCount) => readTextRange(file, offset, byteCount),
    };
  },

  async deleteAll() {
    deleteIfExists(new Directory(Paths.cache, 'DocumentPicker'));
    if (Platform.OS === 'ios') {
      // UIDocumentPickerViewController makes its own copy before expo-document-picker does.
      deleteIfExists(
        new Directory(Paths.document.parentDirectory, 'tmp', `${applicationId}-Inbox`),
      );
    }
  },
};
