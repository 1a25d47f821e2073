/** The suites that run on plain Node. The app's own, under the iOS and Android presets, are in frontend/. */
const suite = (displayName, folder, ...apart) => ({
  displayName,
  roots: [`<rootDir>/${folder}`],
  testPathIgnorePatterns: ['/node_modules/', ...apart.map((inner) => `<rootDir>/${inner}/`)],
  transform: {},
});

export default {
  testTimeout: 120_000,
  projects: [
    { ...suite('core', 'core', 'core/tests/simulation'), testEnvironment: './core/tests/support/environment.js' },
    suite('simulation', 'core/tests/simulation'),
    suite('backend', 'backend'),
    suite('browser', 'e2e', 'e2e/native'),
    suite('native-build', 'e2e/native'),
  ],
};
