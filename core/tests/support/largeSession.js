import { newId, newShortId } from '../../ids.js';
import { DEFAULT_OPTIONS, pointValuesOf } from '../../rules/options.js';
import { TEACHER, fromSource } from '../../session/state.js';
import { newHostRecord } from '../../sync/host/newRecords.js';
import { courtPlan } from './classroom.js';
import { createRandom } from './random.js';

const MATCH_MS = 240_000;

/** `{key, record}` of a live session on 14 courts with that many players and results, the last a minute ago. */
export function largeSession({ players, results, seed = 1, now = Date.now() }) {
  const random = createRandom(seed);
  const id = () => newId(random.bytes);
  const startedAt = now - 60_000 - MATCH_MS - results * 20_000;
  const { key, record } = newHostRecord(`Class ${seed}`, {
    clock: { now: () => startedAt },
    randomBytes: random.bytes,
  });
  const plan = courtPlan(14).map((court) => ({ ...court, id: id() }));
  const roster = Array.from({ length: players }, (_, index) => {
    return { id: id(), lastName: `Lastname${index}`, firstName: `First${index}`, poolId: null, removed: false };
  });
  const options = pointValuesOf(DEFAULT_OPTIONS);

  function resultAt(_, index) {
    const [court, first] = [random.pick(plan), random.between(0, players - 1)];
    const second = (first + random.between(1, players - 1)) % players;
    const began = startedAt + index * 20_000;
    return {
      ...{ id: id(), submissionId: newShortId(random.bytes), status: 'submitted', deviceId: TEACHER, options },
      ...{ lesson: 1, reopenCount: 0, isEdited: false, revision: index + 1 },
      ...{ courtId: court.id, courtNumber: court.number, playerAId: roster[first].id, playerBId: roster[second].id },
      ...{ challengerId: null, bonusA: null, bonusB: null, contractA: null, contractB: null },
      ...{ scoreA: 21, scoreB: random.between(0, 19), startedAt: began, endedAt: began + MATCH_MS, receivedAt: null },
    };
  }

  const session = { ...record.state.session, status: 'live' };
  const history = Array.from({ length: results }, resultAt);
  const revisions = { revision: results + 1, structureRevision: results + 1 };
  const state = fromSource({ ...record.state, ...revisions, session, pointValues: [options], plan, roster, history });
  return { key, record: { ...record, state, tapState: { clock: { time: now, date: now } } } };
}

/** What a save file of that session holds. */
export const savedOf = ({ key, record: { state, localState, tapState } }) => ({
  key,
  code: localState.code,
  clock: tapState.clock,
  state,
});
