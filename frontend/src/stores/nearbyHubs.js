import { watchHubs } from '../services/discovery';
import { listSessions } from '../services/hubApi';
import { HOME_HUB } from '../services/platform';

const SERVER_POLL_MS = 3000;

/**
 * Searches this network until the returned function is called. `onOrigins(origins)` hears of the hubs, and
 * `onSessions(origin, sessions)` of each one's answer, which is null if it gave none. A tablet's hub is asked once a
 * search, because every connection costs an Android host two threads.
 */
export function searchNearbyHubs({ onOrigins, onSessions }) {
  const asked = new Set();
  const ask = async (origin) => onSessions(origin, await listSessions(origin));
  const poll = HOME_HUB && setInterval(() => ask(HOME_HUB), SERVER_POLL_MS);
  const stopWatching = watchHubs((hubs) => {
    const found = [...new Set(hubs.map(({ origin }) => origin))];
    onOrigins(found);
    for (const origin of found.filter((one) => !asked.has(one))) {
      asked.add(origin);
      ask(origin);
    }
  });
  return () => {
    clearInterval(poll);
    stopWatching();
  };
}
