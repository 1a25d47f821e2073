// A court tablet. It shows its own commands at once, and keeps them in a saved queue until the host's verdict.
// ../tablet.js describes the interface.
import { deviceIdOf } from '../../ids.js';
import { createAutosave } from '../../session/autosave.js';
import { carriesResult } from '../../session/decide/index.js';
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { every } from '../clock.js';
import { createObservable } from '../observable.js';
import { createContact } from './contact.js';
import { createListener, sendable } from './listener.js';
import { NO_RECORD } from './record.js';
import { createReplica } from './replica.js';

const TICK_MS = 500;

/** What this tablet may not begin, although the session's rules would allow it. */
function localRefusal(type, { standing }, state) {
  if (standing === 'replaced') return 'superseded';
  if (!state) return 'notStarted';
  if (type !== 'matchStarted') return null;
  if (standing === 'removed') return 'tabletGone';
  return state.session.status === 'paused' ? 'paused' : null;
}

export function createGuest({ key, sessionId, code, record, slot, env }) {
  const { clock } = env;
  const deviceId = deviceIdOf(key);
  const { getView, subscribe, publish } = createObservable(computeView);
  const replica = createReplica({ record: record ?? NO_RECORD, deviceId, clock });
  const { queue } = replica;
  const autosave = createAutosave({ write: () => slot.write(replica.toRecord()), onHealth: publish, clock });
  const contact = createContact({
    ...{ key, sessionId, code, env, replica },
    onMessage: (message) => listen(message),
    onChange: () => changed({ save: false }),
    onReplaced: () => stop('replaced'),
  });
  const listen = createListener({ replica, contact, deviceId, clock, changed });

  function computeView() {
    const { shown, confirmed, stranded } = replica;
    const { away, notice } = contact;
    return {
      role: 'guest',
      deviceId,
      state: shown,
      confirmed,
      connection: contact.status(),
      storageFailing: autosave.isFailing(),
      pending: queue.entries().length,
      queuedResults: queue.entries().filter(carriesResult).length,
      away,
      stranded,
      notice,
    };
  }

  function flush(now = clock.now()) {
    if (queue.entries().length === 0 || !contact.maySend()) return;
    const held = contact.standing === 'synced' && replica.confirmed.session.status === 'paused';
    if (!held) queue.flush(contact.send, { now, offset: replica.offset }, sendable(contact.standing));
  }

  function changed({ save, saveSoon, now }) {
    flush(now);
    if (save) autosave.changed();
    else if (saveSoon) autosave.changedSoon();
    publish();
  }

  function act(type, payload) {
    const command = checkedMessage(COMMANDS, { type, payload });
    const refusal = localRefusal(type, contact, replica.shown) ?? (command ? null : 'invalid');
    if (refusal) return refusal;
    const now = clock.now();
    const verdict = replica.attempt(command, now);
    changed({ save: true, now });
    return verdict.queued ? null : (verdict.refusal ?? null);
  }

  const stopTicking = every(clock, TICK_MS, () => {
    queue.resendIfOverdue();
    flush();
    if (contact.status() !== getView().connection) publish();
  });

  function stop(standing = null) {
    stopTicking();
    autosave.stop();
    contact.stop(standing);
  }

  return {
    ...{ getView, subscribe, act, connect: contact.connect, wake: contact.wake },
    stop: () => stop(),
    yieldToTwin: () => stop('replaced'),
    now: () => clock.now() + replica.offset,
    randomBytes: env.randomBytes,
    saved: autosave.settled,
    /** Gives up a stranded match without telling the host anything. */
    discard(matchId) {
      replica.forget(matchId);
      changed({ save: true });
    },
  };
}
