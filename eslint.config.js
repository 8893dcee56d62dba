const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION = [
  'index.ts',
  'app',
  'components',
  'domain',
  'i18n',
  'navigation',
  'services',
  'store',
  'theme',
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const toPaths = (directories) => directories.map((directory) => `./${directory}`);

const IMPORT_ZONES = [
  { target: toPaths(PRODUCTION), from: toPaths(['dev', 'test']) },
  {
    target: toPaths(['app', 'components', 'domain', 'i18n', 'navigation', 'store']),
    from: toPaths(['services/device', 'services/browser']),
    message: 'Use the service interface; only entry points construct services.',
  },
  { target: toPaths(['store', 'services', 'i18n']), from: toPaths(['app', 'components']) },
  {
    target: './domain',
    from: toPaths(['app', 'components', 'i18n', 'navigation', 'services', 'theme']),
  },
  { target: './domain', from: './store', except: ['./api/generated'] },
  { target: './components/common', from: './components', except: ['./common'] },
];

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      'dist/',
      '**/.expo/',
      'dev/.data/',
      'assets/',
      'android/',
      'ios/',
      'store/api/generated/',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: {
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
    },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: ['components/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'fetch', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/#[0-9A-Fa-f]{6}/]', message: 'Take colours from theme/.' },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
