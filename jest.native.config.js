/** Runs `expo prebuild` and `expo export`, which take minutes, so `npm test` leaves it out. */
module.exports = {
  roots: ['<rootDir>/test/native'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  testTimeout: 900_000,
  maxWorkers: 1,
};
