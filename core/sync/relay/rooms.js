// What happens in a room. A peer is one connected socket (see relay.js).
import { deviceIdOf, sessionIdOf } from '../../ids.js';
import { LIMITS } from '../../limits.js';
import { ROUTE, encode, splitLink } from '../protocol.js';

/** Room for a full class and as many again waiting at the door. */
const MOST_GUESTS = 2 * LIMITS.connectedTablets;

function tellGuests(room, frame) {
  for (const guest of room.guests.values()) guest.send(frame);
}

/** A second socket of the same run is a reconnection. One of another run is a second tab, and the first must stop. */
const displace = (older, newer) => older?.close(older.run === newer.run ? null : 'replaced');

function introduce(directory, room, guest) {
  const hasCode = guest.code !== undefined && directory.findByCode(guest.code, guest.address, room).room === room;
  guest.admitted = false;
  room.host.send(encode('arrived', { link: guest.link, deviceId: guest.deviceId, hasCode }));
}

/** A host greets when it connects, and again when its name or code changes. */
export function seatHost(directory, peer, { key, code, name, epoch, run }) {
  const id = sessionIdOf(key);
  if (peer.room && peer.room.id !== id) return peer.close('badKey');
  const held = directory.open(id);
  if (epoch < held.epoch) return peer.send(encode('superseded', { epoch: held.epoch }));

  const arriving = held.host !== peer;
  peer.run = run;
  if (arriving) {
    if (epoch > held.epoch) held.host?.send(encode('superseded', { epoch }));
    displace(held.host, peer);
  }
  const room = Object.assign(directory.open(id), { host: peer, name, epoch });
  peer.room = room;
  peer.send(encode(directory.claimCode(room, code) ? 'hosting' : 'codeTaken'));
  if (!arriving) return;
  for (const guest of room.guests.values()) introduce(directory, room, guest);
  tellGuests(room, encode('hostHere'));
}

/** A guest who knows the session's id may wait in its room for the host, as after a restart of the relay. */
export function seatGuest(directory, peer, { key, deviceId, sessionId, code, run }) {
  if (deviceIdOf(key) !== deviceId) return peer.close('badKey');
  const found = sessionId ? { room: directory.open(sessionId) } : directory.findByCode(code, peer.address);
  if (found.refusal) return peer.close(found.refusal);

  Object.assign(peer, { deviceId, code, run });
  const others = [...found.room.guests.values()];
  const twin = others.find((guest) => guest.deviceId === deviceId);
  if (twin) displace(twin, peer);
  else if (others.length >= MOST_GUESTS) (others.find((guest) => !guest.admitted) ?? peer).close('full');
  if (peer.closed) return;

  peer.room = directory.open(found.room.id);
  peer.room.guests.set(peer.link, peer);
  if (peer.room.host) introduce(directory, peer.room, peer);
  else peer.send(encode('hostAway'));
}

export function leaveRoom(directory, peer) {
  const { room } = peer;
  if (room.host === peer) {
    room.host = null;
    tellGuests(room, encode('hostAway'));
  } else if (room.guests.delete(peer.link)) {
    room.host?.send(encode('left', { link: peer.link }));
  }
  directory.release(room);
}

const DELIVERIES = {
  [ROUTE.one]: (guest, body) => guest.send(body),
  [ROUTE.admit]: (guest, body) => Object.assign(guest, { admitted: true }).send(body),
  [ROUTE.expel]: (guest, body) => Object.assign(guest, { admitted: false }).send(body),
  [ROUTE.close]: (guest) => guest.close(),
};

/** Passes a host's frame on, unread. Only admitted guests get broadcasts. Says whether the frame had a route. */
export function forwardFromHost(room, frame) {
  if (frame[0] === ROUTE.all) {
    const body = frame.slice(1);
    for (const guest of room.guests.values()) if (guest.admitted) guest.send(body);
    return true;
  }
  const deliver = DELIVERIES[frame[0]];
  const { link, body } = splitLink(frame, 1);
  if (!deliver || !Number.isInteger(link)) return false;
  if (room.guests.has(link)) deliver(room.guests.get(link), body);
  return true;
}
