import { deviceIdOf, newTicket } from '../../ids.js';
import { keepConnected } from '../connection.js';
import { PROTOCOL, PULSE, SILENCE_MS, UNREACHABLE_MS, decodeForGuest, encode } from '../protocol.js';

const ASK_AGAIN_MS = 6000;
const FINAL_DENIALS = ['badKey', 'notFound', 'tooManyTries', 'replaced'];

/**
 * A guest's socket and its standing with the host. `standing` is null until the host has answered on this socket,
 * then 'synced', 'waiting', 'declined', 'full' or 'removed'; or it is the reason that the relay gave for a denial.
 */
export function createContact({ key, sessionId, code, env, replica, onMessage, onChange, onReplaced }) {
  const { clock } = env;
  const greeting = { protocol: PROTOCOL, run: newTicket(env.randomBytes), key, deviceId: deviceIdOf(key) };
  const contact = { standing: null, away: [], notice: null };
  let connection = null;
  let heardAt = clock.uptime();
  let askedAt = null;
  let everAnswered = false;

  function stand(standing) {
    contact.standing = standing;
    onChange();
  }

  function ask() {
    const { confirmed, seal, pass } = replica;
    askedAt = clock.uptime();
    connection.send(encode('sync', { epoch: confirmed?.epoch ?? 0, seal, pass }));
  }

  function askForSnapshot() {
    ask();
    stand(null);
  }

  function onDenied(reason) {
    if (FINAL_DENIALS.includes(reason)) connection.stop();
    if (reason === 'replaced') onReplaced();
    else stand(reason);
  }

  function onFrame(frame) {
    if (frame === PULSE) {
      connection.send(PULSE);
      // A host that has restarted sends nothing until it is asked, so silence from it is a reason to ask too.
      const inTouch = contact.standing === 'synced' && clock.uptime() - heardAt < ASK_AGAIN_MS;
      if (!inTouch && clock.uptime() - askedAt >= ASK_AGAIN_MS) ask();
      return;
    }
    const message = decodeForGuest(frame);
    if (!message) return connection.redial();
    if (message.type === 'denied') return onDenied(message.reason);
    if (message.type === 'hostHere') return askForSnapshot();
    if (message.type === 'hostAway') return stand(null);
    heardAt = clock.uptime();
    onMessage(message);
  }

  function onOpen() {
    const where = replica.confirmed ? { sessionId: replica.confirmed.session.id } : { sessionId, code };
    connection.send(encode('join', { ...greeting, ...where }));
    ask();
  }

  const onDown = () => stand(['outdated', 'full', 'removed'].includes(contact.standing) ? contact.standing : null);

  return Object.assign(contact, {
    askForSnapshot,
    send: (frame) => connection.send(frame),
    wake: () => connection?.wake(),
    maySend: () => contact.standing === 'synced' || contact.standing === 'removed',
    connect(transport) {
      connection?.stop();
      connection = keepConnected(transport, env, { onOpen, onFrame, onDown });
      stand(null);
    },
    stop(standing) {
      connection?.stop();
      stand(standing);
    },
    settle(standing) {
      everAnswered = true;
      connection.established();
      stand(standing);
    },
    /** 'live' only while the host itself is being heard: a live relay proves nothing. */
    status() {
      const silentFor = clock.uptime() - heardAt;
      if (contact.standing !== null && contact.standing !== 'synced') return contact.standing;
      if (silentFor > UNREACHABLE_MS) return 'unreachable';
      if (contact.standing === 'synced' && silentFor < SILENCE_MS) return 'live';
      return everAnswered ? 'offline' : 'connecting';
    },
  });
}
