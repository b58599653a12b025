const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const PURE = ['rules', 'puzzles', 'games', 'content', 'lib', 'types'];
const VIEW = ['screens', 'components', 'hooks'];
const APP = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'];
const TESTS = ['src/__tests__/**'];

const folders = (names) => names.map((name) => `./src/${name}`);

const DIRECTIONS = [
  {
    target: folders(PURE),
    from: folders([...VIEW, 'store', 'services', 'config']),
    message: 'Pure folders know nothing of the app around them.',
  },
  {
    target: folders(['services']),
    from: folders([...VIEW, 'store']),
    message: 'Services are called; they call nothing above them.',
  },
  { target: folders(['store']), from: folders(VIEW), message: 'State reaches views by selector.' },
  {
    target: folders(VIEW),
    from: folders(['services/database', 'services/billing.ts']),
    message: 'Only the store calls the repository and billing.',
  },
  {
    target: folders(['components/boards', 'components/games', 'components/art']),
    from: folders(['store', 'screens']),
    message: 'A board draws what it is given and reports moves.',
  },
  { target: ['./src', './App.tsx'], from: './dev', message: 'Nothing in dev/ is released.' },
];

const NOT_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|fromAsync|groupBy)$/]',
  'MemberExpression[object.name="Intl"][property.name=/^(Segmenter|ListFormat|RelativeTimeFormat)$/]',
  'MemberExpression[object.name=/^(crypto|Iterator)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes lacks this, so a phone would crash.' }));

const ONLY_IN_A_BROWSER = ['window', 'document', 'navigator', 'location', 'localStorage'];

const IMPURE = [
  'MemberExpression[object.name="Math"][property.name="random"]',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: 'Take the clock and randomness as arguments.' }));

module.exports = defineConfig([
  { ignores: ['dist', '.output', '.expo'] },
  expo,
  prettier,
  {
    // The type checker and the test runners already refuse these, and the rules are slow.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  { files: ['*.js', 'scripts/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  {
    files: APP,
    ignores: TESTS,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: DIRECTIONS }],
      'no-restricted-syntax': ['error', ...NOT_ON_HERMES],
      'no-restricted-imports': [
        'error',
        { name: '@expo/vector-icons', message: 'The barrel bundles every icon font.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' },
      ],
    },
  },
  {
    files: APP,
    ignores: [...TESTS, '**/*.web.*'],
    rules: { 'no-restricted-globals': ['error', ...ONLY_IN_A_BROWSER] },
  },
  {
    files: PURE.map((name) => `src/${name}/**/*.ts`),
    rules: {
      'no-restricted-syntax': ['error', ...NOT_ON_HERMES, ...IMPURE],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|redux|i18next)', message: 'This folder is pure.' }] },
      ],
    },
  },
]);
