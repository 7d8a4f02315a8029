const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.cache', '<rootDir>/dist', '<rootDir>/functions/dist'];

/** Packages that ship syntax which Node cannot load without Babel. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createNodeProject(displayName, directories, setupFilesAfterEnv) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.ts`),
    transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    setupFilesAfterEnv,
    moduleNameMapper,
    modulePathIgnorePatterns,
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/screens/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/screens/setUp.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/__tests__/support/screens/emptyStylesheet.ts',
      ...moduleNameMapper,
      // Metro takes the source. In the CommonJS build, Babel does not recognize the worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    modulePathIgnorePatterns,
  };
}

const backendSetUp = ['<rootDir>/__tests__/support/backend/setUp.ts'];

module.exports = {
  watchman: false,
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit', ['unit'], []),
    createNodeProject('backend', ['backend', 'rules'], backendSetUp),
    createNodeProject('indexes', ['indexes'], backendSetUp),
    createNodeProject('interop', ['interop'], backendSetUp),
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
