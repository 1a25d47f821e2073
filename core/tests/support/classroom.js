// A class on the in-memory hub and the virtual clock: the real host, guests and relay, and nothing else.
import { newKey } from '../../ids.js';
import { createMemoryStorage } from '../../memoryStorage.js';
import { nextCourt } from '../../session/courtPlan.js';
import { createGuest } from '../../sync/guest/guest.js';
import { guestSlot } from '../../sync/guest/record.js';
import { createHost } from '../../sync/host/host.js';
import { hostSlot, newHostRecord } from '../../sync/host/record.js';
import { createMemoryHub } from '../../sync/transports/memoryHub.js';
import { createDevice } from './device.js';
import { createRandom } from './random.js';
import { createVirtualClock } from './virtualClock.js';

export const player = (id, poolId = null) => ({ id, lastName: `${id}son`, firstName: 'Sam', poolId, removed: false });

/** Courts `court-1` to `court-N`. */
export const courtPlan = (count) =>
  Array.from({ length: count }).reduce((plan, _, index) => [...plan, nextCourt(`court-${index + 1}`, plan)], []);

/** Makes the session live on a host, and throws if it refuses any step. */
export function setUpSession(
  host,
  { options = {}, pools = [], players = [...'ABCDEF'].map((id) => player(id)), courts = 6 } = {},
) {
  const refusal =
    host.act('settingsChanged', options) ??
    host.act('rosterChanged', { pools, players }) ??
    host.act('courtsChanged', { courts: courtPlan(courts) }) ??
    host.act('statusChanged', { status: 'live' });
  if (refusal) throw new Error(`The session could not be set up: ${refusal}`);
}

export async function createClassroom({ seed = 1, ...setup } = {}) {
  const clock = createVirtualClock();
  const random = createRandom(seed);
  const env = { clock, randomBytes: random.bytes };
  const hub = createMemoryHub(env);
  const { key, record } = newHostRecord('Year 8', env);
  const sessionId = record.state.session.id;

  /** A teacher's tablet that holds this record. */
  async function addHost(held) {
    async function open(ownEnv) {
      const slot = hostSlot(sessionId, ownEnv);
      return createHost({ key, record: await slot.read(), slot, env: ownEnv });
    }
    const device = createDevice({ clock, hub, random, role: 'host', open });
    await hostSlot(sessionId, { ...env, storage: createMemoryStorage(device.disk.entries) }).write(held);
    return device.boot();
  }

  async function addGuest(overrides = {}) {
    const joining = { key: newKey(random.bytes), sessionId, code: record.extra.code, ...overrides };
    async function open(ownEnv) {
      const slot = guestSlot(sessionId, ownEnv);
      return createGuest({ ...joining, record: await slot.read(), slot, env: ownEnv });
    }
    const device = createDevice({ clock, hub, random, role: 'guest', address: overrides.address, open });
    await Object.assign(device, { key: joining.key }).boot();
    await clock.advance(20);
    return Object.assign(device, { id: device.view().deviceId });
  }

  const teacher = await addHost(record);
  setUpSession(teacher.tablet, setup);
  await clock.advance(20);
  return { clock, random, env, hub, key, sessionId, teacher, addHost, addGuest, pass: (ms = 100) => clock.advance(ms) };
}
