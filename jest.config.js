// These packages publish ES modules or JSX, which Babel must compile for Jest.
const UNCOMPILED_PACKAGES = ['@?react-native.*', '@react-navigation', 'nanoevents', 'uuid'];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{api,screens,processor}/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/seedFastCheck.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`],
  fakeTimers: { enableGlobally: true },
  testTimeout: 60_000,
};
