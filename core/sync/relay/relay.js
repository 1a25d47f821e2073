// The relay finds sessions and forwards frames, which it cannot read. It knows no rules and stores nothing. This one
// module runs in the Node backend, inside the teacher's native app, and in memory.
import { every } from '../clock.js';
import { atMostCrowdedAddress } from '../crowding.js';
import { OUTDATED_TEXT } from '../wire/envelope.js';
import { plainAddress } from './addresses.js';
import { createDirectory } from './directory.js';
import { serveHost } from './hostSocket.js';
import { serveLookup } from './lookupSocket.js';
import { createPeer } from './peer.js';

const MOST_SOCKETS = 10_000;
/** A whole school may be behind one address. */
const MOST_PER_ADDRESS = { sockets: 4000, strangers: 256 };
const SWEEP_MS = 5000;

const SERVICES = {
  host: serveHost,
  lookup: serveLookup,
  guest: (peer, { directory, sessionId }) => directory.open(sessionId).seatGuest(peer),
};

function turnAwayOtherVersion(socket) {
  socket.send(OUTDATED_TEXT);
  socket.close();
  return { receive() {}, end() {} };
}

/** With a `keeper` (see ../copies/keeper.js), hosts' copies are handed to that. */
export function createRelay(env, keeper = null) {
  const directory = createDirectory(env);
  for (const { id, code } of keeper?.openSessions() ?? []) directory.claimCode(directory.open(id), code, 'kept');
  const peers = new Set();
  const peersByAddress = new Map();
  const stopSweeping = every(env.clock, SWEEP_MS, directory.sweep);
  let accepted = 0;

  /** The oldest stranger makes way for the newest, so that hoarding sockets keeps nobody out. */
  function makeRoom(neighbours) {
    if (neighbours.size > MOST_PER_ADDRESS.strangers) {
      const strangers = [...neighbours].filter((peer) => peer.isStranger());
      const isCrowded = strangers.length > MOST_PER_ADDRESS.strangers || neighbours.size > MOST_PER_ADDRESS.sockets;
      if (isCrowded) strangers[0].close('full');
    }
    if (peers.size > MOST_SOCKETS) atMostCrowdedAddress(peers).at(-1).close('full');
  }

  function accept(socket, { role, sessionId, address: rawAddress }) {
    if (role === 'outdated') return turnAwayOtherVersion(socket);
    const address = plainAddress(rawAddress);
    const neighbours = peersByAddress.get(address) ?? peersByAddress.set(address, new Set()).get(address);
    function onClosed() {
      peers.delete(peer);
      neighbours.delete(peer);
      if (neighbours.size === 0) peersByAddress.delete(address);
    }
    const serve = (own) => SERVICES[role](own, { directory, keeper, sessionId, env });
    const peer = createPeer({ socket, role, address, number: (accepted += 1), serve, onClosed }, env);
    peers.add(peer);
    neighbours.add(peer);
    makeRoom(neighbours);
    if (peers.has(peer)) peer.start();
    return { receive: peer.receive, end: () => peer.close() };
  }

  return {
    directory,
    socketCount: () => peers.size,
    /**
     * Takes an open socket, `{send(frame), close(), backlog()}`, the last being the bytes not yet written, and its
     * endpoint (see wire/envelope.js) with the caller's `address`. The caller passes on the socket's frames and its
     * end through the returned `{receive(frame), end()}`.
     */
    accept,
    stop() {
      stopSweeping();
      for (const peer of peers) peer.close();
    },
  };
}
