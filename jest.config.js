const expoPreset = require('jest-expo/ios/jest-preset');

module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: { ...expoPreset.transform, '\\.[jt]sx?$': 'babel-jest' },
  clearMocks: true,
  // The first render in a test file transforms React Native, which is slow on a cold cache.
  testTimeout: 60_000,
};
