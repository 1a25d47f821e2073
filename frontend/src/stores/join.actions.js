import { CODE_PATTERN, normalizeCode } from '@scorer/core/ids';
import { checked, id } from '@scorer/core/session/schemas';
import { findSession } from '../services/hubApi';
import { saveName } from '../services/savedSessions';
import { memoryLoaded, setRoute } from './memory.store';
import { done, refused } from './outcome';
import { runningAt, whileStopped } from './running';

const NOT_FOUND = refused('Session not found', 'notFound');

/** Notes how to reach a session, whose place is the value. Without a code, the teacher is asked to let this tablet in. */
export async function prepareToJoin({ origin, id: sessionId }, code) {
  const place = { role: 'guest', sessionId };
  await memoryLoaded;
  setRoute(saveName(place), { origin, code });
  // A guest that was never admitted starts afresh, to present the code. One that was keeps running, on the new hub.
  if (runningAt(place)?.tablet.getView().state) runningAt(place).link.reroute();
  else await whileStopped(place, () => {});
  return done(place);
}

/** The value is the session's place. */
export async function joinByCode(origin, typed) {
  const code = normalizeCode(typed);
  if (!CODE_PATTERN.test(code)) return NOT_FOUND;
  const answer = await findSession(origin, code);
  if (answer.error) return refused(answer.error.message, answer.error.code);
  return checked(id, answer.id) ? prepareToJoin({ origin, id: answer.id }, code) : NOT_FOUND;
}
