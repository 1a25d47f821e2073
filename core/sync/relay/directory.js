import { newCode } from '../../ids.js';
import { createAddressLimits, sameNetwork } from './addresses.js';

const RESERVATION_MS = 60_000;
const MOST_RESERVED = 5000;
const MOST_LISTED = 50;

/** The relay's rooms, one a session, found by id or by code. A room lasts only while somebody is connected to it. */
export function createDirectory({ clock, randomBytes }) {
  const rooms = new Map();
  const codes = new Map();
  const { wrongCodes, newSessions } = createAddressLimits(clock);

  function open(id) {
    const room = { id, code: null, name: null, epoch: 0, host: null, guests: new Map(), reservedUntil: 0 };
    return rooms.get(id) ?? rooms.set(id, room).get(id);
  }

  function claimCode(room, code) {
    if ((codes.get(code) ?? room) !== room) return false;
    codes.delete(room.code);
    codes.set(code, room);
    room.code = code;
    return true;
  }

  function release(room) {
    if (room.host || room.guests.size > 0 || clock.uptime() < room.reservedUntil) return;
    rooms.delete(room.id);
    codes.delete(room.code);
  }

  const hasMemberAt = (room, address) =>
    room.host?.address === address ||
    [...room.guests.values()].some((peer) => peer.admitted && peer.address === address);

  return {
    open,
    claimCode,
    release,
    count: () => rooms.size,

    /**
     * Returns `{room}` or `{refusal}`; with `only`, no other room counts. An address that has guessed too often finds
     * nothing more, except a class that is already connected from it: one prankster must not lock out the rest.
     */
    findByCode(code, address, only) {
      const found = codes.get(code);
      const room = only && found !== only ? null : found;
      if (room && (!wrongCodes.isSpent(address) || hasMemberAt(room, address))) return { room };
      return { refusal: wrongCodes.take(address) ? 'notFound' : 'tooManyTries' };
    },

    /** Holds a free code for a session whose host is about to connect. Returns `{room}` or `{refusal}`. */
    reserve(id, address) {
      if (!newSessions.take(address)) return { refusal: 'tooManyTries' };
      if (rooms.size >= MOST_RESERVED) return { refusal: 'full' };
      const room = open(id);
      while (room.code === null) claimCode(room, newCode(randomBytes));
      room.reservedUntil = clock.uptime() + RESERVATION_MS;
      return { room };
    },

    /** The names, never the codes, of the sessions being hosted on the caller's network. */
    nearby: (address) =>
      [...rooms.values()]
        .filter(({ host }) => host && sameNetwork(host.address, address))
        .slice(0, MOST_LISTED)
        .map(({ id, name }) => ({ id, name })),

    sweep() {
      for (const room of rooms.values()) release(room);
      wrongCodes.sweep();
      newSessions.sweep();
    },
  };
}
