import { convertToHijri } from '@/domain/hijri';
import { findOccasion, findOccasionStartingOn } from '@/domain/occasions';

test.each([
  ['2025-02-28', undefined, undefined],
  ['2025-03-01', 'ramadan', 'ramadan'],
  ['2025-03-29', 'ramadan', undefined],
  ['2025-03-30', 'eidAlFitr', 'eidAlFitr'],
  ['2025-06-06', 'eidAlAdha', 'eidAlAdha'],
  ['2025-06-26', 'newYear', 'newYear'],
  ['2025-06-27', undefined, undefined],
])('%s is in %s and starts %s', (day, expectedOccasion, expectedStart) => {
  const hijriDate = convertToHijri(day, 0);

  expect(findOccasion(hijriDate)).toBe(expectedOccasion);
  expect(findOccasionStartingOn(hijriDate)).toBe(expectedStart);
});
