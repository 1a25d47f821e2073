// What a guest and the host say to each other, encrypted from end to end. `true` marks a message that is not JSON.
import * as z from '../../libraries/zod.js';
import { packColumns, packedColumns, unpackColumns } from '../../columns.js';
import { LIMITS } from '../../limits.js';
import * as shapes from '../../session/schemas.js';
import { ADMISSION_STATUSES } from '../connectionStates.js';

const { count, id, listOf, secret, time } = shapes;

export const COMMANDS_PER_MESSAGE = 12;

const nothing = z.object({});
const version = z.object({ epoch: count, revision: count });
const numbers = listOf(count, 8 * LIMITS.courts);

/** `{type, payload}` as checked against COMMANDS or EVENTS, with the other fields of `shape`. */
const typed = (schemas, shape) =>
  z.pipe(
    z.pipe(
      z.object({ type: z.string(), payload: z.unknown(), ...shape }),
      z.transform((entry) => ({ ...entry, payload: shapes.checkedMessage(schemas, entry)?.payload })),
    ),
    z.custom(({ payload }) => payload !== undefined),
  );

const catchUpRequest = {
  // Counts this guest's requests, so that it can ignore the answers to an earlier one.
  round: count,
  // What it holds. Null asks for a snapshot.
  held: z.nullable(version),
  // A download that was cut short.
  resume: z.nullable(z.object({ id, offset: count })),
};

export const FROM_GUEST = {
  mostBytes: 4 * LIMITS.frameBytes,
  schemas: {
    // A tablet with an admission token puts this in its handshake. Any other sends it first, with its key and the code.
    join: z.object({
      key: z.optional(secret),
      code: z.optional(shapes.code),
      // One running app, and how many times it has tried to join.
      instanceId: id,
      attempt: count,
      // The latest time that it knows the session to have reached.
      time,
      ...catchUpRequest,
      taps: numbers,
    }),
    catchUp: z.object(catchUpRequest),
    newerEpoch: z.object({ epoch: count, epochProof: secret }),
    // Answered by one `verdicts`.
    commands: z.object({ commands: listOf(typed(shapes.COMMANDS, { at: time }), COMMANDS_PER_MESSAGE) }),
    // [match's tag, scoreA, scoreB, tap's number] for each match.
    taps: true,
    // [the time of the beat that it answers], or [] to ask for one.
    beat: true,
    pieceReceived: true,
    // Tablets take turns to offer missing results, so that they do not all send the same ones.
    wantsTurn: nothing,
    offer: shapes.COMMANDS.resultsOffered,
  },
};

/** A visitor holds the session's key, and so may also hand in a snapshot of its own copy (see ../visit.js). */
export const FROM_VISITOR = {
  mostBytes: LIMITS.saveFileBytes,
  schemas: { ...FROM_GUEST.schemas, handIn: z.object({ changes: z.unknown() }) },
};

/** `from` is the revision that the guest is taken to hold. The proof comes with each new epoch. */
const changesMessage = { from: z.nullable(count), changes: z.unknown(), epochProof: z.nullable(secret) };

export const TO_GUEST = {
  mostBytes: LIMITS.saveFileBytes,
  schemas: {
    // `resumedFrom` is where the host's timeline stood when its app last stopped.
    admission: z.object({
      status: z.enum(ADMISSION_STATUSES),
      now: time,
      resumedFrom: time,
      admissionToken: z.nullable(secret),
    }),
    // Its pieces follow, and make up a `snapshot` or a `changes`.
    download: z.object({ round: count, id, length: count, offset: count }),
    piece: true,
    // The last of the catching up. Broadcasts follow on from it, under the group's key.
    caughtUp: z.object({
      round: count,
      ...changesMessage,
      groupKey: secret,
      groupCount: count,
      away: count,
      tapNumber: count,
    }),
    // One refusal, or null, for each command. The session had reached `revision` by then.
    verdicts: z.object({ revision: count, refusals: z.array(z.nullable(shapes.refusal)) }),
    // For taps that no broadcast will confirm.
    tapsJudged: z.object({ tapNumber: count }),
    // []: the host is there.
    beat: true,
    handInTaken: nothing,
    yourTurn: nothing,
    offerJudged: z.object({ refusal: z.nullable(shapes.refusal) }),
  },
};

export const DOWNLOADS = {
  mostBytes: LIMITS.saveFileBytes,
  schemas: { snapshot: z.object(changesMessage), changes: z.object(changesMessage) },
};

export const BROADCASTS = {
  mostBytes: LIMITS.saveFileBytes,
  schemas: {
    // `taps` apply after the events, and hold [place in `live`, scoreA, scoreB, tap's number] for each match.
    events: z.object({
      revision: count,
      now: time,
      events: z.array(typed(shapes.EVENTS, { revision: count })),
      taps: numbers,
    }),
    // [how far the revision moves on], then the same four numbers for each match.
    taps: true,
    // [the time, one bit for each live match whose tablet is away, which of `devices` is to answer, from 1, or 0].
    // The numbers of a `taps` may follow.
    beat: true,
  },
};

/** A short stand-in for a match's id, which need only tell one tablet's matches apart. */
export function tagOfMatch(matchId) {
  let tag = 0;
  for (let index = 0; index < matchId.length; index += 1) tag = (tag * 131 + matchId.charCodeAt(index)) % 268_435_399;
  return tag;
}

/** Each four numbers as `{match, scoreA, scoreB, number}`, where `match` is a tag going up and a place coming down. */
export function tapsIn(list) {
  const taps = [];
  for (let from = 0; from + 4 <= list.length; from += 4) {
    const scoreA = Math.min(LIMITS.score, list[from + 1]);
    const scoreB = Math.min(LIMITS.score, list[from + 2]);
    taps.push({ match: list[from], scoreA, scoreB, number: list[from + 3] });
  }
  return taps;
}

/** The ids that an event is likely to hold. Both ends know them, so in a broadcast each shrinks to a few bytes. */
export const idsOf = ({ players, plan, devices, live }) =>
  [...players, ...plan, ...devices, ...live]
    .map((item) => item.id)
    .join('')
    .slice(-24_000);

const LONG_LISTS = ['live', 'history', 'refused'];

/** Changes (see session/changes.js) with their long lists in columns. */
export function packChanges(changes) {
  const { structure } = changes;
  if (!structure) return changes;
  const lists = LONG_LISTS.map((name) => [name, packColumns(structure[name], shapes.LIST_FIELDS[name])]);
  return { ...changes, structure: { ...structure, ...Object.fromEntries(lists) } };
}

/** A list that is not sound comes back as null, which `applyChanges` refuses. */
export function unpackChanges(packed) {
  const structure = packed?.structure;
  if (!structure) return packed;
  const lists = LONG_LISTS.map((name) => {
    const columns = shapes.checked(packedColumns, structure[name]);
    return [name, columns && unpackColumns(columns)];
  });
  return { ...packed, structure: { ...structure, ...Object.fromEntries(lists) } };
}
