import { reportError, scrubbedError, sendReportsTo } from './errorReports';
import { startSentry } from './sentry';

/**
 * The native SDK's own reports never pass through `beforeSend`, and a native exception can quote any text. So it only
 * stores our reports, and sends them when there is a network.
 */
const NO_NATIVE_REPORTS = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
};

/** React Native hands an unhandled error to the system's log. Sentry sees it first, and then calls this handler. */
function scrubUnhandledErrors() {
  const { ErrorUtils } = globalThis;
  const toNativeSide = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) => toNativeSide(scrubbedError(thrown), isFatal));
}

/** Sentry is listening when this returns. With no DSN, or no way to reach it, the app carries on and shows nothing. */
export function startCrashReports() {
  scrubUnhandledErrors();
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  try {
    sendReportsTo(dsn ? startSentry(require('@sentry/react-native'), { dsn, ...NO_NATIVE_REPORTS }) : null);
  } catch (error) {
    sendReportsTo(null);
    reportError(error, 'starting Sentry');
  }
}
