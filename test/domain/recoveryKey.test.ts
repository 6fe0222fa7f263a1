import { extractDigits, generateRecoveryKey, splitIntoGroups } from '@/domain/recoveryKey';

import { nodeCryptography } from '../support/nodeCryptography';

test.each([
  ['spaces and line breaks', ' 48213 90577\n16402 '],
  ['Arabic-Indic digits', '٤٨٢١٣ ٩٠٥٧٧ ١٦٤٠٢'],
  ['Persian digits', '۴۸۲۱۳ ۹۰۵۷۷ ۱۶۴۰۲'],
  ['a pasted label, dashes and direction marks', 'Key: \u200f48213-90577–16402\u200e'],
])('a typed key can have %s', (_, text) => {
  expect(extractDigits(text)).toBe('482139057716402');
});

test('the last group of a partial key is short', () => {
  expect(splitIntoGroups('4821390')).toEqual(['48213', '90']);
});

test('a generated key has 30 digits', async () => {
  expect(await generateRecoveryKey(nodeCryptography.generateRandomHex)).toMatch(/^\d{30}$/);
});

test('random text with too few digits is drawn again', async () => {
  expect(await generateRecoveryKey(async () => 'ab12cd3ef')).toBe('123'.repeat(10));
});
