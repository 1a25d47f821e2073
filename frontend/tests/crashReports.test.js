// The app's entry file, with an app that fails as it loads.
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('../src/services/cachedFiles', () => ({ keepClearingFiles() {} }));
jest.mock('../src/App', () => {
  throw new Error('A native module is missing');
});

const { ErrorUtils } = globalThis;
let Sentry, toNativeSide;

function launch(dsn = 'http://public@127.0.0.1/1') {
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  jest.resetModules();
  Sentry = require('@sentry/react-native');
  toNativeSide = jest.fn();
  ErrorUtils.setGlobalHandler(toNativeSide);
  expect(() => require('../index')).toThrow('A native module is missing');
}

afterEach(() => delete process.env.EXPO_PUBLIC_SENTRY_DSN);

test('Sentry has started before the app’s own code loads, and its native half reports nothing by itself', () => {
  launch();
  expect(Sentry.init.mock.calls).toMatchObject([
    [{ enableNativeCrashHandling: false, enableNdk: false, enableAppHangTracking: false, maxBreadcrumbs: 0 }],
  ]);
});

test('with no DSN it does not start', () => {
  launch('');
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an unhandled error reaches the native side without names', () => {
  launch();
  require('../src/services/crashScrubbing').hideNames([{ firstName: 'Léa', lastName: 'Moreau' }]);
  ErrorUtils.reportFatalError(new RangeError('Lost Léa Moreau', { cause: 'Moreau' }));
  const [[error, isFatal]] = toNativeSide.mock.calls;
  expect([String(error), error.cause, isFatal]).toEqual(['RangeError: Lost [hidden] [hidden]', undefined, true]);
  expect(error.stack).toContain('crashReports.test.js');
  expect(error.stack).not.toContain('Moreau');
});
