const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
  'native',
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'api',
  'i18n',
  'domain',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'src/api/generated/', 'test-results/']),
  expoConfig,
  {
    // The import rules otherwise parse every imported package, which takes most of the lint time.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/App.js', from: './src/native' },
            {
              target: ['./index.js', './src'],
              from: ['./dev', './e2e', './benchmarks', './testing'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|zustand|axios|socket)' }] },
      ],
    },
  },
  {
    files: ['*.config.js', '{benchmarks,dev,e2e,plugins,scripts,testing}/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.test.js', 'testing/**', 'e2e/sync/**'],
    languageOptions: { globals: globals.jest },
  },
]);
