const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Forbids value imports from `directories` in `files`. Type imports add nothing to the bundle. */
function forbidImports(files, directories, packages = []) {
  const group = [...directories.map((directory) => `../**/${directory}/**`), ...packages];
  const layerPatterns = group.length > 0 ? [{ group, allowTypeImports: true }] : [];
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'date-fns', message: 'Import by subpath.', allowTypeImports: true }],
          patterns: [{ group: ['**/dev/**', '**/test/**'] }, ...layerPatterns],
        },
      ],
    },
  };
}

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'store'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'src/api/schema.ts'] },
  expoConfig,
  {
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/__tests__/**', 'e2e/**', 'test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  forbidImports(['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'], []),
  forbidImports(['src/{components,hooks,store}/**/*.{ts,tsx}'], ['screens']),
  forbidImports(['src/sync/**/*.ts'], UI_DIRECTORIES),
  forbidImports(['src/api/**/*.ts'], [...UI_DIRECTORIES, 'sync']),
  forbidImports(
    ['src/lib/**/*.ts'],
    [...UI_DIRECTORIES, 'sync', 'api', 'services'],
    ['react', 'react-native', 'expo-*'],
  ),
]);
