// The shape of everything that arrives from outside: a socket, a saved session or a form.
// Every time here is on the session's own timeline (see calendar.js), except a calendar's `date`.
import * as z from '../libraries/zod.js';
import { CODE_PATTERN, KEY_PATTERN } from '../ids.js';
import { LIMITS } from '../limits.js';
import { BONUSES, FORMATS, MODES, OPTION_RANGES, inRange } from '../rules/options.js';
import { REFUSALS } from './refusals.js';

const LATEST_TIME = 8e15; // Beyond this a Date is invalid.

const whole = (min, max) => z.int().check(z.gte(min), z.lte(max));
const text = (min) => z.string().check(z.minLength(min), z.maxLength(LIMITS.nameLength));
const option = (name) => z.number().check(z.refine((value) => inRange(value, OPTION_RANGES[name])));

export const listOf = (item, most) => z.array(item).check(z.maxLength(most));
export const id = z.string().check(z.regex(/^[A-Za-z0-9-]{1,36}$/));
export const count = whole(0, Number.MAX_SAFE_INTEGER);
export const time = whole(0, LATEST_TIME);
export const score = whole(0, LIMITS.score);
export const title = text(1);
export const refusal = z.enum(Object.keys(REFUSALS));
export const secret = z.string().check(z.regex(KEY_PATTERN));
export const code = z.string().check(z.regex(CODE_PATTERN));

const status = z.enum(['setup', 'live', 'paused', 'closed']);
const courtNumber = whole(1, LIMITS.courts);
const bonus = z.nullable(z.enum(BONUSES));
const contract = z.nullable(whole(1, LIMITS.score));

const lesson = whole(1, LIMITS.lessons);

const pointValues = z.object({
  mode: z.enum(MODES),
  format: z.enum(FORMATS),
  winningScore: option('winningScore'),
  basePoints: option('basePoints'),
  gapFactor: option('gapFactor'),
  bonusValue: option('bonusValue'),
});
const settings = z.extend(pointValues, {
  name: title,
  matchCap: z.nullable(option('matchCap')),
});
const pool = z.object({ id, name: title });
const player = z.object({ id, lastName: text(1), firstName: text(0), poolId: z.nullable(id), removed: z.boolean() });
const court = z.object({ id, number: courtNumber, x: z.int(), y: z.int(), rotation: z.literal([0, 90]) });
const device = z.object({ id, name: title, removed: z.boolean() });
const dateReading = z.object({ at: time, date: time });

/** A match as its tablet describes it. */
const matchCard = z.object({
  id,
  courtId: id,
  playerAId: id,
  playerBId: id,
  scoreA: score,
  scoreB: score,
  bonusA: bonus,
  bonusB: bonus,
  contractA: contract,
  contractB: contract,
  options: pointValues,
  lesson,
  reopenCount: count,
});
const match = z.extend(matchCard, { challengerId: z.nullable(id), deviceId: id, startedAt: time });
export const liveMatch = z.extend(match, { status: z.literal('inProgress') });

/** A result that was typed in, and not scored point by point, has no court. */
const anyCourt = { courtId: z.nullable(id) };

/** A finished match. Sync, storage and save files all take its fields from this one list. */
export const result = z.extend(match, {
  ...anyCourt,
  status: z.enum(['submitted', 'deleted']),
  isEdited: z.boolean(),
  submissionId: id,
  courtNumber: z.nullable(courtNumber),
  endedAt: time,
  receivedAt: z.nullable(time), // When it reached the host, if it had to wait.
});

export const playerPair = listOf(player, 2);
export const matchScore = z.object({ matchId: id, scoreA: score, scoreB: score });
const refusedResult = z.extend(result, { reason: refusal, unknownPlayers: playerPair });
/** `reason` is why the earlier host had not counted it, if it had not. */
export const offeredResult = z.extend(result, { reason: z.nullable(refusal) });
const roster = z.object({ pools: z.optional(z.array(pool)), players: z.array(player) });

/** The session that this class's tablets are to join, now that the teacher has left for it. */
const invitation = z.nullable(z.object({ sessionId: id, code }));

/**
 * What to do about the result or live match that one listed result clashes with: replace it, or else count both.
 * Where nothing is said, a match counts once, so a listed result replaces only its own match.
 */
const clash = z.optional(z.object({ matchId: id, isReplaced: z.boolean() }));

/** Commands whose event has the same payload. */
const PASSED_ON = {
  scoreChanged: matchScore,
  matchMoved: z.object({ matchId: id, courtId: id }),
  matchAbandoned: z.object({ matchId: id }),
  matchHandedOver: z.object({ matchId: id, deviceId: id }),
  matchEdited: z.extend(matchScore, { playerAId: z.optional(id), playerBId: z.optional(id) }),
  matchDeleted: z.object({ matchId: id }),
  matchRestored: z.object({ matchId: id }),
  settingsChanged: z.partial(settings),
  lessonStarted: z.object({ lesson, settings: z.partial(settings) }),
  registerChanged: z.object({ playerId: id, isAbsent: z.boolean() }),
  statusChanged: z.object({ status }),
  courtsChanged: z.object({ courts: z.array(court) }),
  deviceChanged: z.object({ device }),
  dateNoted: dateReading,
};

