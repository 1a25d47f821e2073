import { saveName } from '../services/savedSessions';
import { teacherOnly } from './lock.store';
import { memoryLoaded, setRoute } from './memory.store';
import { done } from './outcome';
import { runningAt, whileStopped } from './running';

/** Notes how to reach a session, whose place is the value. Without a code, the teacher is asked to let this tablet in. */
export const prepareToJoin = teacherOnly(async ({ origin, id: sessionId }, code, { isInvited = false } = {}) => {
  const place = { role: 'guest', sessionId };
  await memoryLoaded;
  setRoute(saveName(place), { origin, code, isInvited });
  // A guest that was never admitted starts afresh, to present the code. One that was keeps running, on the new hub.
  if (runningAt(place)?.tablet.getView().state) runningAt(place).link.reroute();
  else await whileStopped(place, () => {});
  return done(place);
});
