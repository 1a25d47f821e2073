/** The suites that run on plain Node. The app's own, under the iOS and Android presets, are in frontend/. */
const suite = (displayName, folder) => ({ displayName, roots: [`<rootDir>/${folder}`], transform: {} });

export default {
  testTimeout: 120_000,
  projects: [
    suite('core', 'core'),
    suite('backend', 'backend'),
    { ...suite('browser', 'e2e'), testPathIgnorePatterns: ['<rootDir>/e2e/native/'] },
    suite('native-build', 'e2e/native'),
  ],
};
