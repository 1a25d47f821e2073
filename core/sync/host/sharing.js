import { newCode, newTicket } from '../../ids.js';
import { sameOr } from '../observable.js';
import { PROTOCOL, PULSE, ROUTE, encode } from '../protocol.js';
import { createDesk } from './desk.js';
import { createDoor } from './door.js';
import { createUplink } from './uplink.js';

/** Puts a ledger on the network: greets the relay, keeps the heartbeat and tracks who is there. */
export function createSharing({ key, ledger, env, onChange, onReplaced }) {
  const { clock, randomBytes } = env;
  const run = newTicket(randomBytes);
  const door = createDoor({ key, clock });
  const seen = { hosting: false, denial: null, online: [], waiting: [], away: [] };

  function greet() {
    const { state, code } = ledger;
    uplink.sendNow(
      encode('host', { protocol: PROTOCOL, run, key, code, name: state.session.name, epoch: state.epoch }),
    );
  }

  function beat() {
    if (!seen.hosting || ledger.autosave.isFailing()) return uplink.sendNow(PULSE);
    uplink.post(ROUTE.all + encode('beat', { revision: ledger.state.revision, now: ledger.now(), away: seen.away }));
  }

  function lookAround(fields) {
    const before = { ...seen };
    Object.assign(seen, fields, {
      online: sameOr(seen.online, door.online()),
      waiting: sameOr(seen.waiting, door.waiting()),
      away: sameOr(seen.away, door.away(ledger.state)),
    });
    if (seen.away !== before.away) beat();
    if (Object.keys(seen).some((name) => seen[name] !== before[name])) onChange();
  }

  function onSuperseded(epoch) {
    ledger.change({ supersededBy: epoch });
    uplink.disconnect();
  }

  function onMessage(message) {
    const { type, reason } = message;
    if (type === 'superseded') return onSuperseded(message.epoch);
    if (reason === 'replaced') return onReplaced();
    if (type === 'codeTaken') {
      ledger.change({ code: newCode(randomBytes) });
      return greet();
    }
    if (type === 'arrived') door.arrive(message);
    if (type === 'left') door.leave(message.link);
    lookAround({ hosting: { hosting: true, denial: null }, denied: { denial: reason } }[type]);
  }

  const handlers = {
    onOpen: greet,
    onMessage,
    onGuestFrame: (link, frame) => desk.receive(link, frame) && lookAround(),
    onPulse() {
      if (!seen.hosting) greet();
      lookAround();
      beat();
    },
    onDown() {
      door.clear();
      lookAround({ hosting: false });
    },
  };
  const uplink = createUplink({ env, autosave: ledger.autosave, handlers });
  const desk = createDesk({ key, ledger, door, clock, post: uplink.post, onChange, onSuperseded });

  /** Lets in, or turns away, a tablet that is waiting for approval. */
  function answerRequest(deviceId, letIn) {
    desk.answerRequest(deviceId, letIn);
    lookAround();
  }

  return { seen, uplink, desk, greet, lookAround, answerRequest };
}
