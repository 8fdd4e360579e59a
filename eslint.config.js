import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { folderZones } from './scripts/folderOrder.mjs';

const forbidImports = (...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group }] }],
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'app/ios/',
    'app/android/',
    'e2e/test-results/',
  ]),
  {
    files: ['app/**'],
    extends: [expo],
    // The compiler checks imports, faster and with the same view of aliases as Metro.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'export',
        'default',
        'named',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map(rule => [`import/${rule}`, 'off']),
    ),
  },
  {
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['*/src/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,core,server}/src/**'],
    plugins: { import: expo.find(part => part.plugins?.import).plugins.import },
    settings: {
      'import/resolver': { typescript: { project: 'app/tsconfig.json' } },
    },
    rules: { 'import/no-restricted-paths': ['error', { zones: folderZones }] },
  },
  { files: ['core/src/**'], rules: forbidImports('@eqt/*', 'node:*') },
  {
    files: ['app/src/**'],
    rules: forbidImports('@eqt/server/*', '@eqt/utils/*'),
  },
  {
    files: ['server/src/**'],
    rules: forbidImports('@eqt/app/*', '@eqt/utils/*'),
  },
  {
    files: ['app/*.js', 'app/plugins/*.js', 'app/test/**'],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'no-undef': 'off',
    },
  },
);
