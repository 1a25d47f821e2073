// The sessions in this tablet's storage. One is named by its place: its `role` here ('host' or 'guest') and `sessionId`.
import { deviceIdOf } from '@scorer/core/ids';
import { InputError } from '@scorer/core/inputError';
import { deviceOf } from '@scorer/core/session/state';
import { createSessionStorage } from '@scorer/core/storage/sessionStorage';
import { createGuest } from '@scorer/core/sync/guest/guest';
import { env } from './environment';
import { fetchHostCode } from './hostCode';
import { guestKey, sessionKeys } from './keys';
import { claimSave } from './tabLock';

export { isOpenInOtherTab } from './tabLock';

export const saveName = ({ role, sessionId }) => `${role}/${sessionId}`;

const storageAt = ({ role, sessionId }, storage = env.storage) =>
  createSessionStorage(role, sessionId, { ...env, storage });

/** Its record (see core/storage/records.js), or null. Throws an InputError if it cannot be opened. */
export const readSaved = (place) => storageAt(place).read();

export async function savedPlaces() {
  const names = (await env.storage.keys()).map((key) => /^(host|guest)\/([^/]+)$/.exec(key));
  return names.filter(Boolean).map(([, role, sessionId]) => ({ role, sessionId }));
}

/** Runs `work` on a session's storage, after making any other tab stop writing to it. */
async function asOnlyWriter(place, work) {
  const { storage, release } = claimSave(saveName(place), () => {});
  await work(storageAt(place, storage)).finally(release);
}

export async function saveHostRecord(key, record) {
  const sessionId = record.state.session.id;
  await sessionKeys.set(sessionId, key);
  await asOnlyWriter({ role: 'host', sessionId }, (sessionStorage) => sessionStorage.write(record));
}

export async function eraseSaved(place) {
  await asOnlyWriter(place, (sessionStorage) => sessionStorage.erase());
  if (place.role === 'host') await sessionKeys.remove(place.sessionId);
}

/**
 * A guest's save that was restored from another tablet's backup holds that tablet's admission, which no host would
 * answer from this one. Without it this tablet joins as a newcomer, and still has its queue.
 */
function withOwnAdmission(record, key) {
  if (!record?.state || deviceOf(record.state, deviceIdOf(key))) return record;
  return { ...record, localState: { ...record.localState, admissionToken: null } };
}

/** Starts a host or a guest from storage, unconnected. A guest needs nothing saved. */
export async function openTablet(place, code) {
  const { role, sessionId } = place;
  const create = role === 'host' ? (await fetchHostCode()).createHost : createGuest;
  let tablet = null;
  const { storage, isNewestTab, release } = claimSave(saveName(place), () => tablet?.yieldToOtherTab());
  try {
    const sessionStorage = storageAt(place, storage);
    const saved = await sessionStorage.read();
    const key = await (role === 'host' ? sessionKeys.get(sessionId) : guestKey(sessionId));
    if (role === 'host' && !saved) throw new InputError('This session is not saved on this tablet.');
    if (!key) throw new InputError('This session’s key is missing from this tablet. Open its save file from Home.');
    const record = role === 'guest' ? withOwnAdmission(saved, key) : saved;
    tablet = create({ key, sessionId, code, record, sessionStorage, env });
    return { tablet, isNewestTab, close: () => (tablet.stop(), release()) };
  } catch (error) {
    release();
    throw error;
  }
}
