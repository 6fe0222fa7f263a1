const config = require('./jest.config');

/** Fault injection and large seeded properties, which take minutes, so `npm test` leaves them out. */
module.exports = {
  ...config,
  testTimeout: 600_000,
  projects: config.projects.map((project) => ({
    ...project,
    roots: ['<rootDir>/test/exhaustive'],
    testPathIgnorePatterns: [],
  })),
};
