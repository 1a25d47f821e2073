// The app's one HTTP request. Everything about a session goes over an encrypted socket.
import { reportError } from './errorReports';

const TIMEOUT_MS = 20_000;

/** Resolves to a server's `{origins, sentryDsn}`, or to `{}` if it does not answer. */
export async function hubConfig(origin) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${origin}/config`, { signal: controller.signal });
    if (!response.ok) throw new Error(`The server answered with status ${response.status}`);
    return await response.json();
  } catch (error) {
    reportError(error, 'hub request');
    return {};
  } finally {
    clearTimeout(timer);
  }
}
