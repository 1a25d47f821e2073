// A class on the in-memory hub and the virtual clock: the real host, guests and relay, and nothing else.
import { isDeepStrictEqual } from 'node:util';
import { newKey } from '../../ids.js';
import { nextCourt } from '../../session/courtPlan.js';
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { readSaveFile, writeSaveFile } from '../../storage/saveFile.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { createGuest } from '../../sync/guest/guest.js';
import { createHost } from '../../sync/host/host.js';
import { newHostRecord, recordFromFile } from '../../sync/host/newRecords.js';
import { createMemoryHub } from '../../sync/transports/memoryHub.js';
import { createDevice } from './device.js';
import { createLaptop } from './laptop.js';
import { createRandom } from './random.js';
import { createSharedLink } from './sharedLink.js';
import { createVirtualClock } from './virtualClock.js';

export const player = (id, poolId = null) => ({ id, lastName: `${id}son`, firstName: 'Sam', poolId, removed: false });

/** Courts `court-1` to `court-N`. */
export const courtPlan = (count) =>
  Array.from({ length: count }).reduce((plan, _, index) => [...plan, nextCourt(`court-${index + 1}`, plan)], []);

/** Makes the session live on a host, unless told not to, and throws if it refuses any step. */
export function setUpSession(
  host,
  { options = {}, pools = [], players = [...'ABCDEF'].map((id) => player(id)), courts = 6, starts = true } = {},
) {
  const { refusal } = [
    host.act('settingsChanged', options),
    host.act('rosterChanged', { pools, players }),
    host.act('courtsChanged', { courts: courtPlan(courts) }),
    ...(starts ? [host.act('statusChanged', { status: 'live' })] : []),
  ].find((outcome) => outcome.refusal) ?? { refusal: null };
  if (refusal) throw new Error(`The session could not be set up: ${refusal}`);
}

/** Agrees on a key as X25519 does, hides nothing, and costs nothing. The tests of secrecy use the real one. */
const QUICK_CURVE = {
  getPublicKey: (secretKey) => secretKey,
  getSharedSecret: (secretKey, publicKey) => secretKey.map((byte, index) => byte ^ publicKey[index]),
};

export const saveFileOf = (device) => writeSaveFile(device.tablet.toSaved());

/** Whether every guest is live, with nothing pending, and shows exactly the host's state. */
export const allAgree = (host, guests) =>
  guests.every(
    ({ view }) =>
      view().connection === 'live' && view().pending === 0 && view().state.revision === host.state().revision,
  ) && guests.every(({ state }) => isDeepStrictEqual(state(), host.state()));

/** `saved` is `{key, record}` to carry on from, in place of a new session made from `setup`. */
export async function createClassroom({
  seed = 1,
  saved,
  hasRealCurve = false,
  keepsCopies = false,
  shelfLimits,
  ...setup
} = {}) {
  const clock = createVirtualClock();
  const random = createRandom(seed);
  const errors = [];
  const reportError = (error, where) => errors.push(`${where}: ${error.stack}`);
  const env = { clock, randomBytes: random.bytes, reportError, curve: hasRealCurve ? undefined : QUICK_CURVE };
  const link = createSharedLink(clock, createRandom(seed + 1));
  const laptop = keepsCopies ? createLaptop(env, shelfLimits) : null;
  const hub = createMemoryHub(env, { medium: link, keeper: await laptop?.openKeeper() });
  const { key, record } = saved ?? newHostRecord('Year 8', env);
  const sessionId = record.state.session.id;
  const storageOn = (device) =>
    createSessionStorage('host', sessionId, { ...env, storage: createMemoryStorage(device.disk.entries) });

  const opener = (role, create, joining) => async (ownEnv) => {
    const sessionStorage = createSessionStorage(role, sessionId, ownEnv);
    return create({ ...joining, record: await sessionStorage.read(), sessionStorage, env: ownEnv });
  };
  const newTeacherTablet = () => createDevice({ env, hub, open: opener('host', createHost, { key }) });

  /** Opens a save file on a spare tablet, or on the teacher's `device` in place of what is running there. */
  async function openFile(text, device = newTeacherTablet()) {
    if (device.tablet) device.crash();
    const storage = storageOn(device);
    await storage.write(recordFromFile(readSaveFile(text), await storage.read(), env));
    return device.boot();
  }

  async function addGuest({ address, stored = {}, ...overrides } = {}) {
    const joining = { key: newKey(random.bytes), sessionId, code: record.localState.code, ...overrides };
    const device = createDevice({ env, hub, address, open: opener('guest', createGuest, joining) });
    for (const [name, text] of Object.entries(stored)) device.disk.entries.set(name, text);
    await Object.assign(device, { key: joining.key }).boot();
    await clock.advance(30);
    return Object.assign(device, { id: device.view().deviceId });
  }

  const teacher = newTeacherTablet();
  await storageOn(teacher).write(record);
  await teacher.boot();
  if (!saved) setUpSession(teacher.tablet, setup);
  await clock.advance(30);
  const pass = (ms = 100) => clock.advance(ms);
  return {
    clock,
    random,
    env,
    errors,
    link,
    hub,
    laptop,
    key,
    sessionId,
    teacher,
    newTeacherTablet,
    openFile,
    addGuest,
    pass,
  };
}
