import { millisecondsInDay } from 'date-fns/constants';

import { EMPTY_BACKUP_RECORD, isBackupOld, isSetupOfferDue } from '@/domain/backupRecord';

const NOW = 100 * millisecondsInDay;
const getDaysAgo = (dayCount) => NOW - dayCount * millisecondsInDay;

test.each([
  ['six active days', {}, 6, false],
  ['seven active days', {}, 7, true],
  ['an import', { hasImported: true }, 1, true],
  ['a restore to a new phone', { recoveryKey: '1'.repeat(30) }, 1, true],
  ['a dismissal 29 days ago', { offerDismissedAt: getDaysAgo(29) }, 7, false],
  ['a dismissal 30 days ago', { offerDismissedAt: getDaysAgo(30) }, 7, true],
  ['setup', { directory: { token: 'Documents', name: null } }, 7, false],
])('the offer after %s', (_, changes, activeDayCount, expected) => {
  expect(isSetupOfferDue({ ...EMPTY_BACKUP_RECORD, ...changes }, activeDayCount, NOW)).toBe(
    expected,
  );
});

test('a backup dated next year does not stop later backups', () => {
  expect(isBackupOld({ timestamp: getDaysAgo(-365) }, NOW)).toBe(true);
});
