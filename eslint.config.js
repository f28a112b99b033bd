const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A directory in src/ may import only from the rows below its own. */
const LAYERS = [
  ['components'],
  ['osc'],
  ['commands'],
  ['stores'],
  ['presets', 'export'],
  ['media'],
  ['setup', 'services'],
  ['config', 'locales'],
];

const SHIPPED_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const getSourcePath = directory => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(getSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(getSourcePath),
    message: 'Imports point one way; see docs/architecture.md.',
  })),
  { target: './src', from: './app' },
  {
    target: ['./app', ...LAYERS.flat().map(getSourcePath)],
    from: ['./src/native', './modules'],
    message: 'Only an entry imports src/native; use app.services.',
  },
  {
    target: ['./index.ts', './app', './src'],
    from: ['./dev', './test', './e2e', './bench', './scripts'],
    message: 'Shipped code imports no development or test code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'ios/',
      'android/',
      'test-results/',
      'screenshots/',
    ],
  },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { property: 'toSorted' },
        ].map(rule => ({ ...rule, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          // Iterator helpers, such as map.values().filter().
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: HERMES_MESSAGE,
        },
        {
          selector:
            'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The preview hands in stand-ins; the app never branches.',
        },
      ],
    },
  },
]);
