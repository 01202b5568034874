const reactNativePreset = require('@react-native/jest-preset/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
];

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testEnvironment: 'node',
    testMatch: ['<rootDir>/{src,tests/acceptance,tests/screens}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpAppTests.js'],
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
    createAppProject('ios'),
    createAppProject('android'),
  ],
};
