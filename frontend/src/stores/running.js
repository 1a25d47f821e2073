// The sessions that are running: the host and the guest that were last on screen, and any other for as long as it has
// something to save or to send. Going Home stops none of them, so the class plays on and every queue drains.
import { InputError } from '@scorer/core/inputError';
import { CONNECTION, isReadOnly } from '@scorer/core/sync/connectionStates';
import { reportError } from '../services/errorReports';
import { connectGuest } from '../services/guestConnection';
import { connectHost } from '../services/hostConnection';
import { onWake } from '../services/platform';
import { isOpenInOtherTab, openTablet, saveName } from '../services/savedSessions';
import { memoryLoaded, routeOf, setRoute } from './memory.store';

/** By save name, each `{name, place, tablet, link, isNewestTab, stop, finished, finish}`. */
const running = new Map();
/** For each role, the save name of the session that was last on screen. sharing.js chooses it. */
const inFront = { host: null, guest: null };
/** By save name, the timer of each host that lingers. Only these and the one in front meet guests. */
const lingering = new Map();
const listeners = new Set();
let turn = Promise.resolve();

/** Starting and stopping take turns, so that a double tap never makes two writers of one save. */
export function inTurn(work) {
  const outcome = turn.then(work);
  // eslint-disable-next-line no-restricted-syntax -- the caller gets the failure, through `outcome`
  turn = outcome.catch(() => {});
  return outcome;
}

const isInOtherTab = ({ tablet }) => tablet.getView().connection === CONNECTION.otherTab;

export function halt(name) {
  clearTimeout(lingering.get(name));
  lingering.delete(name);
  running.get(name)?.stop();
  running.delete(name);
}

/** A host that has no server, or whose server cannot take its copy, has nothing that it could send. */
function hasSentAll({ role, pending, connection, copyStatus }) {
  if (role === 'guest') return pending === 0;
  return connection === CONNECTION.alone || isReadOnly(connection) || (copyStatus !== null && copyStatus !== 'behind');
}

const isIdle = ({ name, place, tablet }) =>
  inFront[place.role] !== name && !lingering.has(name) && hasSentAll(tablet.getView());

function haltIfIdle(session) {
  if (!isIdle(session)) return;
  inTurn(async () => {
    const isSafe = running.get(session.name) === session && (isInOtherTab(session) || (await session.tablet.saved()));
    if (isSafe && isIdle(session)) halt(session.name);
  }).catch((error) => reportError(error, 'stopping a session'));
}

function connect(tablet, { role, sessionId }, name) {
  const getRoute = () => routeOf(name);
  const isShared = () => inFront.host === name || lingering.has(name);
  if (role === 'host') return connectHost(tablet, sessionId, { getRoute, isShared });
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

/** `listener(place, view)` hears of every change in every running session. Returns a function that stops it. */
export function onRunningChange(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const isInFront = (place) => inFront[place.role] === saveName(place);

export const sessionInFront = (role) => allRunning().find(({ name }) => name === inFront[role]) ?? null;

// The next three are for use in a turn.

export const runningOrStarted = async (place) => runningAt(place) ?? start(place);

/** `place` may be null, or that of a session that is about to start. */
export function putInFront(role, place) {
  const previous = running.get(inFront[role]);
  inFront[role] = place && saveName(place);
  const session = running.get(inFront[role]);
  if (role === 'host') for (const each of [previous, session]) each?.link.reroute();
  if (previous) haltIfIdle(previous);
  session?.finish();
}

/** Has a host go on meeting its guests for a while, although it is not in front. */
export function linger(session, ms) {
  clearTimeout(lingering.get(session.name));
  const end = () => {
    lingering.delete(session.name);
    session.link.reroute();
    haltIfIdle(session);
  };
  lingering.set(session.name, setTimeout(end, ms));
  session.link.reroute();
}

/** Runs a session out of sight until it has sent all that it holds. Resolves to it, or to null if another tab has it. */
export async function runUntilSent(place) {
  if (!runningAt(place) && (await isOpenInOtherTab(saveName(place)))) return null;
  return inTurn(() => runningOrStarted(place));
}

/** Does `work(tablet)` on a session, which is started out of sight if need be. */
export const whileRunning = (place, work) => inTurn(async () => work((await runningOrStarted(place)).tablet));

/** Stops a session if it is running, then does `work` on its save. It refuses if any change could not be saved. */
export const whileStopped = (place, work) =>
  inTurn(async () => {
    if (runningAt(place) && !(await runningAt(place).tablet.saved())) {
      throw new InputError('This session has changes that could not be saved. Free some space first.');
    }
    halt(saveName(place));
    return work();
  });
