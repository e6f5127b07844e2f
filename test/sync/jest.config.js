module.exports = {
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  transformIgnorePatterns: ['node_modules/(?!@noble|@scure)'],
  globalSetup: '<rootDir>/../support/prepare-api.ts',
  testTimeout: 60_000,
};
