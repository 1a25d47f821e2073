import { decide } from '../../session/decide/index.js';
import { inNewEpoch } from '../../session/epochs.js';
import { broughtOver } from '../../session/merging.js';
import { applyEvent } from '../../session/reducer.js';
import { TEACHER } from '../../session/state.js';
import { createAutosave } from '../../storage/autosave.js';
import { createHostTimeline } from '../timeline.js';
import { recordFromCopies } from './newRecords.js';

/** A command that took longer than this to arrive has waited. */
const USUAL_TRANSIT_MS = 1000;

/**
 * Owns the host's record: judges commands, numbers their events and saves. It knows nothing of sockets.
 * `onEvents(events, state)` is called as soon as their save has begun. Each event is `{type, payload, revision}`,
 * with the `tapNumber` of its command if that had one.
 */
export function createAuthority({ record, sessionStorage, onEvents, onChange }, env) {
  const timeline = createHostTimeline(record.tapState.clock, env.clock);
  let { state, localState } = record;
  const write = () => sessionStorage.write({ state, localState, tapState: { clock: timeline.reading() } });
  const autosave = createAutosave({ write, onHealth: onChange }, env);

  /** A guest's own stamp is believed between its previous result and now. */
  function contextOf({ at }, actor) {
    if (at !== undefined) timeline.keepUpWith(at);
    const now = timeline.now();
    if (at === undefined) return { actor, now, at: now };
    const earliest = state.history.findLast((entry) => entry.deviceId === actor)?.endedAt ?? 0;
    const believed = Math.min(now, Math.max(earliest, at));
    return { actor, now, at: believed, receivedAt: now - believed > USUAL_TRANSIT_MS ? now : null };
  }

  /** Returns a verdict for each command, `{type, payload, at, tapNumber}`. One with no `at` is happening now. */
  function judge(commands, actor) {
    const events = [];
    const verdicts = commands.map((command) => {
      const verdict = decide(state, command, contextOf(command, actor));
      if (!verdict.event) return verdict;
      state = applyEvent(state, verdict.event);
      events.push({ ...verdict.event, revision: state.revision, tapNumber: command.tapNumber });
      return verdict;
    });
    if (events.length > 0) commit(events);
    return verdicts;
  }

  function commit(events) {
    autosave.changed();
    onEvents(events, state);
    onChange();
  }

  function changeLocalState(fields) {
    localState = { ...localState, ...fields };
    autosave.changed();
    onChange();
  }

  return {
    ...{ timeline, autosave, judge },
    state: () => state,
    localState: () => localState,
    /** Adds to the calendar if the wall clock has moved against the timeline. */
    noteDate: () => judge([{ type: 'dateNoted', payload: { at: timeline.now(), date: env.clock.now() } }], TEACHER),
    setCode: (code) => changeLocalState({ code }),
    stepDown: (supersededBy) => changeLocalState({ supersededBy, isClaiming: false, hasHandedIn: false }),
    noteHandedIn: () => changeLocalState({ hasHandedIn: true }),
    endClaim: () => changeLocalState({ isClaiming: false }),
    forgetOrigin: () => changeLocalState({ origin: null }),
    forgetLostChanges: () => changeLocalState({ lostRecentChanges: false }),
    /** Takes in another copy of the session, in a new epoch. No guest may stay connected across this. */
    mergeWith(copy) {
      // The higher epoch stands where both have changed one thing, and this tablet is the one in the teacher's hands.
      const own = state.epoch < copy.state.epoch ? inNewEpoch(state, copy.state.epoch, env.randomBytes) : state;
      const merged = recordFromCopies({ code: localState.code, clock: timeline.reading(), state: own }, copy, env);
      timeline.keepUpWith(copy.clock.time);
      state = merged.state;
      localState = { ...merged.localState, lostRecentChanges: localState.lostRecentChanges };
      commit([]);
    },
    /** Takes in what was done only in the state of a host that this one has superseded. Returns the events. */
    takeOverFrom(other) {
      const brought = broughtOver({ base: state, other, now: timeline.now() });
      if (brought.events.length === 0) return [];
      state = brought.state;
      localState = { ...localState, origin: { kind: 'merged', date: env.clock.now() } };
      commit(brought.events);
      return brought.events;
    },
    /** Starts an epoch above `epoch`. No guest may stay connected across this. */
    startEpochAbove(epoch, { isClaiming }) {
      state = inNewEpoch(state, epoch, env.randomBytes);
      localState = { ...localState, supersededBy: null, isClaiming };
      commit([]);
    },
  };
}
