// What the teacher's tablet saves: the session, and in `extra` what guests never see.
//   code          the session's code
//   time          the host's clock at the last save
//   supersededBy  the epoch of a newer host, once one is known
//   cursors       for each tablet, `[id, seq, at]`: the number and time of its last judged command
import * as z from 'zod/mini';
import { newCode, newKey, sessionIdOf } from '../../ids.js';
import { decide } from '../../session/decide/index.js';
import { offersOfMissingResults } from '../../session/missingResults.js';
import { applyEvent } from '../../session/reducer.js';
import { count, id, time } from '../../session/schemas.js';
import { createSlot } from '../../session/slot.js';
import { TEACHER, emptySession, seated, timeOf } from '../../session/state.js';
import { code } from '../protocol.js';

const extraSchema = z.object({
  code,
  time,
  supersededBy: z.nullable(count),
  cursors: z.array(z.tuple([id, count, time])),
});

export const hostSlot = (sessionId, env) => createSlot(`host/${sessionId}`, extraSchema, env);

/** A new session and its key. It needs no network. */
export function newHostRecord(name, { clock, randomBytes }) {
  const key = newKey(randomBytes);
  const state = emptySession({ id: sessionIdOf(key), name, createdAt: clock.now() });
  const extra = { code: newCode(randomBytes), time: clock.now(), supersededBy: null, cursors: [] };
  return { key, record: { state, extra } };
}

/** Above every epoch that is known, and by using the time, almost surely above those that are not. */
export const epochAfter = (known, clock) => Math.max(...known.map((epoch) => epoch + 1), clock.now());

/** Whether opening `file` would replace a copy that has moved on since. */
export const isNewerThanFile = ({ state }, file) =>
  state.epoch === file.state.epoch ? state.revision > file.state.revision : state.epoch > file.state.epoch;

/** A save file as a newer epoch. Results that only the `replaced` copy holds are listed for the teacher. */
export function recordFromFile(file, replaced, { clock }) {
  const known = [file.state.epoch, replaced?.state.epoch ?? 0, replaced?.extra.supersededBy ?? 0];
  const last = file.state.history.at(-1);
  const now = Math.max(clock.now(), last ? timeOf(last) : 0);
  let state = seated({ ...file.state, epoch: epochAfter(known, clock) });
  for (const offer of replaced ? offersOfMissingResults(replaced.state, state) : []) {
    const { event } = decide(state, offer, { actor: TEACHER, at: now });
    if (event) state = applyEvent(state, event);
  }
  return { state, extra: { code: file.code, time: now, supersededBy: null, cursors: [] } };
}
