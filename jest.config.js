const createProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: '<rootDir>/jest/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(artifacts|server)/'],
  moduleNameMapper: {'\\.css$': '<rootDir>/jest/injectStyles.js'},
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest/mockNativeModules.js',
    '<rootDir>/jest/injectStyles.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/failOnConsole.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@notifee|nativewind|nanoid|immer|react-redux|@reduxjs|standard-navigation))',
  ],
});

// Fixes the zone of formatted dates. Workers inherit the variable.
process.env.TZ = 'UTC';

module.exports = {
  globalSetup: '<rootDir>/jest/compileStyles.js',
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming React Native's lazy modules.
  testTimeout: 180000,
};
