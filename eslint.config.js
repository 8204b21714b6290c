const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**', 'benchmarks/**'];

/** Top to bottom. A layer imports values only from the layers below it. */
const LAYERS = [
  ['bootstrap', 'navigation', 'store'],
  ['modules'],
  ['components'],
  ['lib'],
  ['platform', 'theme'],
];

function createLayerConfig(directories, layerIndex) {
  const higherDirectories = ['App', ...LAYERS.slice(0, layerIndex).flat()];
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{ts,tsx}`),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: `^@/(${higherDirectories.join('|')})(/|$)`,
              allowTypeImports: true,
              message: 'Import values only from a lower layer.',
            },
            { regex: '^@/modules/[^/]+/', message: "Import from the module's index.ts." },
            { regex: '/dev/', message: 'Production code must not import development code.' },
            {
              regex: '^(date-fns|date-fns/locale|lucide-react-native)$',
              allowTypeImports: true,
              message: 'Use a deep import; the barrel adds the whole library to the bundle.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'android', 'ios', '**/.expo', 'src/lib/api/generated.ts']),
  expoConfig,
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  ...LAYERS.map(createLayerConfig),
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
