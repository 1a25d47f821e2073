import { LIMITS } from '../../limits.js';
import { atMostCrowdedAddress } from '../crowding.js';
import { joinBytes } from '../wire/bytes.js';
import { FRAME, INTRODUCTION, PULSE, PULSE_MS, frameAbout, frameOf, splitFrameAbout } from '../wire/envelope.js';

/** Room for a full class and as many again waiting at the door. */
const MOST_GUESTS = 2 * LIMITS.connectedTablets;
const SOCKET_IDS = 65_536;

const strangerToMakeWay = (guests) => atMostCrowdedAddress(guests.filter(({ standing }) => standing === 'stranger'))[0];

/**
 * The guests of one room. Each is `{peer, address, socketId, introduction, standing, isIntroduced, heldHandshake}`.
 * Its standing with the present host is 'stranger', 'admitted' or 'subscribed'. Until its handshake has gone to that
 * host, its messages are the tail of a channel with an earlier one. A handshake is held while there is no host.
 */
function createGuests({ toHost, addressTagOf }, { clock, randomBytes }) {
  const guests = new Map();
  let lastSocketId = 0;
  let lastBroadcastAt = -Infinity;

  function introduce(guest, handshake) {
    guest.isIntroduced = toHost(frameAbout(guest.socketId, FRAME.handshake, joinBytes(guest.introduction, handshake)));
    guest.heldHandshake = guest.isIntroduced ? null : handshake;
  }

  function seat(peer) {
    do lastSocketId = (lastSocketId + 1) % SOCKET_IDS;
    while (guests.has(lastSocketId));
    const { address } = peer;
    const [socketId, challenge] = [lastSocketId, randomBytes(INTRODUCTION.challengeBytes)];
    const introduction = joinBytes(challenge, addressTagOf(address));
    const guest = {
      peer,
      address,
      socketId,
      introduction,
      standing: 'stranger',
      isIntroduced: false,
      heldHandshake: null,
    };
    guests.set(socketId, guest);
    peer.send(frameOf(FRAME.challenge, challenge));
    if (guests.size > MOST_GUESTS) strangerToMakeWay([...guests.values()]).peer.close('full');
    return {
      onFrame(frame) {
        if (frame[0] === FRAME.handshake) introduce(guest, frame.slice(1));
        else if (frame[0] !== FRAME.message) peer.close();
        else if (guest.isIntroduced) toHost(frameAbout(socketId, FRAME.message, frame.subarray(1)));
      },
      onPulseDue() {
        const hasHadBroadcast = guest.standing === 'subscribed' && clock.uptime() - lastBroadcastAt <= PULSE_MS;
        if (!hasHadBroadcast) peer.send(PULSE);
      },
      onClose() {
        guests.delete(socketId);
        toHost(frameAbout(socketId, FRAME.left));
      },
      isStranger: () => guest.standing === 'stranger',
    };
  }

  function forwardFromHost(frame) {
    const kind = frame[0];
    if (kind === FRAME.broadcast) {
      lastBroadcastAt = clock.uptime();
      for (const { peer, standing } of guests.values()) if (standing === 'subscribed') peer.send(frame);
      return;
    }
    const { socketId, body } = splitFrameAbout(frame);
    const guest = guests.get(socketId);
    if (!guest) return;
    if (kind === FRAME.message || kind === FRAME.handshake) guest.peer.send(frameOf(kind, body));
    else if (kind === FRAME.admit) guest.standing = 'admitted';
    else if (kind === FRAME.subscribe) guest.standing = 'subscribed';
    else if (kind === FRAME.expel) guest.standing = 'stranger';
    else guest.peer.close();
  }

  return {
    seat,
    forwardFromHost,
    count: () => guests.size,
    silentSocketIds: () => [...guests.values()].filter(({ peer }) => peer.isSilent()).map(({ socketId }) => socketId),
    hasMemberAt: (address) =>
      [...guests.values()].some((one) => one.address === address && one.standing !== 'stranger'),
    hostCame() {
      for (const guest of guests.values()) if (guest.heldHandshake) introduce(guest, guest.heldHandshake);
    },
    hostLeft() {
      for (const guest of guests.values()) {
        Object.assign(guest, { standing: 'stranger', isIntroduced: false });
        guest.peer.send(frameOf(FRAME.hostAway));
      }
    },
  };
}

/** One session's sockets. A guest may wait in it for the host, as after a restart of the relay. */
export function createRoom({ id, addressTagOf }, env) {
  /** `{peer, tell, instanceId, name, epoch, sharing}`, or null. */
  let host = null;
  let last = { name: null, epoch: 0 };

  function toHost(frame) {
    const isThere = host !== null && host.sharing !== 'private';
    if (isThere) host.peer.send(frame);
    return isThere;
  }
  const guests = createGuests({ toHost, addressTagOf }, env);

  /** A second socket of the same instance is a reconnection. One of another is a second tab, and the first must stop. */
  function displaceHost(newer) {
    if (newer.instanceId !== host.instanceId)
      host.tell(newer.epoch > host.epoch ? { type: 'superseded', epoch: newer.epoch } : { type: 'otherTab' });
    host?.peer.close();
  }

  return {
    id,
    name: () => last.name,
    /** The highest that any host has had here. */
    epoch: () => last.epoch,
    isEmpty: () => host === null && guests.count() === 0,
    /** The address of the host of an open session, or null. */
    hostedFrom: () => (host?.sharing === 'open' ? host.peer.address : null),
    hasMemberAt: (address) => host?.peer.address === address || guests.hasMemberAt(address),
    seatGuest: guests.seat,
    forwardFromHost: guests.forwardFromHost,
    silentSocketIds: guests.silentSocketIds,
    seatHost(newer) {
      if (host && host.peer !== newer.peer) displaceHost(newer);
      host = newer;
      last = { name: newer.name, epoch: newer.epoch };
      guests.hostCame();
    },
    unseatHost(peer) {
      if (host?.peer !== peer) return;
      const wasThere = host.sharing !== 'private';
      host = null;
      if (wasThere) guests.hostLeft();
    },
  };
}
