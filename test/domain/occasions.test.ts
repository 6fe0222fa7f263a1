import { convertToHijri } from '@/domain/hijri';
import { findOccasion, findOccasionStartingOn } from '@/domain/occasions';

describe.each([
  ['2025-02-28', undefined, undefined],
  ['2025-03-01', 'ramadan', 'ramadan'],
  ['2025-03-29', 'ramadan', undefined],
  ['2025-03-30', 'eidAlFitr', 'eidAlFitr'],
  ['2025-06-06', 'eidAlAdha', 'eidAlAdha'],
  ['2025-06-26', 'newYear', 'newYear'],
  ['2025-06-27', undefined, undefined],
])('%s', (day, expectedOccasion, expectedStart) => {
  test(`is in ${expectedOccasion ?? 'no occasion'}`, () => {
    expect(findOccasion(convertToHijri(day, 0))).toBe(expectedOccasion);
  });

  test(`starts ${expectedStart ?? 'no occasion'}`, () => {
    expect(findOccasionStartingOn(convertToHijri(day, 0))).toBe(expectedStart);
  });
});
