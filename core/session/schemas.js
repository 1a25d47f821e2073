// The shape of everything that arrives from outside: a socket, a saved session or a form.
import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { BONUSES, FORMATS, MODES, OPTION_RANGES, inRange } from '../rules/options.js';
import { REFUSALS } from './refusals.js';

const LATEST_TIME = 8e15; // Beyond this a Date is invalid.

const whole = (min, max) => z.int().check(z.gte(min), z.lte(max));
const text = (min) => z.string().check(z.minLength(min), z.maxLength(LIMITS.nameLength));
const option = (name) => z.number().check(z.refine((value) => inRange(value, OPTION_RANGES[name])));
const extend = (schema, shape) => z.object({ ...schema.shape, ...shape });

export const id = z.string().check(z.regex(/^[A-Za-z0-9-]{1,36}$/));
export const count = whole(0, Number.MAX_SAFE_INTEGER);
export const time = whole(0, LATEST_TIME);
export const score = whole(0, LIMITS.score);
export const title = text(1);
export const refusal = z.enum(Object.keys(REFUSALS));

const status = z.enum(['setup', 'live', 'paused', 'closed']);
const courtNumber = whole(1, LIMITS.courts);
const bonus = z.nullable(z.enum(BONUSES));
const contract = z.nullable(whole(1, LIMITS.score));

const pointValues = z.object({
  basePoints: option('basePoints'),
  gapFactor: option('gapFactor'),
  bonusValue: option('bonusValue'),
});
const settings = extend(pointValues, {
  name: title,
  mode: z.enum(MODES),
  format: z.enum(FORMATS),
  matchCap: z.nullable(option('matchCap')),
  winningScore: option('winningScore'),
});
const pool = z.object({ id, name: title });
const player = z.object({ id, lastName: text(1), firstName: text(0), poolId: z.nullable(id), removed: z.boolean() });
const court = z.object({ id, number: courtNumber, x: z.int(), y: z.int(), rotation: z.literal([0, 90]) });
const device = z.object({ id, name: title, removed: z.boolean() });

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
});
const match = extend(matchCard, { challengerId: z.nullable(id), deviceId: id, startedAt: time });
const liveMatch = extend(match, { status: z.literal('inProgress') });
const result = extend(match, {
  status: z.enum(['submitted', 'deleted']),
  ticket: id,
  courtNumber: z.nullable(courtNumber),
  endedAt: time,
  receivedAt: z.nullable(time),
});
const pair = z.array(player).check(z.maxLength(2));
const refusedResult = z.object({ result, reason: refusal, strangers: pair, decided: z.boolean() });
const matchScore = z.object({ matchId: id, scoreA: score, scoreB: score });
const roster = z.object({ pools: z.optional(z.array(pool)), players: z.array(player) });

export const strandedMatch = z.object({ match: liveMatch, reason: refusal });

/** Commands whose event has the same payload. */
const PASSED_ON = {
  scoreChanged: matchScore,
  matchMoved: z.object({ matchId: id, courtId: id }),
  matchAbandoned: z.object({ matchId: id }),
  matchHandedOver: z.object({ matchId: id, deviceId: id }),
  matchEdited: matchScore,
  matchDeleted: z.object({ matchId: id }),
  refusalDecided: z.object({ ticket: id, counted: z.boolean() }),
  settingsChanged: z.partial(settings),
  statusChanged: z.object({ status }),
  courtsChanged: z.object({ courts: z.array(court) }),
  deviceChanged: z.object({ device }),
};

/** What a tablet may ask for, by type. */
export const COMMANDS = {
  ...PASSED_ON,
  matchStarted: z.object({ match: matchCard }),
  matchSubmitted: z.object({ match: matchCard, ticket: id, duration: time, term: count, players: pair }),
  resultOffered: z.object({ result, players: pair }),
  rosterChanged: roster,
};

/** What the host announces, by type. */
export const EVENTS = {
  ...PASSED_ON,
  matchStarted: z.object({ match: liveMatch }),
  matchSubmitted: z.object({ result }),
  resultRefused: refusedResult,
  rosterChanged: extend(roster, { at: time }),
};

/** A session without what is derived from it. */
export const sessionSource = z.object({
  session: extend(settings, { id, createdAt: time, status, term: count, needsApproval: z.boolean() }),
  epoch: count,
  revision: count,
  pointValues: z.array(pointValues),
  pools: z.array(pool).check(z.maxLength(LIMITS.pools)),
  roster: z.array(player).check(z.maxLength(LIMITS.players)),
  plan: z.array(court),
  devices: z.array(device),
  live: z.array(liveMatch),
  history: z.array(z.union([result, z.object({ at: time, player })])),
  refused: z.array(refusedResult),
  abandoned: z.array(id),
});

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
