const path = require('node:path');

/** The same tests run under each phone's preset, compiled as Metro compiles the app. */
function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    testEnvironment: path.resolve(__dirname, '../../tests/harness/phone-environment.cjs'),
    setupFilesAfterEnv: ['<rootDir>/src/testing/native-modules.tsx'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(uuid|@shopify/flash-list|'),
    ),
    fakeTimers: { doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 400_000 };
