import { reportError, sendReportsTo } from './errorReports';
import { hubConfig } from './hubApi';
import { HOME_HUB } from './platform';
import { startSentry } from './sentry';

const UNHANDLED_EVENTS = ['error', 'unhandledrejection'];

function reportUnhandled({ error, reason }) {
  if (error ?? reason) reportError(error ?? reason, 'launch');
}

/**
 * The DSN and the SDK have to be fetched, so errors until then are held for it. With no DSN, or no way to reach Sentry,
 * the app carries on and shows nothing.
 */
export async function startCrashReports() {
  for (const name of UNHANDLED_EVENTS) window.addEventListener(name, reportUnhandled);
  try {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN || (await hubConfig(HOME_HUB)).sentryDsn;
    sendReportsTo(dsn ? startSentry(await import('@sentry/react-native'), { dsn }) : null);
  } catch (error) {
    sendReportsTo(null);
    reportError(error, 'starting Sentry');
  }
  for (const name of UNHANDLED_EVENTS) window.removeEventListener(name, reportUnhandled);
}
