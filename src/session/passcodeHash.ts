import { encodeHex } from '@/lib/hex';
import { yieldToEventLoop } from '@/lib/yieldToEventLoop';
import type { Cryptography } from '@/services/cryptography';

import type { PasscodeRecord } from './secrets';

export const PASSCODE_LENGTH = 6;

const ITERATION_COUNT = 10_000;
const ITERATIONS_PER_BATCH = 2_000;
const SALT_BYTE_COUNT = 16;

async function hashPasscode(
  cryptography: Cryptography,
  passcode: string,
  { saltHex, iterationCount }: Omit<PasscodeRecord, 'hashHex'>,
): Promise<string> {
  let bytes = new TextEncoder().encode(`${saltHex}:${passcode}`);
  for (let iteration = 0; iteration < iterationCount; iteration += 1) {
    // The native digest is synchronous, so only a timer lets the keypad render between batches.
    if (iteration % ITERATIONS_PER_BATCH === 0) await yieldToEventLoop();
    bytes = await cryptography.digestSha256(bytes);
  }
  return encodeHex(bytes);
}

export async function createPasscodeRecord(
  cryptography: Cryptography,
  passcode: string,
): Promise<PasscodeRecord> {
  const saltHex = await cryptography.generateRandomHex(SALT_BYTE_COUNT);
  const parameters = { saltHex, iterationCount: ITERATION_COUNT };
  return { ...parameters, hashHex: await hashPasscode(cryptography, passcode, parameters) };
}

export async function matchesPasscodeRecord(
  cryptography: Cryptography,
  passcode: string,
  record: PasscodeRecord,
): Promise<boolean> {
  return (await hashPasscode(cryptography, passcode, record)) === record.hashHex;
}
