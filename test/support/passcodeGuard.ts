import { hash } from 'node:crypto';

import type { Services } from '@/services/services';
import { createPasscodeGuard, type PasscodeGuard } from '@/session/passcodeGuard';
import { createSecrets } from '@/session/secrets';

const SALT_BYTE_COUNT = 16;

/**
 * Returns a guard that stores a passcode with `iterationCount` 1, which the app then verifies with
 * one digest. A passcode that the app itself stores has the real count.
 */
export function createSingleIterationGuard(services: Services): PasscodeGuard {
  const guard = createPasscodeGuard(services);

  async function savePasscode(passcode: string): Promise<void> {
    const saltHex = await services.cryptography.generateRandomHex(SALT_BYTE_COUNT);
    const hashHex = hash('sha256', `${saltHex}:${passcode}`, 'hex');
    await createSecrets(services.secureStorage).passcode.write({
      saltHex,
      iterationCount: 1,
      hashHex,
    });
    await guard.postponePasscodeCheck();
  }
  return { ...guard, savePasscode };
}
