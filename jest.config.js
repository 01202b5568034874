const reactNativePreset = require('@react-native/jest-preset/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
];

const SCREEN_TEST_DIRECTORIES = ['tests/acceptance', 'tests/screens'];

function createAppProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testEnvironment: 'node',
    testMatch: testDirectories.map(directory => `<rootDir>/${directory}/**/*.test.js`),
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setUpAppTests.js',
      '<rootDir>/tests/support/retryFailedTests.js',
    ],
  };
}

module.exports = {
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  // Overlapping transactions wait up to 3.5 s per attempt in the Firestore emulator.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{dev,functions,scripts,tests/browser,tests/rules,tests/server}/**/*.test.js',
      ],
      modulePathIgnorePatterns: ['<rootDir>/build/'],
    },
    createAppProject('ios', ['src', ...SCREEN_TEST_DIRECTORIES]),
    createAppProject('android', SCREEN_TEST_DIRECTORIES),
  ],
};
