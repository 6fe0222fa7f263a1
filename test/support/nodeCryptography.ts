import { createCipheriv, createDecipheriv, hash, randomBytes, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/services/cryptography';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** The algorithms and the ciphertext layout of expo-crypto, on Node's crypto module. */
export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  generateRandomHex: async (byteCount) => randomBytes(byteCount).toString('hex'),

  // A passcode takes 10,000 digests. The 'buffer' encoding would allocate native memory for each.
  async digestSha256(bytes) {
    const digest = Buffer.from(hash('sha256', bytes, 'binary'), 'binary');
    return new Uint8Array(digest.buffer, digest.byteOffset, digest.length);
  },

  async encryptText(keyHex, plaintext) {
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce);
    const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
    return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
  },

  async decryptText(keyHex, ciphertext) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const decipher = createDecipheriv('aes-256-gcm', Buffer.from(keyHex, 'hex'), nonce);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const encryptedBytes = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    return Buffer.concat([decipher.update(encryptedBytes), decipher.final()]).toString('utf8');
  },
};
