// A laptop's disk, for a keeper of copies on the virtual clock.
import { createMemoryStorage } from '../../storage/memoryStorage.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { createKeeper } from '../../sync/copies/keeper.js';
import { openShelf } from '../../sync/copies/shelf.js';

export const LINK_SECRET = 'the-secret-of-the-link';

export function createLaptop(env, limits) {
  const { clock } = env;
  /** By session, a Map of its texts. Set `failsWith` or `readsFailWith` to an error's code to break writing or reading. */
  const laptop = { disks: new Map(), failsWith: null, readsFailWith: null, openKeeper, hasCopy, readCopy };
  const changedAt = new Map();
  const diskOf = (id) => laptop.disks.get(id) ?? new Map();

  async function access(failure) {
    await clock.wait(1);
    if (laptop[failure]) throw Object.assign(new Error('The disk failed'), { code: laptop[failure] });
  }

  function hasCopy(id) {
    return diskOf(id).has(`host/${id}`);
  }

  /** Resolves to the record that is on the disk at this moment, or to null. */
  function readCopy(id) {
    return createSessionStorage('host', id, { ...env, storage: createMemoryStorage(new Map(diskOf(id))) }).read();
  }

  function storageOf(id) {
    const after = (method) => (key) => access('readsFailWith').then(() => createMemoryStorage(diskOf(id))[method](key));
    async function set(key, text) {
      await access('failsWith');
      laptop.disks.set(id, diskOf(id).set(key, text));
      changedAt.set(id, clock.now());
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
      changedAt: changedAt.get(id) ?? 0,
    }),
    erase: (id) => access('failsWith').then(() => laptop.disks.delete(id)),
  };

  /** The virtual clock lets promises settle only at a `wait`, and a keeper may answer without touching the disk. */
  const thenSettle =
    (call) =>
    (...parts) => {
      clock.wait(0);
      return call(...parts);
    };

  async function openKeeper() {
    const keeper = createKeeper({ shelf: await openShelf(folders, env, limits), linkSecret: LINK_SECRET }, env);
    function attachHost(host) {
      const { receive, close } = keeper.attachHost(host);
      return { receive: thenSettle(receive), close };
    }
    return { ...keeper, attachHost: thenSettle(attachHost), answerLink: thenSettle(keeper.answerLink) };
  }
  return laptop;
}
