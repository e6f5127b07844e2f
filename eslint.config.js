const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'api/test/**'];
const FEATURES_DIRECTORY = 'mobile/src/features';

const forbidImports = (target, ...from) => ({ target, from });
const inMobileSource = (...names) => names.map((name) => `mobile/src/${name}`);

/** Imports run one way: routes, features, store, lib, core. */
const layerZones = [
  forbidImports('core', 'contracts', 'api', 'mobile', 'dev', 'test', 'bench'),
  forbidImports('contracts', 'core', 'api', 'mobile', 'dev', 'test', 'bench'),
  forbidImports('api', 'core', 'mobile', 'dev', 'test', 'bench'),
  forbidImports('mobile', 'api', 'dev', 'test', 'bench'),
  forbidImports('dev', 'test', 'bench'),
  forbidImports('mobile/src', 'mobile/device', 'mobile/app'),
  forbidImports(
    'mobile/app',
    'mobile/device',
    'core',
    ...inMobileSource('store', 'lib'),
  ),
  forbidImports('mobile/device', ...inMobileSource('features', 'store')),
  forbidImports(
    'mobile/src/components',
    ...inMobileSource('features', 'store', 'lib'),
  ),
  forbidImports(
    'mobile/src/store',
    ...inMobileSource('features', 'components'),
  ),
  forbidImports(
    'mobile/src/lib',
    ...inMobileSource('features', 'components', 'store', 'theme'),
  ),
  {
    target: ['mobile', 'dev', 'bench'],
    from: 'core/src',
    except: ['./index.ts'],
    message: 'Import from @ebbwise/core.',
  },
];

const featureNames = readdirSync(`${__dirname}/${FEATURES_DIRECTORY}`);
const featureZones = featureNames.map((name) => ({
  target: [
    'mobile/app',
    ...featureNames
      .filter((otherName) => otherName !== name)
      .map((otherName) => `${FEATURES_DIRECTORY}/${otherName}`),
  ],
  from: `${FEATURES_DIRECTORY}/${name}`,
  except: ['./index.ts'],
  message: `Import the ${name} feature through its index.ts.`,
}));

/** Chromium and Node have these, so no test would notice their use. */
const propertiesMissingOnHermes = [
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
  ...['formatRange', 'formatToParts', 'groupBy', 'toSorted'].map(
    (property) => ({ property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes may not implement it.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'contracts/src/generated',
    'dev/public',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    // These rules parse every imported package; tsc reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      // Nest and expo-crypto declare classes for values that they never construct.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      // Returning z.NEVER is zod's documented way to abort a transform.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones] },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['api/src/**'],
    rules: {
      // A Nest module is an empty decorated class.
      '@typescript-eslint/no-extraneous-class': [
        'error',
        { allowWithDecorator: true },
      ],
      'no-console': 'error',
    },
  },
  {
    files: ['core/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'location',
        'window',
      ],
      'no-restricted-properties': ['error', ...propertiesMissingOnHermes],
    },
  },
  {
    files: ['core/**', 'mobile/src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'This layer also runs under Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            "NewExpression[callee.name='Date'][arguments.length=0]",
            "MemberExpression[object.name='Date'][property.name='now']",
            "MemberExpression[object.name='Math'][property.name='random']",
          ].join(),
          message: 'Core is pure: take the time and new ids from RuleContext.',
        },
      ],
    },
  },
]);
