const NATIVE_PLATFORMS = ['ios', 'android'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/removeUnsupportedGlobals.js'],
    },
    ...NATIVE_PLATFORMS.map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      setupFilesAfterEnv: ['<rootDir>/test/native/setUpLibraryMocks.js'],
    })),
  ],
};
