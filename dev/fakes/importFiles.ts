import { decodeUtf8 } from '@/lib/decodeUtf8';
import type { PickedFile } from '@/services/importFiles';

/** Adds `readText` to a file that has only bytes. */
export function createPickedFile(file: Omit<PickedFile, 'readText'>): PickedFile {
  return {
    ...file,
    readText: (offset, byteCount) => file.readBytes(offset, byteCount).then(decodeUtf8),
  };
}

export function createMemoryFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return createPickedFile({
    name,
    byteCount: bytes.length,
    readBytes: async (offset, byteCount) => bytes.subarray(offset, offset + byteCount),
  });
}

export function createFakeImportFiles() {
  const fake = {
    /** Null means that the user cancels the picker. */
    nextFile: null as PickedFile | null,
    setNextFile(name: string, content: string | Uint8Array) {
      fake.nextFile = createMemoryFile(name, content);
    },
    /** The names of the copies that the picker has made and `deleteAll` has not removed. */
    copiedFileNames: [] as string[],
    /** The copy lasts until this settles. */
    copyCompletion: Promise.resolve(),
    async pickFile(onCopyStart?: () => void) {
      const file = fake.nextFile;
      if (!file) return null;
      onCopyStart?.();
      await fake.copyCompletion;
      fake.copiedFileNames.push(file.name);
      return file;
    },
    async deleteAll() {
      fake.copiedFileNames = [];
    },
  };
  return fake;
}
