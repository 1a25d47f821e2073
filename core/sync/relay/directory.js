import { digest, newCode, newKey } from '../../ids.js';
import { WRONG_CODES, createAllowances } from '../allowance.js';
import { hexToBytes } from '../wire/bytes.js';
import { INTRODUCTION } from '../wire/envelope.js';
import { sameNetwork } from './addresses.js';
import { createRoom } from './room.js';

/** Claiming a code shows whether it is in use, so it is limited like a guess. A whole school may start at once. */
const NEW_CODES = { burst: 300, perSecond: 0.2 };
const RESERVATION_MS = 60_000;
/** A code outlasts its host's socket, so that a teacher who is briefly away is not "not found". */
const CODE_KEPT_MS = 2 * 3600_000;
const MOST_CODES = 20_000;
const MOST_LISTED = 50;

/** The relay's rooms, one a session, found by id or by code. An empty room lasts only as long as its code. */
export function createDirectory(env) {
  const { clock, randomBytes } = env;
  const rooms = new Map();
  const roomsByCode = new Map();
  /** For each room with a code, `{code, keptUntil}`. */
  const claims = new Map();
  const [wrongCodes, newCodes] = [WRONG_CODES, NEW_CODES].map((rate) => createAllowances(rate, clock));
  const salt = newKey(randomBytes);
  const addressTagOf = (address) => hexToBytes(digest(salt, address)).subarray(0, INTRODUCTION.addressTagBytes);

  const open = (id) => rooms.get(id) ?? rooms.set(id, createRoom({ id, addressTagOf }, env)).get(id);

  function dropCode(room) {
    roomsByCode.delete(claims.get(room)?.code);
    claims.delete(room);
  }

  /** Returns a `codeStatus` (see wire/hubMessages.js). */
  function claimCode(room, code, address, keptMs = CODE_KEPT_MS) {
    if (roomsByCode.get(code) !== room) {
      if (claims.size >= MOST_CODES || !newCodes.take(address)) return 'later';
      if (roomsByCode.has(code)) return 'taken';
    }
    dropCode(room);
    roomsByCode.set(code, room);
    claims.set(room, { code, keptUntil: clock.uptime() + keptMs });
    return 'held';
  }

  function sweep() {
    for (const [room, claim] of claims) {
      if (room.hostedFrom()) claim.keptUntil = clock.uptime() + CODE_KEPT_MS;
      else if (clock.uptime() > claim.keptUntil) dropCode(room);
    }
    for (const room of rooms.values()) if (room.isEmpty() && !claims.has(room)) rooms.delete(room.id);
    wrongCodes.sweep();
    newCodes.sweep();
  }

  return {
    ...{ open, claimCode, dropCode, sweep },
    count: () => rooms.size,
    roomWithCode: (code) => roomsByCode.get(code),

    /**
     * Returns `{room}` or `{refusal}`. An address that has guessed too often finds nothing more, except a class that
     * is already connected from it: one prankster must not lock out the rest.
     */
    findByCode(code, address) {
      const room = roomsByCode.get(code);
      if (room && (!wrongCodes.isSpent(address) || room.hasMemberAt(address))) return { room };
      return { refusal: wrongCodes.take(address) ? 'notFound' : 'tooManyTries' };
    },

    /** Holds a free code for a session whose host is about to connect. Returns it, or null if asked too often. */
    reserve(id, address) {
      const room = open(id);
      while (!claims.has(room))
        if (claimCode(room, newCode(randomBytes), address, RESERVATION_MS) === 'later') return null;
      return claims.get(room).code;
    },

    /** The names, never the codes, of the open sessions on the caller's network. */
    nearby: (address) =>
      [...rooms.values()]
        .filter((room) => room.hostedFrom() && sameNetwork(room.hostedFrom(), address))
        .slice(0, MOST_LISTED)
        .map((room) => ({ id: room.id, name: room.name() })),
  };
}
