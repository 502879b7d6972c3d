const { transformIgnorePatterns } = require('../../jest.config');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/native'],
  testMatch: ['<rootDir>/test/native/**/*.test.ts'],
  setupFiles: ['<rootDir>/test/support/seedFastCheck.ts'],
  transformIgnorePatterns,
  // Tests compile the programs that they run.
  testTimeout: 600_000,
};
