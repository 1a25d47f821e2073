// Which session is in front: the one on screen, or last on screen. The teacher's tablet shares one class at a time,
// and tells the tablets of a class that it leaves.
import { isLeft } from '@scorer/core/session/breaks';
import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { reportError } from '../services/errorReports';
import { serverFor } from '../services/hostConnection';
import { askBeforeLeaving } from '../services/leaving';
import { saveName } from '../services/savedSessions';
import { memoryLoaded, routeOf, useMemory } from './memory.store';
import {
  allRunning,
  halt,
  inTurn,
  isInFront,
  linger,
  onRunningChange,
  putInFront,
  runUntilSent,
  runningAt,
  runningOrStarted,
  sessionInFront,
} from './running';

/** Long enough for connected tablets to hear that the class is left. */
const GOODBYE_MS = 1500;
const CLOSING_MS = 200;
/** Through a server, a class that was left goes on telling so to tablets that were asleep or out of reach. */
const LINGER_MS = 15 * 60_000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

/** The class that this tablet is sharing, or null. */
export const sharedSession = () => sessionInFront('host');

/** Resolves once the network is free for another class. A hub inside this tablet has to give up its port. */
async function leave(session, invitation, { isFinal = false } = {}) {
  const { state, online } = session.tablet.getView();
  if (state.devices.length === 0) return;
  const mayLinger = !isFinal && serverFor(routeOf(session.name)) !== null;
  const ms = mayLinger ? LINGER_MS : online.length > 0 ? GOODBYE_MS : 0;
  linger(session, ms);
  if (isInFront(session.place)) putInFront('host', null);
  session.tablet.act('classLeft', { invitation });
  if (!mayLinger) await pause(ms && ms + CLOSING_MS);
}

/** The class that was shared before the page was loaded, at another class's address. */
async function leaveAfterReload(place) {
  const session = await runUntilSent(place);
  if (session && !isInFront(place) && !isLeft(session.tablet.getView().state)) await leave(session, null);
}

async function share(session, previous, bringsTablets) {
  const { sharedPlace } = useMemory.getState();
  const invitation = { sessionId: session.place.sessionId, code: session.tablet.getView().code };
  if (previous && previous !== session) await leave(previous, bringsTablets ? invitation : null);
  if (!previous && sharedPlace && saveName(sharedPlace) !== session.name) {
    leaveAfterReload(sharedPlace).catch((error) => reportError(error, 'leaving a class'));
  }
  useMemory.setState({ sharedPlace: session.place });
  putInFront('host', session.place);
  resumeIfLeft(session.place);
}

/** A class in front is never left, although a copy that it has just taken in may say so. */
function resumeIfLeft(place) {
  const tablet = runningAt(place)?.tablet;
  if (tablet && isInFront(place) && isLeft(tablet.getView().state)) tablet.act('classResumed', {});
}

onRunningChange((place, { role, state, connection }) => {
  if (role === 'host' && isLeft(state) && !isReadOnly(connection)) setTimeout(() => resumeIfLeft(place));
});

/** Runs a session for the screen, in place of the last of its role. Resolves to it. */
export const run = (place, { bringsTablets = false } = {}) =>
  inTurn(async () => {
    await memoryLoaded;
    const previous = place.role === 'host' ? sharedSession() : null;
    // A class is left only once the next has been read.
    if (!previous) putInFront(place.role, place);
    const session = await runningOrStarted(place);
    if (place.role === 'host') await share(session, previous, bringsTablets);
    return session;
  });

/** Shares a class that is under way, unless one has been chosen meanwhile. */
export const shareUnlessChosen = (place) =>
  inTurn(async () => {
    if (sharedSession()) return;
    const session = await runningOrStarted(place);
    if (['live', 'paused'].includes(session.tablet.getView().state.session.status)) await share(session, null, false);
  });

/** Stops a session for good, and throws away whatever it could not save. Then does `work` on its save. */
export const whileDiscarded = (place, work) =>
  inTurn(async () => {
    const session = runningAt(place);
    if (place.role === 'host' && session && isInFront(place)) await leave(session, null, { isFinal: true });
    const { sharedPlace } = useMemory.getState();
    if (sharedPlace && saveName(sharedPlace) === saveName(place)) useMemory.setState({ sharedPlace: null });
    halt(saveName(place));
    return work();
  });

function isMidLesson() {
  const view = sharedSession()?.tablet.getView();
  return view !== undefined && view.state.session.status !== 'closed' && view.online.length > 0;
}

askBeforeLeaving(() => isMidLesson() || allRunning().some(({ tablet }) => tablet.getView().saveFailure !== null));
