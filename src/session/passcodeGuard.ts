import {
  getLockoutSeconds,
  getRemainingLockoutSeconds,
  type LockoutRecord,
} from '@/domain/lockout';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/services';

import { createPasscodeRecord, matchesPasscodeRecord } from './passcodeHash';
import { createSecrets } from './secrets';

const NO_FAILED_ATTEMPTS: LockoutRecord = { failedAttemptCount: 0, startUptimeMilliseconds: 0 };

export interface PasscodeGuard {
  getRemainingLockoutSeconds(): Promise<number>;
  /** Resolves to false for a wrong `passcode`, and for any `passcode` during a lockout. */
  verifyPasscode(passcode: string): Promise<boolean>;
  savePasscode(passcode: string): Promise<void>;
  clearFailedAttempts(): Promise<void>;
}

export function createPasscodeGuard({
  secureStorage,
  cryptography,
  clock,
}: Services): PasscodeGuard {
  const secrets = createSecrets(secureStorage);
  const enqueue = createTaskQueue();

  function startLockout(failedAttemptCount: number): Promise<void> {
    const startUptimeMilliseconds = clock.getUptimeMilliseconds();
    return secrets.lockout.write({ failedAttemptCount, startUptimeMilliseconds });
  }

  async function readLockout(): Promise<{ failedAttemptCount: number; remainingSeconds: number }> {
    const record = (await secrets.lockout.read()) ?? NO_FAILED_ATTEMPTS;
    const { failedAttemptCount } = record;
    const uptimeMilliseconds = clock.getUptimeMilliseconds();

    // A smaller uptime means a reboot. The elapsed time is unknown, so the lockout starts again.
    if (uptimeMilliseconds < record.startUptimeMilliseconds) {
      await startLockout(failedAttemptCount);
      return { failedAttemptCount, remainingSeconds: getLockoutSeconds(failedAttemptCount) };
    }
    return {
      failedAttemptCount,
      remainingSeconds: getRemainingLockoutSeconds(record, uptimeMilliseconds),
    };
  }

  async function verifyPasscode(passcode: string): Promise<boolean> {
    const { failedAttemptCount, remainingSeconds } = await readLockout();
    if (remainingSeconds > 0) return false;

    const record = await secrets.passcode.read();
    if (!record) throw new Error('Secure storage has no passcode record.');

    // The attempt is stored before the comparison, so killing the app cannot undo it.
    await startLockout(failedAttemptCount + 1);
    const isCorrect = await matchesPasscodeRecord(cryptography, passcode, record);
    if (isCorrect) await secrets.lockout.write(NO_FAILED_ATTEMPTS);
    return isCorrect;
  }

  return {
    getRemainingLockoutSeconds: async () => (await enqueue(readLockout)).remainingSeconds,
    verifyPasscode: (passcode) => enqueue(() => verifyPasscode(passcode)),
    savePasscode: (passcode) =>
      enqueue(async () =>
        secrets.passcode.write(await createPasscodeRecord(cryptography, passcode)),
      ),
    clearFailedAttempts: () => enqueue(() => secrets.lockout.write(NO_FAILED_ATTEMPTS)),
  };
}
