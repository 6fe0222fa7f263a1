import type { PickedFile } from '@/services/importFiles';

export function createFakeImportFiles() {
  const fake = {
    /** Null means that the user cancels the picker. */
    nextFile: null as PickedFile | null,
    setNextFile(name: string, content: string | Uint8Array) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      fake.nextFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    /** The names of the copies that the picker has made and `deleteAll` has not removed. */
    copiedFileNames: [] as string[],
    async pickFile() {
      if (fake.nextFile) fake.copiedFileNames.push(fake.nextFile.name);
      return fake.nextFile;
    },
    async deleteAll() {
      fake.copiedFileNames = [];
    },
  };
  return fake;
}
