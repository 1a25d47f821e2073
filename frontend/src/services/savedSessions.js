// The sessions in this tablet's storage. One is named by its `role` here ('host' or 'guest') and its `sessionId`.
import { InputError } from '@scorer/core/inputError';
import { createGuest } from '@scorer/core/sync/guest/guest';
import { guestSlot } from '@scorer/core/sync/guest/record';
import { createHost } from '@scorer/core/sync/host/host';
import { hostSlot } from '@scorer/core/sync/host/record';
import { env } from './environment';
import { guestKey, sessionKeys } from './keys';
import { claimSave } from './tabLock';

const SLOTS = { host: hostSlot, guest: guestSlot };

export const saveName = ({ role, sessionId }) => `${role}/${sessionId}`;

/** `{state, extra}`, or null. Throws an InputError if it cannot be opened. */
export const readSaved = ({ role, sessionId }) => SLOTS[role](sessionId, env).read();

export async function savedPlaces() {
  const names = (await env.storage.keys()).map((key) => /^(host|guest)\/([^/]+)$/.exec(key));
  return names.filter(Boolean).map(([, role, sessionId]) => ({ role, sessionId }));
}

/** Runs `work` on a slot, after making any other tab stop writing to it. */
async function withSlot(place, work) {
  const { storage, release } = claimSave(saveName(place), () => {});
  await work(SLOTS[place.role](place.sessionId, { ...env, storage })).finally(release);
}

export async function saveHostRecord(key, record) {
  const sessionId = record.state.session.id;
  await sessionKeys.set(sessionId, key);
  await withSlot({ role: 'host', sessionId }, (slot) => slot.write(record));
}

export async function eraseSaved(place) {
  await withSlot(place, (slot) => slot.erase());
  if (place.role === 'host') await sessionKeys.remove(place.sessionId);
}

/** Starts a host or a guest from storage, unconnected. A guest needs nothing saved. */
export async function openTablet(place, code) {
  const { role, sessionId } = place;
  let tablet = null;
  const { storage, isNewestTab, release } = claimSave(saveName(place), () => tablet?.yieldToTwin());
  try {
    const slot = SLOTS[role](sessionId, { ...env, storage });
    const record = await slot.read();
    const key = await (role === 'host' ? sessionKeys.get(sessionId) : guestKey(sessionId));
    if (role === 'host' && !record) throw new InputError('This session is not saved on this tablet.');
    if (!key) throw new InputError('This session’s key is missing from this tablet. Open its save file from Home.');
    tablet = (role === 'host' ? createHost : createGuest)({ key, sessionId, code, record, slot, env });
    return { tablet, key, isNewestTab, close: () => (tablet.stop(), release()) };
  } catch (error) {
    release();
    throw error;
  }
}
