import type { PickedFile } from '@/services/importFiles';

export function createFakeImportFiles() {
  const fake = {
    /** Null means that the user cancels the picker. */
    nextFile: null as PickedFile | null,
    setNextFile(name: string, content: string | Uint8Array) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      fake.nextFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    pickFile: async () => fake.nextFile,
    deleteAll: async () => undefined,
  };
  return fake;
}
