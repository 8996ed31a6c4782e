const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const FIREBASE = { regex: '^@?firebase', message: 'Only data/ and the entries import Firebase.' };
const REACT = { regex: '^(react|expo)', message: 'core and functions have no user interface.' };
const DEV = { regex: '^@varsity99/dev|/dev/', message: 'Shipped code does not import dev/.' };
const APP = { regex: '^@varsity99/app|\\./app/', message: 'Only dev/ imports the app.' };
const FUNCTIONS = { regex: '^@varsity99/functions|\\./functions/', message: 'Use a callable.' };
const DATA = { regex: '\\./data/', message: 'The user interface reaches data/ through stores/.' };
const STORES = { regex: '\\./stores/', message: 'Imports run screens → stores → data.' };
const UI = {
  regex: '\\./(screens|components|listitems|modals|navigation)/',
  message: 'Imports run screens → stores → data.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'functions/lib', 'test-results']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{core,functions,app,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['core/**'], [FIREBASE, REACT, DEV, APP, FUNCTIONS]),
  restrictImports(['functions/**'], [REACT, DEV, APP]),
  restrictImports(['app/**'], [FIREBASE, DEV, FUNCTIONS, DATA]),
  restrictImports(['app/index.ts'], [DEV, FUNCTIONS]),
  restrictImports(['app/src/stores/**'], [FIREBASE, DEV, FUNCTIONS, UI]),
  restrictImports(['app/src/services/**'], [FIREBASE, DEV, FUNCTIONS, UI, STORES]),
  restrictImports(['app/src/data/**'], [DEV, FUNCTIONS, UI, STORES]),
]);
