import type { ZodType } from 'zod';

import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/services';

/** Followed by a UUID. Holds the unchanged ciphertext of a draft that `load` could not read. */
export const DAMAGED_DRAFT_KEY_PREFIX = 'damaged:';

/** Unsaved editor content, stored as AES-GCM ciphertext. Calls take effect in call order. */
export interface DraftStore {
  save(key: string, draft: unknown): Promise<void>;
  /**
   * Resolves to null when no draft is stored. A draft that cannot be decrypted or does not match
   * `schema` also gives null, after it is moved under `DAMAGED_DRAFT_KEY_PREFIX`.
   */
  load<Draft>(key: string, schema: ZodType<Draft>): Promise<Draft | null>;
  /** Resolves to the unparsed plaintext, or to null when it is absent or cannot be decrypted. */
  loadPlaintext(key: string): Promise<string | null>;
  remove(key: string): Promise<void>;
  /** A `remove` that reports its failure and resolves, for a draft whose content is committed. */
  removeObsolete(key: string): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

type DraftServices = Pick<Services, 'draftStorage' | 'cryptography' | 'reportError'>;

export function createDraftStore(services: DraftServices, keyHex: string): DraftStore {
  const { draftStorage, cryptography, reportError } = services;
  const enqueue = createTaskQueue();
  const remove = (key: string) => enqueue(() => draftStorage.removeItem(key));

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
        try {
          return schema.parse(JSON.parse(await cryptography.decryptText(keyHex, ciphertext)));
        } catch (error) {
          reportError(error, 'loadDraft');
          const damagedKey = DAMAGED_DRAFT_KEY_PREFIX + cryptography.createUuid();
          await draftStorage.setItem(damagedKey, ciphertext);
          await draftStorage.removeItem(key);
          return null;
        }
      }),

    loadPlaintext: (key) =>
      enqueue(async () => {
        const ciphertext = await draftStorage.getItem(key);
        if (ciphertext === null) return null;
        // `load` reported this failure when it moved the draft.
        return cryptography.decryptText(keyHex, ciphertext).catch(() => null);
      }),

    remove,

    removeObsolete: (key) =>
      remove(key).catch((error: unknown) => reportError(error, 'removeDraft')),

    listKeys: (prefix) =>
      enqueue(async () => (await draftStorage.listKeys()).filter((key) => key.startsWith(prefix))),
  };
}
