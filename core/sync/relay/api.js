// The hub's HTTP routes, apart from any HTTP server. The Node backend and the native app both serve this table.
import * as z from 'zod/mini';
import { newKey, normalizeCode, sessionIdOf } from '../../ids.js';
import { checked } from '../../session/schemas.js';
import { PROTOCOL, key } from '../protocol.js';
import { plainAddress } from './addresses.js';

export const REQUEST_BODY_BYTES = 1000;

const ERRORS = {
  badRequest: [400, 'The request could not be read'],
  notFound: [404, 'Session not found'],
  noRoute: [404, 'There is nothing at this address'],
  tooLarge: [413, 'The request is too large'],
  tooManyTries: [429, 'Too many tries. Wait a minute, then try again.'],
  internal: [500, 'The server failed'],
  full: [503, 'This server is full'],
};

/** The one error envelope. */
export function failure(code) {
  const [status, message] = ERRORS[code];
  return { status, body: { error: { code, message } } };
}

const newSession = z.object({ key: z.optional(key) });

/** A caller who brings no key is given one, for only a key's holder can host the session. */
function createSession({ relay, randomBytes }, { body = {}, address }) {
  const request = checked(newSession, body);
  if (!request) return failure('badRequest');
  const made = request.key ? {} : { key: newKey(randomBytes) };
  const { room, refusal } = relay.directory.reserve(sessionIdOf(request.key ?? made.key), address);
  return refusal ? failure(refusal) : { status: 201, body: { id: room.id, code: room.code, ...made } };
}

function findSession({ relay }, { params, address }) {
  const { room, refusal } = relay.directory.findByCode(normalizeCode(params.code), address);
  return refusal ? failure(refusal) : { status: 200, body: { id: room.id, code: room.code, name: room.name } };
}

const listSessions = ({ relay }, { address }) => ({ status: 200, body: { sessions: relay.directory.nearby(address) } });

function health({ relay }) {
  const load = { sessions: relay.directory.count(), sockets: relay.socketCount() };
  return { status: 200, body: { status: 'ok', protocol: PROTOCOL, ...load } };
}

const route = (method, path, answer) => ({
  method,
  path,
  answer: (hub, request) => answer(hub, { ...request, address: plainAddress(request.address) }),
});

/** Each `answer({relay, randomBytes}, {params, body, address})` returns `{status, body}`. */
export const API_ROUTES = [
  route('POST', '/sessions', createSession),
  route('GET', '/sessions', listSessions),
  route('GET', '/sessions/:code', findSession),
  route('GET', '/health', health),
];
