// Every frame is text. docs/sync.md describes the conversation.
import * as z from 'zod/mini';
import { CODE_PATTERN, KEY_PATTERN } from '../ids.js';
import { parseJson } from '../json.js';
import { COMMANDS, EVENTS, checked, checkedMessage, count, id, refusal, time, title } from '../session/schemas.js';

export const PROTOCOL = 1;

/** The relay sends this to every socket every PULSE_MS, and each end answers. It needs no timer of theirs. */
export const PULSE = '.';
export const PULSE_MS = 2000;
/** Two pulses missed: the other end is no longer treated as there. */
export const SILENCE_MS = 4500;
export const UNREACHABLE_MS = 10_000;

export const SOCKET_PATHS = Object.freeze({ host: '/socket/host', guest: '/socket/guest' });

/** What the relay allows one guest's socket. Guests pace themselves at half of it. */
export const GUEST_FRAME_RATE = Object.freeze({ burst: 400, perSecond: 100 });

/** The first character of a host's frame tells the relay where the rest goes: `*body`, or `=12:body` for link 12. */
export const ROUTE = Object.freeze({ all: '*', one: '=', admit: '+', expel: '-', close: '!' });

export const toLink = (route, link, body = '') => `${route}${link}:${body}`;

/** Splits `12:body`, starting at `from`. */
export function splitLink(frame, from = 0) {
  const colon = frame.indexOf(':', from);
  return { link: colon < 0 ? NaN : Number(frame.slice(from, colon)), body: frame.slice(colon + 1) };
}

export const encode = (type, fields) => JSON.stringify({ type, ...fields });

/** Taps are nearly all of the traffic, so one travels down as `[revision, match's place in live, a, b, seq]`. */
export function encodeEvent(state, { type, payload }, origin) {
  if (type !== 'scoreChanged') return encode(type, { revision: state.revision, payload, ...origin });
  const place = state.live.findIndex((match) => match.id === payload.matchId);
  return `[${state.revision},${place},${payload.scoreA},${payload.scoreB},${origin?.seq ?? 0}]`;
}

/** The event that a tap frame stands for, in the state just before it. Null if there is no such match. */
export function expandTap(state, { place, scoreA, scoreB, seq }) {
  const match = state.live[place];
  if (!match) return null;
  return { type: 'scoreChanged', payload: { matchId: match.id, scoreA, scoreB }, by: match.deviceId, seq };
}

export const key = z.string().check(z.regex(KEY_PATTERN));
export const code = z.string().check(z.regex(CODE_PATTERN));

const NOTHING = z.object({});
const denied = z.object({ reason: z.enum(['outdated', 'badKey', 'notFound', 'tooManyTries', 'replaced', 'full']) });

const TO_RELAY = {
  host: z.object({ protocol: count, run: id, key, code, name: title, epoch: count }),
  join: z.object({ protocol: count, run: id, key, deviceId: id, sessionId: z.optional(id), code: z.optional(code) }),
};

const RELAY_TO_HOST = {
  hosting: NOTHING,
  codeTaken: NOTHING,
  superseded: z.object({ epoch: count }),
  arrived: z.object({ link: count, deviceId: id, hasCode: z.boolean() }),
  left: z.object({ link: count }),
  denied,
};

const sync = z.object({ epoch: count, seal: z.nullable(key), pass: z.nullable(key) });
const commandHeader = z.object({ seq: count, after: count, ago: time, sent: time });

const TO_GUEST = {
  denied,
  hostHere: NOTHING,
  hostAway: NOTHING,
  awaitingApproval: NOTHING,
  turnedAway: z.object({ reason: z.enum(['declined', 'full']) }),
  removed: z.object({ seq: count }),
  snapshot: z.object({ session: z.unknown(), now: time, seq: count, seal: key, pass: key, away: z.array(id) }),
  beat: z.object({ revision: count, now: time, away: z.array(id) }),
  acknowledged: z.object({ seq: count, revision: count }),
  rejected: z.object({ seq: count, revision: count, reason: refusal }),
};

const eventHeader = z.object({ revision: count, by: z.optional(id), seq: z.optional(count) });
const TAP = /^\[(\d{1,15}),(\d{1,2}),(\d{1,3}),(\d{1,3}),(\d{1,15})\]$/;

function control(schemas, message) {
  const fields = Object.hasOwn(schemas, message.type) && checked(schemas[message.type], message);
  return fields ? Object.assign(fields, { type: message.type }) : null;
}

function withHeader(header, schemas, message) {
  const fields = checked(header, message);
  const body = fields && checkedMessage(schemas, message);
  return body && Object.assign(fields, body);
}

/** Makes a decoder, which returns a checked message or null and never throws. */
const decoder = (decodeMessage) => (frame) => {
  const message = parseJson(frame);
  return typeof message?.type === 'string' ? decodeMessage(message) : null;
};

export const decodeGreeting = decoder((message) =>
  // Another version's greeting may have any shape, and still deserves a clear answer.
  typeof message.protocol === 'number' && message.protocol !== PROTOCOL
    ? { type: 'outdated' }
    : control(TO_RELAY, message),
);

export const decodeFromRelay = decoder((message) => control(RELAY_TO_HOST, message));

export const decodeFromGuest = decoder(
  (message) => control({ sync }, message) ?? withHeader(commandHeader, COMMANDS, message),
);

const decodeMessageForGuest = decoder(
  (message) => control(TO_GUEST, message) ?? withHeader(eventHeader, EVENTS, message),
);

export function decodeForGuest(frame) {
  const tap = TAP.exec(frame);
  if (!tap) return decodeMessageForGuest(frame);
  return { type: 'tap', revision: +tap[1], place: +tap[2], scoreA: +tap[3], scoreB: +tap[4], seq: +tap[5] };
}
