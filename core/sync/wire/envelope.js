// All that the relay knows of the protocol. A frame is binary, and its first byte is its kind. Between the relay and
// a host, a frame about one guest has that guest's two-byte socket id next. docs/sync.md describes the conversation.
import { NO_BYTES, joinBytes } from './bytes.js';

export const PROTOCOL = 4;

export const FRAME = Object.freeze({
  /**
   * A sign of life, after PULSE_MS. The relay spares a guest that has had a broadcast meanwhile, and a guest spares the
   * relay if it has sent anything. To the host it lists the sockets of the guests that have fallen silent.
   */
  pulse: 0,
  /** The relay is closing this socket, for the one of DENIALS at the place given by the next byte. */
  denied: 1,
  /** Between the relay and a host or a tablet that is looking for a session: their handshake, and their messages. */
  hubHandshake: 2,
  hubMessage: 3,
  /** To a guest, first of all: random bytes that tie its handshakes to this socket. */
  challenge: 4,
  /** To a guest: the host's socket has gone, so a new handshake is needed. */
  hostAway: 5,
  /** Between a guest and the host, passed on unread. To the host, a handshake comes behind an INTRODUCTION. */
  handshake: 6,
  message: 7,
  /** From the host to every subscribed guest, passed on unread. */
  broadcast: 8,
  /** To the host: this guest's socket has gone. */
  left: 9,
  /** From the host: this guest belongs to the class; it is also to get broadcasts; it is to get neither; close it. */
  admit: 10,
  subscribe: 11,
  expel: 12,
  close: 13,
});

/** Anybody on the network could forge these, so none may stop a tablet from trying again. */
export const DENIALS = ['outdated', 'full'];

/** The sizes of what the relay says of a guest's socket: its challenge, then a tag that its address always gets. */
export const INTRODUCTION = Object.freeze({ challengeBytes: 8, addressTagBytes: 4 });

export const PULSE_MS = 2000;
/** Two pulses missed: the other end is no longer treated as there. */
export const SILENCE_MS = 4500;

export const frameOf = (kind, body = NO_BYTES) => joinBytes([kind], body);
export const PULSE = frameOf(FRAME.pulse);
export const denialOf = (reason) => frameOf(FRAME.denied, [DENIALS.indexOf(reason)]);

const bytesOfSocketId = (socketId) => [socketId >> 8, socketId & 255];
const socketIdAt = (frame, place) => frame[place] * 256 + frame[place + 1];

export const frameAbout = (socketId, kind, body = NO_BYTES) => joinBytes([kind], bytesOfSocketId(socketId), body);
export const splitFrameAbout = (frame) => ({ socketId: socketIdAt(frame, 1), body: frame.subarray(3) });

/** The pulse for a host, and the socket ids that it lists. */
export const pulseListing = (socketIds) => frameOf(FRAME.pulse, socketIds.flatMap(bytesOfSocketId));
export const socketsListedIn = (pulse) =>
  Array.from({ length: (pulse.length - 1) >> 1 }, (_, index) => socketIdAt(pulse, 1 + 2 * index));

/** The path of a socket. `role` is 'host', 'lookup', or 'guest' with the session's id. */
export const socketPath = (role, sessionId) => `/socket/${PROTOCOL}/${role}${sessionId ? `/${sessionId}` : ''}`;

const SOCKET_PATH = new RegExp(`^/socket/${PROTOCOL}/(?:(host|lookup)|(guest)/([A-Za-z0-9-]{1,36}))$`);

/** `{role, sessionId}` for a socket's path. The role is 'outdated' for another version's, and null means no socket. */
export function endpointOf(path) {
  const [isOurs, role, guest, sessionId] = SOCKET_PATH.exec(path) ?? [];
  if (isOurs) return { role: role ?? guest, sessionId };
  return path.startsWith('/socket/') ? { role: 'outdated' } : null;
}

/** The one text frame, which every version of the app understands. */
export const OUTDATED_TEXT = '{"type":"denied","reason":"outdated"}';

/** A hub answers this with an empty 204, as a cheap sign that it can be reached. */
export const PING_PATH = '/ping';
