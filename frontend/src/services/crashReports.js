import { scrubEvent } from './crashScrubbing';
import { hubConfig } from './hubApi';
import { HOME_HUB } from './platform';

let sentry = Promise.resolve(null);

async function start() {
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
  return Sentry;
}

/** With no DSN, or no way to reach Sentry, the app carries on and shows nothing. */
export function startCrashReports() {
  sentry = start().catch(() => null);
}

export const reportCrash = (error) => sentry.then((Sentry) => Sentry?.captureException(error));
