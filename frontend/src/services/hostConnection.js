import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { createObservable } from '@scorer/core/sync/observable';
import { isLoopback } from '@scorer/core/sync/origins';
import { homeHub } from './homeHub';
import { hubConfig } from './hubApi';
import { keepAwake } from './platform';
import { startTabletHub } from './tabletHub';
import { transportTo } from './transports';
import { visitHost, visitRivals } from './visits';

/** The server that a session shares through, or null for the hub inside this tablet. */
export const serverFor = (route) => homeHub() ?? route?.origin ?? null;

const noOrigins = async () => [];

function throughServer({ tablet, server }, copyOnly) {
  const host = server.replace(/^https?:\/\/|:\d+$/g, '');
  tablet.connect(transportTo(server), { copyOnly });
  // A sleeping teacher's tablet stops the class, whichever screen it shows.
  const letSleep = copyOnly ? null : keepAwake('sharing');
  return {
    origins: async () => (isLoopback(host) ? ((await hubConfig(server)).origins ?? []) : [server]),
    stop() {
      letSleep?.();
      tablet.disconnect();
    },
  };
}

function throughOwnHub({ tablet, sessionId, onHubChange }) {
  const hub = startTabletHub(sessionId, onHubChange);
  const stopVisiting = visitRivals(tablet, sessionId, hub);
  tablet.connect(hub.transport);
  return {
    origins: hub.origins,
    hubStatus: hub.status,
    stop: () => [stopVisiting, tablet.disconnect, hub.stop].forEach((step) => step()),
  };
}

function handingIn({ tablet, server }) {
  const { stop } = visitHost({ ...tablet.toSaved(), handsIn: !tablet.hasHandedIn() }, server, tablet.noteHandedIn);
  return { origins: noOrigins, stop };
}

/** The ways in which a teacher's tablet uses the network. Each starts one, and returns `{origins, stop, hubStatus?}`. */
const WAYS = {
  none: () => ({ origins: noOrigins, stop() {} }),
  server: (context) => throughServer(context, false),
  copyOnly: (context) => throughServer(context, true),
  ownHub: throughOwnHub,
  handingIn,
};

function wayFor({ state, connection }, server, isShared) {
  if (connection === CONNECTION.otherTab) return 'none';
  if (connection === CONNECTION.superseded) return isShared ? 'handingIn' : 'none';
  if (server) return isShared ? 'server' : 'copyOnly';
  return isShared && state.session.status !== 'setup' ? 'ownHub' : 'none';
}

/**
 * Keeps a teacher's session on the network. A server gets its copy from Setup on. Guests are met only while
 * `isShared()`, which is asked again on `reroute`. A superseded copy is handed in to the newer one.
 */
export function connectHost(tablet, sessionId, { getRoute, isShared }) {
  let current = { way: 'none', server: null, ...WAYS.none() };
  let isSwitching = false;
  const hubStatus = createObservable(() => current.hubStatus?.() ?? null);

  function follow() {
    const server = serverFor(getRoute());
    const way = wayFor(tablet.getView(), server, isShared());
    if (isSwitching || (way === current.way && server === current.server)) return;
    isSwitching = true;
    current.stop();
    current = { way, server, ...WAYS[way]({ tablet, sessionId, server, onHubChange: hubStatus.publish }) };
    isSwitching = false;
    hubStatus.publish();
  }

  const unsubscribe = tablet.subscribe(follow);
  follow();
  return {
    /** Where other tablets can reach the hub. */
    origins: () => current.origins(),
    /** Its view is the status of the hub inside this tablet (see tabletHub/index.js), or null while none runs. */
    hubStatus,
    reroute: follow,
    stop() {
      unsubscribe();
      current.stop();
    },
  };
}
