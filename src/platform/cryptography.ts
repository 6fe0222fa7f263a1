import {
  AESEncryptionKey,
  AESSealedData,
  aesDecryptAsync,
  aesEncryptAsync,
  CryptoDigestAlgorithm,
  digest,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import { encodeHex } from '@/lib/hex';
import type { Cryptography } from '@/services/cryptography';

function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

export const cryptography: Cryptography = {
  createUuid: randomUUID,

  // The synchronous getRandomBytes falls back to Math.random in development builds.
  generateRandomHex: async (byteCount) => encodeHex(await getRandomBytesAsync(byteCount)),

  digestSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

  async encryptText(keyHex, plaintext) {
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
    return sealedData.combined('base64');
  },

  async decryptText(keyHex, ciphertext) {
    const key = await AESEncryptionKey.import(keyHex, 'hex');
    // fromCombined is typed to accept base64, but its Android implementation takes only bytes.
    const sealedData = AESSealedData.fromCombined(decodeBase64(ciphertext));
    const bytes = await aesDecryptAsync(sealedData, key);
    // Android returns its whole output buffer, which Cipher may size above the plaintext length.
    const byteCount = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
    return new TextDecoder().decode(bytes.subarray(0, byteCount));
  },
};
