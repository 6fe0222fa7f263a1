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

import { encodeHex } from '@/domain/hex';
import type { Cryptography } from '@/services/cryptography';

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
    const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key);
    return new TextDecoder().decode(bytes);
  },
};
