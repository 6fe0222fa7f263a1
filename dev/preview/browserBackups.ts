import { BACKUP_PAGE_BYTE_COUNT } from '@/domain/backupFile';
import type { BackupDirectory } from '@/services/backupDirectories';
import type { BackupFiles } from '@/services/backupFiles';

import { createBrowserCipher } from './browserCipher';
import { downloadFile, pickBrowserFile } from './browserFiles';
import { createFakeBackupDirectories } from '../fakes/backupDirectories';

function printPage(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

/** Working files are in memory, and a directory is a cache, which outlasts a reload and a reset. */
export function createBrowserBackups() {
  const workingFiles = new Map<string, Uint8Array>();

  function readFile(uri: string): Uint8Array {
    const bytes = workingFiles.get(uri);
    if (!bytes) throw new Error(`No working file has the URI ${uri}.`);
    return bytes;
  }

  const backupFiles: BackupFiles = {
    ...createBrowserCipher(workingFiles),
    createUri: async (fileName) => fileName,
    async pickFile(uri) {
      const file = await pickBrowserFile();
      if (file) workingFiles.set(uri, await file.bytes());
      return file !== null;
    },
    async readHead(uri) {
      const bytes = readFile(uri);
      return { byteCount: bytes.length, bytes: bytes.subarray(0, BACKUP_PAGE_BYTE_COUNT) };
    },
    share: async (uri) => downloadFile(uri, new Blob([readFile(uri).slice()])),
    printPage: async (html) => printPage(html),
    delete: async (uri) => void workingFiles.delete(uri),
    deleteAll: async () => workingFiles.clear(),
  };

  function getDirectory(token: string): BackupDirectory {
    return {
      async listFiles() {
        const cache = await caches.open(token);
        return (await cache.keys()).map(({ url }) => ({
          id: url,
          name: new URL(url).pathname.slice(1),
          async copyTo(uri) {
            const response = await cache.match(url);
            if (response) workingFiles.set(uri, await response.bytes());
          },
          delete: async () => void (await cache.delete(url)),
        }));
      },
      addFile: async (uri) =>
        (await caches.open(token)).put(`/${uri}`, new Response(readFile(uri).slice())),
    };
  }

  return { backupFiles, backupDirectories: createFakeBackupDirectories(getDirectory) };
}
