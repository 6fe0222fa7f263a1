/** `getItem` resolves to null only for an absent key, and rejects when storage is unreadable. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Callers store the user's text in it only as ciphertext. */
export interface DraftStorage extends KeyValueStorage {
  listKeys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}
