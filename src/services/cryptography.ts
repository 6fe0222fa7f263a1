export interface Cryptography {
  createUuid(): string;
  generateRandomHex(byteCount: number): Promise<string>;
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>>;
  /** AES-256-GCM with a random nonce. Returns nonce, ciphertext and tag as base64. */
  encryptText(keyHex: string, plaintext: string): Promise<string>;
  /** Rejects when `ciphertext` was modified or `keyHex` is wrong. */
  decryptText(keyHex: string, ciphertext: string): Promise<string>;
}
