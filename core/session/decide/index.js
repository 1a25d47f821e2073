import { TEACHER } from '../state.js';
import { matchAbandoned, matchHandedOver, matchMoved, matchStarted, scoreChanged } from './liveMatches.js';
import { matchDeleted, matchEdited, matchSubmitted, refusalDecided, resultOffered } from './results.js';
import { courtsChanged, deviceChanged, rosterChanged, settingsChanged, statusChanged } from './setup.js';

const ANY_TABLET = { matchStarted, scoreChanged, matchMoved, matchAbandoned, matchSubmitted, resultOffered };

const TEACHER_ONLY = {
  matchHandedOver,
  matchEdited,
  matchDeleted,
  refusalDecided,
  settingsChanged,
  statusChanged,
  rosterChanged,
  courtsChanged,
  deviceChanged,
};

/** Whether a command carries a finished result, which must never be dropped without a trace. */
export const carriesResult = ({ type }) => type === 'matchSubmitted' || type === 'resultOffered';

/**
 * Judges a well-formed command and returns a verdict (see verdicts.js). It changes nothing.
 * `context` is `{actor, at, receivedAt}`: the asking tablet, when it happened on the host's clock, and, for a command
 * that waited in a queue, when it arrived.
 */
export function decide(state, { type, payload }, context) {
  const judge = ANY_TABLET[type] ?? (context.actor === TEACHER ? TEACHER_ONLY[type] : null);
  return judge ? judge(state, payload, context) : { refusal: 'teacherOnly' };
}
