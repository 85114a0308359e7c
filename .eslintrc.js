const forbidImports = (files, group, message) => ({
  files,
  excludedFiles: ['*.test.ts', '*.test.tsx'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'coverage/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'jest/expect-expect': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-nested-ternary': 'error',
        'no-undef': 'off',
      },
    },
    forbidImports(
      ['index.js', 'src/**'],
      ['**/dev/**', '**/server/**', '@tidewren/server'],
      'The app imports core/, never server/ or dev/.',
    ),
    forbidImports(
      ['server/**'],
      ['**/dev/**', '**/src/**'],
      'The server imports @tidewren/core, never the app or dev/.',
    ),
    forbidImports(
      ['core/**'],
      ['**/dev/**', '**/src/**', '@tidewren/*', 'node:*', 'react', 'react-native*'],
      'core/ holds pure rules: no I/O, no React, no other part of the project.',
    ),
  ],
};
