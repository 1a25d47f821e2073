// A host and guests on the real clock, for tests over real sockets.
import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { newKey } from '../../ids.js';
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { clockOf } from '../../sync/clock.js';
import { createGuest } from '../../sync/guest/guest.js';
import { createHost } from '../../sync/host/host.js';
import { newHostRecord } from '../../sync/host/newRecords.js';
import { createLookup } from '../../sync/lookup.js';

/** A fault that core reports ends the test or the benchmark. */
function reportError(error) {
  setTimeout(() => {
    throw error;
  });
}

export const realEnv = () => ({ clock: clockOf(globalThis), randomBytes, storage: createMemoryStorage(), reportError });

const asDevice = (tablet) => ({ tablet, view: tablet.getView, state: () => tablet.getView().state });

/** An unconnected host, of a new session unless `saved` is `{key, record}`. */
export function realHost(saved = newHostRecord('Year 8', realEnv()), env = realEnv()) {
  const sessionId = saved.record.state.session.id;
  const tablet = createHost({ ...saved, sessionStorage: createSessionStorage('host', sessionId, env), env });
  return { ...asDevice(tablet), sessionId, code: tablet.getView().code };
}

export function realGuest({ sessionId, code, key = newKey(randomBytes) }, transport, env = realEnv()) {
  const sessionStorage = createSessionStorage('guest', sessionId, env);
  const tablet = createGuest({ key, sessionId, code, record: null, sessionStorage, env });
  tablet.connect(transport);
  return asDevice(tablet);
}

/** Resolves to the hub's first answer about a code: `{code, sessionId, refusal}`. */
export function lookUpCode(code, transport, env = realEnv()) {
  const lookup = createLookup(transport, env);
  lookup.find(code);
  return new Promise((resolve) => {
    lookup.subscribe(() => {
      const { search } = lookup.getView();
      if (!search.sessionId && !search.refusal) return;
      lookup.stop();
      resolve(search);
    });
  });
}

/** The limit is only there to end a test that has hung. */
export async function until(condition, timeoutMs = 60_000) {
  for (const deadline = performance.now() + timeoutMs; !(await condition()); await sleep(5)) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting for ${condition}`);
  }
}
