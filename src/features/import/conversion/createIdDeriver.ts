import { encodeHex } from '@/lib/hex';
import type { Cryptography } from '@/services/cryptography';

export interface DerivedIds {
  moodLogId: string;
  entryId: string;
}

function formatUuidV8(bytes: Uint8Array): string {
  return encodeHex(bytes).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-8$3-8$4-$5');
}

/**
 * Returns a function that hashes `keyParts` and their occurrence number among equal keys, so that
 * each import of a file gives the same ids. Journals hold these ids: never change the derivation.
 */
export function createIdDeriver(cryptography: Cryptography) {
  const occurrenceCounts = new Map<string, number>();
  const encoder = new TextEncoder();

  return async (keyParts: unknown[]): Promise<DerivedIds> => {
    const key = JSON.stringify(keyParts);
    const occurrenceNumber = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceNumber);
    const digest = await cryptography.digestSha256(encoder.encode(`${key}${occurrenceNumber}`));
    return {
      moodLogId: formatUuidV8(digest.subarray(0, 16)),
      entryId: formatUuidV8(digest.subarray(16)),
    };
  };
}
