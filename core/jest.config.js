module.exports = {
  transform: { '\\.ts$': '@swc/jest' },
  setupFiles: ['<rootDir>/../test/support/seed-properties.ts'],
};
