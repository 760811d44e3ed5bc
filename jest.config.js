const { getIOSPreset, getAndroidPreset } = require('jest-expo/config');

/** These ship only as ES modules. */
const transformed = ['@exodus/bytes'];

function onPhone(displayName, preset) {
  const { watchPlugins: _watchPlugins, ...settings } = preset;
  return {
    ...settings,
    displayName,
    testMatch: ['<rootDir>/test/{screens,phone}/*.test.{ts,tsx}'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.ts'],
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(.pnpm|', `(.pnpm|${transformed.join('|')}|`),
    ),
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/test/{core,services,project}/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
      transformIgnorePatterns: [`/node_modules/(?!${transformed.join('|')})`],
      // A global is slow to reach from Jest's sandbox, and the core reaches for this one millions of times.
      sandboxInjectedGlobals: ['Math'],
    },
    onPhone('ios', getIOSPreset()),
    onPhone('android', getAndroidPreset()),
  ],
};
