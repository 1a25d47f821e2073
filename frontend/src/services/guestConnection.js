import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { watchHubs } from './discovery';
import { homeHub } from './homeHub';
import { transportTo } from './transports';

/** How long each hub gets to bring the host's answer. It grows, so that a slow link gets its turn in the end. */
const TURN_MS = { first: 4000, longest: 30_000 };

/** A hub's word that it is full or outdated is not proven, so the search goes on. */
const LOST = [CONNECTION.offline, CONNECTION.unreachable, CONNECTION.full, CONNECTION.outdated];

/** Looks for hubs that might have the session: those that announce it, and servers, which announce none. */
const search = (sessionId, onOrigins) =>
  watchHubs((hubs) =>
    onOrigins(hubs.filter((hub) => (hub.sessionId ?? sessionId) === sessionId).map(({ origin }) => origin)),
  );

/**
 * Keeps a guest on its session's hub, and follows the session if the teacher's address changes. Anybody can announce
 * a session, so while the host is not heard each such hub and the known one take turns, and a new one is remembered
 * only once the host has answered through it. A tablet that could not yet tell a false host stays where it was sent.
 */
export function connectGuest(tablet, sessionId, getRoute, setOrigin) {
  const knownOrigin = () => homeHub() ?? getRoute()?.origin ?? null;
  let current = null;
  /** While the host is lost, `{stop, origins, timer, turnMs}`. */
  let hunt = null;

  function dial(origin) {
    current = origin;
    if (origin) tablet.connect(transportTo(origin));
  }

  function takeNextTurn() {
    const origins = [...new Set([knownOrigin(), ...hunt.origins])].filter(Boolean);
    const next = origins[(origins.indexOf(current) + 1) % origins.length];
    clearTimeout(hunt.timer);
    hunt.timer = setTimeout(takeNextTurn, hunt.turnMs);
    if (!next || next === current) return;
    hunt.turnMs = Math.min(TURN_MS.longest, hunt.turnMs * 1.5);
    dial(next);
  }

  function beginHunt() {
    hunt = { stop: null, origins: [], timer: null, turnMs: TURN_MS.first };
    hunt.stop = search(sessionId, (origins) => {
      const isFirstFind =
        hunt.origins.every((origin) => origin === current) && origins.some((origin) => origin !== current);
      hunt.origins = origins;
      if (isFirstFind) takeNextTurn();
    });
  }

  function endHunt() {
    clearTimeout(hunt?.timer);
    hunt?.stop();
    hunt = null;
  }

  function follow() {
    const { connection } = tablet.getView();
    if (connection === CONNECTION.live && current !== knownOrigin()) setOrigin(current);
    const isFound = [CONNECTION.live, CONNECTION.catchingUp, CONNECTION.otherTab].includes(connection);
    const isLost = LOST.includes(connection) && tablet.knowsItsHost();
    if (isFound) endHunt();
    else if (isLost && !hunt && !homeHub()) beginHunt();
  }

  function reroute() {
    endHunt();
    dial(knownOrigin());
    if (!current && tablet.knowsItsHost()) beginHunt();
  }

  const unsubscribe = tablet.subscribe(follow);
  reroute();
  return {
    reroute,
    stop() {
      unsubscribe();
      endHunt();
    },
  };
}
