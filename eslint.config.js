const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SHIPPED_FILES = ['index.ts', '{src,domain,functions/src}/**/*.{ts,tsx}'];

/** Forbids files under `target` to import the paths in `from`. */
function createZone(target, from, message) {
  return { target, from, message };
}

const LAYER_MESSAGE = 'Imports run one way: features → store → sync → services → domain.';
const SCREEN_LAYERS = ['src/features', 'src/navigation', 'src/App.tsx'];
const UI_LAYERS = [...SCREEN_LAYERS, 'src/components', 'src/theme'];

const IMPORT_ZONES = [
  createZone(
    ['index.ts', 'src', 'domain', 'functions/src'],
    ['dev', 'test', 'scripts', 'benchmarks'],
    'Shipped code must not import development code.',
  ),
  createZone('domain', ['src', 'functions'], LAYER_MESSAGE),
  createZone('src/services', ['src/sync', 'src/store', ...SCREEN_LAYERS], LAYER_MESSAGE),
  createZone('src/sync', ['src/store', ...UI_LAYERS], LAYER_MESSAGE),
  createZone('src/store', UI_LAYERS, LAYER_MESSAGE),
  createZone(
    ['src/components', 'src/theme'],
    'src/features',
    'Shared UI must not import a feature.',
  ),
  createZone('functions', 'src', 'The functions share only domain/ with the app.'),
  createZone('src', 'functions', 'The app shares only domain/ with the functions.'),
  createZone(
    ['src/store', 'src/sync', ...UI_LAYERS],
    ['src/services/firebase', 'src/services/expo'],
    'Only entry points import a service implementation.',
  ),
];

const BUNDLE_SIZE_RESTRICTIONS = [
  { name: '@expo/vector-icons', message: 'Import @expo/vector-icons/MaterialIcons.' },
  { name: 'zod', message: 'Import zod/mini.' },
];

function restrictPackages(regex, message) {
  return {
    'no-restricted-imports': [
      'error',
      { paths: BUNDLE_SIZE_RESTRICTIONS, patterns: [{ regex, message }] },
    ],
  };
}

module.exports = defineConfig([
  globalIgnores(['functions/lib', 'dev/functions/lib', '**/dist', '**/.expo', 'android', 'ios']),
  expoConfig,
  {
    // TypeScript reports the same faults; these rules parse every imported package again.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass a stand-in from dev/index.ts instead.' },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/services/firebase/**'],
    rules: restrictPackages('^@?firebase', 'Only src/services/firebase imports Firebase.'),
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: restrictPackages('^@?(react|expo|firebase|node:)', 'domain/ is pure TypeScript.'),
  },
]);
