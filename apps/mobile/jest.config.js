/** @param {'ios' | 'android'} platform */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|supercluster|kdbush|standard-navigation))',
  ],
  // The database code is the same on both platforms, so it runs once.
  testPathIgnorePatterns: ['/node_modules/', ...(platform === 'android' ? ['/lib/db/'] : [])],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
