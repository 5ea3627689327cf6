const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const APP_FILES = ['index.js', 'app/**', 'src/**'];
const TEST_FILES = ['**/*.test.js', 'tests/**'];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'benchmarks', 'scripts'];

/** Each layer imports only from the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/store'];
/** These import only from themselves and from src/domain. */
const LEAF_DIRECTORIES = ['src/theme', 'src/i18n', 'src/platform', 'src/domain', 'functions'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'src/platform', 'functions'],
  })),
  ...LEAF_DIRECTORIES.map((leaf) => ({
    target: leaf,
    from: [...LAYERS, ...LEAF_DIRECTORIES].filter(
      (directory) => directory !== leaf && directory !== 'src/domain',
    ),
  })),
  { target: ['index.js', 'app', 'src', 'functions', 'pdf-viewer'], from: TOOLING_DIRECTORIES },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const restrictedProperties = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const INDEX_MESSAGE = 'The index bundles the whole package. Import the module by its own path.';
const restrictedImports = ['lodash', '@expo/vector-icons', '@expo-google-fonts/work-sans'].map(
  (name) => ({ name, message: INDEX_MESSAGE }),
);

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    '**/.expo',
    '**/dist',
    '**/generated',
    '{,dev/}{android,ios}',
    'functions/lib',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['/generated/'] }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.js'],
    ignores: APP_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['**/*.js'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
      ],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-properties': [
        'error',
        ...restrictedProperties,
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'Use absoluteFill.' },
        { object: 'Alert', property: 'alert', message: 'Use the dialog components.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    plugins: { jest: jestPlugin },
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.test.js'],
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-commented-out-tests': 'error',
      'jest/no-disabled-tests': 'error',
    },
  },
]);
