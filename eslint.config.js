const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/ that each layer may import, besides itself. */
const LAYER_DEPENDENCIES = {
  domain: [],
  calc: ['domain'],
  services: ['domain'],
  storage: ['domain', 'services'],
  format: ['domain', 'calc'],
  theme: ['domain'],
  i18n: ['domain'],
  state: ['domain', 'calc', 'services', 'storage'],
  components: ['domain', 'calc', 'state', 'format', 'theme', 'i18n'],
};

const importZones = [
  ...Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...dependencies].map((directory) => `./${directory}`),
    message: 'Imports run one way; see docs/architecture.md.',
  })),
  { target: './app', from: './src', except: ['./components'] },
  { target: './src', from: './app' },
  { target: ['./app', './src', './index.tsx'], from: ['./dev', './tests'] },
  {
    target: ['./src/*.tsx', './src/services/*.ts', './src/!(services)/**'],
    from: './src/services/device',
    message: 'Only an entry point imports a device adapter.',
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.benchmark.ts', 'tests/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'screenshots']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['src/{domain,calc,format}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }],
    },
  },
]);
