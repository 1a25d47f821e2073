// The ways in which a teacher's tablet comes by a record (see storage/records.js).
import { newCode, newKey, sessionIdOf } from '../../ids.js';
import { allOptionsOf } from '../../rules/options.js';
import { decide } from '../../session/decide/index.js';
import { inNewEpoch } from '../../session/epochs.js';
import { mergedCopy } from '../../session/merging.js';
import { applyEvent } from '../../session/reducer.js';
import { TEACHER, activePlayers, emptySession, fromSource, rosterEntry } from '../../session/state.js';

const localStateOf = (code, fields) => ({
  ...{ code, supersededBy: null, isClaiming: false, lostRecentChanges: false, origin: null },
  ...fields,
});

/** A new session and its key, filled by any `commands`, which must be acceptable. It needs no network. */
export function newHostRecord(name, { clock, randomBytes }, commands = []) {
  const key = newKey(randomBytes);
  const date = Math.max(0, clock.now());
  const state = commands.reduce(
    (before, command) => applyEvent(before, decide(before, command, { actor: TEACHER, at: date, now: date }).event),
    emptySession({ id: sessionIdOf(key), name, createdAt: date }),
  );
  return { key, record: recordOfCopy({ code: newCode(randomBytes), clock: { time: date, date }, state }) };
}

/** A new session with the hall and the options of `original`, its class too if wanted, and none of its results. */
export function hostRecordLike(original, { name, withClass }, env) {
  const { key, record } = newHostRecord(name, env);
  const state = fromSource({
    ...record.state,
    session: { ...record.state.session, ...allOptionsOf(original.session) },
    plan: original.plan,
    pools: withClass ? original.pools : [],
    roster: withClass ? activePlayers(original).map(rosterEntry) : [],
  });
  return { key, record: { ...record, state } };
}

/** A record as a copy: `{code, clock, state}`, which is what a save file holds beside the key. */
export const copyOf = ({ state, localState, tapState }) => ({ code: localState.code, clock: tapState.clock, state });

export const recordOfCopy = ({ code, clock, state }, fields) => ({
  state,
  localState: localStateOf(code, fields),
  tapState: { clock },
});

/** The record with which a tablet carries on, in a new epoch, from two copies of a session. Neither loses anything. */
export function recordFromCopies(a, b, { randomBytes }, knownEpoch = 0) {
  const renew = (state) => inNewEpoch(state, Math.max(a.state.epoch, b.state.epoch, knownEpoch), randomBytes);
  const { code, clock, state, hadParted } = mergedCopy(a, b, renew);
  const origin = hadParted ? { kind: 'merged', date: clock.date } : null;
  return recordOfCopy({ code, clock, state }, { isClaiming: true, origin });
}

/** The same from a save file. `held` is this tablet's own record of the session, or null. */
export function recordFromFile(file, held, env) {
  if (held) return recordFromCopies(copyOf(held), file, env, held.localState.supersededBy ?? 0);
  const origin = { kind: 'file', date: file.clock.date };
  return recordOfCopy({ ...file, state: inNewEpoch(file.state, 0, env.randomBytes) }, { isClaiming: true, origin });
}
