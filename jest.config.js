const path = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const IGNORED_PATHS = ['/node_modules/', '<rootDir>/(dev/)?functions/lib/', '<rootDir>/dist/'];

// pdfkit requires these ES modules, which Node can load with `require` but Jest cannot.
const PDFKIT_ES_MODULES =
  'fontkit|linebreak|png-js|dfa|restructure|unicode-properties|unicode-trie|@noble';

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: IGNORED_PATHS.slice(1),
  setupFiles: ['<rootDir>/test/setup/emulatorEnvironment.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/emulatorRetries.ts'],
  transform: {
    [`/node_modules/(${PDFKIT_ES_MODULES})/`]: '<rootDir>/test/setup/esModuleTransformer.js',
    '\\.[jt]sx?$': 'babel-jest',
  },
  // babel-preset-expo rewrites `process.env.EXPO_PUBLIC_*` to an import of `expo/virtual/env`.
  transformIgnorePatterns: [`/node_modules/(?!(expo/virtual|${PDFKIT_ES_MODULES})/)`],
};

// Firestore's React Native build streams over XMLHttpRequest, which Jest does not provide.
const FIRESTORE_NODE_BUILD = path.join(
  path.dirname(require.resolve('@firebase/firestore/package.json')),
  'dist/index.node.cjs.js',
);

function createPhoneProject(displayName, { watchPlugins, ...preset }) {
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName,
    testMatch: ['**/*.test.tsx'],
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', '(?!(firebase|@firebase|uuid|'),
      ...otherPatterns,
    ],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@firebase/firestore$': FIRESTORE_NODE_BUILD },
    setupFiles: [
      '<rootDir>/test/setup/saveNodeGlobals.ts',
      ...preset.setupFiles,
      '<rootDir>/test/setup/restoreNodeGlobals.ts',
      'react-native-gesture-handler/jestSetup',
      ...nodeProject.setupFiles,
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.ts', ...nodeProject.setupFilesAfterEnv],
  };
}

module.exports = {
  // A suite's first test also pays for module transforms and function cold starts.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...IGNORED_PATHS, '<rootDir>/test/browser/'],
    },
    createPhoneProject('ios', getIOSPreset()),
    createPhoneProject('android', getAndroidPreset()),
    { ...nodeProject, displayName: 'browser', testMatch: ['<rootDir>/test/browser/*.test.ts'] },
  ],
};
