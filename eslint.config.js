import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const forbid = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig([
  globalIgnores(['mobile/dist', 'mobile/.expo', '.cache', 'data']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules cannot follow package export maps; Node and Metro report the same mistakes.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['engine/**', 'mrz/**'],
    ignores: ['*/test/**', 'mrz/tools/**'],
    rules: forbid(['node:*', '**/server/**', '**/mobile/**'], 'This package is pure.'),
  },
  {
    files: ['mobile/src/screens/**', 'mobile/src/components/**'],
    rules: forbid(['**/api/**', 'axios'], 'Only the store talks to the server.'),
  },
]);
