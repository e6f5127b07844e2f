module.exports = {
  roots: ['test'],
  transform: { '\\.ts$': '@swc/jest' },
  globalSetup: '<rootDir>/../test/support/prepare-api.ts',
  testTimeout: 60_000,
};
