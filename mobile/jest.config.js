const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@exodus',
  '@noble',
  '@reduxjs',
  '@scure',
  '@shopify',
  'd3-',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uqr',
];

module.exports = {
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      transform: { '\\.[cm]?[jt]s$': '@swc/jest' },
      transformIgnorePatterns: ['node_modules/(?!@noble|@scure|unpdf)'],
      // Exported for import() only, which Jest compiles to require().
      moduleNameMapper: {
        '^unpdf/pdfjs$': '<rootDir>/../node_modules/unpdf/dist/pdfjs.mjs',
      },
      setupFiles: ['<rootDir>/../test/support/seed-properties.ts'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/src/**/*.test.tsx',
        '<rootDir>/device/**/*.test.ts',
      ],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: { '\\.mjs$': '@swc/jest' },
      transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/../test/support/mock-native-modules.ts',
      ],
    },
  ],
  testTimeout: 60_000,
};
