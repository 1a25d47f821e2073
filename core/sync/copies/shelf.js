import { parseJson } from '../../json.js';
import * as z from '../../libraries/zod.js';
import * as shapes from '../../session/schemas.js';
import { activePlayers, countedResults } from '../../session/state.js';
import { StorageError } from '../../storage/errors.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { isLoopback } from '../origins.js';

/**
 * Nothing is ever pushed out to make room, so no stranger's sessions can displace the teacher's. What an address has
 * brought counts against that address, unless it is this machine. A copy of a usual size may always be updated.
 */
export const SHELF_LIMITS = Object.freeze({
  all: { copies: 1000, bytes: 500_000_000 },
  perAddress: { copies: 100, bytes: 50_000_000 },
  usualBytes: 500_000,
});

/** An update is deflated, and its result is not. */
const GROWTH_PER_BYTE = 4;

const { code, count, secret, title } = shapes;
const summarySchema = z.object({
  ...{ key: secret, address: z.string(), name: title, code, isOpen: z.boolean() },
  ...{ epoch: count, players: count, results: count },
});
const UNREADABLE = {
  key: null,
  address: null,
  name: 'Unreadable copy',
  isOpen: false,
  epoch: 0,
  players: 0,
  results: 0,
};

const summaryKey = (sessionId) => `summary/${sessionId}`;

function summaryOfRecord({ key, address, record: { state, localState } }) {
  const { name, status } = state.session;
  const counts = { players: activePlayers(state).length, results: countedResults(state).length };
  return {
    key,
    address,
    name,
    code: localState.code,
    isOpen: status === 'live' || status === 'paused',
    epoch: state.epoch,
    ...counts,
  };
}

/**
 * Where a keeper's copies lie. `folders` gives each session a storage of its own: `{ids(), storageOf(id), usageOf(id),
 * erase(id)}`, where usage is `{bytes, changedAt}`. Beside each copy is a summary, so that listing reads no session.
 */
export async function openShelf(folders, env, limits = SHELF_LIMITS) {
  const summaries = new Map();
  /** The addresses of sessions whose first copy is being written, which count against the limits already. */
  const arriving = new Map();

  for (const id of await folders.ids()) {
    const text = await folders
      .storageOf(id)
      .get(summaryKey(id))
      .catch((error) => env.reportError(error, 'listing copies'));
    summaries.set(id, shapes.checked(summarySchema, parseJson(text)) ?? UNREADABLE);
  }

  const summaryOf = (id) => summaries.has(id) && { ...summaries.get(id), id, copiedAt: folders.usageOf(id).changedAt };

  function hasRoom({ sessionId, address, added }) {
    const growth = added * GROWTH_PER_BYTE;
    const known = summaries.get(sessionId);
    if (known && folders.usageOf(sessionId).bytes + growth <= limits.usualBytes) return true;
    const owners = [...[...summaries].map(([id, summary]) => [id, summary.address]), ...arriving];
    const owner = known?.address ?? address;
    const fits = (group, most) =>
      (known || group.length < most.copies) &&
      group.reduce((sum, [id]) => sum + folders.usageOf(id).bytes, growth) <= most.bytes;
    const neighbours = owners.filter(([, other]) => other === owner);
    return Boolean(fits(owners, limits.all) && (isLoopback(owner) || fits(neighbours, limits.perAddress)));
  }

  /** The summary holds the key, without which a copy is of no use, so it is written first. */
  async function write({ key, address, record }, save) {
    const { id } = record.state.session;
    const summary = summaryOfRecord({ key, address: summaries.get(id)?.address ?? address, record });
    const text = JSON.stringify(summary);
    if (!summaries.has(id)) arriving.set(id, address);
    try {
      if (text !== JSON.stringify(summaries.get(id))) await folders.storageOf(id).set(summaryKey(id), text);
    } catch (cause) {
      throw new StorageError('The storage failed', { cause });
    } finally {
      arriving.delete(id);
    }
    summaries.set(id, summary);
    await save();
  }

  return {
    ...{ summaryOf, hasRoom, write },
    storageOf: (id) => createSessionStorage('host', id, { ...env, storage: folders.storageOf(id) }),
    summaries: () => [...summaries.keys()].map(summaryOf).sort((a, b) => b.copiedAt - a.copiedAt),
    async erase(id) {
      await folders.erase(id);
      summaries.delete(id);
    },
  };
}