export const MOST_OFFERED_AT_ONCE = 15;

/** What a tablet may ask for, by type. */
export const COMMANDS = {
  ...PASSED_ON,
  matchStarted: z.object({ match: matchCard }),
  matchSubmitted: z.object({
    match: z.extend(matchCard, anyCourt),
    submissionId: id,
    duration: time,
    players: playerPair,
  }),
  resultsOffered: z.object({
    results: listOf(offeredResult, MOST_OFFERED_AT_ONCE),
    players: listOf(player, 2 * MOST_OFFERED_AT_ONCE),
  }),
  refusalsDecided: z.object({ submissionIds: z.array(id), counted: z.boolean(), clash }),
  classLeft: z.object({ invitation }),
  classResumed: z.object({}),
  rosterChanged: roster,
  deviceAdmitted: z.object({ deviceId: id, connectedIds: z.array(id) }),
};

/** What the host announces, by type. */
export const EVENTS = {
  ...PASSED_ON,
  matchStarted: z.object({ match: liveMatch }),
  matchSubmitted: z.object({ result }),
  resultsRefused: z.object({ results: z.array(refusedResult) }),
  refusalsDecided: z.object({ places: z.array(count), counted: z.boolean(), clash }), // Places in `refused`.
  classLeft: z.object({ invitation, at: time }),
  classResumed: z.object({ at: time }),
  rosterChanged: z.extend(roster, { at: time }),
  deviceAdmitted: z.object({ device, forgottenIds: z.array(id) }),
};

/** The parts of a session that are small, and so are sent whole when they have changed. */
export const wholeParts = z.object({
  // The name, the status and the options.
  session: z.extend(settings, {
    id,
    createdAt: time,
    status,
    reopenCount: count,
    lesson,
    needsApproval: z.boolean(),
  }),
  // The earlier epochs that this one carries on from, each with the last revision that it took.
  ancestors: z.array(z.object({ epoch: count, revision: count })),
  calendar: z.array(dateReading),
  // See breaks.js.
  breaks: z.array(z.object({ from: time, to: z.nullable(time), invitation })),
  // Every set that has been in force.
  pointValues: z.array(pointValues),
  pools: listOf(pool, LIMITS.pools),
  // The players when the session started. Later changes are in `history`.
  roster: listOf(player, LIMITS.players),
  // The ids of the players who are absent from this lesson.
  absent: z.array(id),
  plan: z.array(court),
  devices: z.array(device),
  // What is kept of refused results that the teacher has dealt with, so that a resent one is recognised.
  decided: z.array(z.object({ submissionId: id, deviceId: id, reason: refusal })),
});
export const WHOLE_PARTS = Object.keys(wholeParts.shape);

// An entry of a long list has the revision at which it last changed, which tells who lacks it.
const stamp = { revision: count };
export const recordedResult = z.extend(result, stamp);
const rosterChange = z.object({ at: time, player, ...stamp });
const listedResult = z.extend(refusedResult, stamp);
const stampedLiveMatch = z.extend(liveMatch, stamp);

/** A session without what is derived from it. */
export const sessionSource = z.extend(wholeParts, {
  // Rises when a save file is opened. See epochs.js.
  epoch: count,
  revision: count,
  // The last revision that was more than a tap.
  structureRevision: count,
  // The revision at which each whole part last changed, and at which an entry last left `refused`.
  changedAt: z.object(Object.fromEntries([...WHOLE_PARTS, 'refusedRemoved'].map((part) => [part, count]))),
  live: z.array(stampedLiveMatch),
  // Results and roster changes, in time order.
  history: z.array(z.union([recordedResult, rosterChange])),
  // Finished results that the host did not count, and that wait for the teacher.
  refused: z.array(listedResult),
  // The latest abandoned matches.
  abandoned: z.array(z.object({ id, ...stamp })),
});

export const fieldsOf = (...schemas) => [...new Set(schemas.flatMap(({ shape }) => Object.keys(shape)))];

/** The fields of the entries of each list that is packed in columns. */
export const LIST_FIELDS = {
  roster: fieldsOf(player),
  live: fieldsOf(stampedLiveMatch),
  history: fieldsOf(recordedResult, rosterChange),
  refused: fieldsOf(listedResult),
};

/** The value with unknown keys dropped, or null when it does not fit. */
export function checked(schema, value) {
  const outcome = schema.safeParse(value);
  return outcome.success ? outcome.data : null;
}

/** Checks `{type, payload}` against COMMANDS or EVENTS. */
export function checkedMessage(schemas, { type, payload }) {
  const clean = Object.hasOwn(schemas, type) ? checked(schemas[type], payload) : null;
  return clean && { type, payload: clean };
}
