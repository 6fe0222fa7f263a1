import type { Directory, File } from 'expo-file-system';

/** Deletes a file, or a directory with its contents. `delete` alone throws on a missing path. */
export function deleteIfExists(fileOrDirectory: File | Directory): void {
  if (fileOrDirectory.exists) fileOrDirectory.delete();
}
