const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

// A zone far from UTC exposes code that confuses the local date with the UTC date.
process.env.TZ = 'Asia/Tokyo';

module.exports = {
  preset: 'jest-expo/ios',
  setupFilesAfterEnv: ['./src/testing/setup.ts'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
  ),
  clearMocks: true,
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
};
