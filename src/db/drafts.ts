import type { ZodType } from 'zod';

import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/services';

/** Unsaved editor content, stored as AES-GCM ciphertext. Calls take effect in call order. */
export interface DraftStore {
  save(key: string, draft: unknown): Promise<void>;
  /** Resolves to null when no draft is stored, or when its ciphertext fails authentication. */
  load<Draft>(key: string, schema: ZodType<Draft>): Promise<Draft | null>;
  remove(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export function createDraftStore(
  { draftStorage, cryptography }: Pick<Services, 'draftStorage' | 'cryptography'>,
  keyHex: string,
): DraftStore {
  const enqueue = createTaskQueue();

  return {
    save: (key, draft) =>
      enqueue(async () => {
        const ciphertext = await cryptography.encryptText(keyHex, JSON.stringify(draft));
        await draftStorage.setItem(key, ciphertext);
      }),

    load: (key, schema) =>
      enqueue(async () => {
        const ciphertext = await draftStorage.getItem(key);
        if (ciphertext === null) return null;
        const json = await cryptography.decryptText(keyHex, ciphertext).catch(() => null);
        return json === null ? null : schema.parse(JSON.parse(json));
      }),

    remove: (key) => enqueue(() => draftStorage.removeItem(key)),

    listKeys: (prefix) =>
      enqueue(async () => (await draftStorage.listKeys()).filter((key) => key.startsWith(prefix))),
  };
}
