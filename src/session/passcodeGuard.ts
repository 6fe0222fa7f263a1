import { millisecondsInDay } from 'date-fns/constants';

import {
  addFailedAttempt,
  getRemainingLockoutSeconds,
  NO_FAILED_ATTEMPTS,
  reconcileLockout,
  type ClockReading,
  type LockoutRecord,
} from '@/domain/lockout';
import { createTaskQueue } from '@/lib/taskQueue';
import type { Services } from '@/services/services';

import { createPasscodeRecord, matchesPasscodeRecord } from './passcodeHash';
import { createSecrets } from './secrets';

const PASSCODE_CHECK_INTERVAL_MILLISECONDS = 30 * millisecondsInDay;

export interface Lockout {
  record: LockoutRecord;
  remainingSeconds: number;
}

/** A failed write that follows a successful authentication is reported, and never refuses it. */
export interface PasscodeGuard {
  readLockout(): Promise<Lockout>;
  /** Resolves to false for a wrong `passcode`, and for any `passcode` during a lockout. */
  verifyPasscode(passcode: string): Promise<boolean>;
  savePasscode(passcode: string): Promise<void>;
  clearFailedAttempts(): Promise<void>;
  /** Whether 30 days have passed since the passcode was set or entered, or a check was postponed. */
  isPasscodeCheckDue(): Promise<boolean>;
  postponePasscodeCheck(): Promise<void>;
}

export function createPasscodeGuard(services: Services): PasscodeGuard {
  const { clock, cryptography, reportError, secureStorage } = services;
  const secrets = createSecrets(secureStorage);
  const enqueue = createTaskQueue();

  function readClocks(): ClockReading {
    return { timestamp: clock.getTimestamp(), uptimeMilliseconds: clock.getUptimeMilliseconds() };
  }

  function tryWriteLockout(record: LockoutRecord): Promise<void> {
    return secrets.lockout
      .write(record)
      .catch((error: unknown) => reportError(error, 'updateLockout'));
  }

  function postponePasscodeCheck(): Promise<void> {
    return secrets.passcodeCheck
      .write({ timestamp: clock.getTimestamp() })
      .catch((error: unknown) => reportError(error, 'postponePasscodeCheck'));
  }

  async function readLockout(): Promise<Lockout> {
    const storedRecord = (await secrets.lockout.read()) ?? NO_FAILED_ATTEMPTS;
    const now = readClocks();
    const record = reconcileLockout(storedRecord, now);
    if (record !== storedRecord) await tryWriteLockout(record);
    return { record, remainingSeconds: getRemainingLockoutSeconds(record, now.uptimeMilliseconds) };
  }

  async function verifyPasscode(passcode: string): Promise<boolean> {
    const lockout = await readLockout();
    if (lockout.remainingSeconds > 0) return false;

    const record = await secrets.passcode.read();
    if (!record) throw new Error('Secure storage has no passcode record.');

    // The attempt is stored before the comparison, so killing the app cannot undo it.
    const failedRecord = addFailedAttempt(lockout.record, readClocks());
    await secrets.lockout.write({ ...failedRecord, isLastAttemptPending: true });
    if (!(await matchesPasscodeRecord(cryptography, passcode, record))) {
      await tryWriteLockout({ ...failedRecord, isLastAttemptPending: false });
      return false;
    }
    await tryWriteLockout(NO_FAILED_ATTEMPTS);
    await postponePasscodeCheck();
    return true;
  }

  async function savePasscode(passcode: string): Promise<void> {
    await secrets.passcode.write(await createPasscodeRecord(cryptography, passcode));
    await postponePasscodeCheck();
  }

  async function isPasscodeCheckDue(): Promise<boolean> {
    const record = await secrets.passcodeCheck.read();
    if (record) {
      const elapsedMilliseconds = Math.abs(clock.getTimestamp() - record.timestamp);
      return elapsedMilliseconds >= PASSCODE_CHECK_INTERVAL_MILLISECONDS;
    }
    // Version 1.0.0 stored no timestamp, so its interval starts now.
    await postponePasscodeCheck();
    return false;
  }

  return {
    readLockout: () => enqueue(readLockout),
    verifyPasscode: (passcode) => enqueue(() => verifyPasscode(passcode)),
    savePasscode: (passcode) => enqueue(() => savePasscode(passcode)),
    clearFailedAttempts: () => enqueue(() => tryWriteLockout(NO_FAILED_ATTEMPTS)),
    isPasscodeCheckDue,
    postponePasscodeCheck,
  };
}
