import { findTagNameError } from '@/domain/tags';

const TAGS = [
  { name: 'Work', archived: false },
  { name: 'الأسرة', archived: false },
  { name: 'Travel', archived: true },
];

test.each([
  ['', 'blank'],
  ['  \n', 'blank'],
  ['ـ ـ', 'blank'],
  ['x'.repeat(31), 'tooLong'],
  [' wORK ', 'duplicate'],
  ['\u200f Work', 'duplicate'],
  ['Wo\u200brk', 'duplicate'],
  ['\u200b', 'blank'],
  ['الأُسْـرة', 'duplicate'],
  ['الأسره', null],
  ['travel', 'archivedDuplicate'],
  ['Workout', null],
  ['🌙'.repeat(30), null],
])('the name %j has the error %s', (name, expectedError) => {
  expect(findTagNameError(name, TAGS)).toBe(expectedError);
});
