import type { DirectoryReference } from '@/domain/backupRecord';
import { DirectoryUnavailableError, type BackupDirectory } from '@/services/backupDirectories';

/** `getDirectory` gives the host's storage for a token: a directory in Node, a cache in the browser. */
export function createFakeBackupDirectories(getDirectory: (token: string) => BackupDirectory) {
  const fake = {
    /** Null means that the user cancels the picker. */
    nextDirectory: { token: 'Documents', name: 'Documents' } as DirectoryReference | null,
    /** Picking a directory grants access again. */
    isRevoked: false,
    writeError: null as Error | null,

    async pick() {
      if (fake.nextDirectory) fake.isRevoked = false;
      return fake.nextDirectory;
    },

    async open({ token }: DirectoryReference): Promise<BackupDirectory> {
      if (fake.isRevoked) throw new DirectoryUnavailableError();
      const { listFiles, addFile } = getDirectory(token);
      return {
        listFiles,
        async addFile(workingUri) {
          if (fake.writeError) throw fake.writeError;
          await addFile(workingUri);
        },
      };
    },
  };
  return fake;
}
