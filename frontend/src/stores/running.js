// The host and the guest that are running, at most one of each. Going Home stops neither: the class plays on, and
// a queue keeps draining.
import { InputError } from '@scorer/core/inputError';
import { connectGuest } from '../services/guestConnection';
import { connectHost } from '../services/hostConnection';
import { onWake } from '../services/platform';
import { openTablet, saveName } from '../services/savedSessions';
import { memoryLoaded, routeOf, setRoute } from './memory.store';

const running = { host: null, guest: null };
let turn = Promise.resolve();

/** Starting and stopping take turns, so that a double tap never makes two writers of one save. */
function inTurn(work) {
  const outcome = turn.then(work);
  // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, through `outcome`
  turn = outcome.catch(() => {});
  return outcome;
}

function halt(role) {
  running[role]?.stop();
  running[role] = null;
}

async function start(place) {
  const { role, sessionId } = place;
  const name = saveName(place);
  await memoryLoaded;
  const { close, ...opened } = await openTablet(place, routeOf(name)?.code);
  const { tablet } = opened;
  const connect = role === 'host' ? connectHost : connectGuest;
  const link = connect(
    tablet,
    sessionId,
    () => routeOf(name),
    (origin) => setRoute(name, { origin }),
  );
  const stopWaking = onWake(tablet.wake);
  function stop() {
    stopWaking();
    link.stop();
    close();
  }
  return { ...opened, name, link, stop };
}

/** `{name, tablet, key, link, isNewestTab}` if that session is running, and has not been taken over by another tab. */
export function runningAt(place) {
  const current = running[place.role];
  return current?.name === saveName(place) && current.tablet.getView().connection !== 'replaced' ? current : null;
}

/** Runs a session, in place of any other of its role. */
export const run = (place) =>
  inTurn(async () => {
    if (runningAt(place)) return runningAt(place);
    const previous = running[place.role]?.tablet;
    if (previous && previous.getView().connection !== 'replaced' && !(await previous.saved())) {
      throw new InputError('The session that is open has changes that could not be saved. Free some space first.');
    }
    halt(place.role);
    return (running[place.role] = await start(place));
  });

/** Stops a session if it is running, then does `work` on its save. */
export const whileStopped = (place, work) =>
  inTurn(async () => {
    if (running[place.role]?.name === saveName(place)) {
      await running[place.role].tablet.saved();
      halt(place.role);
    }
    return work();
  });
