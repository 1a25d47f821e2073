import { carriesResult } from '../../session/decide/index.js';
import { holdsTogether, unpackSession } from '../../session/packing.js';
import { applyEvent } from '../../session/reducer.js';
import { sameOr } from '../observable.js';
import { expandTap } from '../protocol.js';
import { matchIdOf } from './queue.js';

/** An event that fits its schema can still name things that are not there. */
function applied(state, event) {
  if (event?.type === 'scoreChanged') return applyEvent(state, event);
  try {
    const next = applyEvent(state, event);
    return holdsTogether(next) ? next : null;
  } catch {
    return null;
  }
}

/**
 * What a guest does with each message from the host. `contact` is its standing with the host (see contact.js), and
 * `changed({save, saveSoon})` is called whenever there is something new to show.
 */
export function createListener({ replica, contact, deviceId, clock, changed }) {
  const { queue } = replica;

  function keepUp({ now, away }) {
    replica.offset = now - clock.now();
    contact.away = sameOr(contact.away, away);
  }

  function snapshot(message) {
    const state = unpackSession(message.session);
    const held = replica.confirmed;
    if (!state || (held && (state.session.id !== held.session.id || state.epoch < held.epoch))) return;
    if (contact.standing === 'synced' && state.epoch === held.epoch && state.revision < held.revision) return;
    keepUp(message);
    replica.adopt(state, { pass: message.pass, seal: message.seal });
    queue.restart(message.seq);
    contact.settle('synced');
    changed({ save: true });
  }

  function numbered(message) {
    const held = replica.confirmed;
    if (contact.standing !== 'synced' || message.revision <= held.revision) return;
    const event = message.type === 'tap' ? expandTap(held, message) : message;
    const next = message.revision === held.revision + 1 ? applied(held, event) : null;
    if (!next) return contact.askForSnapshot();
    replica.confirm(next, event);
    // What other courts do is safe on the host. Their taps are not worth a write, and the rest can share one.
    changed({ save: event.by === deviceId, saveSoon: event.type !== 'scoreChanged' });
  }

  function verdict({ seq, revision, reason }) {
    if (!contact.maySend()) return;
    // After a missed event, dropping the command now would leave it in neither the queue nor the state.
    if (contact.standing === 'synced' && revision > replica.confirmed.revision) return contact.askForSnapshot();
    const entry = queue.settle(seq);
    if (!entry) return;
    replica.rebase(new Map(reason ? [[matchIdOf(entry), reason]] : []));
    if (reason && entry.type === 'matchMoved') contact.notice = { reason };
    changed({ save: true });
  }

  const handlers = {
    snapshot,
    acknowledged: verdict,
    rejected: verdict,
    awaitingApproval: () => contact.settle('waiting'),
    turnedAway: ({ reason }) => contact.settle(reason),
    removed({ seq }) {
      queue.restart(seq);
      contact.settle('removed');
    },
    beat(message) {
      if (contact.standing !== 'synced') return;
      keepUp(message);
      if (message.revision > replica.confirmed.revision) contact.askForSnapshot();
      else changed({ save: false });
    },
  };

  return (message) => (handlers[message.type] ?? numbered)(message);
}

/** Which queued commands may go to the host. A removed tablet still hands in its finished results. */
export const sendable = (standing) => (standing === 'removed' ? carriesResult : () => true);
