// The relay finds sessions and forwards frames. It knows no rules and stores nothing. This one module runs in the
// Node backend, inside the teacher's native app, and in memory.
import { LIMITS } from '../../limits.js';
import { createAllowance } from '../allowance.js';
import { every } from '../clock.js';
import { GUEST_FRAME_RATE, PULSE, PULSE_MS, SOCKET_PATHS, decodeGreeting, encode, toLink } from '../protocol.js';
import { plainAddress } from './addresses.js';
import { createDirectory } from './directory.js';
import { forwardFromHost, leaveRoom, seatGuest, seatHost } from './rooms.js';

const MOST_SOCKETS = 10_000;
const SWEEP_MS = 5000;
const PULSES_TO_GREET = 3;
const PULSES_OF_SILENCE = 20; // Long enough for a large snapshot on a slow link.

const ROLES = {
  host: { frameBytes: LIMITS.hostFrameBytes, backlogBytes: 4_000_000, rate: { burst: 20_000, perSecond: 10_000 } },
  guest: { frameBytes: LIMITS.guestFrameBytes, backlogBytes: 4_000_000, rate: GUEST_FRAME_RATE },
};

/** `{role, frameBytes}` for a socket's path, or null if no socket belongs there. */
export function socketEndpoint(path) {
  const role = Object.keys(SOCKET_PATHS).find((name) => SOCKET_PATHS[name] === path);
  return role ? { role, frameBytes: ROLES[role].frameBytes } : null;
}

function receive(directory, peer, frame) {
  const { role, room } = peer;
  if (frame.length > ROLES[role].frameBytes || !peer.allowance.take()) return peer.close();
  if (room) peer.silentPulses = 0;
  if (room && role === 'guest') return room.host?.send(toLink('', peer.link, frame));
  if (frame === PULSE || (room && forwardFromHost(room, frame))) return;

  const greeting = frame.length <= LIMITS.guestFrameBytes ? decodeGreeting(frame) : null;
  if (greeting?.type === 'host' && role === 'host') return seatHost(directory, peer, greeting);
  if (greeting?.type === 'join' && role === 'guest') return seatGuest(directory, peer, greeting);
  peer.close(greeting?.type === 'outdated' ? 'outdated' : null);
}

function pulse(peer) {
  peer.silentPulses += 1;
  if (peer.silentPulses > (peer.room ? PULSES_OF_SILENCE : PULSES_TO_GREET)) peer.close();
  else peer.send(PULSE);
}

/** Spreads the sockets' pulses evenly in time. Sent all at once, they and their answers would hold up the taps. */
const phaseOf = (link) => PULSE_MS - ((link * 1237) % PULSE_MS);

export function createRelay(env) {
  const directory = createDirectory(env);
  const peers = new Set();
  let lastLink = 0;

  function createPeer(socket, role, address) {
    const peer = {
      role,
      address: plainAddress(address),
      link: (lastLink += 1),
      allowance: createAllowance(ROLES[role].rate, env.clock),
      room: null,
      admitted: false,
      closed: false,
      silentPulses: 0,
      send(frame) {
        if (socket.backlog() > ROLES[role].backlogBytes) peer.close();
        else if (!peer.closed) socket.send(frame);
      },
      close(reason) {
        if (peer.closed) return;
        if (reason) socket.send(encode('denied', { reason }));
        peer.closed = true;
        stopPulse();
        peers.delete(peer);
        socket.close();
        if (peer.room) leaveRoom(directory, peer);
      },
    };
    const stopPulse = every(env.clock, PULSE_MS, () => pulse(peer), phaseOf(peer.link));
    return peer;
  }

  const stopSweeping = every(env.clock, SWEEP_MS, directory.sweep);

  return {
    directory,
    socketCount: () => peers.size,
    /**
     * Takes an open socket: `{send(frame), close(), backlog()}`, the last being the bytes not yet written.
     * The caller passes on its frames and its end through the returned `{receive(frame), end()}`.
     */
    accept(socket, { role, address }) {
      const peer = createPeer(socket, role, address);
      peers.add(peer);
      if (peers.size > MOST_SOCKETS) peer.close('full');
      return { receive: (frame) => peer.closed || receive(directory, peer, frame), end: () => peer.close() };
    },
    stop() {
      stopSweeping();
      for (const peer of peers) peer.close();
    },
  };
}
