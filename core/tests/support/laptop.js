// A laptop's disk, for a keeper of copies on the virtual clock.
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { createKeeper } from '../../sync/copies/keeper.js';
import { openShelf } from '../../sync/copies/shelf.js';

export const LINK_SECRET = 'the-secret-of-the-link';

export function createLaptop(env, limits) {
  const { clock } = env;
  /** By session, a Map of its texts. Set `failsWith` to an error's code to make every write fail. */
  const laptop = { disks: new Map(), failsWith: null, openKeeper };
  const diskOf = (id) => laptop.disks.get(id) ?? new Map();

  function storageOf(id) {
    const after = (method) => (key) => clock.wait(1).then(() => createMemoryStorage(diskOf(id))[method](key));
    async function set(key, text) {
      await clock.wait(1);
      if (laptop.failsWith) throw Object.assign(new Error('The disk failed'), { code: laptop.failsWith });
      laptop.disks.set(id, diskOf(id).set(key, text));
    }
    // A summary is read while the keeper opens, when nobody is advancing the clock.
    const get = async (key) => (key.startsWith('summary/') ? (diskOf(id).get(key) ?? null) : after('get')(key));
    return { get, set, remove: after('remove'), keys: after('keys') };
  }

  const folders = {
    storageOf,
    ids: async () => [...laptop.disks.keys()],
    usageOf: (id) => ({
      bytes: [...diskOf(id).values()].reduce((sum, text) => sum + text.length, 0),
      changedAt: clock.now(),
    }),
    erase: (id) => clock.wait(1).then(() => laptop.disks.delete(id)),
  };

  async function openKeeper() {
    return createKeeper({ shelf: await openShelf(folders, env, limits), linkSecret: LINK_SECRET }, env);
  }
  return laptop;
}
