/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { applicationId } from 'expo-application';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ImportFiles } from '@/services/importFiles';

import { deleteIfExists } from './deleteIfExists';

export const importFiles: ImportFiles = {
  async pickFile() {
    // Providers report JSON and CSV under many MIME types, so a filter would hide valid files.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;

    // `asset.size` is absent when an Android provider does not report it.
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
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
