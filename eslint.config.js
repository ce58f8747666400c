const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'context', 'stores'];
const UI_PACKAGES = {
  regex: '^(react|react-native.*|@react-n.*|expo.*|@expo.*)$',
  message: 'This layer must not depend on React or Expo.',
};
const EXPO_ADAPTERS = { regex: '/platform/expo/', message: 'Only an entry point may import an Expo implementation.' };

/** Forbids `files` to import the sibling directories `layers`, as well as dev/, test/ and bench/. */
function restrictImports(files, layers, ...extraPatterns) {
  const directories = [...layers, 'dev', 'test', 'bench'].join('|');
  const patterns = [
    { regex: `^(\\.\\./)+(${directories})(/|$)`, message: 'This import points against the layer order.' },
    { regex: '^(\\./(dev|test|bench)/|node:)', message: 'Production code cannot use development or Node modules.' },
    { regex: '^date-fns$', message: 'Import from date-fns/<function>: Metro bundles the whole index.' },
    ...extraPatterns,
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_MEMBERS = [
  'supportedValuesOf',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  {
    rules: {
      // TypeScript checks these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{react,react-native}', group: 'external', position: 'before' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['src/navigation/routeTypes.ts'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: ['**/*.{json,sql}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
        ...['crypto', 'WebAssembly', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'throwIfAborted'].map((property) => ({ property, message: HERMES_MESSAGE })),
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector: 'NewExpression[callee.name="TextDecoder"] > Literal:not([value="utf-8"])',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: 'Production code must not test for the web platform.',
        },
      ],
    },
  },
  restrictImports(['index.ts'], []),
  restrictImports(['App.tsx', 'src/{screens,navigation}/**/*.{ts,tsx}'], ['db'], EXPO_ADAPTERS),
  restrictImports(['src/components/**/*.{ts,tsx}'], ['db', 'screens'], EXPO_ADAPTERS),
  restrictImports(['src/{hooks,context,stores}/**/*.{ts,tsx}'], ['db', 'screens', 'components'], EXPO_ADAPTERS),
  restrictImports(['src/services/**/*.ts'], UI_LAYERS, UI_PACKAGES, EXPO_ADAPTERS),
  restrictImports(['src/db/**/*.ts'], [...UI_LAYERS, 'services', 'reports'], UI_PACKAGES, EXPO_ADAPTERS),
  restrictImports(['src/platform/**/*.{ts,tsx}'], [...UI_LAYERS, 'services', 'reports', 'db']),
  restrictImports(['src/{reports,theme}/**/*.ts'], [...UI_LAYERS, 'services', 'db', 'platform'], UI_PACKAGES),
  restrictImports(
    ['src/domain/**/*.ts'],
    [...UI_LAYERS, 'services', 'db', 'platform', 'reports', 'theme'],
    UI_PACKAGES,
  ),
]);
