// The sessions that are running: the host and the guest that were last on screen, and any other for as long as it has
// something to save or to send. Going Home stops none of them, so the class plays on and every queue drains.
import { InputError } from '@scorer/core/inputError';
import { CONNECTION, isReadOnly } from '@scorer/core/sync/connectionStates';
import { reportError } from '../services/errorReports';
import { connectGuest } from '../services/guestConnection';
import { connectHost } from '../services/hostConnection';
import { askBeforeLeaving } from '../services/leaving';
import { onWake } from '../services/platform';
import { isOpenInOtherTab, openTablet, saveName } from '../services/savedSessions';
import { memoryLoaded, routeOf, setRoute } from './memory.store';

/** By save name, each `{name, place, tablet, link, isNewestTab, stop, finished, finish}`. */
const running = new Map();
/** For each role, the save name of the session that was last on screen. Only that host meets guests. */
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

/** A host that has no server, or whose server cannot take its copy, has nothing that it could send. */
function hasSentAll({ role, pending, connection, copyStatus }) {
  if (role === 'guest') return pending === 0;
  return connection === CONNECTION.alone || isReadOnly(connection) || (copyStatus !== null && copyStatus !== 'behind');
}

const isIdle = ({ name, place, tablet }) => inFront[place.role] !== name && hasSentAll(tablet.getView());

function haltIfIdle(session) {
  if (!isIdle(session)) return;
  inTurn(async () => {
    const isSafe = running.get(session.name) === session && (isInOtherTab(session) || (await session.tablet.saved()));
    if (isSafe && isIdle(session)) halt(session.name);
  }).catch((error) => reportError(error, 'stopping a session'));
}

function connect(tablet, { role, sessionId }, name) {
  const getRoute = () => routeOf(name);
  if (role === 'host') return connectHost(tablet, sessionId, { getRoute, isShared: () => inFront.host === name });
  return connectGuest(tablet, sessionId, getRoute, (origin) => setRoute(name, { origin }));
}

async function start(place) {
  const name = saveName(place);
  halt(name);
  await memoryLoaded;
  const { close, tablet, isNewestTab } = await openTablet(place, routeOf(name)?.code);
  const link = connect(tablet, place, name);
  const stopWaking = onWake(tablet.wake);
  const unsubscribe = tablet.subscribe(() => {
    for (const listener of listeners) listener(place, tablet.getView());
    haltIfIdle(session);
  });
  // `finished` resolves when it stops, or is put on the screen.
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const stop = () => [unsubscribe, stopWaking, link.stop, close, finish].forEach((step) => step());
  const session = { name, place, tablet, link, isNewestTab, stop, finished, finish };
  running.set(name, session);
  haltIfIdle(session);
  return session;
}

/** Those that are running, and have not been taken over by another tab. */
export const allRunning = () => [...running.values()].filter((session) => !isInOtherTab(session));

/** That session if it is one of them. Otherwise null. */
export const runningAt = (place) => allRunning().find(({ name }) => name === saveName(place)) ?? null;

/** `listener(place, view)` hears of every change in every running session. */
export const onRunningChange = (listener) => listeners.add(listener);

/** Runs a session for the screen, in place of the last of its role. */
export const run = (place) =>
  inTurn(async () => {
    const name = saveName(place);
    const previous = inFront[place.role] === name ? undefined : running.get(inFront[place.role]);
    inFront[place.role] = name;
    if (place.role === 'host') for (const session of [previous, runningAt(place)]) session?.link.reroute();
    if (previous) haltIfIdle(previous);
    runningAt(place)?.finish();
    return runningAt(place) ?? start(place);
  });

/** Runs a session out of sight until it has sent all that it holds. Resolves to it, or to null if another tab has it. */
export async function runUntilSent(place) {
  if (!runningAt(place) && (await isOpenInOtherTab(saveName(place)))) return null;
  return inTurn(() => runningAt(place) ?? start(place));
}

/** Does `work(tablet)` on a session, which is started out of sight if need be. */
export const whileRunning = (place, work) =>
  inTurn(async () => work((runningAt(place) ?? (await start(place))).tablet));

/** Stops a session if it is running, and throws away whatever it could not save. Then does `work` on its save. */
export const whileDiscarded = (place, work) => inTurn(() => (halt(saveName(place)), work()));

/** The same, but it refuses to stop a session whose changes are not all saved. */
export const whileStopped = (place, work) =>
  inTurn(async () => {
    if (runningAt(place) && !(await runningAt(place).tablet.saved())) {
      throw new InputError('This session has changes that could not be saved. Free some space first.');
    }
    halt(saveName(place));
    return work();
  });

askBeforeLeaving(() => allRunning().some(({ tablet }) => tablet.getView().saveFailure !== null));
