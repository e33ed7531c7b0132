import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

function forbidWorkspaces(...names) {
  const alternatives = names.join('|');
  return {
    regex: `^(@podyezd/|@|(\\.\\./)+)(${alternatives})(/|$)`,
    message: `This workspace must not import from: ${names.join(', ')}.`,
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const appBoundary = forbidWorkspaces('server', 'dev', 'test');

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'test-results/']),
  {
    files: ['app/**/*.{ts,tsx}', 'dev/src/app/**', 'test/app/**'],
    extends: [expoConfig],
    // TypeScript performs these checks.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescriptEslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: [...TEST_FILES, '**/*.cjs', 'app/*.js'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Tests are not type-checked.
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: { 'no-undef': 'error' },
  },
  restrictImports(['domain/**'], forbidWorkspaces('app', 'server', 'dev', 'test'), {
    regex: '^node:',
    message: 'The domain package performs no I/O.',
  }),
  restrictImports(['server/**'], forbidWorkspaces('app', 'dev', 'test')),
  restrictImports(['app/**'], appBoundary),
  restrictImports(['app/src/{features,navigation,shared/components}/**'], appBoundary, {
    regex: '^(axios$|@/shared/(services/|api/httpClient))',
    message: 'Components access the server through the hooks in shared/hooks.',
  }),
);
