// Where one tablet keeps its record (see records.js) of one session. Storage is atomic for one key only, so every
// save takes effect through a single write, to one of the first two of these:
//   <role>/<id>            the head: the whole record, apart from its pages
//   <role>/<id>/taps       the live scores and `tapState` since then, valid only while its stamp is the head's
//   <role>/<id>/page/<id>  part of a long list, written before the head that names it and removed after the last
//   <role>/<id>/damaged    a taps key that could not be read, set aside
// So a result is never in the taps key alone, and a save in an older format stands until the new head replaces it.
import { newShortId } from '../ids.js';
import { parseJson } from '../json.js';
import { checked } from '../session/schemas.js';
import { differsOnlyInScores } from '../session/state.js';
import { DamagedSaveError, StorageError } from './errors.js';
import { SAVE_VERSION, currentFormat, formatOf, migrated } from './migrations.js';
import { cutIntoPages } from './pages.js';
import { RECORDS } from './records.js';

/** Marks the device's own failures, to tell them from ours. */
function failingClearly(storage) {
  const fail = (cause) => Promise.reject(new StorageError('The storage failed', { cause }));
  return {
    get: (key) => storage.get(key).catch(fail),
    set: (key, text) => storage.set(key, text).catch(fail),
    remove: (key) => storage.remove(key).catch(fail),
    keys: () => storage.keys().catch(fail),
  };
}

/** The record, or null if it is damaged. Throws an InputError if its format is newer. */
async function understand(role, headText, tapsText, readPage) {
  const head = parseJson(headText);
  const format = formatOf(head?.version, 'session');
  if (!format) return null;
  const parsedTaps = tapsText === null ? null : (parseJson(tapsText) ?? {});
  const isOutdated = typeof parsedTaps?.stamp === 'string' && parsedTaps.stamp !== head.stamp;
  const stored = await format.readStored({ role, head, taps: isOutdated ? null : parsedTaps, readPage });
  const saved = migrated(stored, head.version, 'stored', role);
  const localState = saved && checked(RECORDS[role].localState, saved.localState);
  const tapState = saved && checked(RECORDS[role].tapState, saved.tapState);
  return localState && tapState && { ...saved, localState, tapState };
}

/** `role` is 'host' or 'guest'. Every method may reject with a StorageError. Only one writer may use a session. */
export function createSessionStorage(role, sessionId, env) {
  const storage = failingClearly(env.storage);
  const headKey = `${role}/${sessionId}`;
  const [tapsKey, damagedKey, pagePrefix] = ['taps', 'damaged', 'page/'].map((part) => `${headKey}/${part}`);
  const keysUnder = async (prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));
  /** `{state, localState, stamp}` as of the head that this writer last wrote. */
  let head = null;
  let pagesByList = {};
  let storedPageKeys = null;
  let damagedTaps = null;

  async function read() {
    const headText = await storage.get(headKey);
    if (headText === null) return null;
    const tapsText = await storage.get(tapsKey);
    const saved = await understand(role, headText, tapsText, (id) => storage.get(pagePrefix + id));
    // The session may be running, and its writer may have moved on to other pages meanwhile.
    if (!saved && (await storage.get(headKey)) !== headText) return read();
    if (!saved) throw new DamagedSaveError('This saved session is damaged and cannot be opened.');
    const { tapsAreDamaged, ...record } = saved;
    if (!tapsAreDamaged) return record;
    damagedTaps = tapsText;
    return { ...record, localState: { ...record.localState, lostRecentChanges: true } };
  }

  async function writeHead(record) {
    head = null;
    const stamp = newShortId(env.randomBytes);
    const content = currentFormat.writeHead(role, record, (name, items, fields) => {
      const { pieces, pages } = cutIntoPages(items, fields, pagesByList[name]);
      pagesByList = { ...pagesByList, [name]: pages };
      return pieces;
    });
    const pages = new Map(
      Object.values(pagesByList).flatMap((list) => list.map((page) => [pagePrefix + page.id, page])),
    );
    storedPageKeys ??= new Set(await keysUnder(pagePrefix));
    for (const [key, { text }] of pages) {
      if (!storedPageKeys.has(key)) await storage.set(key, text);
      storedPageKeys.add(key);
    }
    if (damagedTaps !== null) await storage.set(damagedKey, damagedTaps);
    await storage.set(headKey, JSON.stringify({ version: SAVE_VERSION, stamp, ...content }));
    for (const key of [...storedPageKeys].filter((stored) => !pages.has(stored))) {
      storedPageKeys.delete(key);
      await storage.remove(key);
    }
    if (damagedTaps !== null) await storage.remove(tapsKey);
    damagedTaps = null;
    head = { state: record.state, localState: record.localState, stamp };
  }

  function write(record) {
    const sameLocalState =
      head && Object.entries(record.localState).every(([name, is]) => head.localState[name] === is);
    if (!sameLocalState || !differsOnlyInScores(head.state, record.state)) return writeHead(record);
    const taps = { version: SAVE_VERSION, stamp: head.stamp, ...currentFormat.writeTaps(record) };
    return storage.set(tapsKey, JSON.stringify(taps));
  }

  async function erase() {
    for (const key of [headKey, ...(await keysUnder(`${headKey}/`))]) await storage.remove(key);
  }

  /** `read` resolves to the record, or to null if nothing is saved. It throws an InputError if it cannot be opened. */
  return { read, write, erase };
}
