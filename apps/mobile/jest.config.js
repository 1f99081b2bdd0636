const { transform, transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

const [, { caller }] = transform['\\.[jt]sx?$'];

// A zone far from UTC exposes code that confuses the local date with the UTC date.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  preset: 'jest-expo/ios',
  setupFilesAfterEnv: ['./src/testing/setup.ts'],
  // As in the bundle, React Compiler transforms the app's source and not its dependencies.
  transform: {
    '/apps/mobile/src/': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  clearMocks: true,
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
