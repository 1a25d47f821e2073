import { scrubEvent } from './crashScrubbing';

/** Starts the SDK, and returns a function that sends a caught error. */
export function startSentry(Sentry, options) {
  // Breadcrumbs would hold addresses with codes in them, and the labels of tapped players.
  Sentry.init({
    ...options,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return (error, where) => Sentry.captureException(error, { tags: { where } });
}
