const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const PURE_DIRECTORIES = '<rootDir>/src/(calc|domain|format|storage)/';

/** Tests that touch React Native run once for each platform. */
function createPlatformProject(platform, ignoredPatterns = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [PURE_DIRECTORIES, ...ignoredPatterns],
  };
}

module.exports = {
  // The first test of a file compiles every screen when Jest's cache is empty.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'pure',
      testEnvironment: 'node',
      moduleNameMapper,
      testMatch: [`${PURE_DIRECTORIES}**/*.test.ts`],
    },
    createPlatformProject('ios', ['<rootDir>/tests/android/']),
    createPlatformProject('android'),
  ],
};
