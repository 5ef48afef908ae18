const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/__tests__/**'];

/** From the top layer down. A layer may import only from those after it. */
const APP_LAYERS = [['app'], ['components'], ['hooks'], ['services', 'store'], ['ports']];

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests|benchmarks)/',
  message: 'Shipped code cannot import this.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayer(directories, layerIndex) {
  const forbiddenDirectories = [...APP_LAYERS.slice(0, layerIndex).flat(), 'adapters'];
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
      message: 'Imports run one way: app, components, hooks, services and store, ports, domain.',
    },
    { regex: '^@react-navigation/', message: 'Import from expo-router/react-navigation.' },
  ];
  if (layerIndex < 2)
    patterns.push({ regex: '^firebase/', message: 'Call Firebase from services/.' });
  return restrictImports(
    directories.map((directory) => `src/${directory}/**`),
    patterns,
  );
}

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'supportedValuesOf' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

module.exports = defineConfig([
  globalIgnores([
    'functions/lib',
    '.cache',
    '**/.expo',
    '**/android',
    '**/ios',
    'dev/preview/dist',
  ]),
  expoConfig,
  {
    // TypeScript and the bundlers report these, and the rules are slow.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // The Scenario type already annotates each scenario's functions.
    ignores: [...TEST_FILES, 'dev/screenshots/scenarios/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**', 'functions/src/**', 'scripts/**'], []),
  ...APP_LAYERS.map(restrictLayer),
  restrictImports(
    ['domain/src/**'],
    [
      {
        regex: '^(?!\\.|(zod|luxon|date-fns)($|/))',
        message: 'The domain has no I/O or framework.',
      },
    ],
  ),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['domain/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
        { object: 'DateTime', property: 'now', message: 'Take `now` as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Take `now` as a parameter.',
        },
      ],
    },
  },
]);
