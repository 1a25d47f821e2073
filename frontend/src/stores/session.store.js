import { dateOf } from '@scorer/core/session/calendar';
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { differsOnlyInScores } from '@scorer/core/session/state';
import { useRef } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hideNames } from '../services/crashScrubbing';
import { env } from '../services/environment';
import { saveName } from '../services/savedSessions';
import { STORAGE_FAILED, attempt } from './attempt';
import { done, outcomeOf } from './outcome';
import { run } from './sharing';

const NOTHING_SHOWN = { name: null, session: null, view: null, viewBetweenTaps: null, problem: null };

/**
 * The session on screen. `view` is its tablet's (see core/sync/tablet.js), the offline queue's state included.
 * `viewBetweenTaps` is the last one that brought more than taps.
 */
export const useSessionStore = create(() => NOTHING_SHOWN);

const TAKE_BACK_MS = 10_000;
let takenBackAt = -Infinity;
let unsubscribe = null;

/** Whether the store's state is about the session at this place, open yet or not. */
export const isAbout = ({ name }, place) => name === saveName(place);

/** Takes the session off the screen. It keeps running. */
export function hideSession() {
  unsubscribe?.();
  useSessionStore.setState(NOTHING_SHOWN);
}

/** Drawing a guest's tap on the teacher's board must not hold up its broadcast to everybody else. */
function canWait({ role, state, deviceId }) {
  const shown = useSessionStore.getState().view?.state;
  return (
    role === 'host' &&
    shown &&
    differsOnlyInScores(shown, state) &&
    state.live.every((match) => match.deviceId !== deviceId)
  );
}

/**
 * An older tab's last greeting can reach the relay after the newest tab's, which would leave both stopped. So the
 * newest starts again, though not so often that two copies of one browser profile could fight for good.
 */
function mayTakeBack({ isNewestTab }) {
  if (!isNewestTab() || env.clock.uptime() - takenBackAt < TAKE_BACK_MS) return false;
  takenBackAt = env.clock.uptime();
  return true;
}

/** Puts a session on the screen. If it cannot be opened, the store's `problem` says why. */
export async function showSession(place) {
  const name = saveName(place);
  hideSession();
  useSessionStore.setState({ name });
  const { value: session, message: problem } = await attempt('open a session', STORAGE_FAILED, async () =>
    done(await run(place)),
  );
  if (useSessionStore.getState().name !== name) return;
  if (problem) return useSessionStore.setState({ problem });

  function mirror() {
    if (useSessionStore.getState().name !== name) return;
    const view = session.tablet.getView();
    if (view.connection === CONNECTION.otherTab && mayTakeBack(session)) return void showSession(place);
    if (view.state) hideNames(view.state.players);
    const { viewBetweenTaps: earlier } = useSessionStore.getState();
    const isOnlyTaps = earlier?.state && view.state && differsOnlyInTaps(earlier, view);
    useSessionStore.setState({ session, view, viewBetweenTaps: isOnlyTaps ? earlier : view });
  }
  unsubscribe?.();
  unsubscribe = session.tablet.subscribe(() => (canWait(session.tablet.getView()) ? setTimeout(mirror) : mirror()));
  mirror();
}

/** Part of the view. A component redraws only when that part changes, compared one level deep. */
export const useView = (select) => useSessionStore(useShallow((store) => select(store.view)));

export const useSessionPart = (select) => useView((view) => select(view.state));

const CHANGED_BY_TAPS = ['state', 'confirmed', 'pending', 'copyStatus'];

const differsOnlyInTaps = (a, b) =>
  differsOnlyInScores(a.state, b.state) &&
  a.state.players === b.state.players &&
  Object.keys(b).every((key) => a[key] === b[key] || CHANGED_BY_TAPS.includes(key));

/** As `useView`, for a part that no tap changes. It is not even worked out again for one. */
export function useViewBetweenTaps(select) {
  const kept = useRef({});
  const selectSame = useShallow(select);
  return useSessionStore(({ viewBetweenTaps: view }) => {
    const isKept = kept.current.view === view && kept.current.select === select;
    if (!isKept) kept.current = { view, select, part: selectSame(view) };
    return kept.current.part;
  });
}

/**
 * The whole state, for a component that shows no live score. It does not redraw on a tap, so the scores in
 * `state.live` may be behind.
 */
export function useStateBetweenTaps() {
  useViewBetweenTaps(({ state: { live, revision, ...unchangedByTaps } }) => unchangedByTaps);
  return currentState();
}

export const useIsTeacher = () => useView((view) => view.role === 'host');

// These three are for other stores. Screens call a named action.
export const currentSession = () => useSessionStore.getState().session;
export const currentTablet = () => currentSession().tablet;
export const act = (type, payload) => outcomeOf(currentTablet().act(type, payload));

export const currentView = () => currentTablet().getView();
export const currentState = () => currentView().state;

/** How long ago a time on the session's timeline was. */
export const timeSince = (time) => dateOf(currentState(), currentTablet().now()) - dateOf(currentState(), time);

export function forgetOrigin() {
  currentTablet().forgetOrigin();
  return done();
}

export function forgetLostChanges() {
  currentTablet().forgetLostChanges();
  return done();
}
