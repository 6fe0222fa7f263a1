import { cryptography } from '@/platform/cryptography';

import { nodeCryptography } from '../support/nodeCryptography';

// Follows expo-crypto's Android implementation, which is the stricter of the two.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual('node:crypto');
  const { subtle } = webcrypto;
  const ivSize = 12;
  const tagSize = 16;

  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => subtle.digest(algorithm, bytes),
    getRandomBytesAsync: async (byteCount) => webcrypto.getRandomValues(new Uint8Array(byteCount)),
    AESEncryptionKey: {
      import: (key, encoding) =>
        subtle.importKey('raw', Buffer.from(key, encoding), 'AES-GCM', false, [
          'encrypt',
          'decrypt',
        ]),
    },
    AESSealedData: {
      fromCombined(bytes) {
        if (typeof bytes === 'string') throw new TypeError('Cannot convert a string to ByteArray.');
        return { bytes, combinedSize: bytes.length, ivSize, tagSize };
      },
    },
    async aesEncryptAsync(plaintext, key) {
      const iv = webcrypto.getRandomValues(new Uint8Array(ivSize));
      const ciphertext = Buffer.from(await subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext));
      return { combined: async (encoding) => Buffer.concat([iv, ciphertext]).toString(encoding) };
    },
    async aesDecryptAsync({ bytes }, key) {
      const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, ivSize) };
      const plaintext = Buffer.from(await subtle.decrypt(algorithm, key, bytes.subarray(ivSize)));
      // Cipher.getOutputSize is an upper bound, and the module returns the whole buffer.
      return Uint8Array.from([...plaintext, ...new Uint8Array(tagSize)]);
    },
  };
});

const KEY_HEX = 'ab'.repeat(32);

test.each(['', 'الحمد لله 🌙\n<a & b>'])('decrypts the text %j that it encrypted', async (text) => {
  const ciphertext = await cryptography.encryptText(KEY_HEX, text);

  expect(await cryptography.decryptText(KEY_HEX, ciphertext)).toBe(text);
});

test("writes the ciphertext layout of the tests' Node implementation", async () => {
  const ciphertext = await cryptography.encryptText(KEY_HEX, 'مسودة');

  expect(await nodeCryptography.decryptText(KEY_HEX, ciphertext)).toBe('مسودة');
});

test('rejects a wrong key', async () => {
  const ciphertext = await cryptography.encryptText(KEY_HEX, 'draft');

  await expect(cryptography.decryptText('cd'.repeat(32), ciphertext)).rejects.toBeDefined();
});

test('rejects ciphertext that is not base64', async () => {
  await expect(cryptography.decryptText(KEY_HEX, '%%%')).rejects.toBeDefined();
});

test('generates two hexadecimal digits per random byte', async () => {
  expect(await cryptography.generateRandomHex(32)).toMatch(/^[0-9a-f]{64}$/);
});

test('digests the SHA-256 test vector "abc"', async () => {
  const hash = await cryptography.digestSha256(new TextEncoder().encode('abc'));

  expect(Buffer.from(hash).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
