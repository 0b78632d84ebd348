const ESM_PACKAGES = 'immer|@reduxjs|react-redux|d3-|internmap|@shopify/flash-list|make-plural';

function createProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/native/setup.js'],
    transform: { '\\.[cm]js$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`)),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
