// The hub's HTTP routes, apart from any HTTP server. The Node backend and the native app both serve this table.
// They are for other programs. The app itself asks over an encrypted socket, which shows no code on the network.
import * as z from '../../libraries/zod.js';
import { newKey, normalizeCode, sessionIdOf } from '../../ids.js';
import { PROTOCOL } from '../wire/envelope.js';
import { sessionKey } from '../wire/hubMessages.js';
import { plainAddress } from './addresses.js';

export const REQUEST_BODY_BYTES = 1000;

const ERRORS = {
  badRequest: [400, 'The request could not be read'],
  notFound: [404, 'Session not found'],
  noRoute: [404, 'There is nothing at this address'],
  tooLarge: [413, 'The request is too large'],
  tooManyTries: [429, 'Too many tries. Wait a minute, then try again.'],
  internal: [500, 'The server failed'],
};

/** The one error envelope. */
export function failure(code) {
  const [status, message] = ERRORS[code];
  return { status, body: { error: { code, message } } };
}

const newSession = z.object({ key: z.optional(sessionKey) });

/** A caller who brings no key is given one, for only a key's holder can host the session. */
function createSession({ relay, randomBytes }, { body = {}, address }) {
  const request = newSession.safeParse(body).data;
  if (!request) return failure('badRequest');
  const made = request.key ? {} : { key: newKey(randomBytes) };
  const id = sessionIdOf(request.key ?? made.key);
  const code = relay.directory.reserve(id, address);
  return code ? { status: 201, body: { id, code, ...made } } : failure('tooManyTries');
}

function findSession({ relay }, { params, address }) {
  const code = normalizeCode(params.code);
  const { room, refusal } = relay.directory.findByCode(code, address);
  return refusal ? failure(refusal) : { status: 200, body: { id: room.id, code, name: room.name() } };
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
