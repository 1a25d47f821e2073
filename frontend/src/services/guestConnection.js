import { createWebSocketTransport } from '@scorer/core/sync/transports/webSocket';
import { watchHubs } from './discovery';
import { listSessions } from './hubApi';
import { HOME_HUB } from './platform';

/** Android's resolver misses announcements, so a search that finds nothing starts over. */
const SEARCH_MS = 15_000;

/** Looks for the session on hubs other than `except`. Only a hub that says it has the session is ever dialled. */
function search(sessionId, except, onFound) {
  let searching = true;
  const asked = new Set([except]);
  async function consider({ origin, sessionId: announced }) {
    if (asked.has(origin)) return;
    asked.add(origin);
    const hosted = announced ? [{ id: announced }] : await listSessions(origin);
    if (searching && hosted?.some(({ id }) => id === sessionId)) onFound(origin);
  }
  // The watcher may report at once, before the caller has its stop function.
  const stopWatching = watchHubs((hubs) => Promise.resolve().then(() => hubs.forEach(consider)));
  return () => {
    searching = false;
    stopWatching();
  };
}

/** Keeps a guest on its session's hub, and follows the session if the teacher's address changes. */
export function connectGuest(tablet, sessionId, getRoute, setOrigin) {
  const origin = () => HOME_HUB ?? getRoute()?.origin;
  let stopSearch = null;
  let again = null;

  function endSearch() {
    clearTimeout(again);
    stopSearch?.();
    stopSearch = null;
  }

  function reroute() {
    endSearch();
    if (origin()) tablet.connect(createWebSocketTransport({ WebSocket, origin: origin(), role: 'guest' }));
    follow();
  }

  function follow() {
    const lost = ['offline', 'unreachable'].includes(tablet.getView().connection);
    if (!lost) return endSearch();
    if (stopSearch) return;
    stopSearch = search(sessionId, origin(), (found) => {
      setOrigin(found);
      reroute();
    });
    again = setTimeout(() => {
      endSearch();
      follow();
    }, SEARCH_MS);
  }

  const unsubscribe = tablet.subscribe(follow);
  reroute();
  return {
    reroute,
    stop() {
      unsubscribe();
      endSearch();
    },
  };
}
