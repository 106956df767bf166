/** Lint rules, the one-way imports, and the built-ins that Hermes lacks. */
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/*.test.{js,jsx}', '**/testing/**'];

const mobile = (...folders) => folders.map((folder) => `./mobile/${folder}`);
const zone = (target, from, message) => ({ target, from, message });

const IMPORT_DIRECTIONS = [
  zone('./core', ['./mobile', './backend'], 'core imports nothing of the app or the server.'),
  zone('./mobile', './backend', 'The app and the server share only core.'),
  zone('./backend', './mobile', 'The app and the server share only core.'),
  zone(mobile('screens'), mobile('store', 'services'), 'Screens reach data through hooks.'),
  zone(mobile('components'), mobile('screens', 'hooks', 'store'), 'Components take props only.'),
  zone(mobile('hooks'), mobile('screens'), 'Imports run screens → hooks → store → services.'),
  zone(mobile('store'), mobile('screens', 'components', 'hooks'), 'The store knows no views.'),
  zone(mobile('services'), mobile('screens', 'components', 'hooks', 'store'), 'Services are last.'),
  zone('./backend/app/**/*[rR]outes.js', './backend/app/db/**', 'Routes call reads and writes.'),
  zone(
    ['./backend/app/**/*[rR]eads.js', './backend/app/**/*[wW]rites.js', './backend/app/db/**'],
    './backend/app/**/*[rR]outes.js',
    'Imports run routes → reads and writes → db.',
  ),
];

const notInHermes = (entry) => ({ ...entry, message: 'Hermes lacks this.' });

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/'] },
  ...expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'mobile/jsconfig.json' } },
    },
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      // Both read every imported package whole, and `import/named` already finds misspellings.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_DIRECTIONS }] },
  },
  { ignores: ['core/**', 'mobile/**'], languageOptions: { globals: globals.node } },
  { files: [...TESTS, '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: TESTS.map((glob) => `mobile/${glob}`), languageOptions: { globals: globals.jest } },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
    },
  },
  {
    files: ['core/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Temporal', 'crypto'].map((name) => notInHermes({ name })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'matchAll', 'formatToParts'].map((property) => notInHermes({ property })),
        notInHermes({ object: 'Array', property: 'fromAsync' }),
        ...[
          'Segmenter',
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'supportedValuesOf',
        ].map((property) => notInHermes({ object: 'Intl', property })),
      ],
      'no-restricted-syntax': [
        'error',
        notInHermes({ selector: "NewExpression[callee.name='Date'] > Literal[value=/\\u002F/]" }),
      ],
    },
  },
];
