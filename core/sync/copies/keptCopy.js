import { InputError } from '../../inputError.js';
import * as z from '../../libraries/zod.js';
import { applyChanges } from '../../session/changes.js';
import { versionOf } from '../../session/epochs.js';
import * as shapes from '../../session/schemas.js';
import { StorageError } from '../../storage/errors.js';
import { clockReading } from '../../storage/records.js';
import { writeSaveFile } from '../../storage/saveFile.js';
import { copyOf, recordOfCopy } from '../host/newRecords.js';
import { unpackChanges } from '../wire/messages.js';
import { checkedAgainst, unpackMessage } from '../wire/packing.js';

const version = z.object({ epoch: shapes.count, revision: shapes.count });
const UPDATES = {
  copy: z.object({ from: z.nullable(version), code: shapes.code, clock: clockReading, changes: z.unknown() }),
};

/** A real session deflates to a quarter or so. Far more than that is an attempt to waste the hub's time. */
const mostInflatedBytes = (bytes) => 64_000 + 30 * bytes.length;

/**
 * The hub's copy of one session, while somebody is using it. `shelf` is where it is kept (see keeper.js). It is a
 * teacher's record like any other, and no authority: it only ever takes what the host sends.
 */
export function createKeptCopy({ sessionId, shelf }, { reportError }) {
  let sessionStorage = shelf.storageOf(sessionId);
  /** Undefined until it has been read, and null if there is none. */
  let record;

  /** Resolves to a problem (see wire/hubMessages.js) or null. What could not be read is never written over. */
  async function guarded(work) {
    try {
      if (record === undefined) record = await sessionStorage.read();
      return await work();
    } catch (error) {
      if (!(error instanceof InputError)) reportError(error.cause ?? error, 'keeping a copy');
      if (record === undefined) return 'unreadable';
      return error instanceof StorageError && ['ENOSPC', 'EDQUOT'].includes(error.cause?.code) ? 'full' : 'failing';
    }
  }

  async function take({ key, address, bytes }) {
    const update = checkedAgainst(UPDATES, unpackMessage(bytes, mostInflatedBytes(bytes)));
    const held = record?.state ?? null;
    const fits = update && update.from?.epoch === held?.epoch && update.from?.revision === held?.revision;
    const state = fits && applyChanges(held, unpackChanges(update.changes));
    if (!state || state.session.id !== sessionId || state.epoch < (held?.epoch ?? 0)) return 'mismatch';
    if (!shelf.hasRoom({ sessionId, address, added: bytes.length })) return 'full';
    const next = recordOfCopy({ code: update.code, clock: update.clock, state });
    await shelf.write({ key, address, record: next }, () => sessionStorage.write(next));
    record = next;
    return null;
  }

  const statusAfter = (problem) => ({ held: record ? versionOf(record.state) : null, problem });
  return {
    status: async () => statusAfter(await guarded(() => null)),
    update: async (update) => statusAfter(await guarded(() => take(update))),
    /** Resolves to the text of a save file, or to null if there is none that can be read. */
    async text(key) {
      await guarded(() => null);
      return record ? writeSaveFile({ key, ...copyOf(record) }) : null;
    },
    /** Resolves to whether that worked. Either way, what was known of its files no longer holds. */
    async erase() {
      [sessionStorage, record] = [shelf.storageOf(sessionId), undefined];
      try {
        await shelf.erase(sessionId);
        return true;
      } catch (error) {
        reportError(error, 'deleting a copy');
        return false;
      }
    },
  };
}
