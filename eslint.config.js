const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'coverage/', 'server/', 'src/api/schema.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'Not part of the release.' }] },
      ],
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: { 'react/jsx-no-literals': 'error' },
  },
]);
