import type { DirectoryReference } from '@/domain/backupRecord';

/** The directory was deleted, its storage is detached, or the app's access was revoked. */
export class DirectoryUnavailableError extends Error {
  constructor(cause?: unknown) {
    super('The backup directory cannot be opened.', { cause });
  }
}

export interface DirectoryFile {
  /** Stays the same between launches. */
  id: string;
  /** Some Android providers give an opaque id in place of the name. */
  name: string;
  copyTo(workingUri: string): Promise<void>;
  delete(): Promise<void>;
}

export interface BackupDirectory {
  listFiles(): Promise<DirectoryFile[]>;
  /** Copies a working file under its own name, and never replaces a file. */
  addFile(workingUri: string): Promise<void>;
}

/** Directories outside the app, which the user picks. */
export interface BackupDirectories {
  /** Resolves to null when the user cancels the system picker. */
  pick(): Promise<DirectoryReference | null>;
  /** Rejects with a `DirectoryUnavailableError`. */
  open(reference: DirectoryReference): Promise<BackupDirectory>;
}
