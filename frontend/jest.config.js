const PUBLISHED_UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|@noble|@iconify-icons';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    setupFiles: ['./tests/support/nativeModules.js'],
    transformIgnorePatterns: [`/node_modules/(?!(${PUBLISHED_UNCOMPILED}))`],
  })),
};
