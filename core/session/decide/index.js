import { TEACHER, deviceOf } from '../state.js';
import { matchDeleted, matchEdited, matchRestored, refusalsDecided } from './corrections.js';
import { lessonStarted, registerChanged } from './lessons.js';
import { matchAbandoned, matchHandedOver, matchMoved, matchStarted, scoreChanged } from './liveMatches.js';
import { matchSubmitted, resultsOffered } from './results.js';
import {
  classLeft,
  classResumed,
  courtsChanged,
  dateNoted,
  deviceAdmitted,
  deviceChanged,
  rosterChanged,
  settingsChanged,
  statusChanged,
} from './setup.js';

/** Even a removed tablet hands in its results, which must never be dropped without a trace. */
const ANY_TABLET = { matchSubmitted, resultsOffered };

const ADMITTED_TABLETS = { matchStarted, scoreChanged, matchMoved, matchAbandoned };

const TEACHER_ONLY = {
  matchHandedOver,
  matchEdited,
  matchDeleted,
  matchRestored,
  refusalsDecided,
  classLeft,
  classResumed,
  settingsChanged,
  lessonStarted,
  registerChanged,
  statusChanged,
  rosterChanged,
  courtsChanged,
  deviceAdmitted,
  deviceChanged,
  dateNoted,
};

/**
 * Judges a well-formed command and returns a verdict (see verdicts.js). It changes nothing.
 * `context` is `{actor, at, now, receivedAt}`: the asking tablet, when it happened, the present time, and, for a
 * command that had to wait, when it arrived.
 */
export function decide(state, { type, payload }, context) {
  const { actor } = context;
  if (type in TEACHER_ONLY && actor !== TEACHER) return { refusal: 'teacherOnly' };
  if (type in ADMITTED_TABLETS && deviceOf(state, actor)?.removed) return { refusal: 'tabletGone' };
  return (ANY_TABLET[type] ?? ADMITTED_TABLETS[type] ?? TEACHER_ONLY[type])(state, payload, context);
}
