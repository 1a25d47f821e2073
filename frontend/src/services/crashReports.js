import { scrubEvent } from './crashScrubbing';
import { reportError, sendReportsTo } from './errorReports';
import { hubConfig } from './hubApi';
import { HOME_HUB } from './platform';

/** Resolves to a function that sends a caught error, or to null if there is no DSN. */
async function startSentry() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN || (HOME_HUB && (await hubConfig(HOME_HUB)).sentryDsn);
  if (!dsn) return null;
  const Sentry = await import('@sentry/react-native');
  // Breadcrumbs would hold addresses with codes in them, and the labels of tapped players.
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return (error, where) => Sentry.captureException(error, { tags: { where } });
}

/** With no DSN, or no way to reach Sentry, the app carries on and shows nothing. */
export async function startCrashReports() {
  try {
    sendReportsTo(await startSentry());
  } catch (error) {
    sendReportsTo(null);
    reportError(error, 'starting Sentry');
  }
}
