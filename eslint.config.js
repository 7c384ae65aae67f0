const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A directory can import from its own layer and from the layers after it.
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/actions'],
  ['src/store', 'src/storage', 'src/recording', 'src/playback', 'src/audio'],
  ['src/services', 'src/statistics', 'src/theme', 'src/utils'],
  ['src/domain'],
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point from app/ toward src/domain/. See docs/architecture.md.',
  })),
  {
    target: ['src/AppRoot.tsx', ...LAYERS.flat().filter((path) => path !== 'src/services')],
    from: 'src/services/native',
    message: 'Only index.ts imports the native adapters. Use the Services object.',
  },
  {
    target: ['index.ts', 'app', 'src'],
    from: ['dev', 'tests', 'e2e', 'benchmarks', 'scripts'],
    message: 'The phone app does not import development code.',
  },
];

const restrictGlobals = (names, message) => names.map((name) => ({ name, message }));
const restrictProperties = (object, properties) =>
  properties.map((property) => ({ object, property, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPERS =
  '/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'ios', 'android', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'no-empty': 'error',
      // These are evaluated on first use, to keep them out of the launch.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['^mediabunny$', '^react-native-audio-api$'] },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],

          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...restrictGlobals(
          ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
          'The app makes no network calls.',
        ),
        ...restrictGlobals(['crypto', 'WebAssembly', 'Iterator'], 'Hermes does not implement it.'),
        ...restrictGlobals(['window', 'document', 'navigator'], 'Browser code belongs in dev/.'),
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties(undefined, ['toSorted']),
        ...restrictProperties('Object', ['groupBy']),
        ...restrictProperties('Map', ['groupBy']),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]",
          message: 'Hermes implements only Intl.Collator, NumberFormat and DateTimeFormat.',
        },
        {
          selector: `MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name=${ITERATOR_HELPERS}]`,
          message: 'Hermes has no iterator helpers. Convert the iterator to an array first.',
        },
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
          message: 'Browser code belongs in dev/.',
        },
      ],
    },
  },
]);
