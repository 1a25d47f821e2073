import { isVisitor } from '../../ids.js';
import { createAllowances } from '../allowance.js';
import { bytesToHex } from '../wire/bytes.js';
import { FRAME, INTRODUCTION, frameAbout, splitFrameAbout } from '../wire/envelope.js';
import { INCOMPLETE } from '../wire/fragments.js';
import { readGuestHandshake } from '../wire/guestHandshake.js';
import { FROM_GUEST, FROM_VISITOR } from '../wire/messages.js';
import { checkedAgainst, unpackMessage } from '../wire/packing.js';
import { createGuestConnection } from './guestConnection.js';

/** A handshake costs the host milliseconds. Newcomers are limited by address, and admitted tablets each by itself. */
const NEWCOMER_HANDSHAKES = { burst: 150, perSecond: 5 };
const TABLET_HANDSHAKES = { burst: 30, perSecond: 1 };

function splitIntroduction(body) {
  const { challengeBytes, addressTagBytes } = INTRODUCTION;
  const end = challengeBytes + addressTagBytes;
  const address = bytesToHex(body.subarray(challengeBytes, end));
  return { challenge: body.subarray(0, challengeBytes), address, message: body.subarray(end) };
}

/**
 * Every guest's connection, by its socket. It turns the relay's frames into `onMessage(connection, message)` and
 * `onGone(connection)`. A `join` that came in a handshake has the `provenId` of its tablet.
 */
export function createGuestConnections({ key, sessionId, send, onMessage, onGone }, env) {
  const bySocket = new Map();
  /** For each tablet, its latest `{instanceId, attempt}`, by which a repeated handshake is known. */
  const latestJoins = new Map();
  const [newcomers, tablets] = [NEWCOMER_HANDSHAKES, TABLET_HANDSHAKES].map((rate) =>
    createAllowances(rate, env.clock),
  );

  function forget(socketId) {
    const connection = bySocket.get(socketId);
    if (!bySocket.delete(socketId)) return;
    connection.forget();
    onGone(connection);
  }

  function closeSocket(socketId) {
    send(frameAbout(socketId, FRAME.close));
    forget(socketId);
  }

  function isRepeat(deviceId, { instanceId, attempt }) {
    const latest = latestJoins.get(deviceId);
    if (latest?.instanceId === instanceId && attempt <= latest.attempt) return true;
    latestJoins.set(deviceId, { instanceId, attempt });
    return false;
  }

  function onHandshake(socketId, body) {
    const { address, ...introduced } = splitIntroduction(body);
    const handshake = readGuestHandshake({ key, sessionId, ...introduced }, env);
    if (!handshake) return closeSocket(socketId);
    const { deviceId, payload } = handshake;
    const join = deviceId && checkedAgainst(FROM_GUEST.schemas, unpackMessage(payload, FROM_GUEST.mostBytes));
    if (deviceId && join?.type !== 'join') return closeSocket(socketId);
    if (join && isRepeat(deviceId, join)) return;
    const reply = (deviceId ? tablets.take(deviceId) : newcomers.take(address)) && handshake.reply();
    if (!reply) return closeSocket(socketId);

    forget(socketId);
    const toRelay = (kind, bytes) => send(frameAbout(socketId, kind, bytes));
    const incoming = deviceId && isVisitor(deviceId) ? FROM_VISITOR : FROM_GUEST;
    const connection = createGuestConnection({ ciphers: reply.ciphers, incoming, address, toRelay }, env);
    bySocket.set(socketId, connection);
    toRelay(FRAME.handshake, reply.message);
    if (join) onMessage(connection, { ...join, provenId: deviceId });
  }

  function onFragment(socketId, body) {
    const connection = bySocket.get(socketId);
    const message = connection?.receive(body);
    if (!message) closeSocket(socketId);
    else if (message !== INCOMPLETE) onMessage(connection, message);
  }

  return {
    all: () => [...bySocket.values()],
    close: (connection) => bySocket.forEach((other, socketId) => other === connection && closeSocket(socketId)),
    forgetAll: () => [...bySocket.keys()].forEach(forget),
    noteSilentSockets: (socketIds) =>
      bySocket.forEach((connection, socketId) => connection.noteSilence(socketIds.includes(socketId))),
    receive(frame) {
      const { socketId, body } = splitFrameAbout(frame);
      if (frame[0] === FRAME.message) onFragment(socketId, body);
      else if (frame[0] === FRAME.handshake) onHandshake(socketId, body);
      else forget(socketId);
    },
    sweep(isKnownTablet) {
      newcomers.sweep();
      tablets.sweep();
      for (const deviceId of latestJoins.keys()) if (!isKnownTablet(deviceId)) latestJoins.delete(deviceId);
    },
  };
}
