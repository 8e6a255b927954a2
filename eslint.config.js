const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

/** Directories of src/, from the top layer down. A layer imports only itself and those below it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['redux'],
  ['storage'],
  ['domain'],
  ['types', 'constants', 'utils'],
];

const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];
const SOURCE_EXTENSIONS = ['.js', '.ts', '.tsx'];

const toSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import a layer above it.',
}));

const serviceZones = [
  {
    target: [...toSourcePaths(LAYERS.flat()), './src/createApp.tsx'],
    from: './src/services',
    message: 'Only index.js imports src/services. Use the injected Services object.',
  },
  {
    target: './src/services',
    from: toSourcePaths(LAYERS.slice(0, -1).flat()),
    message: 'A native adapter imports only types, constants and utils.',
  },
  { target: './src', from: ['./dev', './test'], message: 'src/ must not import dev/ or test/.' },
];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'vendor/',
      '**/build/',
      '**/.expo/',
      'coverage/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': SOURCE_EXTENSIONS,
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
    },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serviceZones] }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>. The barrel adds 2 MB of bytecode.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/constants/palette.ts', 'src/**/artwork/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color literals belong in src/constants/palette.ts.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]*(react|redux|expo)', message: 'src/domain is pure.' }] },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  { files: ['*.config.js', 'scripts/**'], languageOptions: { globals: globals.node } },
];
