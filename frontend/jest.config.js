const PUBLISHED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@noble|@iconify-icons|yoga-layout';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    // Both platforms lay out the same views, so once is enough.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['<rootDir>/tests/layout/'],
    setupFiles: ['./tests/support/nativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${PUBLISHED_UNCOMPILED}))`],
  })),
};
