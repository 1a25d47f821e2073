// A host and guests on the real clock, for tests over real sockets.
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newKey } from '../../ids.js';
import { createMemoryStorage } from '../../memoryStorage.js';
import { clockOf } from '../../sync/clock.js';
import { createGuest } from '../../sync/guest/guest.js';
import { guestSlot } from '../../sync/guest/record.js';
import { createHost } from '../../sync/host/host.js';
import { hostSlot, newHostRecord } from '../../sync/host/record.js';

export const realEnv = () => ({ clock: clockOf(globalThis), randomBytes, storage: createMemoryStorage() });

const asDevice = (tablet) => ({ tablet, view: tablet.getView, state: () => tablet.getView().state });

/** An unconnected host, of a new session unless `saved` is `{key, record}`. */
export function realHost(saved = newHostRecord('Year 8', realEnv()), env = realEnv()) {
  const sessionId = saved.record.state.session.id;
  const tablet = createHost({ ...saved, slot: hostSlot(sessionId, env), env });
  return { ...asDevice(tablet), sessionId, code: tablet.getView().code };
}

export function realGuest({ sessionId, code }, transport, env = realEnv()) {
  const tablet = createGuest({
    key: newKey(randomBytes),
    sessionId,
    code,
    record: null,
    slot: guestSlot(sessionId, env),
    env,
  });
  tablet.connect(transport);
  return asDevice(tablet);
}

export async function until(condition, timeoutMs = 30_000) {
  for (const deadline = Date.now() + timeoutMs; !(await condition()); await sleep(5)) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
  }
}
