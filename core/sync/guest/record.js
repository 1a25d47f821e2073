// What a guest saves: the session as the host last confirmed it, and in `extra`:
//   queue        its commands that have no verdict yet, oldest first
//   seq          the last number that it gave a command
//   stranded     its unfinished matches that the host rolled back, with their scores
//   offset       the host's clock minus its own
//   pass, seal   the host's proofs of its admission and of the epoch
import * as z from 'zod/mini';
import { COMMANDS, checkedMessage, count, strandedMatch, time } from '../../session/schemas.js';
import { createSlot } from '../../session/slot.js';
import { key } from '../protocol.js';

const queued = z
  .object({ type: z.string(), payload: z.unknown(), at: time, seq: z.nullable(count) })
  .check(z.refine((entry) => checkedMessage(COMMANDS, entry) !== null));

const extraSchema = z.object({
  queue: z.array(queued),
  seq: count,
  stranded: z.array(strandedMatch),
  offset: z.int(),
  pass: key,
  seal: key,
});

export const guestSlot = (sessionId, env) => createSlot(`guest/${sessionId}`, extraSchema, env);

export const NO_RECORD = Object.freeze({
  state: null,
  extra: { queue: [], seq: 0, stranded: [], offset: 0, pass: null, seal: null },
});
