const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_AND_TEST = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Production code must not import from dev/ or test/.',
};
const DEVICE_IMPLEMENTATIONS = {
  group: ['**/services/device/**', '**/storage/sqlite/**', '**/modules/**', 'expo-sqlite'],
  message: 'Use the interfaces on the Services object.',
};
const PLATFORM_CODE = {
  regex: '^(react|expo|@expo|@react-|zustand)|/(components|hooks|screens|services|state|storage)/',
  message: 'src/lib is pure TypeScript.',
};
const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text'],
  message: 'Use AppText, which applies the theme.',
};

function restrictImports(patterns, paths = []) {
  return { 'no-restricted-imports': ['error', { patterns, paths }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    rules: { 'no-nested-ternary': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**'],
    rules: {
      ...restrictImports([DEV_AND_TEST], [RAW_TEXT]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/{components,hooks,navigation,screens,state}/**'],
    rules: restrictImports([DEV_AND_TEST, DEVICE_IMPLEMENTATIONS], [RAW_TEXT]),
  },
  {
    files: ['src/components/shared/AppText.tsx'],
    rules: restrictImports([DEV_AND_TEST, DEVICE_IMPLEMENTATIONS]),
  },
  {
    files: ['src/lib/**'],
    rules: restrictImports([DEV_AND_TEST, PLATFORM_CODE]),
  },
  {
    files: ['test/**', 'bench/**', '.ci/**', '**/*.config.{js,ts}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
