/* eslint-disable @typescript-eslint/require-await -- `async` turns a thrown file error into a rejection. */
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { ExportFiles } from '@/services/exportFiles';

import { applyTimeout } from './applyTimeout';
import { deleteIfExists } from './deleteIfExists';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory that expo-print writes to. */
const PRINT_DIRECTORY_NAME = 'Print';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** Equal to the document's `@page` rule, from which Android takes its margins. */
// eslint-disable-next-line no-restricted-syntax -- Paper margins do not mirror.
const IOS_MARGINS_POINTS = { top: 54, bottom: 60, left: 56, right: 56 };
const PRINT_TIMEOUT_MILLISECONDS = 180_000;

function prepareExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

async function moveToExportDirectory(sourceUri: string, fileName: string): Promise<string> {
  const destination = new File(prepareExportDirectory(), fileName);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

/** expo-print never settles when its web view crashes, so the call has a timeout. */
function renderPdf(html: string): Promise<{ uri: string }> {
  const printTask = printToFileAsync({ html, ...A4_SIZE_POINTS, margins: IOS_MARGINS_POINTS });
  return applyTimeout(printTask, 'PDF rendering', PRINT_TIMEOUT_MILLISECONDS);
}

function appendContent(file: File, content: string | Uint8Array): void {
  // On a full iOS disk a handle throws, whereas File.write raises an Objective-C exception.
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    handle.close();
  }
}

export const exportFiles: ExportFiles = {
  async createWriter(fileName) {
    const partialFile = new File(prepareExportDirectory(), `${randomUUID()}.partial`);
    partialFile.create();
    return {
      append: async (content) => appendContent(partialFile, content),
      commit: () => moveToExportDirectory(partialFile.uri, fileName),
    };
  },

  async readAssetBase64(assetId) {
    // In a release build this copies the file out of the app package and makes no request.
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after loading.`);
    return new File(localUri).base64();
  },

  async printPdf(html, fileName) {
    const { uri } = await renderPdf(html);
    return moveToExportDirectory(uri, fileName);
  },

  share: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async deleteAll() {
    deleteIfExists(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
    deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  },
};
