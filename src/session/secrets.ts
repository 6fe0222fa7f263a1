import { z, type ZodType } from 'zod';

import { backupRecordSchema } from '@/domain/backupRecord';
import type { LockoutRecord } from '@/domain/lockout';
import type { KeyValueStorage } from '@/services/keyValueStorage';

const keyHexSchema = z.string().regex(/^[0-9a-f]{64}$/);

const encryptionKeysSchema = z.object({ databaseKeyHex: keyHexSchema, draftKeyHex: keyHexSchema });

const passcodeRecordSchema = z.object({
  saltHex: z.string(),
  iterationCount: z.int().positive(),
  hashHex: z.string(),
});

const lockoutRecordSchema: ZodType<LockoutRecord> = z.object({
  failedAttemptCount: z.int().nonnegative(),
  startUptimeMilliseconds: z.number(),
  attemptTimestamps: z.array(z.number()).optional(),
  isLastAttemptPending: z.boolean().optional(),
  hasUsedWallClock: z.boolean().optional(),
});

/** `enrollmentId` is null when the user has approved no enrollment. */
const biometricsRecordSchema = z.object({ enrollmentId: z.string().nullable() });

/** When the passcode was last set or entered, or its periodic check was skipped. */
const passcodeCheckSchema = z.object({ timestamp: z.number() });

export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;

function createSecret<Value>(storage: KeyValueStorage, key: string, schema: ZodType<Value>) {
  return {
    async read(): Promise<Value | null> {
      const json = await storage.getItem(key);
      return json === null ? null : schema.parse(JSON.parse(json));
    },
    async write(value: Value): Promise<void> {
      await storage.setItem(key, JSON.stringify(value));
    },
    remove: () => storage.removeItem(key),
  };
}

/** The items in secure storage. Each is one JSON value, so it changes in a single write. */
export function createSecrets(secureStorage: KeyValueStorage) {
  return {
    encryptionKeys: createSecret(secureStorage, 'encryptionKeys', encryptionKeysSchema),
    passcode: createSecret(secureStorage, 'passcode', passcodeRecordSchema),
    lockout: createSecret(secureStorage, 'lockout', lockoutRecordSchema),
    biometrics: createSecret(secureStorage, 'biometrics', biometricsRecordSchema),
    passcodeCheck: createSecret(secureStorage, 'passcodeCheck', passcodeCheckSchema),
    backup: createSecret(secureStorage, 'backup', backupRecordSchema),
  };
}
