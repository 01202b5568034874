const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Release code must not import dev/.' };
const FIREBASE_IMPORTS = { regex: '^firebase/', message: "Use the feature's Api module." };
const TEST_FILES = ['**/*.test.js', 'tests/**'];

// What Hermes and React Native provide. Browser and Node globals are errors in the app.
const PHONE_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'console',
    'require',
    'fetch',
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'requestAnimationFrame',
    'cancelAnimationFrame',
  ].map(name => [name, 'readonly']),
);

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: { react: { version: '19' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300 }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/export': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['index.js', 'src/**'], languageOptions: { globals: PHONE_GLOBALS } },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'functions/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/preview/**', 'dev/screenshots/**', 'tests/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['index.js', 'src/**', 'functions/**', 'scripts/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['src/**/screens/**', 'src/**/components/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, FIREBASE_IMPORTS] }] },
  },
  {
    ...jest.configs['flat/recommended'],
    files: TEST_FILES,
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect', 'expect*', 'assert*', 'fc.assert'] },
      ],
    },
  },
];
