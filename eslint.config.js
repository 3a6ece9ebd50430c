const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** Forbids each directory in `targets` to import from any directory in `sources`. */
function forbidImports(targets, sources) {
  return { target: targets, from: sources };
}

const presentationLayer = ['src/app', 'src/hooks', 'src/providers', 'src/ui'];
const dataLayer = ['src/api', 'src/services', 'src/storage'];

module.exports = defineConfig([
  globalIgnores(['server', 'src/api/generated', '**/dist', '**/.expo', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            forbidImports(['src'], ['dev', 'test']),
            forbidImports(['src/hooks', 'src/providers', 'src/ui'], ['src/app']),
            forbidImports([...dataLayer, 'src/models'], presentationLayer),
            forbidImports(['src/models'], ['src/services', 'src/storage']),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // Playwright names a fixture's continuation `use`, which the rule mistakes for React's.
    files: ['test/e2e/**', 'test/screenshots/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
