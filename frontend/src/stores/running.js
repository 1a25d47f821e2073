// The sessions that are running: at most one host, the guest that was last on screen, and any other guest for as long
// as it has something to send. Going Home stops none of them, so the class plays on and every queue drains.
import { InputError } from '@scorer/core/inputError';
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { reportError } from '../services/errorReports';
import { connectGuest } from '../services/guestConnection';
import { connectHost } from '../services/hostConnection';
import { onWake } from '../services/platform';
import { isOpenInOtherTab, openTablet, saveName } from '../services/savedSessions';
import { memoryLoaded, routeOf, setRoute } from './memory.store';

/** By save name, each `{name, place, tablet, link, isNewestTab, stop}`. */
const running = new Map();
/** For each role, the save name of the session that was last on screen. */
const inFront = { host: null, guest: null };
const listeners = new Set();
let turn = Promise.resolve();

/** Starting and stopping take turns, so that a double tap never makes two writers of one save. */
function inTurn(work) {
  const outcome = turn.then(work);
  // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, through `outcome`
  turn = outcome.catch(() => {});
  return outcome;
}

const isInOtherTab = ({ tablet }) => tablet.getView().connection === CONNECTION.otherTab;

function halt(name) {
  running.get(name)?.stop();
  running.delete(name);
}

const isIdle = ({ name, place, tablet }) =>
  place.role === 'guest' && inFront.guest !== name && tablet.getView().pending === 0;

function haltIfIdle(session) {
  if (!isIdle(session)) return;
  inTurn(async () => {
    const isSafe = running.get(session.name) === session && (await session.tablet.saved());
    if (isSafe && isIdle(session)) halt(session.name);
  }).catch((error) => reportError(error, 'stopping a session'));
}

async function start(place) {
  const name = saveName(place);
  halt(name);
  await memoryLoaded;
  const { close, tablet, isNewestTab } = await openTablet(place, routeOf(name)?.code);
  const connect = place.role === 'host' ? connectHost : connectGuest;
  const setOrigin = (origin) => setRoute(name, { origin });
  const link = connect(tablet, place.sessionId, () => routeOf(name), setOrigin);
  const stopWaking = onWake(tablet.wake);
  const unsubscribe = tablet.subscribe(() => {
    for (const listener of listeners) listener(place, tablet.getView());
    haltIfIdle(session);
  });
  const stop = () => [unsubscribe, stopWaking, link.stop, close].forEach((step) => step());
  const session = { name, place, tablet, link, isNewestTab, stop };
  running.set(name, session);
  return session;
}

/** That session if it is running, and has not been taken over by another tab. Otherwise null. */
export function runningAt(place) {
  const session = running.get(saveName(place));
  return session && !isInOtherTab(session) ? session : null;
}

/** `listener(place, view)` hears of every change in every running session. */
export const onRunningChange = (listener) => listeners.add(listener);

/** Runs a session for the screen, in place of the last of its role. */
export const run = (place) =>
  inTurn(async () => {
    const name = saveName(place);
    const previous = inFront[place.role] === name ? undefined : running.get(inFront[place.role]);
    if (previous && place.role === 'host') {
      if (!isInOtherTab(previous) && !(await previous.tablet.saved())) {
        throw new InputError('The session that is open has changes that could not be saved. Free some space first.');
      }
      halt(previous.name);
    }
    inFront[place.role] = name;
    if (previous) haltIfIdle(previous);
    return runningAt(place) ?? start(place);
  });

/** Runs a guest until it has sent all that it holds, unless another tab is seeing to that. */
export async function runUntilSent(place) {
  if (runningAt(place) || (await isOpenInOtherTab(saveName(place)))) return;
  await inTurn(async () => runningAt(place) ?? haltIfIdle(await start(place)));
}

/** Stops a session if it is running, then does `work` on its save. */
export const whileStopped = (place, work) =>
  inTurn(async () => {
    await running.get(saveName(place))?.tablet.saved();
    halt(saveName(place));
    return work();
  });
