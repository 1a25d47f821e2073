// The two ways in which a teacher's tablet comes by a record (see storage/records.js).
import { newCode, newKey, sessionIdOf } from '../../ids.js';
import { decide } from '../../session/decide/index.js';
import { inNewEpoch, includesVersion, versionOf } from '../../session/epochs.js';
import { missingResultsOf, offerOf } from '../../session/missingResults.js';
import { applyEvent } from '../../session/reducer.js';
import { MOST_OFFERED_AT_ONCE } from '../../session/schemas.js';
import { TEACHER, emptySession } from '../../session/state.js';

const localStateOf = (code, isClaiming) => ({ code, supersededBy: null, isClaiming, lostRecentChanges: false });

/** A new session and its key. It needs no network. */
export function newHostRecord(name, { clock, randomBytes }) {
  const key = newKey(randomBytes);
  const date = Math.max(0, clock.now());
  const state = emptySession({ id: sessionIdOf(key), name, createdAt: date });
  const tapState = { clock: { time: date, date } };
  return { key, record: { state, localState: localStateOf(newCode(randomBytes), false), tapState } };
}

/** Whether the tablet's own record holds all that the file does, so that the file has nothing to add. */
export const includesFile = ({ state }, file) => includesVersion(state, versionOf(file.state));

/** `state` with every result that only `other` holds listed for the teacher. */
function withResultsOf(other, state, now) {
  const missing = missingResultsOf(other, state);
  let next = state;
  for (let from = 0; from < missing.length; from += MOST_OFFERED_AT_ONCE) {
    const offer = offerOf(missing.slice(from, from + MOST_OFFERED_AT_ONCE), next);
    const { event, refusal } = decide(next, offer, { actor: TEACHER, at: now, now });
    if (refusal) throw new Error(`Results could not be carried over: ${refusal}`);
    if (event) next = applyEvent(next, event);
  }
  return next;
}

/**
 * The record with which a tablet carries on from a save file, in a new epoch. `held` is its own record of the session,
 * or null. Nothing in that is undone: if it is further on than the file it is kept, and if the two have gone separate
 * ways, the results that only one of them holds are listed for the teacher.
 */
export function recordFromFile(file, held, { randomBytes }) {
  const own = held && { state: held.state, code: held.localState.code, clock: held.tapState.clock };
  const keepsOwn =
    held &&
    (includesFile(held, file) || (file.state.session.status === 'setup' && held.state.session.status !== 'setup'));
  const [base, other] = keepsOwn ? [own, file] : [file, own];
  const clock = other && other.clock.time > base.clock.time ? other.clock : base.clock;
  const highestEpoch = Math.max(other?.state.epoch ?? 0, held?.localState.supersededBy ?? 0);
  const renewed = inNewEpoch(base.state, highestEpoch, randomBytes);
  const isAhead = !other || includesVersion(base.state, versionOf(other.state));
  const state = isAhead ? renewed : withResultsOf(other.state, renewed, clock.time);
  return { state, localState: localStateOf(base.code, true), tapState: { clock } };
}
