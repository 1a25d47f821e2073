// Brings together two copies of one session that each came from a teacher's tablet, so that nothing done in either is
// undone. Each copy is `{code, clock, state}`.
import { decide } from './decide/index.js';
import { includesVersion, lastSharedRevision, versionOf } from './epochs.js';
import { MERGE_STEPS } from './mergeSteps.js';
import { applyEvent } from './reducer.js';
import { TEACHER, withOccupancy } from './state.js';

const TEACHERS_PARTS = ['session', 'pools', 'roster', 'absent', 'plan', 'decided'];

/** Whether anything has happened in `state` since it parted from `other`, apart from what guests would bring back. */
export function hasOwnChanges(state, other) {
  const shared = lastSharedRevision(state, other);
  const entries = [...state.history, ...state.live.filter(({ deviceId }) => deviceId === TEACHER)];
  return (
    TEACHERS_PARTS.some((part) => state.changedAt[part] > shared) || entries.some(({ revision }) => revision > shared)
  );
}

/** Starting an epoch takes a revision, and is no progress. */
const progressOf = ({ revision, ancestors }) => revision - ancestors.length;

/** Whether to carry on from `a`, and bring over from `b`. */
function isFurtherOn(a, b) {
  if (includesVersion(a, versionOf(b)) || includesVersion(b, versionOf(a))) return includesVersion(a, versionOf(b));
  const [aHasChanged, bHasChanged] = [hasOwnChanges(a, b), hasOwnChanges(b, a)];
  if (aHasChanged !== bHasChanged) return aHasChanged;
  if (!aHasChanged) return progressOf(a) > progressOf(b);
  const [aHasStarted, bHasStarted] = [a, b].map(({ session }) => session.status !== 'setup');
  return aHasStarted === bHasStarted ? a.epoch >= b.epoch : aHasStarted;
}

/** Judges as the teacher would be, except that being on a court does not stop a pupil's details from changing. */
function eventOf(state, { at, ...command }, now) {
  const judged = command.type === 'rosterChanged' ? withOccupancy({ ...state, live: [] }) : state;
  return decide(judged, command, { actor: TEACHER, at: at ?? now, now }).event;
}

/**
 * Brings over to the state `base` all that was done only in the state `other`, and returns `{state, events}`. Where both
 * changed the same thing, `base` stands. `renewed` is `base` in a new epoch, if it is to have one.
 */
export function broughtOver({ base, other, now, renewed = base }) {
  const shared = lastSharedRevision(base, other);
  const events = [];
  let state = renewed;
  for (const commandsOf of MERGE_STEPS) {
    for (const command of commandsOf({ other, base, shared, state })) {
      const event = eventOf(state, command, now);
      if (!event) continue;
      state = applyEvent(state, event);
      events.push({ ...event, revision: state.revision });
    }
  }
  return { state, events };
}

/**
 * The copy that is further on, with all that was done only in the other. `renew(state)` starts its new epoch.
 * `hadParted` says whether both had changes.
 */
export function mergedCopy(a, b, renew) {
  const [base, other] = isFurtherOn(a.state, b.state) ? [a, b] : [b, a];
  const clock = other.clock.time > base.clock.time ? other.clock : base.clock;
  const { state } = broughtOver({ base: base.state, other: other.state, now: clock.time, renewed: renew(base.state) });
  return { code: base.code, clock, state, hadParted: hasOwnChanges(other.state, base.state) };
}
