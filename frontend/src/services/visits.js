// Visits from this teacher's tablet to another that runs the same session (see core/sync/visit.js).
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { createVisitor } from '@scorer/core/sync/visit';
import { watchHubs } from './discovery';
import { env } from './environment';
import { connectGuest } from './guestConnection';

/** How long the teacher waits for a tablet that may be switched off, and for one that has begun to answer. */
const PATIENCE_MS = { unheard: 5000, answering: 60_000 };
const RIVAL_VISIT_MS = 30_000;

/**
 * Visits until the two have exchanged all that they hold, and then calls `onDone(state)` with the other's state.
 * It starts at `origin`, if there is one, and searches the network. Returns `{isAnswering, stop}`.
 */
export function visitHost(saved, origin, onDone = () => {}) {
  const visitor = createVisitor(saved, env);
  const route = { origin };
  const link = connectGuest(
    visitor,
    saved.state.session.id,
    () => route,
    (found) => (route.origin = found),
  );
  const unsubscribe = visitor.subscribe(() => {
    const { connection, pending, confirmed } = visitor.getView();
    if (connection !== CONNECTION.live || pending > 0) return;
    stop();
    onDone(confirmed);
  });
  const stop = () => [unsubscribe, link.stop, visitor.stop].forEach((step) => step());
  return { stop, isAnswering: () => visitor.getView().connection === CONNECTION.catchingUp };
}

/** Resolves to the state of a tablet that still runs the session of this save file, or to null if none answers. */
export function stateOnOldTablet(file, origin) {
  return new Promise((resolve) => {
    const visit = visitHost(file, origin, finish);
    let timer = setTimeout(() => {
      if (visit.isAnswering()) timer = setTimeout(() => finish(null), PATIENCE_MS.answering);
      else finish(null);
    }, PATIENCE_MS.unheard);

    function finish(state) {
      clearTimeout(timer);
      visit.stop();
      resolve(state);
    }
  });
}

/**
 * With no server to decide between them, tablets that announce the same session visit each other, and the older one
 * steps down. `ownHub` is the one inside this tablet. Returns a function that stops it.
 */
export function visitRivals(tablet, sessionId, ownHub) {
  /** By origin, the function that ends the visit. One that is no longer announced is visited again when it is. */
  const visits = new Map();
  let isStopped = false;

  function begin(origin) {
    const { stop } = visitHost(tablet.toSaved(), origin);
    const timer = setTimeout(stop, RIVAL_VISIT_MS);
    visits.set(origin, () => (clearTimeout(timer), stop()));
  }

  function keepTo(rivals) {
    for (const [origin, end] of visits) if (!rivals.includes(origin)) (end(), visits.delete(origin));
    for (const origin of rivals) if (!visits.has(origin)) begin(origin);
  }

  const stopWatching = watchHubs(async (hubs) => {
    const others = hubs.filter(({ name }) => name !== ownHub.announcedName());
    const own = await ownHub.origins();
    const rivals = others.filter((hub) => hub.sessionId === sessionId && !own.includes(hub.origin));
    if (!isStopped) keepTo(rivals.map(({ origin }) => origin));
  });
  return () => {
    isStopped = true;
    stopWatching();
    keepTo([]);
  };
}
