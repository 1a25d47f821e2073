import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { isLoopback } from '@scorer/core/sync/origins';
import { hubConfig } from './hubApi';
import { HOME_HUB } from './platform';
import { startTabletHub } from './tabletHub';
import { transportTo } from './transports';

/** Long enough for guests to hear that the session is closed. */
const CLOSING_MS = 1500;

function serverHub(origin) {
  const host = origin.replace(/^https?:\/\/|:\d+$/g, '');
  return {
    transport: transportTo(origin),
    origins: async () => (isLoopback(host) ? ((await hubConfig(origin)).origins ?? []) : [origin]),
    stop() {},
  };
}

/** The server that a session shares through, or null for the hub inside this tablet. */
export const serverFor = (route) => HOME_HUB ?? route?.origin ?? null;

/** Shares a session from its start until it is closed. */
export function connectHost(tablet, sessionId, getRoute) {
  let hub = null;
  let wanted = false;
  let closing = null;

  function stopHub() {
    clearTimeout(closing);
    const stopping = hub;
    hub = null;
    if (stopping) tablet.disconnect();
    stopping?.stop();
  }

  function startHub() {
    stopHub();
    const server = serverFor(getRoute());
    hub = server ? serverHub(server) : startTabletHub(sessionId);
    tablet.connect(hub.transport);
  }

  function follow() {
    const { state, connection, saveFailure } = tablet.getView();
    const running = state.session.status === 'live' || state.session.status === 'paused';
    const next = (running || (wanted && saveFailure !== null)) && !isReadOnly(connection);
    if (next === wanted) return;
    wanted = next;
    if (wanted) startHub();
    else closing = setTimeout(stopHub, CLOSING_MS);
  }

  const unsubscribe = tablet.subscribe(follow);
  follow();
  return {
    /** Where other tablets can reach the hub. */
    origins: async () => (await hub?.origins()) ?? [],
    reroute: () => wanted && startHub(),
    stop() {
      unsubscribe();
      stopHub();
    },
  };
}
